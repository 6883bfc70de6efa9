import { setImmediate as nextTurn } from 'node:timers/promises';
import { between, type SQL, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { addDays, TIME_ZONES } from '../../../domain/common/time';
import type { Days } from '../../../domain/reports/reports';
import type { Context } from '../../platform/context/Context';
import { rowsOf } from '../../platform/database/Database';
import { withinDays } from '../history/history';

/** Small enough that the embedded database, which blocks the event loop, lets requests in between. */
export const STEP = { rows: 20_000 };

/** The date of an instant in the programme's zone. */
export const dayOf = ({ programme }: Context, instant: PgColumn | SQL) =>
  sql<string>`(${instant} at time zone ${sql.raw(`interval '${TIME_ZONES[programme.timeZone].offsetMinutes} minutes'`)})::date`;

/** Rows that an index holds in the order of a date or an instant. */
export interface Dated {
  table: PgTable;
  by: PgColumn;
  where?: SQL;
}

/** Cuts a period into runs of whole days that each hold about a step of these rows. */
export async function* daySteps(ctx: Context, { table, by, where = sql`true` }: Dated, { from, to }: Days): AsyncGenerator<Days> {
  const isDate = by.getSQLType() === 'date';
  for (let first = from; first <= to;) {
    const isAhead = isDate ? between(by, first, to) : withinDays(ctx, by, { from: first, to });
    const [last = { day: to }] = await rowsOf<{ day: string }>(
      ctx.db,
      sql`select ${isDate ? sql`at` : dayOf(ctx, sql`at`)}::text as day from (
        select ${by} as at from ${table} where ${where} and ${isAhead} order by 1 offset ${STEP.rows} limit 1
      ) last`
    );
    yield { from: first, to: last.day };
    first = addDays(last.day, 1);
    await nextTurn();
  }
}
