import { DEFAULT_LIMITS } from '../programme/limits';
import type { Shopper } from '../promos/audience';
import type { PayingPromo } from '../promos/prospects';
import type { Sale } from '../promos/scope';
import { bonusesNeedingTime, earningAfterRefund, earningOf, spendingFor } from './earning';

const PURCHASE = { amountIdr: 235_000, rupiahPerPoint: 10_000, minTotalIdr: 50_000 };
const SHOPPER: Shopper = {
  tier: 'silver',
  interests: ['kids'],
  birthMonth: 1,
  joinedOn: '2026-01-01',
  isImported: false,
  purchaseDays: ['2027-01-01'],
  treatMonths: [],
};
/** A Saturday. */
const SALE: Sale = {
  tenant: { id: 'cafe', mallId: 'west', category: 'culinary' },
  zone: 'Asia/Jakarta',
  purchaseDate: '2027-01-09',
  purchaseTime: '12:00',
};
/** That weekend. */
const DOUBLE: PayingPromo = {
  ...{ id: 'double', title: 'Double', mallIds: ['west'], startsAt: '2027-01-09T10:00:00+07:00', endsAt: '2027-01-10T23:59:59+07:00' },
  ...{ tenantId: null, category: null, minTier: null, scope: null, audience: null, earning: { kind: 'multiplier', times: 2 } },
  ...{ zones: ['Asia/Jakarta'], pointsLeft: null, spentIdr: 0, vouchersWon: 0, vouchersLeft: 0 },
};

type Changes = Partial<PayingPromo>;

const occasionOf = (promos: Changes[], sale: Partial<Sale> = {}, shopper: Partial<Shopper> = {}) => ({
  promos: promos.map((promo, index) => ({ ...DOUBLE, id: String(index), ...promo })),
  sale: { ...SALE, ...sale },
  shopper: { ...SHOPPER, ...shopper },
});
const earning = (...occasion: Parameters<typeof occasionOf>) => earningOf(PURCHASE, occasionOf(...occasion));
const isPaid = (promo: Changes, sale?: Partial<Sale>, shopper?: Partial<Shopper>) => earning([promo], sale, shopper).points === 46;
const times = (by: number, more = {}): Changes => ({ earning: { kind: 'multiplier', times: by, ...more } });
const plus = (points: number, more = {}): Changes => ({ earning: { kind: 'bonus', points, ...more } });

test.each([
  [235_000, 10_000, 23],
  [59_999, 10_000, 5],
  [60_000, 10_000, 6],
  [235_000, 25_000, 9],
])('Rp%i at Rp%i a point earns %i base points, which count toward the tier', (amountIdr, rupiahPerPoint, points) => {
  expect(earningOf({ amountIdr, rupiahPerPoint })).toEqual({ points, tierPoints: points, bonuses: [] });
});

test('the spending for some points is never under the minimum', () => {
  expect([1, 5, 6].map(points => spendingFor(points, DEFAULT_LIMITS))).toEqual([50_000, 50_000, 60_000]);
});

test.each<[string, Changes[], number]>([
  ['the best of several multipliers', [times(2), times(3)], 69],
  ['the best as their budgets leave them', [{ ...times(3), pointsLeft: 5 }, times(2)], 46],
  ['a last bonus cut to what is left', [{ ...times(3), pointsLeft: 30 }, times(2)], 53],
  ['fixed bonuses on top of it', [times(2), plus(10), plus(5)], 61],
  ['a fraction, rounded down', [times(1.5)], 34],
  ['nothing from a spent budget', [{ ...plus(10), pointsLeft: 0 }], 23],
  ['a minimum that is just met, and one that is not', [plus(10, { minAmountIdr: 235_000 }), plus(5, { minAmountIdr: 235_001 })], 33],
])('a receipt earns %s, and only its base points count toward the tier', (_name, promos, points) => {
  expect(earning(promos)).toMatchObject({ points, tierPoints: 23 });
});

test.each<[Changes, boolean]>([
  [{ mallIds: ['east'] }, false],
  [{ category: 'culinary' }, true],
  [{ category: 'fashion' }, false],
  [{ category: 'culinary', tenantId: 'bakery' }, false],
  [{ category: 'fashion', scope: { tenantIds: ['bakery', 'cafe'] } }, true],
  [{ scope: { categories: ['fashion'], tenantIds: ['cafe'] } }, true],
  [{ scope: { categories: ['culinary'], excludedTenantIds: ['cafe'] } }, false],
  [{ scope: { excludedTenantIds: ['food-court'] } }, true],
  [{ scope: { weekdays: [2] } }, false],
  [{ scope: { weekdays: [0, 6] } }, true],
])('a culinary receipt of a Saturday counts for %j: %s', (promo, counts) => expect(isPaid(promo)).toBe(counts));

test("a promo's days are whole, and the hour between two of its malls adds none", () => {
  const paidDays = (promo: Changes, zone = SALE.zone) =>
    ['08', '09', '10', '11'].filter(day => isPaid(promo, { purchaseDate: `2027-01-${day}`, purchaseTime: '09:00', zone }));
  const weekendIn = (offset: string): Changes => ({
    zones: ['Asia/Jakarta', 'Asia/Makassar'],
    startsAt: `2027-01-09T00:00:00${offset}`,
    endsAt: `2027-01-10T23:59:59${offset}`,
  });
  const ways = [{}, { endsAt: '2027-01-11T00:00:00+07:00' }, weekendIn('+08:00')].map(promo => paidDays(promo));
  expect([...ways, paidDays(weekendIn('+07:00'), 'Asia/Makassar')]).toEqual(Array(4).fill(['09', '10']));
});

test.each([
  ['2027-01-09', '01:00', false],
  ['2027-01-09', '19:59', false],
  ['2027-01-09', '20:00', true],
  ['2027-01-10', '02:00', true],
  ['2027-01-10', '02:01', false],
  ['2027-01-10', '21:00', false],
])('a Saturday night from 20:00 to 02:00 covers %s at %s: %s', (purchaseDate, purchaseTime, counts) => {
  const hours = { from: '20:00', to: '02:00' };
  const ways = [{ scope: { hours, weekdays: [6] } }, { scope: { hours }, endsAt: '2027-01-10T02:00:59+07:00' }];
  expect(ways.map(promo => isPaid(promo, { purchaseDate, purchaseTime }))).toEqual([counts, counts]);
});

test('a time that is not known gives no bonus, and is wanted only where it could give one', () => {
  const late = { scope: { hours: { from: '20:00', to: '22:00' } } };
  const wanted = (...promos: Changes[]) => bonusesNeedingTime(PURCHASE, occasionOf(promos, { purchaseTime: null })).length;
  expect(isPaid(late, { purchaseTime: null })).toBe(false);
  expect([wanted(late), wanted(late, times(3)), wanted({ ...late, pointsLeft: 0 }), wanted({ ...late, minTier: 'gold' })]).toEqual([
    1, 0, 0, 0,
  ]);
});

test.each<[Changes['audience'], Partial<Shopper>, boolean]>([
  [{ birthMonth: true }, {}, true],
  [{ birthMonth: true }, { birthMonth: null }, false],
  [{ birthMonth: true }, { birthMonth: 2 }, false],
  [{ birthMonth: true }, { treatMonths: ['2026-01', '2027-01'] }, true],
  [{ birthMonth: true }, { treatMonths: ['2026-02'] }, false],
  [{ birthMonth: true }, { treatMonths: ['2027-02'] }, false],
  [{ joinedWithinDays: 30 }, { joinedOn: '2026-12-10' }, true],
  [{ joinedWithinDays: 30 }, { joinedOn: '2026-12-09' }, false],
  [{ joinedWithinDays: 30 }, { joinedOn: '2027-01-11' }, true],
  [{ joinedWithinDays: 30 }, { joinedOn: '2027-01-08', isImported: true }, false],
  [{ lapsedDays: 8 }, {}, true],
  [{ lapsedDays: 9 }, {}, false],
  [{ lapsedDays: 8 }, { purchaseDays: ['2027-01-09', '2027-01-01'] }, true],
  [{ lapsedDays: 8 }, { purchaseDays: ['2027-01-10', '2027-01-01'] }, false],
  [{ lapsedDays: 60 }, { purchaseDays: [] }, true],
  [{ lapsedDays: 60 }, { purchaseDays: [], joinedOn: '2027-01-01' }, false],
  [{ interests: ['kids', 'fashion'] }, {}, true],
  [{ interests: ['fashion'], birthMonth: true }, {}, false],
])('the audience %j takes in a member with %j: %s', (audience, shopper, counts) => expect(isPaid({ audience }, {}, shopper)).toBe(counts));

test.each([
  [0, 0, 1, 0],
  [265_000, 0, 1, 1],
  [900_000, 1, 5, 1],
  [1_400_000, 0, 2, 2],
  [400_000, 1, 1, 0],
])('with Rp%i spent, %i won and %i left to win, a receipt wins %i', (spentIdr, vouchersWon, vouchersLeft, vouchers) => {
  const promo: Changes = { earning: { kind: 'voucher', spendIdr: 500_000 }, spentIdr, vouchersWon, vouchersLeft };
  expect(earning([promo]).bonuses).toMatchObject([{ points: 0, spendIdr: 235_000, vouchers }]);
});

test('a refund cuts each bonus by its own rule, and none grows', () => {
  const { bonuses } = earning([{ ...times(3), pointsLeft: 30 }, plus(10), plus(5, { minAmountIdr: 200_000 })]);
  const left = (refundedIdr: number) => earningAfterRefund(PURCHASE, refundedIdr, bonuses).bonuses.map(({ points }) => points);
  expect([left(10_000), left(100_000), left(200_000)]).toEqual([
    [30, 10, 5],
    [26, 10, 0],
    [0, 0, 0],
  ]);
});
