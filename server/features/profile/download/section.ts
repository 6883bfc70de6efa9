import { eq, getTableColumns } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Language } from '../../../../domain/common/language';
import type { Database } from '../../../platform/database/Database';

interface Section {
  table: PgTable;
  /** Every column that it gives or withholds. */
  placed: string[];
  read(db: Database, memberId: string, language: Language): Promise<object[]>;
}

interface Parts<Row> {
  given: (keyof Row & string)[];
  withheld?: (keyof Row & string)[];
  orderBy?: PgColumn;
  /** Fields in place of a withheld column that is partly the member's. */
  derived?(row: Row, language: Language): object;
}

/** One table's part of a member's download: the rows that `owner` gives them. */
export function section<Table extends PgTable>(table: Table, owner: PgColumn, parts: Parts<Table['$inferSelect']>): Section {
  const { given, withheld = [], orderBy = owner, derived } = parts;
  const ownerKey = Object.entries(getTableColumns(table)).find(([, column]) => column === owner)?.[0];
  return {
    table,
    placed: [...new Set([...given, ...withheld, String(ownerKey)])],
    async read(db, memberId, language) {
      const rows: Table['$inferSelect'][] = await db
        .select()
        .from(table as PgTable)
        .where(eq(owner, memberId))
        .orderBy(orderBy);
      return rows.map(row => ({ ...Object.fromEntries(given.map(key => [key, row[key]])), ...derived?.(row, language) }));
    },
  };
}
