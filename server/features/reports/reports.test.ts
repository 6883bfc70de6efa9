import { eq } from 'drizzle-orm';
import { download } from '../../../tests/api/downloads';
import { WIB_CAFE, WIB_MALL, WIB_SHOP, WITA_MALL, WITA_SHOP } from '../../../tests/api/fixtures';
import { pointsDesk } from '../../../tests/api/pointsDesk';
import { addOffer, collect } from '../../../tests/api/promoFixtures';
import { type MemberClient, setUpServer } from '../../../tests/api/testServer';
import { tenants } from '../malls/tables';
import { STEP } from './steps';

// A few rows then take many steps.
STEP.rows = 2;

const server = setUpServer();
const EAST = { mallId: WITA_MALL, tenantId: WITA_SHOP };
let staff: MemberClient;
let eastAuditor: MemberClient;

beforeEach(async () => {
  staff = await server.addStaff(WIB_MALL, WITA_MALL);
  eastAuditor = await server.addStaffWith({ mallId: WITA_MALL, role: 'auditor', tenantId: null });
});

const newDesk = async () => pointsDesk(server.ctx, (await server.addMember()).id);

test("a tenant's figures are its approved claims by purchase date, less refunds and reversals", async () => {
  const [ani, budi, citra] = [await newDesk(), await newDesk(), await newDesk()];
  const on = (day: number) => ({ purchaseDate: `2026-11-${day}` });
  await ani.earn(20, { ...on(10), status: 'auto_approved' });
  await ani.refund(await ani.earn(30, on(20)), 12);
  await budi.earn(7, on(15));
  await citra.reverse(await citra.earn(90, on(15)));
  await citra.claim(on(15));
  await citra.earn(40, on(21));
  await citra.earn(6, { ...on(15), ...EAST });

  const url = '/staff/reports/tenants?from=2026-11-10&to=2026-11-20';
  expect((await staff.get(url)).body.items).toMatchObject([
    { tenantId: WIB_CAFE, claims: 3, spendIdr: 450_000, members: 2, points: 45, autoApproved: 1, autoApprovedShare: 1 / 3 },
    { tenantId: WITA_SHOP, claims: 1, spendIdr: 60_000 },
    { tenantId: WIB_SHOP, claims: 0, autoApprovedShare: null },
  ]);
  expect((await download(staff, url))[0]).toMatchObject({
    Tenant: 'Kedai Barat',
    'Spend (Rp)': '450000',
    'Approved automatically (%)': '33',
  });
  expect(await download(eastAuditor, url)).toMatchObject([{ Tenant: 'Butik Timur' }]);
});

test('a tenant is settled at the value that each voucher was issued with, also once it has left', async () => {
  const offer = await addOffer(staff, { valueIdr: 25_000, perMemberLimit: 9 });
  const member = await server.addMember();
  const take = async (): Promise<{ code: string }> => (await collect(member, offer)).body;
  const use = ({ code }: { code: string }, tenantId: string) => staff.post('/staff/vouchers/redeem', { code, tenantId });
  const setValue = (valueIdr: number | null) => staff.patch(`/staff/voucher-templates/${offer.voucherTemplateId}`, { valueIdr });
  const [first, second, third] = [await take(), await take(), await take(), await take()];
  expect(first).toMatchObject({ valueIdr: 25_000 });
  await use(first, WIB_CAFE);
  await server.travelDays(1);
  await setValue(40_000);
  await use(second, WIB_CAFE);
  await use(third, WITA_SHOP);
  await use(await take(), WIB_CAFE);
  await setValue(null);
  await server.travelDays(1);
  await use(await take(), WITA_SHOP);
  await server.ctx.db.update(tenants).set({ archivedAt: server.now }).where(eq(tenants.id, WITA_SHOP));

  const url = '/staff/reports/vouchers?from=2027-01-01&to=2027-01-31';
  expect((await staff.get(url)).body).toMatchObject({
    items: [
      { valueIdr: 25_000, issued: 4, used: 3, expired: 0, usedValueIdr: 75_000 },
      { valueIdr: 40_000, issued: 1, used: 1, usedValueIdr: 40_000 },
      { valueIdr: null, issued: 1, used: 1, usedValueIdr: 0 },
    ],
    tenants: [
      { tenantId: WIB_CAFE, used: 3, usedValueIdr: 90_000, vouchers: [{ used: 2 }, { used: 1 }] },
      { tenantId: WITA_SHOP, used: 2, usedValueIdr: 25_000 },
    ],
  });

  await server.travelDays(20);
  expect((await staff.get('/staff/reports/vouchers?from=2027-01-13&to=2027-01-13')).body).toMatchObject({
    items: [{ issued: 0, used: 0, expired: 1 }],
    tenants: [],
  });
  const theirs = await download(eastAuditor, url);
  expect(theirs.filter(row => row.Section === 'By tenant')).toMatchObject([{ Tenant: 'Butik Timur', 'Value used (Rp)': '25000' }]);
  expect(theirs.find(row => row.Section === 'By voucher')).toMatchObject({ Issued: '4', Used: '1', Expired: '1' });
});

test('today holds only the parts, and the malls, that the caller may see', async () => {
  await server.travelTo('2027-06-01T16:59:00Z');
  const member = await server.addMember({ mallId: WITA_MALL });
  const desk = pointsDesk(server.ctx, member.id);
  await desk.claim(EAST);
  await desk.earn(23, EAST);
  await server.travelDays(4);
  await desk.claim(EAST);
  await desk.earn(50);
  await member.post('/tickets', { topic: 'technical', message: 'Hello' });
  await staff.post(`/staff/members/${member.id}/adjustments`, { points: 9_000, reason: 'Prize', mallId: WITA_MALL });

  const mixed = await server.addStaffWith(
    { mallId: WITA_MALL, role: 'desk', tenantId: null },
    { mallId: WIB_MALL, role: 'auditor', tenantId: null }
  );
  const waiting = { claims: { waiting: 2, overdue: 1 }, confirmations: 1, openTickets: 1 };
  const busyDays = async (caller: MemberClient) =>
    (await caller.get('/staff/today')).body.days.filter((day: { claims: number }) => day.claims);
  expect((await mixed.get('/staff/today')).body).toMatchObject(waiting);
  expect((await mixed.get(`/staff/today?mallId=${WITA_MALL}`)).body).toMatchObject({ ...waiting, days: null });
  expect(await busyDays(mixed)).toEqual([{ date: '2027-06-05', claims: 1, points: 50 }]);
  expect((await eastAuditor.get('/staff/today')).body).toMatchObject({ claims: null, confirmations: null, openTickets: null });
  expect(await busyDays(eastAuditor)).toEqual([
    { date: '2027-06-01', claims: 2, points: 23 },
    { date: '2027-06-05', claims: 1, points: 0 },
  ]);
});
