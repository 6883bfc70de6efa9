import type { EarnsOn } from '../../../domain/malls/tenant';
import { claimsOn } from '../../../tests/api/claims';
import { WIB_CAFE, WIB_MALL, WIB_SHOP } from '../../../tests/api/fixtures';
import { honestVerdict, type MemberClient, setUpServer } from '../../../tests/api/testServer';

const server = setUpServer();
const { submit, readAs, settled, inReview } = claimsOn(server);
let member: MemberClient;
let staff: MemberClient;

beforeEach(async () => {
  [member, staff] = [await server.addMember(), await server.addStaff(WIB_MALL)];
});

const setShopTo = (earnsOn: EarnsOn) => staff.patch(`/staff/tenants/${WIB_SHOP}`, { earnsOn });

test('a claim at a tenant that earns on nothing is refused, and can be sent again once it earns', async () => {
  const claim = { tenantId: WIB_SHOP, receiptNo: 'B-1001' };
  await setShopTo('nothing');
  expect(await submit(member, claim)).toMatchObject({
    status: 422,
    body: { code: 'tenant_not_earning', reason: 'receipts from this tenant do not earn points' },
  });
  await setShopTo('sales');
  expect(await settled(member, claim)).toMatchObject({ status: 'auto_approved', points: 23 });
});

test('staff cannot move a claim to a tenant that earns on nothing', async () => {
  const { id } = await inReview(member);
  await setShopTo('nothing');
  expect((await staff.post(`/staff/receipts/${id}/approve`, { tenantId: WIB_SHOP })).body.code).toBe('tenant_not_earning');
});

test('the reader is told which tenant earns on top-ups', async () => {
  const told: unknown[] = [];
  server.read = async (_photo, claim) => {
    told.push(claim.earnsOnTopUps);
    return honestVerdict(claim);
  };
  await setShopTo('sales_and_top_ups');
  for (const tenantId of [WIB_SHOP, WIB_CAFE]) await settled(member, { tenantId });
  expect(told).toEqual([true, false]);
});

test('the desk sees what a part payment paid, and it earns on that', async () => {
  readAs({ paidIdr: 500_000 }, ['part_payment']);
  const { id } = await settled(member, { amountIdr: 9_500_000 });
  const { body: shown } = await staff.get(`/staff/receipts/${id}`);
  expect(shown).toMatchObject({ status: 'in_review', reviewReasons: ['part_payment'], reading: { totalIdr: 9_500_000, paidIdr: 500_000 } });
  expect((await staff.post(`/staff/receipts/${id}/approve`, { amountIdr: shown.reading.paidIdr })).body.points).toBe(50);
});

test('a part payment under the minimum says so', async () => {
  readAs({ paidIdr: 20_000 }, ['part_payment']);
  const { id } = await settled(member);
  expect((await staff.get(`/staff/receipts/${id}`)).body.reviewReasons).toEqual(['part_payment', 'below_minimum']);
});
