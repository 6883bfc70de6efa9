import type { TimeZone } from '../../../domain/common/time';
import type { Limits } from '../../../domain/programme/limits';
import type { Settings } from '../settings';

export interface Programme {
  /** Decides the day for the daily claim limit, point expiry and the nightly run. */
  timeZone: TimeZone;
  limits: Limits;
  /** A receipt above this always goes to staff. Members are not told of it. */
  reviewCeilingIdr: number;
  isDemo: boolean;
}

export const programmeFrom = (settings: Settings, isDemo: boolean): Programme => ({
  timeZone: settings.PROGRAMME_TIME_ZONE,
  limits: {
    rupiahPerPoint: settings.RUPIAH_PER_POINT,
    minTotalIdr: settings.MIN_TOTAL_IDR,
    claimWindowDays: settings.CLAIM_WINDOW_DAYS,
    reviewDays: settings.REVIEW_DAYS,
    claimsPerDay: settings.CLAIMS_PER_DAY,
    pointLifeMonths: settings.POINT_LIFE_MONTHS,
    tierThresholds: { gold: settings.GOLD_POINTS, platinum: settings.PLATINUM_POINTS },
  },
  reviewCeilingIdr: settings.REVIEW_CEILING_IDR,
  isDemo,
});
