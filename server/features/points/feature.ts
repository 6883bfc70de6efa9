import { pointsApi } from '../../../domain/api/points';
import type { Feature } from '../../platform/host/Feature';
import { wholeList } from '../../platform/http/cursor';
import { auditSearch } from '../members/lookUps';
import { eraseNotes } from './ledger';
import { announceExpiringPoints, expireLapsedPoints } from './nightly';
import { undoEarlyLapses } from './rewind';
import { findMembers } from './staff';
import { followNewThresholds, recordThresholds } from './thresholds';
import { verifyPoints } from './verify';

export const pointsFeature: Feature = {
  routes(router, ctx) {
    router.handle(pointsApi.findMembers, async ({ caller, query }) => {
      const shown = await findMembers(ctx, query.q);
      await auditSearch(
        ctx,
        caller,
        shown.map(({ id }) => id)
      );
      return wholeList(shown);
    });
  },
  start: recordThresholds,
  async nightly(ctx) {
    await expireLapsedPoints(ctx);
    await followNewThresholds(ctx);
    await announceExpiringPoints(ctx);
  },
  rewind: undoEarlyLapses,
  async erase(tx, memberId) {
    await eraseNotes(tx, memberId);
    return [];
  },
  verify: verifyPoints,
};
