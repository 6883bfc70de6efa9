import { z } from 'zod';

/** The limits that a claim keeps from the moment it is submitted, so that a later change neither refuses nor reprices it. */
export const claimTermsSchema = z.object({
  rupiahPerPoint: z.int(),
  minTotalIdr: z.int(),
  /** Days after the purchase in which it can be claimed. */
  claimWindowDays: z.int(),
  /** Days in which staff owe an answer. */
  reviewDays: z.int(),
});
export type ClaimTerms = z.infer<typeof claimTermsSchema>;

/** The operator's settings that members are told of. */
export const limitsSchema = claimTermsSchema.extend({
  claimsPerDay: z.int(),
  pointLifeMonths: z.int(),
  /** The points earned in twelve months at which each tier above Silver starts. */
  tierThresholds: z.object({ gold: z.int(), platinum: z.int() }),
});
export type Limits = z.infer<typeof limitsSchema>;
export type TierThresholds = Limits['tierThresholds'];

export const DEFAULT_LIMITS: Limits = {
  rupiahPerPoint: 10_000,
  minTotalIdr: 50_000,
  claimWindowDays: 7,
  reviewDays: 3,
  claimsPerDay: 10,
  pointLifeMonths: 12,
  tierThresholds: { gold: 1_000, platinum: 5_000 },
};

export const termsOf = ({ rupiahPerPoint, minTotalIdr, claimWindowDays, reviewDays }: ClaimTerms): ClaimTerms => ({
  rupiahPerPoint,
  minTotalIdr,
  claimWindowDays,
  reviewDays,
});
