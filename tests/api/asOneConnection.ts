import { AsyncLocalStorage } from 'node:async_hooks';
import type pg from 'pg';
import type { DatabaseConnection } from '../../server/platform/database/Database';

/** Fails, on PostgreSQL, what would hang the embedded database: a query beside a transaction, by the code that holds it open. */
export function asOneConnection(connection: DatabaseConnection): DatabaseConnection {
  const { db } = connection;
  const pool = (db as unknown as { $client: pg.Pool }).$client;
  const [transaction, connect] = [db.transaction.bind(db), pool.connect.bind(pool)];
  const holding = new AsyncLocalStorage<{ isOpen: boolean }>();

  db.transaction = (work, config) => {
    // A test's own transaction may hold others up on purpose. Its function is the sandbox's, and the server's are not.
    if ((work as unknown) instanceof Function) return transaction(work, config);
    const state = { isOpen: true };
    return transaction(tx => holding.run(state, () => Promise.resolve(work(tx)).finally(() => (state.isOpen = false))), config);
  };
  pool.connect = ((...args: Parameters<typeof connect>) => {
    if (holding.getStore()?.isOpen) throw new Error('Inside a transaction, use only that transaction.');
    return connect(...args);
  }) as typeof connect;

  return { ...connection, close: () => connection.close().finally(() => holding.disable()) };
}
