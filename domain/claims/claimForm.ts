import { z } from 'zod';
import { dateSchema, idSchema } from '../api/schemas';
import type { Instant, TimeZone } from '../common/time';
import type { Tenant } from '../malls/tenant';
import type { ClaimTerms } from '../programme/limits';
import { amountSchema, type Claim, dateProblem, duplicateKey, receiptNoSchema, tenantProblem, totalProblem } from './claim';
import { type Prefill, type ReadField, SURE_CONFIDENCE } from './reading';

export const claimFormSchema = z
  .object({
    tenantId: z.string().nullable().pipe(idSchema),
    receiptNo: receiptNoSchema,
    hasNoNumber: z.boolean(),
    purchaseDate: z.string().nullable().pipe(dateSchema),
    amountIdr: z
      .number()
      .nullable()
      .pipe(amountSchema as z.ZodType<number, number>),
  })
  .refine(({ hasNoNumber, receiptNo }) => hasNoNumber || duplicateKey(receiptNo) !== null, {
    path: ['receiptNo'],
    message: 'claims.form.numberNeeded',
    // Said together with the other fields' errors, not after them.
    when: () => true,
  });
export type ClaimValues = z.input<typeof claimFormSchema>;
export type CheckedValues = z.output<typeof claimFormSchema>;
export type ClaimField = keyof ClaimValues;

export const EMPTY_VALUES: ClaimValues = { tenantId: null, receiptNo: '', hasNoNumber: false, purchaseDate: null, amountIdr: null };

export const READ_FIELDS = ['tenantId', 'amountIdr', 'purchaseDate', 'receiptNo'] as const;
export type ReadFieldName = (typeof READ_FIELDS)[number];

export const readingOf = (prefill: Prefill, field: ReadFieldName): ReadField<string | number> | null =>
  prefill[field === 'amountIdr' ? 'totalIdr' : field];

/** The member's own entries stand, an emptied field too. Every other field follows the reading, or is empty without one. */
export function withReading(values: ClaimValues, edited: readonly ClaimField[], prefill: Prefill | null): ClaimValues {
  const read = READ_FIELDS.filter(field => !edited.includes(field)).map(field => [
    field,
    (prefill && readingOf(prefill, field)?.value) ?? EMPTY_VALUES[field],
  ]);
  return { ...values, ...Object.fromEntries(read) };
}

interface Entries {
  values: ClaimValues;
  edited: readonly ClaimField[];
  carried?: readonly ClaimField[];
}

const comparable = (field: ReadFieldName, value: string | number | null) =>
  field === 'receiptNo' ? duplicateKey(String(value ?? '')) : value;

/** What the member should look at again: a weak reading, or an entry of theirs that the photo does not bear out. */
export function doubtAbout(field: ReadFieldName, prefill: Prefill | null, { values, edited, carried = [] }: Entries) {
  const isTickedAway = field === 'receiptNo' && values.hasNoNumber;
  const entry = isTickedAway ? 'hasNoNumber' : field;
  const reading = prefill && readingOf(prefill, field);
  const isSure = reading !== null && reading.confidence >= SURE_CONFIDENCE;
  if (!edited.includes(entry)) return !prefill || isSure ? null : reading ? 'unsure' : 'unread';

  const entered = isTickedAway ? '' : comparable(field, values[field]);
  if (entered === null || (reading && entered === comparable(field, reading.value))) return null;
  return isSure ? 'differs' : carried.includes(entry) ? 'carried' : null;
}

/** The refusals that the phone can foresee. */
export function blockersOf(
  { amountIdr, purchaseDate }: ClaimValues,
  tenant: Tenant | undefined,
  now: Instant,
  mallZone: TimeZone,
  terms: ClaimTerms
) {
  const total = amountIdr === null ? null : totalProblem(amountIdr, terms);
  const date = purchaseDate ? dateProblem(purchaseDate, now, mallZone, terms) : null;
  return [tenant ? tenantProblem(tenant) : null, total, date].filter(problem => problem !== null);
}

export function claimFrom({ receiptNo, ...values }: CheckedValues, mallId: string, isUnreadable: boolean): Claim {
  return { ...values, ...(!values.hasNoNumber && { receiptNo }), mallId, isUnreadable };
}
