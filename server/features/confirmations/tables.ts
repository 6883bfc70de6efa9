import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { Corrections } from '../../../domain/claims/correction';
import type { Approval } from '../../../domain/claims/review';
import { instant, textList } from '../../platform/database/columns';
import { malls } from '../malls/tables';
import type { Contact } from '../members/contact';
import { members } from '../members/tables';
import { receipts } from '../receipts/tables';

/** All that is needed to carry a change out later. Rows hold these, so their shapes stay readable. */
export type Change =
  | { kind: 'adjustment'; points: number; reason: string }
  | { kind: 'approval'; approval: Approval & Required<Corrections> }
  | { kind: 'move'; contact: Contact; reason: string }
  | { kind: 'deletion'; reason: string };

const memberId = () =>
  uuid()
    .notNull()
    .references(() => members.id);

export const confirmations = pgTable(
  'confirmations',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Whose desk confirms it. */
    mallId: text()
      .notNull()
      .references(() => malls.id),
    memberId: memberId(),
    receiptId: uuid().references(() => receipts.id),
    change: jsonb().$type<Change>().notNull(),
    points: integer().notNull(),
    askedBy: memberId(),
    askerMallIds: textList(),
    askedAt: instant().notNull(),
    closedAt: instant(),
  },
  table => [index().on(table.memberId), index().on(table.askedBy)]
);

export type ConfirmationRow = typeof confirmations.$inferSelect;

/** The points that each staff member has lately moved alone. */
export const soloChanges = pgTable(
  'solo_changes',
  { staffId: memberId(), memberId: memberId(), points: integer().notNull(), isAdjustment: boolean().notNull(), at: instant().notNull() },
  table => [index().on(table.staffId, table.at)]
);
