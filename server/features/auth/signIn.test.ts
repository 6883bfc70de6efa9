import { eq, sql } from 'drizzle-orm';
import { BRAND } from '../../../domain/brand/brand';
import { addMs, DAY_MS, MINUTE_MS } from '../../../domain/common/time';
import { clientOf } from '../../../tests/api/client';
import { WIB_MALL } from '../../../tests/api/fixtures';
import { setUpServer, START } from '../../../tests/api/testServer';
import { rowsOf } from '../../platform/database/Database';
import { printedDelivery } from '../../platform/delivery/codeDelivery';
import { networkOf } from '../../platform/http/network';
import { sha256 } from '../../platform/secrets';
import { consents } from '../policies/tables';
import { grantStaff } from '../team/asOperator';
import { authFeature } from './feature';
import { makeReviewerCode, revokeReviewerCode } from './reviewers';
import { lastUses, rateCounters } from './tables';

const server = setUpServer();
let lastCode = '';

beforeEach(() => {
  server.ctx.codes = printedDelivery(line => (lastCode = line.slice(-6)));
});

const requestCode = (contact: object) => server.guest.post('/auth/otp/request', contact);
const verify = (requestId: string, code = lastCode) => server.guest.post('/auth/otp/verify', { requestId, code });
const signIn = async (contact: object) => (await verify((await requestCode(contact)).body.requestId)).body;
const wrongCode = () => (lastCode === '000000' ? '000001' : '000000');

const codeVerifier = 'v'.repeat(64);
const redirectUri = `${BRAND.linkScheme}://signed-in`;
const link = (changes = {}) =>
  `/auth/authorize?${new URLSearchParams({ redirect_uri: redirectUri, state: 'a&b', code_challenge: sha256(codeVerifier), code_challenge_method: 'S256', ...changes })}`;
const submit = (url: string, fields: Record<string, string>) => server.guest.submit(url, fields);
const follow = async (url: string, fields: Record<string, string>) => String((await submit(url, fields)).headers.location);
const textOf = async (answer: Promise<{ body: unknown }>) => String((await answer).body);

describe('one-time codes', () => {
  test.each([
    [
      'phone',
      [
        '081234567890',
        '+62 812-3456-7890',
        '6281234567890',
        ' (0812) 3456 7890 ',
        '\u202a+62 812\u20113456\u20117890\u202c',
        '\u200e \u20660812\u00a03456 7890\u2069',
      ],
      '+6281234567890',
    ],
    ['email', ['ani@example.org', ' ANI@Example.ORG ', '\u200eani@example.org\u200f'], 'ani@example.org'],
  ])('every spelling of one %s is one member', async (channel, spellings, stored) => {
    const sessions = [];
    for (const spelling of spellings) sessions.push(await signIn({ [channel]: spelling }));
    expect(new Set(sessions.map(session => session.memberId)).size).toBe(1);
    expect((await clientOf(server.app, sessions[0].token).get('/me')).body).toMatchObject({
      [channel]: stored,
      name: '',
      pointsBalance: 0,
    });
  });

  test.each([
    {},
    { email: 'nobody' },
    { phone: '12' },
    { email: 'a@example.org\r\nBcc: b@example.org' },
    { email: 'a@example.org', phone: '081234567890' },
  ])('%j is refused', async contact => expect((await requestCode(contact)).body.code).toBe('invalid_contact'));

  test('a code works once, even when sent twice at once', async () => {
    const { requestId } = (await requestCode({ email: 'once@example.org' })).body;
    const answers = await Promise.all([verify(requestId), verify(requestId)]);
    expect(answers.map(answer => answer.status).sort()).toEqual([200, 422]);
  });

  test.each([
    [4, 200],
    [5, 422],
  ])('after %i wrong tries the right code gets %i', async (tries, status) => {
    const { requestId } = (await requestCode({ email: `tries${tries}@example.org` })).body;
    await Promise.all(Array.from({ length: tries }, () => verify(requestId, wrongCode())));
    expect((await verify(requestId)).status).toBe(status);
  });

  test('a code lasts ten minutes', async () => {
    const { requestId } = (await requestCode({ email: 'late@example.org' })).body;
    server.now = addMs(server.now, 10 * MINUTE_MS);
    expect((await verify(requestId)).body.code).toBe('code_expired');
  });

  test('requests are limited per address, while others on the same IP address go on', async () => {
    for (let i = 0; i < 5; i++) expect((await requestCode({ email: 'eager@example.org' })).status).toBe(200);
    expect(await requestCode({ email: 'EAGER@example.org' })).toMatchObject({ status: 429, headers: { 'retry-after': '600' } });
    expect((await requestCode({ email: 'neighbour@example.org' })).status).toBe(200);
    server.now = addMs(server.now, 10 * MINUTE_MS);
    expect((await requestCode({ email: 'eager@example.org' })).status).toBe(200);
  });

  test('codes and tokens are stored hashed', async () => {
    const { token } = await signIn({ email: 'hashed@example.org' });
    await requestCode({ email: 'hashed@example.org' });
    const stored = await rowsOf<{ hash: string }>(
      server.ctx.db,
      sql`select token_hash as hash from sessions union select code_hash from one_time_codes`
    );
    expect(stored.filter(({ hash }) => hash.includes(token) || hash.includes(lastCode))).toEqual([]);
    expect(stored).toContainEqual({ hash: sha256(token) });
  });
});

describe('codes by SMS', () => {
  let numbers = 0;
  const newNumber = () => `+62813${String(++numbers).padStart(8, '0')}`;
  async function memberNumber(phone = newNumber()): Promise<string> {
    await server.addMember({ phone });
    return phone;
  }
  const ask = async (phone: string, remoteAddress = '192.0.2.1') =>
    (await server.app.inject({ method: 'POST', url: '/auth/otp/request', payload: { phone }, remoteAddress })).json();
  const outcome = async (phone: string, from?: string): Promise<string> => (await ask(phone, from)).code ?? 'sent';
  const sentOf = async (count: number, one: (n: number) => Promise<string>) =>
    (await Promise.all(Array.from({ length: count }, (_, n) => one(n)))).filter(code => code === 'sent').length;

  beforeEach(() => server.ctx.db.delete(rateCounters));
  afterEach(() => server.changeSettings({}));

  test.each([
    ['a landline', '021 555 1234', 'invalid_contact'],
    ['a premium number', '+62 809 123 4567', 'invalid_contact'],
    ['a toll-free number', '+62 800 123 4567', 'invalid_contact'],
    ['a satellite phone', '+881 6 1234 5678', 'invalid_contact'],
    ["another country's mobile", '+65 8123 4567', 'channel_unavailable'],
  ])('are not sent to %s, for signing in or as a new address', async (_kind, phone, code) => {
    lastCode = 'none';
    const change = await (await server.addMember()).post('/me/contact/request', { phone });
    expect([await outcome(phone), change.body.code, lastCode]).toEqual([code, code, 'none']);
  });

  test("go to an allowed country's mobiles, and to any number that is on an account", async () => {
    await server.changeSettings({ SMS_COUNTRIES: 'id, sg' });
    await server.addMember({ phone: '+60123456780', deletionRequestedAt: server.now });
    const phones = ['+6581234567', await memberNumber('+60123456789'), await memberNumber('+62215551235'), '+60123456780', '+6561234567'];
    expect(await Promise.all(phones.map(phone => outcome(phone)))).toEqual([
      'sent',
      'sent',
      'sent',
      'channel_unavailable',
      'invalid_contact',
    ]);
  });

  test('stop at the daily budget in a rush from many networks, half of which is kept for members', async () => {
    await server.changeSettings({ SMS_PER_DAY: '10' });
    expect(await sentOf(12, n => outcome(newNumber(), `192.0.2.${n}`))).toBe(5);
    expect(await ask(newNumber())).toMatchObject({ code: 'sms_budget_spent', retryAfterSeconds: 12 * 3_600 });
    expect(await sentOf(12, async () => outcome(await memberNumber()))).toBe(5);
    expect((await requestCode({ email: 'instead@example.org' })).status).toBe(200);
    server.now = addMs(server.now, DAY_MS / 2);
    expect(await outcome(newNumber())).toBe('sent');
  });

  test("a flood from one /64 stops at its share, and leaves that network's members and other networks alone", async () => {
    await server.changeSettings({ SMS_PER_DAY: '400' });
    const first = { ...(await ask(newNumber(), '2001:db8::1')), code: lastCode };
    expect(await sentOf(110, n => outcome(newNumber(), `2001:db8::${n}:1`))).toBe(99);
    expect([await outcome(await memberNumber(), '2001:db8::1'), await outcome(newNumber(), '2001:db8:0:1::1')]).toEqual(['sent', 'sent']);

    // An honest crowd uses its codes, and each makes room for the next.
    await verify(first.requestId, first.code);
    expect(await sentOf(2, () => outcome(newNumber(), '2001:db8::2'))).toBe(1);
  });

  test('one number gets 20 a day, however many of them it uses', async () => {
    const phone = newNumber();
    for (let n = 0; n < 20; n++) expect(await signIn({ phone })).toHaveProperty('token');
    expect(await outcome(phone)).toBe('too_many_requests');
  });

  test.each([
    ['refuses costs no budget', 'Error', 'sent'],
    ['never answers does', 'TimeoutError', 'sms_budget_spent'],
  ])('one that the gateway %s', async (_case, name, next) => {
    await server.changeSettings({ SMS_PER_DAY: '2' });
    jest.spyOn(server.ctx.codes.senders, 'phone').mockRejectedValueOnce(Object.assign(new Error('gateway'), { name }));
    expect([await outcome(newNumber()), await outcome(newNumber())]).toEqual(['code_not_sent', next]);
  });
});

test.each([
  ['192.0.2.1', '::ffff:192.0.2.1', '192.0.2.2'],
  ['192.0.2.1', '192.0.2.1:4711', '::ffff:192.0.2.2'],
  ['2001:db8::1', '[2001:0DB8:0:0:ffff::2]:4711', '2001:db8:0:1::1'],
])('%s is the same network as %s, and not as %s', (ip, same, other) => {
  expect([same, other].map(each => networkOf(each) === networkOf(ip))).toEqual([true, false]);
});

describe('tokens', () => {
  test('lapse after 90 days unused, and not while in use', async () => {
    const member = await server.addMember();
    for (const [days, status] of [
      [89, 200],
      [89, 200],
      [91, 401],
    ] as const) {
      server.now = addMs(server.now, days * DAY_MS);
      expect((await member.get('/me')).status).toBe(status);
    }
  });

  test('signing out revokes that token alone', async () => {
    const phone = await server.addMember();
    const tablet = await server.clientFor(phone.id);
    await phone.post('/auth/sign-out');
    expect([(await phone.get('/me')).status, (await tablet.get('/me')).status]).toEqual([401, 200]);
  });
});

describe('the sign-in page', () => {
  async function authorize(): Promise<URL> {
    const codeStep = String((await submit(link(), { address: 'page@example.org' })).headers.location);
    expect(String((await server.guest.get(codeStep)).body)).toContain('page@example.org');
    expect(String((await submit(codeStep, { code: wrongCode() })).body)).toContain('wrong code, please try again');
    return new URL(String((await submit(codeStep, { code: lastCode })).headers.location));
  }

  test('survives a reload and a wrong code, and its authorization code works once', async () => {
    const back = await authorize();
    expect([back.protocol, back.searchParams.get('state')]).toEqual([`${BRAND.linkScheme}:`, 'a&b']);
    const exchange = () => server.guest.post('/auth/token', { code: back.searchParams.get('code'), codeVerifier, redirectUri });
    expect([(await exchange()).status, (await exchange()).status]).toEqual([200, 422]);
  });

  describe('with a second code', () => {
    async function askTwice(address: string, minutesApart = 1) {
      const firstStep = await follow(link(), { address });
      const first = lastCode;
      server.now = addMs(server.now, minutesApart * MINUTE_MS);
      const step = await follow(firstStep, { address });
      return { firstStep, step, first, second: lastCode };
    }

    test('says each time that it was sent', async () => {
      const { firstStep, step } = await askTwice('told@example.org');
      expect(await textOf(server.guest.get(firstStep))).not.toContain('on its way');
      expect(await textOf(server.guest.get(step))).toContain('A new code is on its way, 2 in all');
      expect(await textOf(server.guest.get(await follow(step, { address: 'told@example.org' })))).toContain('3 in all');
    });

    test('takes the earlier one too, and only one of the two when both come at once', async () => {
      const { step, first } = await askTwice('slow@example.org');
      expect(await follow(step, { code: first })).toContain(`${redirectUri}?code=`);
      const both = await askTwice('slow@example.org');
      const answers = await Promise.all([both.first, both.second].map(code => submit(both.step, { code })));
      expect(answers.map(({ status }) => status).sort()).toEqual([303, 422]);
    });

    test('calls an earlier one that has expired no longer valid', async () => {
      const { step, first, second } = await askTwice('lapsed@example.org', 10);
      expect(await textOf(submit(step, { code: first }))).toContain('no longer valid');
      expect((await submit(step, { code: second })).status).toBe(303);
    });

    test("a wrong try counts against both, and not against another sign-in's code, which doesn't work here", async () => {
      const address = 'guessed@example.org';
      const otherStep = await follow(link({ code_challenge: sha256('other') }), { address });
      const otherCode = lastCode;
      const { firstStep, step, first } = await askTwice(address);
      const guesses = await Promise.all(Array.from({ length: 5 }, () => submit(step, { code: otherCode })));
      expect(guesses.map(({ status }) => status)).toEqual(Array(5).fill(422));
      expect((await submit(firstStep, { code: first })).status).toBe(422);
      expect((await submit(otherStep, { code: otherCode })).status).toBe(303);
    });

    test('stays at the code when no more may be sent', async () => {
      const { step } = await askTwice('impatient@example.org');
      for (let more = 0; more < 3; more++) await submit(step, { address: 'impatient@example.org' });
      const { status, body } = await submit(step, { address: 'impatient@example.org' });
      expect([status, String(body)]).toEqual([429, expect.stringContaining('name="code"')]);
    });
  });

  test('resumes at the code that is awaited, and otherwise at the address', async () => {
    const ownLink = link({ code_challenge: sha256('resumed') });
    const resume = async () =>
      String((await server.guest.get(String((await server.guest.get(`${ownLink}&resume=1`)).headers.location))).body);
    expect(await resume()).toContain('Send code');
    await submit(ownLink, { address: 'resumed@example.org' });
    expect(await resume()).toContain('<strong>resumed@example.org');
    server.now = addMs(server.now, 10 * MINUTE_MS);
    expect(await resume()).toContain('Send code');
  });

  test.each([{ codeVerifier: 'w'.repeat(64) }, { redirectUri: `${BRAND.linkScheme}://other` }])('gives no token for %j', async change => {
    const code = (await authorize()).searchParams.get('code');
    expect((await server.guest.post('/auth/token', { code, codeVerifier, redirectUri, ...change })).status).toBe(422);
  });

  test.each([
    { redirect_uri: 'https://example.org/signed-in' },
    { redirect_uri: `${redirectUri}/more` },
    { code_challenge_method: 'plain' },
  ])('refuses a link with %j', async change => expect((await submit(link(change), { address: 'page@example.org' })).status).toBe(400));

  test.each(['', 'address=a&address=b'])('shows its form again when it is sent "%s"', async form => {
    const { status, body } = await server.guest.send('POST', link(), form, { 'content-type': 'application/x-www-form-urlencoded' });
    expect([status, String(body)]).toEqual([422, expect.stringContaining('<form')]);
  });

  test('keeps what was typed as text, in the language asked for', async () => {
    const html = String((await submit(link({ ui_locales: 'id' }), { address: '"><script>@' })).body);
    expect(html).toContain('alamat email tidak valid');
    expect(html).toContain('value="&quot;&gt;&lt;script&gt;@"');
  });

  test('offers only the channels that can deliver', async () => {
    delete server.ctx.codes.senders.phone;
    expect(String((await server.guest.get(link())).body)).not.toMatch(/phone/i);
    expect((await requestCode({ phone: '081234567890' })).body.code).toBe('channel_unavailable');
  });
});

describe('consent', () => {
  const consentsOf = (memberId: string) =>
    server.ctx.db.select().from(consents).where(eq(consents.memberId, memberId)).orderBy(consents.acceptedAt, consents.policy);
  const versionOn = async (path: string) => /Version (\w+)</.exec(await textOf(server.guest.get(path)))![1];
  afterEach(() => server.changeSettings({}));

  test('the sign-in page links to the notice and the terms, and registering there records their versions', async () => {
    const page = link({ ui_locales: 'id' });
    expect(await textOf(server.guest.get(page))).toMatch(/menyetujui <a href="\/terms\?lang=id">.*<a href="\/privacy\?lang=id">/);
    const back = new URL(await follow(await follow(page, { address: 'consents@example.org' }), { code: lastCode }));
    const { memberId } = (await server.guest.post('/auth/token', { code: back.searchParams.get('code'), codeVerifier, redirectUri })).body;
    expect(await consentsOf(memberId)).toMatchObject([
      { policy: 'privacy', version: await versionOn('/privacy'), language: 'id', via: 'page', acceptedAt: server.now },
      { policy: 'terms', version: await versionOn('/terms') },
    ]);
  });

  test('a changed text is recorded at the next sign-in, and the one that was accepted stays readable', async () => {
    const earlier = await versionOn('/terms');
    const { memberId } = await signIn({ email: 'again@example.org' });
    await server.changeSettings({ POINT_LIFE_MONTHS: '24' });
    server.now = addMs(server.now, DAY_MS);
    await signIn({ email: 'again@example.org' });
    expect(await consentsOf(memberId)).toMatchObject([
      { policy: 'privacy', via: 'api' },
      { policy: 'terms', version: earlier },
      { policy: 'terms', version: await versionOn('/terms'), acceptedAt: server.now },
    ]);
    expect(await textOf(server.guest.get('/terms'))).toContain('expire 24 months');
    expect(await textOf(server.guest.get(`/terms?version=${earlier}`))).toMatch(/since been replaced.*expire 12 months/s);
    expect((await server.guest.get('/terms?version=none')).status).toBe(404);
  });
});

describe('a number that may have been recycled', () => {
  const birthDate = '1980-05-17';
  const SIX_MONTHS_ON = new Date('2027-07-06T16:00:00Z');
  let numbers = 0;
  async function unused(fields: Parameters<typeof server.addMember>[0] = { birthDate }) {
    const phone = `+62817${String(++numbers).padStart(8, '0')}`;
    server.now = START;
    const { id } = await server.addMember({ phone, ...fields });
    server.now = addMs(SIX_MONTHS_ON, DAY_MS);
    return { id, phone };
  }
  async function outcome(phone: string, given?: string): Promise<string> {
    const { requestId } = (await requestCode({ phone })).body;
    const { body } = await server.guest.post('/auth/otp/verify', { requestId, code: lastCode, birthDate: given });
    return body.memberId ?? body.code;
  }

  test('needs the birth date after six months, with the same code, and then not again', async () => {
    const { id, phone } = await unused();
    const { requestId } = (await requestCode({ phone })).body;
    const answer = async (more: object) => (await server.guest.post('/auth/otp/verify', { requestId, code: lastCode, ...more })).body;
    expect((await answer({ code: wrongCode(), birthDate })).code).toBe('wrong_code');
    expect((await answer({})).code).toBe('birth_date_needed');
    expect((await answer({ birthDate: '1980-05-18' })).code).toBe('wrong_birth_date');
    expect((await answer({ birthDate })).memberId).toBe(id);
    expect(await outcome(phone)).toBe(id);
  });

  test('needs none on the last day, by e-mail, or while a signed-in app is being used', async () => {
    const [early, mailed] = [await unused(), await unused({ birthDate, email: 'unused@example.org' })];
    expect((await signIn({ email: 'unused@example.org' })).memberId).toBe(mailed.id);
    server.now = SIX_MONTHS_ON;
    expect(await outcome(early.phone)).toBe(early.id);

    const active = await server.addMember({ phone: '+6281799999999', birthDate });
    for (let visits = 0; visits < 3; visits++) {
      server.now = addMs(server.now, 80 * DAY_MS);
      await active.get('/me');
    }
    expect(await outcome('+6281799999999')).toBe(active.id);
  });

  test('allows three guesses in all, however many codes or guesses come at once, until the desk has seen the member', async () => {
    const { id, phone } = await unused();
    const { requestId } = (await requestCode({ phone })).body;
    const guess = (day: number) => server.guest.post('/auth/otp/verify', { requestId, code: lastCode, birthDate: `1990-01-0${day}` });
    await Promise.all([1, 2, 3, 4, 5].map(guess));
    expect(await server.ctx.db.select().from(lastUses).where(eq(lastUses.memberId, id))).toMatchObject([{ birthDateTries: 3 }]);
    server.now = addMs(server.now, 400 * DAY_MS);
    expect(await outcome(phone, birthDate)).toBe('ask_the_desk');
    await (await server.addStaff(WIB_MALL)).patch(`/staff/members/${id}`, { name: 'Test Member', birthDate });
    expect([await outcome(phone), await outcome(phone, birthDate)]).toEqual(['birth_date_needed', id]);
  });

  test('with no birth date to ask for goes to the desk, which can enter one or move the account', async () => {
    const [dated, moved] = [await unused({}), await unused({})];
    expect([await outcome(dated.phone), await outcome(dated.phone, birthDate)]).toEqual(['ask_the_desk', 'ask_the_desk']);
    const [desk, colleague] = [await server.addStaff(WIB_MALL), await server.addStaff(WIB_MALL)];
    await desk.patch(`/staff/members/${dated.id}`, { name: 'Test Member', birthDate });
    expect(await outcome(dated.phone, birthDate)).toBe(dated.id);

    const asked = await desk.post(`/staff/members/${moved.id}/move`, { phone: '+6281788888888', reason: 'Showed an ID' });
    await colleague.post(`/staff/confirmations/${asked.body.id}/confirm`);
    expect(await outcome('+6281788888888')).toBe(moved.id);
    expect(await outcome(moved.phone)).toMatch(new RegExp(`^(?!${moved.id})[\\da-f-]{36}$`));
  });

  test('opens a registration that was never finished, unless it has a role', async () => {
    const [blank, hired] = [await unused({ name: '' }), await unused({ name: '' })];
    await grantStaff(server.ctx, hired.phone, [WIB_MALL]);
    expect([await outcome(blank.phone), await outcome(hired.phone)]).toEqual([blank.id, 'ask_the_desk']);
  });

  test('is asked about on the sign-in page, which shows nothing of the account', async () => {
    const { phone } = await unused({ birthDate, name: 'Former Owner' });
    const step = await follow(link(), { address: phone });
    const asked = await textOf(submit(step, { code: lastCode }));
    expect(asked).toMatch(new RegExp(`name="code" value="${lastCode}".*name="birthDate"`, 's'));
    expect(asked).not.toMatch(/Former|1980|role="alert"/);
    expect(await textOf(submit(step, { code: lastCode, birthDate: '2000-01-01' }))).toMatch(/name="birthDate".*not the birth date/s);
    expect(await follow(step, { code: lastCode, birthDate })).toContain(`${redirectUri}?code=`);
  });
});

describe("a reviewer's code", () => {
  const codeFor = async (address: string, days = 14) => /code (\d{12})\./.exec(await makeReviewerCode(server.ctx, address, days))![1]!;
  const enter = async (email: string, code: string) => (await verify((await requestCode({ email })).body.requestId, code)).body;
  const statusOf = async ({ token }: { token: string }) => (await clientOf(server.app, token).get('/me')).status;

  test('signs that one member in again and again, with nothing sent, until it lapses with its sessions', async () => {
    lastCode = 'none';
    const code = await codeFor('review@example.org', 2);
    const [first, second] = [await enter('review@example.org', code), await enter('review@example.org', code)];
    expect([lastCode, await statusOf(first), second.memberId]).toEqual(['none', 200, first.memberId]);
    await server.addMember({ email: 'bystander@example.org' });
    expect((await enter('bystander@example.org', code)).code).toBe('wrong_code');
    server.now = addMs(server.now, 2 * DAY_MS);
    expect([await statusOf(first), (await enter('review@example.org', code)).code]).toEqual([401, 'wrong_code']);
    expect((await signIn({ email: 'review@example.org' })).memberId).toBe(first.memberId);
  });

  test('for a phone number works past the limits on codes, and spends no SMS', async () => {
    const code = await codeFor('081355500001');
    await server.changeSettings({ SMS_PER_DAY: '1' });
    const statuses = new Set<number>();
    for (let n = 0; n < 6; n++) statuses.add((await verify((await requestCode({ phone: '081355500001' })).body.requestId, code)).status);
    await server.changeSettings({});
    expect([...statuses]).toEqual([200]);
  });

  test('that a wrong clock made to last for years ends once the clock is right, and no last use stays in the future', async () => {
    server.now = addMs(START, 1_000 * DAY_MS);
    const session = await enter('ahead@example.org', await codeFor('ahead@example.org'));
    server.now = START;
    await authFeature.rewind?.(server.ctx, addMs(START, 1_000 * DAY_MS));
    expect(await statusOf(session)).toBe(401);
    expect(await server.ctx.db.select().from(lastUses).where(eq(lastUses.memberId, session.memberId))).toMatchObject([{ usedAt: START }]);
  });

  test('has five tries, like any code', async () => {
    const code = await codeFor('guess@example.org');
    const { requestId } = (await requestCode({ email: 'guess@example.org' })).body;
    for (let tries = 0; tries < 5; tries++) await verify(requestId, '1'.repeat(12));
    expect((await verify(requestId, code)).body.code).toBe('code_expired');
  });

  test.each([
    ['is replaced', 'replaced@example.org', (address: string) => codeFor(address)],
    ['is revoked', 'revoked@example.org', (address: string) => revokeReviewerCode(server.ctx, address)],
    ['is on an account that becomes staff', 'hired@example.org', (address: string) => grantStaff(server.ctx, address, [WIB_MALL])],
  ])('that %s opens nothing, by a session or a sign-in under way either', async (_what, address, end) => {
    const code = await codeFor(address);
    const session = await enter(address, code);
    const back = new URL(await follow(await follow(link(), { address }), { code }));
    await end(address);
    const late = (await server.guest.post('/auth/token', { code: back.searchParams.get('code'), codeVerifier, redirectUri })).body;
    expect([await statusOf(session), await statusOf(late), (await enter(address, code)).code]).toEqual([401, 401, 'wrong_code']);
  });

  test("is not made for staff, for another account of a staff member's, or without an end", async () => {
    await grantStaff(server.ctx, 'boss@example.org', [WIB_MALL]);
    for (const address of ['boss@example.org', 'boss+review@example.org']) await expect(codeFor(address)).rejects.toThrow('staff member');
    for (const days of [0, 91, NaN]) await expect(codeFor('days@example.org', days)).rejects.toThrow('--days');
  });

  test('lets the reviewer delete the account, but not put an address of their own on it', async () => {
    const code = await codeFor('kept@example.org');
    const reviewer = clientOf(server.app, (await enter('kept@example.org', code)).token);
    const { requestId } = (await reviewer.post('/me/contact/request', { email: 'own@example.org' })).body;
    expect((await reviewer.post('/me/contact/verify', { requestId, code: lastCode })).body.code).toBe('review_account');
    expect((await reviewer.post('/me/deletion')).status).toBe(200);
    expect((await enter('kept@example.org', code)).code).toBe('wrong_code');
  });
});
