import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { Tier } from '../../../domain/points/tiers';
import type { RewardKind } from '../../../domain/rewards/reward';
import { instant, textList } from '../../platform/database/columns';
import { members } from '../members/tables';
import { voucherTemplates } from '../vouchers/tables';

export const draws = pgTable('draws', {
  id: text().primaryKey(),
  /** Every mall that has offered entries. Changing the draw needs rights to all of them. */
  mallIds: textList(),
  name: text().notNull(),
  closesAt: instant().notNull(),
  /** A counter, because a sequence would skip the numbers of redemptions that were undone. */
  lastSerial: integer().notNull().default(0),
});

export const rewards = pgTable(
  'rewards',
  {
    id: text().primaryKey(),
    kind: text().$type<RewardKind>().notNull(),
    mallIds: textList(),
    title: text().notNull(),
    description: text().notNull().default(''),
    imageKey: text(),
    costPoints: integer().notNull(),
    perMemberLimit: integer(),
    minTier: text().$type<Tier>(),
    stock: integer().notNull(),
    /** All that staff have put in: the stock and what has been redeemed. */
    supplied: integer().notNull(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    drawId: text().references(() => draws.id),
    voucherTemplateId: text().references(() => voucherTemplates.id),
    archivedAt: instant(),
  },
  table => [
    check('rewards_stock_within_supply', sql`${table.stock} between 0 and ${table.supplied}`),
    check('rewards_cost_points', sql`${table.costPoints} > 0`),
    check('rewards_end_after_start', sql`${table.endsAt} > ${table.startsAt}`),
    check('rewards_voucher_has_template', sql`(${table.kind} = 'voucher') = (${table.voucherTemplateId} is not null)`),
    check('rewards_entry_has_draw', sql`(${table.kind} = 'draw_entry') = (${table.drawId} is not null)`),
  ]
);

export const redemptions = pgTable('redemptions', {
  /** That of the voucher or the entry, which is also the ledger row's `refId`. */
  id: uuid().primaryKey(),
  rewardId: text()
    .notNull()
    .references(() => rewards.id),
});

export const drawEntries = pgTable(
  'draw_entries',
  {
    id: uuid().primaryKey(),
    drawId: text()
      .notNull()
      .references(() => draws.id),
    serial: integer().notNull(),
    /** Null once the member is erased. The entry is then void, and keeps its number. */
    memberId: uuid().references(() => members.id),
    createdAt: instant().notNull(),
  },
  table => [uniqueIndex().on(table.drawId, table.serial), index().on(table.memberId, table.createdAt)]
);

export type RewardRow = typeof rewards.$inferSelect;
