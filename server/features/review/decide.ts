import { eq } from 'drizzle-orm';
import { isApproved } from '../../../domain/claims/claim';
import type { Corrections } from '../../../domain/claims/correction';
import type { StaffReason } from '../../../domain/claims/rejection';
import type { Approval, ClaimRejection, Rejection, Reversal } from '../../../domain/claims/review';
import { isOwn } from '../../platform/access/Caller';
import type { Staff } from '../../platform/access/Staff';
import { audit } from '../../platform/audit/audit';
import type { Context } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import { invalidField, refusal } from '../../platform/refusals/Refusal';
import { keepAlias } from '../malls/aliases';
import { lockPerson } from '../members/person';
import { isUnseen } from '../receipts/allowance';
import { changeFields, compareFields } from '../receipts/changeFields';
import { approve, changeClaim, lockClaim, refund, reject, requireInReview, reverse } from '../receipts/decisions';
import { numberFingerprints, recordFingerprints } from '../receipts/fingerprints';
import { namedReceipt } from '../receipts/queries';
import { type ReceiptRow, receipts } from '../receipts/tables';
import { unlearn } from '../tills/examples';
import { requireSeenVersion } from './versions';

const aboutClaim = ({ id, mallId, memberId }: ReceiptRow) => ({ targetId: id, mallIds: [mallId], memberId });

async function takeClaim(tx: Database, staff: Staff, id: string): Promise<ReceiptRow> {
  const receipt = staff.requireFirst(await tx.select().from(receipts).where(eq(receipts.id, id)));
  if (isOwn(staff, receipt)) throw refusal(403, 'own_claim');
  return lockClaim(tx, receipt);
}

async function takeClaimInReview(tx: Database, staff: Staff, id: string, version: number | undefined): Promise<ReceiptRow> {
  const receipt = requireInReview(await takeClaim(tx, staff, id));
  await requireSeenVersion(tx, staff.id, receipt, version);
  return receipt;
}

/** Also returns the names of the fields that changed. */
async function correct(tx: Database, ctx: Context, receipt: ReceiptRow, corrections: Corrections) {
  const { before, after, changed } = compareFields(receipt, corrections);
  const refused = changed.length > 0 && (await changeFields(tx, ctx, receipt, { ...after, correctedFrom: before }));
  if (refused) throw refused;
  return { receipt: { ...receipt, ...after }, corrected: changed as string[] };
}

export async function approveClaim(tx: Database, ctx: Context, staff: Staff, id: string, approval: Approval) {
  const { receipt, corrected } = await correct(tx, ctx, await takeClaimInReview(tx, staff, id, approval.version), approval);
  const { alias, purchaseTime = receipt.purchaseTime } = approval;
  // What staff vouch for counts as read, so that a clear photo of an unreadable receipt is not paid again.
  await recordFingerprints(tx, id, numberFingerprints(receipt.amountIdr, receipt.purchaseDate, [receipt.receiptNo]));
  const named = await approve(tx, ctx, receipt, { decidedBy: staff.id, purchaseTime });
  if (alias) await keepAlias(tx, receipt.tenantId, alias);
  if (purchaseTime !== receipt.purchaseTime) corrected.push('purchaseTime');
  const details = { points: named.receipt.points, corrected, ...(alias && { aliasFor: receipt.tenantId }) };
  await audit(tx, { staffId: staff.id, action: 'receipt.approve', ...aboutClaim(receipt), details, at: ctx.now() });
  return named;
}

const reasonOf = ({ preset, reason }: Rejection): StaffReason => ({ preset: preset ?? null, typed: reason || null });

export async function rejectClaim(tx: Database, ctx: Context, staff: Staff, id: string, rejection: ClaimRejection) {
  const receipt = await takeClaimInReview(tx, staff, id, rejection.version);
  await audit(tx, {
    staffId: staff.id,
    action: 'receipt.reject',
    ...aboutClaim(receipt),
    details: { preset: rejection.preset },
    at: ctx.now(),
  });
  return reject(tx, ctx, receipt, reasonOf(rejection), staff.id);
}

export async function confirmClaim(tx: Database, ctx: Context, staff: Staff, id: string) {
  const receipt = await takeClaim(tx, staff, id);
  if (!isUnseen(receipt)) throw refusal(409, 'not_unseen');
  await changeClaim(tx, receipt.id, { confirmedAt: ctx.now() });
  await audit(tx, { staffId: staff.id, action: 'receipt.confirm', ...aboutClaim(receipt), at: ctx.now() });
  return namedReceipt(tx, receipt.id);
}

function takeBack(tx: Database, ctx: Context, receipt: ReceiptRow, { refundIdr, knownRefundedIdr, ...rejection }: Reversal) {
  const reason = reasonOf(rejection);
  if (!refundIdr) return reverse(tx, ctx, receipt, reason);
  const { amountIdr, refundedIdr } = receipt;
  if (reason.preset && reason.preset !== 'refunded') throw invalidField('refundIdr', 'refund_for_other_reason');
  if ((knownRefundedIdr ?? refundedIdr) !== refundedIdr) throw refusal(409, 'refunded_meanwhile', refundedIdr);
  if (refundIdr > amountIdr - refundedIdr) throw invalidField('refundIdr', 'refund_too_large', amountIdr - refundedIdr);
  return refund(tx, ctx, receipt, refundIdr, reason.typed);
}

export async function reverseClaim(tx: Database, ctx: Context, staff: Staff, id: string, reversal: Reversal) {
  const receipt = await takeClaim(tx, staff, id);
  if (!isApproved(receipt.status)) throw refusal(409, 'not_approved');
  // What staff type about a member who has left might never be erased.
  const { isDeleted } = await lockPerson(tx, receipt.memberId);
  const { txn, named } = await takeBack(tx, ctx, receipt, { ...reversal, ...(isDeleted && { reason: '' }) });
  const details = { preset: reversal.preset, refundIdr: reversal.refundIdr, points: txn.points, shortfall: txn.shortfall };
  if (named.receipt.reversedAt) await unlearn(tx, receipt);
  await audit(tx, { staffId: staff.id, action: 'receipt.reverse', ...aboutClaim(receipt), details, at: ctx.now() });
  return named;
}
