import { parseClockTime } from '../../../domain/malls/openingHours';
import type { DayHours } from '../../../domain/malls/tenant';
import { AND_HOLIDAYS, daysIn, EVERY_DAY, UNTIL } from './dayCells';

export interface HoursRule {
  days: string;
  hours: DayHours;
}

export const ZONE = /(?<![a-z])(?:WIB|WITA|WIT)\b/gi;

const TIME = String.raw`\d{1,4}(?:[:.,]\d\d?){0,2}(?: ?[ap]\.?m\b\.?)?`;
const CLOSED = String.raw`\b(?:closed|close|tutup|libur|off)\b`;
const ALL_DAY = String.raw`\b24 ?(?:jam|hours|hrs|h)\b|\b24/7`;
const ANY_HOURS = new RegExp(`(${TIME} *- *${TIME}|${CLOSED}|${ALL_DAY})`, 'i');
const HOLIDAYS_BEFORE_HOURS = new RegExp(`${AND_HOLIDAYS.source}(?=[ :]*(?:\\d|${CLOSED})|\\))`, 'gi');

/** A number cell drops the zero of 21.30. Any other single decimal may be a fraction of an hour. */
const timeOf = (text: string) => parseClockTime(text.trim().replace(/^[1-9]\d?[.,]3$/, '$&0'));

function hoursOf(text: string): DayHours | undefined {
  const [from = '', to] = text.split('-').map(part => part.trim());
  if (to === undefined) return text.startsWith('24') ? { open: '00:00', close: '00:00' } : 'closed';
  const [open, close] = [timeOf(from), timeOf(to)];
  if (!open || !close) return undefined;
  // `10.00-10.00` and `9-5` more likely end that evening than the next morning.
  const mayLackPm = close <= open && open < '13:00' && !/m/i.test(to) && (close >= '06:00' || /^[1-9]$/.test(to));
  return mayLackPm ? undefined : { open, close };
}

/** The days of each of the hours, from the texts around them: all after, or else before, where only the first may have none. */
function daysOfEach(hours: DayHours[], around: string[]): string[] | undefined {
  const [before, last] = [around.slice(0, -1), around.at(-1)];
  if (!around[0] && around.slice(1).every(Boolean)) return around.slice(1);
  const endsOnClosedDays = last && hours.at(-1) === 'closed' && !before.at(-1);
  if (endsOnClosedDays) before.splice(-1, 1, last);
  else if (last) return undefined;
  const [first, ...rest] = before;
  const isFirstClear = first || hours[0] !== 'closed' || rest.length === 0;
  return isFirstClear && rest.every(Boolean) ? [first || EVERY_DAY, ...rest] : undefined;
}

/** The rules of `10.00 – 22.00 WIB`, `24 jam` or `Senin-Sabtu 10-22, Minggu tutup`, or nothing unless every word is understood. */
export function rulesIn(cell: string): HoursRule[] | undefined {
  const parts = cell.normalize('NFKC').replace(ZONE, '').replace(UNTIL, '-').replace(HOLIDAYS_BEFORE_HOURS, '').split(ANY_HOURS);
  const hours = parts.filter((_, index) => index % 2 === 1).map(hoursOf);
  const around = parts.filter((_, index) => index % 2 === 0).map(daysIn);
  if (hours.length === 0 || !hours.every(value => value !== undefined) || !around.every(days => days !== undefined)) return undefined;
  const days = daysOfEach(hours, around);
  return days && hours.map((value, index) => ({ days: days[index] ?? '', hours: value }));
}
