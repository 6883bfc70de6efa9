import { eq } from 'drizzle-orm';
import type { StaffReason } from '../../../domain/claims/rejection';
import { earningAfterRefund } from '../../../domain/points/earning';
import type { Notice, NoticeValues } from '../../../locales/server/notices';
import type { Context } from '../../platform/context/Context';
import { type Database, single } from '../../platform/database/Database';
import { refusal } from '../../platform/refusals/Refusal';
import { lockPerson } from '../members/person';
import { notify } from '../notifications/notify';
import { postEarning, postReversal } from '../points/ledger';
import { awardBonuses, cutBonuses } from '../promos/bonuses';
import { namedReceipt, type NamedReceipt } from './queries';
import { announceFreedNumber } from './refusedDuplicates';
import { type ReceiptRow, receipts } from './tables';

/** Every change to a claim holds its person first and then its row. */
export async function lockClaim(tx: Database, { id, memberId }: ReceiptRow): Promise<ReceiptRow> {
  await lockPerson(tx, memberId);
  return single(await tx.select().from(receipts).where(eq(receipts.id, id)).for('no key update'));
}

export function requireInReview(receipt: ReceiptRow): ReceiptRow {
  if (receipt.status === 'in_review') return receipt;
  if (receipt.status === 'pending') throw refusal(409, 'still_pending').with({ retryAfterSeconds: 1 });
  throw refusal(409, receipt.rejectCode === 'withdrawn' ? 'already_decided.withdrawn' : 'already_decided');
}

export async function changeClaim(tx: Database, id: string, changes: Partial<ReceiptRow>): Promise<void> {
  await tx.update(receipts).set(changes).where(eq(receipts.id, id));
}

type About = NoticeValues['receipt_approved'];

/** Records a decision on a locked claim and tells its member, and anyone for whom it frees the number. */
async function decide(tx: Database, ctx: Context, id: string, decision: Partial<ReceiptRow>, noticeOf: (about: About) => Notice) {
  await changeClaim(tx, id, decision);
  const named = await namedReceipt(tx, id);
  const { memberId, status, amountIdr, points, refundedIdr } = named.receipt;
  await notify(tx, memberId, {
    kind: 'receipt',
    occasion: `receipt:${id}:${status}:${refundedIdr}`,
    notice: noticeOf({ amountIdr, points, tenant: named.tenantName }),
    targetType: 'receipt',
    targetId: id,
    sentAt: ctx.now(),
  });
  if (status === 'rejected') await announceFreedNumber(tx, ctx, named);
  return named;
}

/** Posts a locked claim's points. Without `decidedBy` the approval is automatic. */
export async function approve(tx: Database, ctx: Context, receipt: ReceiptRow, extra: Partial<ReceiptRow>): Promise<NamedReceipt> {
  const { id, memberId, mallId } = receipt;
  const earning = await awardBonuses(tx, ctx, { ...receipt, ...extra });
  const { balance, tier, previousTier, repaid } = await postEarning(tx, ctx, { memberId, mallId, receiptId: id, ...earning });
  const decision: Partial<ReceiptRow> = {
    ...extra,
    status: extra.decidedBy ? 'approved' : 'auto_approved',
    points: earning.points,
    repaid,
    factsWhenClaimed: null,
    newBalance: balance,
    tierGained: tier === previousTier ? null : tier,
    decidedAt: ctx.now(),
  };
  const bonuses = earning.bonuses.flatMap(({ title, points }) => (points > 0 ? { title, points } : []));
  return decide(tx, ctx, id, decision, about => ({ code: 'receipt_approved', values: { ...about, repaid, bonuses } }));
}

const rejectedFor = ({ preset, typed }: StaffReason) => ({ status: 'rejected' as const, rejectCode: preset, rejectReason: typed });

export function reject(tx: Database, ctx: Context, { id }: ReceiptRow, reason: StaffReason, decidedBy: string): Promise<NamedReceipt> {
  const decision = { ...rejectedFor(reason), decidedBy, decidedAt: ctx.now() };
  return decide(tx, ctx, id, decision, about => ({ code: 'receipt_rejected', values: { ...about, ...reason } }));
}

/** Takes back a locked, approved claim's points. */
export async function reverse(tx: Database, ctx: Context, receipt: ReceiptRow, reason: StaffReason) {
  const { id, memberId } = receipt;
  await cutBonuses(tx, ctx, receipt, receipt.amountIdr);
  const { txn } = await postReversal(tx, ctx, { memberId, receiptId: id, reason });
  const noticeOf = (about: About): Notice => ({ code: 'receipt_reversed', values: { ...about, ...reason, owed: txn.shortfall } });
  return { txn, named: await decide(tx, ctx, id, { ...rejectedFor(reason), reversedAt: ctx.now() }, noticeOf) };
}

/** Takes back what a locked, approved claim no longer earns after this refund, which may be everything. */
export async function refund(tx: Database, ctx: Context, receipt: ReceiptRow, refundIdr: number, typed: string | null) {
  const { id, memberId } = receipt;
  const refundedIdr = receipt.refundedIdr + refundIdr;
  if (earningAfterRefund(receipt, refundedIdr, []).points === 0) return reverse(tx, ctx, receipt, { preset: 'refunded', typed });

  const left = await cutBonuses(tx, ctx, receipt, refundedIdr);
  const reason = { preset: 'partly_refunded', typed } as const;
  const { txn } = await postReversal(tx, ctx, { memberId, receiptId: id, reason, refund: { refundedIdr, left } });
  const values = { refundIdr, points: left.points, owed: txn.shortfall };
  const noticeOf = (about: About): Notice => ({ code: 'receipt_refunded', values: { ...about, ...values } });
  return { txn, named: await decide(tx, ctx, id, { refundedIdr, refundedPoints: receipt.points - left.points }, noticeOf) };
}
