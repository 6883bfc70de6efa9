import { anyPhoto, WIB_CAFE, WIB_MALL, WITA_MALL } from '../../../tests/api/fixtures';
import { addOffer, collect } from '../../../tests/api/promoFixtures';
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

test("a ticket about a voucher goes to where it was used, else to a mall that takes it, the member's own first", async () => {
  const staff = await server.addStaff(WIB_MALL, WITA_MALL);
  const easterner = await server.addMember({ mallId: WITA_MALL });
  const voucherFor = async (mallIds: string[], promo = {}) => (await collect(easterner, await addOffer(staff, { mallIds }, promo))).body;
  const mallOf = async ({ id }: { id: string }) => (await open(easterner, { topic: 'voucher', refId: id })).mallId;
  const ofBoth = await voucherFor([WIB_MALL, WITA_MALL]);
  expect(await mallOf(await voucherFor([WIB_MALL]))).toBe(WIB_MALL);
  expect(await mallOf(await voucherFor([WIB_MALL, WITA_MALL], { tenantId: WIB_CAFE }))).toBe(WIB_MALL);
  expect(await mallOf(ofBoth)).toBe(WITA_MALL);
  await staff.post('/staff/vouchers/redeem', { code: ofBoth.code, mallId: WIB_MALL });
  expect(await mallOf(ofBoth)).toBe(WIB_MALL);
});

test('a close stops at a message that staff have not seen, tells the member once, and lasts until either side replies', async () => {
  const [member, staff] = [await server.addMember(), await server.addStaff(WIB_MALL)];
  const { id } = await open(member);
  const close = async (knownMessages?: number) => (await staff.post(`/staff/tickets/${id}/close`, { knownMessages })).body;
  const told = async () => (await member.get('/me/notifications')).body.items.map(({ title }: { title: string }) => title);
  await member.post(`/tickets/${id}/messages`, { message: 'One more thing' });
  expect([(await close(1)).code, await told()]).toEqual(['ticket_changed', []]);
  expect([(await close(2)).status, (await close(2)).status, await told()]).toEqual(['closed', 'closed', ['Your ticket was closed']]);

  expect((await member.post(`/tickets/${id}/messages`, { message: 'Not solved' })).body.status).toBe('open');
  expect([(await close(2)).code, (await close()).status, (await told()).length]).toEqual(['ticket_changed', 'closed', 2]);
  expect((await staff.post(`/staff/tickets/${id}/messages`, { message: 'Found it' })).body.status).toBe('answered');
});

test('a thread is answered and reopened, and an answer always notifies', async () => {
  const notifPrefs = { promos: false, events: false, voucherExpiry: false, news: false };
  const [member, staff] = [await server.addMember({ notifPrefs, language: 'id' }), await server.addStaff(WIB_MALL)];
  const { id } = await open(member);
  expect((await staff.post(`/staff/tickets/${id}/messages`, { message: 'Try again' })).body.status).toBe('answered');
  expect((await member.get('/me/notifications')).body.items).toMatchObject([{ title: 'Tiket Anda sudah dibalas', targetId: id }]);

  await Promise.all(['One', 'Two'].map(message => member.post(`/tickets/${id}/messages`, { message })));
  expect((await member.get(`/tickets/${id}`)).body).toMatchObject({ status: 'open', messages: { length: 4 } });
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
  const closed = await open(member);
  await (await server.addStaff(WIB_MALL)).post(`/staff/tickets/${closed.id}/close`);
  for (let i = 0; i < 20; i++) await open(member);
  expect((await member.post(`/tickets/${closed.id}/messages`, { message: 'Again' })).body.code).toBe('too_many_tickets');
  expect((await open(member)).code).toBe('too_many_tickets');
  const first = (await member.get('/me/tickets?limit=15')).body;
  const second = (await member.get(`/me/tickets?limit=15&cursor=${first.nextCursor}`)).body;
  expect([new Set([...first.items, ...second.items].map(ticket => ticket.id)).size, second.nextCursor]).toEqual([21, null]);
});
