import { type Figure, isTotal } from './figures';
import type { Receipt } from './receipt';
import { bearsOut, witnessesAt } from './sums';

/** Goods that come to this many times less than the total outweigh a payment that agrees with it. */
const FAR_SHORT = 2.5;

function isInflated({ row, value }: Figure, receipt: Receipt): boolean {
  const { items, subtotal, payment } = witnessesAt(receipt, row);
  const witnesses = [items, subtotal, payment].filter(witness => witness !== null);
  const against = witnesses.filter(({ ceiling }) => ceiling < value);
  const isFarShort = against.some(witness => witness !== payment && FAR_SHORT * witness.ceiling < value);
  const supporters = witnesses.filter(witness => bearsOut(witness, value) && !(witness === payment && isFarShort));
  return against.length > supporters.length;
}

/** The amounts printed as a total that the paper's own sums contradict: more of its parts say less than bear them out. */
export const inflatedTotals = (receipt: Receipt): number[] =>
  receipt.figures
    .filter(figure => (isTotal(figure) || figure.lines === receipt.total?.lines) && isInflated(figure, receipt))
    .map(({ value }) => value);
