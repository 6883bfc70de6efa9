import { z } from 'zod';
import { instantSchema } from '../api/schemas';

/** What one staff member may do with nobody else looking. */
export interface SoloLimits {
  /** Added to one person by approvals and adjustments together. As many may be taken off by adjustment. */
  pointsPerPerson: number;
  /** The days over which those are added up. */
  days: number;
  /** Adjusted in either direction, for all members. */
  pointsPerDay: number;
}

export const DEFAULT_SOLO_LIMITS: SoloLimits = { pointsPerPerson: 2_000, days: 30, pointsPerDay: 5_000 };

/** A change that waits for a colleague. */
export const confirmationSchema = z.object({
  id: z.string(),
  kind: z.enum(['adjustment', 'approval', 'move', 'deletion']),
  mallId: z.string(),
  memberId: z.string(),
  /** Their name, or else their address. */
  memberName: z.string(),
  askedBy: z.string(),
  askedByName: z.string(),
  askedAt: instantSchema,
  /** What it would add or take off. */
  points: z.int(),
  reason: z.string().nullable(),
  receiptId: z.string().nullable(),
  /** The claim as it would be approved, with any corrections. */
  approval: z
    .object({ tenantName: z.string(), receiptNo: z.string(), purchaseDate: z.string(), amountIdr: z.int(), alias: z.string().optional() })
    .nullable(),
  /** Where a move takes the account. */
  address: z.string().nullable(),
  /** False when the caller asked for it, or it is for an account of theirs. */
  mayConfirm: z.boolean(),
  /** False for an account of theirs. */
  mayDecline: z.boolean(),
});
export type Confirmation = z.infer<typeof confirmationSchema>;
