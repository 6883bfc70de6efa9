import type { Context } from '../context';
import type { Database } from '../database/Database';

export interface Job<Data extends object> {
  name: string;
  /** After this long a run counts as dead and the job is taken up again. */
  timeoutSeconds: number;
  /** How many one process runs at once. One by default. */
  concurrency?(ctx: Context): number;
  /** `attempt` starts at 1. A run that throws, or whose worker dies, is tried again with a growing delay. */
  run(ctx: Context, data: Data, attempt: number): Promise<void>;
}

export interface JobQueue {
  /** The job exists only if the transaction commits. */
  enqueue<Data extends object>(tx: Database, job: Job<Data>, data: Data): Promise<void>;
  /** After the commit, spares this process's workers the wait for their next poll. */
  wake(job: Job<never>): void;
  /** Whether jobs of some kind have waited for minutes while none of that kind was finished. */
  isStalled(): Promise<boolean>;
}
