import { jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type { Policy } from '../../../domain/api/policies';
import type { InLanguages, Language } from '../../../domain/common/language';
import { instant } from '../../platform/database/columns';
import { members } from '../members/tables';

/** Each version that somebody accepted, as it read then. */
export const policyTexts = pgTable(
  'policy_texts',
  { policy: text().$type<Policy>().notNull(), version: text().notNull(), html: jsonb().$type<InLanguages>().notNull() },
  table => [primaryKey({ columns: [table.policy, table.version] })]
);

/** A member's first sign-in under each version. */
export const consents = pgTable(
  'consents',
  {
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    policy: text().$type<Policy>().notNull(),
    version: text().notNull(),
    language: text().$type<Language>().notNull(),
    /** Our `page` shows the links. Another program that calls the `api` has to show them itself. */
    via: text().$type<'page' | 'api'>().notNull(),
    acceptedAt: instant().notNull(),
  },
  table => [primaryKey({ columns: [table.memberId, table.policy, table.version] })]
);
