import { chmodSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';

/** Holds the server's socket and the commands' copies of the database, and nothing that must be kept. */
export const runFolderOf = (dataFolder: string) => join(dataFolder, 'run');

/** Its mode is all that keeps other users from the socket, and the data folder's own may be looser. */
export function makeRunFolder(dataFolder: string): void {
  mkdirSync(runFolderOf(dataFolder), { recursive: true, mode: 0o700 });
  chmodSync(runFolderOf(dataFolder), 0o700);
}
