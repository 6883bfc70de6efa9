// What a till prints about any sale, whatever its values. Amounts are told by their look alone, as their worth does not matter here.
import type { Habit } from '../../domain/claims/till';
import { datesIn, timeIn } from '../fields/dateForms';
import { type Figure, kindOfLabel, PAYMENT_KINDS, TOTAL_KINDS } from '../fields/figures';
import type { Receipt } from '../fields/receipt';
import { anyOf } from '../fields/regex';
import type { Row } from '../fields/rows';
import { mentionOf } from '../fields/spelling';
import { CAPTIONS } from '../fields/vocabulary/tills';
import { legibilityOf } from '../lines';

const SETTLING_KINDS: Figure['kind'][] = [...PAYMENT_KINDS, 'totalPaid', 'voucher', 'change'];

/** Thousands or cents, and then at most a tax flag. */
const ENDS_IN_PRICE = /(?:(?<![\d.-])\d{1,6}| )(?:[.,] ?\d{2,3})+\W{0,2}[A-Z]{0,2}$/;
const ENDS_IN_FIGURE = anyOf(ENDS_IN_PRICE, /(?:^| )[1-9]\d{1,5}00$/);
const PAYMENT_ROWS = 3;
const FAINT = 0.85;
const OPENING_HOURS = /\d[:.]\d\d\D{1,8}\d\d?[:.]\d\d/;
/** Four digits after a date are its time, with the colon misread. */
const OPENS_LIKE_TIME = /^[ ,-]{0,3}[0-2]?\d\W?[0-5]\d/;

export const isPriced = (text: string) => ENDS_IN_PRICE.test(text);

/** The index of the row that ends the sums and the payment, or -1. */
export function lastSumRow(rows: Row[]): number {
  const isSum = ({ text }: Row) => /\d\W{0,2}\w{0,2}$/.test(text) && [...TOTAL_KINDS, ...SETTLING_KINDS].includes(kindOfLabel(text));
  return rows.map(isSum).lastIndexOf(true);
}

/** Faint print gets the benefit of the doubt. */
const isFaint = ({ lines }: Row) => legibilityOf(lines) < FAINT;

function showsTime(row: Row): boolean {
  const { text } = row;
  const dates = datesIn(text);
  if (dates.some(({ end }) => isFaint(row) || OPENS_LIKE_TIME.test(text.slice(end)))) return true;
  return timeIn(text) !== null && (dates.length > 0 || !OPENING_HOURS.test(text));
}

function showsPayment({ layout: { rows }, total }: Receipt): boolean {
  const kinds = rows.map(({ text }) => kindOfLabel(text));
  const isTotal = ({ lines }: Row, index: number) =>
    TOTAL_KINDS.includes(kinds[index] ?? 'other') || lines.some(line => total?.lines.includes(line));
  const totalRow = rows.map(isTotal).lastIndexOf(true);
  return rows.some((row, index) => {
    const { text } = row;
    const kind = kinds[index] ?? 'other';
    // A sentence such as "Silakan datang kembali" has a payment's word, and no figure.
    if (SETTLING_KINDS.includes(kind)) return /[\d:]|^\S+$/.test(text);
    // An amount just below the total is paid by some means that has no word here, or whose word has faded.
    return kind === 'other' && index > totalRow && index <= totalRow + PAYMENT_ROWS && (isFaint(row) ? /\d/ : ENDS_IN_FIGURE).test(text);
  });
}

const SHOWS: [Habit, (receipt: Receipt) => boolean][] = [
  ['time', ({ layout }) => layout.rows.some(showsTime)],
  ['payment', showsPayment],
];

export const habitsOf = (receipt: Receipt): Habit[] => SHOWS.filter(([, shows]) => shows(receipt)).map(([habit]) => habit);

const CAPTION_TESTS = new Map(CAPTIONS.map(caption => [caption, mentionOf([caption])]));

/** Those of the captions that the paper prints, apart from the rows about the shop. */
export function captionsOn({ layout }: Receipt, shopRows: { row: Row }[], captions = CAPTIONS): string[] {
  const rows = layout.rows.filter(row => shopRows.every(shopRow => shopRow.row !== row));
  return captions.filter(caption => rows.some(({ text }) => CAPTION_TESTS.get(caption)?.(text)));
}
