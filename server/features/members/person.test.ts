import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { claimsOn } from '../../../tests/api/claims';
import { WIB_CAFE, WIB_MALL } from '../../../tests/api/fixtures';
import { pointsDesk } from '../../../tests/api/pointsDesk';
import { addOffer, addTemplate, collect, PROMO } from '../../../tests/api/promoFixtures';
import { prove } from '../../../tests/api/proveAddress';
import { type MemberClient, setUpServer } from '../../../tests/api/testServer';
import { grantStaff } from '../team/asOperator';
import { mailboxOf } from './mailbox';
import { linkEarlierAccounts } from './personLinks';
import { personKey, personLinks } from './tables';

const server = setUpServer();
const claims = claimsOn(server);
let staff: MemberClient;
let name: string;

beforeEach(async () => {
  staff = await server.addStaff(WIB_MALL);
  name = `m${randomUUID().slice(0, 8)}`;
});

const alias = (tag: string | number) => `${name}+${tag}@example.org`;

const signIn = async (address: string) => server.clientFor((await prove(server.guest, '/auth/otp', address)).memberId);
const aliases = (count: number) => Promise.all(Array.from({ length: count }, (_, tag) => signIn(alias(tag))));
const statusesOf = (answers: { status: number }[]) => answers.map(({ status }) => status).sort();

test.each([
  ['a.b+1@gmail.com', 'ab@gmail.com', true],
  ['a.b@googlemail.com', 'ab@gmail.com', true],
  ['ab+x+y@example.org', 'ab@example.org', true],
  ['ab-shop@yahoo.com', 'ab@yahoo.com', true],
  ['a.b@example.org', 'ab@example.org', false],
  ['ab@example.org', 'ab@example.com', false],
  ['+a@gmail.com', '+b@gmail.com', false],
])('%s and %s are one mailbox: %s', (one, other, isSame) => {
  expect(mailboxOf(one) === mailboxOf(other)).toBe(isSame);
});

test('aliases are separate accounts, and get one of a one-per-member voucher between them, even all at once', async () => {
  const [accounts, promo] = [await aliases(8), await addOffer(staff)];
  expect(new Set(accounts.map(({ id }) => id)).size).toBe(8);
  const answers = await Promise.all(accounts.map(account => collect(account, promo)));
  expect(statusesOf(answers)).toEqual([200, ...Array(7).fill(409)]);

  const other = accounts[answers.findIndex(({ status }) => status === 409)]!;
  expect((await other.get(`/promos/${promo.id}`)).body.offer).toMatchObject({ collected: 1, voucherId: null });
  expect((await other.get('/me/vouchers')).body.items).toEqual([]);
  expect((await collect(await signIn(`${name}x@example.org`), promo)).status).toBe(200);
});

test("aliases share a reward's limit, and keep their points when it refuses them", async () => {
  const { mallIds, startsAt, endsAt } = PROMO;
  const reward = { mallIds, startsAt, endsAt, kind: 'voucher', title: 'Coffee', costPoints: 10, stock: 9 };
  const { id } = (await staff.post('/staff/rewards', { ...reward, voucherTemplateId: (await addTemplate(staff)).id })).body;
  const accounts = await aliases(4);
  for (const account of accounts) await pointsDesk(server.ctx, account.id).adjust(10);
  expect(statusesOf(await Promise.all(accounts.map(account => account.post(`/rewards/${id}/redeem`))))).toEqual([200, 409, 409, 409]);
  const balances = await Promise.all(accounts.map(async account => (await account.get('/me')).body.pointsBalance));
  expect(balances.sort()).toEqual([0, 10, 10, 10]);
});

test('aliases share the daily limit, even all at once', async () => {
  const accounts = await aliases(8);
  const answers = await Promise.all([...accounts, ...accounts].map(account => claims.submit(account)));
  expect(statusesOf(answers)).toEqual([...Array(10).fill(200), ...Array(6).fill(422)]);
  expect((await (await signIn(alias('late'))).get('/me/claim-allowance')).body.claimsLeft).toBe(0);
});

test('a change of address links both the old and the new one', async () => {
  const [first, promo] = [await signIn(alias(1)), await addOffer(staff)];
  await collect(first, promo);
  await prove(first, '/me/contact', `${name}-new@example.org`);
  await prove(first, '/me/contact', '081255500031');
  await prove(first, '/me/contact', '081255500032');
  for (const address of [alias(1), `${name}-new+2@example.org`, '+62 812-5550-0031']) {
    const next = await signIn(address);
    expect([next.id === first.id, (await collect(next, promo)).body.reason]).toEqual([false, 'already collected']);
  }
});

test('deleting and starting again gets nothing twice for twelve months, after which the link is gone', async () => {
  const [first, promo] = [await signIn(alias(1)), await addOffer(staff, {}, { endsAt: '2029-01-01T00:00:00Z' })];
  await collect(first, promo);
  await first.post('/me/deletion');
  const second = await signIn(alias(1));
  expect((await collect(second, promo)).body.reason).toBe('already collected');

  await server.travelTo('2028-01-06T05:00:00Z');
  await server.runNightly();
  expect((await collect(second, promo)).body.reason).toBe('already collected');
  await server.travelDays(1);
  await server.runNightly();
  expect(await server.ctx.db.$count(personLinks, eq(personLinks.memberId, first.id))).toBe(0);
  expect((await collect(second, promo)).status).toBe(200);
});

test('a voucher is refused from the moment that its holder asks for deletion', async () => {
  const holder = await signIn(alias(1));
  const { code } = (await collect(holder, await addOffer(staff))).body;
  await holder.post('/me/deletion');
  expect(await staff.post('/staff/vouchers/redeem', { code, tenantId: WIB_CAFE })).toMatchObject({ status: 409, body: { code: 'voided' } });
});

test("staff never act on their alias's claim, points or voucher, while an alias sees nothing of another's", async () => {
  await grantStaff(server.ctx, alias('work'), [WIB_MALL]);
  const [atWork, atHome, third] = [await signIn(alias('work')), await signIn(alias('home')), await signIn(alias('third'))];
  const claim = await claims.inReview(atHome);
  const { code } = (await collect(atHome, await addOffer(staff))).body;
  const refusals = [
    await atWork.post(`/staff/receipts/${claim.id}/approve`),
    await atWork.post(`/staff/members/${atHome.id}/adjustments`, { points: 5, reason: 'Goodwill' }),
    await atWork.post('/staff/vouchers/redeem', { code, tenantId: WIB_CAFE }),
  ];
  expect(refusals.map(({ body }) => body.code)).toEqual(['own_claim', 'own_points', 'own_voucher']);
  expect((await atWork.get(`/staff/receipts/${claim.id}`)).body.isOwn).toBe(true);
  expect(statusesOf([await third.get(`/media/${claim.imageKey}`), await third.get(`/me/receipts/${claim.id}`)])).toEqual([404, 404]);
});

test('accounts from before there was a key are linked at the next start, and keep what they hold', async () => {
  const promo = await addOffer(staff, { perMemberLimit: 2 });
  const accounts = [await server.addMember({ email: alias(1) }), await server.addMember({ email: alias(2) })];
  for (const account of accounts) await collect(account, promo);
  await server.ctx.db.delete(personKey);
  await linkEarlierAccounts(server.ctx);
  for (const account of accounts) {
    expect((await collect(account, promo)).body.reason).toBe('already collected');
    expect((await account.get('/me/vouchers')).body.items).toMatchObject([{ status: 'active' }]);
  }
});

test("a phone number's next holder is a stranger once it has been given up for twelve months", async () => {
  const first = await signIn('0812 7770 0001');
  await prove(first, '/me/contact', '0812 7770 0002');
  await staff.post(`/staff/members/${first.id}/suspend`, { reason: 'Forgery' });
  const next = await signIn('0812 7770 0001');
  expect((await next.get('/me')).body.suspension).not.toBeNull();
  await server.travelDays(367);
  await server.runNightly();
  expect((await next.get('/me')).body.suspension).toBeNull();
});
