import { type SQL, sql } from 'drizzle-orm';
import { setUpServer } from '../../../tests/api/testServer';
import { rowsOf } from '../database/Database';
import { BossQueue } from '../jobs/BossQueue';
import type { Job } from '../jobs/Job';
import { enqueueNightlyIfDue } from './schedule';

const server = setUpServer();
const nightlyStates = async () =>
  (await rowsOf<{ state: string }>(server.ctx.db, sql`select state from pgboss.job where name = 'nightly' order by state`)).map(
    job => job.state
  );

test('the nightly run is enqueued once a day, whichever worker looks, and after downtime', async () => {
  await Promise.all([enqueueNightlyIfDue(server.ctx), enqueueNightlyIfDue(server.ctx)]);
  await server.runJobs();
  await server.travelTo('2027-01-06T16:59:00Z');
  await enqueueNightlyIfDue(server.ctx);
  expect(await nightlyStates()).toEqual(['completed']);

  await server.travelDays(3);
  await enqueueNightlyIfDue(server.ctx);
  expect(await nightlyStates()).toEqual(['created', 'completed']);
});

describe('the job queue', () => {
  const run = jest.fn<Promise<void>, []>();
  const job: Job<object> = { name: 'trial', timeoutSeconds: 60, run };
  const change = (assignments: SQL) => server.ctx.db.execute(sql`update pgboss.job set ${assignments} where name = 'trial'`);
  const stored = () => rowsOf(server.ctx.db, sql`select state, start_after <= now() as "isDue" from pgboss.job where name = 'trial'`);
  let queue: BossQueue;

  /** Resolves once the job is running, with the function that lets it end. */
  const startRun = () =>
    new Promise<() => Promise<void>>(onStart => {
      run.mockImplementationOnce(() => new Promise(end => onStart(() => (end(), drained))));
      const drained = queue.drain(server.ctx);
    });

  beforeEach(async () => {
    queue = await BossQueue.open(server.connection, [job], server.ctx.log);
    await server.ctx.db.execute(sql`delete from pgboss.job where name = 'trial'`);
    await queue.enqueue(server.ctx.db, job, {});
  });
  afterEach(() => queue.close());

  test('leaves the database usable after its upkeep has failed', async () => {
    await server.ctx.db.execute(sql`alter table pgboss.archive rename to away`);
    await expect(queue.upkeep()).rejects.toThrow(/archive/);
    expect((await server.guest.get('/malls')).status).toBe(200);
    await server.ctx.db.execute(sql`alter table pgboss.away rename to archive`);
    await queue.upkeep();
  });

  test('keeps a slow run while its process lives, and frees its job soon after that has died', async () => {
    const finish = await startRun();
    await change(sql`started_on = now() - interval '45 seconds'`);
    await queue.upkeep();
    expect(await stored()).toMatchObject([{ state: 'active' }]);

    await change(sql`started_on = now() - interval '45 seconds'`);
    const anotherProcess = server.queue;
    await anotherProcess.upkeep();
    expect(await stored()).toMatchObject([{ state: 'retry' }]);
    await finish();
  });

  test('frees the job of a run that is over its time', async () => {
    const timeout = jest.replaceProperty(job, 'timeoutSeconds', 0);
    const finish = await startRun();
    timeout.restore();
    await change(sql`started_on = now() - interval '45 seconds'`);
    await queue.upkeep();
    expect(await stored()).toMatchObject([{ state: 'retry' }]);
    await finish();
  });

  test('keeps a job however long it has waited', async () => {
    await change(sql`start_after = start_after - interval '3 years', keep_until = keep_until - interval '3 years'`);
    await queue.upkeep();
    expect(await stored()).toEqual([{ state: 'created', isDue: true }]);
  });

  test('does not wait for the dates of a clock that ran ahead', async () => {
    await change(sql`created_on = now() + interval '3 years', start_after = now() + interval '3 years'`);
    await queue.upkeep();
    expect(await stored()).toEqual([{ state: 'created', isDue: true }]);

    await change(sql`state = 'active', started_on = now() + interval '3 years'`);
    await queue.upkeep();
    await change(sql`started_on = started_on - interval '45 seconds'`);
    await queue.upkeep();
    expect(await stored()).toMatchObject([{ state: 'retry' }]);
  });
});
