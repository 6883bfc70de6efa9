import { pointsApi } from '../../../domain/api/points';
import type { Feature } from '../../platform/host/Feature';
import { wholeList } from '../../platform/http/cursor';
import { eraseNotes } from './ledger';
import { announceExpiringPoints, expireLapsedPoints } from './nightly';
import { adjustAsStaff, findMembers } from './staff';
import { followNewThresholds, recordThresholds } from './thresholds';
import { verifyPoints } from './verify';

export const pointsFeature: Feature = {
  routes(router, ctx) {
    router.handle(pointsApi.findMembers, async ({ query }) => wholeList(await findMembers(ctx, query.q)));
    router.handle(pointsApi.adjust, ({ caller, params, body, transact }) =>
      transact(tx => adjustAsStaff(tx, ctx, caller, params.id, body))
    );
  },
  start: recordThresholds,
  async nightly(ctx) {
    await expireLapsedPoints(ctx);
    await followNewThresholds(ctx);
    await announceExpiringPoints(ctx);
  },
  async erase(tx, memberId) {
    await eraseNotes(tx, memberId);
    return [];
  },
  verify: verifyPoints,
};
