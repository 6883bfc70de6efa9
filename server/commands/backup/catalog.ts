import { getTableName, sql } from 'drizzle-orm';
import { changeLog } from '../../platform/changes/tables';
import { type Database, rowsOf } from '../../platform/database/Database';

export interface Table {
  name: string;
  columns: string[];
  /** Columns that take their values from a sequence. */
  counters: string[];
  references: string[];
}

/** Our tables, each after those it refers to. The job queue's and the change log are not among them. */
export async function listTables(db: Database): Promise<Table[]> {
  const tables = await rowsOf<Table>(
    db,
    sql`select c.relname::text as name,
          array_agg(a.attname::text order by a.attnum) as columns,
          coalesce(array_agg(a.attname::text) filter (where pg_get_serial_sequence(c.oid::regclass::text, a.attname) is not null), '{}') as counters,
          array(select confrelid::regclass::text from pg_constraint where conrelid = c.oid and contype = 'f' and confrelid <> c.oid) as references
        from pg_class c join pg_attribute a on a.attrelid = c.oid and a.attnum > 0 and not a.attisdropped and a.attgenerated = ''
        where c.relnamespace = 'public'::regnamespace and c.relkind = 'r' and c.relname <> ${getTableName(changeLog)}
        group by c.oid, c.relname order by 1`
  );
  const ordered = new Set<Table>();
  const place = (table: Table) => {
    tables.filter(other => table.references.includes(other.name)).forEach(place);
    ordered.add(table);
  };
  tables.forEach(place);
  return [...ordered];
}
