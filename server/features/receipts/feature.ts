import { eq } from 'drizzle-orm';
import { receiptsApi } from '../../../domain/api/receipts';
import type { Feature } from '../../platform/host/Feature';
import { eraseReceipts } from './erase';
import { photoAudience, removeOrphanPhotos } from './photos';
import { presentReceipt } from './present';
import { awaitOwnReceipt, dailyQuota, receiptPage } from './queries';
import { readClaimJob, rescueStuckClaims } from './readClaim';
import { removeRefusedPhotos } from './refusedDuplicates';
import { submitClaim, takeUpClaim } from './submit';
import { receipts } from './tables';
import { catchUpOnExamples } from './teachTills';
import { verifyReceipts } from './verify';

export const receiptsFeature: Feature = {
  routes(router, ctx) {
    router.handle(receiptsApi.submit, call => submitClaim(ctx, call));
    router.handle(receiptsApi.takeUp, call => takeUpClaim(ctx, call));
    router.handle(receiptsApi.list, async ({ caller, query, language }) => {
      const page = await receiptPage(ctx.db, eq(receipts.memberId, caller.id), query);
      return { ...page, items: page.items.map(named => presentReceipt(named, language)) };
    });
    router.handle(receiptsApi.get, async ({ caller, params, query, language }) =>
      presentReceipt(await awaitOwnReceipt(ctx.db, caller.id, params.id, query.wait), language)
    );
    router.handle(receiptsApi.dailyQuota, ({ caller }) => dailyQuota(ctx.db, ctx, caller.id));
  },
  jobs: [readClaimJob],
  async sweep(ctx) {
    await rescueStuckClaims(ctx);
    await catchUpOnExamples(ctx);
  },
  async nightly(ctx) {
    await removeRefusedPhotos(ctx);
    await removeOrphanPhotos(ctx);
  },
  media: { receipt: photoAudience },
  erase: eraseReceipts,
  verify: verifyReceipts,
};
