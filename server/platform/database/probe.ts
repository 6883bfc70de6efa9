import { withDeadline } from '../withDeadline';

export const PROBE = { deadlineMs: 3_000 };

/** For a monitor, which must be answered also while the database is frozen or every connection is busy. */
export const probe = <Value>(queries: Promise<Value>) => withDeadline(queries, PROBE.deadlineMs, 'The database');
