import { setTimeout as sleep } from 'node:timers/promises';
import { dateIn } from '../../../domain/common/time';
import { FEATURES } from '../../features/features';
import { eraseRequested } from '../../features/profile/deletion';
import type { Context } from '../context/Context';
import type { Job } from '../jobs/Job';
import { nightlyRuns } from './tables';

const SWEEP_INTERVAL_MS = 2_000;

/** One failing step does not hold up the others. */
async function runEach(ctx: Context, steps: (((ctx: Context) => Promise<void>) | undefined)[]): Promise<void> {
  const failures: unknown[] = [];
  for (const step of steps) await step?.(ctx).catch((error: unknown) => failures.push(error));
  if (failures.length > 0) throw failures[0];
}

const erase = (ctx: Context) => eraseRequested(ctx, FEATURES);

export const runNightly = (ctx: Context) => runEach(ctx, [...FEATURES.map(feature => feature.nightly), erase]);
export const runSweeps = (ctx: Context) =>
  runEach(
    ctx,
    FEATURES.map(feature => feature.sweep)
  );

const nightlyJob: Job<object> = { name: 'nightly', timeoutSeconds: 3_600, run: runNightly };

export const JOBS: Job<never>[] = [nightlyJob, ...FEATURES.flatMap(feature => feature.jobs ?? [])];

/** The first worker to see a new day enqueues its run, so a night that was missed is made up at the next start. */
export async function enqueueNightlyIfDue(ctx: Context): Promise<void> {
  await ctx.db.transaction(async tx => {
    const day = dateIn(ctx.now(), ctx.programme.timeZone);
    const added = await tx.insert(nightlyRuns).values({ day }).onConflictDoNothing().returning();
    if (added.length > 0) await ctx.jobs.enqueue(tx, nightlyJob, {});
  });
}

/** Returns the function that stops it. */
export function startSchedule(ctx: Context): () => Promise<void> {
  const stopping = new AbortController();
  const running = (async () => {
    while (!stopping.signal.aborted) {
      await runEach(ctx, [enqueueNightlyIfDue, runSweeps]).catch((err: unknown) => ctx.log.error({ err }, 'sweep failed'));
      await sleep(SWEEP_INTERVAL_MS, undefined, { signal: stopping.signal }).catch(() => undefined);
    }
  })();
  return () => {
    stopping.abort();
    return running;
  };
}
