import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** Indonesia has no daylight saving, so fixed offsets are exact and avoid the phone's patchy time-zone support. */
export const TIME_ZONES = {
  'Asia/Jakarta': { offsetMinutes: 420, label: 'WIB' },
  'Asia/Pontianak': { offsetMinutes: 420, label: 'WIB' },
  'Asia/Makassar': { offsetMinutes: 480, label: 'WITA' },
  'Asia/Jayapura': { offsetMinutes: 540, label: 'WIT' },
} as const;
export type TimeZone = keyof typeof TIME_ZONES;
export const TIME_ZONE_NAMES = Object.keys(TIME_ZONES) as [TimeZone, ...TimeZone[]];

export const DEFAULT_PROGRAMME_ZONE: TimeZone = 'Asia/Jakarta';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** YYYY-MM-DD. Day.js's own `format` takes ten times as long, and most requests ask for today's date. */
const dateOf = (day: dayjs.Dayjs) => String(day.toDate().toJSON()).slice(0, 10);

export type Instant = Date | string | number;

/** What a clock on the wall in that zone shows, for reading fields and formatting. It is not the same instant. */
export const wallClock = (instant: Instant, zone: TimeZone) => dayjs.utc(instant).add(TIME_ZONES[zone].offsetMinutes, 'minute');

export const dateIn = (instant: Instant, zone: TimeZone) => dateOf(wallClock(instant, zone));

/** The instant at which a wall clock in that zone shows this date (YYYY-MM-DD) and time (HH:mm or HH:mm:ss). */
export const instantAt = (date: string, time: string, zone: TimeZone) =>
  dayjs.utc(`${date}T${time}`).subtract(TIME_ZONES[zone].offsetMinutes, 'minute').toDate();

export const addDays = (date: string, days: number) => dateOf(dayjs.utc(date).add(days, 'day'));

/** A day that the later month lacks becomes its last. */
export const addMonths = (date: string, months: number) => dateOf(dayjs.utc(date).add(months, 'month'));

export const lastDayOfMonth = (date: string) => dateOf(dayjs.utc(date).endOf('month'));

/** Day 0 is Sunday. */
export const weekdayOf = (date: string) => dayjs.utc(date).day();

export const daysBetween = (from: string, to: string) => dayjs.utc(to).diff(dayjs.utc(from), 'day');

export const addMs = (instant: Date, ms: number) => new Date(instant.getTime() + ms);
