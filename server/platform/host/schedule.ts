import { eq, gt, not, sql } from 'drizzle-orm';
import { addMs } from '../../../domain/common/time';
import { unprovenMs } from '../clock/SteadyClock';
import { type Context, todayOf } from '../context/Context';
import type { JobKind } from '../context/JobQueue';
import { anyRow, rowsOf, single } from '../database/Database';
import { every } from '../every';
import type { Job } from '../jobs/Job';
import { tryEach } from '../tryEach';
import type { Feature, Sweep } from './Feature';
import { nightlyRuns } from './tables';

const SWEEP_INTERVAL_MS = 2_000;

const runHook = (hook: 'start' | 'nightly' | 'prune') => (ctx: Context, features: Feature[]) =>
  tryEach(features, async feature => feature[hook]?.(ctx, features));

export const runStarts = runHook('start');

async function runPrunes(ctx: Context, features: Feature[]): Promise<void> {
  const doubtMs = await unprovenMs(ctx.db, ctx.now());
  await runHook('prune')({ ...ctx, now: () => addMs(ctx.now(), -doubtMs) }, features);
}

export const runNightly = (ctx: Context, features: Feature[]) => tryEach([runHook('nightly'), runPrunes], step => step(ctx, features));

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

/** After the clock was put back. The nights that are to come again must run again. */
export async function runRewinds(ctx: Context, features: Feature[], believed: Date): Promise<void> {
  await ctx.db.delete(nightlyRuns).where(gt(nightlyRuns.day, todayOf(ctx)));
  await tryEach(features, async feature => feature.rewind?.(ctx, believed));
}

const nightlySweep: Sweep = { hasWork: ctx => not(anyRow(nightlyRuns, eq(nightlyRuns.day, todayOf(ctx)))), run: enqueueNightlyIfDue };

export async function runSweeps(ctx: Context, features: Pick<Feature, 'sweeps'>[]): Promise<void> {
  const sweeps = features.flatMap(feature => feature.sweeps ?? []);
  const questions = sweeps.map(sweep => sweep.hasWork(ctx));
  const { answers } = single(await rowsOf<{ answers: boolean[] }>(ctx.db, sql`select array[${sql.join(questions, sql`, `)}] as answers`));
  const due = sweeps.filter((_, index) => answers[index]);
  await tryEach(due, sweep => sweep.run(ctx));
}

/** Returns the function that stops it. */
export const startSchedule = (ctx: Context, features: Feature[]) =>
  every(
    SWEEP_INTERVAL_MS,
    () => runSweeps(ctx, [{ sweeps: [nightlySweep] }, ...features]),
    err => ctx.log.error({ err }, 'sweep failed')
  );
