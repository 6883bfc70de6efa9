import { sql } from 'drizzle-orm';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Context } from '../context';
import { type Database, type DatabaseConnection, rowsOf } from '../database/Database';
import type { Job } from './Job';
import type { JobKind, JobQueue } from './JobQueue';

const POLL_SECONDS = 0.5;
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
  private readonly workerIds = new Map<string, string[]>();

  private constructor(
    private readonly boss: PgBoss,
    private readonly db: Database,
    private readonly jobs: Job<never>[]
  ) {}

  static async open(connection: DatabaseConnection, jobs: Job<never>[], log: Logger): Promise<BossQueue> {
    const boss = new PgBoss({
      db: { executeSql: connection.executeSql },
      schedule: false,
      maintenanceIntervalSeconds: MAINTENANCE_SECONDS,
      archiveCompletedAfterSeconds: 600,
      deleteAfterDays: 1,
    });
    boss.on('error', err => log.error({ err }, 'job queue failed'));
    await connection.alone(async () => {
      await boss.start();
      for (const { name } of jobs) await boss.createQueue(name);
    });
    return new BossQueue(boss, connection.db, jobs);
  }

  async enqueue<Data extends object>(tx: Database, job: JobKind<Data>, data: Data): Promise<void> {
    await this.boss.send(job.name, data, { ...RETRIES, expireInSeconds: job.timeoutSeconds, db: within(tx) });
  }

  wake(job: JobKind<never>): void {
    for (const workerId of this.workerIds.get(job.name) ?? []) this.boss.notifyWorker(workerId);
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

  async startWorking(ctx: Context): Promise<void> {
    for (const job of this.jobs) {
      const work = () =>
        this.boss.work<never>(job.name, { includeMetadata: true, pollingIntervalSeconds: POLL_SECONDS }, async taken => {
          try {
            for (const { data, retryCount } of taken) await job.run(ctx, data, retryCount + 1);
          } catch (err) {
            ctx.log.error({ err, job: job.name }, 'job failed');
            // pg-boss stores what is thrown, and a failed query's message quotes its values.
            throw new Error('failed, see the log');
          }
          this.wake(job);
        });
      this.workerIds.set(job.name, await Promise.all(Array.from({ length: job.concurrency?.(ctx) ?? 1 }, work)));
    }
  }

  /** Runs every job that is due, and the jobs that those enqueue, without workers. */
  async drain(ctx: Context): Promise<void> {
    for (const job of this.jobs) {
      const [taken] = await this.boss.fetch<never>(job.name, { includeMetadata: true });
      if (!taken) continue;
      await job.run(ctx, taken.data, taken.retryCount + 1);
      await this.boss.complete(job.name, taken.id);
      return this.drain(ctx);
    }
  }

  /** Lets the jobs under way finish. */
  async close(): Promise<void> {
    await this.boss.stop({ graceful: true, wait: true, close: false });
  }
}
