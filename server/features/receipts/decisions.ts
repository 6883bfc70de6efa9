import { eq } from 'drizzle-orm';
import type { StaffReason } from '../../../domain/claims/rejection';
import { earningOf } from '../../../domain/points/earning';
import type { Notice, NoticeValues } from '../../../locales/server/notices';
import type { Context } from '../../platform/context/Context';
import { type Database, single } from '../../platform/database/Database';
import { lockMember } from '../members/members';
import { notify } from '../notifications/notify';
import { postEarning, postReversal } from '../points/ledger';
import { namedReceipt, type NamedReceipt } from './queries';
import { type ReceiptRow, receipts } from './tables';

/** Every change to a claim holds its member first and then its row. */
export async function lockClaim(tx: Database, { id, memberId }: ReceiptRow): Promise<ReceiptRow> {
  await lockMember(tx, memberId);
  return single(await tx.select().from(receipts).where(eq(receipts.id, id)).for('no key update'));
}

export async function changeClaim(tx: Database, id: string, changes: Partial<ReceiptRow>): Promise<void> {
  await tx.update(receipts).set(changes).where(eq(receipts.id, id));
}

type About = NoticeValues['receipt_approved'];

/** Records a decision on a locked claim and tells its member. */
async function decide(tx: Database, ctx: Context, id: string, decision: Partial<ReceiptRow>, noticeOf: (about: About) => Notice) {
  await changeClaim(tx, id, decision);
  const named = await namedReceipt(tx, id);
  const { memberId, status, amountIdr, points } = named.receipt;
  await notify(tx, memberId, {
    kind: 'receipt',
    occasion: `receipt:${id}:${status}`,
    notice: noticeOf({ amountIdr, points, tenant: named.tenantName }),
    targetType: 'receipt',
    targetId: id,
    sentAt: ctx.now(),
  });
  return named;
}

/** Posts a locked claim's points. Without `decidedBy` the approval is automatic. */
export async function approve(tx: Database, ctx: Context, receipt: ReceiptRow, extra: Partial<ReceiptRow>): Promise<NamedReceipt> {
  const { id, memberId } = receipt;
  const earning = earningOf(receipt);
  const { balance, tier, previousTier } = await postEarning(tx, ctx, { memberId, receiptId: id, ...earning });
  const decision: Partial<ReceiptRow> = {
    ...extra,
    status: extra.decidedBy ? 'approved' : 'auto_approved',
    points: earning.points,
    newBalance: balance,
    tierGained: tier === previousTier ? null : tier,
    decidedAt: ctx.now(),
  };
  return decide(tx, ctx, id, decision, values => ({ code: 'receipt_approved', values }));
}

const rejectedFor = ({ preset, typed }: StaffReason) => ({ status: 'rejected' as const, rejectCode: preset, rejectReason: typed });

export function reject(tx: Database, ctx: Context, { id }: ReceiptRow, reason: StaffReason, decidedBy: string): Promise<NamedReceipt> {
  const decision = { ...rejectedFor(reason), decidedBy, decidedAt: ctx.now() };
  return decide(tx, ctx, id, decision, about => ({ code: 'receipt_rejected', values: { ...about, ...reason } }));
}

/** Takes back a locked, approved claim's points. */
export async function reverse(tx: Database, ctx: Context, { id, memberId }: ReceiptRow, reason: StaffReason) {
  const { txn } = await postReversal(tx, ctx, { memberId, receiptId: id, reason });
  const decision = { ...rejectedFor(reason), reversedAt: ctx.now() };
  return { txn, named: await decide(tx, ctx, id, decision, about => ({ code: 'receipt_reversed', values: { ...about, ...reason } })) };
}
