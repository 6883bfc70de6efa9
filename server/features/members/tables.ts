import { sql } from 'drizzle-orm';
import { check, date, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { Category } from '../../../domain/common/category';
import type { Language } from '../../../domain/common/language';
import type { NotifPrefs } from '../../../domain/members/member';
import type { Tier } from '../../../domain/points/tiers';
import { instant, textList } from '../../platform/database/columns';
import { malls } from '../malls/tables';

export const members = pgTable(
  'members',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull().default(''),
    phone: text().unique(),
    email: text().unique(),
    birthDate: date(),
    interests: textList<Category>(),
    /** Staff are the members for whom this is not empty. */
    staffMallIds: textList(),
    // These three are written by the ledger alone, and lag behind lapsed points until the nightly run.
    tier: text().$type<Tier>().notNull().default('silver'),
    pointsBalance: integer().notNull().default(0),
    pointsEarned12m: integer('points_earned_12m').notNull().default(0),
    notifPrefs: jsonb().$type<NotifPrefs>().notNull().default({ promos: true, events: true, voucherExpiry: true, news: true }),
    pushTokens: textList(),
    language: text().$type<Language>().notNull().default('en'),
    mallId: text().references(() => malls.id),
    deletionRequestedAt: instant(),
    erasedAt: instant(),
    createdAt: instant().notNull(),
  },
  table => [check('members_balance_not_negative', sql`${table.pointsBalance} >= 0`)]
);

export type MemberRow = typeof members.$inferSelect;
