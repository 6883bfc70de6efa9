import { randomInt } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import { type Reading, REVIEW_REASONS, type ReviewReason, type Verdict } from '../../../domain/claims/reading';
import { addMs, MINUTE_MS } from '../../../domain/common/time';
import type { Context } from '../../platform/context/Context';
import { anyRow, type Database } from '../../platform/database/Database';
import type { Job } from '../../platform/jobs/Job';
import { READING_JOB_SECONDS } from '../../platform/reading/ReceiptReader';
import { requireMall } from '../malls/queries';
import { tenants } from '../malls/tables';
import { doubtAboutBonuses } from '../promos/bonuses';
import { factsToKeep } from '../promos/prospects';
import { checkStoredPhoto } from '../tills/checkStoredPhoto';
import { routineCheckFor } from './allowance';
import { approve, changeClaim, lockClaim } from './decisions';
import { photoFingerprint, readingFingerprints, recordFingerprints } from './fingerprints';
import { offerFor } from './offer';
import { isRepeat } from './repeats';
import { type ReceiptRow, receipts, versionOf } from './tables';
import { keepTranscript } from './teachTills';

const STUCK_AFTER_MS = 10 * MINUTE_MS;

function limitsBroken(ctx: Context, receipt: ReceiptRow, reading: Reading | null): ReviewReason[] {
  const totalIdr = reading?.paidIdr ?? reading?.totalIdr ?? receipt.amountIdr;
  if (totalIdr < receipt.minTotalIdr) return ['below_minimum'];
  return Math.max(totalIdr, receipt.amountIdr) > ctx.programme.reviewCeilingIdr ? ['above_ceiling'] : [];
}

async function concludeCheck(ctx: Context, claim: ReceiptRow, photo: Buffer | null, verdict: Verdict | null): Promise<unknown> {
  const { reasons, reading } = verdict ?? { reasons: ['reader_failed' as const], reading: claim.reading };
  const fingerprints = [...(photo ? [photoFingerprint(photo)] : []), ...(reading ? readingFingerprints(claim.tenantId, reading) : [])];
  const read = { reading, purchaseTime: reading?.purchaseTime?.slice(0, 5) ?? null };
  const mall = await requireMall(ctx.db, claim.mallId);
  const offer = verdict && (await offerFor(ctx.db, claim, verdict));
  return ctx.db.transaction(async tx => {
    const receipt = { ...(await lockClaim(tx, claim)), ...read };
    // A job that ran twice may bring the verdict on fields that have been corrected since.
    if (receipt.status !== 'pending' || versionOf(receipt) !== versionOf(claim)) return;
    await recordFingerprints(tx, receipt.id, fingerprints);
    if (verdict) await keepTranscript(tx, receipt.id, verdict);

    const doubts = new Set([...receipt.reviewReasons, ...reasons, ...limitsBroken(ctx, receipt, reading)]);
    if (receipt.numberKey === null) doubts.add('no_number');
    if (await isRepeat(tx, receipt)) doubts.add('repeat');
    if (doubts.size === 0) {
      const check = (await doubtAboutBonuses(tx, ctx, receipt)) ?? (await routineCheckFor(tx, ctx, receipt, mall));
      if (typeof check === 'string') doubts.add(check);
      else return approve(tx, ctx, receipt, { ...check, ...read, isSpotCheck: randomInt(100) < ctx.programme.spotCheckPercent });
    }

    const reviewReasons = REVIEW_REASONS.filter(reason => doubts.has(reason));
    const sentToReviewAt = receipt.sentToReviewAt ?? ctx.now();
    const factsWhenClaimed = await factsToKeep(tx, ctx, receipt);
    return changeClaim(tx, receipt.id, { status: 'in_review', reviewReasons, ...read, offer, sentToReviewAt, factsWhenClaimed });
  });
}

export async function readClaim(ctx: Context, receiptId: string, attempt = 1): Promise<void> {
  const [pending] = await ctx.db
    .select({ receipt: receipts, tenant: tenants })
    .from(receipts)
    .innerJoin(tenants, eq(tenants.id, receipts.tenantId))
    .where(and(eq(receipts.id, receiptId), eq(receipts.status, 'pending')));
  if (!pending) return;

  const { photo, verdict } = await checkStoredPhoto(ctx, pending.tenant, pending.receipt, attempt);
  await concludeCheck(ctx, pending.receipt, photo, verdict);
}

export const readClaimJob: Job<{ receiptId: string }> = {
  name: 'read-claim',
  timeoutSeconds: READING_JOB_SECONDS,
  concurrency: ctx => ctx.reader.capacity,
  run: (ctx, { receiptId }, attempt) => readClaim(ctx, receiptId, attempt),
};

/** Sends a locked claim that is in review through the check of a new one. The caller wakes the job. */
export async function checkAgain(tx: Database, ctx: Context, receiptId: string): Promise<void> {
  await changeClaim(tx, receiptId, { status: 'pending', reviewReasons: [], offer: null, requeuedAt: null, recheckedAt: ctx.now() });
  await ctx.jobs.enqueue(tx, readClaimJob, { receiptId });
}

function isStuck(ctx: Context) {
  const longAgo = addMs(ctx.now(), -STUCK_AFTER_MS);
  const isWaitingLong = sql`greatest(${receipts.createdAt}, ${receipts.recheckedAt}, ${receipts.requeuedAt}) < ${longAgo.toISOString()}`;
  return and(sql`${receipts.status} = 'pending'`, isWaitingLong);
}

export const hasStuckClaims = (ctx: Context) => anyRow(receipts, isStuck(ctx));

/** A claim whose job was lost, as after a restore, gets one more. If that also comes to nothing, staff get the claim. */
export async function rescueStuckClaims(ctx: Context): Promise<void> {
  const stuck = await ctx.db.select().from(receipts).where(isStuck(ctx)).limit(100);
  for (const receipt of stuck) {
    if (receipt.requeuedAt) {
      const photo = receipt.imageKey ? await ctx.media.get(receipt.imageKey).catch(() => null) : null;
      await concludeCheck(ctx, receipt, photo, null);
      continue;
    }
    await ctx.db.transaction(async tx => {
      await changeClaim(tx, receipt.id, { requeuedAt: ctx.now() });
      await ctx.jobs.enqueue(tx, readClaimJob, { receiptId: receipt.id });
    });
  }
}
