import { type SQL, sql, type Table } from 'drizzle-orm';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

/** The database or an open transaction. Inside a transaction always use the latter: the embedded database has one connection. */
export type Database = PgDatabase<PgQueryResultHKT>;

export interface DatabaseConnection {
  db: Database;
  /** As the embedded database has: no other node uses it, and a query waits for the transaction under way. */
  hasOneConnection?: true;
  /** Runs SQL as text, for pg-boss. Without values it may hold several statements. */
  executeSql(text: string, values?: unknown[]): Promise<{ rows: unknown[] }>;
  /** Runs set-up work while no other node runs any: nodes that start together would deadlock on creating tables. */
  withSetUpLock(work: () => Promise<void>): Promise<void>;
  /** From now on a query fails when it has waited this long. The embedded database has no such wait. */
  limitQueries?(ms: number): void;
  /** Why the embedded database has stopped, until it is running again. */
  failure?(): Error | undefined;
  close(): Promise<void>;
}

/** The rows of a raw query. Instants and dates come back as text, and counts need a cast to `::int`. */
export async function rowsOf<Row>(db: Database, query: SQL): Promise<Row[]> {
  return ((await db.execute(query)) as { rows: Row[] }).rows;
}

export const anyRow = (table: Table, condition: SQL | undefined): SQL => sql`exists (select from ${table} where ${condition})`;

/** The one row that an insert, an aggregate or a look-up by foreign key is sure to give. */
export function single<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The query returned no row');
  return row;
}
