import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { sum } from '../../../../domain/common/sum';
import type { DatabaseConnection } from '../../database/Database';
import { DurableFs } from '../../database/DurableFs';
import { openEmbedded } from '../../database/embedded';
import { freeBytesIn, MEGABYTE } from '../../diskSpace';
import { OperatorError } from '../../OperatorError';
import { databaseIn } from '../folder/dataFolder';
import { lockFile } from '../folder/lockFile';
import { copyWhileOpen } from './copyWhileOpen';
import { runFolderOf } from '../folder/runFolder';

const lockOf = (copy: string) => `${copy}.lock`;

/** Returns the function that removes the copy, or nothing while a command is using it. */
function claimCopy(copy: string): (() => Promise<void>) | undefined {
  const release = lockFile(lockOf(copy));
  const remove = async () => {
    for (const path of [copy, lockOf(copy)]) await rm(path, { recursive: true, force: true });
  };
  return release && (() => remove().finally(release));
}

/** A copy that filled the disk would stop the server. */
async function requireRoomForCopy(database: string, reserveBytes: number): Promise<void> {
  const sizeOf = (name: string) =>
    stat(join(database, name)).then(
      ({ size }) => size,
      () => 0
    );
  const needed = sum(await Promise.all((await readdir(database, { recursive: true })).map(sizeOf))) + reserveBytes;
  if (needed <= ((await freeBytesIn(database)) ?? Infinity)) return;
  throw new OperatorError(
    `Beside a running server this needs ${Math.ceil(needed / MEGABYTE)} MB free in ${database}, for a copy and the reserve. Free some space, or stop the server first.`
  );
}

/** The database as it is at one moment, for this process alone, so that long reading holds up nobody. Closing removes it. */
export async function openPrivateCopy(dataFolder: string, reserveBytes = 0): Promise<DatabaseConnection> {
  await requireRoomForCopy(databaseIn(dataFolder), reserveBytes);
  const copy = join(runFolderOf(dataFolder), `copy-${randomUUID()}`);
  const remove = claimCopy(copy);
  assert(remove, 'Nobody else knows a new name');
  try {
    await copyWhileOpen(databaseIn(dataFolder), copy);
    const connection = await openEmbedded({ fs: new DurableFs(copy) });
    return { ...connection, close: () => connection.close().finally(remove) };
  } catch (error) {
    await remove();
    throw error;
  }
}

/** Clears up after commands that were interrupted. A copy that cannot be removed now is tried again the next time. */
export async function removeAbandonedCopies(dataFolder: string): Promise<void> {
  const folder = runFolderOf(dataFolder);
  const entries = await readdir(folder, { withFileTypes: true }).catch(() => []);
  const copies = entries.filter(entry => entry.isDirectory() && entry.name.startsWith('copy-'));
  await Promise.allSettled(copies.map(async ({ name }) => claimCopy(join(folder, name))?.()));
}
