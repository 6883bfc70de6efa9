import pg from 'pg';
import { earningOf } from '../../domain/points/earning';
import { DEFAULT_LIMITS } from '../../domain/programme/limits';
import { Crowd } from '../support/Crowd';
import { httpClient, type HttpMember, signInOverHttp } from '../support/httpClient';
import { findPostgres } from '../support/installed';
import { RunningProgram, runProgram, scratchFolder, until } from '../support/program';
import { decisionOn, sampleClaim } from '../support/sampleClaim';
import { startTemporaryPostgres, type TemporaryPostgres } from '../support/temporaryPostgres';

jest.setTimeout(240_000);

(findPostgres() ? describe : describe.skip)('two API nodes and two workers on one PostgreSQL', () => {
  const folder = scratchFolder();
  const programs: RunningProgram[] = [];
  let postgres: TemporaryPostgres;
  let env: Record<string, string>;
  let nodes: RunningProgram[];

  async function startTwo(args: string[], readers: number): Promise<RunningProgram[]> {
    const start = async () => programs.push(await RunningProgram.start(args, { ...env, READERS: String(readers) }));
    await Promise.all([start(), start()]);
    return programs.slice(-2);
  }

  /** Each call goes to the other node than the one before, as behind a load balancer. */
  const onNode = (turn: number, member?: HttpMember) => httpClient(nodes[turn % 2]!.url, member?.token);
  const sixTimes = <Answer>(send: (turn: number) => Promise<Answer>) => Promise.all([0, 1, 2, 3, 4, 5].map(send));

  beforeAll(async () => {
    postgres = await startTemporaryPostgres({ fsync: 'off' });
    env = { DATABASE_URL: postgres.url, DATA_DIR: folder.path };
    nodes = await startTwo(['serve', '--demo'], 0);
  });

  afterAll(async () => {
    await Promise.all(programs.map(program => program.stop('SIGKILL')));
    await postgres.remove();
    folder.remove();
  });

  test('health notices receipts that nobody reads, and recovers when workers come', async () => {
    const member = await signInOverHttp(nodes[0]!, 'early@example.org');
    const { fields, photo } = await sampleClaim(member);
    const receipt = (await member.upload('/receipts', fields, photo)).body;
    expect((await onNode(1).get('/health')).status).toBe(200);

    const client = new pg.Client(postgres.url);
    await client.connect();
    await client.query("update pgboss.job set start_after = now() - interval '3 minutes' where data::text like $1", [`%${receipt.id}%`]);
    await client.end();
    expect(await onNode(1).get('/health')).toMatchObject({ status: 503, body: { code: 'jobs_stalled' } });

    await startTwo(['worker'], 1);
    expect((await decisionOn(onNode(1, member), receipt.id)).status).toBe('auto_approved');
    await until(async () => (await onNode(1).get('/health')).status === 200, 'health to recover');
  });

  test('the limit on one-time codes counts both nodes together', async () => {
    const answers = await sixTimes(turn => onNode(turn).post('/auth/otp/request', { email: 'eager@example.org' }));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 200, 429]);
  });

  test('a token that is revoked on one node is refused by the other', async () => {
    const member = await signInOverHttp(nodes[0]!, 'leaving@example.org');
    expect((await onNode(1, member).get('/me')).status).toBe(200);
    await member.post('/auth/sign-out');
    expect((await onNode(1, member).get('/me')).status).toBe(401);
  });

  test('a claim and an adjustment repeated on both nodes at once each count once', async () => {
    const [member, staff] = [await signInOverHttp(nodes[0]!, 'shopper@example.org'), await signInOverHttp(nodes[1]!, 'staff@example.com')];
    const { fields, photo } = await sampleClaim(member);
    const key = { 'idempotency-key': 'once' };
    const claims = await sixTimes(turn => onNode(turn, member).upload('/receipts', fields, photo, key));
    const adjustments = await sixTimes(turn =>
      onNode(turn, staff).post(`/staff/members/${member.id}/adjustments`, { points: 7, reason: 'Goodwill' }, key)
    );
    for (const answers of [claims, adjustments]) {
      expect(answers.map(({ status, body }) => [status, body.id])).toEqual(Array(6).fill([200, answers[0]!.body.id]));
    }

    const { imageKey } = await decisionOn(member, claims[0]!.body.id);
    for (const node of [onNode(0, member), onNode(1, member)]) {
      expect((await node.get('/me/points')).body.balance).toBe(earningOf({ ...DEFAULT_LIMITS, amountIdr: fields.amountIdr }).points + 7);
      expect((await node.get(`/media/${imageKey}`)).status).toBe(200);
    }
    expect((await runProgram(['ledger', 'verify'], env)).status).toBe(0);
  });

  test('a node serves a rush from the address of a client who has stalled more than it has places for', async () => {
    const crowd = new Crowd(nodes[0]!);
    await crowd.signIn(2);
    expect(await crowd.rushPastStalls().finally(() => crowd.hangUp())).toEqual([200]);
  });

  test("a held request hears of a worker's news, also after the database has crashed, and does not keep its node from stopping", async () => {
    const [member, staff] = [await signInOverHttp(nodes[0]!, 'idle@example.org'), await signInOverHttp(nodes[1]!, 'staff@example.com')];
    const words = { en: 'Open late', id: 'Buka malam' };
    async function hold() {
      const { cursor } = (await member.get('/me/changes')).body;
      const changed = member.get(`/me/changes?topics=inbox&wait=600&since=${cursor}`).then(({ body }) => body.changed);
      // Gives the request time to arrive.
      await member.get('/me/dashboard');
      return { changed };
    }

    const forNews = await hold();
    await staff.post('/staff/news', { mallIds: (await staff.get('/me')).body.staffMallIds, title: words, body: words });
    expect(await forNews.changed).toEqual(['inbox']);

    const throughCrash = await hold();
    await postgres.crash();
    await until(() => nodes[0]!.output.includes('changes cannot be read'), 'the node to notice');
    await postgres.start();
    expect(await throughCrash.changed).toEqual(['inbox']);

    const atStop = await hold();
    expect([await nodes[0]!.stop(), await atStop.changed]).toEqual([0, []]);
  });
});
