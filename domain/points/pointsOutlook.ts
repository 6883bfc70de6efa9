import { addDays } from '../common/time';
import type { TierThresholds } from '../programme/limits';
import { EXPIRING_SOON_DAYS } from './points';
import { thresholdOf, type Tier, tierFor } from './tiers';

/** What ends with one day: points that can still be spent, and earnings that still count toward the tier. */
export type LotDay = [lastUsableOn: string, remaining: number, qualifying: number];

export interface ExpiryMonth {
  month: string;
  points: number;
  firstOn: string;
  lastOn: string;
}

export const monthOf = (date: string) => date.slice(0, 7);

// Each of the following takes the days in order, from today on.

export function expirySchedule(days: LotDay[]): ExpiryMonth[] {
  const months = new Map<string, ExpiryMonth>();
  for (const [on, remaining] of days) {
    if (remaining === 0) continue;
    const month = monthOf(on);
    const { points = 0, firstOn = on } = months.get(month) ?? {};
    months.set(month, { month, points: points + remaining, firstOn, lastOn: on });
  }
  return [...months.values()];
}

export function expiringSoon(days: LotDay[], today: string): { points: number; firstOn: string; lastOn: string } | null {
  const horizon = addDays(today, EXPIRING_SOON_DAYS);
  const soon = days.filter(([on, remaining]) => remaining > 0 && on <= horizon);
  const [firstOn] = soon[0] ?? [];
  const [lastOn] = soon[soon.length - 1] ?? [];
  return firstOn && lastOn ? { points: soon.reduce((sum, [, remaining]) => sum + remaining, 0), firstOn, lastOn } : null;
}

/** The first day on a lower tier if nothing more is earned. Null for the lowest tier. */
export function tierDrop(days: LotDay[], pointsEarned12m: number, thresholds: TierThresholds): { on: string; to: Tier } | null {
  const floor = thresholdOf(tierFor(pointsEarned12m, thresholds), thresholds);
  let left = pointsEarned12m;
  for (const [on, , qualifying] of days) {
    left -= qualifying;
    if (left < floor) return { on: addDays(on, 1), to: tierFor(left, thresholds) };
  }
  return null;
}
