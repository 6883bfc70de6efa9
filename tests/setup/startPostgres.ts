import { openPostgres } from '../../server/platform/database/postgres';
import { createLog } from '../../server/platform/log';
import { startTemporaryPostgres, type TemporaryPostgres } from '../support/temporaryPostgres';
import { addJobTables } from './jobTables';

declare global {
  var projectPostgres: TemporaryPostgres | undefined;
}

/** One server for all files of the `postgres` project. Each file's database starts as a copy of template1, so that gets the tables. */
export default async function startPostgres(): Promise<void> {
  const { url } = (globalThis.projectPostgres = await startTemporaryPostgres({ fsync: 'off' }));
  const template = await openPostgres(new URL('/template1', url).href, createLog('silent'));
  await addJobTables(template);
  await template.close();
  process.env.PROJECT_POSTGRES_URL = url;
}
