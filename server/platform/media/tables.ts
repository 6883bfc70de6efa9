import { pgTable, text } from 'drizzle-orm/pg-core';

/** Images that nothing names any more, until their files are gone. */
export const discardedImages = pgTable('discarded_images', { key: text().primaryKey() });
