import { type Instant, type TimeZone, wallClock } from '../common/time';
import { type DayHours, type Hours, WEEKDAYS } from './tenant';

export type OpeningStatus =
  | { isOpen: true; /** Null when it stays open round the clock. */ closesAt: string | null }
  | { isOpen: false; /** Null when it has no hours at all. */ opens: { inDays: number; weekday: number; at: string } | null };

export const hoursOn = (hours: Hours, weekday: number): DayHours => hours[WEEKDAYS[(weekday + 7) % 7] ?? '0'] ?? 'closed';

/** Equal times mean 24 hours. */
const endsNextDay = ({ open, close }: Exclude<DayHours, 'closed'>) => close <= open;

export function openingStatus(hours: Hours, zone: TimeZone, now: Instant): OpeningStatus {
  const clock = wallClock(now, zone);
  const [today, time] = [clock.day(), clock.format('HH:mm')];
  const [before, current, next] = [hoursOn(hours, today - 1), hoursOn(hours, today), hoursOn(hours, today + 1)];
  const openUntil = (close: string, following: DayHours): OpeningStatus => ({
    isOpen: true,
    closesAt: following !== 'closed' && following.open === close ? null : close,
  });

  if (current !== 'closed' && time >= current.open) {
    if (endsNextDay(current)) return openUntil(current.close, next);
    if (time < current.close) return openUntil(current.close, 'closed');
  }
  if (before !== 'closed' && endsNextDay(before) && time < before.close) return openUntil(before.close, current);

  for (let inDays = 0; inDays <= 7; inDays++) {
    const day = hoursOn(hours, today + inDays);
    if (day !== 'closed' && (inDays > 0 || time < day.open)) {
      return { isOpen: false, opens: { inDays, weekday: (today + inDays) % 7, at: day.open } };
    }
  }
  return { isOpen: false, opens: null };
}

const TYPED_TIME = /^(\d{1,2})(?:[:.,]?(\d\d)(?:[:.]00)?)?\s*(?:([ap])\.?m\.?)?$/i;

/** HH:mm from a time as people and spreadsheets write it (`10.00`, `9`, `0930`, `10:00:00 PM`, `24.00`), or null. */
export function parseClockTime(typed: string): string | null {
  const [, hourText, minutes = '00', half] = TYPED_TIME.exec(typed.trim()) ?? [];
  const hour = Number(hourText);
  const isHourValid = half ? hour >= 1 && hour <= 12 : hour < 24 || (hour === 24 && minutes === '00');
  if (!isHourValid || minutes > '59') return null;
  const hourOfDay = half ? (hour % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : hour % 24;
  return `${String(hourOfDay).padStart(2, '0')}:${minutes}`;
}
