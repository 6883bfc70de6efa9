import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { NotificationKind, NotificationTarget } from '../../../domain/notifications/notification';
import { instant } from '../../platform/database/columns';

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    memberId: uuid().notNull(),
    kind: text().$type<NotificationKind>().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    targetType: text().$type<NotificationTarget>().notNull(),
    targetId: text().notNull(),
    /** Names the occasion, such as `promo:ID`. A member hears of each once. */
    occasion: text().notNull(),
    readAt: instant(),
    sentAt: instant().notNull(),
  },
  table => [uniqueIndex().on(table.occasion, table.memberId), index().on(table.memberId, table.sentAt, table.id)]
);
