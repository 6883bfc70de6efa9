import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { Ticket, TicketMessage, TicketStatus, TicketTopic } from '../../../domain/support/ticket';
import { instant } from '../../platform/database/columns';
import { malls } from '../malls/tables';
import { members } from '../members/tables';

export const tickets = pgTable(
  'tickets',
  {
    id: uuid().primaryKey().defaultRandom(),
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    mallId: text().references(() => malls.id),
    topic: text().$type<TicketTopic>().notNull(),
    status: text().$type<TicketStatus>().notNull(),
    refId: uuid(),
    refType: text().$type<Ticket['refType']>(),
    refTitle: text(),
    messages: jsonb().$type<TicketMessage[]>().notNull(),
    updatedAt: instant().notNull(),
  },
  table => [index().on(table.memberId), index().on(table.status, table.updatedAt, table.id)]
);

export type TicketRow = typeof tickets.$inferSelect;
