import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import type { DatabaseConnection } from './Database';
import { migrateOnOpening, type Migration } from './migrations';

const SET_UP_LOCK = 7_201;
const CONNECT_TIMEOUT_MS = 10_000;

async function holdingSetUpLock(pool: pg.Pool, work: () => Promise<void>): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [SET_UP_LOCK]);
    await work();
  } finally {
    client.release(true);
  }
}

export function openPostgres(connectionString: string, log: Logger, migrations?: Migration[]): Promise<DatabaseConnection> {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // A restart of PostgreSQL raises these on idle and busy connections alike. Unheard, they would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', client => client.on('error', err => log.warn({ err }, 'database connection lost')));
  const connection: DatabaseConnection = {
    db: drizzle(pool, { casing: 'snake_case' }),
    executeSql: (text, values) => pool.query(text, values),
    withSetUpLock: work => holdingSetUpLock(pool, work),
    close: () => pool.end(),
  };
  return migrateOnOpening(connection, migrations);
}
