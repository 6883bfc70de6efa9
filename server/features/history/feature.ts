import { pointsApi } from '../../../domain/api/points';
import type { Feature } from '../../platform/host/Feature';
import { suspensionOf } from '../members/suspension';
import { requireMember } from '../points/staff';
import { dashboard } from './dashboard';
import { history } from './history';
import { pointsSummary } from './summary';

/** What members and staff read of points, receipts and vouchers together. It has no tables of its own. */
export const historyFeature: Feature = {
  routes(router, ctx) {
    router.handle(pointsApi.summary, ({ caller, query }) => pointsSummary(ctx, caller.id, query));
    router.handle(pointsApi.history, ({ caller, query }) => history(ctx, { memberId: caller.id, language: caller.language }, query));
    router.handle(pointsApi.dashboard, ({ caller }) => dashboard(ctx, { memberId: caller.id, language: caller.language }));
    router.handle(pointsApi.member, async ({ params }) => {
      const member = await requireMember(ctx.db, params.id);
      return { ...member, ...(await pointsSummary(ctx, member.id, { limit: 0 })), suspension: await suspensionOf(ctx.db, member.id) };
    });
    router.handle(pointsApi.memberHistory, async ({ caller, params, query }) => {
      const { id: memberId } = await requireMember(ctx.db, params.id);
      return history(ctx, { memberId, language: caller.language }, query);
    });
  },
};
