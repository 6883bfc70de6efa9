import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { sql } from 'drizzle-orm';
import { claimsOn } from '../../../tests/api/claims';
import { clientOf } from '../../../tests/api/client';
import { createPostgresDatabase } from '../../../tests/api/testDatabase';
import { setUpServer } from '../../../tests/api/testServer';
import { startFreezingProxy } from '../../../tests/support/freezingProxy';
import { APPLICATION } from '../../commands/serving/application';
import { SteadyClock } from '../../platform/clock/SteadyClock';
import { openPostgres } from '../../platform/database/postgres';
import { PROBE } from '../../platform/database/probe';
import { configuredDelivery, SENDING } from '../../platform/delivery/codeDelivery';
import { watchSenders } from '../../platform/delivery/watchSenders';
import { buildApp } from '../../platform/host/buildApp';
import { MachineWatch } from '../../platform/host/MachineWatch';
import { serveMetrics } from '../../platform/host/metrics';
import { parseSettings } from '../../platform/settings';

const { TEST_DATABASE_URL } = process.env;
const TOKEN = 'a-token-of-some-length';

const server = setUpServer();
const { submit, settled, inReview } = claimsOn(server);
const send = jest.fn<Promise<void>, []>();
let asked = 0;

const health = async () => (await server.guest.get('/health')).body;
const askForCode = async () => (await server.guest.post('/auth/otp/request', { email: `asker${asked++}@example.org` })).body;

beforeEach(() => {
  send.mockReset().mockResolvedValue();
  server.ctx.codes = watchSenders({ senders: { email: send } });
});
afterEach(() => jest.restoreAllMocks());

describe('sending codes', () => {
  test('makes the server unhealthy after three failures in a row, until one is sent', async () => {
    send.mockRejectedValue(new Error('ECONNREFUSED'));
    for (let n = 0; n < 3; n++) {
      expect(await health()).toEqual({ ok: true });
      expect(await askForCode()).toMatchObject({ code: 'code_not_sent' });
    }
    expect(await health()).toMatchObject({ code: 'codes_failing', channel: 'email' });

    send.mockResolvedValue();
    await askForCode();
    expect(await health()).toEqual({ ok: true });
  });

  test('is given up, and its connection ended, when the mail server talks for ever', async () => {
    const mailServer = createServer(socket => {
      const talking = setInterval(() => socket.write('220-One moment\r\n'), 5);
      socket.on('error', () => undefined).on('close', () => clearInterval(talking));
    });
    await once(mailServer.listen(0, '127.0.0.1'), 'listening');
    const SMTP_URL = `smtp://127.0.0.1:${(mailServer.address() as AddressInfo).port}`;
    server.ctx.codes = configuredDelivery(parseSettings({ SMTP_URL, MAIL_FROM: 'mall@example.org' }));
    jest.replaceProperty(SENDING, 'deadlineMs', 100);
    expect(await askForCode()).toMatchObject({ code: 'code_not_sent' });
    // It closes only once no connection is left.
    await once(mailServer.close(), 'close');
  });

  test.each([
    ['550 5.1.1 No such user', undefined],
    ['450 4.1.2 Domain not found', undefined],
    ['554 5.7.1 Relay access denied', 'codes_failing'],
  ])('that gets "%s" leaves its health as %s', async (response, code) => {
    send.mockRejectedValue(Object.assign(new Error('Refused'), { response }));
    for (let n = 0; n < 3; n++) await askForCode();
    expect((await health()).code).toBe(code);
  });
});

test("within the disk's reserve changes are refused and reads go on", async () => {
  const { ctx, connection } = server;
  const [member, { vitals }] = [await server.addMember(), ctx];
  const reserve = async (megabytes: number) => {
    const clock = new SteadyClock(ctx.db, ctx.log, async () => undefined);
    const watch = new MachineWatch(clock, { connection, media: ctx.media, folders: [tmpdir()] }, megabytes, ctx.log);
    await watch.measureDisks();
    ctx.vitals = watch;
  };

  await reserve(Number.MAX_SAFE_INTEGER);
  expect(await submit(member)).toMatchObject({
    status: 503,
    headers: { 'retry-after': '5' },
    body: { code: 'disk_full', isUntouched: true },
  });
  expect(await health()).toMatchObject({ code: 'disk_full' });
  expect((await member.get('/me/points')).status).toBe(200);
  for (const form of ['/deletion?lang=id', '/auth/authorize?ui_locales=id']) {
    const { status, body } = await server.guest.submit(form, { address: 'ani@example.org' });
    expect([status, String(body)]).toEqual([503, expect.stringMatching(/^<!doctype html>.*penyimpanan server penuh.*Coba lagi/s)]);
  }

  await reserve(0);
  expect((await member.patch('/me', { name: 'Roomy' })).status).toBe(200);
  expect(await health()).toEqual({ ok: true });
  ctx.vitals = vitals;
});

describe('metrics', () => {
  async function scrape(token: string | undefined, sent: string | undefined, ctx = server.ctx) {
    const app = await buildApp(ctx, { ...APPLICATION, features: [] });
    serveMetrics(app, ctx, APPLICATION.features, token);
    const { status, body } = await clientOf(app, sent).get('/metrics');
    return { status, lines: String(body).split('\n') };
  }

  test('are off by default, and then only for the token', async () => {
    const answers = [await scrape(undefined, undefined), await scrape(TOKEN, undefined), await scrape(TOKEN, 'another')];
    expect(answers.map(({ status }) => status)).toEqual([404, 401, 401]);
  });

  test('count claims, codes, the queue and the disk', async () => {
    const member = await server.addMember();
    for (const claim of [settled, settled, settled, inReview, submit]) await claim(member);
    await server.ctx.db.execute(sql`update pgboss.job set start_after = now() - interval '100 seconds' where state = 'created'`);
    send.mockRejectedValueOnce(new Error('Down'));
    for (let n = 0; n < 3; n++) await askForCode();
    await server.travelDays(0.5);

    const { lines } = await scrape(TOKEN, TOKEN, { ...server.ctx, vitals: { ...server.ctx.vitals, freeBytes: () => 123 } });
    expect(lines).toEqual(
      expect.arrayContaining([
        'loyalty_database_up 1',
        'loyalty_healthy 1',
        'loyalty_claims_checked 4',
        'loyalty_claims_auto_approved_ratio 0.75',
        'loyalty_review_age_seconds 43200',
        'loyalty_codes_sent_total{channel="email"} 2',
        'loyalty_codes_failed_total{channel="email"} 1',
        'loyalty_jobs_waiting{queue="read-claim"} 1',
        expect.stringMatching(/^loyalty_queue_age_seconds\{queue="read-claim"\} 1\d\d/),
        'loyalty_disk_free_bytes 123',
      ])
    );
  });

  test('say what is left of the SMS budget', async () => {
    server.ctx.codes = { senders: { phone: send } };
    await server.addMember({ phone: '+6281200000001' });
    for (const phone of ['081200000001', '081200000002']) await server.guest.post('/auth/otp/request', { phone });
    expect((await scrape(TOKEN, TOKEN)).lines.filter(line => line.startsWith('loyalty_sms_left'))).toEqual([
      'loyalty_sms_left{recipient="member"} 3998',
      'loyalty_sms_left{recipient="newcomer"} 1999',
    ]);
  });
});

test('health answers while the database does not', async () => {
  jest.spyOn(server.queue, 'isStalled').mockReturnValue(new Promise(() => undefined));
  jest.replaceProperty(PROBE, 'deadlineMs', 1);
  expect(await health()).toMatchObject({ code: 'database_down' });
});

(TEST_DATABASE_URL ? test : test.skip)('queries on a frozen PostgreSQL fail, commit nothing, and leave the pool whole', async () => {
  const proxy = await startFreezingProxy(await createPostgresDatabase(TEST_DATABASE_URL!));
  const { db, limitQueries, close } = await openPostgres(proxy.url, server.ctx.log, { isServer: true });
  const inTen = (work: () => Promise<unknown>) => Promise.allSettled(Array.from({ length: 10 }, work));
  const outcomesOf = async (work: () => Promise<unknown>) => new Set((await inTen(work)).map(({ status }) => status));
  const nothing = () => db.transaction(tx => tx.execute(sql`select 1`));
  await inTen(nothing);

  const frozenMidway = db.transaction(async tx => {
    await tx.execute(sql`insert into nightly_runs values ('2027-01-01')`);
    await inTen(nothing);
    limitQueries?.(100);
    proxy.isFrozen = true;
    // On open connections first, and then on new ones.
    expect([await outcomesOf(nothing), await outcomesOf(nothing)]).toEqual([new Set(['rejected']), new Set(['rejected'])]);
  });
  await expect(frozenMidway).rejects.toThrow(/Failed query/);

  limitQueries?.(10_000);
  proxy.isFrozen = false;
  expect(await outcomesOf(nothing)).toEqual(new Set(['fulfilled']));
  expect(await db.$count(sql`nightly_runs`)).toBe(0);
  await close();
  proxy.close();
});
