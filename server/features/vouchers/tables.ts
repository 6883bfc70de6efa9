import { sql } from 'drizzle-orm';
import { check, date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { VoucherSource } from '../../../domain/vouchers/voucher';
import { instant, textList } from '../../platform/database/columns';
import { malls, tenants } from '../malls/tables';
import { members } from '../members/tables';

export const voucherTemplates = pgTable(
  'voucher_templates',
  {
    id: text().primaryKey(),
    mallIds: textList(),
    title: text().notNull(),
    terms: text().notNull(),
    tenantIds: textList(),
    valueIdr: integer(),
    minSpendIdr: integer(),
    perMemberLimit: integer().notNull(),
    totalLimit: integer().notNull(),
    issued: integer().notNull().default(0),
    validDays: integer().notNull(),
    lastDay: date(),
    /** The end of `lastDay`. */
    validUntil: instant(),
    /** The reward that it was made for, and whose words and malls it follows until staff change it or choose it for another offer. */
    rewardId: text(),
    createdAt: instant().notNull(),
  },
  table => [check('voucher_templates_within_limit', sql`${table.issued} between 0 and ${table.totalLimit}`)]
);

/** There is no status column: it follows from `usedAt`, `validUntil` and the clock. */
export const vouchers = pgTable(
  'vouchers',
  {
    id: uuid().primaryKey().defaultRandom(),
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    templateId: text().references(() => voucherTemplates.id),
    promoId: text(),
    code: text().notNull().unique(),
    title: text().notNull(),
    terms: text().notNull(),
    mallIds: textList(),
    tenantIds: textList(),
    valueIdr: integer(),
    minSpendIdr: integer(),
    source: text().$type<VoucherSource>().notNull(),
    issuedAt: instant().notNull(),
    validUntil: instant().notNull(),
    /** When the reminder is due; null once it is on its way, or no longer needed. */
    remindAt: instant(),
    usedAt: instant(),
    usedAtTenantId: text().references(() => tenants.id),
    /** In place of a tenant: the mall whose customer service took it. */
    usedAtDeskMallId: text().references(() => malls.id),
    /** A voucher that was taken back has ended, and counts toward none of its template's limits. */
    voidedAt: instant(),
  },
  table => [
    index().on(table.memberId, table.templateId),
    index().on(table.templateId),
    index().on(table.promoId),
    index().on(table.issuedAt),
    index()
      .on(table.usedAt)
      .where(sql`${table.usedAt} is not null`),
    index()
      .on(table.validUntil)
      .where(sql`${table.usedAt} is null`),
    index()
      .on(table.remindAt)
      .where(sql`${table.remindAt} is not null`),
    index('vouchers_used_at_tenant')
      .on(table.usedAtTenantId, table.usedAt)
      .where(sql`${table.usedAtTenantId} is not null`),
    index('vouchers_used_at_desk')
      .on(table.usedAtDeskMallId, table.usedAt)
      .where(sql`${table.usedAtDeskMallId} is not null`),
    check('vouchers_used_somewhere', sql`num_nonnulls(${table.usedAt}) = num_nonnulls(${table.usedAtTenantId}, ${table.usedAtDeskMallId})`),
  ]
);

export type VoucherTemplateRow = typeof voucherTemplates.$inferSelect;
export type VoucherRow = typeof vouchers.$inferSelect;
