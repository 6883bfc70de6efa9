import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';
import { malls } from '../malls/tables';
import { members } from '../members/tables';

/** When a mall's staff last found nothing wrong with a member. Only later claims there can put them on the list again. */
export const looks = pgTable(
  'looks',
  {
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    mallId: text()
      .notNull()
      .references(() => malls.id),
    lookedAt: instant().notNull(),
  },
  table => [primaryKey({ columns: [table.memberId, table.mallId] })]
);
