import { and, eq } from 'drizzle-orm';
import type { receiptsApi } from '../../../domain/api/receipts';
import { uuidParams } from '../../../domain/api/schemas';
import { type Claim, DAILY_LIMIT_CODE, duplicateKey, type RefusalCode } from '../../../domain/claims/claim';
import { termsOf } from '../../../domain/programme/limits';
import type { Context } from '../../platform/context/Context';
import { type Database, single } from '../../platform/database/Database';
import type { JsonCall } from '../../platform/http/Router';
import { answerGivenTo } from '../../platform/idempotency/runIdempotently';
import { reencodeImage, requireImageFormat } from '../../platform/media/images';
import { firstOrNotFound, notFound, refusal, Refusal } from '../../platform/refusals/Refusal';
import { sha256 } from '../../platform/secrets';
import { requireMall } from '../malls/queries';
import { lockActivePerson } from '../members/person';
import { changeClaim } from './decisions';
import { newPhotoKey, removeUnclaimedPhotos } from './photos';
import { presentReceipt } from './present';
import { dailyQuota, type NamedReceipt, ownReceipt, tenantAndMall } from './queries';
import { readClaimJob } from './readClaim';
import { firstRefusalOf, mayKeepPhoto } from './refusedDuplicates';
import { brokenRule, claimRefusal, duplicateRefusal, holderOf } from './rules';
import { requireRoomForPhoto, requireRoomForRefusal, untilTomorrow } from './storageBounds';
import { receipts } from './tables';

interface Sender {
  caller: { id: string };
  deviceId: string | undefined;
}

interface Photo {
  imageKey: string;
  isStored: boolean;
}

/** Undoes a claim that would keep a photo which is not stored yet. */
class NeedsPhoto extends Error {}

/** A Refusal that is returned has left a rejected row, and one that is thrown leaves nothing. The caller holds the person's lock. */
async function storeClaim(tx: Database, ctx: Context, sender: Sender, claim: Claim, photo: Photo): Promise<NamedReceipt | Refusal> {
  const memberId = sender.caller.id;
  const { imageKey } = photo;
  const { tenantId, purchaseDate, amountIdr } = claim;
  const terms = termsOf(ctx.programme.limits);
  const shop = await tenantAndMall(tx, tenantId);
  if (!shop) throw claimRefusal('tenant_not_in_mall', terms);
  const mall = claim.mallId && claim.mallId !== shop.mall.id ? await requireMall(tx, claim.mallId) : shop.mall;

  const createdAt = ctx.now();
  const typedNumber = claim.hasNoNumber ? null : (claim.receiptNo ?? null);
  const numberKey = duplicateKey(typedNumber);
  const claimed = { memberId, tenantId, receiptNo: numberKey && typedNumber, numberKey, purchaseDate, amountIdr };
  const first = await firstRefusalOf(tx, claimed);
  if (first?.imageKey === imageKey) await changeClaim(tx, first.id, { imageKey: null });
  const origin = { createdAt, firstSubmittedAt: first?.createdAt, deviceHash: sender.deviceId ? sha256(sender.deviceId) : null };
  const row = { mallId: mall.id, ...claimed, ...termsOf(first ?? terms), ...origin };

  async function keepPhoto(): Promise<void> {
    await requireRoomForPhoto(tx, ctx, memberId);
    if (!photo.isStored) throw new NeedsPhoto();
  }

  async function refuse(rejectCode: RefusalCode, keepsPhoto = false): Promise<Refusal> {
    await requireRoomForRefusal(tx, ctx, memberId);
    const answer = rejectCode === 'already_submitted' ? duplicateRefusal(row, await holderOf(tx, row)) : claimRefusal(rejectCode, row);
    const outcome = { status: 'rejected' as const, isRefused: true, rejectCode, decidedAt: createdAt };
    const refused = { ...row, ...outcome, imageKey: keepsPhoto ? imageKey : null };
    answer.with(single(await tx.insert(receipts).values(refused).returning({ receiptId: receipts.id })));
    if (keepsPhoto) await keepPhoto();
    return answer;
  }

  const broken = brokenRule(shop, mall.id, row, row.firstSubmittedAt ?? createdAt);
  if (broken) return refuse(broken);

  const { claimsLeft } = await dailyQuota(tx, ctx, memberId);
  const [receipt] = await tx
    .insert(receipts)
    .values({ ...row, imageKey, status: 'pending', reviewReasons: claim.isUnreadable ? ['unreadable'] : [] })
    .onConflictDoNothing()
    .returning();
  if (!receipt) return refuse('already_submitted', await mayKeepPhoto(tx, ctx, row));
  // Checked last, so that nobody keeps a claim for tomorrow that could never be accepted.
  if (claimsLeft === 0) throw untilTomorrow(ctx, refusal(422, DAILY_LIMIT_CODE, ctx.programme.limits.claimsPerDay));
  await keepPhoto();

  await ctx.jobs.enqueue(tx, readClaimJob, { receiptId: receipt.id });
  return { receipt, tenantName: shop.tenant.name, mallName: mall.name, canTakeUp: false, ownClaim: null, bonuses: [] };
}

/**
 * The claim is first tried without its photo, so that a refusal or a repeat decodes nothing. The photo is then stored before the claim
 * commits, and removed again unless this request's claim holds it.
 */
export async function submitClaim(ctx: Context, call: JsonCall<typeof receiptsApi.submit>) {
  const { caller, body, image, language, transact } = call;
  requireImageFormat(image);
  const imageKey = newPhotoKey(ctx);
  const submit = ({ isStored }: { isStored: boolean }) =>
    transact(async tx => {
      await lockActivePerson(tx, caller.id);
      const stored = await storeClaim(tx, ctx, call, body, { imageKey, isStored });
      return stored instanceof Refusal ? stored : presentReceipt(ctx, stored, language);
    });
  const repeated = await submit({ isStored: false }).catch((error: unknown) =>
    error instanceof NeedsPhoto ? null : Promise.reject(error)
  );
  if (repeated) return repeated;

  const photo = await reencodeImage(image, caller.id);
  let isHeld = false;
  try {
    await ctx.media.put(imageKey, photo);
    const answer = await submit({ isStored: true });
    isHeld = answer.imageKey === imageKey;
    ctx.jobs.wake(readClaimJob);
    return answer;
  } finally {
    if (!isHeld) await removeUnclaimedPhotos(ctx, [imageKey]).catch((err: unknown) => ctx.log.warn({ err }, 'photo left for tonight'));
  }
}

/** For a phone whose answer was lost: the claim as it stands now, or the same refusal. */
export async function findUpload(ctx: Context, memberId: string, key: string): Promise<NamedReceipt> {
  const answer = await answerGivenTo(ctx.db, memberId, key);
  if (answer instanceof Refusal) throw answer;
  // The key may be that of another kind of request.
  const claim = uuidParams.safeParse(answer).data;
  if (!claim) throw notFound();
  return ownReceipt(ctx.db, memberId, claim.id);
}

/** The refused claim hands its photo to a new one, which is checked like any other. A refusal leaves the first as it was. */
export async function takeUpClaim(ctx: Context, call: JsonCall<typeof receiptsApi.takeUp>) {
  const { caller, params, language, transact } = call;
  const answer = await transact(async tx => {
    await lockActivePerson(tx, caller.id);
    const isThatClaim = and(eq(receipts.id, params.id), eq(receipts.memberId, caller.id));
    const { imageKey, receiptNo, ...refused } = firstOrNotFound(await tx.select().from(receipts).where(isThatClaim).for('update'));
    if (!refused.isRefused || !imageKey) throw refusal(409, 'nothing_to_take_up');
    const stored = await storeClaim(tx, ctx, call, { ...refused, receiptNo: receiptNo ?? '' }, { imageKey, isStored: true });
    if (stored instanceof Refusal) throw stored.with({ receiptId: refused.id });
    return presentReceipt(ctx, stored, language);
  });
  ctx.jobs.wake(readClaimJob);
  return answer;
}
