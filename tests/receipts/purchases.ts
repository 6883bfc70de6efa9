// Generators of purchases, and of the ways their receipts are printed and photographed.
import fc from 'fast-check';
import type { ClaimToCheck } from '../../domain/claims/reading';
import { addDays } from '../../domain/common/time';
import * as forms from './forms';

const oneOf = <Value>(values: readonly Value[]) => fc.constantFrom(...values);
const between = (min: number, max: number) => fc.integer({ min, max });
const twoDigits = (max: number) => between(0, max).map(value => String(value).padStart(2, '0'));

const receiptNo = fc
  .tuple(oneOf(forms.NUMBER_FORMS), fc.array(between(0, 9), { minLength: 10, maxLength: 10 }), between(1, 9))
  .map(([form, digits, first]) => {
    const supply = [first, ...digits];
    return form.replace(/#/g, () => String(supply.shift()));
  });

const FONTS = ['inconsolata', 'courier-prime', 'share-tech-mono', 'roboto-condensed'] as const;

export const purchases = fc.noBias(
  fc.record({
    tenant: oneOf(forms.TENANTS),
    receiptNo,
    secondNo: receiptNo,
    purchaseDate: between(0, 364).map(day => addDays('2026-01-01', day)),
    purchaseTime: fc.tuple(between(10, 21), twoDigits(59)).map(parts => parts.join(':')),
    subtotalIdr: between(60, 2400).map(thousands => thousands * 1000),
    adjustment: oneOf(['none', 'tax', 'discount'] as const),
    payment: oneOf(['cash', 'cash', 'card'] as const),
    layout: fc.record({
      font: oneOf(FONTS),
      amountForm: between(0, forms.AMOUNT_FORMS.length - 1),
      dateForm: between(0, forms.DATE_FORMS.length - 1),
      numberLabel: oneOf(forms.NUMBER_LABELS),
      secondNumberLabel: oneOf(forms.SECOND_NUMBER_LABELS),
      totalLabel: oneOf(forms.TOTAL_LABELS),
      cashLabels: oneOf(forms.CASH_LABELS),
      totalScale: oneOf([1, 1.3, 1.7]),
      detailsAt: oneOf(['top', 'top', 'bottom'] as const),
      hasOneRowItems: fc.boolean(),
    }),
    shot: fc.record({ tiltDegrees: between(-9, 9), fading: between(0, 55).map(percent => percent / 100), quarterTurns: between(0, 3) }),
  })
);
export type Purchase = typeof purchases extends fc.Arbitrary<infer Value> ? Value : never;

export interface Mark {
  text: string;
  /** From the top of the paper (0) to its bottom (1). */
  depth: number;
  side: 'left' | 'center' | 'right';
}

export const marks = (reason: keyof typeof forms.MARKS): fc.Arbitrary<Mark> =>
  fc.noBias(
    fc.record({
      text: oneOf(forms.MARKS[reason]),
      depth: between(0, 20).map(step => step / 20),
      side: oneOf(['left', 'center', 'right'] as const),
    })
  );

export const adjustmentOf = ({ subtotalIdr, adjustment }: Purchase) => ({ none: 0, tax: 1, discount: -1 })[adjustment] * (subtotalIdr / 10);
export const totalOf = (purchase: Purchase) => purchase.subtotalIdr + adjustmentOf(purchase);

export const trueClaim = (purchase: Purchase): ClaimToCheck => ({
  tenantNames: [purchase.tenant.name],
  receiptNo: purchase.receiptNo,
  purchaseDate: purchase.purchaseDate,
  amountIdr: totalOf(purchase),
});
