import { eq } from 'drizzle-orm';
import { balanceOf, claimsOn } from '../../../tests/api/claims';
import { WIB_MALL } from '../../../tests/api/fixtures';
import { pointsDesk } from '../../../tests/api/pointsDesk';
import { type MemberClient, setUpServer } from '../../../tests/api/testServer';
import { pointDebts } from '../points/tables';
import { receipts } from '../receipts/tables';

const server = setUpServer();
const { submit, settled } = claimsOn(server);
let member: MemberClient;
let staff: MemberClient;

beforeEach(async () => {
  [member, staff] = [await server.addMember(), await server.addStaff(WIB_MALL)];
});
afterEach(async () => expect(await server.verify()).toEqual([]));

const reverse = (id: string, body: object) => staff.post(`/staff/receipts/${id}/reverse`, body);
const pointsOf = async (of = member) => (await of.get('/me/points')).body;
const notices = async () => (await member.get('/me/notifications')).body.items.map(({ body }: { body: string }) => body);

describe('a partial refund', () => {
  test('of Rp100.000 leaves 13 of 23 points, and the receipt keeps its number', async () => {
    const { id, receiptNo } = await settled(member);
    expect((await reverse(id, { refundIdr: '100.000' })).body).toMatchObject({ status: 'auto_approved', points: 13, refundedIdr: 100_000 });
    expect(await pointsOf()).toMatchObject({ balance: 13, pointsEarned12m: 13, items: [{ points: -10 }, { points: 23 }] });
    expect((await member.get('/me/history')).body.items[0].reason).toBe('part of the purchase was refunded');
    const { totals, months } = (await member.get('/me/dashboard')).body;
    expect([totals.amountIdr, months.at(-1).earned]).toEqual([135_000, 13]);
    expect(await notices()).toContain('Your Rp235.000 receipt from Kedai Barat now earns 13 points, after a refund of Rp100.000.');
    expect((await submit(await server.addMember(), { receiptNo })).body.code).toBe('already_submitted');
  });

  test('can be repeated, until what is left is under the minimum', async () => {
    const { id } = await settled(member);
    const balances = [];
    for (const refundIdr of [4_000, 4_000, 100_000, 77_000, 1])
      balances.push(await reverse(id, { refundIdr }).then(() => balanceOf(member)));
    expect(balances).toEqual([23, 22, 12, 5, 0]);
    expect((await member.get(`/me/receipts/${id}`)).body).toMatchObject({ status: 'rejected', rejectCode: 'refunded' });
  });

  test('leaves the rest to a later reversal', async () => {
    await pointsDesk(server.ctx, member.id).adjust(100);
    const { id } = await settled(member);
    await reverse(id, { refundIdr: 100_000 });
    await reverse(id, { preset: 'not_genuine' });
    expect(await pointsOf()).toMatchObject({ balance: 100, pointsEarned12m: 0 });
  });

  test.each([
    [{ refundIdr: 235_001 }, 'the refund cannot be more than the Rp235.000 that is left of this receipt'],
    [{ refundIdr: 1_000, preset: 'not_genuine' }, 'only a refund can reverse part of a receipt'],
    [{ refundIdr: 0 }, expect.stringContaining('refund')],
  ])('of %j is refused', async (body, reason) => {
    expect((await reverse((await settled(member)).id, body)).body).toMatchObject({ code: 'invalid_request', field: 'refundIdr', reason });
    expect(await balanceOf(member)).toBe(23);
  });

  test('that two colleagues enter at once is taken once, and no rush takes more than the receipt', async () => {
    const { id } = await settled(member);
    const atOnce = async (body: object) => (await Promise.all([1, 2, 3].map(() => reverse(id, body)))).map(({ status }) => status).sort();
    expect(await atOnce({ refundIdr: 30_000, knownRefundedIdr: 0 })).toEqual([200, 409, 409]);
    expect(await atOnce({ refundIdr: 150_000 })).toEqual([200, 422, 422]);
    expect(await balanceOf(member)).toBe(5);
  });
});

test("reversing an erased member's receipt stores nothing that staff typed", async () => {
  const { id } = await settled(member);
  await member.post('/me/deletion');
  await server.runNightly();
  expect((await reverse(id, { reason: 'Her name was…' })).body).toMatchObject({ status: 'rejected', rejectReason: null });
});

describe('what a reversal cannot take back', () => {
  /** Leaves a debt of 30 points. */
  async function runIntoDebt(debtor = member) {
    const { id } = await settled(debtor, { amountIdr: 400_000 });
    await pointsDesk(server.ctx, debtor.id).spend(30);
    await reverse(id, { preset: 'refunded' });
    return id;
  }

  test('is owed, shown to both sides, and taken from the next earnings, while the rows add up to the balance', async () => {
    await runIntoDebt();
    expect(await pointsOf()).toMatchObject({ balance: 0, debt: 30 });
    expect((await staff.get(`/staff/members/${member.id}`)).body.debt).toBe(30);
    expect(await settled(member)).toMatchObject({ points: 23, repaid: 23, newBalance: 0 });
    expect(await settled(member)).toMatchObject({ points: 23, repaid: 7, newBalance: 16 });

    const { items, ...standing } = await pointsOf();
    expect(standing).toMatchObject({ balance: 16, debt: 0, pointsEarned12m: 46 });
    const rows = [
      { points: -7, debtChange: -7 },
      { points: 23, repaid: 7 },
      { points: -23 },
      { points: 23 },
      { points: -10, debtChange: 30 },
      { points: -30 },
      { points: 40 },
    ];
    expect(items).toMatchObject(rows);
    expect((await member.get('/me/history')).body.items).toMatchObject(rows);
    expect((await notices()).join()).toMatch(/was refunded\. Your balance was 30 points short/);
    expect((await notices()).join()).toMatch(/approved\. 7 points went toward what you owed/);
  });

  test('can be made good by staff', async () => {
    await runIntoDebt();
    await staff.post(`/staff/members/${member.id}/adjustments`, { points: 40, reason: 'Our mistake' });
    expect(await pointsOf()).toMatchObject({ balance: 10, debt: 0 });
  });

  test('follows the person past a deletion, and is paid off once however many of their accounts earn at once', async () => {
    const [debtor, ...aliases] = await server.addPerson(5);
    await runIntoDebt(debtor);
    await debtor!.post('/me/deletion');
    await server.runNightly();
    expect((await pointsOf(aliases[0])).debt).toBe(30);
    await Promise.all(aliases.map(alias => pointsDesk(server.ctx, alias.id).earn(20)));
    expect((await Promise.all(aliases.map(balanceOf))).sort((a, b) => a - b)).toEqual([0, 10, 20, 20]);
  });

  test('is covered by `ledger verify`, as are refunds', async () => {
    await runIntoDebt();
    const owe = (points: number) => server.ctx.db.update(pointDebts).set({ points }).where(eq(pointDebts.memberId, member.id));
    await owe(29);
    expect(await server.verify()).toEqual([`Member ${member.id}: the debt is 29, but the ledger makes it 30.`]);
    await owe(30);

    const { id } = await settled(member);
    const lose = (refundedPoints: number) => server.ctx.db.update(receipts).set({ refundedPoints }).where(eq(receipts.id, id));
    await lose(10);
    expect(await server.verify()).toEqual([expect.stringContaining(`Receipt ${id}: it is auto_approved for 13 points`)]);
    await lose(0);
  });
});
