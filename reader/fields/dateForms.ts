import { patternOf } from './spelling';
import { MONTH_NAMES } from './vocabulary/dates';

export interface PrintedDate {
  /** What it may mean, as YYYY-MM-DD, the Indonesian order first. */
  meanings: string[];
  start: number;
  end: number;
}

const [FIRST_YEAR, LAST_YEAR] = [2010, 2059];
const MONTHS = MONTH_NAMES.map(names => new RegExp(`^${patternOf(names)}$`));
const MONTH_NAME = `(${patternOf(MONTH_NAMES.flat())})`;
const SEPARATOR = ' ?[-/.,] ?';
const GAP = "[-/.,' ]{0,3}";
/** The space before a time is often lost. */
const END = '(?=$|\\D|\\d{1,2}[:.]\\d\\d|\\d\\d-?\\d\\d:?\\d\\d$)';
const YEAR = `(20\\d\\d(?!:\\d\\d(?!\\d))|\\d\\d(?![:.]\\d\\d(?![\\d:])|:\\d\\d:))`;

export function isoDate(yearText: string, monthText: string, dayText: string): string | null {
  const year = Number(yearText) + (yearText.length === 2 ? 2000 : 0);
  const month = /^\d+$/.test(monthText) ? Number(monthText) : MONTHS.findIndex(name => name.test(monthText)) + 1;
  const date = new Date(Date.UTC(year, month - 1, Number(dayText)));
  return year >= FIRST_YEAR && year <= LAST_YEAR && date.getUTCMonth() === month - 1 ? date.toISOString().slice(0, 10) : null;
}

/** Each form, with the orders in which its three parts may be year, month and day. */
const FORMS = [
  { source: `(?<!\\d|V\\.?)(20\\d\\d)${SEPARATOR}(\\d{1,2})${SEPARATOR}(\\d\\d|\\d(?!\\d))${END}`, orders: ['ymd'] },
  { source: `(?<!\\d)(20\\d\\d)${GAP}${MONTH_NAME}${GAP}(\\d\\d)(?![\\d:])`, orders: ['ymd'] },
  { source: `(\\d{1,2})(?:ST|ND|RD|TH)?${GAP}${MONTH_NAME}${GAP}${YEAR}${END}`, orders: ['dmy'] },
  { source: `${MONTH_NAME}${GAP}(\\d{1,2})(?:ST|ND|RD|TH)?${GAP}(20\\d\\d)${END}`, orders: ['mdy'] },
  { source: `(?<!\\d)(\\d{1,2})${SEPARATOR}(\\d{1,2})${SEPARATOR}(20\\d\\d)${END}`, orders: ['dmy', 'mdy'] },
  { source: `(?<!\\d|\\d[.,]|V\\.?)(\\d{1,2}) ?[-/] ?(\\d{1,2}) ?[-/] ?(\\d\\d)${END}`, orders: ['dmy', 'mdy', 'ymd'] },
  { source: `(?<!\\d|\\d[.,]|V\\.?)(\\d\\d|^\\d)${SEPARATOR}(\\d\\d)${SEPARATOR}(\\d\\d)${END}(?![.,]\\d{3})`, orders: ['dmy', 'ymd'] },
  // With a separator lost, only a time straight after it shows that the figures are a date.
  { source: `(?<!\\d)(\\d\\d)[-/. ]?(\\d\\d)[-/. ]?(20\\d\\d|\\d\\d)(?=[- ]{1,3}\\d\\d:\\d\\d|\\d\\d:?\\d\\d:\\d\\d$)`, orders: ['dmy'] },
].map(({ source, orders }) => ({ pattern: new RegExp(source, 'g'), orders }));

const COULD_HOLD_DATE = new RegExp(`\\d.*[-/.:].*[-/.:].*\\d|\\d\\d:\\d|${MONTH_NAME}`);

/** Puts back zeros and ones that were read as letters between digits and separators. */
const withDigits = (text: string) =>
  text.replace(/(?<![A-Z])[OIL](?=\d|[-/.]\d)|(?<=\d)[OIL](?![A-Z])/g, letter => (letter === 'O' ? '0' : '1'));

/** The dates in a row's text. */
export function datesIn(rowText: string): PrintedDate[] {
  if (!COULD_HOLD_DATE.test(rowText)) return [];
  const text = withDigits(rowText);
  const dates: PrintedDate[] = [];
  for (const { pattern, orders } of FORMS) {
    for (const match of text.matchAll(pattern)) {
      const [start, end] = [match.index, match.index + match[0].length];
      const meanings = orders.flatMap(order => {
        const part = (name: string) => match[order.indexOf(name) + 1] ?? '';
        return isoDate(part('y'), part('m'), part('d')) ?? [];
      });
      if (meanings.length > 0 && dates.every(other => other.end <= start || other.start >= end)) dates.push({ meanings, start, end });
    }
  }
  return dates.sort((a, b) => a.start - b.start);
}

/** Indonesian also writes a time with dots, which is told from an amount by the date or word before it. */
const DOTTED_TIME = /(?<=(?:^|JAM|PUKUL|WAKTU|TIME)[ ,:|(-]{0,4})([01]\d|2[0-3])\.([0-5]\d)(?:\.([0-5]\d))?(?![\d.,])/;

/** The first time of day in a text, as HH:mm or HH:mm:ss. */
export function timeIn(text: string): string | null {
  const [, hours, minutes, seconds, half] =
    /([01]\d|2[0-3]|\d) ?: ?([0-5]\d)(?::([0-5]\d))? ?([AP]M)?/.exec(text) ?? DOTTED_TIME.exec(text) ?? [];
  if (!hours) return null;
  const hour = half && Number(hours) <= 12 ? (Number(hours) % 12) + (half === 'PM' ? 12 : 0) : Number(hours);
  return [String(hour).padStart(2, '0'), minutes, seconds].filter(Boolean).join(':');
}

/** Whether a code such as a receipt number has this date packed into it. */
export function embedsDate(code: string, date: string): boolean {
  const [year, month, day] = [date.slice(2, 4), date.slice(5, 7), date.slice(8)];
  return [year + month + day, day + month + year, `${day}${month}20${year}`].some(packed => code.includes(packed));
}
