import { reviewApi } from '../../../domain/api/review';
import { tillsApi } from '../../../domain/api/tills';
import type { Feature } from '../../platform/host/Feature';
import { wholeList } from '../../platform/http/cursor';
import { rejectClaim, reverseClaim } from './decide';
import { claimCase, decidedClaims, presentToStaff, reviewQueue } from './lists';
import { reviewSummary } from './summary';
import { tillStandings } from './tillStandings';
import { forgetShownVersions } from './versions';

export const reviewFeature: Feature = {
  routes(router, ctx) {
    router.handle(reviewApi.queue, call => reviewQueue(ctx, call));
    router.handle(reviewApi.decided, call => decidedClaims(ctx, call));
    router.handle(reviewApi.summary, call => reviewSummary(ctx, call));
    router.handle(tillsApi.standings, async ({ caller }) => wholeList(await tillStandings(ctx, caller)));
    router.handle(reviewApi.get, call => claimCase(ctx, call));
    router.handle(reviewApi.reject, call =>
      call.transact(async tx => presentToStaff(ctx, call, await rejectClaim(tx, ctx, call.caller, call.params.id, call.body)))
    );
    router.handle(reviewApi.reverse, call =>
      call.transact(async tx => presentToStaff(ctx, call, await reverseClaim(tx, ctx, call.caller, call.params.id, call.body)))
    );
  },
  nightly: forgetShownVersions,
};
