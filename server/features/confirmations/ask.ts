import { and, eq, isNull, not, sql, TransactionRollbackError } from 'drizzle-orm';
import type { Waiting } from '../../../domain/api/schemas';
import type { Approval } from '../../../domain/claims/review';
import { isOwn } from '../../platform/access/Caller';
import type { Staff } from '../../platform/access/Staff';
import { audit } from '../../platform/audit/audit';
import type { Context } from '../../platform/context/Context';
import { type Database, single } from '../../platform/database/Database';
import { refusal } from '../../platform/refusals/Refusal';
import type { Contact } from '../members/contact';
import { lockPerson } from '../members/person';
import { adjustAsStaff, type Adjustment } from '../points/staff';
import { moveMember, recordDeletion } from '../profile/atTheDesk';
import { type ReceiptRow, versionOf } from '../receipts/tables';
import { approveClaim, confirmClaim } from '../review/decide';
import { closeAs, refuseIfOwn } from './decide';
import { countAsSolo } from './soloLimits';
import { confirmations } from './tables';
import { IS_OUTDATED, IS_WAITING } from './waiting';

const MAX_WAITING_PER_ASKER = 100;

type Request = Pick<typeof confirmations.$inferInsert, 'mallId' | 'memberId' | 'receiptId' | 'change' | 'points'>;

/** Asking again for the same change gets the first request, so that a colleague can't confirm it twice. */
async function ask(tx: Database, ctx: Context, staff: Staff, request: Request): Promise<Waiting> {
  const { mallId, memberId, receiptId, change, points } = request;
  await lockPerson(tx, memberId);
  const isTheirs = and(eq(confirmations.askedBy, staff.id), IS_WAITING);
  const isAboutIt = receiptId ? eq(confirmations.receiptId, receiptId) : eq(confirmations.memberId, memberId);
  const [earlier] = await tx
    .select()
    .from(confirmations)
    .where(and(isTheirs, isAboutIt, eq(confirmations.change, change)));
  if (earlier) return { code: 'awaits_confirmation', id: earlier.id, memberId };
  if ((await tx.$count(confirmations, isTheirs)) >= MAX_WAITING_PER_ASKER) throw refusal(409, 'too_many_waiting', MAX_WAITING_PER_ASKER);

  // Only the latest approval of a claim waits.
  if (receiptId) await tx.update(confirmations).set({ closedAt: ctx.now() }).where(isAboutIt);
  const asked = { askedBy: staff.id, askerMallIds: staff.mallIds, askedAt: ctx.now() };
  const { id } = single(
    await tx
      .insert(confirmations)
      .values({ ...request, ...asked })
      .returning()
  );
  await audit(tx, {
    staffId: staff.id,
    action: 'change.ask',
    targetId: id,
    mallIds: [mallId],
    memberId,
    details: points ? { points } : {},
    at: ctx.now(),
  });
  return { code: 'awaits_confirmation', id, memberId };
}

/** Does the work in a savepoint, so that every check runs and its points are known, and undoes it unless it `isKept`. */
async function tryOut<Outcome extends { isKept: boolean }>(db: Database, work: (tx: Database) => Promise<Outcome>): Promise<Outcome> {
  let outcome: Outcome | undefined;
  try {
    return await db.transaction(async tx => ((outcome = await work(tx)).isKept ? outcome : tx.rollback()));
  } catch (error) {
    if (outcome && error instanceof TransactionRollbackError) return outcome;
    throw error;
  }
}

export async function adjustOrAsk(db: Database, ctx: Context, staff: Staff, id: string, adjustment: Adjustment) {
  const { points, reason } = adjustment;
  const { isKept, txn } = await tryOut(db, async tx => {
    const txn = await adjustAsStaff(tx, ctx, staff, id, adjustment);
    return { txn, isKept: await countAsSolo(tx, ctx, staff, { memberId: txn.memberId, points, isAdjustment: true }) };
  });
  const { memberId, mallId } = txn;
  return isKept ? txn : ask(db, ctx, staff, { memberId, mallId, points, change: { kind: 'adjustment', points, reason } });
}

const fieldsOf = ({ tenantId, receiptNo, purchaseDate, amountIdr }: ReceiptRow) => ({
  tenantId,
  receiptNo: receiptNo ?? '',
  purchaseDate,
  amountIdr,
});

/** Approving just what a colleague has asked to approve confirms it. */
async function confirmByApproving(tx: Database, ctx: Context, staff: Staff, receipt: ReceiptRow): Promise<boolean> {
  const isAboutIt = and(eq(confirmations.memberId, receipt.memberId), eq(confirmations.receiptId, receipt.id));
  const isTheSame = sql`${confirmations.change} -> 'approval' @> ${JSON.stringify(fieldsOf(receipt))}::text::jsonb`;
  const [asked] = await tx
    .select()
    .from(confirmations)
    .where(and(isAboutIt, isTheSame, eq(confirmations.points, receipt.points), isNull(confirmations.closedAt), not(IS_OUTDATED)));
  if (!asked || isOwn(staff, { memberId: asked.askedBy })) return false;
  await closeAs(tx, ctx, staff, asked, 'change.confirm');
  return true;
}

export async function approveOrAsk(db: Database, ctx: Context, staff: Staff, id: string, approval: Approval) {
  const { isKept, approved } = await tryOut(db, async tx => {
    const approved = await approveClaim(tx, ctx, staff, id, approval);
    const { memberId, points } = approved.receipt;
    const isConfirmed = await confirmByApproving(tx, ctx, staff, approved.receipt);
    return { approved, isKept: isConfirmed || (await countAsSolo(tx, ctx, staff, { memberId, points, isAdjustment: false })) };
  });
  if (isKept) return approved;
  const { id: receiptId, memberId, mallId, points } = approved.receipt;
  const asApproved = { ...approval, ...fieldsOf(approved.receipt), version: versionOf(approved.receipt) };
  return ask(db, ctx, staff, { memberId, mallId, receiptId, points, change: { kind: 'approval', approval: asApproved } });
}

export async function askToMove(db: Database, ctx: Context, staff: Staff, id: string, contact: Contact, reason: string) {
  const { memberId } = await tryOut(db, async tx => {
    const memberId = await moveMember(tx, ctx, staff, id, contact);
    await refuseIfOwn(tx, staff.id, memberId);
    return { memberId, isKept: false };
  });
  return ask(db, ctx, staff, { memberId, mallId: single(staff.mallIds), points: 0, change: { kind: 'move', contact, reason } });
}

export async function askToDelete(db: Database, ctx: Context, staff: Staff, id: string, reason: string) {
  const { memberId } = await tryOut(db, async tx => ({ memberId: await recordDeletion(tx, ctx, staff, id), isKept: false }));
  return ask(db, ctx, staff, { memberId, mallId: single(staff.mallIds), points: 0, change: { kind: 'deletion', reason } });
}

/** Vouching for an unseen claim raises the allowance as an approval does. Past the limit, a colleague simply does it instead. */
export async function vouchWithinLimits(tx: Database, ctx: Context, staff: Staff, id: string) {
  const confirmed = await confirmClaim(tx, ctx, staff, id);
  const { memberId, points } = confirmed.receipt;
  if (!(await countAsSolo(tx, ctx, staff, { memberId, points, isAdjustment: false }))) throw refusal(409, 'needs_colleague');
  return confirmed;
}
