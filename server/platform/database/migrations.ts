import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { OperatorError } from '../OperatorError';
import { packagePath } from '../paths';
import { type Database, rowsOf, single } from './Database';

export const MIGRATIONS = { migrationsFolder: packagePath('server/platform/database/migrations') };

export const knownMigrationCount = () => readMigrationFiles(MIGRATIONS).length;

export async function refuseNewerSchema(db: Database): Promise<void> {
  const { isNew } = single(
    await rowsOf<{ isNew: boolean }>(db, sql`select to_regclass('drizzle.__drizzle_migrations') is null as "isNew"`)
  );
  if (isNew) return;
  const { applied } = single(await rowsOf<{ applied: number }>(db, sql`select count(*)::int as applied from drizzle.__drizzle_migrations`));
  if (applied > knownMigrationCount()) {
    throw new OperatorError(
      'This database was written by a newer Mall Loyalty, and was left untouched. Install that version or a later one.'
    );
  }
}
