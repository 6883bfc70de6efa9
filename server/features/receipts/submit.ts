import type { receiptsApi } from '../../../domain/api/receipts';
import { type Claim, DAILY_LIMIT_CODE, duplicateKey, type RefusalCode } from '../../../domain/claims/claim';
import { termsOf } from '../../../domain/programme/limits';
import type { Context } from '../../platform/context/Context';
import { type Database, single } from '../../platform/database/Database';
import type { JsonCall } from '../../platform/http/Router';
import { reencodeImage } from '../../platform/media/images';
import { refusal, Refusal } from '../../platform/refusals/Refusal';
import { requireMall } from '../malls/queries';
import { lockPerson } from '../members/person';
import { newPhotoKey, removeUnclaimedPhotos } from './photos';
import { presentReceipt } from './present';
import { dailyQuota, type NamedReceipt, tenantAndMall } from './queries';
import { readClaimJob } from './readClaim';
import { brokenRule, claimRefusal } from './rules';
import { receipts } from './tables';

function dailyLimit({ programme }: Context, now: Date, resetsAt: Date): Refusal {
  const retryAfterSeconds = Math.ceil((resetsAt.getTime() - now.getTime()) / 1000);
  return refusal(422, DAILY_LIMIT_CODE, programme.limits.claimsPerDay).with({ retryAfterSeconds });
}

/** A Refusal that is returned has left a rejected row, and one that is thrown leaves nothing. */
async function storeClaim(tx: Database, ctx: Context, memberId: string, claim: Claim, imageKey: string): Promise<NamedReceipt | Refusal> {
  await lockPerson(tx, memberId);
  const { tenantId, purchaseDate, amountIdr } = claim;
  const terms = termsOf(ctx.programme.limits);
  const shop = await tenantAndMall(tx, tenantId);
  if (!shop) throw claimRefusal('tenant_not_in_mall', terms);
  const mall = claim.mallId && claim.mallId !== shop.mall.id ? await requireMall(tx, claim.mallId) : shop.mall;

  const createdAt = ctx.now();
  const typedNumber = claim.hasNoNumber ? null : (claim.receiptNo ?? null);
  const numberKey = duplicateKey(typedNumber);
  const claimed = { tenantId, receiptNo: numberKey && typedNumber, numberKey, purchaseDate, amountIdr };
  const row = { memberId, mallId: mall.id, ...claimed, ...terms, createdAt };

  async function refuse(rejectCode: RefusalCode): Promise<Refusal> {
    const refused = { ...row, status: 'rejected' as const, isRefused: true, rejectCode, decidedAt: createdAt };
    return claimRefusal(rejectCode, terms).with(single(await tx.insert(receipts).values(refused).returning({ receiptId: receipts.id })));
  }

  const broken = brokenRule(shop, mall.id, row, createdAt);
  if (broken) return refuse(broken);

  const { claimsLeft, resetsAt } = await dailyQuota(tx, ctx, memberId);
  const [receipt] = await tx
    .insert(receipts)
    .values({ ...row, imageKey, status: 'pending', reviewReasons: claim.isUnreadable ? ['unreadable'] : [] })
    .onConflictDoNothing()
    .returning();
  if (!receipt) return refuse('already_submitted');
  // Checked last, so that nobody keeps a claim for tomorrow that could never be accepted.
  if (claimsLeft === 0) throw dailyLimit(ctx, createdAt, resetsAt);

  await ctx.jobs.enqueue(tx, readClaimJob, { receiptId: receipt.id });
  return { receipt, tenantName: shop.tenant.name, mallName: mall.name };
}

/** The photo is stored before the claim commits, and removed again unless this request's claim holds it. */
export async function submitClaim(ctx: Context, { caller, body, image, language, transact }: JsonCall<typeof receiptsApi.submit>) {
  const photo = await reencodeImage(image);
  const imageKey = newPhotoKey(ctx);
  let isHeld = false;
  try {
    await ctx.media.put(imageKey, photo);
    const answer = await transact(async tx => {
      const stored = await storeClaim(tx, ctx, caller.id, body, imageKey);
      return stored instanceof Refusal ? stored : presentReceipt(stored, language);
    });
    isHeld = answer.imageKey === imageKey;
    ctx.jobs.wake(readClaimJob);
    return answer;
  } finally {
    if (!isHeld) await removeUnclaimedPhotos(ctx, [imageKey]).catch((err: unknown) => ctx.log.warn({ err }, 'photo left for tonight'));
  }
}
