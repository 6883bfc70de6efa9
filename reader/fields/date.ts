import type { DateOrder } from '../../domain/claims/till';
import { best, sum } from '../statistics';
import { datesIn, embedsDate, isoDate, type PrintedDate, timeIn } from './dateForms';
import type { ParsedField } from './parsedField';
import { regex } from './regex';
import { linesAt, type Row } from './rows';
import { mentionOf } from './spelling';
import { OTHER_DATE_LABELS, PURCHASE_DATE_LABELS, SECONDARY_DATE_LABELS } from './vocabulary/dates';

export interface ParsedDate extends ParsedField<string> {
  time: string | null;
  /** The month-first meaning, where a till that prints in the American style leaves both open. */
  alternative: string | null;
}

/** What is known of how the till prints its date. */
interface Expected {
  orders: DateOrder[];
  follows(textBefore: string): boolean;
}

export const mentionsPurchaseDate = mentionOf(PURCHASE_DATE_LABELS);
const mentionsSecondaryDate = mentionOf(SECONDARY_DATE_LABELS);
const mentionsOtherDate = mentionOf(OTHER_DATE_LABELS);

const WEIGHT = { printed: 1, label: 2, time: 2, timeNearby: 1, inCode: 2, repeated: 1, expected: 3, secondary: -1.5, partOfCode: -2.5 };
const MOST_DATES_IN_A_ROW = 2;
const LONG_CODE = /\d{6,}/g;

/** `s.d.` or `s/d`, Indonesian for "until". */
const PUNCTUATED_UNTIL = /\bS[./] ?D\b/;
const OPENS_WITH_UNTIL = /^ ?(?:S[./]? ?D|SAMPAI|HINGGA)/;
const DAY_NOT_MINUTES = /(?<![\d:])\d{1,2}/;
const MONTH_WORD = / ?[A-Z]{3,9}/;
/** The `1 AUG -` of `1 AUG - 31 AUG 2026`. */
const ENDS_IN_RANGE_START = regex`${DAY_NOT_MINUTES}${MONTH_WORD}? - ?$`;
const SLASHED_DATE = /\d\/\d+\/\d/;
const AMERICAN_DATE_AND_TIME = regex`${SLASHED_DATE}.*\d ?[AP]M`;

const YEAR = /20[23]\d/;
const MONTH = /0\d|1[0-2]/;
const DAY = /[0-3]\d/;
const RUNNING_NUMBER = /[./-]?\d{3}/;
const DATE_IN_CODE = regex`(${YEAR})(${MONTH})(${DAY})(?=${RUNNING_NUMBER})`;

/** An expiry, a deadline or a promotion's period. Its words may end the row above. */
function isOtherDate(rows: Row[], index: number, { start, end }: PrintedDate): boolean {
  const text = rows[index]?.text ?? '';
  const before = text.slice(0, start).replace(PUNCTUATED_UNTIL, 'SD');
  const above = (rows[index - 1]?.text ?? '').replace(PUNCTUATED_UNTIL, 'SD');
  const isRunOn = !timeIn(text) && !mentionsPurchaseDate(before) && !/\d{3}/.test(above) && mentionsOtherDate(above);
  const isRange = OPENS_WITH_UNTIL.test(text.slice(end)) || ENDS_IN_RANGE_START.test(before);
  return mentionsOtherDate(before) || isRunOn || (isRange && !timeIn(text));
}

function candidatesOn(rows: Row[], index: number, codes: string, expected?: Expected) {
  const row = rows[index];
  if (!row) return [];
  return datesIn(row.text)
    .slice(0, MOST_DATES_IN_A_ROW)
    .filter(date => expected?.follows(row.text.slice(0, date.start)) || !isOtherDate(rows, index, date))
    .map(({ meanings, start, end }) => {
      const [before, after] = [row.text.slice(0, start), row.text.slice(end)];
      const inOrder = meanings.filter(({ order }) => expected?.orders.includes(order));
      const values = (inOrder.length > 0 ? inOrder : meanings).map(meaning => meaning.value);
      const value = values.find(meaning => embedsDate(codes, meaning)) ?? values[0] ?? '';
      const ownTime = timeIn(after) ?? timeIn(before);
      const time = ownTime ?? timeIn(rows[index + 1]?.text ?? '') ?? timeIn(rows[index - 1]?.text ?? '');
      const score = sum([
        WEIGHT.printed,
        mentionsPurchaseDate(before) ? WEIGHT.label : 0,
        expected?.follows(before) ? WEIGHT.expected : 0,
        mentionsSecondaryDate(before) ? WEIGHT.secondary : 0,
        ownTime ? WEIGHT.time : time ? WEIGHT.timeNearby : 0,
        embedsDate(codes, value) ? WEIGHT.inCode : 0,
        !ownTime && (/\w[/-]$/.test(before) || /^[/-]\w/.test(after)) ? WEIGHT.partOfCode : 0,
      ]);
      const isAmerican = AMERICAN_DATE_AND_TIME.test(row.text) && !embedsDate(codes, value) && expected?.orders.length !== 1;
      const monthFirst = isoDate(value.slice(0, 4), value.slice(8), value.slice(5, 7));
      return { value, score, time, alternative: isAmerican ? monthFirst : null, lines: linesAt(row, start, end) };
    });
}

/** Where no date is legible, many receipt numbers still spell it out as YYYYMMDD. */
function dateInCode(rows: Row[]): ParsedDate | null {
  for (const row of rows) {
    const match = DATE_IN_CODE.exec(row.text);
    const value = match && isoDate(match[1] ?? '', match[2] ?? '', match[3] ?? '');
    if (value) return { value, confidence: 0.5, lines: linesAt(row, match.index, match.index + 8), time: null, alternative: null };
  }
  return null;
}

/** The purchase date: the one with a label, a time beside it, or its echo in a receipt number. */
export function findDate(rows: Row[], expected?: Expected): ParsedDate | null {
  const codes = rows.flatMap(({ text }) => text.match(LONG_CODE) ?? []).join(' ');
  const candidates = rows.flatMap((_, index) => candidatesOn(rows, index, codes, expected));
  const values = candidates.map(({ value }) => value);
  const isRepeated = (value: string) => values.indexOf(value) !== values.lastIndexOf(value);
  const winner = best(candidates, ({ value, score }) => score + (isRepeated(value) ? WEIGHT.repeated : 0));
  if (!winner) return dateInCode(rows);
  const { score, ...date } = winner;
  const isContested = date.alternative !== null || candidates.some(other => other.value !== date.value && other.score > score - 1);
  return { ...date, confidence: isContested ? 0.5 : score > WEIGHT.printed ? 0.95 : 0.7 };
}
