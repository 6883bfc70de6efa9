import type { AllowanceRule } from '../../../domain/claims/allowance';
import type { TimeZone } from '../../../domain/common/time';
import type { SoloLimits } from '../../../domain/members/confirmation';
import type { Limits } from '../../../domain/programme/limits';
import type { Settings } from '../settings';

export interface Programme {
  /** Decides the day for the daily claim limit, point expiry and the nightly run. */
  timeZone: TimeZone;
  limits: Limits;
  /** A receipt above this always goes to staff. Members are not told of it. */
  reviewCeilingIdr: number;
  allowance: AllowanceRule;
  /** The share of automatic approvals that staff are asked to confirm. */
  spotCheckPercent: number;
  photoDays: Record<'refused' | 'rejected' | 'approved', number>;
  correctionsPerClaim: number;
  soloLimits: SoloLimits;
  /** Where codes are sent by SMS, how many in a day, and the share of those that is kept for existing members. */
  sms: { countries: string[]; perDay: number; memberPercent: number };
  /** What the books count a point as worth. */
  pointValueIdr: number;
  /** Holds the operator's privacy notice, terms and deletion page. */
  pagesDir: string;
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
  allowance: {
    firstIdr: settings.ALLOWANCE_FIRST_IDR,
    maxIdr: settings.ALLOWANCE_MAX_IDR,
    perReceiptIdr: settings.ALLOWANCE_PER_RECEIPT_IDR,
    days: settings.ALLOWANCE_DAYS,
    vouchedMonths: settings.ALLOWANCE_VOUCHED_MONTHS,
  },
  spotCheckPercent: settings.SPOT_CHECK_PERCENT,
  photoDays: { refused: settings.REFUSED_PHOTO_DAYS, rejected: settings.REJECTED_PHOTO_DAYS, approved: settings.APPROVED_PHOTO_DAYS },
  correctionsPerClaim: settings.CORRECTIONS_PER_CLAIM,
  soloLimits: { pointsPerPerson: settings.SOLO_POINTS_PER_PERSON, days: settings.SOLO_DAYS, pointsPerDay: settings.SOLO_POINTS_PER_DAY },
  sms: { countries: settings.SMS_COUNTRIES, perDay: settings.SMS_PER_DAY, memberPercent: settings.SMS_MEMBER_PERCENT },
  pointValueIdr: settings.POINT_VALUE_IDR,
  pagesDir: settings.PAGES_DIR,
  isDemo,
});
