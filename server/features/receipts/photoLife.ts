import { and, eq, inArray, isNotNull, lt, or, sql } from 'drizzle-orm';
import { addMs, DAY_MS } from '../../../domain/common/time';
import type { Context } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import type { Feature } from '../../platform/host/Feature';
import { discardImages } from '../../platform/media/discard';
import { detachPhotos } from '../tills/examples';
import { photoLivesSince, receipts, receiptTranscripts } from './tables';

const BATCH_SIZE = 500;

/** An undecided claim's photo never is. */
function isPastItsLife({ now, programme: { photoDays } }: Context) {
  const countedFrom = sql`greatest(${receipts.reversedAt}, ${receipts.decidedAt}, (select ${photoLivesSince.at} from ${photoLivesSince}))`;
  const endedOver = (days: number) => lt(countedFrom, addMs(now(), -days * DAY_MS).toISOString());
  return and(
    isNotNull(receipts.imageKey),
    or(
      and(eq(receipts.isRefused, true), endedOver(photoDays.refused)),
      and(eq(receipts.isRefused, false), eq(receipts.status, 'rejected'), endedOver(photoDays.rejected)),
      and(inArray(receipts.status, ['approved', 'auto_approved']), endedOver(photoDays.approved))
    )
  );
}

async function removePhotosOf(tx: Database, ctx: Context, ids: string[]): Promise<void> {
  const stillDue = await tx
    .select({ key: receipts.imageKey })
    .from(receipts)
    .where(and(inArray(receipts.id, ids), isPastItsLife(ctx)))
    .for('update', { skipLocked: true });
  const keys = stillDue.flatMap(({ key }) => key ?? []);
  const hadOne = inArray(receipts.imageKey, keys);
  await tx
    .delete(receiptTranscripts)
    .where(inArray(receiptTranscripts.receiptId, tx.select({ id: receipts.id }).from(receipts).where(hadOne)));
  await tx.update(receipts).set({ imageKey: null }).where(hadOne);
  await detachPhotos(tx, keys);
  await discardImages(tx, keys);
}

export async function removeOldPhotos(ctx: Context, features: Feature[]): Promise<void> {
  const held = new Set((await Promise.all(features.map(feature => feature.heldPhotos?.(ctx) ?? []))).flat());
  const old = await ctx.db.select({ id: receipts.id, key: receipts.imageKey }).from(receipts).where(isPastItsLife(ctx));
  const due = old.flatMap(({ id, key }) => (held.has(key) ? [] : id));
  while (due.length > 0) await ctx.db.transaction(tx => removePhotosOf(tx, ctx, due.splice(-BATCH_SIZE)));
}
