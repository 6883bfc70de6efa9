import { jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';

export const auditLog = pgTable('audit_log', {
  id: uuid().primaryKey().defaultRandom(),
  /** Null for the operator's commands. */
  staffId: uuid(),
  action: text().notNull(),
  targetId: text().notNull(),
  details: jsonb().$type<Record<string, unknown>>().notNull().default({}),
  at: instant().notNull(),
});
