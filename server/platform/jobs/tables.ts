import { jsonb, pgTable, text } from 'drizzle-orm/pg-core';

/** The jobs that were unfinished when a backup was made. They wait here from its restore until a server queues them again. */
export const carriedJobs = pgTable('carried_jobs', { name: text().notNull(), data: jsonb().$type<object>().notNull() });
