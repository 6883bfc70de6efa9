import { z } from 'zod';
import { dateSchema, flagSchema, idSchema, optionalText } from '../api/schemas';
import { parseRupiah } from '../common/money';
import { addDays, addMs, dateIn, DAY_MS, type Instant, instantAt, type TimeZone } from '../common/time';
import { isEarning, type Tenant } from '../malls/tenant';
import type { ClaimTerms } from '../programme/limits';
import { receiptNumberKey } from './receiptNumber';

export const MAX_TOTAL_IDR = 1_000_000_000;
/** Above this a receipt goes to staff, unless the operator sets another ceiling. */
export const DEFAULT_REVIEW_CEILING_IDR = 10_000_000;
/** For how long a claim keeps its photo, by how it ended. Of refused ones, only a duplicate has any. */
export const DEFAULT_PHOTO_DAYS = { refused: 30, rejected: 90, approved: 730 };
export const MAX_RECEIPT_NO_LENGTH = 64;

export const RECEIPT_STATUSES = ['pending', 'auto_approved', 'in_review', 'approved', 'rejected'] as const;
export type ReceiptStatus = (typeof RECEIPT_STATUSES)[number];

export const isApproved = (status: ReceiptStatus) => status === 'auto_approved' || status === 'approved';
export const isUndecided = (status: ReceiptStatus) => status === 'pending' || status === 'in_review';

/** Why a claim is refused at once. Each is the `code` of the API's answer and the `rejectCode` of the row it leaves. */
export const REFUSAL_CODES = [
  'tenant_not_in_mall',
  'tenant_not_earning',
  'future_date',
  'too_old',
  'below_minimum',
  'already_submitted',
] as const;
export type RefusalCode = (typeof REFUSAL_CODES)[number];

/** The `code` of the answer to a claim past the daily limit, which carries `retryAfterSeconds` and leaves no row. */
export const DAILY_LIMIT_CODE = 'daily_limit';

/** That answer's `bound`, when what is used up is the room for a person's refused claims or unapproved photos. */
export const STORAGE_BOUNDS = ['refused', 'unapproved'] as const;
export type StorageBound = (typeof STORAGE_BOUNDS)[number];

/** The last day, by the mall's clock, on which a purchase can be claimed. It counts to its end. */
export const lastDayToClaim = (purchaseDate: string, terms: ClaimTerms) => addDays(purchaseDate, terms.claimWindowDays);

/** The purchase dates that can be claimed at that instant, both included. */
export function claimableDates(now: Instant, mallZone: TimeZone, terms: ClaimTerms): { earliest: string; latest: string } {
  const latest = dateIn(now, mallZone);
  return { earliest: addDays(latest, -terms.claimWindowDays), latest };
}

export function dateProblem(purchaseDate: string, now: Instant, mallZone: TimeZone, terms: ClaimTerms): 'future_date' | 'too_old' | null {
  const { earliest, latest } = claimableDates(now, mallZone, terms);
  if (purchaseDate > latest) return 'future_date';
  return purchaseDate < earliest ? 'too_old' : null;
}

export const totalProblem = (amountIdr: number, terms: ClaimTerms) => (amountIdr < terms.minTotalIdr ? ('below_minimum' as const) : null);

export const tenantProblem = (tenant: Pick<Tenant, 'earnsOn'>) => (isEarning(tenant) ? null : ('tenant_not_earning' as const));

/** The day over which a member's claims are counted. */
export function claimDay(now: Instant, programmeZone: TimeZone): { startsAt: Date; endsAt: Date } {
  const startsAt = instantAt(dateIn(now, programmeZone), '00:00', programmeZone);
  return { startsAt, endsAt: addMs(startsAt, DAY_MS) };
}

/** When staff owe an answer. Past it the claim is overdue, and still waits for a person. */
export const answerDueAt = (submittedAt: Instant, terms: ClaimTerms) => addMs(new Date(submittedAt), terms.reviewDays * DAY_MS);

/** What duplicates are compared by. A claim without one never collides. */
export const duplicateKey = (receiptNo: string | null) => receiptNumberKey(receiptNo ?? '') || null;

/** Whole rupiah, given as a number or as people type it. */
export const amountSchema = z
  .union([z.number(), z.string().max(40)])
  .transform(amount => (typeof amount === 'number' ? amount : parseRupiah(amount)))
  .pipe(z.int('amount').min(0).max(MAX_TOTAL_IDR));

export const receiptNoSchema = optionalText(MAX_RECEIPT_NO_LENGTH);

export const claimSchema = z.object({
  tenantId: idSchema,
  /** The tenant's own mall by default. */
  mallId: idSchema.or(z.literal('')).optional(),
  /** Missing or empty means that no number is printed. */
  receiptNo: receiptNoSchema.optional(),
  hasNoNumber: flagSchema.optional(),
  purchaseDate: dateSchema,
  amountIdr: amountSchema,
  /** "Submit anyway": the phone could not read the photo, so staff look at it. */
  isUnreadable: flagSchema.optional(),
});
export type Claim = z.output<typeof claimSchema>;
