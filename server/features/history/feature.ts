import { pointsApi } from '../../../domain/api/points';
import type { Staff } from '../../platform/access/Staff';
import type { Context } from '../../platform/context/Context';
import type { Feature } from '../../platform/host/Feature';
import { auditLookUp } from '../members/lookUps';
import { suspensionShownTo } from '../members/suspension';
import { requireMember } from '../points/staff';
import { dashboard } from './dashboard';
import { history } from './history';
import { pointsSummary } from './summary';

async function lookUp(ctx: Context, staff: Staff, id: string) {
  const member = await requireMember(ctx.db, id);
  await auditLookUp(ctx, staff, member.id);
  return member;
}

/** What members and staff read of points, receipts and vouchers together. It has no tables of its own. */
export const historyFeature: Feature = {
  routes(router, ctx) {
    router.handle(pointsApi.summary, ({ caller, query }) => pointsSummary(ctx, caller.id, query));
    router.handle(pointsApi.history, ({ caller, query }) => history(ctx, { memberId: caller.id, language: caller.language }, query));
    router.handle(pointsApi.dashboard, ({ caller }) => dashboard(ctx, { memberId: caller.id, language: caller.language }));
    router.handle(pointsApi.member, async ({ caller, params }) => {
      const member = await lookUp(ctx, caller, params.id);
      const summary = await pointsSummary(ctx, member.id, { limit: 0 }, caller.mallIds);
      return { ...member, ...summary, suspension: await suspensionShownTo(ctx.db, caller, member.id) };
    });
    router.handle(pointsApi.memberHistory, async ({ caller, params, query }) => {
      const { id: memberId } = await lookUp(ctx, caller, params.id);
      return history(ctx, { memberId, language: caller.language, mallIds: caller.mallIds }, query);
    });
  },
};
