import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, textList } from '../../platform/database/columns';
import { members } from '../members/tables';

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    lastUsedAt: instant().notNull(),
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
  expiresAt: instant().notNull(),
});

/** Kept in the database so that a limit holds across nodes. */
export const rateCounters = pgTable('rate_counters', {
  keyHash: text().primaryKey(),
  count: integer().notNull(),
  resetsAt: instant().notNull(),
});
