import { and, asc, desc, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { TicketStatus } from '../../../domain/support/ticket';
import type { Caller } from '../../platform/access/Caller';
import type { Staff } from '../../platform/access/Staff';
import type { Database } from '../../platform/database/Database';
import { pageOf, pastCursor } from '../../platform/http/cursor';
import { firstOrNotFound } from '../../platform/refusals/Refusal';
import { members } from '../members/tables';
import { tickets } from './tables';

type Paging = { cursor?: string; limit: number };

const selectTickets = (db: Database) =>
  db
    .select({ ...getTableColumns(tickets), memberName: members.name })
    .from(tickets)
    .innerJoin(members, eq(members.id, tickets.memberId));

async function pageOfTickets(db: Database, filter: SQL | undefined, { cursor, limit }: Paging, isOldestFirst = false) {
  const order = isOldestFirst ? asc : desc;
  const rows = await selectTickets(db)
    .where(and(filter, pastCursor(cursor, tickets.updatedAt, tickets.id, isOldestFirst)))
    .orderBy(order(tickets.updatedAt), order(tickets.id))
    .limit(limit + 1);
  return pageOf(rows, limit, ticket => [ticket.updatedAt, ticket.id]);
}

export const ticketsOfMember = (db: Database, caller: Caller, paging: Paging) => pageOfTickets(db, eq(tickets.memberId, caller.id), paging);

export function ticketsForStaff(db: Database, staff: Staff, { status, ...paging }: Paging & { status?: TicketStatus }) {
  return pageOfTickets(db, and(staff.reachedIn(tickets.mallId), status && eq(tickets.status, status)), paging, status === 'open');
}

/** Inside a transaction these two hold the ticket's row, so that replies sent at once are all kept. */
export async function ownTicket(db: Database, caller: Caller, id: string) {
  return firstOrNotFound(
    await selectTickets(db)
      .where(and(eq(tickets.id, id), eq(tickets.memberId, caller.id)))
      .for('update', { of: tickets })
  );
}

export async function ticketForStaff(db: Database, staff: Staff, id: string) {
  return staff.requireFirst(await selectTickets(db).where(eq(tickets.id, id)).for('update', { of: tickets }));
}
