import type { Context } from '../../platform/context/Context';
import { probe } from '../../platform/database/probe';
import { refusal } from '../../platform/refusals/Refusal';

function databaseDown(cause: unknown): never {
  throw refusal(503, 'database_down').causedBy(cause);
}

/** Refuses with the first thing that needs the operator. Causes come before what follows from them. */
export async function requireHealthy({ vitals, jobs, codes }: Context): Promise<void> {
  if (vitals.isDiskFull()) throw refusal(503, 'disk_full');
  const isStalled = await probe(jobs.isStalled()).catch(databaseDown);
  if (vitals.clockJumpMs() !== 0) throw refusal(503, 'clock_wrong');
  if (isStalled) throw refusal(503, 'jobs_stalled');
  const failing = codes.records?.find(record => record.isFailing);
  if (failing) throw refusal(503, 'codes_failing').with({ channel: failing.channel });
}
