import { accessSync, constants, mkdirSync } from 'node:fs';
import { join, resolve } from 'node:path';
import type { Logger } from 'pino';
import type { DatabaseConnection } from '../database/Database';
import type { Migration } from '../database/migrations';
import { folderMediaStore } from '../media/folderMediaStore';
import { type MediaStore, memoryMediaStore } from '../media/MediaStore';
import { OperatorError } from '../OperatorError';
import type { Settings } from '../settings';
import { claimDataFolder } from './dataFolder';

export interface Storage {
  connection: DatabaseConnection;
  media: MediaStore;
}

/** Says what could not be opened, where the error doesn't already. */
async function explaining<Value>(problem: string, open: () => Promise<Value>): Promise<Value> {
  try {
    return await open();
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(`${problem}: ${message || code}`);
  }
}

async function openDataFolder(folder: string, log: Logger, migrations?: Migration[]): Promise<DatabaseConnection> {
  const release = claimDataFolder(folder);
  const { openDurableEmbedded } = await import('../database/durableEmbedded');
  const connection = await openDurableEmbedded(join(folder, 'database'), log, migrations);
  return { ...connection, close: () => connection.close().finally(release) };
}

/** Opening brings the database to the newest schema, unless `migrations` names fewer. */
export async function openStorage(settings: Settings, log: Logger, migrations?: Migration[]): Promise<Storage> {
  const { DATABASE_URL, DATA_DIR, PHOTO_DIR } = settings;
  const folder = resolve(DATA_DIR);
  const connection = DATABASE_URL
    ? await explaining('Cannot use the database at DATABASE_URL', async () =>
        (await import('../database/postgres')).openPostgres(DATABASE_URL, log, migrations)
      )
    : await explaining(`Cannot open the data in ${folder}. If it is damaged, \`restore\` a backup into a new folder. The cause`, () =>
        openDataFolder(folder, log, migrations)
      );

  const photos = resolve(PHOTO_DIR ?? join(folder, 'photos'));
  await explaining(`Cannot keep photos in ${photos}`, async () => {
    mkdirSync(photos, { recursive: true, mode: 0o700 });
    accessSync(photos, constants.W_OK);
  });
  return { connection, media: folderMediaStore(photos) };
}

export async function openMemoryStorage(): Promise<Storage> {
  const { openEmbedded } = await import('../database/embedded');
  return { connection: await openEmbedded(), media: memoryMediaStore() };
}
