import { integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { members } from '../members/tables';
import { receipts } from '../receipts/tables';

/** The latest version of an undecided claim that each staff member was sent. */
export const shownVersions = pgTable(
  'shown_versions',
  {
    receiptId: uuid()
      .notNull()
      .references(() => receipts.id),
    staffId: uuid()
      .notNull()
      .references(() => members.id),
    version: integer().notNull(),
  },
  table => [primaryKey({ columns: [table.receiptId, table.staffId] })]
);
