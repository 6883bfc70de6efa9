import { eq } from 'drizzle-orm';
import { duplicateKey, isApproved } from '../../../domain/claims/claim';
import type { Approval, Rejection } from '../../../domain/claims/review';
import { MAX_ALIASES } from '../../../domain/malls/tenant';
import { staffReasonIn } from '../../../locales/server/rejections';
import { isOwn } from '../../platform/access/Caller';
import type { Staff } from '../../platform/access/Staff';
import { audit } from '../../platform/audit/audit';
import type { Context } from '../../platform/context/Context';
import { type Database, single } from '../../platform/database/Database';
import { invalidField, Refusal } from '../../platform/refusals/Refusal';
import { tenants } from '../malls/tables';
import { lockMember } from '../members/members';
import { postReversal } from '../points/ledger';
import { approve, changeClaim, decide, lockClaim } from '../receipts/decisions';
import { numberFingerprints, recordFingerprints } from '../receipts/fingerprints';
import { tenantAndMall } from '../receipts/queries';
import { brokenRule, claimRefusal } from '../receipts/rules';
import { type ClaimedFields, type ReceiptRow, receipts } from '../receipts/tables';

const UNIQUE_VIOLATION = '23505';

const ownClaim = () =>
  new Refusal(403, 'own_claim', { en: 'staff cannot decide their own claim', id: 'staf tidak boleh memutuskan klaimnya sendiri' });
const alreadyDecided = () => new Refusal(409, 'already_decided', { en: 'already decided', id: 'klaim ini sudah diputuskan' });
const stillPending = () =>
  new Refusal(409, 'still_pending', { en: 'this claim is still being checked', id: 'klaim ini masih diperiksa' }, { retryAfterSeconds: 1 });
const notApproved = () =>
  new Refusal(409, 'not_approved', {
    en: 'only an approved receipt can be reversed',
    id: 'hanya struk yang disetujui yang dapat dibatalkan',
  });

async function takeClaim(tx: Database, staff: Staff, id: string): Promise<ReceiptRow> {
  const receipt = staff.requireFirst(await tx.select().from(receipts).where(eq(receipts.id, id)));
  if (isOwn(staff, receipt)) throw ownClaim();
  return lockClaim(tx, receipt);
}

async function takeClaimInReview(tx: Database, staff: Staff, id: string): Promise<ReceiptRow> {
  const receipt = await takeClaim(tx, staff, id);
  if (receipt.status !== 'in_review') throw receipt.status === 'pending' ? stillPending() : alreadyDecided();
  return receipt;
}

/** The rules run again, on the claim's own terms and as of when it was submitted. Returns the names of the fields that changed. */
async function correct(tx: Database, receipt: ReceiptRow, { receiptNo: typed, alias: _alias, ...changes }: Approval) {
  const { tenantId, receiptNo, purchaseDate, amountIdr } = receipt;
  const before: ClaimedFields = { tenantId, receiptNo, purchaseDate, amountIdr };
  const after = { ...before, ...changes, ...(typed !== undefined && { receiptNo: duplicateKey(typed) && typed }) };
  const corrected = (Object.keys(before) as (keyof ClaimedFields)[]).filter(field => before[field] !== after[field]);
  if (corrected.length > 0) {
    const shop = await tenantAndMall(tx, after.tenantId);
    const broken = shop ? brokenRule(shop, receipt.mallId, { ...receipt, ...after }, receipt.createdAt) : 'tenant_not_in_mall';
    if (broken) throw claimRefusal(broken, receipt);
    await changeClaim(tx, receipt.id, { ...after, numberKey: duplicateKey(after.receiptNo), correctedFrom: before }).catch(
      (error: { cause?: { code?: string } }) =>
        Promise.reject(error.cause?.code === UNIQUE_VIOLATION ? claimRefusal('already_submitted', receipt) : error)
    );
  }
  return { receipt: { ...receipt, ...after }, corrected };
}

async function keepAlias(tx: Database, tenantId: string, alias: string): Promise<void> {
  const { name, aliases } = single(await tx.select().from(tenants).where(eq(tenants.id, tenantId)).for('no key update'));
  if ([name, ...aliases].some(known => known.toLowerCase() === alias.toLowerCase())) return;
  if (aliases.length >= MAX_ALIASES) {
    throw invalidField('alias', { en: `a tenant has at most ${MAX_ALIASES}`, id: `maksimal ${MAX_ALIASES} per tenant` });
  }
  await tx
    .update(tenants)
    .set({ aliases: [...aliases, alias] })
    .where(eq(tenants.id, tenantId));
}

export async function approveClaim(tx: Database, ctx: Context, staff: Staff, id: string, approval: Approval) {
  const { receipt, corrected } = await correct(tx, await takeClaimInReview(tx, staff, id), approval);
  const { alias } = approval;
  // What staff vouch for counts as read, so that a clear photo of an unreadable receipt is not paid again.
  await recordFingerprints(tx, id, numberFingerprints(receipt.amountIdr, [receipt.receiptNo]));
  if (alias) await keepAlias(tx, receipt.tenantId, alias);
  const named = await approve(tx, ctx, receipt, { decidedBy: staff.id });
  const details = { points: named.receipt.points, corrected, ...(alias && { aliasFor: receipt.tenantId }) };
  await audit(tx, { staffId: staff.id, action: 'receipt.approve', targetId: id, details, at: ctx.now() });
  return named;
}

const rejected = ({ preset, reason }: Rejection) => ({
  status: 'rejected' as const,
  rejectCode: preset ?? null,
  rejectReason: reason || null,
});

export async function rejectClaim(tx: Database, ctx: Context, staff: Staff, id: string, rejection: Rejection) {
  await takeClaimInReview(tx, staff, id);
  await audit(tx, { staffId: staff.id, action: 'receipt.reject', targetId: id, details: { preset: rejection.preset }, at: ctx.now() });
  return decide(tx, ctx, id, { ...rejected(rejection), decidedBy: staff.id, decidedAt: ctx.now() });
}

export async function reverseClaim(tx: Database, ctx: Context, staff: Staff, id: string, rejection: Rejection) {
  const { status, memberId } = await takeClaim(tx, staff, id);
  if (!isApproved(status)) throw notApproved();
  const outcome = rejected(rejection);
  const reason = staffReasonIn((await lockMember(tx, memberId)).language, { preset: outcome.rejectCode, typed: outcome.rejectReason });
  const { txn } = await postReversal(tx, ctx, { memberId, receiptId: id, reason });
  const details = { preset: rejection.preset, points: txn.points, shortfall: txn.shortfall };
  await audit(tx, { staffId: staff.id, action: 'receipt.reverse', targetId: id, details, at: ctx.now() });
  return decide(tx, ctx, id, { ...outcome, reversedAt: ctx.now() });
}
