import { boolean, pgTable } from 'drizzle-orm/pg-core';

/** One row, written at the first start, which keeps demo data and real data apart. */
export const installation = pgTable('installation', {
  isTheRow: boolean().primaryKey().default(true),
  isDemo: boolean().notNull(),
});
