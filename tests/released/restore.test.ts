import { randomUUID } from 'node:crypto';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { eq, sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { writeBackup } from '../../server/commands/backup/backup';
import { restoreBackup } from '../../server/commands/backup/restore';
import { newsJob } from '../../server/features/notifications/news';
import { notifications } from '../../server/features/notifications/tables';
import { type Database, type DatabaseConnection, rowsOf } from '../../server/platform/database/Database';
import { openEmbedded } from '../../server/platform/database/embedded';
import { appliedMigrationCount, knownMigrations } from '../../server/platform/database/migrations';
import { BossQueue } from '../../server/platform/jobs/BossQueue';
import { carriedJobs } from '../../server/platform/jobs/tables';
import { createLog } from '../../server/platform/log';
import { memoryMediaStore } from '../../server/platform/media/MediaStore';
import { packagePath } from '../../server/platform/paths';
import type { Storage } from '../../server/platform/storage/storage';
import { TestServer } from '../api/testServer';
import { addJobTables } from '../setup/jobTables';
import { frozenServer, RELEASED_BACKUP, RELEASED_MIGRATION_COUNT } from './frozen';
import { describeOnPostgres, openPlace, setUpPlaces } from './places';

const places = setUpPlaces();

/** Today's migrations, and one more with these statements. */
function laterRelease(...statements: string[]) {
  const migrationsFolder = places.newPath();
  cpSync(packagePath('server/platform/database/migrations'), migrationsFolder, { recursive: true });
  const journalFile = join(migrationsFolder, 'meta/_journal.json');
  const journal = JSON.parse(readFileSync(journalFile, 'utf8'));
  journal.entries.push({ tag: 'later', when: journal.entries.at(-1).when + 1, breakpoints: true });
  writeFileSync(journalFile, JSON.stringify(journal));
  writeFileSync(join(migrationsFolder, 'later.sql'), statements.join('--> statement-breakpoint\n'));
  return { migrationsFolder, migrations: readMigrationFiles({ migrationsFolder }) };
}

const reshaping = laterRelease(
  'alter table malls rename column city to town',
  'update malls set town = upper(town)',
  `create type town_size as enum ('small', 'large')`,
  'create table towns (id serial primary key, name text not null, size town_size)',
  'insert into towns (name) select town from malls'
);
const failingOnData = laterRelease('alter table malls add column owner text not null');
const released = knownMigrations().slice(0, RELEASED_MIGRATION_COUNT);

const RESHAPED = [{ town: 'BANDUNG' }, { town: 'MAKASSAR' }];

function restoresAcrossMigrations(connect: () => Promise<DatabaseConnection>): void {
  let target: Storage;
  let db: Database;
  const towns = () => rowsOf(db, sql`select town from malls join towns on towns.name = town order by town`);
  const columns = () =>
    rowsOf(db, sql`select table_name, column_name from information_schema.columns where table_schema = 'public' order by 1, 2`);
  const dropEverything = () => target.connection.executeSql('drop schema if exists public, drizzle, pgboss cascade; create schema public');
  const startLaterRelease = () => migrate(db as NodePgDatabase, reshaping);

  beforeAll(async () => {
    target = { connection: await connect(), media: memoryMediaStore() };
    db = target.connection.db;
  });
  beforeEach(dropEverything);
  afterAll(() => target.connection.close());

  test('a new target gets the rows reshaped by later migrations, after any number of failed tries', async () => {
    const cutShort = places.newPath();
    writeFileSync(cutShort, readFileSync(RELEASED_BACKUP).subarray(0, -9));
    const fullDisk = { ...target, media: { ...target.media, put: () => Promise.reject(new Error('', { cause: 'disk full' })) } };

    await expect(restoreBackup(target, cutShort, reshaping)).rejects.toThrow(/not a whole backup/);
    await expect(restoreBackup(fullDisk, RELEASED_BACKUP, reshaping)).rejects.toThrow(/disk full.*Nothing was restored/);
    await expect(restoreBackup(target, RELEASED_BACKUP, failingOnData)).rejects.toThrow(/add column owner/);
    expect(await columns()).toEqual([]);

    expect(await restoreBackup(target, RELEASED_BACKUP, reshaping)).toMatchObject({ photos: frozenServer.images.length });
    expect(await towns()).toEqual(RESHAPED);

    await startLaterRelease();
    expect(await appliedMigrationCount(db)).toBe(reshaping.migrations.length);
    expect(await towns()).toEqual(RESHAPED);
  });

  test('a target that a first start has initialised takes an older backup, and keeps what is not ours', async () => {
    await startLaterRelease();
    await addJobTables(target.connection);
    await target.connection.executeSql(`insert into installation (is_demo) values (true); insert into nightly_runs values ('2027-01-06');
      create function monitoring_probe() returns int return 7`);
    const initialised = await columns();

    await expect(restoreBackup(target, RELEASED_BACKUP, failingOnData)).rejects.toThrow(/add column owner/);
    expect(await columns()).toEqual(initialised);

    await restoreBackup(target, RELEASED_BACKUP, reshaping);
    expect(await towns()).toEqual(RESHAPED);
    expect(await columns()).toEqual(initialised);
    expect(await rowsOf(db, sql`select is_demo, monitoring_probe(), (select count(*)::int from pgboss.job) from installation`)).toEqual([
      { is_demo: false, monitoring_probe: 7, count: 0 },
    ]);
  });

  test('jobs that were queued at a backup run after its restore', async () => {
    await restoreBackup(target, RELEASED_BACKUP);
    const news = { id: randomUUID(), mallIds: ['griya-nusa'], title: 'Open late', body: 'Until midnight' };
    const queue = await BossQueue.open(target.connection, [newsJob], createLog('silent'));
    await queue.enqueue(db, newsJob, news);
    await queue.close();
    const backup = places.newPath();
    await writeBackup({ db, media: target.media, now: () => new Date(frozenServer.now) }, backup, () => undefined);

    await dropEverything();
    await restoreBackup(target, backup);
    const server = await new TestServer().start({ storage: { ...target, connection: { ...target.connection, close: async () => {} } } });
    await server.queue.resumeCarried();
    await server.queue.drain(server.ctx);
    await server.stop();
    expect(await db.$count(notifications, eq(notifications.targetId, news.id))).toBeGreaterThan(0);
    expect(await db.$count(carriedJobs)).toBe(0);
  });

  test('a target with data is left untouched in its own schema, and its backup names that schema', async () => {
    await restoreBackup(target, RELEASED_BACKUP, { migrations: released });
    await expect(restoreBackup(target, RELEASED_BACKUP, reshaping)).rejects.toThrow(/data here already/);
    expect(await appliedMigrationCount(db)).toBe(released.length);
    expect(await rowsOf(db, sql`select city from malls order by city`)).toEqual([{ city: 'Bandung' }, { city: 'Makassar' }]);

    await startLaterRelease();
    await addJobTables(target.connection);
    const laterBackup = places.newPath();
    await writeBackup({ db, media: target.media, now: () => new Date(frozenServer.now) }, laterBackup, () => undefined);
    await expect(restoreBackup(target, laterBackup)).rejects.toThrow('made by a newer');
  });
}

describe('restore into the embedded database', () => restoresAcrossMigrations(() => openEmbedded({}, [])));
describeOnPostgres('restore into PostgreSQL', () =>
  restoresAcrossMigrations(async () => (await openPlace(await places.onPostgres(), [])).connection)
);
