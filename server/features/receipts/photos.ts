import { eq, gt, inArray, sql } from 'drizzle-orm';
import { addDays, addMs, DAY_MS } from '../../../domain/common/time';
import { type Caller, isOwn } from '../../platform/access/Caller';
import { Staff } from '../../platform/access/Staff';
import { type Context, todayOf } from '../../platform/context/Context';
import type { MediaAudience } from '../../platform/host/Feature';
import { newMediaKey } from '../../platform/media/images';
import { removeImages } from '../../platform/media/removeImages';
import { receipts } from './tables';

const BATCH_SIZE = 1_000;
const ORPHAN_SEARCH_DAYS = 7;

/** The key holds its day, which tells a photo that a crash left behind from one whose claim is about to commit. */
export const newPhotoKey = (ctx: Context) => newMediaKey(`receipt-${todayOf(ctx)}`);

export async function removeUnclaimedPhotos(ctx: Context, keys: string[]): Promise<void> {
  const rows = await ctx.db.select({ key: receipts.imageKey }).from(receipts).where(inArray(receipts.imageKey, keys));
  const claimed = new Set(rows.map(row => row.key));
  await removeImages(
    ctx,
    keys.filter(key => !claimed.has(key))
  );
}

/** Only of days on which this database took claims: a new database, started beside an earlier one's photos, must leave them alone. */
export async function removeOrphanPhotos(ctx: Context): Promise<void> {
  const claimDays = await ctx.db
    .selectDistinct({ day: sql<string>`substring(${receipts.imageKey} from 9 for 10)` })
    .from(receipts)
    .where(gt(receipts.createdAt, addMs(ctx.now(), -ORPHAN_SEARCH_DAYS * DAY_MS)));
  const days = new Set(claimDays.map(({ day }) => day));
  const yesterday = addDays(todayOf(ctx), -1);
  const batch: string[] = [];
  for await (const key of ctx.media.keys()) {
    const day = /^receipt-(\d{4}-\d\d-\d\d)-/.exec(key)?.[1];
    if (day && days.has(day) && day < yesterday) batch.push(key);
    if (batch.length === BATCH_SIZE) await removeUnclaimedPhotos(ctx, batch.splice(0));
  }
  await removeUnclaimedPhotos(ctx, batch);
}

export async function photoAudience(ctx: Context, key: string, caller: Caller | null): Promise<MediaAudience> {
  if (!caller) return null;
  const [receipt] = await ctx.db
    .select({ memberId: receipts.memberId, mallId: receipts.mallId })
    .from(receipts)
    .where(eq(receipts.imageKey, key));
  return receipt && (isOwn(caller, receipt) || Staff.holding('claims.review', caller)?.reaches(receipt)) ? 'private' : null;
}
