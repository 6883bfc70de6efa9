import { sql } from 'drizzle-orm';
import { setUpServer } from '../../../tests/api/testServer';
import { rowsOf } from '../database/Database';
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
