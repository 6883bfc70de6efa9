import { DEFAULT_LIMITS } from '../../domain/programme/limits';
import { claimsOn } from './claims';
import { WIB_MALL } from './fixtures';
import { pointsDesk } from './pointsDesk';
import { addOffer, collect } from './promoFixtures';
import { type MemberClient, setUpServer } from './testServer';

const server = setUpServer();
const claims = claimsOn(server);
let member: MemberClient;
let staff: MemberClient;

const points = async () => (await member.get('/me/points')).body;
const inboxTitles = async () => (await member.get('/me/notifications')).body.items.map(({ title }: { title: string }) => title);

beforeEach(async () => {
  await server.changeSettings({});
  [member, staff] = [await server.addMember(), await server.addStaff(WIB_MALL)];
});

test('the app is told the limits, and not the review ceiling', async () => {
  expect((await server.guest.get('/programme')).body).toEqual({ isDemo: false, timeZone: 'Asia/Jakarta', limits: DEFAULT_LIMITS });
  await server.changeSettings({ RUPIAH_PER_POINT: '5000', GOLD_POINTS: '800' });
  const { limits } = (await server.guest.get('/programme')).body;
  expect(limits).toEqual({ ...DEFAULT_LIMITS, rupiahPerPoint: 5_000, tierThresholds: { gold: 800, platinum: 5_000 } });
});

test('new claims follow the rate, minimum, window, daily limit and review days, and refusals quote them', async () => {
  await server.changeSettings({
    RUPIAH_PER_POINT: '5000',
    MIN_TOTAL_IDR: '25000',
    CLAIM_WINDOW_DAYS: '1',
    CLAIMS_PER_DAY: '2',
    REVIEW_DAYS: '5',
  });
  expect(await claims.settled(member, { amountIdr: 25_000, purchaseDate: '2027-01-05' })).toMatchObject({
    status: 'auto_approved',
    points: 5,
  });
  expect((await claims.submit(member, { amountIdr: 24_999 })).body.reason).toBe('the minimum amount is Rp25.000');
  expect((await claims.submit(member, { purchaseDate: '2027-01-04' })).body.reason).toMatch(/within 1 day of/);
  expect((await claims.inReview(member)).answerDueAt).toBe('2027-01-11T05:00:00.000Z');
  expect((await claims.submit(member)).body).toMatchObject({ code: 'daily_limit', reason: expect.stringMatching(/at most 2 receipts/) });
});

test('a claim keeps the terms that it was submitted under', async () => {
  const approved = await claims.settled(member);
  const waiting = await claims.inReview(member, { amountIdr: 60_000, purchaseDate: '2027-01-01' });
  const refused = (await claims.submit(member, { amountIdr: 40_000 })).body;
  const unread = (await claims.submit(member, { amountIdr: 70_000 })).body;

  await server.changeSettings({ RUPIAH_PER_POINT: '100000', MIN_TOTAL_IDR: '100000', CLAIM_WINDOW_DAYS: '1', REVIEW_DAYS: '1' });
  expect((await points()).awaiting.points).toBe(13);
  await server.runJobs();
  await server.travelDays(2);
  const receipt = async (id: string) => (await member.get(`/me/receipts/${id}`)).body;
  expect([await receipt(approved.id), await receipt(unread.id)]).toMatchObject([{ points: 23 }, { status: 'auto_approved', points: 7 }]);
  expect((await receipt(refused.receiptId)).rejectReason).toBe('the minimum amount is Rp50.000');
  expect((await member.get('/me/history?status=waiting')).body.items).toMatchObject([{ points: 6 }]);
  expect((await staff.get(`/staff/receipts/${waiting.id}`)).body).toMatchObject({ isOverdue: false, terms: { rupiahPerPoint: 10_000 } });
  expect((await staff.get('/staff/receipts?isOverdue=true')).body.items).not.toContainEqual(expect.objectContaining({ id: waiting.id }));

  const correction = { amountIdr: 80_000, purchaseDate: '2027-01-02' };
  expect((await staff.post(`/staff/receipts/${waiting.id}/approve`, correction)).body).toMatchObject({ status: 'approved', points: 8 });
  await staff.post(`/staff/receipts/${approved.id}/reverse`, { preset: 'refunded' });
  expect((await points()).balance).toBe(15);
  expect(await server.verify()).toEqual([]);
});

describe('another point life', () => {
  test('leaves earlier points their dates, and the points that end first are spent first', async () => {
    const desk = pointsDesk(server.ctx, member.id);
    await desk.earn(100);
    await server.changeSettings({ POINT_LIFE_MONTHS: '6' });
    await desk.earn(50);
    await desk.spend(20);
    expect((await points()).expirySchedule).toMatchObject([
      { lastOn: '2027-07-06', points: 30 },
      { lastOn: '2028-01-06', points: 100 },
    ]);
  });

  test.each([
    ['6', 0],
    ['24', 1_000],
  ])('of %s months still counts earnings toward the tier for twelve', async (months, balance) => {
    await server.changeSettings({ POINT_LIFE_MONTHS: months });
    await pointsDesk(server.ctx, member.id).earn(1_000);
    expect((await points()).tierDrop).toEqual({ on: '2028-01-07', to: 'silver' });

    await server.travelTo('2028-01-06T16:59:00Z');
    expect(await points()).toMatchObject({ balance, pointsEarned12m: 1_000, tier: 'gold' });
    expect((await member.get('/me/dashboard')).body.totals.receipts).toBe(1);
    await server.travelTo('2028-01-06T17:00:00Z');
    expect((await member.get('/me')).body).toMatchObject({ pointsBalance: balance, pointsEarned12m: 0, tier: 'silver' });
    await server.runNightly();
    expect((await inboxTitles())[0]).toBe('Your tier is now Silver');
    expect((await member.get('/me/dashboard')).body.totals.receipts).toBe(0);
    expect(await server.verify()).toEqual([]);
  });

  test.each([
    ['6', 200, 0],
    ['24', 400, -100],
  ])('of %s months lets a receipt be reversed after %i days', async (months, days, taken) => {
    await server.changeSettings({ POINT_LIFE_MONTHS: months });
    const desk = pointsDesk(server.ctx, member.id);
    const receiptId = await desk.earn(100);
    await server.travelDays(days);
    expect(await desk.reverse(receiptId)).toMatchObject({ balance: 0, pointsEarned12m: 0, txn: { points: taken, shortfall: 0 } });
    expect(await server.verify()).toEqual([]);
  });
});

test('new thresholds move tiers at once and leave the points, and the next night tells each member once', async () => {
  await pointsDesk(server.ctx, member.id).earn(600);
  const promo = await addOffer(staff, {}, { minTier: 'gold' });
  expect((await collect(member, promo)).body).toMatchObject({ code: 'tier_locked', pointsNeeded: 400 });

  await server.changeSettings({ GOLD_POINTS: '500' });
  expect(await points()).toMatchObject({ balance: 600, pointsEarned12m: 600, tier: 'gold' });
  expect((await collect(member, promo)).status).toBe(200);
  expect(await server.verify()).toEqual([]);
  await server.runNightly();
  await server.travelDays(1);
  await server.runNightly();
  expect(await inboxTitles()).toEqual(['Welcome to Gold']);

  // A command may be run from a shell that lacks the server's settings.
  expect(await server.verify({ ...server.ctx, programme: { ...server.ctx.programme, limits: DEFAULT_LIMITS } })).toEqual([]);
});
