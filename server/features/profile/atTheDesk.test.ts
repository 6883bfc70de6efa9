import { eq } from 'drizzle-orm';
import { balanceOf, claimsOn } from '../../../tests/api/claims';
import { WIB_MALL, WITA_MALL, WITA_SHOP } from '../../../tests/api/fixtures';
import { type MemberClient, setUpServer } from '../../../tests/api/testServer';
import { auditLog } from '../../platform/audit/tables';

const server = setUpServer();
const { settled, inReview } = claimsOn(server);
let member: MemberClient;
let staff: MemberClient;
let path: string;

beforeEach(async () => {
  [member, staff] = [await server.addMember(), await server.addStaff(WIB_MALL)];
  path = `/staff/members/${member.id}`;
});

const auditedActions = async () =>
  (await server.ctx.db.select().from(auditLog).where(eq(auditLog.memberId, member.id))).map(({ action }) => action).sort();

test("the desk corrects a member's name or birth date, leaving the other alone", async () => {
  await staff.patch(path, { birthDate: '1990-04-05' });
  await staff.patch(path, { name: 'Right Name', pointsBalance: 9 });
  expect((await staff.patch(path, { birthDate: '2100-01-01' })).body.field).toBe('birthDate');
  expect((await member.get('/me')).body).toMatchObject({ name: 'Right Name', birthDate: '1990-04-05', pointsBalance: 0 });
  expect(await auditedActions()).toEqual(['member.correct', 'member.correct']);
});

test('the desk records a deletion request, which a colleague confirms, but not for staff', async () => {
  const record = async (id: string) => (await staff.post(`/staff/members/${id}/deletion`, { reason: 'By letter' })).body;
  const { id } = await record(member.id);
  expect((await member.get('/me')).status).toBe(200);
  await (await server.addStaff(WIB_MALL)).post(`/staff/confirmations/${id}/confirm`);
  expect([(await member.get('/me')).status, await auditedActions()]).toEqual([401, ['change.ask', 'change.confirm', 'member.delete']]);
  expect((await record((await server.addStaff(WITA_MALL)).id)).code).toBe('is_staff');
});

test('looking up a member is audited, once for each visit', async () => {
  await member.patch('/me', { name: 'Looked Up' });
  for (const url of ['/staff/members?q=Looked', path, `${path}/history`, path]) await staff.get(url);
  await server.travelDays(0.1);
  await staff.get(`${path}/history`);
  expect(await auditedActions()).toEqual(['member.search', 'member.view', 'member.view']);
});

test('so is reaching them through their claims', async () => {
  await member.patch('/me', { name: 'Found By Claim' });
  await settled(member);
  for (const url of ['/staff/receipts/decided', '/staff/receipts/decided?q=Found By', `${path}/unseen`]) await staff.get(url);
  expect((await auditedActions()).sort()).toEqual(['member.search', 'member.view']);
});

describe("of another mall's part in a member's points", () => {
  beforeEach(async () => {
    await settled(member, { tenantId: WITA_SHOP, amountIdr: 500_000 });
    await inReview(member, { tenantId: WITA_SHOP });
    await (await server.addStaff(WITA_MALL)).post(`${path}/adjustments`, { points: 7, reason: 'Their words' });
    await settled(member);
  });

  test('staff see the balance, and only the date and points of each row, under any filter', async () => {
    expect((await staff.get(path)).body).toMatchObject({ balance: 80, awaiting: { receipts: 0, points: 0 } });
    const { items } = (await staff.get(`${path}/history`)).body;
    const hidden = { isElsewhere: true, date: '2027-01-06', title: null, receipt: null, refId: null, reason: null, mallId: null };
    expect(items).toMatchObject([
      { points: 23, title: 'Kedai Barat' },
      { ...hidden, points: 7 },
      { ...hidden, points: 50 },
    ]);
    for (const [filter, credited] of [
      ['type=earn', 23],
      ['status=approved', 23],
      ['status=waiting', 0],
      [`mallId=${WITA_MALL}`, 0],
    ]) {
      const { body } = await staff.get(`${path}/history?${filter}`);
      expect([body.items.length, body.months[0]?.credited ?? 0]).toEqual([credited ? 1 : 0, credited]);
    }
  });

  test('pages keep those rows in their order, and no cursor tells their time', async () => {
    const points = [];
    for (let cursor = ''; cursor !== null;) {
      const { items, nextCursor } = (await staff.get(`${path}/history?limit=1&cursor=${cursor}`)).body;
      points.push(items[0].points);
      cursor = nextCursor;
      expect(Buffer.from(cursor ?? '', 'base64url').toString()).not.toContain(':');
    }
    expect(points).toEqual([23, 7, 50]);
    await settled(member, { tenantId: WITA_SHOP, amountIdr: 90_000 });
    expect((await staff.get(`${path}/history`)).body.items).toMatchObject([9, 23, 7, 50].map(points => ({ points })));
  });

  test('staff take off nothing, unless they work there too', async () => {
    const takeOff = (points: number, by = staff) => by.post(`${path}/adjustments`, { points: -points, reason: 'Mistake' });
    expect((await takeOff(24)).body.reason).toBe('you can take off at most 23 points, since the rest was earned at another mall');
    expect([(await takeOff(23)).status, (await takeOff(1)).status]).toEqual([200, 409]);
    const ofBoth = await server.addStaff(WIB_MALL, WITA_MALL);
    expect((await ofBoth.post(`${path}/adjustments`, { points: -1, reason: 'Mistake', mallId: WIB_MALL })).body.code).toBe(
      'earned_elsewhere'
    );
    await takeOff(50, ofBoth);
    expect([await balanceOf(member), await server.verify()]).toEqual([7, []]);
  });
});
