import { adjustedTotals, MOST_ADJUSTMENTS } from './arithmetic';
import { type Figure, isPaymentOrChange, isTotal, kindOfLabel } from './figures';
import { regex } from './regex';
import { bearsOut, type PricedPaper, witnessesAt } from './sums';
import { GROUPED_THOUSANDS } from './vocabulary/patterns';

const LARGEST_TAX = 0.3;

/** `05.000` or `0.000`, which is no amount as it stands. */
const HEADLESS_AMOUNT = regex`(?<!\d)(?=0)${GROUPED_THOUSANDS}`;

/** 4.900 for 84.900, or 5.000 for 105.000. */
const hasLostFirstDigit = (read: number, amount: number) => Number(String(amount).slice(1)) === read;

/** The total of a column of amounts that has slipped a row, so that its label stands by the cash, or by the tax. */
function slippedValue(total: Figure, figures: Figure[], isSumAbove: (amount: number) => boolean): number | undefined {
  const above = figures.filter(({ row, value }) => row < total.row && value > 0).slice(-MOST_ADJUSTMENTS);
  const next = figures.find(({ row }) => row > total.row);
  if (!next || !isPaymentOrChange(next)) return undefined;
  const lessChange = total.value - next.value;
  if (lessChange === above[above.length - 1]?.value || isSumAbove(lessChange)) return lessChange;
  const lastStep: Figure = { ...total, kind: total.isNegative ? 'discount' : 'charge' };
  const addsUpToNext = (base: Figure, index: number) =>
    total.value < LARGEST_TAX * base.value && adjustedTotals(base.value, [...above.slice(index + 1), lastStep]).includes(next.value);
  return above.some(addsUpToNext) ? next.value : undefined;
}

/** What the rest of the paper shows a total to be, where nothing bears out what was read beside its label. */
function settledValue(total: Figure, paper: PricedPaper): number | undefined {
  const { items, subtotal, payment } = witnessesAt(paper, total.row);
  const witnesses = [payment, subtotal, items].filter(witness => witness !== null);
  if (witnesses.some(witness => bearsOut(witness, total.value))) return undefined;

  const isSumAbove = (amount: number) => bearsOut(subtotal, amount) || bearsOut(items, amount);
  // The shopper may have handed over the price before a discount that was not read.
  const mayBeOverpaid = (amount: number) =>
    amount > total.value && amount <= 2 * total.value && paper.figures.some(({ kind, value }) => kind === 'cash' && value === amount);
  const isWholeAmount = (amount: number) => hasLostFirstDigit(total.value, amount) && amount <= (payment?.ceiling ?? Infinity);
  return (
    payment?.amounts.find(amount => isSumAbove(amount) && !mayBeOverpaid(amount)) ??
    slippedValue(total, paper.figures, isSumAbove) ??
    witnesses.flatMap(({ amounts }) => amounts).find(isWholeAmount)
  );
}

/** The last total's label, when no amount was read beside or below it. */
function unreadTotal({ layout: { rows }, figures }: PricedPaper): Figure | undefined {
  const labelled = rows.flatMap(({ text, lines }, row): Figure[] => {
    const kind = /T[O0]TA/.test(text) ? kindOfLabel(text) : 'other';
    if (kind !== 'total' && kind !== 'grandTotal') return [];
    const value = Number(HEADLESS_AMOUNT.exec(text)?.[0].replace(/\D/g, ''));
    return [{ kind, row, lines, label: text, value, isNegative: false, isFormatted: true }];
  });
  return labelled.find(({ row }) => !figures.some(figure => figure.row === row || (figure.row > row && isTotal(figure))));
}

/** The figures, with a total put right that lost a digit, took a neighbour's amount or was not read. */
export function withSettledTotal(paper: PricedPaper): Figure[] {
  const { figures } = paper;
  for (const total of [unreadTotal(paper), figures.filter(isTotal).pop()]) {
    const value = total && settledValue(total, paper);
    if (value) return [...figures.filter(figure => figure !== total), { ...total, value }].sort((a, b) => a.row - b.row);
  }
  return figures;
}
