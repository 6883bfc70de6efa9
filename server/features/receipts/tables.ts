import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { boolean, check, date, index, integer, jsonb, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { ReceiptStatus } from '../../../domain/claims/claim';
import type { Offer } from '../../../domain/claims/correction';
import type { Reading, ReviewReason } from '../../../domain/claims/reading';
import { FREEING_PRESETS, type RejectCode } from '../../../domain/claims/rejection';
import type { Transcript } from '../../../domain/claims/till';
import type { Purchase } from '../../../domain/points/earning';
import type { Tier } from '../../../domain/points/tiers';
import type { FactsWhenClaimed } from '../../../domain/promos/audience';
import { instant, textList } from '../../platform/database/columns';
import { malls, tenants } from '../malls/tables';
import { members } from '../members/tables';

export interface ClaimedFields {
  tenantId: string;
  receiptNo: string | null;
  purchaseDate: string;
  amountIdr: number;
}

/** What a claim said until its member corrected it, and why that was in review. */
interface EarlierVersion extends ClaimedFields {
  reviewReasons: ReviewReason[];
  replacedAt: string;
}

const FREEING = sql.raw(FREEING_PRESETS.map(preset => `'${preset}'`).join(', '));

/** A rejected claim frees its number. A reversed one keeps it, unless the receipt was never its member's. */
export const holdsItsNumber = ({ status, reversedAt, rejectCode }: Record<'status' | 'reversedAt' | 'rejectCode', SQLWrapper>): SQL =>
  sql`(${status} <> 'rejected' or (${reversedAt} is not null and coalesce(${rejectCode}, '') not in (${FREEING})))`;

export const receipts = pgTable(
  'receipts',
  {
    id: uuid().primaryKey().defaultRandom(),
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    mallId: text()
      .notNull()
      .references(() => malls.id),
    tenantId: text()
      .notNull()
      .references(() => tenants.id),
    receiptNo: text(),
    /** `duplicateKey(receiptNo)`. It outlives the member's deletion. */
    numberKey: text(),
    purchaseDate: date().notNull(),
    /** HH:mm, as it was read or as staff entered it. */
    purchaseTime: text(),
    amountIdr: integer().notNull(),
    imageKey: text().unique(),
    status: text().$type<ReceiptStatus>().notNull(),
    /** What approval posted, with its bonuses. A reversal leaves it as it was. */
    points: integer().notNull().default(0),
    /** The part of them that paid off debt. */
    repaid: integer().notNull().default(0),
    createdAt: instant().notNull(),
    /** When the same claim was refused as already submitted. The claim window goes by that date. */
    firstSubmittedAt: instant(),
    deviceHash: text(),

    // The claim's terms: the limits when it was submitted.
    rupiahPerPoint: integer().notNull(),
    minTotalIdr: integer().notNull(),
    claimWindowDays: integer().notNull(),
    reviewDays: integer().notNull(),

    /** Refused at once: such a row is in none of the desk's lists, and does not count toward the day's claims. */
    isRefused: boolean().notNull().default(false),
    /** When the sweep gave a stuck claim a second reading job. */
    requeuedAt: instant(),
    reading: jsonb().$type<Reading>(),
    reviewReasons: textList<ReviewReason>(),
    sentToReviewAt: instant(),
    factsWhenClaimed: jsonb().$type<FactsWhenClaimed>(),
    offer: jsonb().$type<Offer>(),
    /** Oldest first. */
    earlierVersions: jsonb().$type<EarlierVersion[]>().notNull().default([]),
    /** When it last went from review back to `pending`. */
    recheckedAt: instant(),
    /** How many corrections were refused as already submitted. */
    duplicateTries: integer().notNull().default(0),
    /** What the member typed, when staff corrected it. */
    correctedFrom: jsonb().$type<ClaimedFields>(),

    decidedAt: instant(),
    decidedBy: uuid().references(() => members.id),
    rejectCode: text().$type<RejectCode>(),
    /** As staff typed it. */
    rejectReason: text(),
    newBalance: integer(),
    tierGained: text().$type<Tier>(),
    reversedAt: instant(),
    /** The sum of its partial refunds, and the points that it no longer earns for them. */
    refundedIdr: integer().notNull().default(0),
    refundedPoints: integer().notNull().default(0),

    // Of an automatic approval.
    isSpotCheck: boolean().notNull().default(false),
    isNearAllowance: boolean().notNull().default(false),
    confirmedAt: instant(),
  },
  table => [
    uniqueIndex('receipts_number_held').on(table.tenantId, table.purchaseDate, table.numberKey).where(holdsItsNumber(table)),
    index('receipts_of_member').on(table.memberId, table.createdAt, table.id),
    index('receipts_of_mall').on(table.mallId, table.createdAt, table.id),
    index('receipts_by_time').on(table.createdAt, table.id),
    index('receipts_by_number').on(table.numberKey),
    index('receipts_pending')
      .on(table.createdAt)
      .where(sql`${table.status} = 'pending'`),
    index('receipts_in_review')
      .on(table.createdAt, table.id)
      .where(sql`${table.status} = 'in_review'`),
    index('receipts_near_allowance')
      .on(table.memberId)
      .where(sql`${table.isNearAllowance}`),
    index('receipts_refused_with_photo')
      .on(table.createdAt)
      .where(sql`${table.isRefused} and ${table.imageKey} is not null`),
    check('receipts_reversed_is_rejected', sql`${table.reversedAt} is null or ${table.status} = 'rejected'`),
  ]
);

export type ReceiptRow = typeof receipts.$inferSelect;

export const versionOf = ({ earlierVersions }: ReceiptRow) => earlierVersions.length + 1;

export const IS_WITHDRAWN = sql<boolean>`(${receipts.rejectCode} is not distinct from 'withdrawn')`;

/** Less its partial refunds. */
export const NET_AMOUNT = sql<number>`(${receipts.amountIdr} - ${receipts.refundedIdr})`;

/** What a query selects in order to ask `earningOf` for the base points. */
export const PURCHASE_COLUMNS = { amountIdr: receipts.amountIdr, rupiahPerPoint: receipts.rupiahPerPoint } satisfies Record<
  keyof Purchase,
  unknown
>;

/** Hashes by which the same receipt is recognised again. They outlive the member's deletion. */
export const receiptFingerprints = pgTable(
  'receipt_fingerprints',
  {
    hash: text().notNull(),
    receiptId: uuid()
      .notNull()
      .references(() => receipts.id),
    /** For the hash of a minute, the printed seconds, which tell two sales within it apart. */
    seconds: integer(),
    /** Strangers' purchases share it by chance, so it counts only among one person's claims. */
    isPersonal: boolean().notNull().default(false),
  },
  table => [primaryKey({ columns: [table.hash, table.receiptId] }), index().on(table.receiptId)]
);

/** What a till is learnt from, should a person vouch for the claim. It may name the shopper, so it goes with the photo. */
export const receiptTranscripts = pgTable('receipt_transcripts', {
  receiptId: uuid()
    .primaryKey()
    .references(() => receipts.id),
  /** Null when the photo is unreadable, or shows no sale. */
  transcript: jsonb().$type<Transcript>(),
});

/** One row, where claims were stored before photos had a life: the upgrade, from which theirs counts. */
export const photoLivesSince = pgTable('photo_lives_since', { at: instant().primaryKey() });
