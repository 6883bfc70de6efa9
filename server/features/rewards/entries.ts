import { and, desc, eq, getTableColumns, gt, inArray } from 'drizzle-orm';
import type { Context } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import { pageOf, pastCursor } from '../../platform/http/cursor';
import { drawEntries, draws } from './tables';

export async function listEntries(db: Database, memberId: string, { cursor, limit }: { cursor?: string; limit: number }) {
  const { createdAt, id } = drawEntries;
  const rows = await db
    .select({ ...getTableColumns(drawEntries), draw: draws })
    .from(drawEntries)
    .innerJoin(draws, eq(draws.id, drawEntries.drawId))
    .where(and(eq(drawEntries.memberId, memberId), pastCursor(cursor, createdAt, id)))
    .orderBy(desc(createdAt), desc(id))
    .limit(limit + 1);
  const entries = rows.map(row => ({ ...row, memberId }));
  return pageOf(entries, limit, entry => [entry.createdAt, entry.id]);
}

/** Entries in draws that have not closed. */
export function countOpenEntries({ db, now }: Context, memberId: string): Promise<number> {
  const open = db.select({ id: draws.id }).from(draws).where(gt(draws.closesAt, now()));
  return db.$count(drawEntries, and(eq(drawEntries.memberId, memberId), inArray(drawEntries.drawId, open)));
}

export async function voidEntries(tx: Database, memberId: string): Promise<void> {
  await tx.update(drawEntries).set({ memberId: null }).where(eq(drawEntries.memberId, memberId));
}
