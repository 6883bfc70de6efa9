import { boolean, pgTable } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';

/** One row: the last time that a process believed. */
export const clockRecord = pgTable('clock_record', {
  isTheRow: boolean().primaryKey().default(true),
  seenAt: instant().notNull(),
  /** A running server has since seen the machine's clock jump, so a gap is not time spent switched off. */
  isDoubted: boolean().notNull().default(false),
  /** The last long gap that was believed, which may yet turn out to be a wrong clock. */
  leaptFrom: instant(),
  leaptTo: instant(),
});

export type ClockRecord = typeof clockRecord.$inferSelect;
