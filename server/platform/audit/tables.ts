import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { AuditAction } from '../../../locales/server/auditActions';
import { instant, textList } from '../database/columns';

export const auditLog = pgTable(
  'audit_log',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null for the operator's commands. */
    staffId: uuid(),
    action: text().$type<AuditAction>().notNull(),
    targetId: text().notNull(),
    /** Whose auditors read it: the record's malls, or else those that its staff member acted for. With none, every mall's do. */
    mallIds: textList(),
    /** The member whom it concerns. */
    memberId: uuid(),
    details: jsonb().$type<Record<string, unknown>>().notNull().default({}),
    at: instant().notNull(),
  },
  table => [
    index().on(table.at, table.id),
    index().on(table.staffId, table.at),
    index()
      .on(table.memberId, table.at)
      .where(sql`${table.memberId} is not null`),
  ]
);
