import { tmpdir } from 'node:os';
import { relative } from 'node:path';
import { BRAND } from '../../domain/brand/brand';
import { packagePath } from '../../server/platform/paths';
import { Gateways } from '../support/Gateways';
import { httpClient } from '../support/httpClient';
import { RunningProgram, runProgram, scratchFolder } from '../support/program';

jest.setTimeout(180_000);

const folder = scratchFolder();
const gateways = new Gateways();
const { mails, texts, mailServer, smsGateway } = gateways;
let server: RunningProgram;
let guest: ReturnType<typeof httpClient>;
const secrets = ['ani@example.org', '81234567890'];

beforeAll(async () => {
  server = await RunningProgram.start(['serve', '--data', folder.path], {
    ...(await gateways.start()),
    MAIL_FROM: 'Mall <no-reply@example.org>',
    SMS_GATEWAY_TOKEN: 'gateway-secret',
  });
  guest = httpClient(server.url);
});

afterAll(async () => {
  await server.stop();
  smsGateway.close();
  folder.remove();
});

async function signIn(contact: object, delivered: () => string): Promise<number> {
  const { requestId } = (await guest.post('/auth/otp/request', contact, { 'accept-language': 'id-ID' })).body;
  const code = /(\d{6}) adalah kode/.exec(delivered())![1]!;
  expect((await guest.post('/auth/otp/verify', { requestId, code: code === '000000' ? '1' : '000000' })).status).toBe(422);
  const { status, body } = await guest.post('/auth/otp/verify', { requestId, code });
  secrets.push(`"${code}`, body.token);
  return status;
}

test('sends a code by SMTP', async () => {
  expect(await signIn({ email: 'Ani@Example.org' }, () => mails[0]!)).toBe(200);
  expect(mails[0]).toContain('To: ani@example.org');
  expect(mails[0]).toContain('From: Mall <no-reply@example.org>');
});

test('sends a code through the SMS gateway', async () => {
  expect(await signIn({ phone: '0812-3456-7890' }, () => texts[0]!.message)).toBe(200);
  expect(texts[0]).toMatchObject({ to: '+6281234567890', authorization: 'Bearer gateway-secret' });
});

test('says so while the mail server is down, and is unhealthy once that has lasted', async () => {
  await new Promise(resolve => mailServer.close(() => resolve(null)));
  expect(await guest.post('/auth/otp/request', { email: 'ani@example.org' })).toMatchObject({
    status: 503,
    body: { code: 'code_not_sent' },
  });
  expect((await guest.get('/health')).status).toBe(200);
  for (let n = 0; n < 2; n++) await guest.post('/auth/otp/request', { email: 'ani@example.org' });
  expect(await guest.get('/health')).toMatchObject({ status: 503, body: { code: 'codes_failing', channel: 'email' } });
});

test('holds no demo data', async () => {
  expect((await guest.get('/malls')).body.items).toEqual([]);
});

test('takes commands while it runs, also two at once, and shows their work at once', async () => {
  const command = (...args: string[]) => runProgram([...args, '--data', folder.path]);
  const example = (name: string) => relative(tmpdir(), packagePath('docs/examples', name));
  expect(await command('import', 'mall', example('mall.json'))).toEqual({
    status: 0,
    stdout: expect.stringMatching(/^Added /),
    stderr: '',
  });
  const [{ id }] = (await guest.get('/malls')).body.items;
  expect(
    await Promise.all([command('import', 'tenants', example('tenants.csv'), '--mall', id), command('draw', 'export', 'none')])
  ).toEqual([
    { status: 0, stdout: expect.stringMatching(/ [1-9]\d* added/), stderr: '' },
    { status: 1, stdout: '', stderr: 'There is no draw with the id none. There are no draws.\n' },
  ]);
});

test('a command whose reader has left ends without a word', async () => {
  const ended = await runProgram(['draw', 'export', '--data', folder.path], {}, child => child.stdout?.destroy());
  expect(ended).toMatchObject({ status: 141, stderr: '' });
});

test.each([
  ['restore', __filename],
  ['serve', '--demo'],
])('keeps %s out of its data folder', async (...args) => {
  expect(await runProgram([...args, '--data', folder.path])).toMatchObject({ status: 1, stderr: expect.stringContaining('is in use') });
});

test('shuts down cleanly, having logged JSON with no code, token or address', async () => {
  expect(await server.stop()).toBe(0);
  const logged = server.output.split('\n').filter(line => line && !line.startsWith(BRAND.name));
  expect(logged.map(line => JSON.parse(line))).toContainEqual(expect.objectContaining({ route: '/auth/otp/verify', status: 200 }));
  expect(server.output.includes('sample support address')).toBe(BRAND.support.email.endsWith('@example.com'));
  expect(secrets.filter(secret => server.output.includes(secret))).toEqual([]);
});

test('two commands on its stopped folder take turns', async () => {
  const both = await Promise.all([1, 2].map(() => runProgram(['ledger', 'verify', '--data', folder.path])));
  expect(both.map(({ stdout }) => stdout)).toEqual(['The ledger is in order.\n', 'The ledger is in order.\n']);
});

test('the demo refuses its data', async () => {
  expect(await runProgram(['serve', '--demo', '--data', folder.path])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('holds real data'),
  });
});

test.each([
  [{}, /Set SMTP_URL and MAIL_FROM/],
  [{ SMTP_URL: 'smtp://127.0.0.1' }, /MAIL_FROM must be set/],
  [{ PORT: 'eighty', PROGRAMME_TIME_ZONE: 'Mars' }, /PORT must be a whole number.*\nPROGRAMME_TIME_ZONE must be one of/],
])('with the settings %j it says what to set', async (settings, message) => {
  expect(await runProgram(['serve', '--data', folder.path], settings)).toMatchObject({ status: 1, stderr: expect.stringMatching(message) });
});
