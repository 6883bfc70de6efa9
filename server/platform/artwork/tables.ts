import { pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';

/** The logos, promo images and drawings that this database knows of. No other is ever removed as unused. */
export const artwork = pgTable('artwork', {
  key: text().primaryKey(),
  /** When it was stored, or last found in use. */
  neededAt: instant().notNull(),
});
