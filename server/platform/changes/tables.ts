import { sql } from 'drizzle-orm';
import { bigint, index, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';

/** What was written in the last minutes. Triggers add the rows, so no writer can forget to. */
export const changeLog = pgTable(
  'change_log',
  {
    /** The transaction. Unlike a serial number, it lets a reader find a row that was committed after a later one. */
    xid: bigint({ mode: 'number' })
      .notNull()
      .default(sql`pg_current_xact_id()::text::bigint`),
    keys: text().array().notNull(),
    at: instant()
      .notNull()
      .default(sql`clock_timestamp()`),
  },
  table => [index().on(table.xid)]
);
