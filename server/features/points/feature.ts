import { eq } from 'drizzle-orm';
import { pointsApi } from '../../../domain/api/points';
import { seedDemoPoints } from '../../demo/seedPoints';
import type { Feature } from '../../platform/host/Feature';
import { wholeList } from '../../platform/http/cursor';
import { dashboard } from '../history/dashboard';
import { history } from '../history/history';
import { pointsSummary } from '../history/summary';
import { announceExpiringPoints, expireLapsedPoints } from './nightly';
import { adjustAsStaff, findMembers, requireMember } from './staff';
import { pointNotes } from './tables';
import { verifyPoints } from './verify';

export const pointsFeature: Feature = {
  routes(router, ctx) {
    router.handle(pointsApi.summary, ({ caller, query }) => pointsSummary(ctx, caller.id, query));
    router.handle(pointsApi.history, ({ caller, query }) => history(ctx, caller.id, query));
    router.handle(pointsApi.dashboard, ({ caller }) => dashboard(ctx, caller.id));
    router.handle(pointsApi.findMembers, async ({ query }) => wholeList(await findMembers(ctx, query.q)));
    router.handle(pointsApi.member, async ({ params }) => {
      const member = await requireMember(ctx.db, params.id);
      return { ...member, ...(await pointsSummary(ctx, member.id, { limit: 0 })) };
    });
    router.handle(pointsApi.memberHistory, async ({ params, query }) => history(ctx, (await requireMember(ctx.db, params.id)).id, query));
    router.handle(pointsApi.adjust, ({ caller, params, body, transact }) =>
      transact(tx => adjustAsStaff(tx, ctx, caller, params.id, body))
    );
  },
  async nightly(ctx) {
    await expireLapsedPoints(ctx);
    await announceExpiringPoints(ctx);
  },
  async erase(tx, memberId) {
    await tx.delete(pointNotes).where(eq(pointNotes.memberId, memberId));
    return [];
  },
  verify: verifyPoints,
  seedDemo: seedDemoPoints,
};
