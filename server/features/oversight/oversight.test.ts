import type { PersonToCheck } from '../../../domain/claims/oversight';
import { addDays } from '../../../domain/common/time';
import { balanceOf, claimsOn, freshNumber } from '../../../tests/api/claims';
import { WIB_CAFE, WIB_MALL, WIB_SHOP, WITA_MALL, WITA_SHOP } from '../../../tests/api/fixtures';
import { pointsDesk } from '../../../tests/api/pointsDesk';
import { addOffer, collect, PROMO } from '../../../tests/api/promoFixtures';
import { addReward, exportedEntries, redeem } from '../../../tests/api/rewardFixtures';
import { type MemberClient, setUpServer } from '../../../tests/api/testServer';
import { readClaim } from '../receipts/readClaim';
import { grantStaff } from '../team/asOperator';

const server = setUpServer();
const { submit, settled } = claimsOn(server);
let member: MemberClient;
let alias: MemberClient;
let staff: MemberClient;

beforeEach(async () => {
  await server.changeSettings({ SPOT_CHECK_PERCENT: '0' });
  [member, alias] = (await server.addPerson(2)) as [MemberClient, MemberClient];
  staff = await server.addStaff(WIB_MALL);
});

const act = (action: string, body?: object, on = member) => staff.post(`/staff/members/${on.id}/${action}`, body);
const makeStaff = async (account: MemberClient) => grantStaff(server.ctx, (await account.get('/me')).body.email, [WIB_MALL]);

describe("a person's unseen claims", () => {
  test("are listed and reversed in one action, over their accounts and at the caller's malls alone", async () => {
    await staff.post(`/staff/receipts/${(await settled(member)).id}/confirm`);
    await settled(member, { tenantId: WITA_SHOP });
    for (const account of [member, alias, alias]) await settled(account, { amountIdr: 100_000 });
    await pointsDesk(server.ctx, alias.id).spend(15);
    const { items, totals } = (await staff.get(`/staff/members/${member.id}/unseen`)).body;
    expect([items.length, totals]).toEqual([3, { claims: 3, amountIdr: 300_000, points: 30 }]);

    const answers = await Promise.all([member, alias].map(account => act('unseen/reverse', { preset: 'not_genuine' }, account)));
    expect(answers.map(({ body }) => body.claims).sort()).toEqual([0, 3]);
    expect([await balanceOf(member), (await alias.get('/me/points')).body]).toMatchObject([46, { balance: 0, debt: 15 }]);
    expect(await server.verify()).toEqual([]);
  });

  test('are left alone when there are more than the caller saw, and give no allowance back for a typed reason', async () => {
    for (const account of [member, alias]) await settled(account, { amountIdr: 1_500_000 });
    expect((await act('unseen/reverse', { reason: 'Forged', knownClaims: 1 })).body.code).toBe('unseen_changed');
    expect((await act('unseen/reverse', { reason: 'Forged', knownClaims: 2 })).body.claims).toBe(2);
    expect((await settled(member)).status).toBe('in_review');
  });

  test('leave none paid when more are being decided at that moment', async () => {
    await settled(member);
    const ids: string[] = [];
    for (const account of [member, alias, member, alias]) ids.push((await submit(account)).body.id);
    const [reversed] = await Promise.all([act('unseen/reverse', { preset: 'not_genuine' }), ...ids.map(id => readClaim(server.ctx, id))]);
    expect([reversed.status, await balanceOf(member), await balanceOf(alias)]).toEqual([200, 0, 0]);
  });
});

describe('a suspended person', () => {
  test('can read, write to support and ask for deletion, but not claim, redeem, collect or use a voucher', async () => {
    await pointsDesk(server.ctx, alias.id).adjust(100);
    const { code } = (await collect(alias, await addOffer(staff))).body;
    const [offer, reward, pending] = [await addOffer(staff), await addReward(staff, { costPoints: 10 }), (await submit(alias)).body];
    const tryAll = async () => [
      await submit(alias),
      await redeem(alias, reward),
      await collect(alias, offer),
      await staff.post('/staff/vouchers/redeem', { code, tenantId: WIB_CAFE }),
    ];

    expect((await act('suspend', { reason: 'Forged receipts' })).status).toBe(200);
    expect((await act('suspend', { reason: 'Again' }, alias)).body.code).toBe('already_suspended');
    expect((await tryAll()).map(({ body }) => body.code)).toEqual(Array(4).fill('suspended'));
    await server.runJobs();
    expect((await alias.get(`/me/receipts/${pending.id}`)).body.status).toBe('in_review');
    expect((await alias.get('/me')).body).toMatchObject({ pointsBalance: 100, suspension: { reason: 'Forged receipts' } });
    expect((await alias.get('/me/notifications')).body.items).toContainEqual(expect.objectContaining({ body: 'Forged receipts' }));
    expect((await alias.post('/tickets', { topic: 'technical', message: 'Why?' })).status).toBe(200);

    expect([(await act('reinstate', {}, alias)).status, (await act('reinstate')).body.code]).toEqual([200, 'not_suspended']);
    expect((await tryAll()).map(({ status }) => status)).toEqual([200, 200, 200, 200]);
  });

  test("is not reinstated by another mall's staff, who don't read the reason", async () => {
    await act('suspend', { reason: 'Forged receipts' });
    const elsewhere = await server.addStaff(WITA_MALL);
    expect((await elsewhere.get(`/staff/members/${member.id}`)).body.suspension).toMatchObject({ reason: null });
    expect((await elsewhere.post(`/staff/members/${member.id}/reinstate`)).status).toBe(403);
  });

  test('stays suspended past a deletion, which erases the reason', async () => {
    await act('suspend', { reason: 'Forged receipts' });
    expect((await member.post('/me/deletion')).status).toBe(200);
    await server.runNightly();
    expect((await alias.get('/me')).body.suspension).toMatchObject({ reason: null });
  });
});

test.each(['suspend', 'reinstate', 'looked-at', 'unseen/reverse'])('staff cannot %s an account of their own', async action => {
  await makeStaff(alias);
  expect((await alias.post(`/staff/members/${member.id.toUpperCase()}/${action}`, { reason: 'Me' })).body.code).toBe('own_account');
});

test("a draw's export marks the entries of a person who is suspended, in debt or staff", async () => {
  const reward = await addReward(staff, { costPoints: 10, kind: 'draw_entry', drawName: 'Grand draw', drawClosesAt: PROMO.endsAt });
  const people = [];
  let drawId = '';
  for (let person = 0; person < 4; person++) {
    const [entrant, other] = await server.addPerson(2);
    const receiptId = await pointsDesk(server.ctx, entrant!.id).earn(10);
    drawId = (await redeem(entrant!, reward)).body.drawId;
    people.push({ other: other!, receiptId });
  }
  await act('suspend', { reason: 'Forgery' }, people[0]!.other);
  await staff.post(`/staff/receipts/${people[1]!.receiptId}/reverse`, { preset: 'refunded' });
  await makeStaff(people[2]!.other);

  expect((await exportedEntries(server, drawId)).map(({ status }) => status)).toEqual(['suspended', 'in_debt', 'staff', 'valid']);
});

describe('the people worth a look', () => {
  async function signsOf(accounts = [member, alias], by = staff): Promise<string[]> {
    const people: PersonToCheck[] = (await by.get('/staff/worth-a-look')).body.items;
    return people.filter(({ id }) => accounts.some(account => account.id === id)).flatMap(({ signs }) => signs.map(sign => sign.sentence));
  }

  const nearlyAll = async () => {
    for (const account of [member, alias, member]) await settled(account, { amountIdr: 990_000 });
  };

  test('leave out an ordinary shopper, and one whose allowance staff have raised', async () => {
    const { id } = await settled(member, { amountIdr: 5_000_000, tenantId: WIB_SHOP });
    await staff.post(`/staff/receipts/${id}/approve`);
    await nearlyAll();
    expect(await signsOf()).toEqual([]);
  });

  test("include one just under the allowance, for that mall's staff and for 30 days", async () => {
    await nearlyAll();
    expect(await signsOf()).toEqual(['3 unseen claims add up to Rp2.970.000, just under the allowance.']);
    expect(await signsOf(undefined, await server.addStaff(WITA_MALL))).toEqual([]);
    await server.travelDays(31);
    expect(await signsOf()).toEqual([]);
  });

  test('include one who takes the whole allowance in one receipt each month', async () => {
    await settled(member, { amountIdr: 2_999_000 });
    await server.travelDays(31);
    await settled(alias, { amountIdr: 2_999_000 });
    expect(await signsOf()).toEqual(['Unseen claims stopped just under the allowance in 2 different months.']);
  });

  test('include one with many claims at one tenant', async () => {
    for (let sent = 0; sent < 4; sent++) await settled(member);
    expect(await signsOf()).toEqual(['4 claims are from Kedai Barat on one day.']);
    for (let day = 1; day <= 6; day++) await settled(member, { purchaseDate: addDays('2027-01-06', -day), amountIdr: 50_000 });
    expect(await signsOf()).toEqual(['10 claims are from Kedai Barat.']);
  });

  test.each([
    [['A-0098', 'A-0099', 'A-0100'], 1],
    [['7001/JKT', '7002/JKT', '7003/JKT'], 1],
    [['B-10', 'B-11', 'B-13'], 0],
    [['C-1', 'D-2', 'E-3'], 0],
  ])('include one whose numbers %j are consecutive: %d', async (numbers, count) => {
    for (const receiptNo of numbers) await settled(member, { receiptNo });
    expect(await signsOf()).toEqual(Array(count).fill('3 receipts from Kedai Barat have consecutive numbers.'));
  });

  test('include one with repeated duplicates', async () => {
    const receiptNo = freshNumber();
    await settled(await server.addMember(), { receiptNo });
    for (const account of [member, alias, member]) await submit(account, { receiptNo });
    expect(await signsOf()).toEqual(['3 claims were for receipts that had been sent before.']);
  });

  test('include several accounts on one mailbox once, and each of several on one device', async () => {
    const aliases = await server.addPerson(3);
    const strangers = await Promise.all([1, 2, 3].map(() => server.addMember()));
    for (const account of aliases) await submit(account);
    for (const account of strangers) await submit(account, {}, undefined, { 'device-id': 'one phone' });
    expect(await signsOf(aliases)).toEqual(['3 accounts on one mailbox or phone number have claimed.']);
    expect(await signsOf(strangers)).toEqual(Array(3).fill('3 accounts have claimed from one device.'));
    await server.runJobs();
  });

  test('include a claim picked at random, until it is confirmed', async () => {
    await server.changeSettings({ SPOT_CHECK_PERCENT: '100' });
    const { id } = await settled(member);
    expect(await signsOf()).toEqual(['One automatic approval was picked at random.']);
    await staff.post(`/staff/receipts/${id}/confirm`);
    expect(await signsOf()).toEqual([]);
  });

  test.each([
    ['looked at', () => act('looked-at').then(() => act('looked-at'))],
    ['suspended', () => act('suspend', { reason: 'Forgery' })],
  ])('no longer include one who was %s', async (_, dealWith) => {
    await nearlyAll();
    expect((await dealWith()).status).toBe(200);
    expect(await signsOf()).toEqual([]);
  });

  test('never include the caller', async () => {
    await nearlyAll();
    await makeStaff(alias);
    expect(await signsOf(undefined, alias)).toEqual([]);
  });
});
