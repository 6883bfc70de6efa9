import { LANGUAGES } from '../../domain/common/language';
import { operationsOf } from '../support/openApi';
import { claimsOn } from './claims';
import { WIB_MALL } from './fixtures';
import { oddValuesOf } from './oddValues';
import { Records } from './Records';
import { setUpServer } from './testServer';

const server = setUpServer();
const claims = claimsOn(server);
const asking = (language: string) => ({ 'accept-language': language });

test("a notification and a note follow their reader's language, and the profile's where the request names none", async () => {
  const [member, staff] = [await server.addMember({ language: 'id' }), await server.addStaff(WIB_MALL)];
  const receipt = await claims.settled(member);
  await server.travelDays(1);
  await staff.post(`/staff/receipts/${receipt.id}/reverse`, { preset: 'refunded', reason: 'Sofa ${x} {{y}}' });
  const newest = async (path: string, language = '*', reader = member) => (await reader.get(path, asking(language))).body.items[0];

  const [en, id] = ['the purchase was refunded: Sofa ${x} {{y}}', 'pembelian telah dikembalikan (refund): Sofa ${x} {{y}}'];
  const inEnglish = { title: 'Receipt reversed', body: `Your Rp235.000 receipt from Kedai Barat no longer earns points: ${en}` };
  expect(await newest('/me/notifications', 'en-GB')).toMatchObject(inEnglish);
  expect(await newest('/me/notifications')).toMatchObject({ title: 'Struk dibatalkan', body: expect.stringContaining(id) });
  expect([await newest('/me/history', 'en'), await newest('/me/history')]).toMatchObject([{ reason: en }, { reason: id }]);
  expect((await newest(`/staff/members/${member.id}/history`, '*', staff)).reason).toBe(en);
  expect((await member.get('/me/dashboard', asking('en'))).body.recent[0].reason).toBe(en);

  await member.patch('/me', { language: 'en' });
  const notification = await newest('/me/notifications');
  expect(notification).toMatchObject(inEnglish);
  expect((await member.post(`/me/notifications/${notification.id}/read`, undefined, asking('id'))).body.title).toBe('Struk dibatalkan');
});

test.each([
  [{ birthDate: '2030-01-01' }, 'birthDate', 'the birth date cannot be in the future', 'tanggal lahir tidak boleh di masa depan'],
  [{ name: ' ' }, 'name', 'please provide the name', 'lengkapi nama terlebih dahulu'],
  [{ interests: ['cars'] }, 'interests.0', 'check the interests, which could not be accepted', 'periksa minat: isiannya tidak valid'],
])('%j is refused in words, with the field beside them', async (changes, field, en, id) => {
  const member = await server.addMember();
  const refusalIn = async (language: string) => (await member.send('PATCH', '/me', changes, asking(language))).body;
  expect([await refusalIn('en'), await refusalIn('id')]).toEqual([en, id].map(reason => ({ code: 'invalid_request', field, reason })));
});

test('a field that is left out is asked for', async () => {
  const { body } = await (await server.addMember()).post('/tickets', { topic: 'technical' });
  expect(body).toMatchObject({ field: 'message', reason: 'please provide the message' });
});

test("a request that can't be read keeps the parser's words out of its reason", async () => {
  const { body } = await server.guest.send('POST', '/auth/otp/request', '{', { 'content-type': 'application/json', ...asking('id') });
  expect(body).toEqual({ code: 'bad_request', reason: 'permintaan tidak dapat dibaca', detail: expect.stringContaining('JSON') });
});

test('a limit on money is written as money', async () => {
  const { body } = await claims.submit(await server.addMember(), { amountIdr: 2_000_000_000 });
  expect(body.reason).toBe('check the total: enter Rp1.000.000.000 or less');
});

test("no refusal of any route's body spells a field's name or a schema's terms", async () => {
  const records = await Records.add(server);
  const reasons = new Set<string>();
  for (const operation of operationsOf((await server.guest.get('/openapi.json')).body)) {
    if (!operation.body) continue;
    const [valid, caller] = [await records.validCall(operation), await records.rightfulCaller(operation)];
    for (const [index, body] of oddValuesOf(operation.body, valid.body).entries()) {
      // A sample is enough, as each field is spoilt in many ways.
      if (index % 3 !== 0) continue;
      const answer = await records.send(caller, operation, { ...valid, body, headers: asking(LANGUAGES[index % 2]!) });
      if (answer.status === 422 && answer.body.reason) reasons.add(answer.body.reason);
    }
  }
  expect(reasons.size).toBeGreaterThan(100);
  expect([...reasons].filter(reason => /[a-z][A-Z_]|^\w+:|expected|undefined|NaN|\bIDR\b/.test(reason))).toEqual([]);
});
