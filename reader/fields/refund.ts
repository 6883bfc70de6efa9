import { sum } from '../statistics';
import { paidLessChange } from './arithmetic';
import { type Figure, isBase } from './figures';
import type { Receipt } from './receipt';
import { cellsOf, type Row } from './rows';
import { REFUND_LABELS } from './vocabulary/money';
import { wordingOf } from './wording';

const isRefundLabel = wordingOf(REFUND_LABELS);
/** `235.000,-`. */
const CLOSING_DASH = /\d[.,] ?-/;
/** `TOTAL -` or `TOTAL :-`, with a gap before the amount. */
const DASH_AFTER_LABEL = /[A-Z]{4}\W*-$/;

/** Whether a figure's dash is a minus, and not the end of its label, part of a code, or `,-` with the comma lost. */
function isBelowZero({ isNegative, isFormatted, label, row }: Figure, rows: Row[]): boolean {
  const printed = rows[row];
  if (!printed) return false;
  if (/\d-$/.test(printed.text)) return !rows.some(({ text }) => CLOSING_DASH.test(text));
  const isInCode = !isFormatted && /\w-$/.test(label);
  return isNegative && !isInCode && !cellsOf(printed).some(({ text }) => DASH_AFTER_LABEL.test(text));
}

/** Whether the amounts show money going back to the shopper: a total that is negative, or that is labelled as a refund. */
export function showsRefund({ figures, total, sections: { items }, layout: { rows } }: Receipt): boolean {
  const printings = figures.filter(figure => figure.value === total?.value && !items.includes(figure));
  // Nobody hands over cash and gets change for a refund.
  const isTendered = paidLessChange(figures).some(
    ({ value, from }) => value === total?.value && from.every(figure => figure.value > 0 && !figure.isNegative)
  );
  const takenBack = sum(items.map(item => (isBelowZero(item, rows) ? item.value : -item.value)));
  const isGivenBack = (figure: Figure) => isRefundLabel(figure.label) || (isBase(figure) && isBelowZero(figure, rows));
  return !isTendered && (takenBack === total?.value || printings.some(isGivenBack));
}
