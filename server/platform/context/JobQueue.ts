import type { Database } from '../database/Database';

/** As much of a `Job` as it takes to enqueue one. */
export interface JobKind<Data extends object> {
  name: string;
  /** After this long a run counts as stuck and the job is taken up again. A run whose process has died is taken up sooner. */
  timeoutSeconds: number;
  /** Only its type is used, to check the data. */
  run?(ctx: never, data: Data, attempt: number): Promise<void>;
}

export interface Backlog {
  name: string;
  waiting: number;
  oldestSeconds: number;
}

export interface JobQueue {
  /** The job exists only if the transaction commits. */
  enqueue<Data extends object>(tx: Database, job: JobKind<Data>, data: Data): Promise<void>;
  /** After the commit, spares this process's workers the wait for their next poll. */
  wake(job: JobKind<never>): void;
  /** Whether jobs of some kind have waited for minutes while none of that kind was finished. */
  isStalled(): Promise<boolean>;
  /** For each kind, the jobs that are due. */
  backlog(): Promise<Backlog[]>;
}
