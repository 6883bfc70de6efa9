// What a till prints about any sale, whatever its values. Amounts are told by their look alone, as their worth does not matter here.
import type { Habit } from '../../domain/claims/till';
import { datesIn, timeIn } from '../fields/dateForms';
import { type Figure, kindOfLabel, PAYMENT_KINDS, TOTAL_KINDS } from '../fields/figures';
import type { Receipt } from '../fields/receipt';
import type { Row } from '../fields/rows';
import { mentionOf } from '../fields/spelling';
import { CAPTIONS } from '../fields/vocabulary/tills';
import { runsOfRows } from './runs';

const SETTLING_KINDS: Figure['kind'][] = [...PAYMENT_KINDS, 'totalPaid', 'voucher', 'change'];

/** Thousands or cents, and then at most a tax flag. */
const ENDS_IN_PRICE = /(?<![\d.-])\d{0,6}(?:[.,] ?\d{2,3})+\W{0,2}[A-Z]{0,2}$/;
const OPENING_HOURS = /\d[:.]\d\d\D{1,8}\d\d?[:.]\d\d/;
/** Four digits after a date are its time, with the colon misread. */
const OPENS_LIKE_TIME = /^[ ,-]{0,3}[0-2]?\d\W?[0-5]\d/;

export const isPriced = (text: string) => ENDS_IN_PRICE.test(text);

/** Leaves out the items, so that one named like a tenant does not pass for its print. */
export const unpricedRuns = ({ layout }: Receipt) => runsOfRows(layout.rows.filter(({ text }) => !isPriced(text)));

/** The index of the row that ends the sums and the payment, or -1. */
export function lastSumRow(rows: Row[]): number {
  const isSum = ({ text }: Row) => /\d\W{0,2}\w{0,2}$/.test(text) && [...TOTAL_KINDS, ...SETTLING_KINDS].includes(kindOfLabel(text));
  return rows.map(isSum).lastIndexOf(true);
}

function showsTime({ text }: Row): boolean {
  const dates = datesIn(text);
  if (dates.some(({ end }) => OPENS_LIKE_TIME.test(text.slice(end)))) return true;
  return timeIn(text) !== null && (dates.length > 0 || !OPENING_HOURS.test(text));
}

function showsPayment({ layout, figures, total }: Receipt): boolean {
  // A sentence such as "Silakan datang kembali" has a payment's word, and no figure.
  const isPayment = ({ text }: Row) => /[\d:]|^\S+$/.test(text) && SETTLING_KINDS.includes(kindOfLabel(text));
  const totalRow = figures.find(({ kind }) => TOTAL_KINDS.includes(kind))?.row ?? Infinity;
  const isUnknownMeans = ({ kind, row, value }: Figure) => kind === 'other' && row > totalRow && value >= (total?.value ?? 0);
  return layout.rows.some(isPayment) || figures.some(figure => SETTLING_KINDS.includes(figure.kind) || isUnknownMeans(figure));
}

const SHOWS: [Habit, (receipt: Receipt) => boolean][] = [
  ['time', ({ layout }) => layout.rows.some(showsTime)],
  ['payment', showsPayment],
];

export const habitsOf = (receipt: Receipt): Habit[] => SHOWS.filter(([, shows]) => shows(receipt)).map(([habit]) => habit);

const CAPTION_TESTS = new Map(CAPTIONS.map(caption => [caption, mentionOf([caption])]));

/** Those of the captions that the paper prints. */
export const captionsOn = ({ layout }: Receipt, captions = CAPTIONS) =>
  captions.filter(caption => layout.rows.some(({ text }) => CAPTION_TESTS.get(caption)?.(text)));
