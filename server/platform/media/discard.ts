import { sql } from 'drizzle-orm';
import type { Database } from '../database/Database';
import { type ImageRemover, removeImages } from './removeImages';
import { discardedImages } from './tables';

export const discardedKeys = async (db: Database) => (await db.select().from(discardedImages)).map(({ key }) => key);

/** Lists images for removal, in the transaction that forgets them. So a crash leaves no file behind, and a file that won't go blocks nothing. */
export async function discardImages(tx: Database, keys: string[]): Promise<void> {
  if (keys.length === 0) return;
  await tx
    .insert(discardedImages)
    .values(keys.map(key => ({ key })))
    .onConflictDoNothing();
}

/** A file that cannot be removed stays on the list for the next time. */
export async function removeDiscardedImages(ctx: ImageRemover & { db: Database }): Promise<void> {
  const keys = await discardedKeys(ctx.db);
  const gone = await removeImages(ctx, keys);
  await ctx.db.delete(discardedImages).where(sql`${discardedImages.key} = any(${sql.param(gone)}::text[])`);
}
