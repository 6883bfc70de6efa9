import type { Database } from './Database';

// A transaction's statements run in the order in which they are sent, whether or not each waits for the one before.

const sentIn = new WeakMap<Database, Promise<unknown>[]>();

/**
 * For a transaction whose first statement may share a round trip with its `begin`. That statement must be harmless by itself, since it
 * is committed if PostgreSQL is told to cancel just the `begin`.
 */
export const HASTY = { accessMode: 'read write' } as const;
export const HASTY_BEGIN = `begin ${HASTY.accessMode}`;

/** A transaction whose last statements may travel `withCommit`. If one of them fails, all is undone and its error is thrown. */
export async function inTransaction<Result>(db: Database, work: (tx: Database) => Promise<Result>, manner?: typeof HASTY): Promise<Result> {
  const sent: Promise<unknown>[] = [];
  try {
    return await db.transaction(tx => {
      sentIn.set(tx, sent);
      return work(tx);
    }, manner);
  } finally {
    // After an error the database takes a commit for a rollback, and says nothing.
    for (const answer of sent) await answer;
  }
}

/**
 * Lets an `inTransaction` go on without the answer to a statement that has just been sent, so that the rows it locks are free again
 * within the same round trip. Such a statement says no by failing. Any other transaction waits for it.
 */
export async function withCommit(tx: Database, answer: Promise<unknown>): Promise<void> {
  const sent = sentIn.get(tx);
  if (!sent) return void (await answer);
  sent.push(answer);
  answer.catch(() => undefined);
}

/** Two steps that share their round trips. Unlike `Promise.all` it outwaits both, so that neither goes on after the transaction has ended. */
export async function together<First, Second>(first: Promise<First>, second: Promise<Second>): Promise<[First, Second]> {
  await Promise.allSettled([first, second]);
  return [await first, await second];
}
