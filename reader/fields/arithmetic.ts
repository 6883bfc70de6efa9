import { sum } from '../statistics';
import { ADJUSTMENT_KINDS, type Figure, isBase, PAYMENT_KINDS } from './figures';

/** An amount that the receipt's own sums say was payable, and the figures that it follows from. */
export interface Derived {
  value: number;
  from: Figure[];
}

/** Tills round the change to the coins in the drawer. */
export const COIN_ROUNDING = 500;
export const isAbout = (one: number, other: number) => Math.abs(one - other) < COIN_ROUNDING;

export const valuesOf = (figures: Figure[]) => figures.map(({ value }) => value);

/** The money handed over, in one payment or several, less the change. */
export function paidLessChange(figures: Figure[]): Derived[] {
  const change = figures.find(({ kind }) => kind === 'change');
  if (!change) return [];
  const payments = figures.filter(({ kind, row }) => PAYMENT_KINDS.includes(kind) && row <= change.row + 1);
  const ways = payments.map(payment => [payment]).concat(payments.length > 1 ? [payments] : []);
  return ways.map(paid => ({ value: sum(valuesOf(paid)) - change.value, from: [...paid, change] }));
}

/** Three amounts in a row that work as total, cash and change, whatever their labels say: the labels may have slipped a row. */
export function tenderTriples(figures: Figure[]): { total: Figure; tender: Figure[] }[] {
  const firstOfSummary = figures.findIndex(isBase);
  return figures.flatMap((total, index) => {
    const [cash, change] = figures.slice(index + 1, index + 3);
    const isInSummary = (firstOfSummary >= 0 && index >= firstOfSummary - 1) || index === figures.length - 3;
    if (!cash || !change || !isInSummary || [total, change].some(({ kind }) => ADJUSTMENT_KINDS.includes(kind))) return [];
    return change.value > 0 && cash.value % 100 === 0 && cash.value - total.value === change.value
      ? [{ total, tender: [cash, change] }]
      : [];
  });
}

/** The results of applying each adjustment. Rounding and unlabelled amounts often lack their sign, so they go both ways. */
export function adjustedTotals(base: number, adjustments: Figure[]): number[] {
  return adjustments.reduce(
    (totals, { kind, value, isNegative }) => {
      const signs = kind === 'charge' ? [1] : kind === 'discount' || isNegative ? [-1] : [1, -1];
      return totals.flatMap(total => signs.map(sign => total + sign * value));
    },
    [base]
  );
}

export const MOST_ADJUSTMENTS = 5;
const TAX_RATES = [0.1, 0.11];

/** Whether this figure equals a subtotal or total above it, with the charges and discounts between them. */
export function followsFromAbove(figures: Figure[], figure: Figure): boolean {
  const above = figures.filter(({ row, value, kind }) => row < figure.row && value > 0 && kind !== 'note').slice(-MOST_ADJUSTMENTS - 1);
  const [net = 0, tax = 0] = valuesOf(above.slice(-2));
  // A tax gives itself away by its rate, even when the labels have slipped a row.
  if (TAX_RATES.some(rate => Math.abs(net * rate - tax) <= 1) && Math.abs(net + tax - figure.value) <= 1) return true;
  return above.some((base, index) => {
    const between = above.slice(index + 1).filter(other => !isBase(other));
    const isAdjusted = between.length > 0 && !between.some(({ kind }) => PAYMENT_KINDS.includes(kind) || kind === 'change');
    const isPlausible = isBase(base) || between.every(({ kind }) => ADJUSTMENT_KINDS.includes(kind));
    return isAdjusted && isPlausible && adjustedTotals(base.value, between).some(total => Math.abs(total - figure.value) <= 2);
  });
}

/** The sum of the priced rows above the first subtotal or total. */
export function itemsSum(figures: Figure[]): number {
  const items = figures.slice(0, Math.max(0, figures.findIndex(isBase))).filter(({ isFormatted }) => isFormatted);
  return sum(items.map(({ value, kind, isNegative }) => (isNegative || kind === 'discount' ? -value : value)));
}
