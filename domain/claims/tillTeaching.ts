import { z } from 'zod';
import { dateSchema, instantSchema } from '../api/schemas';
import { duplicateKey, receiptNoSchema } from './claim';

/** A tenant's share of automatic approvals is counted over this many days. */
export const STANDING_DAYS = 30;

export const specimenFieldsSchema = z.object({
  receiptNo: receiptNoSchema.refine(receiptNo => duplicateKey(receiptNo) !== null, 'required'),
  purchaseDate: dateSchema,
});
export type SpecimenFields = z.output<typeof specimenFieldsSchema>;

const specimenProblemSchema = z.enum(['unreadable', 'no_sale']);
export type SpecimenProblem = z.infer<typeof specimenProblemSchema>;

/** A specimen that is not an example: it is still being read, or it has a problem. */
export const specimenSchema = z.object({ id: z.string(), receiptNo: z.string().nullable(), problem: specimenProblemSchema.nullable() });

export const tillSchema = z.object({
  id: z.string(),
  isKnown: z.boolean(),
  examples: z.int(),
  /** How many of the examples staff photographed themselves. */
  specimens: z.int(),
  lastTaughtAt: instantSchema,
  /** Of the newest example that still has its photo. */
  imageKey: z.string().nullable(),
});
export type Till = z.output<typeof tillSchema>;

export const tillStandingSchema = z.object({
  tenantId: z.string(),
  knownTills: z.int(),
  /** Of its known tills together, or else of the till that is nearest to being known. */
  examples: z.int(),
  claims: z.int(),
  autoApproved: z.int(),
});
export type TillStanding = z.infer<typeof tillStandingSchema>;
