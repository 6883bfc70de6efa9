import { eq, lt, sql } from 'drizzle-orm';
import { confirmationsApi } from '../../../domain/api/confirmations';
import { memberDeskApi } from '../../../domain/api/memberDesk';
import { pointsApi } from '../../../domain/api/points';
import { reviewApi } from '../../../domain/api/review';
import { done, isWaiting } from '../../../domain/api/schemas';
import type { Feature } from '../../platform/host/Feature';
import { contactFrom } from '../members/contact';
import { learnAndPresent } from '../review/lists';
import { adjustOrAsk, approveOrAsk, askToDelete, askToMove, vouchWithinLimits } from './ask';
import { confirmChange, declineChange } from './decide';
import { soloSince } from './soloLimits';
import { confirmations, soloChanges } from './tables';
import { IS_WAITING, waitingFor } from './waiting';

/** A second pair of eyes. It serves every route whose change may have to wait for a colleague. */
export const confirmationsFeature: Feature = {
  routes(router, ctx) {
    router.handle(pointsApi.adjust, ({ caller, params, body, transact }) => transact(tx => adjustOrAsk(tx, ctx, caller, params.id, body)));
    router.handle(reviewApi.approve, call =>
      call.transact(async tx => {
        const outcome = await approveOrAsk(tx, ctx, call.caller, call.params.id, call.body ?? {});
        return isWaiting(outcome) ? outcome : learnAndPresent(tx, ctx, call, outcome);
      })
    );
    router.handle(reviewApi.confirm, call =>
      call.transact(async tx => learnAndPresent(tx, ctx, call, await vouchWithinLimits(tx, ctx, call.caller, call.params.id)))
    );
    router.handle(memberDeskApi.recordDeletion, ({ caller, params, body, transact }) =>
      transact(tx => askToDelete(tx, ctx, caller, params.id, body.reason))
    );
    router.handle(memberDeskApi.move, ({ caller, params, body, transact }) =>
      transact(tx => askToMove(tx, ctx, caller, params.id, contactFrom(body), body.reason))
    );
    router.handle(confirmationsApi.list, ({ caller, query }) => waitingFor(ctx.db, caller, query));
    router.handle(confirmationsApi.confirm, ({ caller, params, transact }) =>
      transact(tx => confirmChange(tx, ctx, caller, params.id).then(done))
    );
    router.handle(confirmationsApi.decline, ({ caller, params, transact }) =>
      transact(tx => declineChange(tx, ctx, caller, params.id).then(done))
    );
  },
  async prune(ctx) {
    await ctx.db.delete(soloChanges).where(lt(soloChanges.at, soloSince(ctx)));
    await ctx.db.delete(confirmations).where(sql`${lt(confirmations.askedAt, soloSince(ctx))} and not ${IS_WAITING}`);
  },
  async erase(tx, memberId) {
    await tx.delete(confirmations).where(eq(confirmations.memberId, memberId));
    return [];
  },
};
