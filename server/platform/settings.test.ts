import { DEFAULT_LIMITS } from '../../domain/programme/limits';
import { programmeFrom } from './context/programme';
import { parseSettings } from './settings';

test("the limits are the specification's by default", () => {
  expect(programmeFrom(parseSettings({ CLAIMS_PER_DAY: '' }), false).limits).toEqual(DEFAULT_LIMITS);
  expect(DEFAULT_LIMITS).toEqual({
    rupiahPerPoint: 10_000,
    minTotalIdr: 50_000,
    claimWindowDays: 7,
    claimsPerDay: 10,
    reviewDays: 3,
    pointLifeMonths: 12,
    tierThresholds: { gold: 1_000, platinum: 5_000 },
  });
});

test.each([
  [{ GOLD_POINTS: '2.000' }, /^GOLD_POINTS must be a whole number .* without dots or commas\.$/],
  [{ MIN_TOTAL_IDR: 'Rp50,000' }, /^MIN_TOTAL_IDR must be a whole number .* without dots or commas\.$/],
  [{ CLAIM_WINDOW_DAYS: '0' }, /^CLAIM_WINDOW_DAYS must be a whole number from 1 to 90\.$/],
  [{ POINT_LIFE_MONTHS: '-1' }, /^POINT_LIFE_MONTHS must be a whole number/],
  [{ RUPIAH_PER_POINT: '100000' }, /^MIN_TOTAL_IDR must be at least RUPIAH_PER_POINT/],
  [{ MIN_TOTAL_IDR: '20000000' }, /^REVIEW_CEILING_IDR must be at least MIN_TOTAL_IDR/],
  [{ GOLD_POINTS: '5000' }, /^PLATINUM_POINTS must be more than GOLD_POINTS/],
  [{ SMS_COUNTRIES: 'ID,+65' }, /^SMS_COUNTRIES must be two-letter country codes/],
])('%j is refused by its name', (variables, message) => {
  expect(() => parseSettings(variables)).toThrow(message);
});
