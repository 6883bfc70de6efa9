import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { constants, createGzip } from 'node:zlib';
import { getTableName, sql } from 'drizzle-orm';
import { pack } from 'tar-stream';
import type { Context } from '../../platform/context/Context';
import { type Database, rowsOf } from '../../platform/database/Database';
import { appliedMigrationCount } from '../../platform/database/migrations';
import { UNFINISHED_JOBS } from '../../platform/jobs/BossQueue';
import { carriedJobs } from '../../platform/jobs/tables';
import { discardedKeys } from '../../platform/media/discard';
import { BACKUP_FORMAT, type Copied, type Manifest, MANIFEST_ENTRY, PHOTOS_FOLDER, ROWS_FOLDER } from './archive';
import { listTables } from './catalog';
import { writeWhole } from './writeWhole';

const ROWS_PER_ENTRY = 5_000;

type AddEntry = (name: string, content: string | Buffer, copied?: Partial<Copied>) => Promise<void>;

const sourceOf = (table: string) =>
  table === getTableName(carriedJobs) ? sql`(table ${carriedJobs} union all ${UNFINISHED_JOBS})` : sql.identifier(table);

async function addRows(tx: Database, createdAt: Date, add: AddEntry): Promise<void> {
  const tables = await listTables(tx);
  const manifest: Manifest = {
    format: BACKUP_FORMAT,
    migrations: await appliedMigrationCount(tx),
    createdAt: createdAt.toISOString(),
    tables: Object.fromEntries(tables.map(({ name, columns }) => [name, columns])),
  };
  await add(MANIFEST_ENTRY, JSON.stringify(manifest));
  for (const { name } of tables) {
    await tx.execute(sql`declare backup_rows cursor for select row_to_json(stored)::text as json from ${sourceOf(name)} stored`);
    for (let part = 0; ; part++) {
      const rows = await rowsOf<{ json: string }>(tx, sql.raw(`fetch ${ROWS_PER_ENTRY} from backup_rows`));
      if (rows.length === 0) break;
      await add(`${ROWS_FOLDER}/${name}/${part}.json`, `[${rows.map(row => row.json).join(',\n')}]`, { rows: rows.length });
    }
    await tx.execute(sql`close backup_rows`);
  }
}

/** Writes one snapshot of the database, then the photos. An earlier file of that name is replaced only by a whole one. */
export async function writeBackup(
  ctx: Pick<Context, 'db' | 'media' | 'now'>,
  file: string,
  onProgress: (copied: Copied) => void
): Promise<Copied> {
  const copied = { rows: 0, photos: 0 };
  const archive = pack();
  const add: AddEntry = async (name, content, { rows = 0, photos = 0 } = {}) => {
    await new Promise<void>((resolve, reject) => {
      archive.entry({ name }, content, error => (error ? reject(error) : resolve())).on('error', reject);
    });
    onProgress(Object.assign(copied, { rows: copied.rows + rows, photos: copied.photos + photos }));
  };

  async function fill(): Promise<void> {
    await ctx.db.transaction(tx => addRows(tx, ctx.now(), add), { isolationLevel: 'repeatable read', accessMode: 'read only' });
    const discarded = new Set(await discardedKeys(ctx.db));
    for await (const key of ctx.media.keys()) {
      const photo = discarded.has(key) ? null : await ctx.media.get(key);
      if (photo) await add(`${PHOTOS_FOLDER}/${key}`, photo, { photos: 1 });
    }
    archive.finalize();
  }

  await writeWhole(file, async draft => {
    const filled = fill().catch((error: Error) => archive.destroy(error));
    const output = createWriteStream(draft, { mode: 0o600, flush: true });
    await pipeline(archive, createGzip({ level: constants.Z_BEST_SPEED }), output).finally(() => filled);
  });
  return copied;
}
