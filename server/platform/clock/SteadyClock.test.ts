import { eq } from 'drizzle-orm';
import { claimsOn } from '../../../tests/api/claims';
import { pointsDesk } from '../../../tests/api/pointsDesk';
import { setUpServer, START } from '../../../tests/api/testServer';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/common/time';
import { APPLICATION } from '../../commands/serving/application';
import { sessions } from '../../features/auth/tables';
import { enqueueNightlyIfDue, runRewinds } from '../host/schedule';
import { nightlyRuns } from '../host/tables';
import { idempotencyKeys } from '../idempotency/tables';
import { SETTLING_MS, SteadyClock } from './SteadyClock';
import { clockRecord } from './tables';

const server = setUpServer();
const YEARS_3 = 3 * 365 * DAY_MS;
const MONTH = 31 * DAY_MS;

/** The true time, and how far the machine's clock is from it. */
const machine = { time: 0, wrongBy: 0, whileWaiting: async () => {} };

function newClock(): SteadyClock {
  return new SteadyClock(server.ctx.db, server.ctx.log, believed => runRewinds(server.ctx, APPLICATION.features, believed), {
    wall: () => machine.time + machine.wrongBy,
    elapsed: () => machine.time - +START,
    async wait(ms) {
      machine.time += ms;
      await machine.whileWaiting();
    },
  });
}

/** As a start of the server does. */
async function startOn(clock = newClock()): Promise<SteadyClock> {
  server.ctx.now = clock.now;
  server.ctx.vitals.clockJumpMs = () => clock.jumpMs;
  await clock.start(SETTLING_MS);
  return clock;
}

const errorOf = (clock: SteadyClock) => +clock.now() - machine.time;

/** Gold, with 2,211 points that lapse in ten days. */
async function goldMember() {
  const { id } = await server.addMember();
  const lastYear = { ...server.ctx, now: () => new Date(machine.time - 355 * DAY_MS) };
  await pointsDesk(lastYear, id).earn(2_211);
  const client = await server.clientFor(id);
  const history = async () => (await client.get('/me/history')).body.items;
  return { ...pointsDesk(server.ctx, id), id, points: async () => (await client.get('/me/points')).body, history };
}

beforeEach(async () => {
  Object.assign(machine, { time: +START, wrongBy: 0, whileWaiting: async () => {} });
  await server.ctx.db.delete(clockRecord);
});

describe('a running server', () => {
  test.each([YEARS_3, 20 * DAY_MS, -YEARS_3])('keeps its own time while the clock is %i ms off, and says so', async wrongBy => {
    const clock = await startOn();
    const member = await goldMember();
    machine.wrongBy = wrongBy;
    for (const pause of [5_000, HOUR_MS]) {
      machine.time += pause;
      await clock.tend();
    }
    await server.runNightly();
    await member.spend(11);
    expect(await server.guest.get('/health')).toMatchObject({
      status: 503,
      body: { code: 'clock_wrong' },
      headers: { date: new Date(machine.time).toUTCString() },
    });

    machine.wrongBy = 0;
    expect((await server.guest.get('/health')).status).toBe(200);
    const { balance, tier, items } = await member.points();
    expect([balance, tier, items[0].createdAt]).toEqual([2_200, 'gold', new Date(machine.time).toISOString()]);
  });

  test('follows a small correction at once, and a night of sleep once that has lasted', async () => {
    const clock = await startOn();
    machine.wrongBy = MINUTE_MS;
    expect(errorOf(clock)).toBe(MINUTE_MS);

    machine.wrongBy = 8 * HOUR_MS;
    await clock.tend();
    expect(errorOf(clock)).toBe(MINUTE_MS);
    machine.time += 10 * MINUTE_MS;
    await clock.tend();
    expect([errorOf(clock), clock.jumpMs]).toEqual([8 * HOUR_MS, 0]);
  });

  test("follows a long jump on the operator's word, and not through a restart", async () => {
    const clock = await startOn();
    machine.wrongBy = 20 * DAY_MS;
    await clock.tend();
    await expect(newClock().start(SETTLING_MS)).rejects.toThrow(/clock accept/);

    await newClock().accept();
    await clock.tend();
    expect([errorOf(clock), clock.jumpMs]).toEqual([20 * DAY_MS, 0]);
  });
});

describe('a start', () => {
  beforeEach(() => startOn());

  test.each([YEARS_3, 46 * DAY_MS, -2 * DAY_MS])('is refused while the clock is %i ms off', async wrongBy => {
    machine.wrongBy = wrongBy;
    await expect(startOn()).rejects.toThrow(/last used at 2027-01-06T05:00:00.000Z.*\n.*clock accept/);
    machine.wrongBy = 0;
    expect(errorOf(await startOn())).toBe(0);
  });

  test('waits for nothing after a short stop', async () => {
    machine.time += HOUR_MS;
    expect(+(await startOn()).now()).toBe(+START + HOUR_MS);
  });

  test('catches up by itself after a month off', async () => {
    const member = await goldMember();
    machine.time += MONTH;
    await startOn();
    await enqueueNightlyIfDue(server.ctx);
    await server.runJobs();
    expect(await member.points()).toMatchObject({ balance: 0, tier: 'silver', items: [{ type: 'expire' }, { type: 'earn' }] });
  });

  test('after a long gap deletes nothing for its age, until that gap has stood for a week', async () => {
    const { inReview, withdraw } = claimsOn(server);
    const [member, owner] = [await server.addMember(), await server.addMember()];
    const { id, imageKey } = await inReview(owner);
    await withdraw(owner, id);
    await member.post('/tickets', { topic: 'technical', message: 'Hello' }, { 'idempotency-key': 'once' });
    async function keptAfter(ms: number) {
      machine.time += ms;
      await startOn();
      await server.runNightly();
      const rowsIn = (table: typeof sessions | typeof idempotencyKeys) => server.ctx.db.$count(table, eq(table.memberId, member.id));
      return {
        photo: (await server.ctx.media.get(imageKey)) !== null,
        sessions: await rowsIn(sessions),
        keys: await rowsIn(idempotencyKeys),
      };
    }
    expect(await keptAfter(40 * DAY_MS)).toEqual({ photo: true, sessions: 1, keys: 1 });
    expect(await keptAfter(2 * HOUR_MS)).toEqual({ photo: true, sessions: 1, keys: 1 });
    expect(await keptAfter(7 * DAY_MS)).toEqual({ photo: true, sessions: 1, keys: 0 });
    expect(await keptAfter(44 * DAY_MS)).toEqual({ photo: true, sessions: 1, keys: 0 });
    expect(await keptAfter(7 * DAY_MS)).toEqual({ photo: false, sessions: 0, keys: 0 });
  });

  test('gives a time service the chance to put the clock right', async () => {
    machine.wrongBy = MONTH;
    machine.whileWaiting = async () => void (machine.wrongBy = 0);
    expect(errorOf(await startOn())).toBe(0);
  });

  test('is refused beside a node that keeps another time', async () => {
    machine.wrongBy = 7 * HOUR_MS;
    machine.whileWaiting = async () => void (await server.ctx.db.update(clockRecord).set({ seenAt: new Date(machine.time) }));
    await expect(startOn()).rejects.toThrow(/clock accept/);
  });

  test.each([
    ['while it runs', (clock: SteadyClock) => clock.tend()],
    ['by the next start', () => startOn()],
  ])('that took a wrong clock for a month off is undone when the clock is right, %s', async (_when, notice) => {
    const member = await goldMember();
    const askForCode = () => server.guest.post('/auth/otp/request', { email: `${member.id}@example.org` });
    await server.ctx.db.delete(nightlyRuns);
    machine.wrongBy = MONTH;
    const clock = await startOn();
    await enqueueNightlyIfDue(server.ctx);
    await server.runJobs();
    for (let n = 0; n < 5; n++) await askForCode();
    expect(await member.points()).toMatchObject({ balance: 0, tier: 'silver' });

    machine.wrongBy = 0;
    await notice(clock);
    // As a second node would.
    await runRewinds(server.ctx, APPLICATION.features, new Date(machine.time + MONTH));
    await member.spend(11);
    const { balance, tier, items } = await member.points();
    expect([balance, tier, items[0].createdAt]).toEqual([2_200, 'gold', new Date(machine.time).toISOString()]);
    expect(await member.history()).toMatchObject([
      { points: -11 },
      { points: 2_211, isGivenBack: true, reason: expect.stringMatching(/too early/) },
      { type: 'expire', date: '2027-01-06' },
      { type: 'earn' },
    ]);
    expect((await askForCode()).status).toBe(200);
    expect(await server.ctx.db.$count(nightlyRuns)).toBe(0);
    expect(await server.verify()).toEqual([]);

    machine.time += 11 * DAY_MS;
    await startOn();
    await server.runNightly();
    expect(await member.points()).toMatchObject({ balance: 0, tier: 'silver' });
    expect(await server.verify()).toEqual([]);
  });
});
