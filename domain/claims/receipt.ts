import { z } from 'zod';
import { instantSchema } from '../api/schemas';
import { bonusSchema } from '../points/earning';
import { TIERS } from '../points/tiers';
import { RECEIPT_STATUSES } from './claim';
import { DOUBTS, offerSchema } from './correction';
import { REJECT_CODES } from './rejection';

/** Its member has `amended` a claim, and staff have `corrected` it. */
const RECEIPT_STEPS = [
  'submitted',
  'in_review',
  'amended',
  'corrected',
  'auto_approved',
  'approved',
  'rejected',
  'withdrawn',
  'reversed',
] as const;
export type ReceiptStep = (typeof RECEIPT_STEPS)[number];

/** The member's own claim that holds the number for which another was refused. */
const ownClaimSchema = z.object({ id: z.string(), status: z.enum(RECEIPT_STATUSES) });
export type OwnClaim = z.infer<typeof ownClaimSchema>;

/** Of a refusal as already submitted. */
export const ownClaimOf = ({ refusal }: { refusal: Record<string, unknown> | null }) => ownClaimSchema.safeParse(refusal?.ownClaim).data;

export const receiptSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  mallId: z.string(),
  mallName: z.string(),
  tenantId: z.string(),
  tenantName: z.string(),
  /** Null when no number is printed. */
  receiptNo: z.string().nullable(),
  purchaseDate: z.string(),
  /** HH:mm, once it has been read or staff have entered it. */
  purchaseTime: z.string().nullable().default(null),
  amountIdr: z.int(),
  /** Null when the claim was refused at once, unless another person held its number. */
  imageKey: z.string().nullable(),
  status: z.enum(RECEIPT_STATUSES),
  /** In the caller's language, or as staff typed it. */
  rejectReason: z.string().nullable(),
  /** Null when staff only typed a reason. A claim that its member took back is `rejected` as `withdrawn`. */
  rejectCode: z.enum(REJECT_CODES).nullable(),
  /** What it earns: 0 until it is approved, less after a partial refund, and 0 again once it is reversed. */
  points: z.int(),
  /** What promos add to its base points, which `points` includes. */
  bonuses: z.array(bonusSchema).default([]),
  /** The part of its points that paid off debt. */
  repaid: z.int().default(0),
  /** The sum of its partial refunds. */
  refundedIdr: z.int().default(0),
  /** It waits for staff though nothing is wrong with it. */
  isRoutineCheck: z.boolean().default(false),
  /** It was refused as already submitted, its photo is still kept, and the number is free now. */
  canTakeUp: z.boolean().default(false),
  ownClaim: ownClaimSchema.nullable().default(null),
  /** 1, and one more for each correction by its member. */
  version: z.int().default(1),
  // These three are empty unless it is in review.
  doubts: z.array(z.enum(DOUBTS)).default([]),
  offer: offerSchema.nullable().default(null),
  correctionsLeft: z.int().default(0),
  createdAt: instantSchema,
  decidedBy: z.string().nullable(),
  decidedAt: instantSchema.nullable(),
  reversedAt: instantSchema.nullable(),
  /** While it is in review, when to expect an answer. */
  answerDueAt: instantSchema.nullable(),
  /** Oldest first. */
  timeline: z.array(z.object({ step: z.enum(RECEIPT_STEPS), at: instantSchema })),
  /** For an approved claim, the balance right after its points were posted. */
  newBalance: z.int().nullable(),
  /** The tier that those points lifted the member to, if they did. */
  tierGained: z.enum(TIERS).nullable(),
});
export type Receipt = z.infer<typeof receiptSchema>;
