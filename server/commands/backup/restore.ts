import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { getTableName, sql } from 'drizzle-orm';
import { extract } from 'tar-stream';
import { installation } from '../../features/system/tables';
import type { Context } from '../../platform/context/Context';
import { type Database, rowsOf, single } from '../../platform/database/Database';
import { knownMigrationCount } from '../../platform/database/migrations';
import { nightlyRuns } from '../../platform/host/tables';
import { OperatorError } from '../../platform/OperatorError';
import { BACKUP_FORMAT, type Copied, type Manifest, MANIFEST_ENTRY, manifestSchema, PHOTOS_FOLDER } from './archive';
import { listTables, type Table } from './catalog';

/** A first start fills these by itself. */
const BOOKKEEPING: string[] = [getTableName(installation), getTableName(nightlyRuns)];

async function* entriesOf(file: string): AsyncGenerator<{ name: string; content: Buffer }> {
  const archive = extract();
  const unpacked = pipeline(createReadStream(file), createGunzip(), archive).then(
    () => undefined,
    (error: Error) => error
  );
  try {
    for await (const entry of archive) yield { name: entry.header.name, content: await buffer(entry) };
    if (await unpacked) throw await unpacked;
  } catch (error) {
    throw new OperatorError(`${file} is not a whole backup (${((await unpacked) ?? (error as Error)).message}). Nothing was restored.`);
  }
}

function manifestFrom(name: string, content: Buffer): Manifest {
  const manifest = name === MANIFEST_ENTRY && manifestSchema.safeParse(JSON.parse(content.toString())).data;
  if (!manifest) throw new OperatorError('This file is not a Mall Loyalty backup. Nothing was restored.');
  if (manifest.format > BACKUP_FORMAT || manifest.migrations > knownMigrationCount()) {
    throw new OperatorError('This backup was made by a newer Mall Loyalty. Install that version or a later one.');
  }
  return manifest;
}

async function makeRoom(tx: Database, { name }: Table): Promise<void> {
  const table = sql.identifier(name);
  if (BOOKKEEPING.includes(name)) await tx.execute(sql`delete from ${table}`);
  if ((await rowsOf(tx, sql`select from ${table} limit 1`)).length > 0) {
    throw new OperatorError('There is data here already, and it was left untouched. Restore into a new folder or an empty database.');
  }
}

async function insertRows(tx: Database, name: string, columnNames: string[], json: string): Promise<number> {
  const table = sql.identifier(name);
  const columns = sql.join(columnNames.map(sql.identifier), sql`, `);
  const inserted = sql`insert into ${table} (${columns}) overriding system value
    select ${columns} from json_populate_recordset(null::${table}, ${json}::text::json) returning 1`;
  return single(await rowsOf<{ count: number }>(tx, sql`with inserted as (${inserted}) select count(*)::int from inserted`)).count;
}

async function resumeCounting(tx: Database, { name, counters }: Table): Promise<void> {
  for (const column of counters) {
    await tx.execute(
      sql`select setval(pg_get_serial_sequence(${name}, ${column}), max(${sql.identifier(column)})) from ${sql.identifier(name)}`
    );
  }
}

/** Loads a backup into an empty installation, whole or not at all. */
export async function restoreBackup(ctx: Context, file: string, onProgress: (copied: Copied) => void): Promise<Copied> {
  const copied = { rows: 0, photos: 0 };
  await ctx.db.transaction(async tx => {
    const tables = await listTables(tx);
    for (const table of tables) await makeRoom(tx, table);
    let manifest: Manifest | undefined;
    for await (const { name, content } of entriesOf(file)) {
      const [folder, subject = ''] = name.split('/');
      if (!manifest) {
        manifest = manifestFrom(name, content);
      } else if (folder === PHOTOS_FOLDER) {
        await ctx.media.put(subject, content);
        copied.photos++;
      } else {
        copied.rows += await insertRows(tx, subject, manifest.tables[subject] ?? [], content.toString());
      }
      onProgress(copied);
    }
    if (!manifest) throw new OperatorError(`${file} is empty. Nothing was restored.`);
    for (const table of tables) await resumeCounting(tx, table);
  });
  await ctx.db.execute(sql`analyze`);
  return copied;
}
