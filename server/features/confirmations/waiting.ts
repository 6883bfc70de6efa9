import { and, eq, isNull, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { nameOf } from '../../../domain/members/member';
import { isOwn } from '../../platform/access/Caller';
import type { Staff } from '../../platform/access/Staff';
import type { Database } from '../../platform/database/Database';
import { pageOf, pastCursor } from '../../platform/http/cursor';
import { members } from '../members/tables';
import { confirmations } from './tables';

/** One whose claim has been decided meanwhile, or whose member has left, no longer waits. */
export const IS_WAITING = and(
  isNull(confirmations.closedAt),
  sql`not exists (select from receipts r where r.id = ${confirmations.receiptId} and r.status <> 'in_review')`,
  sql`not exists (select from members m where m.id = ${confirmations.memberId} and m.deletion_requested_at is not null)`
);

const asker = alias(members, 'asker');

/** Oldest first. */
export async function waitingChanges(db: Database, filter: SQL | undefined, limit: number) {
  const rows = await db
    .select({ row: confirmations, member: members, asker })
    .from(confirmations)
    .innerJoin(members, eq(members.id, confirmations.memberId))
    .innerJoin(asker, eq(asker.id, confirmations.askedBy))
    .where(and(IS_WAITING, filter))
    .orderBy(confirmations.askedAt, confirmations.id)
    .limit(limit);
  return rows.map(({ row: { change, ...row }, ...people }) => ({
    ...row,
    memberName: nameOf(people.member),
    askedByName: nameOf(people.asker),
    kind: change.kind,
    reason: 'reason' in change ? change.reason : null,
    amountIdr: change.kind === 'approval' ? (change.approval.amountIdr ?? null) : null,
    address: change.kind === 'move' ? change.contact.address : null,
  }));
}

export async function waitingFor(db: Database, staff: Staff, { cursor, limit }: { cursor?: string; limit: number }) {
  const filter = and(staff.reachedIn(confirmations.mallId), pastCursor(cursor, confirmations.askedAt, confirmations.id, true));
  const items = (await waitingChanges(db, filter, limit + 1)).map(item => {
    const mayDecline = !isOwn(staff, item);
    return { ...item, mayDecline, mayConfirm: mayDecline && !isOwn(staff, { memberId: item.askedBy }) };
  });
  return pageOf(items, limit, item => [item.askedAt, item.id]);
}

export const countWaitingChanges = (db: Database, staff: Staff) =>
  db.$count(confirmations, and(IS_WAITING, staff.reachedIn(confirmations.mallId)));
