import { type SQL, sql } from 'drizzle-orm';
import { type MigrationMeta, readMigrationFiles } from 'drizzle-orm/migrator';
import { PgDialect, type PgSession } from 'drizzle-orm/pg-core';
import { BRAND } from '../../../domain/brand/brand';
import { OperatorError } from '../OperatorError';
import { packagePath } from '../paths';
import { type Database, type DatabaseConnection, rowsOf, single } from './Database';

export type Migration = MigrationMeta;

const MIGRATIONS = { migrationsFolder: packagePath('server/platform/database/migrations') };

export const knownMigrations = (): Migration[] => readMigrationFiles(MIGRATIONS);

export async function appliedMigrationCount(db: Database): Promise<number> {
  const { isNew } = single(
    await rowsOf<{ isNew: boolean }>(db, sql`select to_regclass('drizzle.__drizzle_migrations') is null as "isNew"`)
  );
  return isNew ? 0 : single(await rowsOf<{ count: number }>(db, sql`select count(*)::int from drizzle.__drizzle_migrations`)).count;
}

/** Applies those that the database lacks. Drizzle's `migrate()` takes only a whole folder, and would commit an open transaction. */
export function applyMigrations(db: Database, migrations: Migration[]): Promise<void> {
  const session = {
    execute: (query: SQL) => db.execute(query),
    all: (query: SQL) => rowsOf(db, query),
    transaction: (work: (tx: Database) => Promise<void>) => db.transaction(work),
  };
  return new PgDialect().migrate(migrations, session as unknown as PgSession, MIGRATIONS);
}

/** Drops what these migrations made, and the record of them. What an extension or the operator put beside it stays. */
export async function dropMigrated(tx: Database, migrations: Migration[]): Promise<void> {
  const ourNames = new Set(migrations.flatMap(migration => migration.sql).flatMap(statement => statement.split(/\W+/)));
  const objects = await rowsOf<{ type: string; identity: string; name: string }>(
    tx,
    sql`select type, identity, substring(identity from '^public[.]"?([a-zA-Z0-9_]+)') as name
        from pg_depend placed, pg_identify_object(classid, objid, objsubid)
        where refclassid = 'pg_namespace'::regclass and refobjid = 'public'::regnamespace
          and not exists (select from pg_depend where classid = placed.classid and objid = placed.objid and deptype = 'e')`
  );
  for (const { type, identity, name } of objects) {
    if (ourNames.has(name)) await tx.execute(sql.raw(`drop ${type} if exists ${identity} cascade`));
  }
  await tx.execute(sql`drop table if exists drizzle.__drizzle_migrations`);
}

/** Readies a connection that has just been made, and closes it if that fails. */
export async function migrateOnOpening<Connection extends DatabaseConnection>(
  connection: Connection,
  migrations = knownMigrations()
): Promise<Connection> {
  try {
    await connection.withSetUpLock(async () => {
      if ((await appliedMigrationCount(connection.db)) > knownMigrations().length) {
        throw new OperatorError(
          `This database was written by a newer ${BRAND.name}, and was left untouched. Install that version or a later one.`
        );
      }
      await applyMigrations(connection.db, migrations);
    });
  } catch (error) {
    await connection.close();
    throw error;
  }
  return connection;
}
