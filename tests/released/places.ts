import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import type { Migration } from '../../server/platform/database/migrations';
import { createLog } from '../../server/platform/log';
import { parseSettings } from '../../server/platform/settings';
import { openStorage, type Storage } from '../../server/platform/storage/storage';
import { createPostgresDatabase } from '../api/testDatabase';
import { findPostgres } from '../support/installed';
import { scratchFolder } from '../support/program';
import { startTemporaryPostgres, type TemporaryPostgres } from '../support/temporaryPostgres';

/** The settings that say where an installation is kept. */
export type Place = { DATA_DIR: string; DATABASE_URL?: string };

export const describeOnPostgres = findPostgres() ? describe : describe.skip;

/** Hands out new places on either database, and removes them after the test file. */
export function setUpPlaces() {
  const folder = scratchFolder();
  let postgres: TemporaryPostgres | undefined;
  afterAll(async () => {
    await postgres?.remove();
    folder.remove();
  });

  const newPath = () => join(folder.path, randomUUID());
  return {
    newPath,
    embedded: async (): Promise<Place> => ({ DATA_DIR: newPath() }),
    async onPostgres(): Promise<Place> {
      postgres ??= await startTemporaryPostgres({ fsync: 'off' });
      return { DATA_DIR: newPath(), DATABASE_URL: await createPostgresDatabase(postgres.url) };
    },
  };
}

/** Without `migrations`, as a start of the server opens it. */
export const openPlace = (place: Place, migrations?: Migration[]): Promise<Storage> =>
  openStorage(parseSettings(place), createLog('silent'), { migrations });
