import { sql } from 'drizzle-orm';
import { check, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { NotificationKind, NotificationTarget } from '../../../domain/notifications/notification';
import type { Notice } from '../../../locales/server/notices';
import { instant } from '../../platform/database/columns';

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    memberId: uuid().notNull(),
    kind: text().$type<NotificationKind>().notNull(),
    /** A code with its values, worded as it is read. */
    notice: jsonb().$type<Notice>(),
    /** In place of a notice, for one that was worded when it was sent. */
    title: text(),
    body: text(),
    targetType: text().$type<NotificationTarget>().notNull(),
    targetId: text().notNull(),
    /** Names the occasion, such as `promo:ID`. A member hears of each once. */
    occasion: text().notNull(),
    readAt: instant(),
    sentAt: instant().notNull(),
  },
  table => [
    uniqueIndex().on(table.occasion, table.memberId),
    index().on(table.memberId, table.sentAt, table.id),
    check('notifications_have_words', sql`${table.notice} is not null or (${table.title}, ${table.body}) is not null`),
  ]
);
