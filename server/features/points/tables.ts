import { sql } from 'drizzle-orm';
import { boolean, check, date, index, integer, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { HOUR_MS } from '../../../domain/common/time';
import type { NoteCode } from '../../../domain/claims/rejection';
import type { TxnRefType, TxnType } from '../../../domain/points/points';
import { instant } from '../../platform/database/columns';
import { members } from '../members/tables';

const memberId = () =>
  uuid()
    .notNull()
    .references(() => members.id);

/** The `refPart` of an imported balance: the one `adjust` row that can count toward the tier, and have a lot of no points. */
export const OPENING = 'opening';

/** How the `refPart` begins of a row that gives back what a wrong clock had expired. The id of that expiry follows. */
export const GIVEN_BACK = 'given-back:';

/** A row that lies further ahead than this was dated by a wrong clock, and later rows are not dated after it. */
export const MAX_SKEW_MS = HOUR_MS;

/** How the `refPart` of a bonus begins. Its promo's id follows. */
export const BONUS = 'bonus:';

/** The ledger. A trigger refuses any change to a row. */
export const pointTxns = pgTable(
  'point_txns',
  {
    id: uuid().primaryKey(),
    memberId: memberId(),
    /** Counts the member's rows from 1. `createdAt` runs backwards along it only after a wrong clock. */
    seq: integer().notNull(),
    type: text().$type<TxnType>().notNull(),
    points: integer().notNull(),
    balanceAfter: integer().notNull(),
    refType: text().$type<TxnRefType>(),
    refId: text(),
    /** Tells a receipt's rows of one type apart, so that none is posted twice. Empty for its base earning and its last reversal. */
    refPart: text().notNull().default(''),
    /** The reward's title when it was redeemed, or the promo's when it gave a bonus. */
    title: text(),
    /** The mall in whose books it stands. */
    mallId: text().notNull(),
    /** What a reversal could not take back. */
    shortfall: integer().notNull().default(0),
    /** What a reversal adds to the debt of `debtorId`, or a repayment takes off it. That may be another account of the same person. */
    debtChange: integer().notNull().default(0),
    debtorId: uuid(),
    /** The part of a credit that the next rows take to pay off debt. */
    repaid: integer().notNull().default(0),
    /** The last usable day of the points credited, or of those that an `expire` row removes. */
    expiresAt: date(),
    createdAt: instant().notNull(),
  },
  table => [
    uniqueIndex().on(table.memberId, table.seq),
    index().on(table.createdAt),
    uniqueIndex('point_txns_once_per_receipt')
      .on(table.refId, table.type, table.refPart)
      .where(sql`${table.refType} = 'receipt'`),
    uniqueIndex('point_txns_one_opening')
      .on(table.memberId)
      .where(sql`${table.refPart} = 'opening'`),
    check('point_txns_balance_not_negative', sql`${table.balanceAfter} >= 0 and ${table.shortfall} >= 0`),
    check(
      'point_txns_sign_fits_type',
      sql`case ${table.type} when 'earn' then ${table.points} > 0 when 'adjust' then true else ${table.points} < 0 end`
    ),
    check(
      'point_txns_earn_has_receipt',
      sql`${table.type} <> 'earn' or (${table.refType} is not distinct from 'receipt' and ${table.refId} is not null)`
    ),
  ]
);
export type TxnRow = typeof pointTxns.$inferSelect;

const txnId = () =>
  uuid()
    .primaryKey()
    .references(() => pointTxns.id);

/** What has become of each credit. */
export const pointLots = pgTable(
  'point_lots',
  {
    txnId: txnId(),
    memberId: memberId(),
    seq: integer().notNull(),
    mallId: text().notNull(),
    expiresAt: date().notNull(),
    remaining: integer().notNull(),
    lapsed: integer().notNull().default(0),
    /** The points that it earned toward the tier: none for goodwill or after a reversal. */
    qualifying: integer().notNull(),
    /** The last day on which they count. Null once they have been taken out of `pointsEarned12m`, or when there are none. */
    qualifiesUntil: date(),
    /** True until the lot's expiry is posted, however much is spent. The indexes leave out what has ended. */
    isOpen: boolean().notNull().default(true),
    /** The nightly run has dealt with the notice of its expiry. */
    isAnnounced: boolean().notNull().default(false),
  },
  table => [
    index('point_lots_open_by_member')
      .on(table.memberId, table.expiresAt, table.seq)
      .where(sql`${table.isOpen}`),
    index('point_lots_open_by_date')
      .on(table.expiresAt, table.memberId)
      .where(sql`${table.isOpen}`),
    index('point_lots_unspent')
      .on(table.expiresAt, table.mallId, table.remaining)
      .where(sql`${table.remaining} > 0`),
    index('point_lots_to_announce')
      .on(table.expiresAt, table.memberId)
      .where(sql`${table.isOpen} and not ${table.isAnnounced}`),
    index('point_lots_qualifying_by_member')
      .on(table.memberId, table.qualifiesUntil)
      .where(sql`${table.qualifiesUntil} is not null`),
    index('point_lots_qualifying_by_date')
      .on(table.qualifiesUntil, table.memberId)
      .where(sql`${table.qualifiesUntil} is not null`),
    check('point_lots_not_negative', sql`least(${table.remaining}, ${table.lapsed}, ${table.qualifying}) >= 0`),
    check('point_lots_closed_is_empty', sql`${table.isOpen} or ${table.remaining} = 0`),
  ]
);
export type LotRow = Omit<typeof pointLots.$inferSelect, 'isAnnounced'>;

/** What reversals could not take back from an account, less what has been paid off. */
export const pointDebts = pgTable('point_debts', { memberId: memberId().primaryKey(), points: integer().notNull() }, table => [
  check('point_debts_not_negative', sql`${table.points} >= 0`),
]);
export type Debt = typeof pointDebts.$inferSelect;

/** The reasons that staff give, kept apart from the ledger so that they can be erased: a preset, what they typed, or both. */
export const pointNotes = pgTable(
  'point_notes',
  { txnId: txnId(), memberId: memberId(), preset: text().$type<NoteCode>(), reason: text() },
  table => [index().on(table.memberId)]
);

/** Each set of thresholds that some member's stored tier may still follow. There is more than one from a change until the night after. */
export const tierThresholds = pgTable('tier_thresholds', { gold: integer().notNull(), platinum: integer().notNull() }, table => [
  primaryKey({ columns: [table.gold, table.platinum] }),
]);
