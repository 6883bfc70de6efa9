import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { getTableName, sql } from 'drizzle-orm';
import { extract } from 'tar-stream';
import { BRAND } from '../../../domain/brand/brand';
import { personKey } from '../../features/members/tables';
import { tierThresholds } from '../../features/points/tables';
import { installation } from '../../features/system/tables';
import { clockRecord } from '../../platform/clock/tables';
import { type Database, rowsOf, single } from '../../platform/database/Database';
import { applyMigrations, dropMigrated, knownMigrations, type Migration } from '../../platform/database/migrations';
import { keepServersOut } from '../../platform/database/servingLock';
import { nightlyRuns } from '../../platform/host/tables';
import { OperatorError } from '../../platform/OperatorError';
import type { Storage } from '../../platform/storage/storage';
import { BACKUP_FORMAT, type Copied, type Manifest, MANIFEST_ENTRY, manifestSchema, PHOTOS_FOLDER } from './archive';
import { listTables, type Table } from './catalog';

/** A first start fills these by itself. */
const BOOKKEEPING: string[] = [clockRecord, installation, nightlyRuns, personKey, tierThresholds].map(getTableName);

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

function manifestFrom(name: string, content: Buffer, migrations: Migration[]): Manifest {
  const manifest = name === MANIFEST_ENTRY && manifestSchema.safeParse(JSON.parse(content.toString())).data;
  if (!manifest) throw new OperatorError(`This file is not a ${BRAND.name} backup. Nothing was restored.`);
  if (manifest.format > BACKUP_FORMAT || manifest.migrations > migrations.length) {
    throw new OperatorError(`This backup was made by a newer ${BRAND.name}. Install that version or a later one.`);
  }
  return manifest;
}

async function requireNoServer(tx: Database): Promise<void> {
  if (await keepServersOut(tx)) return;
  throw new OperatorError('A server or a worker is running on this database, which was left untouched. Stop them all, and then restore.');
}

/** The lock keeps a command that is running from writing a row that would then be dropped. */
async function requireEmpty(tx: Database, { name }: Table): Promise<void> {
  if (BOOKKEEPING.includes(name)) return;
  const table = sql.identifier(name);
  await tx.execute(sql`lock table ${table} in exclusive mode`);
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

/** Whatever schema the target has gives way to the backup's own. */
async function rebuildSchema(tx: Database, migrations: Migration[], manifest: Manifest): Promise<void> {
  await requireNoServer(tx);
  for (const table of await listTables(tx)) await requireEmpty(tx, table);
  await dropMigrated(tx, migrations);
  await applyMigrations(tx, migrations.slice(0, manifest.migrations));
}

function cannotStorePhoto({ cause }: Error): never {
  throw new OperatorError(`A photo could not be stored (${String(cause)}). Nothing was restored.`);
}

/**
 * Loads a backup into an empty installation, in the schema that it was written in, and then applies the later migrations to its rows.
 * One transaction holds all of that, so it happens whole or not at all.
 */
export async function restoreBackup(
  { connection, media }: Storage,
  file: string,
  { migrations = knownMigrations(), onProgress }: { migrations?: Migration[]; onProgress?: (copied: Copied) => void } = {}
): Promise<Copied> {
  const copied = { rows: 0, photos: 0 };

  async function load(tx: Database): Promise<void> {
    let manifest: Manifest | undefined;
    for await (const { name, content } of entriesOf(file)) {
      const [folder, subject = ''] = name.split('/');
      if (!manifest) {
        manifest = manifestFrom(name, content, migrations);
        await rebuildSchema(tx, migrations, manifest);
      } else if (folder === PHOTOS_FOLDER) {
        await media.put(subject, content).catch(cannotStorePhoto);
        copied.photos++;
      } else {
        copied.rows += await insertRows(tx, subject, manifest.tables[subject] ?? [], content.toString());
      }
      onProgress?.(copied);
    }
    if (!manifest) throw new OperatorError(`${file} is empty. Nothing was restored.`);
    for (const table of await listTables(tx)) await resumeCounting(tx, table);
    await applyMigrations(tx, migrations);
  }

  await connection.withSetUpLock(() => connection.db.transaction(load));
  await connection.db.execute(sql`analyze`);
  return copied;
}
