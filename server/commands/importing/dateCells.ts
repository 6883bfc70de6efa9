import { z } from 'zod';
import { dateSchema } from '../../../domain/api/schemas';
import { addDays, dateIn, type TimeZone } from '../../../domain/common/time';
import { MONTH_NAMES } from '../../../reader/fields/vocabulary/dates';
import { Problem } from './problems';

export type DateOrder = 'day-first' | 'month-first';

export interface DateRules {
  /** Settles `01/02/2027`. */
  order?: DateOrder;
  /** A year of two digits is the last such year up to this one. */
  lastYear: number;
  /** For a cell that holds an instant. */
  timeZone: TimeZone;
}

const MONTHS = new Map(MONTH_NAMES.flatMap((names, index) => names.map(name => [name, String(index + 1)])));

const WEEKDAY = /^(SENIN|SELASA|RABU|KAMIS|JUM'?AT|SABTU|MINGGU|(MON|TUE|WED|THU|FRI|SAT|SUN)[A-Z]*)\b/;
const TIME = /[ T]\d\d?(:\d\d(:\d\d(\.\d+)?)?|(?<=\d[ T]\d\d?)\.\d\d(\.\d\d)?) ?([AP]M|WIB|WITA?)?$/;
const ORDINAL = /(?<=\d)(ST|ND|RD|TH)\b/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)$/;
/** Excel's count of days, from 1927 to 2173. Four digits would be a year. */
const SERIAL = /^\d{5}([.,]\d+)?$/;
const DAY_ZERO = '1899-12-30';
const INSTANT = z.regexes.datetime({ offset: true });

const partsOf = (cell: string): string[] =>
  cell
    .toUpperCase()
    .replace(WEEKDAY, '')
    .replace(TIME, '')
    .replace(ORDINAL, '')
    .replace(COMPACT, '$1 $2 $3')
    .match(/\d+|\p{L}+/gu) ?? [];

const isDayOrMonth = (part = '') => /^\d\d?$/.test(part);

/** The order that a date shows by itself: a day past the 12th does, and so do dots, which nobody writes with the month first. */
function orderOf(cell: string, [first, second] = partsOf(cell)): DateOrder | undefined {
  if (!isDayOrMonth(first) || !isDayOrMonth(second)) return undefined;
  if (Number(second) > 12) return 'month-first';
  return Number(first) > 12 || cell.includes(`${first}.${second}.`) ? 'day-first' : undefined;
}

/** Every order that some of these dates show. */
export const ordersIn = (cells: string[]) => [...new Set([...new Set(cells)].flatMap(cell => orderOf(cell) ?? []))];

function yearMonthDay(cell: string, fileOrder?: DateOrder): (string | undefined)[] {
  const parts = partsOf(cell);
  const [first = '', second = '', third] = parts;
  if (parts.length !== 3) return [];
  if (/^\d{4}$/.test(first)) return [first, MONTHS.get(second) ?? second, third];
  if (!isDayOrMonth(first)) return [third, MONTHS.get(first), second];
  if (!isDayOrMonth(second)) return [third, MONTHS.get(second), first];
  const order = Math.max(Number(first), Number(second)) > 12 ? orderOf(cell, parts) : fileOrder;
  if (!order && Number(first) !== Number(second))
    throw new Problem('could have the day or the month first; add --dates day-first or --dates month-first');
  return order === 'month-first' ? [third, first, second] : [third, second, first];
}

/** A date in any usual spelling, as YYYY-MM-DD. */
export function readDate(cell: string, { order, lastYear, timeZone }: DateRules): string {
  if (SERIAL.test(cell)) return addDays(DAY_ZERO, parseInt(cell, 10));
  if (INSTANT.test(cell)) return dateIn(cell, timeZone);
  const [year = '', month = '', day = ''] = yearMonthDay(cell, order);
  const fullYear = year.length === 2 ? lastYear - ((lastYear - Number(year)) % 100) : year;
  const date = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  if (!dateSchema.safeParse(date).success) throw new Problem('is not a date such as 31/12/2027 or 31 Des 2027');
  return date;
}
