import { eq } from 'drizzle-orm';
import { receiptsApi } from '../../../domain/api/receipts';
import type { Feature } from '../../platform/host/Feature';
import { Refusal } from '../../platform/refusals/Refusal';
import { hasUnreadExamples } from '../tills/readExample';
import { eraseReceipts } from './erase';
import { removeOldPhotos } from './photoLife';
import { claimMetrics } from './metrics';
import { photoAudience, removeOrphanPhotos } from './photos';
import { presentReceipt } from './present';
import { correctClaim, withdrawClaim } from './putRight';
import { awaitOwnReceipt, dailyQuota, receiptPage } from './queries';
import { hasStuckClaims, readClaimJob, rescueStuckClaims } from './readClaim';
import { findUpload, submitClaim, takeUpClaim } from './submit';
import { receipts } from './tables';
import { catchUpOnExamples } from './teachTills';
import { verifyReceipts } from './verify';

export const receiptsFeature: Feature = {
  routes(router, ctx) {
    const wakeReading = () => ctx.jobs.wake(readClaimJob);
    router.handle(receiptsApi.submit, call => submitClaim(ctx, call));
    router.handle(receiptsApi.takeUp, call => takeUpClaim(ctx, call));
    router.handle(receiptsApi.correct, ({ caller, params, body, language, transact }) =>
      transact(async tx => {
        const outcome = await correctClaim(tx, ctx, caller.id, params.id, body);
        return outcome instanceof Refusal ? outcome : presentReceipt(ctx, outcome, language);
      }).finally(wakeReading)
    );
    router.handle(receiptsApi.withdraw, ({ caller, params, language, transact }) =>
      transact(async tx => presentReceipt(ctx, await withdrawClaim(tx, ctx, caller.id, params.id), language)).finally(wakeReading)
    );
    router.handle(receiptsApi.upload, async ({ caller, params, language }) =>
      presentReceipt(ctx, await findUpload(ctx, caller.id, params.key), language)
    );
    router.handle(receiptsApi.list, async ({ caller, query, language }) => {
      const page = await receiptPage(ctx.db, eq(receipts.memberId, caller.id), query);
      return { ...page, items: page.items.map(named => presentReceipt(ctx, named, language)) };
    });
    router.handle(receiptsApi.get, async call => presentReceipt(ctx, await awaitOwnReceipt(ctx.db, call), call.language));
    router.handle(receiptsApi.dailyQuota, ({ caller }) => dailyQuota(ctx.db, ctx, caller.id));
  },
  jobs: [readClaimJob],
  sweeps: [
    { hasWork: hasStuckClaims, run: rescueStuckClaims },
    { hasWork: hasUnreadExamples, run: catchUpOnExamples },
  ],
  async prune(ctx, all) {
    await removeOldPhotos(ctx, all);
    await removeOrphanPhotos(ctx);
  },
  media: { receipt: photoAudience },
  erase: eraseReceipts,
  metrics: claimMetrics,
  verify: verifyReceipts,
};
