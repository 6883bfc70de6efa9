import { randomUUID } from 'node:crypto';
import pg from 'pg';
import type { DatabaseConnection } from '../../server/platform/database/Database';
import { openEmbedded } from '../../server/platform/database/embedded';
import { openPostgres } from '../../server/platform/database/postgres';
import { createLog } from '../../server/platform/log';
import { databaseSnapshot } from '../support/snapshots';
import { asOneConnection } from './asOneConnection';

const { TEST_DATABASE_URL } = process.env;

/** Creates a database on the given PostgreSQL server and returns its address. */
export async function createPostgresDatabase(serverUrl: string): Promise<string> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return new URL(`/${name}`, serverUrl).href;
}

export async function openTestDatabase(): Promise<DatabaseConnection> {
  if (TEST_DATABASE_URL) return asOneConnection(await openPostgres(await createPostgresDatabase(TEST_DATABASE_URL), createLog('silent')));
  return openEmbedded({ loadDataDir: databaseSnapshot() });
}
