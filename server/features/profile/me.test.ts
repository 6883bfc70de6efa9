import { WIB_MALL } from '../../../tests/api/fixtures';
import { setUpServer } from '../../../tests/api/testServer';

const server = setUpServer();

test('a new member is Silver with no points and every preference on', async () => {
  const { body } = await (await server.addMember()).get('/me');
  expect(body).toMatchObject({ role: 'member', tier: 'silver', pointsBalance: 0, createdAt: server.now.toISOString() });
  expect(body.notifPrefs).toEqual({ promos: true, events: true, voucherExpiry: true, news: true });
});

test('changing one preference keeps the others', async () => {
  const member = await server.addMember();
  await member.patch('/me', { notifPrefs: { promos: false }, mallId: WIB_MALL });
  const { body } = await member.patch('/me', { notifPrefs: { news: false } });
  expect(body).toMatchObject({ mallId: WIB_MALL, notifPrefs: { promos: false, events: true, voucherExpiry: true, news: false } });
});

test('members cannot set their own role, tier, balance or address', async () => {
  const member = await server.addMember();
  const changes = { role: 'staff', staffMallIds: [WIB_MALL], tier: 'platinum', pointsBalance: 9_000, email: 'a@example.com' };
  const { body } = await member.patch('/me', changes);
  expect(body).toMatchObject({ role: 'member', staffMallIds: [], tier: 'silver', pointsBalance: 0, email: null });
});

test.each([
  [{ name: 'x'.repeat(81) }, /^check the name: .*80/],
  [{ name: 'a\0b' }, /^check the name/],
  [{ birthDate: '2030-01-01' }, /future/],
  [{ mallId: 'nowhere' }, /no such mall/],
])('%j is refused with its cause', async (changes, reason) => {
  const response = await (await server.addMember()).patch('/me', changes);
  expect(response).toMatchObject({ status: 422, body: { code: 'invalid_request', reason: expect.stringMatching(reason) } });
});
