import { sql } from 'drizzle-orm';
import { boolean, check, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type { Category } from '../../../domain/common/category';
import type { Tier } from '../../../domain/points/tiers';
import type { PromoStatus } from '../../../domain/promos/promo';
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
  ]
);

/** The first time that each member opened each promo. */
export const promoOpenings = pgTable(
  'promo_openings',
  {
    promoId: text()
      .notNull()
      .references(() => promos.id),
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    openedAt: instant().notNull(),
  },
  table => [primaryKey({ columns: [table.promoId, table.memberId] }), index().on(table.memberId)]
);

export type PromoRow = typeof promos.$inferSelect;
