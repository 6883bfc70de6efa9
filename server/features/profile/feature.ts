import { memberDeskApi } from '../../../domain/api/memberDesk';
import { membersApi } from '../../../domain/api/members';
import { profileApi } from '../../../domain/api/profile';
import { done } from '../../../domain/api/schemas';
import type { Feature } from '../../platform/host/Feature';
import { sendCode } from '../auth/codes';
import { contactFrom } from '../members/contact';
import { standingOf } from '../points/standing';
import { countOpenEntries } from '../rewards/entries';
import { countActiveVouchers } from '../vouchers/wallet';
import { correctMember } from './atTheDesk';
import { confirmContact } from './contact';
import { eraseRequested, requestDeletion } from './deletion';
import { addDeletionPage } from './deletionPage';
import { downloadOf } from './download/download';
import { changeMember, memberProfile } from './me';

export const profileFeature: Feature = {
  routes(router, ctx) {
    router.handle(membersApi.me, ({ caller }) => memberProfile(ctx, caller));
    router.handle(membersApi.update, async ({ caller, body }) => {
      await changeMember(ctx, caller.id, body);
      return memberProfile(ctx, caller);
    });
    router.handle(profileApi.requestContactCode, ({ caller, body, ip, language }) =>
      sendCode(ctx, { contact: contactFrom(body), ip, language, memberId: caller.id })
    );
    router.handle(profileApi.confirmContact, async ({ caller, body }) => {
      await confirmContact(ctx, caller, body);
      return memberProfile(ctx, caller);
    });
    router.handle(memberDeskApi.correct, ({ caller, params, body, transact }) =>
      transact(tx => correctMember(tx, ctx, caller, params.id, body).then(done))
    );
    router.serve(profileApi.download, ({ caller, language }) => downloadOf(ctx, caller.id, language));
    addDeletionPage(router, ctx);
    router.handle(profileApi.deletionLosses, async ({ caller }) => ({
      points: (await standingOf(ctx.db, ctx, caller.id)).balance,
      vouchers: await countActiveVouchers(ctx.db, ctx, caller.id),
      drawEntries: await countOpenEntries(ctx, caller.id),
    }));
    router.handle(profileApi.requestDeletion, async ({ caller }) => {
      await ctx.db.transaction(tx => requestDeletion(tx, ctx, caller.id));
      return memberProfile(ctx, { id: caller.id, grants: [] });
    });
  },
  nightly: eraseRequested,
};
