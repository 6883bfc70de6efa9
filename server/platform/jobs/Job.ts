import type { Context } from '../context/Context';
import type { JobKind } from '../context/JobQueue';

export interface Job<Data extends object> extends JobKind<Data> {
  /** How many one process runs at once. One by default. */
  concurrency?(ctx: Context): number;
  /** `attempt` starts at 1. A run that throws, or whose worker dies, is tried again with a growing delay. */
  run(ctx: Context, data: Data, attempt: number): Promise<void>;
}
