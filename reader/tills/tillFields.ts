// Reads the number and the date again, knowing where the till prints them. The total is left alone.
import { receiptNumberKey } from '../../domain/claims/receiptNumber';
import type { NumberForm, TillExample } from '../../domain/claims/till';
import { findDate } from '../fields/date';
import { withoutDatesAndTimes } from '../fields/dateForms';
import type { ParsedField } from '../fields/parsedField';
import type { Receipt } from '../fields/receipt';
import { linesAt, type Row } from '../fields/rows';
import { compact } from '../fields/spelling';
import { isSameLabel, labelEnding } from './labels';
import { outlineOf, prefixOf, settle, shapeOf } from './shapes';

type Forms = Pick<TillExample, 'numbers' | 'date'>;

const AT_TILL_CONFIDENCE = 0.95;
/** A shape this long with letters of its own is nothing else on the paper. */
const UNMISTAKABLE = /^(?=.*[A-Z].*[A-Z])(?=.*###).{8}|^(?=.*[A-Z])(?=.*###).{10}/;
const SHORTEST_UNLABELLED = 4;

export const rowOf = (rows: Row[], field: ParsedField<string>) =>
  rows.findIndex(({ lines }) => lines.some(line => field.lines.includes(line)));

/** Each stretch of a text with this many letters and digits that neither starts nor ends inside a figure. */
export function stretchesOf(text: string, length: number): { start: number; code: string }[] {
  const stretch = new RegExp(String.raw`(?<!\d)(?=([A-Z\d](?:[ /._:-]{0,2}[A-Z\d]){${length - 1}})(?![.,]?\d))`, 'g');
  return [...withoutDatesAndTimes(text).matchAll(stretch)].map(({ index, 1: code = '' }) => ({ start: index, code }));
}

/** Codes of the form's shape that stand in its place, whether or not the usual rules know their label. */
function numbersInPlace({ layout: { rows }, date }: Receipt, { label, rowsBelowDate, shape }: NumberForm): ParsedField<string>[] {
  const expectedRow = date && rowsBelowDate !== null && shape.length >= SHORTEST_UNLABELLED ? rowOf(rows, date) + rowsBelowDate : null;
  return rows.flatMap((row, index) =>
    stretchesOf(row.text, shape.length).flatMap(({ start, code }) => {
      const value = settle(code, shape);
      if (!value) return [];
      const printedLabel = labelEnding(withoutDatesAndTimes(row.text).slice(0, start));
      const isInPlace = label.length > 0 ? isSameLabel(label, printedLabel) : printedLabel.length === 0 && index === expectedRow;
      const lines = linesAt(row, start, start + code.length);
      return isInPlace || UNMISTAKABLE.test(shape) ? [{ value, lines, confidence: AT_TILL_CONFIDENCE }] : [];
    })
  );
}

/** The number in the form's shape, with any letters that its start has lost. */
function inShape(number: string, { shape }: NumberForm): string | null {
  const lost = prefixOf(shape).slice(0, Math.max(0, shape.length - compact(number).length));
  return settle(lost + number, shape);
}

export const hasTillsNumber = ({ numbers }: Receipt, till: Forms) =>
  till.numbers.length === 0 ||
  numbers.some(({ value }) => till.numbers.some(form => inShape(value, form) || outlineOf(shapeOf(value)) === outlineOf(form.shape)));

const digitPlaces = (number: string) => shapeOf(number).replace(/[A-Z]/g, '@');

function numbersAt(receipt: Receipt, forms: NumberForm[]): ParsedField<string>[] {
  const read = receipt.numbers.map(number => ({ number, settled: forms.flatMap(form => inShape(number.value, form) ?? []) }));
  const numbers = [
    ...forms.flatMap(form => numbersInPlace(receipt, form)),
    ...read.flatMap(({ number, settled }) => settled.map(value => ({ ...number, value }))),
    // The shape settles a letter against a digit. One letter for another may be the shop's second register.
    ...read.flatMap(({ number, settled }) =>
      settled.every(value => digitPlaces(value).endsWith(digitPlaces(number.value))) ? [number] : []
    ),
  ];
  const keys = numbers.map(({ value }) => receiptNumberKey(value));
  return numbers.filter(({ value }, index) => keys.indexOf(receiptNumberKey(value)) === index);
}

export function readAtTill(receipt: Receipt, { numbers, date: form }: Forms): Receipt {
  const expected = form && { orders: form.orders, follows: (before: string) => isSameLabel(form.label, labelEnding(before)) };
  const dated = { ...receipt, date: expected ? findDate(receipt.layout.rows, expected) : receipt.date };
  return { ...dated, numbers: numbersAt(dated, numbers) };
}
