import { eq } from 'drizzle-orm';
import { balanceOf, claimsOn, freshNumber } from '../../../tests/api/claims';
import { anyPhoto, WIB_MALL, WIB_SHOP, WITA_MALL, WITA_SHOP } from '../../../tests/api/fixtures';
import { type MemberClient, setUpServer } from '../../../tests/api/testServer';
import { auditLog } from '../../platform/audit/tables';
import { notifications } from '../notifications/tables';

const server = setUpServer();
const { submit, readAs, settled, inReview } = claimsOn(server);
let member: MemberClient;
let staff: MemberClient;

beforeEach(async () => {
  [member, staff] = [await server.addMember(), await server.addStaff(WIB_MALL)];
});

const act = (id: string, action: string, body?: object, by = staff) => by.post(`/staff/receipts/${id}/${action}`, body);
const idsOf = (list: { id: string }[]) => list.map(({ id }) => id);

it("lists a mall's claims oldest first with counts, never decides one by itself, and sums them up", async () => {
  const east = await server.addStaff(WITA_MALL);
  await server.travelTo('2027-06-01T05:00:00Z');
  const old = await inReview(member, { tenantId: WITA_SHOP });
  await server.travelDays(4);
  const young = await settled(member, { tenantId: WITA_SHOP, receiptNo: '' });
  await settled(member, { tenantId: WITA_SHOP });
  await inReview(member);

  const { body } = await east.get('/staff/receipts?limit=1');
  expect(body).toMatchObject({ items: [{ id: old.id, isOverdue: true }], counts: { waiting: 2, overdue: 1 } });
  for (const [query, { id }] of [
    [`cursor=${body.nextCursor}`, young],
    ['reason=no_number', young],
    ['isOverdue=true', old],
  ]) {
    expect(idsOf((await east.get(`/staff/receipts?${query}`)).body.items)).toEqual([id]);
  }
  expect((await east.get(`/staff/receipts?mallId=${WIB_MALL}`)).status).toBe(403);

  await act(old.id, 'approve', undefined, east);
  expect((await east.get('/staff/receipts/summary')).body).toMatchObject({
    claims: 3,
    autoApproved: 1,
    decidedLate: 1,
    medianDecisionMinutes: 4 * 24 * 60,
    tenants: [
      {
        tenantId: WITA_SHOP,
        reviewed: 2,
        reasons: [
          { reason: 'no_number', count: 1 },
          { reason: 'unreadable', count: 1 },
        ],
      },
    ],
  });
});

it.each(['approve', 'reject', 'reverse'])("lets no member, other mall's staff or claimant %s", async action => {
  const { id } = await inReview(staff);
  for (const by of [member, staff, await server.addStaff(WITA_MALL)])
    expect((await act(id, action, { reason: 'no' }, by)).status).toBe(403);
});

it('pays once when two staff approve at once', async () => {
  const { id } = await inReview(member);
  const colleague = await server.addStaff(WIB_MALL);
  const answers = await Promise.all([staff, colleague].map(by => act(id, 'approve', {}, by)));
  expect(answers.map(({ body }) => body.status ?? body.code).sort()).toEqual(['already_decided', 'approved']);
  expect(await balanceOf(member)).toBe(23);
  expect(await server.ctx.db.select().from(auditLog).where(eq(auditLog.targetId, id))).toMatchObject([{ action: 'receipt.approve' }]);
});

it('runs the rules again on corrections, counting the seven days from submission', async () => {
  const taken = await settled(member);
  const { id } = await inReview(member);
  await server.travelDays(9);
  for (const [changes, code] of [
    [{ amountIdr: 40_000 }, 'below_minimum'],
    [{ purchaseDate: '2026-12-29' }, 'too_old'],
    [{ purchaseDate: '2027-01-07' }, 'future_date'],
    [{ tenantId: WITA_SHOP }, 'tenant_not_in_mall'],
    [{ receiptNo: taken.receiptNo }, 'already_submitted'],
  ] as const) {
    expect((await act(id, 'approve', changes)).body.code).toBe(code);
  }
  const { body } = await act(id, 'approve', { amountIdr: '120.000', purchaseDate: '2026-12-30' });
  expect(body).toMatchObject({ status: 'approved', points: 12, decidedBy: staff.id });
  expect(body.timeline).toMatchObject(['submitted', 'in_review', 'corrected', 'approved'].map(step => ({ step })));
});

it("gives a kept alias to the reader with the tenant's next receipt", async () => {
  await act((await inReview(member, { tenantId: WIB_SHOP })).id, 'approve', { alias: 'PT KAYU JATI' });
  const read = (server.read = jest.fn(server.read));
  await settled(member, { tenantId: WIB_SHOP });
  expect(read.mock.calls[0]?.[1].tenantNames).toEqual(['Mebel Barat', 'PT KAYU JATI']);
});

it("frees a rejected junk photo's number for its owner, and tells the claimant why", async () => {
  readAs({ totalIdr: null, receiptNos: [] }, ['unreadable']);
  const { id } = await settled(member, { receiptNo: 'INV-7' });
  expect((await act(id, 'reject', { reason: ' ' })).status).toBe(422);
  await act(id, 'reject', { preset: 'photo_unclear' });
  expect((await member.get(`/me/receipts/${id}`, { 'accept-language': 'id' })).body.rejectReason).toMatch(/kurang jelas/);
  expect(await server.ctx.db.select().from(notifications).where(eq(notifications.targetId, id))).toMatchObject([{ kind: 'receipt' }]);
  readAs({});
  expect((await settled(await server.addMember(), { receiptNo: 'INV-7' })).points).toBe(23);
});

it('reverses an approved receipt once, which keeps its number', async () => {
  const { id, receiptNo } = await settled(member);
  expect((await act(id, 'reverse', { reason: 'Refunded' })).body).toMatchObject({
    status: 'rejected',
    rejectReason: 'Refunded',
    points: 0,
  });
  expect((await act(id, 'reverse', { reason: 'Again' })).status).toBe(409);
  expect(await balanceOf(member)).toBe(0);
  expect((await submit(member, { receiptNo })).status).toBe(409);
});

it('shows look-alikes, also rejected ones, and only counts those of other malls', async () => {
  const photo = await anyPhoto();
  await settled(member, { tenantId: WITA_SHOP }, photo);
  const first = await settled(member, {}, photo);
  await act(first.id, 'reject', { preset: 'claimed_before' });
  const { body } = await staff.get(`/staff/receipts/${(await settled(member, {}, photo)).id}`);
  expect(body).toMatchObject({ reviewReasons: ['repeat'], lookAlikes: [{ id: first.id }], lookAlikesElsewhere: 1 });
  expect(idsOf(body.recentClaims)).toEqual([first.id]);
});

it('does not pay for a clear photo of a receipt that staff approved unread', async () => {
  const receiptNo = freshNumber();
  readAs({ totalIdr: null, receiptNos: [] }, ['unreadable']);
  await act((await settled(member, { receiptNo })).id, 'approve');
  readAs({ receiptNos: ['SECOND-1', receiptNo] });
  expect((await settled(member, { receiptNo: 'SECOND-1' })).status).toBe('in_review');
});

it('searches decided claims by number, total, name and address', async () => {
  const { id } = await settled(await server.addMember({ name: 'Seeker 100%', email: 'seeker@example.org' }), {
    receiptNo: 'FND-01',
    amountIdr: 777_000,
  });
  for (const q of ['fnd 01', 'Rp777.000', 'seeker', '%', 'Seeker@example.org']) {
    expect(idsOf((await staff.get(`/staff/receipts/decided?q=${encodeURIComponent(q)}`)).body.items)).toEqual([id]);
  }
  expect((await staff.get('/staff/receipts/decided?q=99999999999999999999')).body.items).toEqual([]);
});

it("never keeps another tenant's name as an alias, and names that tenant", async () => {
  readAs({ heading: 'KEDAI  BARAT.' }, ['tenant_mismatch']);
  const { id } = await settled(member, { tenantId: WIB_SHOP });
  expect((await staff.get(`/staff/receipts/${id}`)).body.headingTenantName).toBe('Kedai Barat');

  const refusal = { status: 422, body: { reason: expect.stringContaining('the name of Kedai Barat') } };
  expect(await act(id, 'approve', { alias: 'KEDAI  BARAT.' })).toMatchObject(refusal);
  expect(await balanceOf(member)).toBe(0);
  expect(await staff.patch(`/staff/tenants/${WIB_SHOP}`, { aliases: ['kedai-barat'] })).toMatchObject(refusal);
  const outlet = { mallId: WIB_MALL, category: 'culinary', floor: '2', unit: '2-09', aliases: ['KEDAI BARAT'] };
  expect(await staff.post('/staff/tenants', { ...outlet, name: 'Warung Baru' })).toMatchObject(refusal);

  // A chain's second outlet has the same name, and another mall's tenant is no neighbour.
  expect((await staff.post('/staff/tenants', { ...outlet, name: 'Kedai Barat' })).status).toBe(200);
  expect((await act(id, 'approve', { alias: 'Butik Timur' })).status).toBe(200);
});

it("finds decided claims by their member's phone number, however it is typed", async () => {
  const { id } = await settled(await server.addMember({ phone: '+6281255500011' }));
  const lookAlike = await settled(member, { receiptNo: '081255500022' });
  const search = async (q: string) => idsOf((await staff.get(`/staff/receipts/decided?q=${encodeURIComponent(q)}`)).body.items);
  for (const typed of ['081255500011', '+62 812-5550-0011', '6281255500011']) expect(await search(typed)).toEqual([id]);
  expect(await search('081255500022')).toEqual([lookAlike.id]);
});
