import { bigint, date, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import type { TimeZone } from '../../../domain/common/time';
import type { TxnType } from '../../../domain/points/points';

/**
 * The ledger's sums for each finished day, so that an opening balance doesn't read every row. They can all be made again, and a
 * trigger drops those that a new ledger row is dated into.
 */
export const reportDays = pgTable(
  'report_days',
  {
    day: date().notNull(),
    /** The programme's when the day was summed. */
    timeZone: text().$type<TimeZone>().notNull(),
    mallId: text().notNull(),
    type: text().$type<TxnType>().notNull(),
    points: bigint({ mode: 'number' }).notNull(),
  },
  table => [primaryKey({ columns: [table.day, table.timeZone, table.mallId, table.type] })]
);
