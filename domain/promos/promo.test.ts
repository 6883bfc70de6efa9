import { collectState, hasFewLeft, type Offer, type Promo, promoPhase } from './promo';

const NOW = '2027-01-06T05:00:00Z';
const OFFER: Offer = {
  title: '',
  terms: '',
  validDays: 7,
  perMemberLimit: 1,
  totalLimit: 100,
  remaining: 100,
  collected: 0,
  collectedElsewhere: 0,
  voucherId: null,
};
const RUNNING = { status: 'published', startsAt: '2027-01-01T00:00:00Z', endsAt: '2027-02-01T00:00:00Z' } as const;
const ENDED = { endsAt: '2027-01-06T04:59:59Z' };

it.each([
  ['collect', {}, {}, {}],
  ['signIn', {}, {}, { isSignedIn: false }],
  ['tierLocked', { pointsNeeded: 1 }, {}, { isOnline: false }],
  ['needsConnection', {}, {}, { isOnline: false }],
  ['allGone', {}, { remaining: 0 }, { isSignedIn: false }],
  ['ended', ENDED, { remaining: 0 }, { isSignedIn: false }],
  ['alreadyCollected', ENDED, { collected: 1, remaining: 0 }, {}],
  ['collect', {}, { collected: 1, perMemberLimit: 2 }, {}],
])('the Collect button says %s for %j, %j and %j', (state, fields, offer, viewer) => {
  const promo = { ...RUNNING, pointsNeeded: 0, ...fields, offer: { ...OFFER, ...offer } } as Promo;
  expect(collectState(promo, { isSignedIn: true, isOnline: true, now: NOW, ...viewer })).toBe(state);
});

it('is running from its first instant to its last', () => {
  const instants = ['2026-12-31T23:59:59Z', RUNNING.startsAt, RUNNING.endsAt, '2027-02-01T00:00:01Z'];
  expect(instants.map(now => promoPhase(RUNNING, now))).toEqual(['scheduled', 'live', 'live', 'ended']);
});

it('has few left only once most are gone', () => {
  const stocks = [
    { remaining: 20 },
    { remaining: 21 },
    { remaining: 0 },
    { remaining: 10, totalLimit: 10 },
    { remaining: 51, totalLimit: 9_000 },
  ];
  expect(stocks.map(stock => hasFewLeft({ ...OFFER, ...stock }))).toEqual([true, false, false, false, false]);
});
