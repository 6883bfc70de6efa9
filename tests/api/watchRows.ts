import { sql } from 'drizzle-orm';
import { type Database, rowsOf } from '../../server/platform/database/Database';

const LOG_EVERY_CHANGE = `do $do$ declare name text; begin
  create schema watch;
  create table watch.changes (line text);
  create function watch.note() returns trigger language plpgsql as $$ begin
    insert into watch.changes select tg_table_name || ' ' || line from unnest(array[old::text, new::text]) line
      where line is not null and old::text is distinct from new::text;
    return null;
  end $$;
  for name in select tablename from pg_tables where schemaname = 'public' loop
    execute format('create trigger watch after insert or update or delete on %I for each row execute function watch.note()', name);
  end loop;
end $do$`;

/** The function that it gives returns, as text, each row that was added, changed or removed since its last call. */
export async function watchRows(db: Database): Promise<() => Promise<string[]>> {
  await db.execute(sql.raw(LOG_EVERY_CHANGE));
  return async () => (await rowsOf<{ line: string }>(db, sql`delete from watch.changes returning line`)).map(({ line }) => line);
}
