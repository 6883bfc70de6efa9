import { DEFAULT_LIMITS } from '../programme/limits';
import { earningOf, spendingFor } from './earning';

test.each([
  [235_000, 10_000, 23],
  [59_999, 10_000, 5],
  [60_000, 10_000, 6],
  [235_000, 25_000, 9],
])('Rp%i at Rp%i a point earns %i base points, which count toward the tier', (amountIdr, rupiahPerPoint, points) => {
  const awards = [{ kind: 'base', points, countsForTier: true }];
  expect(earningOf({ amountIdr, rupiahPerPoint })).toEqual({ awards, points, tierPoints: points });
});

test('the spending for some points is never under the minimum', () => {
  expect([1, 5, 6].map(points => spendingFor(points, DEFAULT_LIMITS))).toEqual([50_000, 50_000, 60_000]);
});
