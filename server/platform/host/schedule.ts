import { setTimeout as sleep } from 'node:timers/promises';
import { type Context, todayOf } from '../context/Context';
import type { JobKind } from '../context/JobQueue';
import type { Job } from '../jobs/Job';
import type { Feature } from './Feature';
import { nightlyRuns } from './tables';

const SWEEP_INTERVAL_MS = 2_000;

type Step = (ctx: Context, all: Feature[]) => Promise<void>;

/** One failing step does not hold up the others. */
async function runEach(ctx: Context, features: Feature[], steps: (Step | undefined)[]): Promise<void> {
  const failures: unknown[] = [];
  for (const step of steps) await step?.(ctx, features).catch((error: unknown) => failures.push(error));
  if (failures.length > 0) throw failures[0];
}

function runHook(hook: 'start' | 'sweep' | 'nightly'): Step {
  const stepOf = (feature: Feature) => feature[hook];
  return (ctx, features) => runEach(ctx, features, features.map(stepOf));
}

export const runStarts = runHook('start');
export const runSweeps = runHook('sweep');
export const runNightly = runHook('nightly');

const NIGHTLY: JobKind<object> = { name: 'nightly', timeoutSeconds: 3_600 };

export const jobsOf = (features: Feature[]): Job<never>[] => [
  { ...NIGHTLY, run: ctx => runNightly(ctx, features) },
  ...features.flatMap(feature => feature.jobs ?? []),
];

/** The first worker to see a new day enqueues its run, so a night that was missed is made up at the next start. */
export async function enqueueNightlyIfDue(ctx: Context): Promise<void> {
  await ctx.db.transaction(async tx => {
    const day = todayOf(ctx);
    const added = await tx.insert(nightlyRuns).values({ day }).onConflictDoNothing().returning();
    if (added.length > 0) await ctx.jobs.enqueue(tx, NIGHTLY, {});
  });
}

/** Returns the function that stops it. */
export function startSchedule(ctx: Context, features: Feature[]): () => Promise<void> {
  const stopping = new AbortController();
  const running = (async () => {
    while (!stopping.signal.aborted) {
      await runEach(ctx, features, [enqueueNightlyIfDue, runSweeps]).catch((err: unknown) => ctx.log.error({ err }, 'sweep failed'));
      await sleep(SWEEP_INTERVAL_MS, undefined, { signal: stopping.signal }).catch(() => undefined);
    }
  })();
  return () => {
    stopping.abort();
    return running;
  };
}
