import { date, pgTable } from 'drizzle-orm/pg-core';

/** The days whose nightly run has been enqueued. */
export const nightlyRuns = pgTable('nightly_runs', { day: date().primaryKey() });
