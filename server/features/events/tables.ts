import { sql } from 'drizzle-orm';
import { boolean, check, index, pgTable, text } from 'drizzle-orm/pg-core';
import type { Category } from '../../../domain/common/category';
import { instant, textList } from '../../platform/database/columns';
import { malls } from '../malls/tables';

export const events = pgTable(
  'events',
  {
    id: text().primaryKey(),
    title: text().notNull(),
    description: text().notNull(),
    mallId: text()
      .notNull()
      .references(() => malls.id),
    locationText: text().notNull(),
    mapNodeId: text(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    tags: textList<Category>(),
    major: boolean().notNull().default(false),
    archivedAt: instant(),
  },
  table => [index().on(table.mallId, table.endsAt), check('events_end_after_start', sql`${table.endsAt} > ${table.startsAt}`)]
);

export type EventRow = typeof events.$inferSelect;
