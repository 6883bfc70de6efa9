import dayjs, { type Dayjs } from 'dayjs';
import 'dayjs/locale/id';
import type { Language } from '../domain/common/language';
import { groupDigits } from '../domain/common/money';
import { dateIn, type Instant, TIME_ZONES, type TimeZone, wallClock } from '../domain/common/time';

const DAY = 'D MMM YYYY';
const A_SUNDAY = '2023-01-01';
const UNITS = {
  day: { en: (count: number) => (count === 1 ? 'day' : 'days'), id: () => 'hari' },
  month: { en: (count: number) => (count === 1 ? 'month' : 'months'), id: () => 'bulan' },
};

// Hermes has only part of Intl, so nothing here uses it.
function formatsFor(language: Language) {
  const clock = language === 'id' ? 'HH.mm' : 'HH:mm';
  const write = (moment: Dayjs, pattern: string) => moment.locale(language).format(pattern);
  const inZone = (instant: Instant, zone: TimeZone, pattern: string) => write(wallClock(instant, zone), pattern);
  const labelled = (instant: Instant, zone: TimeZone, pattern: string) => `${inZone(instant, zone, pattern)} ${TIME_ZONES[zone].label}`;
  const count = (value: number) => (language === 'id' ? groupDigits(value) : groupDigits(value).replace(/\./g, ','));
  const span = (unit: keyof typeof UNITS) => (value: number) => `${count(value)} ${UNITS[unit][language](value)}`;
  return {
    count,
    /** `A, B and C`. */
    list: (items: string[]) => [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(language === 'id' ? ' dan ' : ' and '),
    /** `1.5` or `1,5`. */
    decimal: (value: number) => (language === 'id' ? String(value).replace('.', ',') : String(value)),
    /** `1 day` or `7 days`. */
    days: span('day'),
    months: span('month'),
    /** `+23` or `−300`. */
    signed: (value: number) => `${value < 0 ? '−' : value > 0 ? '+' : ''}${count(Math.abs(value))}`,
    /** A YYYY-MM-DD date as `5 Jan 2027`, or in another dayjs pattern. */
    date: (date: string, pattern = DAY) => write(dayjs.utc(date), pattern),
    /** `5 Jan 2027 – 9 Feb 2027`, or one date when they are the same. */
    dates: ({ from, to }: { from: string; to: string }) => [...new Set([from, to])].map(date => write(dayjs.utc(date), DAY)).join(' – '),
    /** YYYY-MM or YYYY-MM-DD as `January 2027`. */
    month: (date: string) => write(dayjs.utc(`${date.slice(0, 7)}-01`), 'MMMM YYYY'),
    /** Day 0 is Sunday. */
    weekday: (day: number, pattern: 'dddd' | 'ddd' = 'dddd') => write(dayjs.utc(A_SUNDAY).add(day, 'day'), pattern),
    /** An HH:mm time as the language writes it. */
    clock: (time: string) => write(dayjs.utc(`${A_SUNDAY}T${time}`), clock),
    dateIn: (instant: Instant, zone: TimeZone, pattern = DAY) => inZone(instant, zone, pattern),
    /** `14:05 WIB`. */
    time: (instant: Instant, zone: TimeZone) => labelled(instant, zone, clock),
    /** `5 Jan 2027, 14:05 WIB`. */
    dateTime: (instant: Instant, zone: TimeZone) => labelled(instant, zone, `${DAY}, ${clock}`),
    /** `5 Jan 2027, 14:00 – 16:00 WIB`, with both dates when they differ. */
    range: (from: Instant, to: Instant, zone: TimeZone) =>
      `${inZone(from, zone, `${DAY}, ${clock}`)} – ${labelled(to, zone, dateIn(from, zone) === dateIn(to, zone) ? clock : `${DAY}, ${clock}`)}`,
    /** By the device's own clock, for things that happened on the device. */
    deviceTime: (instant: Instant) => write(dayjs(instant), `D MMM, ${clock}`),
  };
}

export type Formats = ReturnType<typeof formatsFor>;
export const FORMATS: Record<Language, Formats> = { en: formatsFor('en'), id: formatsFor('id') };
