import { existsSync } from 'node:fs';
import type { Command } from 'commander';
import { OperatorError } from '../../platform/OperatorError';
import type { Storage } from '../../platform/storage/storage';
import type { Copied } from '../backup/archive';
import { progressPrinter } from './progress';
import { sayWaiting, storedDataCommand, type StoredDataOptions, withContext } from './storedData';

const describe = ({ rows, photos }: Copied) => `${rows} rows and ${photos} images`;

/** A target that turns out to hold data must stay as it is, in its own schema. */
async function openWithoutMigrating(options: StoredDataOptions): Promise<Storage> {
  const { loadSettings } = await import('../../platform/settings');
  const { createLog } = await import('../../platform/log');
  const { openStorage } = await import('../../platform/storage/storage');
  const settings = loadSettings(options);
  return openStorage(settings, createLog(settings.LOG_LEVEL ?? 'warn'), { migrations: [], onWait: sayWaiting });
}

export function addBackupCommands(program: Command): void {
  storedDataCommand(program, 'backup <file>')
    .description('write the database and the photos to one file (.tar.gz)')
    .option('--allow-missing-images', 'write it even though images that the database names are not in the photo folder')
    .action(async (file: string, options: StoredDataOptions & { allowMissingImages?: true }) => {
      const { writeBackup } = await import('../backup/backup');
      const { requireEveryImage, requireSomeData } = await import('../backup/worthKeeping');
      const copied = await withContext({ ...options, readsEverything: true }, async ctx => {
        await requireSomeData(ctx);
        if (!options.allowMissingImages) await requireEveryImage(ctx);
        return writeBackup(ctx, file, progressPrinter(describe));
      });
      process.stdout.write(`Backed up ${describe(copied)} to ${file}.\n`);
    });

  storedDataCommand(program, 'restore <file>')
    .description('load a backup into a new data folder or an empty PostgreSQL database')
    .action(async (file: string, options: StoredDataOptions) => {
      if (!existsSync(file)) throw new OperatorError(`There is no file ${file}.`);
      const { restoreBackup } = await import('../backup/restore');
      const storage = await openWithoutMigrating(options);
      const copied = await restoreBackup(storage, file, { onProgress: progressPrinter(describe) }).finally(() =>
        storage.connection.close()
      );
      process.stdout.write(`Restored ${describe(copied)}.\n`);
    });
}
