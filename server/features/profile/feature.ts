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
import { adoptContact, proveContact } from './contact';
import { eraseRequested, requestDeletion } from './deletion';
import { addDeletionPage } from './deletionPage';
import { downloadOf } from './download/download';
import { changeMember, memberProfile } from './me';

export const profileFeature: Feature = {
  routes(router, ctx) {
    router.handle(membersApi.me, ({ caller }) => memberProfile(ctx, caller));
    router.handle(membersApi.update, ({ caller, body, transact }) =>
      transact(async db => {
        await changeMember({ ...ctx, db }, caller.id, body);
        return memberProfile({ ...ctx, db }, caller);
      })
    );
    router.handle(profileApi.requestContactCode, ({ caller, body, ip, language, transactAfter }) =>
      transactAfter(
        () => sendCode(ctx, { contact: contactFrom(body), ip, language, memberId: caller.id }),
        async (_tx, request) => request
      )
    );
    router.handle(profileApi.confirmContact, ({ caller, body, transactAfter }) =>
      transactAfter(
        () => proveContact(ctx, caller, body),
        async (db, contact) => {
          await adoptContact(db, ctx, caller, contact);
          return memberProfile({ ...ctx, db }, caller);
        }
      )
    );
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
    router.handle(profileApi.requestDeletion, ({ caller, transact }) =>
      transact(async db => {
        await requestDeletion(db, ctx, caller.id);
        return memberProfile({ ...ctx, db }, { id: caller.id, grants: [] });
      })
    );
  },
  nightly: eraseRequested,
};
