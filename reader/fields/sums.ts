// Three parts of a paper say what its total must be, whatever stands beside the label: the items, the subtotal and the payment.
import { sum } from '../statistics';
import { adjustedTotals, isAbout, MOST_ADJUSTMENTS, paidLessChange, valuesOf } from './arithmetic';
import { type Figure, isBase, isPaymentOrChange, PAYMENT_KINDS } from './figures';
import { partPaid } from './partPayment';
import { anyOf, regex } from './regex';
import type { Layout } from './rows';
import type { Sections } from './sections';
import { CURRENCY, GROUPED_THOUSANDS } from './vocabulary/patterns';

export interface PricedPaper {
  layout: Layout;
  sections: Sections;
  figures: Figure[];
}

/** What one part of the paper says of the total. */
interface Witness {
  /** Each amount that it can mean. */
  amounts: number[];
  /** The most that it could mean, had a row gone unread. */
  ceiling: number;
}

/** Less than this is a misread amount, or no rupiah. */
const SMALLEST_AMOUNT = 1000;
/** Room for tax and service together. */
const CHARGES_SLACK = 1.3;
/** Room for faint rows too. */
const ITEMS_SLACK = 1.9;
/** An amount this few rows under the total may be a payment, whatever its label. */
const PAYMENT_ROWS = 3;

const COUNT = /(?<![\d.,])\d{1,3}/;
/** `3 x`, before a price that is for one. */
const QUANTITY = regex`(${COUNT}) ?(?:PCS)? ?[X@] ?${CURRENCY}?[ .]*$`;
/** Gold, cloth and fuel list a rate and a measure, which don't add up to anything. */
const RATE = /(?:HARGA|PRICE) ?(?:\/|PER\b)/;
const PRICE_WITHIN_ROW = anyOf(GROUPED_THOUSANDS, /\b\d{1,4}000\b/);

const signed = ({ value, isNegative }: Figure) => (isNegative ? -value : value);
/** A row that reads like a discount may be an item, and a price may be for one of several. */
const WAYS_TO_PRICE = [
  signed,
  (item: Figure) => (item.kind === 'discount' ? -item.value : signed(item)),
  (item: Figure) => Number(QUANTITY.exec(item.label)?.[1] ?? 1) * signed(item),
];

function witnessOf(amounts: number[], ceilingOver: (most: number) => number): Witness | null {
  const plausible = amounts.filter(amount => amount >= SMALLEST_AMOUNT);
  return plausible.length > 0 ? { amounts: plausible, ceiling: ceilingOver(Math.max(...plausible)) } : null;
}

/** An amount with the charges and discounts that follow it, and as it is, since a tax may be included. */
function withAdjustments(amount: number, following: Figure[]): number[] {
  const steps = following.filter(figure => !isBase(figure) && figure.value > 0);
  // A note such as `Anda hemat` is the discount itself on some tills.
  const ways = [steps.filter(({ kind }) => kind !== 'note'), steps, []];
  return ways.flatMap(adjustments => adjustedTotals(amount, adjustments.slice(0, MOST_ADJUSTMENTS)));
}

function itemsWitness({ layout, sections }: PricedPaper, above: Figure[], totalRow: number): Witness | null {
  const items = sections.items.filter(({ row }) => row < totalRow);
  if (items.length === 0 || items.some(({ label }) => RATE.test(label))) return null;
  const end = above.find(isBase)?.row ?? totalRow;
  const following = above.filter(({ row }) => row >= end);
  const unpriced = layout.rows.filter((_, index) => index >= sections.start && index < end && !items.some(({ row }) => row === index));
  const overlooked = sum(unpriced.map(({ text }) => Number(PRICE_WITHIN_ROW.exec(text)?.[0].replace(/\D/g, '') ?? 0)));
  const amounts = WAYS_TO_PRICE.flatMap(priceOf => withAdjustments(sum(items.map(priceOf)), following));
  return witnessOf(amounts, most => ITEMS_SLACK * most + overlooked);
}

function subtotalWitness(above: Figure[]): Witness | null {
  const amounts = above.flatMap((figure, index) => (isBase(figure) ? withAdjustments(figure.value, above.slice(index + 1)) : []));
  // Food and drink may each have a subtotal of their own.
  const together = sum([...new Set(valuesOf(above.filter(isBase)))]);
  return witnessOf(amounts, most => CHARGES_SLACK * Math.max(most, together));
}

function paymentWitness(figures: Figure[], totalRow: number): Witness | null {
  if (partPaid(figures) !== null) return null;
  const below = figures.filter(({ row }) => row > totalRow);
  const mayPay = ({ kind, row, isFormatted }: Figure) => kind === 'other' && isFormatted && row <= totalRow + PAYMENT_ROWS;
  const tender = below.map((figure): Figure => (mayPay(figure) ? { ...figure, kind: 'cashless' } : figure));
  const payments = valuesOf(tender.filter(({ kind }) => PAYMENT_KINDS.includes(kind)));
  const hasChange = below.some(({ kind, value }) => kind === 'change' && value > 0);
  const amounts = hasChange ? paidLessChange(tender).map(({ value }) => value) : [sum(payments), ...payments];
  return witnessOf(amounts, most => (below.some(isPaymentOrChange) ? CHARGES_SLACK * most : Infinity));
}

/** What the figures above and below a row say that the total on it should be. A part that the paper lacks is null. */
export function witnessesAt(paper: PricedPaper, totalRow: number) {
  const above = paper.figures.filter(({ row }) => row < totalRow);
  return {
    items: itemsWitness(paper, above, totalRow),
    subtotal: subtotalWitness(above),
    payment: paymentWitness(paper.figures, totalRow),
  };
}

export const bearsOut = (witness: Witness | null, value: number) => !!witness?.amounts.some(amount => isAbout(amount, value));
