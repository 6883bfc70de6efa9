import { jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';
import type { Refusal } from '../refusals/Refusal';

export type StoredAnswer = { value: unknown } | { refusal: Pick<Refusal, 'status' | 'code' | 'reasons' | 'details'> };

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    memberId: uuid().notNull(),
    key: text().notNull(),
    requestHash: text().notNull(),
    /** Null only inside the transaction that does the work. */
    answer: jsonb().$type<StoredAnswer>(),
    createdAt: instant().notNull(),
  },
  table => [primaryKey({ columns: [table.memberId, table.key] })]
);
