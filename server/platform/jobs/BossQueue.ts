import { EventEmitter } from 'node:events';
import { sql } from 'drizzle-orm';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Context } from '../context/Context';
import type { Backlog, JobKind, JobQueue } from '../context/JobQueue';
import { type Database, type DatabaseConnection, rowsOf } from '../database/Database';
import { statement } from '../database/statement';
import { every } from '../every';
import type { Job } from './Job';
import { carriedJobs } from './tables';

const POLL_MS = 500;
/** With no other node, only retries and commands' jobs are left to find. */
const LONE_POLL_MS = 2_000;
const UPKEEP_MS = 10_000;
/** A run that its process has not renewed for this long counts as dead. */
const LEASE_SECONDS = 30;
const STALL_SECONDS = 120;
// pg-boss would drop a job that has waited for two weeks, as under a clock that jumps or on a server that was switched off.
const SENDING = { retryLimit: 15, retryDelay: 1, retryBackoff: true, expireInSeconds: LEASE_SECONDS, retentionDays: 365_000 };

/** The `name` and `data` of every job that is still to be done. */
export const UNFINISHED_JOBS = sql`select name, data from pgboss.job where state <= 'active'`;

/** What was dated while the database's clock ran ahead would wait for that time. A retry's delay alone is meant to lie ahead. */
const UNDO_FUTURE_DATES = sql`
  update pgboss.job set start_after = least(start_after, now()), created_on = least(created_on, now()),
    started_on = case when started_on > now() then now() else started_on end,
    completed_on = case when completed_on > now() then now() else completed_on end
  where greatest(created_on, started_on, completed_on) > now() + interval '1 minute' or start_after > now() + interval '1 day'`;

const dueQueues = statement<Record<string, never>, { name: string }>(
  'due_queues',
  sql`select name from pgboss.queue
      where exists (select from pgboss.job where job.name = queue.name and state < 'active' and start_after < now())`
);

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
  private stops: (() => Promise<void>)[] = [];
  /** The runs under way in this process, each with the end of its time. */
  private readonly running = new Map<string, number>();
  private readonly closing = new AbortController();

  private constructor(
    private readonly boss: PgBoss,
    private readonly db: Database,
    private readonly jobs: Job<never>[],
    private readonly hasOneConnection: boolean
  ) {}

  static async open(connection: DatabaseConnection, jobs: Job<never>[], log: Logger): Promise<BossQueue> {
    const boss = new PgBoss({
      db: { executeSql: connection.executeSql },
      schedule: false,
      // Its own supervisor stops until the clock reaches the latest time that it has ever seen.
      supervise: false,
      archiveCompletedAfterSeconds: 600,
      deleteAfterDays: 1,
    });
    boss.on('error', err => log.error({ err }, 'job queue failed'));
    await connection.withSetUpLock(async () => {
      await boss.start();
      for (const { name } of jobs) await boss.createQueue(name);
    });
    return new BossQueue(boss, connection.db, jobs, connection.hasOneConnection ?? false);
  }

  async enqueue<Data extends object>(tx: Database, job: Pick<JobKind<Data>, 'name' | 'run'>, data: Data): Promise<void> {
    await this.boss.send(job.name, data, { ...SENDING, db: within(tx) });
    // The worker's query waits for the commit.
    if (this.hasOneConnection) this.wakeUps.emit(job.name);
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

  backlog(): Promise<Backlog[]> {
    return rowsOf(
      this.db,
      sql`select queue.name, count(id)::int as waiting, coalesce(extract(epoch from now() - min(start_after)), 0)::float8 as "oldestSeconds"
          from pgboss.queue left join pgboss.job on job.name = queue.name and state < 'active' and start_after <= now() group by 1 order by 1`
    );
  }

  /** False when no job of this kind is due. */
  private async runNext(ctx: Context, job: Job<never>): Promise<boolean> {
    const [taken] = await this.boss.fetch<never>(job.name, { includeMetadata: true });
    if (!taken) return false;
    this.running.set(taken.id, performance.now() + job.timeoutSeconds * 1_000);
    try {
      await job.run(ctx, taken.data, taken.retryCount + 1);
    } catch (error) {
      // The error is not stored with the job, since a failed query's message quotes its values. Unmarked, the job times out.
      await this.boss.fail(job.name, taken.id).catch(() => undefined);
      throw error;
    } finally {
      this.running.delete(taken.id);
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
    for (const { name } of await dueQueues(this.db, {})) this.wakeUps.emit(name);
  }

  /** Renews this process's runs, and frees the jobs of those that died. */
  async upkeep(): Promise<void> {
    const inTime = [...this.running].flatMap(([id, endsAt]) => (performance.now() < endsAt ? id : []));
    await this.db.execute(sql`update pgboss.job set started_on = now() where state = 'active' and id = any(${sql.param(inTime)}::uuid[])`);
    await this.db.execute(UNDO_FUTURE_DATES);
    await this.boss.maintain();
  }

  /** Queues the jobs that a restored backup has brought. */
  async resumeCarried(): Promise<void> {
    await this.db.transaction(async tx => {
      for (const { name, data } of await tx.delete(carriedJobs).returning()) await this.enqueue(tx, { name }, data);
    });
  }

  startWorking(ctx: Context): void {
    const onError = (err: unknown) => ctx.log.error({ err }, 'job queue failed');
    this.workers = this.jobs.flatMap(job => Array.from({ length: job.concurrency?.(ctx) ?? 1 }, () => this.work(ctx, job)));
    const pollMs = this.hasOneConnection ? LONE_POLL_MS : POLL_MS;
    this.stops = [every(pollMs, () => this.wakeForDueJobs(), onError), every(UPKEEP_MS, () => this.upkeep(), onError)];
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
    await Promise.all(this.stops.map(stop => stop()));
    await this.boss.stop({ graceful: true, wait: true, close: false });
  }
}
