import { z } from 'zod';
import { dateSchema, idSchema } from '../api/schemas';
import { RECEIPT_STATUSES, type ReceiptStatus } from '../claims/claim';
import { categorySchema } from '../common/category';
import { TXN_REF_TYPES, TXN_TYPES } from './points';

export const pointTxnSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  type: z.enum(TXN_TYPES),
  points: z.int(),
  balanceAfter: z.int(),
  refType: z.enum(TXN_REF_TYPES).nullable(),
  refId: z.string().nullable(),
  /** The reward that was redeemed, or the promo that gave a bonus. */
  title: z.string().nullable().default(null),
  /** What a reversal could not take back. */
  shortfall: z.int(),
  /** What a reversal adds to the member's debt, or a repayment takes off it. */
  debtChange: z.int().default(0),
  /** The part of a credit that the next rows take to pay off debt. */
  repaid: z.int().default(0),
  /** Declared, not checked: `instantSchema` on every row would slow the most requested list. */
  createdAt: z.string().meta({ format: 'date-time' }),
  /** The last usable day of the points credited, or of those that an `expire` row removes. */
  expiresAt: z.string().nullable(),
});

/** A row of the ledger, or a receipt that has earned nothing. An approved receipt and its base points are one entry, and each bonus another. */
export const historyEntrySchema = pointTxnSchema.omit({ memberId: true }).extend({
  /** For an undecided receipt, what it would earn. */
  points: z.int(),
  /** Null when nothing was posted. */
  balanceAfter: z.int().nullable(),
  /** In the programme's time zone, which also decides the month. */
  date: z.string(),
  /** The tenant, the reward or the promo. */
  title: z.string().nullable(),
  /** Set on a promo's bonus. */
  bonus: z.object({ tenantName: z.string() }).nullable().default(null),
  mallId: z.string().nullable(),
  /** For staff: it is another mall's, so only its date and points are true. */
  isElsewhere: z.boolean().default(false),
  /** Why staff made an adjustment. */
  reason: z.string().nullable(),
  /** Set on a balance that was imported from an earlier programme. */
  opening: z.object({ tierPoints: z.int() }).nullable().default(null),
  /** It returns points that the server had expired under a wrong clock. */
  isGivenBack: z.boolean().default(false),
  receipt: z
    .object({
      status: z.enum(RECEIPT_STATUSES),
      amountIdr: z.int(),
      refundedIdr: z.int().default(0),
      isWithdrawn: z.boolean().default(false),
      category: categorySchema,
    })
    .nullable(),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

export const STATUS_FILTERS = ['waiting', 'approved', 'rejected'] as const;
export const STATUSES_FOR: Record<(typeof STATUS_FILTERS)[number], ReceiptStatus[]> = {
  waiting: ['pending', 'in_review'],
  approved: ['auto_approved', 'approved'],
  rejected: ['rejected'],
};

export const historyFilterSchema = z.object({
  /** `earn` covers every receipt, also those that earned nothing. */
  type: z.enum(TXN_TYPES).optional(),
  /** Leaves receipts only. */
  status: z.enum(STATUS_FILTERS).optional(),
  mallId: idSchema.optional(),
  /** Both days are included. */
  from: dateSchema.optional(),
  to: dateSchema.optional(),
});
export type HistoryFilter = z.infer<typeof historyFilterSchema>;

/** Points in and points out, both positive. */
export const monthTotalSchema = z.object({ month: z.string(), credited: z.int(), debited: z.int() });
export type MonthTotal = z.infer<typeof monthTotalSchema>;
