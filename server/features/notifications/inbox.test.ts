import { WIB_MALL, WITA_MALL } from '../../../tests/api/fixtures';
import { type MemberClient, setUpServer } from '../../../tests/api/testServer';

const server = setUpServer();

const NEWS = { mallIds: [WIB_MALL], title: { en: 'Double points', id: 'Poin ganda' }, body: { en: 'All week', id: 'Sepekan penuh' } };
const inboxOf = async (member: MemberClient) => (await member.get('/me/notifications')).body;
const titlesOf = async (member: MemberClient) => (await inboxOf(member)).items.map(({ title }: { title: string }) => title);

test("news reaches the mall's members and those of none, once, in their language, unless they turned it off", async () => {
  const staff = await server.addStaff(WIB_MALL);
  const members = await Promise.all([
    server.addMember({ mallId: WIB_MALL, language: 'id' }),
    server.addMember(),
    server.addMember({ mallId: WITA_MALL }),
    server.addMember({ notifPrefs: { promos: true, events: true, voucherExpiry: true, news: false } }),
  ]);
  await Promise.all([1, 2].map(() => staff.post('/staff/news', NEWS, { 'idempotency-key': 'news' })));
  await Promise.all([server.runJobs(), server.runJobs()]);
  expect(await Promise.all(members.map(titlesOf))).toEqual([['Poin ganda'], ['Double points'], [], []]);
  expect((await staff.post('/staff/news', { ...NEWS, mallIds: [WIB_MALL, WITA_MALL] })).status).toBe(403);
});

test('news in one language, either one, reaches everyone in that language, but half a text is refused', async () => {
  const staff = await server.addStaff(WIB_MALL);
  const readers = [await server.addMember({ language: 'id' }), await server.addMember({ language: 'en' })];
  const send = async (title: object, body: object) => (await staff.post('/staff/news', { ...NEWS, title, body })).body;
  await send({ id: 'Kabar', en: ' ' }, { id: 'Baik', en: '' });
  await send({ en: 'News' }, { en: 'Good' });
  const refused = [
    await send({}, {}),
    await send({ id: 'Kabar', en: 'News' }, { id: 'Baik' }),
    await send({ id: 'Kabar' }, { en: 'Good' }),
  ];
  expect(refused).toMatchObject([{ field: 'title.id' }, { field: 'body.en', reason: 'please provide the text' }, { field: 'title.en' }]);
  await server.runJobs();
  for (const reader of readers) expect((await titlesOf(reader)).sort()).toEqual(['Kabar', 'News']);
});

test("reading lowers the unread count, and only the owner's", async () => {
  const [staff, member, other] = [await server.addStaff(WIB_MALL), await server.addMember(), await server.addMember()];
  for (let i = 0; i < 3; i++) await staff.post('/staff/news', NEWS);
  await server.runJobs();
  const { id } = (await inboxOf(member)).items[0];
  expect((await other.post(`/me/notifications/${id}/read`)).status).toBe(404);
  expect((await member.post(`/me/notifications/${id}/read`)).body.readAt).toBe(server.now.toISOString());
  expect((await inboxOf(member)).unreadCount).toBe(2);
  await member.post('/me/notifications/read');
  expect([(await inboxOf(member)).unreadCount, (await inboxOf(other)).unreadCount]).toEqual([0, 3]);
});

test('a push token is kept once', async () => {
  const member = await server.addMember();
  for (const token of ['a', 'b', 'a']) await member.post('/me/push-token', { token });
  expect((await member.get('/me')).body.pushTokens).toEqual(['b', 'a']);
});
