import { and, eq, inArray } from 'drizzle-orm';
import { duplicateKey } from '../../../domain/claims/claim';
import type { Corrections } from '../../../domain/claims/correction';
import type { Context } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import { firstOrNotFound, refusal, type Refusal } from '../../platform/refusals/Refusal';
import { lockActivePerson } from '../members/person';
import { changeFields, compareFields } from './changeFields';
import { changeClaim, requireInReview } from './decisions';
import { lookAlikeIds } from './fingerprints';
import { namedReceipt, type NamedReceipt } from './queries';
import { checkAgain } from './readClaim';
import { announceFreedNumber } from './refusedDuplicates';
import { isRepeat } from './repeats';
import { type ReceiptRow, receipts } from './tables';

// What members can do about their own claim while it is in review.

async function takeOwnClaim(tx: Database, memberId: string, id: string): Promise<ReceiptRow> {
  await lockActivePerson(tx, memberId);
  const isThatClaim = and(eq(receipts.id, id), eq(receipts.memberId, memberId));
  return requireInReview(firstOrNotFound(await tx.select().from(receipts).where(isThatClaim).for('no key update')));
}

/** A refused correction leaves the claim as it was, and uses none up. The Refusal is returned, so that its count is committed. */
export async function correctClaim(
  tx: Database,
  ctx: Context,
  memberId: string,
  id: string,
  corrections: Corrections
): Promise<NamedReceipt | Refusal> {
  const receipt = await takeOwnClaim(tx, memberId, id);
  const { earlierVersions, reviewReasons } = receipt;
  if (earlierVersions.length >= ctx.programme.correctionsPerClaim) throw refusal(409, 'no_corrections_left');
  const { before, after, changed } = compareFields(receipt, corrections);
  if (changed.length === 0) throw refusal(422, 'nothing_changed');

  // The first date of a claim that was taken up belongs to that receipt, and must not make another one young enough.
  const isOtherReceipt =
    changed.includes('tenantId') || changed.includes('purchaseDate') || duplicateKey(after.receiptNo) !== receipt.numberKey;
  const refused = await changeFields(tx, ctx, receipt, {
    ...after,
    ...(isOtherReceipt && { firstSubmittedAt: null }),
    earlierVersions: [...earlierVersions, { ...before, reviewReasons, replacedAt: ctx.now().toISOString() }],
  });
  if (refused?.code === 'already_submitted') await changeClaim(tx, receipt.id, { duplicateTries: receipt.duplicateTries + 1 });
  if (refused) return refused;
  await checkAgain(tx, ctx, receipt.id);
  return namedReceipt(tx, receipt.id);
}

/** A member who sent the right claim before withdrawing the wrong one would otherwise wait for staff all the same. */
async function releaseRepeatsOf(tx: Database, ctx: Context, withdrawn: ReceiptRow): Promise<void> {
  const isHeldUp = and(eq(receipts.memberId, withdrawn.memberId), eq(receipts.status, 'in_review'), eq(receipts.reviewReasons, ['repeat']));
  const repeats = await tx
    .select()
    .from(receipts)
    .where(and(isHeldUp, inArray(receipts.id, lookAlikeIds(tx, withdrawn))));
  for (const claim of repeats) if (!(await isRepeat(tx, claim))) await checkAgain(tx, ctx, claim.id);
}

/** It keeps its photo and fingerprints, and still counts toward the day's claims. */
export async function withdrawClaim(tx: Database, ctx: Context, memberId: string, id: string): Promise<NamedReceipt> {
  const receipt = await takeOwnClaim(tx, memberId, id);
  await changeClaim(tx, receipt.id, { status: 'rejected', rejectCode: 'withdrawn', decidedAt: ctx.now() });
  const named = await namedReceipt(tx, receipt.id);
  await announceFreedNumber(tx, ctx, named);
  await releaseRepeatsOf(tx, ctx, receipt);
  return named;
}
