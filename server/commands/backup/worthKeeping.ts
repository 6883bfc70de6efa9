import { sql } from 'drizzle-orm';
import { FEATURES } from '../../features/features';
import { malls } from '../../features/malls/tables';
import { members } from '../../features/members/tables';
import { receipts } from '../../features/receipts/tables';
import { artworkInUse } from '../../features/system/images';
import { tillExamples } from '../../features/tills/tables';
import type { Context } from '../../platform/context/Context';
import { rowsOf } from '../../platform/database/Database';
import { OperatorError } from '../../platform/OperatorError';

// A backup of the wrong database or folder must not replace a good one.

const PHOTOS = sql`
  select key from (select ${receipts.imageKey} as key from ${receipts} union all select ${tillExamples.imageKey} from ${tillExamples}) named
  where key is not null`;

async function namedKeys(ctx: Context): Promise<string[]> {
  const photos = await rowsOf<{ key: string }>(ctx.db, PHOTOS);
  return photos.map(({ key }) => key).concat(await artworkInUse(ctx, FEATURES));
}

export async function requireSomeData({ db }: Context): Promise<void> {
  if ((await db.$count(malls)) > 0 || (await db.$count(members)) > 0) return;
  throw new OperatorError('This database holds no mall and no member, so no backup was written. Check --data and DATABASE_URL.');
}

export async function requireEveryImage(ctx: Context): Promise<void> {
  const unseen = new Set(await namedKeys(ctx));
  for await (const key of ctx.media.keys()) unseen.delete(key);
  // A running server may have removed some meanwhile.
  const missing = unseen.size === 0 ? [] : (await namedKeys(ctx)).filter(key => unseen.has(key));
  if (missing.length === 0) return;
  throw new OperatorError(
    `The photo folder lacks ${new Set(missing).size} of the images that the database names, such as ${missing[0]}, so no backup was written.\n` +
      "Name the server's folder with --data or PHOTO_DIR. If they are lost for good, add --allow-missing-images."
  );
}
