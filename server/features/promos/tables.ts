import { sql } from 'drizzle-orm';
import { bigint, boolean, check, index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type { Category } from '../../../domain/common/category';
import type { TimeZone } from '../../../domain/common/time';
import type { Tier } from '../../../domain/points/tiers';
import type { PromoStatus } from '../../../domain/promos/promo';
import type { Audience, EarningRule, Scope } from '../../../domain/promos/terms';
import { instant, textList } from '../../platform/database/columns';
import { tenants } from '../malls/tables';
import { members } from '../members/tables';
import { voucherTemplates } from '../vouchers/tables';

export const promos = pgTable(
  'promos',
  {
    id: text().primaryKey(),
    mallIds: textList(),
    title: text().notNull(),
    body: text().notNull(),
    imageKey: text(),
    memberOnly: boolean().notNull(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    voucherTemplateId: text().references(() => voucherTemplates.id),
    category: text().$type<Category>(),
    featured: boolean().notNull().default(false),
    status: text().$type<PromoStatus>().notNull().default('published'),
    tenantId: text().references(() => tenants.id),
    minTier: text().$type<Tier>(),
    earning: jsonb().$type<EarningRule>(),
    scope: jsonb().$type<Scope>(),
    audience: jsonb().$type<Audience>(),
    bindsVoucher: boolean().notNull().default(true),
    /** The sum of its bonuses that still stand. */
    pointsGiven: bigint({ mode: 'number' }).notNull().default(0),
    /** When its announcement was handed to a job. */
    announcedAt: instant(),
    archivedAt: instant(),
    createdAt: instant().notNull(),
  },
  table => [
    index().on(table.endsAt),
    index().on(table.imageKey),
    index()
      .on(table.startsAt)
      .where(sql`${table.announcedAt} is null`),
    check('promos_end_after_start', sql`${table.endsAt} > ${table.startsAt}`),
    check('promos_within_budget', sql`${table.pointsGiven} between 0 and (${table.earning} ->> 'budgetPoints')::int`),
  ]
);

/** The tenant to which a promo binds its voucher. */
export const BOUND_TENANT_ID = sql<string | null>`case when promos.binds_voucher then promos.tenant_id end`;

export const ZONES_OF_MALLS = sql<TimeZone[]>`array(select distinct own.time_zone from malls own where own.id = any(promos.mall_ids))`;

const promoId = () =>
  text()
    .notNull()
    .references(() => promos.id);

const memberId = () =>
  uuid()
    .notNull()
    .references(() => members.id);

/** What each promo gave on each receipt. A refund lowers `points` and `spendIdr`, and a reversal leaves them at 0. */
export const promoAwards = pgTable(
  'promo_awards',
  {
    receiptId: uuid().notNull(),
    promoId: promoId(),
    memberId: memberId(),
    // As they were then.
    title: text().notNull(),
    rule: jsonb().$type<EarningRule>().notNull(),
    points: integer().notNull(),
    spendIdr: integer().notNull(),
    vouchers: integer().notNull(),
  },
  table => [primaryKey({ columns: [table.receiptId, table.promoId] }), index().on(table.promoId, table.memberId)]
);

/** The months (YYYY-MM) in which a member gained from a birthday promo. Like every limit per person, they outlive a deletion for a time. */
export const birthdayTreats = pgTable('birthday_treats', { memberId: memberId(), month: text().notNull() }, table => [
  primaryKey({ columns: [table.memberId, table.month] }),
]);

/** The first time that each member opened each promo. */
export const promoOpenings = pgTable(
  'promo_openings',
  { promoId: promoId(), memberId: memberId(), openedAt: instant().notNull() },
  table => [primaryKey({ columns: [table.promoId, table.memberId] }), index().on(table.memberId)]
);

export type PromoRow = typeof promos.$inferSelect;
