import { type Column, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import { idSchema, instantInputSchema, type List } from '../../../domain/api/schemas';
import { invalidField } from '../refusals/Refusal';

/** The position that a list continues after, or undefined on its first page. */
export function readCursor<Position>(cursor: string | undefined, schema: z.ZodType<Position>): Position | undefined {
  if (!cursor) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalidField('cursor', 'invalid', 'cursor');
  }
}

const AFTER_UUID = z.tuple([instantInputSchema, z.guid()]);
const AFTER_TEXT_ID = z.tuple([instantInputSchema, idSchema]);

/** The rows past a cursor that holds an instant and an id, in a list that is newest first unless it says otherwise. */
export function pastCursor(cursor: string | undefined, at: Column | SQL, id: Column, isOldestFirst = false): SQL | undefined {
  const idType = id.getSQLType();
  const last = readCursor(cursor, idType === 'uuid' ? AFTER_UUID : AFTER_TEXT_ID);
  if (!last) return undefined;
  const position = sql`(${new Date(last[0]).toISOString()}::timestamptz, ${last[1]}::${sql.raw(idType)})`;
  return sql`(${at}, ${id}) ${sql.raw(isOldestFirst ? '>' : '<')} ${position}`;
}

/** A page from rows that were fetched with `limit + 1`, the extra one showing that more follow. */
export function pageOf<Row>(rows: Row[], limit: number, positionOf: (row: Row) => unknown): List<Row> {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return { items, nextCursor: last === undefined ? null : Buffer.from(JSON.stringify(positionOf(last))).toString('base64url') };
}

export const wholeList = <Row>(items: Row[]): List<Row> => ({ items, nextCursor: null });
