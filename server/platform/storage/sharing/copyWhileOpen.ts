import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { OperatorError } from '../../OperatorError';

const LOG_FOLDER = 'pg_wal';
/** Names the last checkpoint, from which the log is replayed. */
const CONTROL_FILE = 'global/pg_control';
const ATTEMPTS = 3;
const CHUNK_BYTES = 1024 * 1024;

async function copyFolder(from: string, to: string, except?: string): Promise<void> {
  await mkdir(to, { mode: 0o700 });
  for (const entry of await readdir(from, { withFileTypes: true })) {
    if (entry.name === except) continue;
    const [source, target] = [join(from, entry.name), join(to, entry.name)];
    try {
      // Streams read to wherever a file now ends, while `copyFile` counts on its size staying the same.
      if (entry.isDirectory()) await copyFolder(source, target);
      else await pipeline(createReadStream(source, { highWaterMark: CHUNK_BYTES }), createWriteStream(target, { mode: 0o600 }));
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
    }
  }
}

/**
 * Copies a database that another process is writing to, as PostgreSQL's own base backup does: first the tables, however torn, and then
 * the log. Opening the copy replays that log, which brings every page to one moment. A checkpoint meanwhile may have dropped part of the
 * log, so the copy is then made again.
 */
export async function copyWhileOpen(database: string, copy: string): Promise<void> {
  const readControl = () => readFile(join(database, CONTROL_FILE));
  for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
    const before = await readControl();
    await copyFolder(database, copy, LOG_FOLDER);
    await copyFolder(join(database, LOG_FOLDER), join(copy, LOG_FOLDER));
    if (before.equals(await readControl())) return;
    await rm(copy, { recursive: true });
  }
  throw new OperatorError('The server is changing its database faster than it can be copied. Try again when it is quieter, or stop it.');
}
