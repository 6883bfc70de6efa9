import { z } from 'zod';

export const RESULT_MEASURES = ['notified', 'opened', 'collected', 'used'] as const;
export type ResultMeasure = (typeof RESULT_MEASURES)[number];

/** How many days of claims an estimate replays. */
export const REPLAYED_DAYS = 30;

/** What a promo gave, or would have given. */
const payoutSchema = z.object({
  members: z.int(),
  receipts: z.int(),
  /** Of those receipts, less refunds. */
  receiptsIdr: z.number(),
  points: z.int(),
  vouchers: z.int(),
  /** The points at the programme's value of a point, and the vouchers at their template's value. */
  costIdr: z.number(),
});
export type Payout = z.infer<typeof payoutSchema>;

export const estimateSchema = z.object({
  /** The members of its malls who could gain from it today. */
  audienceSize: z.int(),
  /** Had it run on each of those days, alone. A voucher to collect counts as taken once by its whole audience. */
  payout: payoutSchema,
  /** There were so many that a share of the members stood for all. */
  isSampled: z.boolean(),
});
export type Estimate = z.infer<typeof estimateSchema>;

const countsSchema = z.record(z.enum(RESULT_MEASURES), z.int());
export const promoResultsSchema = z.object({
  totals: countsSchema,
  /** Latest first, by the day in the promo's mall. A day on which nothing happened is left out. */
  days: z.array(z.object({ date: z.string(), counts: countsSchema })),
  payout: payoutSchema.nullable().default(null),
  /** Null without a budget. */
  budgetLeft: z.int().nullable().default(null),
  /** All that those who took part spent in its malls on its days. */
  membersSpendIdr: z.number().default(0),
});
export type PromoResults = z.infer<typeof promoResultsSchema>;
