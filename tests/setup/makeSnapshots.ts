// Fills the folder TEST_SNAPSHOTS for tests/support/snapshots.ts. It needs the server and the models built.
import { writeFileSync } from 'node:fs';
import type { PGlite } from '@electric-sql/pglite';
import { openEmbedded } from '../../server/platform/database/embedded';
import { RunningProgram } from '../support/program';
import { snapshotsIn } from '../support/snapshots';
import { addJobTables } from './jobTables';

async function dumpDatabase(file: string): Promise<void> {
  const connection = await openEmbedded();
  await addJobTables(connection);
  // Otherwise every copy would replay the migrations from the log.
  await connection.executeSql('checkpoint');
  const dump = await (connection.db as unknown as { $client: PGlite }).$client.dumpDataDir('none');
  writeFileSync(file, Buffer.from(await dump.arrayBuffer()));
  await connection.close();
}

async function seedDemoFolder(folder: string): Promise<void> {
  const server = await RunningProgram.start(['serve', '--demo', '--data', folder]);
  await server.stop();
}

const { database, demo } = snapshotsIn(process.env.TEST_SNAPSHOTS!);
void Promise.all([seedDemoFolder(demo), dumpDatabase(database)]);
