import { z } from 'zod';
import { clockTimeSchema, instantSchema, MAX_REASON_LENGTH, optionalText } from '../api/schemas';
import { tenantFieldsSchema } from '../malls/tenant';
import { TIERS } from '../points/tiers';
import { claimTermsSchema, DEFAULT_LIMITS, termsOf } from '../programme/limits';
import { prospectsSchema } from '../promos/prospects';
import { amountSchema } from './claim';
import { correctionsSchema } from './correction';
import { REVIEW_REASONS } from './reading';
import { receiptSchema } from './receipt';
import { PRESETS } from './rejection';

export const reviewReasonSchema = z.enum(REVIEW_REASONS);

export const staffReceiptSchema = receiptSchema.extend({
  reviewReasons: z.array(reviewReasonSchema),
  isOverdue: z.boolean(),
  /** Staff never decide their own claim. */
  isOwn: z.boolean(),
  /** It was approved automatically, and no one has confirmed it. */
  isUnseen: z.boolean().default(false),
  /** It was picked at random for staff to confirm or reverse. */
  isSpotCheck: z.boolean().default(false),
  /** A stored answer that lacks them is from when the limits were fixed. */
  terms: claimTermsSchema.default(termsOf(DEFAULT_LIMITS)),
});
export type StaffReceipt = z.infer<typeof staffReceiptSchema>;

const earlierVersionSchema = receiptSchema
  .pick({ tenantId: true, tenantName: true, receiptNo: true, purchaseDate: true, amountIdr: true })
  .extend({ reviewReasons: z.array(reviewReasonSchema), replacedAt: instantSchema });

export const claimCaseSchema = staffReceiptSchema.extend({
  /** What its member had claimed before each correction, oldest first. */
  earlierVersions: z.array(earlierVersionSchema).default([]),
  reading: z
    .object({
      totalIdr: z.number().nullable(),
      paidIdr: z.number().optional(),
      receiptNos: z.array(z.string()),
      purchaseDate: z.string().nullable(),
      purchaseTime: z.string().nullable(),
      heading: z.string().nullable(),
    })
    .nullable(),
  member: z.object({ name: z.string(), tier: z.enum(TIERS), createdAt: instantSchema, isSuspended: z.boolean().default(false) }),
  /** While it is in review, what its bonuses depend on. */
  prospects: prospectsSchema.nullable().default(null),
  /** The mall's other tenant whose name the printed heading is. */
  headingTenantName: z.string().nullable().default(null),
  lookAlikes: z.array(staffReceiptSchema),
  /** Look-alikes in malls that the caller may not see. */
  lookAlikesElsewhere: z.int(),
  recentClaims: z.array(staffReceiptSchema),
  /** Other claims with its tenant, number and date: the one that holds the number, or those that were refused for it. */
  duplicates: z.array(staffReceiptSchema).default([]),
});
export type ClaimCase = z.infer<typeof claimCaseSchema>;

/** What approving a claim as it stands earns on: no more than a part payment paid. */
export const amountToApprove = ({ amountIdr, reading }: ClaimCase) => Math.min(amountIdr, reading?.paidIdr ?? amountIdr);

/** The claim's `version` that the decision is about. By default, the one that the caller was last sent. */
const versionSchema = z.int().min(1).optional();

export const aliasSchema = tenantFieldsSchema.shape.aliases.element;

export const approvalSchema = correctionsSchema
  .extend({
    /** The printed time, for a promo that is limited to hours. */
    purchaseTime: clockTimeSchema.nullable(),
    alias: aliasSchema,
    version: versionSchema,
  })
  .partial();
export type Approval = z.output<typeof approvalSchema>;

const reasonFields = z.object({ preset: z.enum(PRESETS).optional(), reason: optionalText(MAX_REASON_LENGTH).optional() });
const REASON_NEEDED = { path: ['reason'], message: 'review.reasonNeeded' };

/** A preset, a typed reason, or both. */
export const rejectionSchema = reasonFields.refine(({ preset, reason }) => preset ?? reason, REASON_NEEDED);
export type Rejection = z.output<typeof rejectionSchema>;

export const claimRejectionSchema = rejectionSchema.safeExtend({ version: versionSchema });
export type ClaimRejection = z.output<typeof claimRejectionSchema>;

export const reversalSchema = reasonFields
  .extend({
    /** What the shop gave back this time, for part of a receipt. It needs no other reason. */
    refundIdr: amountSchema.pipe(z.int().min(1)).nullish(),
    /** The receipt's `refundedIdr` as the caller last saw it, so that two colleagues don't both enter one refund. */
    knownRefundedIdr: z.int().optional(),
  })
  .refine(({ preset, reason, refundIdr }) => preset ?? refundIdr ?? reason, REASON_NEEDED);
export type Reversal = z.output<typeof reversalSchema>;
