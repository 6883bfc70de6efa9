import { sql } from 'drizzle-orm';
import { addMs, DAY_MS, MINUTE_MS } from '../../../domain/common/time';
import { clientOf } from '../../../tests/api/client';
import { setUpServer } from '../../../tests/api/testServer';
import { rowsOf } from '../../platform/database/Database';
import { printedDelivery } from '../../platform/delivery/codeDelivery';
import { sha256 } from '../../platform/secrets';

const server = setUpServer();
let lastCode = '';

beforeEach(() => {
  server.ctx.codes = printedDelivery(line => (lastCode = line.slice(-6)));
});

const requestCode = (contact: object) => server.guest.post('/auth/otp/request', contact);
const verify = (requestId: string, code = lastCode) => server.guest.post('/auth/otp/verify', { requestId, code });
const signIn = async (contact: object) => (await verify((await requestCode(contact)).body.requestId)).body;
const wrongCode = () => (lastCode === '000000' ? '000001' : '000000');

describe('one-time codes', () => {
  test.each([
    ['phone', ['081234567890', '+62 812-3456-7890', '6281234567890', ' (0812) 3456 7890 '], '+6281234567890'],
    ['email', ['ani@example.org', ' ANI@Example.ORG '], 'ani@example.org'],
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
  const codeVerifier = 'v'.repeat(64);
  const redirectUri = 'mallloyalty://signed-in';
  const link = (changes = {}) =>
    `/auth/authorize?${new URLSearchParams({ redirect_uri: redirectUri, state: 'a&b', code_challenge: sha256(codeVerifier), code_challenge_method: 'S256', ...changes })}`;
  const submit = (url: string, fields: Record<string, string>) =>
    server.guest.send('POST', url, String(new URLSearchParams(fields)), { 'content-type': 'application/x-www-form-urlencoded' });

  async function authorize(): Promise<URL> {
    const codeStep = String((await submit(link(), { address: 'page@example.org' })).headers.location);
    expect(String((await server.guest.get(codeStep)).body)).toContain('page@example.org');
    expect(String((await submit(codeStep, { code: wrongCode() })).body)).toContain('wrong code, please try again');
    return new URL(String((await submit(codeStep, { code: lastCode })).headers.location));
  }

  test('survives a reload and a wrong code, and its authorization code works once', async () => {
    const back = await authorize();
    expect([back.protocol, back.searchParams.get('state')]).toEqual(['mallloyalty:', 'a&b']);
    const exchange = () => server.guest.post('/auth/token', { code: back.searchParams.get('code'), codeVerifier, redirectUri });
    expect([(await exchange()).status, (await exchange()).status]).toEqual([200, 422]);
  });

  test.each([{ codeVerifier: 'w'.repeat(64) }, { redirectUri: 'mallloyalty://other' }])('gives no token for %j', async change => {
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
