import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { z } from 'zod';
import { instantInputSchema } from '../../domain/api/schemas';
import type { Database } from '../database/Database';
import { pageOf, readCursor } from '../http/cursor';
import { drawEntries, draws } from './tables';

export async function listEntries(db: Database, memberId: string, { cursor, limit }: { cursor?: string; limit: number }) {
  const { createdAt, id } = drawEntries;
  const after = readCursor(cursor, z.tuple([instantInputSchema, z.guid()]));
  const isOlder = after && sql`(${createdAt}, ${id}) < (${new Date(after[0]).toISOString()}::timestamptz, ${after[1]}::uuid)`;
  const rows = await db
    .select({ ...getTableColumns(drawEntries), draw: draws })
    .from(drawEntries)
    .innerJoin(draws, eq(draws.id, drawEntries.drawId))
    .where(and(eq(drawEntries.memberId, memberId), isOlder))
    .orderBy(desc(createdAt), desc(id))
    .limit(limit + 1);
  const entries = rows.map(row => ({ ...row, memberId }));
  return pageOf(entries, limit, entry => [entry.createdAt, entry.id]);
}

export async function voidEntries(tx: Database, memberId: string): Promise<void> {
  await tx.update(drawEntries).set({ memberId: null }).where(eq(drawEntries.memberId, memberId));
}
