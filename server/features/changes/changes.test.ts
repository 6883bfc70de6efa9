import { gunzipSync } from 'node:zlib';
import { eq, sql } from 'drizzle-orm';
import { claimsOn } from '../../../tests/api/claims';
import { WIB_CAFE, WIB_MALL, WITA_MALL } from '../../../tests/api/fixtures';
import { addOffer, collect } from '../../../tests/api/promoFixtures';
import { type MemberClient, setUpServer } from '../../../tests/api/testServer';
import { until } from '../../../tests/support/program';
import { changeLog } from '../../platform/changes/tables';
import { Watch } from '../../platform/changes/Watch';
import type { Database } from '../../platform/database/Database';
import { MAX_HELD_BY_MEMBER } from '../../platform/http/capacity';
import { grants } from '../members/tables';
import { notify } from '../notifications/notify';

const server = setUpServer();
const claims = claimsOn(server);
const OWN = ['inbox', 'vouchers', 'claims', 'tickets'];
const EVERY = [...OWN, 'reviews', 'support', 'today', 'results'];
let [member, staff] = [] as unknown as [MemberClient, MemberClient];
let waits: jest.SpyInstance;

beforeEach(async () => {
  [member, staff] = [await server.addMember({ mallId: WIB_MALL }), await server.addStaff(WIB_MALL)];
  waits = jest.spyOn(Watch.prototype, 'next');
});
afterEach(() => jest.restoreAllMocks());

const ask = (who: MemberClient, since = '', wait = 0) => who.get(`/me/changes?topics=${EVERY.join()}&since=${since}&wait=${wait}`);
const cursorNow = async (): Promise<string> => (await ask(member)).body.cursor;

/** What each of them is told of this work. */
async function toldOf(work: () => Promise<unknown>, ...callers: MemberClient[]): Promise<string[][]> {
  const since = await cursorNow();
  await work();
  return Promise.all(callers.map(async caller => (await ask(caller, since)).body.changed));
}

/** Resolves once the request is waiting. */
async function held<Answer>(send: () => Promise<Answer>): Promise<{ answer: Promise<Answer> }> {
  waits.mockClear();
  const answer = send();
  await until(() => waits.mock.calls.length > 0, 'the request to wait');
  return { answer };
}

const holdChanges = (who: MemberClient) => cursorNow().then(since => held(() => ask(who, since, 600)));

function tell(who: MemberClient, occasion = 'news', db: Database = server.ctx.db) {
  const notice = { code: 'news', values: { title: { en: 'Open late', id: 'Buka malam' }, body: { en: 'Yes', id: 'Ya' } } } as const;
  return notify(db, who.id, { kind: 'news', occasion, notice, targetType: 'news', targetId: occasion, sentAt: server.now });
}

test('a change is told to its member and to the staff who may see it, and to nobody else', async () => {
  const others = [await server.addMember({ mallId: WITA_MALL }), await server.addStaff(WITA_MALL)];
  await others[1]!.patch('/me', { mallId: WITA_MALL });
  const marketer = await server.addStaffWith({ mallId: WIB_MALL, role: 'marketing' });
  const told = async (work: () => Promise<unknown>) => {
    const [own, managers, marketers, ...rest] = await toldOf(work, member, staff, marketer, ...others);
    expect(rest).toEqual([[], []]);
    return [own, managers, marketers].map(topics => topics!.join());
  };
  const offer = await addOffer(staff);
  expect(await told(() => server.runJobs())).toEqual(['inbox', 'inbox,results', 'inbox,results']);
  expect(await told(() => collect(member, offer))).toEqual(['', 'results', 'results']);
  const scan = { code: (await member.get('/me/vouchers')).body.items[0].code, tenantId: WIB_CAFE };
  expect(await told(() => staff.post('/staff/vouchers/redeem', scan))).toEqual(['vouchers', 'results', 'results']);
  expect(await told(() => staff.post('/staff/vouchers/undo', scan))).toEqual(['vouchers', 'results', 'results']);
  expect(await told(() => member.post('/tickets', { topic: 'technical', message: 'Help' }))).toEqual(['tickets', 'support,today', '']);
  expect(await told(() => claims.submit(member))).toEqual(['claims', 'reviews,today,results', 'results']);
  expect(await told(() => server.runJobs())).toEqual(['inbox,claims', 'reviews,today,results', 'results']);
  expect(await told(() => member.get('/me/notifications'))).toEqual(['', '', '']);
});

test('a cursor that is missing, made up, old or ahead of the database names every topic at once', async () => {
  const [time, transaction] = (await cursorNow()).split('.').map(Number) as [number, number];
  for (const since of ['', 'x', `${time - 120}.${transaction}`, `${time}.${transaction + 1_000_000}`]) {
    expect((await ask(member, since, 600)).body.changed).toEqual(EVERY);
  }
  expect((await member.get('/me/changes')).body.changed).toEqual(OWN);
});

test('a held request is answered by its own change, and its cursor leaves nothing out or over', async () => {
  const { answer } = await holdChanges(member);
  await tell(staff);
  await tell(member);
  const { changed, cursor } = (await answer).body;
  expect([changed, (await ask(member, cursor)).body.changed]).toEqual([['inbox'], []]);
  await tell(member, 'more');
  expect((await ask(member, cursor, 600)).body.changed).toEqual(['inbox']);
});

// The embedded database has one transaction at a time.
(process.env.TEST_DATABASE_URL ? test : test.skip)('a change is found though a later one was committed first', async () => {
  let since = '';
  await server.ctx.db.transaction(async tx => {
    await tell(member, 'slow', tx);
    await tell(staff);
    since = await cursorNow();
  });
  expect([(await ask(member, since)).body.changed, (await ask(staff, since)).body.changed]).toEqual([['inbox'], []]);
});

test('a held request outlives a failure of the database, and then names every topic', async () => {
  const { answer } = await holdChanges(member);
  const warn = jest.spyOn(server.ctx.log, 'warn');
  await server.ctx.db.execute(sql`alter table change_log rename to away`);
  await until(() => warn.mock.calls.length > 0, 'a look to fail');
  await server.ctx.db.execute(sql`alter table away rename to change_log`);
  expect((await answer).body.changed).toEqual(EVERY);
});

test('a claim that is waited for is answered when it is decided, and not to a session that has ended meanwhile', async () => {
  const { id } = (await claims.submit(member)).body;
  const leaving = await server.clientFor(member.id);
  const waitAs = (who: MemberClient) => held(() => who.get(`/me/receipts/${id}?wait=20`));
  const [stayed, left, leftChanges] = [await waitAs(member), await waitAs(leaving), await holdChanges(leaving)];
  await leaving.post('/auth/sign-out');
  await tell(member);
  await server.runJobs();
  expect((await stayed.answer).body.status).toBe('auto_approved');
  expect([(await left.answer).status, (await leftChanges.answer).status]).toEqual([401, 401]);
});

test('the end of a role ends a held request, and nothing of the mall is told after it', async () => {
  const { answer } = await holdChanges(staff);
  await server.ctx.db.delete(grants).where(eq(grants.memberId, staff.id));
  expect((await answer).body.changed).toEqual(EVERY);
  expect(await toldOf(() => claims.submit(member), staff)).toEqual([[]]);
});

test("past a member's share their oldest held request is answered, and nobody else's", async () => {
  const other = await holdChanges(staff);
  const own = [];
  for (let n = 0; n <= MAX_HELD_BY_MEMBER; n++) own.push((await holdChanges(member)).answer);
  expect((await own[0]!).body.changed).toEqual([]);
  await Promise.all([tell(member), tell(staff)]);
  for (const answer of [...own.slice(1), other.answer]) expect((await answer).body.changed).toEqual(['inbox']);
});

test('the log forgets what is old', async () => {
  await tell(member);
  await server.ctx.db.update(changeLog).set({ at: sql`now() - interval '6 minutes'` });
  await tell(staff);
  await server.runJobs();
  const { db } = server.ctx;
  const rowsFor = ({ id }: MemberClient) => db.$count(changeLog, sql`${`notifications:${id}`} = any(${changeLog.keys})`);
  expect([await rowsFor(member), await rowsFor(staff)]).toEqual([0, 1]);
});

describe('a long answer', () => {
  const fetchAs = (who: MemberClient, url: string, headers: object = {}) =>
    server.app.inject({ url, headers: { authorization: `Bearer ${who.token}`, ...headers } });

  beforeEach(async () => {
    for (let n = 0; n < 12; n++) await Promise.all([tell(member, `news ${n}`), tell(staff, `news ${n}`)]);
  });

  test('is gzipped for those who take that, and a short one never', async () => {
    const inbox = (encodings: string, query = '') => fetchAs(member, `/me/notifications${query}`, { 'accept-encoding': encodings });
    const [packed, plain, short] = [await inbox('br, gzip;q=0.5'), await inbox('gzip;q=0, br'), await inbox('gzip', '?limit=1')];
    expect(String(gunzipSync(packed.rawPayload))).toBe(plain.body);
    expect(packed.headers).toMatchObject({ 'content-encoding': 'gzip', vary: 'accept-encoding', 'cache-control': 'no-store' });
    expect([short.json().items.length, short.headers.etag]).toEqual([1, undefined]);
  });

  test('is 304 only for the same account, language and content', async () => {
    const known = { 'if-none-match': (await fetchAs(member, '/me/notifications')).headers.etag };
    const statusFor = async (who: MemberClient, headers = {}) =>
      (await fetchAs(who, '/me/notifications', { ...known, ...headers })).statusCode;
    expect(await fetchAs(member, '/me/notifications', known)).toMatchObject({ statusCode: 304, body: '' });
    expect([await statusFor(staff), await statusFor(member, { 'accept-language': 'id' })]).toEqual([200, 200]);
    await member.post('/me/notifications/read');
    expect(await statusFor(member)).toBe(200);
    await member.post('/auth/sign-out');
    expect(await statusFor(member)).toBe(401);
  });

  test("is not compressed if it holds a voucher's code or a token", async () => {
    const offer = await addOffer(staff, { terms: 'One cup. '.repeat(200) });
    const { id } = (await collect(member, offer)).body;
    for (let n = 0; n < 8; n++) await member.post('/me/push-token', { token: String(n).repeat(300) });
    for (const url of ['/me/vouchers', `/me/vouchers/${id}`, '/me']) {
      const { headers } = await fetchAs(member, url, { 'accept-encoding': 'gzip' });
      expect([url, typeof headers.etag, headers['content-encoding']]).toEqual([url, 'string', undefined]);
    }
  });
});
