import { receiptNumberKey } from '../../domain/claims/receiptNumber';
import type { DateForm, NumberForm, TillExample, Transcript, Vouched } from '../../domain/claims/till';
import { datesIn, withoutDatesAndTimes } from '../fields/dateForms';
import { findMarks } from '../fields/marks';
import type { Receipt } from '../fields/receipt';
import { compact, distance } from '../fields/spelling';
import { best } from '../statistics';
import { labelEnding } from './labels';
import { isTelling } from './neighbours';
import { captionsOn, habitsOf } from './saleRows';
import { shapeOf } from './shapes';
import { shopperRows } from './shopper';
import { shopRowsOf } from './shopRows';
import { rowOf, stretchesOf } from './tillFields';
import { parseTranscript } from './transcript';

const MISREAD_SHARE = 0.25;

function numberFormsOf({ layout: { rows }, numbers, date }: Receipt, receiptNo: string): NumberForm[] {
  const read = numbers.find(({ value }) => receiptNumberKey(value) === receiptNumberKey(receiptNo));
  // People leave out leading zeros.
  const number = compact(read && compact(read.value).length > compact(receiptNo).length ? read.value : receiptNo);
  if (number === '') return [];
  const readRow = read && rowOf(rows, read);
  const places = rows.flatMap(({ text }, row) =>
    row === (readRow ?? row)
      ? stretchesOf(text, number.length).map(({ start, code }) => ({ text, row, start, mistakes: distance(compact(code), number) }))
      : []
  );
  const place = best(places, ({ mistakes }) => -mistakes);
  const shape = shapeOf(number);
  if (!place || place.mistakes > MISREAD_SHARE * number.length) return read ? [{ shape, label: [], rowsBelowDate: null }] : [];
  const label = labelEnding(withoutDatesAndTimes(place.text).slice(0, place.start));
  return [{ shape, label, rowsBelowDate: date && place.row - rowOf(rows, date) }];
}

function dateFormOf({ layout: { rows }, date }: Receipt, purchaseDate: string): DateForm | null {
  const places = rows.flatMap(({ text }, row) =>
    datesIn(text).flatMap(({ start, meanings }) => {
      const orders = meanings.filter(({ value }) => value === purchaseDate).map(({ order }) => order);
      return orders.length > 0 ? [{ row, form: { orders, label: labelEnding(text.slice(0, start)) } }] : [];
    })
  );
  return best(places, ({ row }) => (date && row === rowOf(rows, date) ? 1 : 0))?.form ?? null;
}

/** What is kept of a receipt that a person vouched for, or null when it shows too little of the tenant's till. */
export function exampleOf(transcript: Transcript, { receiptNo, purchaseDate, shopper = [] }: Vouched): TillExample | null {
  const receipt = parseTranscript(transcript);
  const rows = shopRowsOf(receipt, shopperRows(shopper)).map(({ row: _, ...kept }) => kept);
  if (findMarks(receipt).includes('card_slip') || !rows.some(isTelling)) return null;
  return {
    rows,
    captions: captionsOn(receipt, shopRowsOf(receipt)),
    habits: habitsOf(receipt),
    numbers: numberFormsOf(receipt, receiptNo ?? ''),
    date: dateFormOf(receipt, purchaseDate),
  };
}
