import { sql } from 'drizzle-orm';
import { type Database, rowsOf, single } from './Database';

const SERVING_LOCK = 7_202;

/** Each connection of a server or a worker runs this first, and holds the lock for as long as it lives. */
export const SHARE_SERVING_LOCK = `select pg_advisory_lock_shared(${SERVING_LOCK})`;

/** False while a server or a worker is connected. Otherwise any that starts waits for the transaction's end. */
export const keepServersOut = async (tx: Database) =>
  single(await rowsOf<{ isTaken: boolean }>(tx, sql`select pg_try_advisory_xact_lock(${SERVING_LOCK}) as "isTaken"`)).isTaken;
