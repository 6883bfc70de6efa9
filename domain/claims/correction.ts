import { z } from 'zod';
import { dateSchema, idSchema } from '../api/schemas';
import { amountSchema, receiptNoSchema } from './claim';
import { isNoSale, isRoutine, type ReviewReason } from './reading';

export const DEFAULT_CORRECTIONS_PER_CLAIM = 2;

/** An empty `receiptNo` means that no number is printed. */
export const correctionsSchema = z.object({
  tenantId: idSchema,
  receiptNo: receiptNoSchema,
  purchaseDate: dateSchema,
  amountIdr: amountSchema,
});
export type Corrections = Partial<z.output<typeof correctionsSchema>>;

/** What the server read with confidence where the claim says something else. It can be sent as a correction. */
export const offerSchema = z
  .object({ tenantId: z.string(), tenantName: z.string(), receiptNo: z.string(), purchaseDate: z.string(), amountIdr: z.int() })
  .partial();
export type Offer = z.infer<typeof offerSchema>;

/** Why a claim is in review, as far as its member is told. */
export const DOUBTS = ['total', 'number', 'date', 'tenant', 'no_number', 'minimum', 'photo', 'no_sale', 'repeat', 'time', 'other'] as const;
export type Doubt = (typeof DOUBTS)[number];

// Whatever would tell a forger which check caught them is left out, and so reads as `other`.
const TOLD_AS: Partial<Record<ReviewReason, Doubt>> = {
  total_mismatch: 'total',
  number_mismatch: 'number',
  date_mismatch: 'date',
  tenant_mismatch: 'tenant',
  no_number: 'no_number',
  below_minimum: 'minimum',
  unreadable: 'photo',
  repeat: 'repeat',
  time_unread: 'time',
};

/** A routine check has none. */
export function doubtsFor(reasons: ReviewReason[]): Doubt[] {
  const told = reasons.filter(reason => !isRoutine(reason)).map(reason => TOLD_AS[reason] ?? (isNoSale(reason) ? 'no_sale' : 'other'));
  const doubts = DOUBTS.filter(doubt => told.includes(doubt));
  return doubts.length > 1 ? doubts.filter(doubt => doubt !== 'other') : doubts;
}

/** The field that a doubt is about. */
export const DOUBTED_FIELDS: Partial<Record<Doubt, keyof Corrections>> = {
  total: 'amountIdr',
  number: 'receiptNo',
  no_number: 'receiptNo',
  date: 'purchaseDate',
  tenant: 'tenantId',
};

/** Whether other details could settle it. */
export const isAboutDetails = (doubt: Doubt) => doubt !== 'no_number' && doubt in DOUBTED_FIELDS;
