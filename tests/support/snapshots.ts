// What many test files start from. `npm test` makes each anew in the folder TEST_SNAPSHOTS, so none is ever stale.
// Without that variable a file starts from nothing, and the server migrates and seeds as on any first start.
import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const { TEST_SNAPSHOTS } = process.env;

export const snapshotsIn = (folder: string) => ({ database: join(folder, 'database.tar'), demo: join(folder, 'demo') });

/** The embedded database with its tables and the job queue's, and no rows. */
export const databaseSnapshot = () => (TEST_SNAPSHOTS ? new Blob([readFileSync(snapshotsIn(TEST_SNAPSHOTS).database)]) : undefined);

/** Saves `serve --demo` the seeding of this data folder, and returns it. */
export function withDemoSnapshot(dataFolder: string): string {
  if (TEST_SNAPSHOTS) cpSync(snapshotsIn(TEST_SNAPSHOTS).demo, dataFolder, { recursive: true });
  return dataFolder;
}
