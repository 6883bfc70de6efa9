import { inArray, lt, sql } from 'drizzle-orm';
import { addMs, DAY_MS } from '../../../domain/common/time';
import type { Context } from '../context/Context';
import type { Database } from '../database/Database';
import { removeImages } from '../media/removeImages';
import { artwork } from './tables';

/** Long enough for an editor that was left open. */
const UNUSED_DAYS = 7;

async function markNeeded(db: Database, keys: string[], at: Date): Promise<void> {
  await db
    .insert(artwork)
    .select(sql`select distinct unnest(${sql.param(keys)}::text[]), ${at.toISOString()}::timestamptz`)
    .onConflictDoUpdate({ target: artwork.key, set: { neededAt: at } });
}

export async function storeArtwork(db: Database, ctx: Pick<Context, 'media' | 'now'>, key: string, image: Buffer): Promise<void> {
  await markNeeded(db, [key], ctx.now());
  await ctx.media.put(key, image);
}

/** Under their rows' locks, and not by the list of discarded images: an import names a file by its content, so the same key may come back. */
export async function removeUnusedArtwork(ctx: Context, keysInUse: string[]): Promise<void> {
  const now = ctx.now();
  await markNeeded(ctx.db, keysInUse, now);
  await ctx.db.transaction(async tx => {
    const isUnused = lt(artwork.neededAt, addMs(now, -UNUSED_DAYS * DAY_MS));
    const keys = (await tx.select().from(artwork).where(isUnused).for('update', { skipLocked: true })).map(({ key }) => key);
    await tx.delete(artwork).where(inArray(artwork.key, await removeImages(ctx, keys)));
  });
}
