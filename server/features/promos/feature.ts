import { eq } from 'drizzle-orm';
import { promosApi, staffPromosApi } from '../../../domain/api/promos';
import { vouchersApi } from '../../../domain/api/vouchers';
import { todayOf } from '../../platform/context/Context';
import type { Feature } from '../../platform/host/Feature';
import { wholeList } from '../../platform/http/cursor';
import { announceJob, enqueueAnnouncements, hasAnnouncements } from './announce';
import { getPromo, listPromos, markOpened } from './browse';
import { collectVoucher } from './collect';
import { archivePromo, createPromo, endPromo, updatePromo } from './edit';
import { estimatePromo } from './estimate';
import { prospectsOn } from './prospects';
import { promoResults } from './results';
import { forgetOldTreats } from './shoppers';
import { undoUseIfEarned } from './spendAndGet';
import { getStaffPromo, listStaffPromos } from './staffList';
import { promoOpenings, promos } from './tables';
import { verifyBonuses } from './verify';
import { artworkAudience } from './visibility';

export const promosFeature: Feature = {
  routes(router, ctx) {
    router.handle(promosApi.list, async ({ caller, query }) => wholeList(await listPromos(ctx, caller, query)));
    router.handle(promosApi.get, ({ caller, params }) => getPromo(ctx, caller, params.id));
    router.handle(promosApi.prospects, ({ caller }) =>
      prospectsOn(ctx, { memberId: caller.id }, todayOf(ctx), ctx.programme.limits.claimWindowDays)
    );
    router.handle(promosApi.collect, ({ caller, params, transact }) => transact(tx => collectVoucher(tx, ctx, caller.id, params.id)));
    router.handle(promosApi.markOpened, async ({ caller, params }) => {
      await markOpened(ctx, caller.id, params.id);
      return { ok: true as const };
    });

    router.handle(staffPromosApi.list, ({ caller, query }) => listStaffPromos(ctx.db, caller, query));
    router.handle(staffPromosApi.get, ({ caller, params }) => getStaffPromo(ctx.db, caller, params.id));
    router.handle(staffPromosApi.results, ({ caller, params }) => promoResults(ctx, caller, params.id));
    router.handle(staffPromosApi.estimate, ({ caller, body }) => estimatePromo(ctx, caller, body));
    router.handle(staffPromosApi.create, ({ caller, body, transact }) => transact(tx => createPromo(tx, ctx, caller, body)));
    router.handle(staffPromosApi.update, ({ caller, params, body, transact }) =>
      transact(tx => updatePromo(tx, ctx, caller, params.id, body))
    );
    router.handle(staffPromosApi.end, ({ caller, params, transact }) => transact(tx => endPromo(tx, ctx, caller, params.id)));
    router.handle(staffPromosApi.archive, ({ caller, params, query, transact }) =>
      transact(tx => archivePromo(tx, ctx, caller, params.id, query))
    );
    router.handle(vouchersApi.undo, ({ caller, body, transact }) => transact(tx => undoUseIfEarned(tx, ctx, caller, body)));
  },
  jobs: [announceJob],
  sweeps: [{ hasWork: hasAnnouncements, run: enqueueAnnouncements }],
  prune: forgetOldTreats,
  verify: verifyBonuses,
  media: { promo: artworkAudience },
  artwork: async db => (await db.selectDistinct({ key: promos.imageKey }).from(promos)).map(({ key }) => key),
  async erase(tx, memberId) {
    await tx.delete(promoOpenings).where(eq(promoOpenings.memberId, memberId));
    return [];
  },
};
