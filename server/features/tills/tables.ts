import { sql } from 'drizzle-orm';
import { bigserial, boolean, date, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { TillExample, TillProfile } from '../../../domain/claims/till';
import type { SpecimenProblem } from '../../../domain/claims/tillTeaching';
import { instant } from '../../platform/database/columns';
import { tenants } from '../malls/tables';
import { members } from '../members/tables';

/** Receipts that a person vouched for. One with neither `example` nor `problem` is waiting for its photo to be read. */
export const tillExamples = pgTable(
  'till_examples',
  {
    /** For a claim, the receipt's own id. */
    id: uuid().primaryKey(),
    tenantId: text()
      .notNull()
      .references(() => tenants.id),
    /** A specimen's photo goes with its row. A claim's belongs to the receipt. */
    isSpecimen: boolean().notNull(),
    /** Erasure clears it, with the photo's key and the number. */
    memberId: uuid().references(() => members.id),
    imageKey: text().unique(),
    receiptNo: text(),
    numberKey: text(),
    purchaseDate: date().notNull(),
    vouchedAt: instant().notNull(),
    position: bigserial({ mode: 'number' }),
    example: jsonb().$type<TillExample>(),
    problem: text().$type<SpecimenProblem>(),
    /** When a job was last enqueued to read its photo. */
    queuedAt: instant(),
  },
  table => [
    // One paper given three times must not make a till known.
    uniqueIndex('till_examples_one_a_paper').on(table.tenantId, table.purchaseDate, table.numberKey),
    index('till_examples_of_member').on(table.memberId),
    index('till_examples_unread')
      .on(table.position)
      .where(sql`${table.example} is null`),
  ]
);

export type ExampleRow = typeof tillExamples.$inferSelect;

/** What was last learnt from a tenant's examples. Whoever changes those holds this row. */
export const tenantTills = pgTable('tenant_tills', {
  tenantId: text()
    .primaryKey()
    .references(() => tenants.id),
  /** For each till, the ids of its examples, newest first. Known tills come first. */
  exampleIds: jsonb().$type<string[][]>().notNull().default([]),
  profiles: jsonb().$type<TillProfile[]>().notNull().default([]),
  /** Counts the changes of `profiles`, so that a worker can tell whether its copy is stale. */
  revision: integer().notNull().default(0),
});
