import type { DateOrder } from '../../domain/claims/till';
import { anyOf, everywhere, regex } from './regex';
import { patternOf } from './spelling';
import { MONTH_NAMES } from './vocabulary/dates';
import { HOURS_AND_MINUTES, NO_DIGIT_BEFORE, NO_LETTER_AFTER, NO_LETTER_BEFORE } from './vocabulary/patterns';

export interface PrintedDate {
  /** What it may mean, as YYYY-MM-DD, the Indonesian order first. */
  meanings: { value: string; order: DateOrder }[];
  start: number;
  end: number;
}

const [FIRST_YEAR, LAST_YEAR] = [2010, 2059];
const MONTHS = MONTH_NAMES.map(names => regex`^${patternOf(names)}$`);

export function isoDate(yearText: string, monthText: string, dayText: string): string | null {
  const year = Number(yearText) + (yearText.length === 2 ? 2000 : 0);
  const month = /^\d+$/.test(monthText) ? Number(monthText) : MONTHS.findIndex(name => name.test(monthText)) + 1;
  const date = new Date(Date.UTC(year, month - 1, Number(dayText)));
  return year >= FIRST_YEAR && year <= LAST_YEAR && date.getUTCMonth() === month - 1 ? date.toISOString().slice(0, 10) : null;
}

const FULL_YEAR = /20\d\d/;
const TWO_DIGITS = /\d\d/;
const DAY_OR_MONTH = /\d{1,2}/;
const MONTH_NAME = patternOf(MONTH_NAMES.flat());
const ORDINAL = /ST|ND|RD|TH/;
/** One digit alone counts only where no other follows it. */
const LAST_DAY = /\d\d|\d(?!\d)/;
/** One digit alone counts only where it opens the row. */
const FIRST_DAY = /\d\d|^\d/;
/** After `14 AUG`, the `20` of `20:15` is an hour. */
const FULL_YEAR_NOT_TIME = regex`${FULL_YEAR}(?!:\d\d(?!\d))`;
const REST_OF_TIME = /[:.]\d\d(?![\d:])|:\d\d:/;
const YEAR_NOT_TIME = anyOf(FULL_YEAR_NOT_TIME, regex`${TWO_DIGITS}(?!${REST_OF_TIME})`);

const SEPARATOR = / ?[-/.,] ?/;
const DASH_OR_SLASH = / ?[-/] ?/;
const SEPARATOR_OR_NONE = /[-/. ]?/;
/** Around a month's name. */
const GAP = /[-/.,' ]{0,3}/;

const VERSION_PREFIX = /V\.?/;
const NOT_IN_VERSION = regex`(?<!\d|${VERSION_PREFIX})`;
const NOT_IN_AMOUNT_OR_VERSION = regex`(?<!\d|\d[.,]|${VERSION_PREFIX})`;
const NO_THOUSANDS_AFTER = /(?![.,]\d{3})/;
const NO_TIME_AFTER = /(?![\d:])/;
const TIME_START = /\d{1,2}[:.]\d\d/;
const TIME_WITH_COLONS_LOST = /\d\d-?\d\d:?\d\d$/;
/** The space before a time is often lost. */
const END = regex`(?=$|\D|${TIME_START}|${TIME_WITH_COLONS_LOST})`;
/** The next label's first letter may be read as a digit. */
const END_AFTER_FULL_YEAR = anyOf(END, /(?=\d[#A-Z])/);
const TIME_ENDING_ROW = /\d\d:?\d\d:\d\d$/;
const TIME_AFTER = regex`(?=[- ]{1,3}${HOURS_AND_MINUTES}|${TIME_ENDING_ROW})`;
const ONE_SEPARATOR_AFTER = /(?=\d\d ?\d*[-/]\d)/;
const DATE_WORD = /TANGGAL|TGL|DATE/;
const AFTER_TIME_OR_LABEL = regex`(?<=${HOURS_AND_MINUTES}[^#:]* )${ONE_SEPARATOR_AFTER}|(?<=${DATE_WORD}\W*)`;

/** Captures a date's three parts. */
const threeParts = (first: RegExp, second: RegExp, third: RegExp, between: RegExp) =>
  regex`(${first})${between}(${second})${between}(${third})`;

/** Each form, with the orders in which its three parts may be year, month and day. */
const FORMS: { form: RegExp; orders: DateOrder[] }[] = [
  // 2026-08-14
  { form: regex`${NOT_IN_VERSION}${threeParts(FULL_YEAR, DAY_OR_MONTH, LAST_DAY, SEPARATOR)}${END}`, orders: ['ymd'] },
  // 2026 AUG 14
  { form: regex`${NO_DIGIT_BEFORE}${threeParts(FULL_YEAR, MONTH_NAME, TWO_DIGITS, GAP)}${NO_TIME_AFTER}`, orders: ['ymd'] },
  // 14TH AUG 26
  { form: regex`(${DAY_OR_MONTH})${ORDINAL}?${GAP}(${MONTH_NAME})${GAP}(${YEAR_NOT_TIME})${END}`, orders: ['dmy'] },
  // AUG 14TH, 2026
  { form: regex`(${MONTH_NAME})${GAP}(${DAY_OR_MONTH})${ORDINAL}?${GAP}(${FULL_YEAR})${END}`, orders: ['mdy'] },
  // 14.8.2026
  {
    form: regex`${NO_DIGIT_BEFORE}${threeParts(DAY_OR_MONTH, DAY_OR_MONTH, FULL_YEAR, SEPARATOR)}${END_AFTER_FULL_YEAR}`,
    orders: ['dmy', 'mdy'],
  },
  // 14/8/26
  {
    form: regex`${NOT_IN_AMOUNT_OR_VERSION}${threeParts(DAY_OR_MONTH, DAY_OR_MONTH, TWO_DIGITS, DASH_OR_SLASH)}${END}`,
    orders: ['dmy', 'mdy', 'ymd'],
  },
  // 14.08.26
  {
    form: regex`${NOT_IN_AMOUNT_OR_VERSION}${threeParts(FIRST_DAY, TWO_DIGITS, TWO_DIGITS, SEPARATOR)}${END}${NO_THOUSANDS_AFTER}`,
    orders: ['dmy', 'ymd'],
  },
  // 1408.26 10:15. With a separator lost, only a time straight after it shows that the figures are a date.
  {
    form: regex`${NO_DIGIT_BEFORE}${threeParts(TWO_DIGITS, TWO_DIGITS, anyOf(FULL_YEAR, TWO_DIGITS), SEPARATOR_OR_NONE)}${TIME_AFTER}`,
    orders: ['dmy'],
  },
  // 10:15 1408-26 or TGL 14/082026, where a time or a label before it does.
  {
    form: regex`${AFTER_TIME_OR_LABEL}${threeParts(TWO_DIGITS, TWO_DIGITS, anyOf(FULL_YEAR, TWO_DIGITS), /[-/ ]?/)}(?!\S)`,
    orders: ['dmy'],
  },
];
const PATTERNS = FORMS.map(({ form, orders }) => ({ pattern: everywhere(form), orders }));

const TWO_SEPARATORS_AMONG_DIGITS = /\d.*[-/.:].*[-/.:].*\d/;
const PART_OF_TIME = /\d\d:\d/;
const COULD_HOLD_DATE = anyOf(TWO_SEPARATORS_AMONG_DIGITS, PART_OF_TIME, MONTH_NAME, DATE_WORD);

const ZERO_OR_ONE_AS_LETTER = /[OIL]/;
const LETTER_BEFORE_DIGIT = regex`${NO_LETTER_BEFORE}${ZERO_OR_ONE_AS_LETTER}(?=\d|[-/.]\d)`;
const LETTER_AFTER_DIGIT = regex`(?<=\d)${ZERO_OR_ONE_AS_LETTER}${NO_LETTER_AFTER}`;
const MISREAD_DIGITS = everywhere(anyOf(LETTER_BEFORE_DIGIT, LETTER_AFTER_DIGIT));

/** Puts back zeros and ones that were read as letters between digits and separators. */
const withDigits = (text: string) => text.replace(MISREAD_DIGITS, letter => (letter === 'O' ? '0' : '1'));

/** The dates in a row's text. */
export function datesIn(rowText: string): PrintedDate[] {
  if (!COULD_HOLD_DATE.test(rowText)) return [];
  const text = withDigits(rowText);
  const dates: PrintedDate[] = [];
  for (const { pattern, orders } of PATTERNS) {
    for (const match of text.matchAll(pattern)) {
      const [start, end] = [match.index, match.index + match[0].length];
      const meanings = orders.flatMap(order => {
        const part = (name: string) => match[order.indexOf(name) + 1] ?? '';
        const value = isoDate(part('y'), part('m'), part('d'));
        return value ? [{ value, order }] : [];
      });
      if (meanings.length > 0 && dates.every(other => other.end <= start || other.start >= end)) dates.push({ meanings, start, end });
    }
  }
  return dates.sort((a, b) => a.start - b.start);
}

const HOUR = /[01]\d|2[0-3]/;
const MINUTE = /[0-5]\d/;
const SECOND = MINUTE;
const HALF_OF_DAY = /[AP]M/;
/** Not the misread O of `NO:12345`. */
const ONE_DIGIT_HOUR = /[1-9]|(?<![A-Z])0/;
const COLON_TIME = regex`(${HOUR}|${ONE_DIGIT_HOUR}) ?: ?(${MINUTE})(?::(${SECOND}))? ?(${HALF_OF_DAY})?`;

const TIME_WORD = /JAM|PUKUL|WAKTU|TIME/;
const AT_START_OR_AFTER_TIME_WORD = regex`(?<=(?:^|${TIME_WORD})[ ,:|(-]{0,4})`;
const FIGURE_END = /(?![\d.,])/;
/** Indonesian also writes a time with dots, which is told from an amount by the date or word before it. */
const DOTTED_TIME = regex`${AT_START_OR_AFTER_TIME_WORD}(${HOUR})\.(${MINUTE})(?:\.(${SECOND}))?${FIGURE_END}`;

/** The first time of day in a text, as HH:mm or HH:mm:ss. */
export function timeIn(text: string): string | null {
  const [, hours, minutes, seconds, half] = COLON_TIME.exec(text) ?? DOTTED_TIME.exec(text) ?? [];
  if (!hours) return null;
  const hour = half && Number(hours) <= 12 ? (Number(hours) % 12) + (half === 'PM' ? 12 : 0) : Number(hours);
  return [String(hour).padStart(2, '0'), minutes, seconds].filter(Boolean).join(':');
}

const WHOLE_TIMES = everywhere(regex`${NO_DIGIT_BEFORE}${COLON_TIME}(?!\d)`);

/** The text with a bar for each character of a date or a time, so that the rest keeps its place. */
export function withoutDatesAndTimes(text: string): string {
  const undated = datesIn(text).reduce((rest, { start, end }) => rest.slice(0, start).padEnd(end, '|') + rest.slice(end), text);
  return undated.replace(WHOLE_TIMES, time => '|'.repeat(time.length));
}

/** Whether a code such as a receipt number has this date packed into it. */
export function embedsDate(code: string, date: string): boolean {
  const [year, month, day] = [date.slice(2, 4), date.slice(5, 7), date.slice(8)];
  return [year + month + day, day + month + year, `${day}${month}20${year}`].some(packed => code.includes(packed));
}
