import { anyPhoto, WIB_CAFE, WIB_MALL, WITA_MALL } from '../../../tests/api/fixtures';
import { type MemberClient, setUpServer } from '../../../tests/api/testServer';

const server = setUpServer();

const open = async (member: MemberClient, fields = {}) =>
  (await member.post('/tickets', { topic: 'technical', message: 'Help', ...fields })).body;
const claim = async (member: MemberClient, receiptNo: string) =>
  (await member.upload('/receipts', { tenantId: WIB_CAFE, receiptNo, purchaseDate: '2027-01-06', amountIdr: 235_000 }, await anyPhoto()))
    .body;
const reaches = async (staff: MemberClient, { id }: { id: string }) => [
  (await staff.get('/staff/tickets?limit=100')).body.items.some((ticket: { id: string }) => ticket.id === id),
  (await staff.get(`/staff/tickets/${id}`)).status,
];

test("a ticket goes to its receipt's mall, else to the member's, else to all staff", async () => {
  const [west, east] = [await server.addStaff(WIB_MALL), await server.addStaff(WITA_MALL)];
  const easterner = await server.addMember({ mallId: WITA_MALL });
  const aboutReceipt = await open(easterner, { topic: 'receipt', refId: (await claim(easterner, 'T-1')).id });
  const [ofMall, ofNone] = [await open(easterner), await open(await server.addMember())];

  expect([await reaches(west, aboutReceipt), await reaches(east, aboutReceipt)]).toEqual([
    [true, 200],
    [false, 403],
  ]);
  expect([await reaches(west, ofMall), await reaches(east, ofMall)]).toEqual([
    [false, 403],
    [true, 200],
  ]);
  expect([await reaches(west, ofNone), await reaches(east, ofNone)]).toEqual([
    [true, 200],
    [true, 200],
  ]);
});

test('a thread is answered, reopened and closed, and an answer always notifies', async () => {
  const notifPrefs = { promos: false, events: false, voucherExpiry: false, news: false };
  const [member, staff] = [await server.addMember({ notifPrefs, language: 'id' }), await server.addStaff(WIB_MALL)];
  const { id } = await open(member);
  expect((await staff.post(`/staff/tickets/${id}/messages`, { message: 'Try again' })).body.status).toBe('answered');
  expect((await member.get('/me/notifications')).body.items).toMatchObject([{ title: 'Tiket Anda sudah dibalas', targetId: id }]);

  await Promise.all(['One', 'Two'].map(message => member.post(`/tickets/${id}/messages`, { message })));
  expect((await member.get(`/tickets/${id}`)).body).toMatchObject({ status: 'open', messages: { length: 4 } });
  await staff.post(`/staff/tickets/${id}/close`);
  expect((await member.post(`/tickets/${id}/messages`, { message: 'Three' })).body.code).toBe('ticket_closed');
});

test('"This is my receipt" links the refused claim and never names who holds the number', async () => {
  const [holder, owner] = [await server.addMember({ name: 'First Claimant' }), await server.addMember()];
  const held = await claim(holder, 'T-2');
  const refusal = await claim(owner, 'T-2');
  const ticket = await open(owner, { topic: 'receipt', refId: refusal.receiptId });
  expect(ticket).toMatchObject({ refType: 'receipt', refTitle: 'Kedai Barat · Rp235.000' });
  expect(JSON.stringify([refusal, ticket])).not.toMatch(new RegExp(`First Claimant|${holder.id}|${held.id}`));
  expect((await open(owner, { refId: held.id })).code).toBe('invalid_request');
  expect((await holder.get(`/tickets/${ticket.id}`)).status).toBe(404);
});

test('tickets come in pages, and a member has at most twenty open', async () => {
  const member = await server.addMember();
  for (let i = 0; i < 20; i++) await open(member);
  expect((await open(member)).code).toBe('too_many_tickets');
  const first = (await member.get('/me/tickets?limit=15')).body;
  const second = (await member.get(`/me/tickets?limit=15&cursor=${first.nextCursor}`)).body;
  expect([new Set([...first.items, ...second.items].map(ticket => ticket.id)).size, second.nextCursor]).toEqual([20, null]);
});
