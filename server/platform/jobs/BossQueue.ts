import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Context } from '../context/Context';
import type { JobKind, JobQueue } from '../context/JobQueue';
import { type Database, type DatabaseConnection, rowsOf } from '../database/Database';
import type { Job } from './Job';

const POLL_MS = 500;
/** How often pg-boss looks for the jobs of dead workers. */
const MAINTENANCE_SECONDS = 10;
const STALL_SECONDS = 120;
const RETRIES = { retryLimit: 15, retryDelay: 1, retryBackoff: true };

/** Lets pg-boss write inside our transaction, by turning its `$1` placeholders back into Drizzle parameters. */
const within = (tx: Database): PgBoss.Db => ({
  async executeSql(text, values) {
    const pieces = text.split(/\$(\d+)/).map((piece, i) => (i % 2 === 0 ? sql.raw(piece) : sql.param(values[Number(piece) - 1] ?? null)));
    return { rows: await rowsOf(tx, sql.join(pieces)) };
  },
});

export class BossQueue implements JobQueue {
  private readonly wakeUps = new EventEmitter().setMaxListeners(0);
  private workers: Promise<void>[] = [];
  private readonly closing = new AbortController();

  private constructor(
    private readonly boss: PgBoss,
    private readonly db: Database,
    private readonly jobs: Job<never>[]
  ) {}

  static async open(connection: DatabaseConnection, jobs: Job<never>[], log: Logger, supervise = true): Promise<BossQueue> {
    const boss = new PgBoss({
      db: { executeSql: connection.executeSql },
      schedule: false,
      supervise,
      maintenanceIntervalSeconds: MAINTENANCE_SECONDS,
      archiveCompletedAfterSeconds: 600,
      deleteAfterDays: 1,
    });
    boss.on('error', err => log.error({ err }, 'job queue failed'));
    await connection.withSetUpLock(async () => {
      await boss.start();
      for (const { name } of jobs) await boss.createQueue(name);
    });
    return new BossQueue(boss, connection.db, jobs);
  }

  async enqueue<Data extends object>(tx: Database, job: JobKind<Data>, data: Data): Promise<void> {
    await this.boss.send(job.name, data, { ...RETRIES, expireInSeconds: job.timeoutSeconds, db: within(tx) });
  }

  wake(job: JobKind<never>): void {
    this.wakeUps.emit(job.name);
  }

  async isStalled(): Promise<boolean> {
    const since = sql`now() - ${STALL_SECONDS} * interval '1 second'`;
    const stalled = await rowsOf(
      this.db,
      sql`select name from pgboss.job group by name
          having bool_or(state < 'active' and start_after < ${since}) and not bool_or(state = 'completed' and completed_on > ${since})`
    );
    return stalled.length > 0;
  }

  /** False when no job of this kind is due. */
  private async runNext(ctx: Context, job: Job<never>): Promise<boolean> {
    const [taken] = await this.boss.fetch<never>(job.name, { includeMetadata: true });
    if (!taken) return false;
    try {
      await job.run(ctx, taken.data, taken.retryCount + 1);
    } catch (error) {
      // The error is not stored with the job, since a failed query's message quotes its values. Unmarked, the job times out.
      await this.boss.fail(job.name, taken.id).catch(() => undefined);
      throw error;
    }
    await this.boss.complete(job.name, taken.id);
    return true;
  }

  // In place of pg-boss's own workers, which end the process with an unhandled rejection if the database goes down during a job.
  private async work(ctx: Context, job: Job<never>): Promise<void> {
    while (!this.closing.signal.aborted) {
      let wakeUp = () => {};
      const woken = new Promise<void>(resolve => (wakeUp = resolve));
      this.wakeUps.on(job.name, wakeUp);
      const didRun = await this.runNext(ctx, job).catch((err: unknown) => ctx.log.error({ err, job: job.name }, 'job failed'));
      if (!didRun) await woken;
      this.wakeUps.off(job.name, wakeUp);
    }
  }

  /** Finds retries and other nodes' jobs. One query serves every worker, which keeps an idle server cheap. */
  private async wakeForDueJobs(): Promise<void> {
    const due = await rowsOf<{ name: string }>(
      this.db,
      sql`select name from pgboss.queue
          where exists (select from pgboss.job where job.name = queue.name and state < 'active' and start_after < now())`
    );
    for (const { name } of due) this.wakeUps.emit(name);
  }

  private async poll(ctx: Context): Promise<void> {
    while (!this.closing.signal.aborted) {
      await this.wakeForDueJobs().catch((err: unknown) => ctx.log.error({ err }, 'job queue failed'));
      await sleep(POLL_MS, undefined, { signal: this.closing.signal }).catch(() => undefined);
    }
  }

  startWorking(ctx: Context): void {
    const workers = this.jobs.flatMap(job => Array.from({ length: job.concurrency?.(ctx) ?? 1 }, () => this.work(ctx, job)));
    this.workers = [...workers, this.poll(ctx)];
  }

  /** Runs every job that is due, and the jobs that those enqueue, without workers. */
  async drain(ctx: Context): Promise<void> {
    for (const job of this.jobs) if (await this.runNext(ctx, job)) return this.drain(ctx);
  }

  /** Lets the jobs under way finish. */
  async close(): Promise<void> {
    this.closing.abort();
    for (const job of this.jobs) this.wake(job);
    await Promise.all(this.workers);
    await this.boss.stop({ graceful: true, wait: true, close: false });
  }
}
