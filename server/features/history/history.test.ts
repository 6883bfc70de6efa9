import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Dashboard } from '../../../domain/api/points';
import { sum } from '../../../domain/common/sum';
import type { HistoryEntry } from '../../../domain/points/history';
import { WIB_MALL, WITA_MALL, WITA_SHOP } from '../../../tests/api/fixtures';
import { pointsDesk } from '../../../tests/api/pointsDesk';
import { type MemberClient, setUpServer } from '../../../tests/api/testServer';
import { auditLog } from '../../platform/audit/tables';
import { members } from '../members/tables';
import { pointsFeature } from '../points/feature';
import { issuePickUpVoucher } from '../vouchers/issue';

const server = setUpServer();

const IN_THE_EAST = { mallId: WITA_MALL, tenantId: WITA_SHOP };

/** January to March 2027, with every kind of entry but an expiry. */
async function memberWithHistory() {
  const member = await server.addMember();
  const desk = pointsDesk(server.ctx, member.id);
  await desk.earn(900);
  await server.travelTo('2027-01-31T16:59:59Z');
  const refunded = await desk.earn(40);
  await server.travelTo('2027-01-31T17:00:00Z');
  await desk.earn(300, IN_THE_EAST);
  await desk.spend(200);
  await desk.claim({ status: 'rejected' });
  await server.travelTo('2027-03-10T05:00:00Z');
  await desk.reverse(refunded);
  await desk.adjust(25);
  await server.travelDays(1);
  await desk.claim({ ...IN_THE_EAST, amountIdr: 119_999 });
  await server.travelDays(1);
  await desk.claim({ status: 'pending' });
  return member;
}

async function allPages(member: MemberClient, path: string): Promise<HistoryEntry[]> {
  let page = (await member.get(path)).body;
  const items = page.items;
  while (page.nextCursor) items.push(...(page = (await member.get(`${path}&cursor=${page.nextCursor}`)).body).items);
  return items;
}

describe('GET /me/points', () => {
  test('starts at nothing', async () => {
    const empty = { balance: 0, tier: 'silver', pointsEarned12m: 0, items: [], nextCursor: null, expiringSoon: null, tierDrop: null };
    expect((await (await server.addMember()).get('/me/points')).body).toMatchObject(empty);
    expect((await server.guest.get('/me/points')).status).toBe(401);
  });

  test('gives what awaits review apart, the schedule, and the day the tier would drop', async () => {
    const member = await memberWithHistory();
    expect((await member.get('/me/points')).body).toMatchObject({
      balance: 1_025,
      tier: 'gold',
      pointsEarned12m: 1_200,
      awaiting: { receipts: 2, points: 34, checking: 1 },
      expiringSoon: null,
      expirySchedule: [
        { month: '2028-01', points: 700, firstOn: '2028-01-06' },
        { month: '2028-02', points: 300 },
        { month: '2028-03', points: 25 },
      ],
      tierDrop: { on: '2028-01-07', to: 'silver' },
    });
    await server.travelTo('2027-12-06T05:00:00Z');
    expect((await member.get('/me/points')).body.expiringSoon).toBeNull();
    await server.travelDays(1);
    expect((await member.get('/me/points')).body.expiringSoon).toMatchObject({ points: 700, firstOn: '2028-01-06' });
    expect((await allPages(member, '/me/points?limit=2')).map(row => row.points)).toEqual([25, -40, -200, 300, 40, 900]);
  });
});

describe('GET /me/history', () => {
  test('merges receipts and transactions, an approved receipt being one row', async () => {
    const { items, months } = (await (await memberWithHistory()).get('/me/history')).body;
    expect(
      items.map((row: HistoryEntry) => [row.type, row.title ?? row.reason, row.receipt?.status, row.points, row.balanceAfter])
    ).toEqual([
      ['earn', 'Kedai Barat', 'pending', 23, null],
      ['earn', 'Butik Timur', 'in_review', 11, null],
      ['adjust', 'Goodwill', undefined, 25, 1_025],
      ['adjust', 'Kedai Barat', 'rejected', -40, 1_000],
      ['redeem', 'Tote bag', undefined, -200, 1_040],
      ['earn', 'Butik Timur', 'approved', 300, 1_240],
      ['earn', 'Kedai Barat', 'rejected', 0, null],
      ['earn', 'Kedai Barat', 'rejected', 40, 940],
      ['earn', 'Kedai Barat', 'approved', 900, 900],
    ]);
    expect(months).toEqual([
      { month: '2027-03', credited: 25, debited: 40 },
      { month: '2027-02', credited: 300, debited: 200 },
      { month: '2027-01', credited: 940, debited: 0 },
    ]);
  });

  test('filters by type, status, mall and period', async () => {
    const member = await memberWithHistory();
    const pointsOf = async (query: string) => (await allPages(member, `/me/history?limit=2&${query}`)).map(row => row.points);
    expect(await pointsOf('type=earn')).toEqual([23, 11, 300, 0, 40, 900]);
    expect(await pointsOf('type=adjust')).toEqual([25, -40]);
    expect(await pointsOf('status=waiting')).toEqual([23, 11]);
    expect(await pointsOf('status=approved')).toEqual([300, 900]);
    expect(await pointsOf('status=rejected')).toEqual([0, 40]);
    expect(await pointsOf(`mallId=${WITA_MALL}`)).toEqual([11, 300]);
    expect(await pointsOf('from=2027-02-01&to=2027-03-10')).toEqual([25, -40, -200, 300, 0]);
    expect(await pointsOf(`type=redeem&mallId=${WIB_MALL}&to=2027-02-01`)).toEqual([-200]);
    expect((await member.get(`/me/history?mallId=${WITA_MALL}`)).body.months).toEqual([{ month: '2027-02', credited: 300, debited: 0 }]);
  });

  test('pages of any size hold each entry once, also within one instant', async () => {
    const member = await memberWithHistory();
    const desk = pointsDesk(server.ctx, member.id);
    for (let count = 0; count < 3; count++) await Promise.all([desk.claim(), desk.earn(5)]);
    const whole = await allPages(member, '/me/history?limit=100');
    expect(whole).toHaveLength(15);
    for (const limit of [1, 2, 4]) expect(await allPages(member, `/me/history?limit=${limit}`)).toEqual(whole);
  });

  test('refuses a bad cursor or filter', async () => {
    const member = await server.addMember();
    const huge = Buffer.from('9999999999').toString('base64url');
    for (const query of ['history?cursor=x', 'history?type=gift', 'history?from=2027-02-30', `points?cursor=${huge}`, 'points?limit=101']) {
      expect([query, (await member.get(`/me/${query}`)).status]).toEqual([query, 422]);
    }
  });
});

test('the dashboard counts receipts that stand, by month and by category', async () => {
  const member = await memberWithHistory();
  const { ctx } = server;
  await issuePickUpVoucher(ctx.db, ctx, { memberId: member.id, title: 'Mug', terms: 'One', mallIds: [WIB_MALL], validDays: 7 });
  const { months, recent, ...figures } = (await member.get('/me/dashboard')).body;
  expect(figures).toMatchObject({
    balance: 1_025,
    activeVouchers: 1,
    totals: { receipts: 2, amountIdr: 12_000_000, pointsSpent: 200, pointsExpired: 0 },
    categories: [
      { category: 'culinary', receipts: 1, amountIdr: 9_000_000 },
      { category: 'fashion', receipts: 1, amountIdr: 3_000_000 },
    ],
  });
  expect([months.length, recent.length]).toEqual([13, 4]);
  expect(months.slice(-3)).toEqual([
    { month: '2027-01', earned: 900, spent: 0 },
    { month: '2027-02', earned: 300, spent: 200 },
    { month: '2027-03', earned: 0, spent: 0 },
  ]);
});

test("the dashboard's months add up to its totals, on every day that a year-old receipt still counts and after", async () => {
  const member = await server.addMember();
  const desk = pointsDesk(server.ctx, member.id);
  await server.travelTo('2027-04-20T05:00:00Z');
  await desk.earn(283);
  await desk.spend(50);
  await server.travelTo('2027-09-01T05:00:00Z');
  await desk.earn(100);
  for (const [day, earned, spent] of [
    ['04-01', 383, 50],
    ['04-20', 383, 50],
    ['04-21', 100, 0],
  ] as const) {
    await server.travelTo(`2028-${day}T05:00:00Z`);
    const { from, months, pointsEarned12m, totals }: Dashboard = (await member.get('/me/dashboard')).body;
    const bars = [sum(months.map(month => month.earned)), sum(months.map(month => month.spent))];
    expect([from, bars, [pointsEarned12m, totals.pointsSpent]]).toEqual([`2027-${day}`, [earned, spent], [earned, spent]]);
  }
});

describe('staff', () => {
  test('find a member by phone in any spelling, e-mail or name', async () => {
    const staff = await server.addStaff(WIB_MALL);
    const { id } = await server.addMember({ name: 'Quillon Zephyr', email: 'qz@example.com', phone: '+6281234567890' });
    await server.addMember({ name: 'Quillon Gone', deletionRequestedAt: server.now });
    const idsFor = async (q: string) =>
      (await staff.get(`/staff/members?q=${encodeURIComponent(q)}`)).body.items.map((member: { id: string }) => member.id);
    for (const q of ['0812-3456-7890', '+62 812 3456 7890', '6281234567890', ' QZ@Example.com ', 'quillon', 'zephyr  QUILL']) {
      expect([q, await idsFor(q)]).toEqual([q, [id]]);
    }
    for (const q of ['%%', '__', "q\\'"]) expect(await idsFor(q)).toEqual([]);
  });

  test('adjust up and down, once per key, and it is audited', async () => {
    const [staff, member] = [await server.addStaff(WIB_MALL), await server.addMember()];
    const path = `/staff/members/${member.id}`;
    const give = () => staff.post(`${path}/adjustments`, { points: 500, reason: 'Apology' }, { 'idempotency-key': 'one' });
    const [first, repeat] = await Promise.all([give(), give()]);
    expect(first.body).toMatchObject({ type: 'adjust', points: 500, expiresAt: '2028-01-06' });
    expect(repeat.body).toEqual(first.body);
    await staff.post(`${path}/adjustments`, { points: -120, reason: 'Too generous' });
    expect((await staff.get(path)).body).toMatchObject({ id: member.id, balance: 380, pointsEarned12m: 0 });
    expect((await staff.get(`${path}/history`)).body.items).toMatchObject([{ reason: 'Too generous' }, { reason: 'Apology' }]);
    const logged = { staffId: staff.id, action: 'points.adjust' };
    expect(await server.ctx.db.select().from(auditLog).where(eq(auditLog.targetId, member.id))).toMatchObject([
      logged,
      logged,
      { action: 'member.view' },
    ]);
  });

  test('are refused their own points, an overdraft and a bad adjustment; members are refused everything', async () => {
    const [staff, member] = [await server.addStaff(WIB_MALL), await server.addMember()];
    const statusOf = async (by: MemberClient, id: string, points: number, reason = 'Why') =>
      (await by.post(`/staff/members/${id}/adjustments`, { points, reason })).status;
    for (const id of [staff.id, staff.id.toUpperCase()]) expect(await statusOf(staff, id, 5)).toBe(403);
    expect(await statusOf(staff, member.id, -1)).toBe(409);
    expect(await statusOf(staff, randomUUID(), 5)).toBe(404);
    for (const points of [0, 1.5, 1e9]) expect(await statusOf(staff, member.id, points)).toBe(422);
    expect(await statusOf(staff, member.id, 5, '  ')).toBe(422);
    expect(await statusOf(member, staff.id, 5)).toBe(403);
    for (const path of ['?q=test', `/${staff.id}`, `/${staff.id}/history`])
      expect((await member.get(`/staff/members${path}`)).status).toBe(403);
  });
});

test('erasing a member drops the reasons and keeps the rows', async () => {
  const { ctx } = server;
  const member = await server.addMember();
  const desk = pointsDesk(ctx, member.id);
  const receiptId = await desk.earn(10);
  await desk.adjust(5);
  await pointsFeature.erase!(ctx.db, member.id);
  await ctx.db.update(members).set({ erasedAt: server.now }).where(eq(members.id, member.id));
  await desk.reverse(receiptId);
  expect((await member.get('/me/history')).body.items).toMatchObject([-10, 5, 10].map(points => ({ points, reason: null })));
});
