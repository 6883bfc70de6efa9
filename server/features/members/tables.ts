import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { boolean, check, date, index, integer, jsonb, pgTable, primaryKey, serial, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { Category } from '../../../domain/common/category';
import type { Language } from '../../../domain/common/language';
import type { NotifPrefs } from '../../../domain/members/member';
import type { StaffRole } from '../../../domain/members/permissions';
import type { Tier } from '../../../domain/points/tiers';
import { instant, textList } from '../../platform/database/columns';
import { malls, tenants } from '../malls/tables';

/** What a search by name looks in. */
export const searchedText = ({ name, email }: Record<'name' | 'email', SQLWrapper>): SQL => sql`(${name} || ' ' || coalesce(${email}, ''))`;

export const members = pgTable(
  'members',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull().default(''),
    phone: text().unique(),
    email: text().unique(),
    birthDate: date(),
    interests: textList<Category>(),
    // These three are written by the ledger alone, and lag behind lapsed points until the nightly run.
    tier: text().$type<Tier>().notNull().default('silver'),
    pointsBalance: integer().notNull().default(0),
    pointsEarned12m: integer('points_earned_12m').notNull().default(0),
    notifPrefs: jsonb().$type<NotifPrefs>().notNull().default({ promos: true, events: true, voucherExpiry: true, news: true }),
    pushTokens: textList(),
    language: text().$type<Language>().notNull().default('en'),
    mallId: text().references(() => malls.id),
    /** They came from an earlier programme, so `createdAt` is the day of the import. */
    isImported: boolean().notNull().default(false),
    deletionRequestedAt: instant(),
    erasedAt: instant(),
    createdAt: instant().notNull(),
  },
  table => [
    index('members_by_name').on(sql`lower(${table.name})`),
    index('members_by_trigram').using('gin', sql`${searchedText(table)} gin_trgm_ops`),
    check('members_balance_not_negative', sql`${table.pointsBalance} >= 0`),
  ]
);

export type MemberRow = typeof members.$inferSelect;

/** Staff are the members who have a row here. */
export const grants = pgTable(
  'grants',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Their order, since a staff member's first mall is the default for some of what they do. */
    seq: serial(),
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    mallId: text()
      .notNull()
      .references(() => malls.id),
    role: text().$type<StaffRole>().notNull(),
    tenantId: text().references(() => tenants.id),
  },
  table => [
    uniqueIndex().on(table.memberId, table.mallId),
    check('grants_cashier_has_tenant', sql`(${table.role} = 'cashier') = (${table.tenantId} is not null)`),
  ]
);

/** Each mailbox and phone number that an account has proved or was imported with, as a keyed hash. Accounts that share one are one person's. */
export const personLinks = pgTable(
  'person_links',
  {
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    hash: text().notNull(),
    /** When the account gave this phone number up. */
    leftAt: instant(),
  },
  table => [primaryKey({ columns: [table.memberId, table.hash] }), index().on(table.hash, table.memberId)]
);

/** One row, made at the first start. It is in the database so that every node has it and it travels with backups. */
export const personKey = pgTable('person_key', {
  isTheRow: boolean().primaryKey().default(true),
  key: text().notNull(),
  /** The accounts that are older than the key have all been linked. */
  hasLinkedAll: boolean().notNull().default(false),
});

/** Each list that was imported, as one keyed hash of all its rows. It is known again after its deleted members' links have gone. */
export const memberImports = pgTable('member_imports', { digest: text().primaryKey(), importedAt: instant().notNull() });

/** A row suspends every account of its member's person. It outlives a deletion, without its reason. */
export const suspensions = pgTable('suspensions', {
  memberId: uuid()
    .primaryKey()
    .references(() => members.id),
  reason: text(),
  since: instant().notNull(),
  /** Whose staff read the reason and may end it. */
  mallIds: textList(),
});
