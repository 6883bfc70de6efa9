import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type { Category } from '../../../domain/common/category';
import { instant, textList } from '../../platform/database/columns';
import { malls } from '../malls/tables';
import { members } from '../members/tables';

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
    /** Rises with each change of time or place, and with a cancellation. */
    revision: integer().notNull().default(0),
    archivedAt: instant(),
  },
  table => [index().on(table.mallId, table.endsAt), check('events_end_after_start', sql`${table.endsAt} > ${table.startsAt}`)]
);

/** Who set a reminder, and at which of the event's revisions. */
export const eventReminders = pgTable(
  'event_reminders',
  {
    eventId: text()
      .notNull()
      .references(() => events.id),
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    revision: integer().notNull(),
  },
  table => [primaryKey({ columns: [table.eventId, table.memberId] }), index().on(table.memberId)]
);

export type EventRow = typeof events.$inferSelect;
