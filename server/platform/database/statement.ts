import { type SQL, sql } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { Database } from './Database';

const dialect = new PgDialect({ casing: 'snake_case' });

/** Raw SQL with `sql.placeholder`s, built once and prepared once per connection. Rows come back as from `rowsOf`. */
export function statement<Values extends Record<string, unknown>, Row = never>(name: string, query: SQL) {
  const built = dialect.sqlToQuery(query);
  const run = async (db: Database, values: Values): Promise<Row[]> => {
    const result = await db._.session.prepareQuery(built, undefined, name, false).execute(values);
    return (result as { rows: Row[] }).rows;
  };
  return Object.assign(run, { query: built });
}

/** A placeholder for a list. The subquery hides its length, for each of which PostgreSQL would plan the statement anew. */
export const listValue = (name: string, type: 'text' | 'uuid') =>
  sql`(select ${sql.placeholder(name)}::${sql.raw(type)}[])::${sql.raw(type)}[]`;
