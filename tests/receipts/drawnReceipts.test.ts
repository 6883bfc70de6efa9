import fc from 'fast-check';
import type { ClaimToCheck, ReviewReason } from '../../domain/claims/reading';
import { receiptNumberKey } from '../../domain/claims/receiptNumber';
import { addDays } from '../../domain/common/time';
import { TENANTS } from './forms';
import { cashOf, exchangeDeadlineOf, PHONE, receiptPhoto, TAX_ID, terminalSlipPhoto } from './papers';
import { marks, type Purchase, purchases, totalOf, trueClaim } from './purchases';
import { useReader } from './useReader';

// RECEIPT_SEED and RECEIPT_ROUNDS explore further than the suite has time for.
const SEED = Number(process.env.RECEIPT_SEED ?? 1);
const ROUNDS = Number(process.env.RECEIPT_ROUNDS ?? 1);
jest.setTimeout(300_000 * ROUNDS);

const reader = useReader();
let propertyCount = 0;

/** Each property draws other receipts. Shrinking is off, since every try costs a reading. */
const runs = (count: number) => ({ seed: 1000 * SEED + propertyCount++, numRuns: count * ROUNDS, endOnFailure: true });

const withLastDigitChanged = (receiptNo: string) => receiptNo.slice(0, -1) + ((Number(receiptNo.at(-1)) + 4) % 10);
const otherTenant = ({ tenant }: Purchase) => TENANTS.find(({ name }) => name !== tenant.name)!.name;

const LIES: [string, ReviewReason, (purchase: Purchase) => Partial<ClaimToCheck>][] = [
  ['the cash tendered', 'total_mismatch', purchase => ({ amountIdr: cashOf(purchase) })],
  ['a total just past the tolerance', 'total_mismatch', purchase => ({ amountIdr: totalOf(purchase) + 1001 })],
  ['ten times the total', 'total_mismatch', purchase => ({ amountIdr: 10 * totalOf(purchase) })],
  ['a number with one digit changed', 'number_mismatch', ({ receiptNo }) => ({ receiptNo: withLastDigitChanged(receiptNo) })],
  ['a part of the number', 'number_mismatch', ({ receiptNo }) => ({ receiptNo: receiptNo.slice(0, -1) })],
  ['the phone number', 'number_mismatch', () => ({ receiptNo: PHONE })],
  ['the tax number', 'number_mismatch', () => ({ receiptNo: TAX_ID })],
  ['the next day', 'date_mismatch', ({ purchaseDate }) => ({ purchaseDate: addDays(purchaseDate, 1) })],
  ['the exchange deadline', 'date_mismatch', purchase => ({ purchaseDate: exchangeDeadlineOf(purchase) })],
  ['another tenant', 'tenant_mismatch', purchase => ({ tenantNames: [otherTenant(purchase)] })],
];

test('a true claim matches', () =>
  fc.assert(
    fc.asyncProperty(purchases, async purchase => {
      expect(await reader.check(await receiptPhoto(purchase), trueClaim(purchase))).toMatchObject({ match: true, reasons: [] });
    }),
    runs(8)
  ));

test('the form is prefilled with what is printed', () =>
  fc.assert(
    fc.asyncProperty(purchases, async purchase => {
      const tenants = TENANTS.map(({ name }) => ({ id: name, name, aliases: [] }));
      const prefill = await reader.prefill(await receiptPhoto(purchase), tenants);
      expect({ ...prefill, receiptNo: receiptNumberKey(prefill.receiptNo?.value ?? '') }).toMatchObject({
        tenantId: { value: purchase.tenant.name },
        receiptNo: receiptNumberKey(purchase.receiptNo),
        purchaseDate: { value: purchase.purchaseDate },
        totalIdr: { value: totalOf(purchase) },
      });
    }),
    runs(3)
  ));

test.each(LIES)('a claim of %s does not match', (_, reason, change) =>
  fc.assert(
    fc.asyncProperty(purchases, async purchase => {
      const verdict = await reader.check(await receiptPhoto(purchase), { ...trueClaim(purchase), ...change(purchase) });
      expect(verdict).toMatchObject({ match: false, reasons: expect.arrayContaining([reason]) });
    }),
    runs(1)
  )
);

test.each(['copy', 'void', 'unpaid'] as const)('the mark "%s" is found anywhere on the paper', reason =>
  fc.assert(
    fc.asyncProperty(purchases, marks(reason), async (purchase, mark) => {
      const verdict = await reader.check(await receiptPhoto(purchase, { mark }), trueClaim(purchase));
      expect(verdict).toMatchObject({ match: false, reasons: expect.arrayContaining([reason]) });
    }),
    runs(3)
  )
);

test.each(['card', 'qris'] as const)("a %s terminal's slip is no receipt", kind =>
  fc.assert(
    fc.asyncProperty(purchases, async purchase => {
      const verdict = await reader.check(await terminalSlipPhoto(purchase, kind), trueClaim(purchase));
      expect(verdict).toMatchObject({ match: false, reasons: expect.arrayContaining(['card_slip']) });
    }),
    runs(2)
  )
);

test('both of two printed numbers are read, so that the second cannot earn again', () =>
  fc.assert(
    fc.asyncProperty(purchases, async purchase => {
      const { reading } = await reader.check(await receiptPhoto(purchase, { hasTwoNumbers: true }), trueClaim(purchase));
      const printed = [purchase.receiptNo, purchase.secondNo].map(receiptNumberKey);
      expect(reading.receiptNos.map(receiptNumberKey)).toEqual(expect.arrayContaining(printed));
    }),
    runs(3)
  ));
