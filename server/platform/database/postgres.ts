import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import type { DatabaseConnection } from './Database';
import { migrateOnOpening, type Migration } from './migrations';
import { HASTY_BEGIN } from './pipelining';
import { SharingPool } from './SharingPool';
import { SHARE_SERVING_LOCK } from './servingLock';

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

function clientWithDeadline(deadlineMs: () => number | undefined) {
  return class extends pg.Client {
    private deadline?: NodeJS.Timeout;

    constructor(config?: pg.ClientConfig) {
      super(config);
      const relax = () => (this.deadline = void clearTimeout(this.deadline));
      this.on('drain', relax).on('end', relax);
    }

    override query(...args: unknown[]): never {
      const { stream } = this.connection;
      // pg's own `query_timeout` would start anew for each statement.
      const ms = deadlineMs();
      if (ms) this.deadline ??= setTimeout(() => stream.destroy(new Error(`PostgreSQL gave no answer in ${ms} ms`)), ms).unref();
      // Statements that are sent without waiting for one another leave in one packet.
      stream.cork();
      process.nextTick(() => stream.uncork());
      const answer = Reflect.apply(super.query, this, args) as Promise<unknown>;
      const { text = '' } = args[0] as Partial<pg.QueryConfig>;
      if (!text.startsWith('begin')) return answer as never;
      // Drizzle never gives back a connection whose `begin` failed, so the next statement is left to fail instead.
      const begun = answer.catch((error: Error) => stream.destroy(error));
      return (text === HASTY_BEGIN ? Promise.resolve() : begun) as never;
    }
  };
}

/** A restart of PostgreSQL raises these on idle and busy connections alike. Unheard, they would end the process. */
function outliveLostConnections(pool: pg.Pool, log: Logger): void {
  pool.on('error', () => undefined);
  pool.on('connect', client => client.on('error', err => log.warn({ err }, 'database connection lost')));
}

async function joinAsServer(client: pg.ClientBase): Promise<void> {
  await client.query(SHARE_SERVING_LOCK);
  // Lets PostgreSQL end a query that was given up. It cannot on Windows.
  await client.query("set client_connection_check_interval = '5s'").catch(() => undefined);
}

export function openPostgres(
  connectionString: string,
  log: Logger,
  { migrations, isServer }: { migrations?: Migration[]; isServer?: boolean } = {}
): Promise<DatabaseConnection> {
  let deadlineMs: number | undefined;
  const pool = new SharingPool({
    connectionString,
    pipeline: true,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    Client: clientWithDeadline(() => deadlineMs),
    ...(isServer && { onConnect: joinAsServer }),
  });
  outliveLostConnections(pool, log);
  const connection: DatabaseConnection = {
    db: drizzle(pool, { casing: 'snake_case' }),
    executeSql: (text, values) => pool.query(text, values),
    withSetUpLock: work => holdingSetUpLock(pool, work),
    limitQueries(ms) {
      deadlineMs = ms;
      pool.options.connectionTimeoutMillis = Math.min(ms, CONNECT_TIMEOUT_MS);
    },
    close: () => pool.end(),
  };
  return migrateOnOpening(connection, migrations);
}
