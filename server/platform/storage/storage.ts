import { accessSync, constants, mkdirSync } from 'node:fs';
import { join, resolve } from 'node:path';
import type { Logger } from 'pino';
import { MEGABYTE } from '../diskSpace';
import { folderMediaStore } from '../media/folderMediaStore';
import { type MediaStore, memoryMediaStore } from '../media/MediaStore';
import type { Settings } from '../settings';
import { explaining } from './explaining';
import type { OpenDatabase, OpeningOptions } from './openDataFolder';

export interface Storage extends OpenDatabase {
  media: MediaStore;
  /** Where it writes on this machine. */
  folders?: string[];
}

export async function openStorage(settings: Settings, log: Logger, options: OpeningOptions = {}): Promise<Storage> {
  const { DATABASE_URL, DATA_DIR, PHOTO_DIR } = settings;
  const folder = resolve(DATA_DIR);
  const database = DATABASE_URL
    ? await explaining('Cannot use the database at DATABASE_URL', async () => ({
        connection: await (await import('../database/postgres')).openPostgres(DATABASE_URL, log, options),
      }))
    : await explaining(`Cannot open the data in ${folder}. If it is damaged, \`restore\` a backup into a new folder. The cause`, async () =>
        (await import('./openDataFolder')).openDataFolder(folder, log, { ...options, reserveBytes: settings.DISK_RESERVE_MB * MEGABYTE })
      );

  const photos = resolve(PHOTO_DIR ?? join(folder, 'photos'));
  await explaining(`Cannot keep photos in ${photos}`, async () => {
    mkdirSync(photos, { recursive: true, mode: 0o700 });
    accessSync(photos, constants.W_OK);
  });
  return { ...database, media: folderMediaStore(photos), folders: DATABASE_URL ? [photos] : [folder, photos] };
}

export async function openMemoryStorage(): Promise<Storage> {
  const { openEmbedded } = await import('../database/embedded');
  return { connection: await openEmbedded(), media: memoryMediaStore() };
}
