import { and, eq } from 'drizzle-orm';
import { isOwn } from '../../platform/access/Caller';
import { Staff } from '../../platform/access/Staff';
import { audit } from '../../platform/audit/audit';
import type { Context } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import { firstOrNotFound, refusal } from '../../platform/refusals/Refusal';
import { lockPerson, ofPerson } from '../members/person';
import { members } from '../members/tables';
import { notify } from '../notifications/notify';
import { adjustAsStaff } from '../points/staff';
import { moveMember, recordDeletion } from '../profile/atTheDesk';
import { learnFromClaim } from '../receipts/teachTills';
import { approveClaim } from '../review/decide';
import { type ConfirmationRow, confirmations } from './tables';
import { IS_WAITING } from './waiting';

// `staff` is null for the operator, who confirms where there is no colleague.

/** Asked afresh, since a move may just have linked the two. */
export async function refuseIfOwn(tx: Database, staffId: string, memberId: string): Promise<void> {
  if (await tx.$count(members, and(eq(members.id, staffId), ofPerson(members.id, memberId)))) throw refusal(403, 'own_account');
}

async function takeWaiting(tx: Database, staff: Staff | null, id: string): Promise<ConfirmationRow> {
  const row = firstOrNotFound(await tx.select().from(confirmations).where(eq(confirmations.id, id)));
  if (staff && isOwn(staff, staff.require(row))) throw refusal(403, 'own_account');
  await lockPerson(tx, row.memberId);
  if ((await tx.$count(confirmations, and(eq(confirmations.id, id), IS_WAITING))) === 0) throw refusal(409, 'already_decided.change');
  return row;
}

export async function closeAs(
  tx: Database,
  ctx: Context,
  staff: Staff | null,
  row: ConfirmationRow,
  action: 'change.confirm' | 'change.decline'
) {
  const { id, mallId, memberId, points } = row;
  await tx.update(confirmations).set({ closedAt: ctx.now() }).where(eq(confirmations.id, id));
  await audit(tx, {
    staffId: staff?.id,
    action,
    targetId: id,
    mallIds: [mallId],
    memberId,
    details: points ? { points } : {},
    at: ctx.now(),
  });
}

/** In the name of whoever asked, with every check made again. */
async function carryOut(
  tx: Database,
  ctx: Context,
  { change, memberId, mallId, receiptId, askedBy, askerMallIds }: ConfirmationRow
): Promise<unknown> {
  const asker = Staff.whoAsked(askedBy, askerMallIds);
  if (change.kind === 'move') return moveMember(tx, ctx, asker, memberId, change.contact);
  if (change.kind === 'deletion') return recordDeletion(tx, ctx, asker, memberId);
  if (change.kind === 'approval') {
    const { receipt } = await approveClaim(tx, ctx, asker, String(receiptId), change.approval);
    return learnFromClaim(tx, ctx, receipt);
  }
  return adjustAsStaff(tx, ctx, asker, memberId, { points: change.points, reason: change.reason, mallId });
}

export async function confirmChange(tx: Database, ctx: Context, staff: Staff | null, id: string): Promise<void> {
  const row = await takeWaiting(tx, staff, id);
  if (staff && isOwn(staff, { memberId: row.askedBy })) throw refusal(403, 'own_request');
  await carryOut(tx, ctx, row);
  for (const staffId of [row.askedBy, ...(staff ? [staff.id] : [])]) await refuseIfOwn(tx, staffId, row.memberId);
  await closeAs(tx, ctx, staff, row, 'change.confirm');
}

export async function declineChange(tx: Database, ctx: Context, staff: Staff | null, id: string): Promise<void> {
  const row = await takeWaiting(tx, staff, id);
  await closeAs(tx, ctx, staff, row, 'change.decline');
  if (staff?.id === row.askedBy) return;
  const notice = { code: 'change_declined', values: { kind: row.change.kind, points: row.points } } as const;
  await notify(tx, row.askedBy, {
    kind: 'support',
    occasion: `change:${row.id}`,
    notice,
    targetType: 'news',
    targetId: row.id,
    sentAt: ctx.now(),
  });
}
