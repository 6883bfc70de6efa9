import { eq } from 'drizzle-orm';
import { duplicateKey, isApproved } from '../../../domain/claims/claim';
import { rejectionIn } from '../../../domain/claims/rejection';
import type { Approval, Rejection } from '../../../domain/claims/review';
import { MAX_ALIASES } from '../../../domain/malls/tenant';
import { type Caller, requireStaffOf } from '../../platform/access/Caller';
import { audit } from '../../platform/audit/audit';
import type { Context } from '../../platform/context/Context';
import { type Database, single } from '../../platform/database/Database';
import { firstOrNotFound, invalidField, Refusal } from '../../platform/refusals/Refusal';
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

async function takeClaim(tx: Database, caller: Caller, id: string): Promise<ReceiptRow> {
  const receipt = firstOrNotFound(await tx.select().from(receipts).where(eq(receipts.id, id)));
  requireStaffOf(caller, [receipt.mallId]);
  if (receipt.memberId === caller.id) throw ownClaim();
  return lockClaim(tx, receipt);
}

async function takeClaimInReview(tx: Database, caller: Caller, id: string): Promise<ReceiptRow> {
  const receipt = await takeClaim(tx, caller, id);
  if (receipt.status !== 'in_review') throw receipt.status === 'pending' ? stillPending() : alreadyDecided();
  return receipt;
}

/** The rules run again, with the seven days counted from when the member submitted. Returns the names of the fields that changed. */
async function correct(tx: Database, receipt: ReceiptRow, { receiptNo: typed, alias: _alias, ...changes }: Approval) {
  const { tenantId, receiptNo, purchaseDate, amountIdr } = receipt;
  const before: ClaimedFields = { tenantId, receiptNo, purchaseDate, amountIdr };
  const after = { ...before, ...changes, ...(typed !== undefined && { receiptNo: duplicateKey(typed) && typed }) };
  const corrected = (Object.keys(before) as (keyof ClaimedFields)[]).filter(field => before[field] !== after[field]);
  if (corrected.length > 0) {
    const shop = await tenantAndMall(tx, after.tenantId);
    const broken = shop ? brokenRule(shop, receipt.mallId, after, receipt.createdAt) : 'tenant_not_in_mall';
    if (broken) throw claimRefusal(broken);
    await changeClaim(tx, receipt.id, { ...after, numberKey: duplicateKey(after.receiptNo), correctedFrom: before }).catch(
      (error: { cause?: { code?: string } }) =>
        Promise.reject(error.cause?.code === UNIQUE_VIOLATION ? claimRefusal('already_submitted') : error)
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

export async function approveClaim(tx: Database, ctx: Context, caller: Caller, id: string, approval: Approval) {
  const { receipt, corrected } = await correct(tx, await takeClaimInReview(tx, caller, id), approval);
  const { alias } = approval;
  // What staff vouch for counts as read, so that a clear photo of an unreadable receipt is not paid again.
  await recordFingerprints(tx, id, numberFingerprints(receipt.amountIdr, [receipt.receiptNo]));
  if (alias) await keepAlias(tx, receipt.tenantId, alias);
  const named = await approve(tx, ctx, receipt, { decidedBy: caller.id });
  const details = { points: named.receipt.points, corrected, ...(alias && { aliasFor: receipt.tenantId }) };
  await audit(tx, { staffId: caller.id, action: 'receipt.approve', targetId: id, details, at: ctx.now() });
  return named;
}

const rejected = ({ preset, reason }: Rejection) => ({
  status: 'rejected' as const,
  rejectCode: preset ?? null,
  rejectReason: reason || null,
});

export async function rejectClaim(tx: Database, ctx: Context, caller: Caller, id: string, rejection: Rejection) {
  await takeClaimInReview(tx, caller, id);
  await audit(tx, { staffId: caller.id, action: 'receipt.reject', targetId: id, details: { preset: rejection.preset }, at: ctx.now() });
  return decide(tx, ctx, id, { ...rejected(rejection), decidedBy: caller.id, decidedAt: ctx.now() });
}

export async function reverseClaim(tx: Database, ctx: Context, caller: Caller, id: string, rejection: Rejection) {
  const { status, memberId } = await takeClaim(tx, caller, id);
  if (!isApproved(status)) throw notApproved();
  const outcome = rejected(rejection);
  const reason = rejectionIn(outcome.rejectCode, outcome.rejectReason)[(await lockMember(tx, memberId)).language];
  const { txn } = await postReversal(tx, ctx, { memberId, receiptId: id, reason });
  const details = { preset: rejection.preset, points: txn.points, shortfall: txn.shortfall };
  await audit(tx, { staffId: caller.id, action: 'receipt.reverse', targetId: id, details, at: ctx.now() });
  return decide(tx, ctx, id, { ...outcome, reversedAt: ctx.now() });
}
