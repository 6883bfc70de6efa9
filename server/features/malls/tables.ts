import { doublePrecision, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import type { Category } from '../../../domain/common/category';
import type { TimeZone } from '../../../domain/common/time';
import type { Mall } from '../../../domain/malls/mall';
import type { EarnsOn, Hours } from '../../../domain/malls/tenant';
import type { FloorPlan } from '../../../domain/plan/floorPlan';
import { instant, textList } from '../../platform/database/columns';

export const malls = pgTable('malls', {
  id: text().primaryKey(),
  name: text().notNull(),
  format: text().$type<Mall['format']>().notNull(),
  city: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  floors: textList(),
  planImageKeys: jsonb().$type<Mall['planImageKeys']>().notNull().default({}),
  timeZone: text().$type<TimeZone>().notNull(),
  address: text(),
  phone: text(),
  hours: jsonb().$type<Hours>().notNull().default({}),
  /** In place of the programme's first figure, for claims at this mall. */
  allowanceFirstIdr: integer(),
});

/** A plan is always read and replaced whole. A mall without one has no row. */
export const floorPlans = pgTable('floor_plans', {
  mallId: text()
    .primaryKey()
    .references(() => malls.id),
  plan: jsonb().$type<FloorPlan>().notNull(),
});

export const tenants = pgTable(
  'tenants',
  {
    id: text().primaryKey(),
    mallId: text()
      .notNull()
      .references(() => malls.id),
    name: text().notNull(),
    category: text().$type<Category>().notNull(),
    description: text().notNull().default(''),
    floor: text().notNull(),
    unit: text().notNull(),
    mapNodeId: text(),
    hours: jsonb().$type<Hours>().notNull().default({}),
    logoKey: text(),
    aliases: textList(),
    outletText: text(),
    earnsOn: text().$type<EarnsOn>().notNull().default('sales'),
    archivedAt: instant(),
  },
  table => [index().on(table.mallId)]
);

export type MallRow = typeof malls.$inferSelect;
export type TenantRow = typeof tenants.$inferSelect;
