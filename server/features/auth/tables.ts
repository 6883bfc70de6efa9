import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, textList } from '../../platform/database/columns';
import { members } from '../members/tables';

/** Lets a store's reviewer in as one plain member, again and again until it lapses. */
export const reviewerCodes = pgTable('reviewer_codes', {
  id: uuid().primaryKey().defaultRandom(),
  memberId: uuid()
    .notNull()
    .unique()
    .references(() => members.id),
  codeHash: text().notNull(),
  expiresAt: instant().notNull(),
});

/** What was opened with a reviewer's code ends with it. */
const reviewerCodeId = () => uuid().references(() => reviewerCodes.id, { onDelete: 'cascade' });

/** To within a day. An account with no row has not been used since it was made. */
export const lastUses = pgTable('last_uses', {
  memberId: uuid()
    .primaryKey()
    .references(() => members.id),
  usedAt: instant().notNull(),
  /** Since then, by whoever holds its phone number. */
  birthDateTries: integer().notNull().default(0),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    lastUsedAt: instant().notNull(),
    reviewerCodeId: reviewerCodeId(),
  },
  table => [index().on(table.memberId)]
);

export const oneTimeCodes = pgTable(
  'one_time_codes',
  {
    id: uuid().primaryKey(),
    channel: text().$type<'email' | 'phone'>().notNull(),
    address: text().notNull(),
    /** The member who is confirming a new address. Null for a sign-in. */
    memberId: uuid().references(() => members.id),
    /** The PKCE challenge of the sign-in page that asked for it, which that sign-in's other codes share. */
    codeChallenge: text(),
    codeHash: text().notNull(),
    triesLeft: integer().notNull(),
    /** The rate counters that using it takes one off. */
    countedUntilUsed: textList(),
    expiresAt: instant().notNull(),
  },
  table => [index().on(table.address), index().on(table.codeChallenge)]
);

/** What the sign-in page hands to the app, which exchanges it for a token. */
export const authorizationCodes = pgTable('authorization_codes', {
  codeHash: text().primaryKey(),
  memberId: uuid()
    .notNull()
    .references(() => members.id),
  codeChallenge: text().notNull(),
  redirectUri: text().notNull(),
  reviewerCodeId: reviewerCodeId(),
  expiresAt: instant().notNull(),
});

/** Kept in the database so that a limit holds across nodes. */
export const rateCounters = pgTable('rate_counters', {
  keyHash: text().primaryKey(),
  count: integer().notNull(),
  resetsAt: instant().notNull(),
});
