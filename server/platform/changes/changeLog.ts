import { getTableName, sql, type Table } from 'drizzle-orm';
import { type Database, single } from '../database/Database';
import { statement } from '../database/statement';
import { changeLog } from './tables';

const CURSOR_LIFE_SECONDS = 60;
const KEPT = sql`interval '5 minutes'`;

/** When it was made, the first transaction that had not begun, and those that were under way. */
const CURSOR = /^\d{1,15}(\.\d{1,15})+$/;

// The keys, as the triggers write them.
export const memberKey = (table: Table, memberId: string) => `${getTableName(table)}:${memberId}`;
/** Null for a row of no mall. */
export const mallKey = (table: Table, mallId: string | null) => `${getTableName(table)}@${mallId ?? ''}`;
/** One of their sessions has ended, or what they may do has changed. */
export const accessKey = (memberId: string) => `access:${memberId}`;

const unseenKeys = statement<
  { madeAt: number; notBegun: number | null; underWay: number[]; among: string[] | null },
  { seconds: number; snapshot: string; keys: string[] }
>(
  'unseen_keys',
  sql`
  select floor(extract(epoch from now()))::float8 as seconds, pg_current_snapshot()::text as snapshot, array(
    select distinct key from change_log, unnest(keys) key
    where abs(floor(extract(epoch from now())) - ${sql.placeholder('madeAt')}::bigint) <= ${sql.raw(String(CURSOR_LIFE_SECONDS))}
      and (xid >= ${sql.placeholder('notBegun')}::bigint or xid = any(${sql.placeholder('underWay')}::bigint[]))
      and coalesce(keys && ${sql.placeholder('among')}::text[], true) and coalesce(key = any(${sql.placeholder('among')}::text[]), true)
  ) as keys`
);

export interface Changes {
  keys: string[];
  /** False when the cursor was missing, too old or not of this database, so that anything may have changed. */
  isComplete: boolean;
  cursor: string;
}

/** The keys that were committed since a cursor was made, on any node. */
export async function changesSince(db: Database, cursor = '', among: string[] | null = null): Promise<Changes> {
  const [madeAt = 0, notBegun = null, ...underWay] = CURSOR.test(cursor) ? cursor.split('.').map(Number) : [];
  const { seconds, snapshot, keys } = single(await unseenKeys(db, { madeAt, notBegun, underWay, among }));
  const transactions = snapshot.split(/\D/).filter(Boolean).slice(1);
  const isComplete = Math.abs(seconds - madeAt) <= CURSOR_LIFE_SECONDS && Number(notBegun) <= Number(transactions[0]);
  return { keys, isComplete, cursor: [seconds, ...transactions].join('.') };
}

const IS_OLD = sql`${changeLog.at} not between now() - ${KEPT} and now() + ${KEPT}`;

export const HAS_OLD_CHANGES = sql`(select ${IS_OLD} from ${changeLog} order by ${changeLog.xid} limit 1)`;

export const forgetOldChanges = (db: Database) => db.delete(changeLog).where(IS_OLD);
