import { and, eq, isNull, not, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { nameOf } from '../../../domain/members/member';
import { isOwn } from '../../platform/access/Caller';
import type { Staff } from '../../platform/access/Staff';
import type { Database } from '../../platform/database/Database';
import { pageOf, pastCursor } from '../../platform/http/cursor';
import { tenants } from '../malls/tables';
import { isPersonSuspended } from '../members/person';
import { members } from '../members/tables';
import { confirmations } from './tables';

/** An approval is for the version of the claim that its asker saw. One that names none is for the first. */
export const IS_OUTDATED = sql`exists (select from receipts r where r.id = ${confirmations.receiptId}
  and jsonb_array_length(r.earlier_versions) >= coalesce((${confirmations.change} #>> '{approval,version}')::int, 1))`;

/** One whose claim has been decided or corrected meanwhile, whose member has left or whose asker is suspended or no longer staff no longer waits. */
export const IS_WAITING = and(
  isNull(confirmations.closedAt),
  sql`exists (select from grants g where g.member_id = ${confirmations.askedBy})`,
  not(isPersonSuspended(confirmations.askedBy)),
  sql`not exists (select from receipts r where r.id = ${confirmations.receiptId} and r.status <> 'in_review')`,
  not(IS_OUTDATED),
  sql`not exists (select from members m where m.id = ${confirmations.memberId} and m.deletion_requested_at is not null)`
);

const asker = alias(members, 'asker');

/** Oldest first. */
export async function waitingChanges(db: Database, filter: SQL | undefined, limit: number) {
  const rows = await db
    .select({ row: confirmations, member: members, asker, tenantName: tenants.name })
    .from(confirmations)
    .innerJoin(members, eq(members.id, confirmations.memberId))
    .innerJoin(asker, eq(asker.id, confirmations.askedBy))
    .leftJoin(tenants, eq(tenants.id, sql`${confirmations.change} #>> '{approval,tenantId}'`))
    .where(and(IS_WAITING, filter))
    .orderBy(confirmations.askedAt, confirmations.id)
    .limit(limit);
  return rows.map(({ row: { change, ...row }, tenantName, ...people }) => ({
    ...row,
    memberName: nameOf(people.member),
    askedByName: nameOf(people.asker),
    kind: change.kind,
    reason: 'reason' in change ? change.reason : null,
    approval: change.kind === 'approval' && tenantName ? { ...change.approval, tenantName } : null,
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
