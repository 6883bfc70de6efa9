import type { Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';
import { BRAND } from '../../../domain/brand/brand';
import type { DatabaseConnection } from '../database/Database';
import { openDurableEmbedded } from '../database/durableEmbedded';
import type { Migration } from '../database/migrations';
import { OperatorError } from '../OperatorError';
import { claimDataFolder, databaseIn } from './folder/dataFolder';
import { explaining } from './explaining';
import { openPrivateCopy, removeAbandonedCopies } from './sharing/privateCopy';
import { connectTo } from './sharing/socket';
import { takeCommands } from './sharing/takeCommands';
import { connectThroughServer } from './sharing/throughServer';

/** Longer than a server may take to stop. */
const MAX_WAIT_MS = 60_000;
const RETRY_MS = 100;

export interface OpeningOptions {
  /** Opening brings the database to the newest schema, unless this names fewer. */
  migrations?: Migration[];
  /** It stays open for requests or jobs, so that nothing may be restored under it. */
  isServer?: boolean;
  /** How to work while a server has the data folder open. Left out, the folder is refused. */
  besideServer?: 'throughIt' | 'onCopy';
  /** What a copy must leave free. */
  reserveBytes?: number;
  /** Called once, when the data folder must be waited for. */
  onWait?(): void;
}

export interface OpenDatabase {
  connection: DatabaseConnection;
  /** Only the process that holds a data folder has this. It returns the function that stops taking them. */
  takeCommands?(): Promise<() => Promise<void>>;
}

const inUse = (folder: string) =>
  new OperatorError(`${folder} is in use by another ${BRAND.name} process. Stop that one first, or use PostgreSQL (DATABASE_URL).`);

/** A folder that is locked while nobody answers is held by a command, or by a server that is starting or stopping, and so not for long. */
async function claimOrFindServer(folder: string, onWait?: () => void): Promise<{ release(): void } | { server: Socket }> {
  for (let waitedMs = 0; waitedMs < MAX_WAIT_MS; waitedMs += RETRY_MS) {
    const release = claimDataFolder(folder);
    if (release) return { release };
    const server = await connectTo(folder);
    if (server) return { server };
    if (waitedMs === 0) onWait?.();
    await sleep(RETRY_MS);
  }
  throw inUse(folder);
}

async function openBesideServer(folder: string, server: Socket, options: OpeningOptions): Promise<DatabaseConnection> {
  const { besideServer: how, reserveBytes } = options;
  if (!how) {
    server.destroy();
    throw inUse(folder);
  }
  // Also for a copy, since this is what refuses a server of another version.
  const connection = await connectThroughServer(server);
  if (how === 'throughIt') return connection;
  await connection.close();
  return explaining(`Cannot make a working copy of the database in ${folder}`, () => openPrivateCopy(folder, reserveBytes));
}

export async function openDataFolder(folder: string, log: Logger, options: OpeningOptions): Promise<OpenDatabase> {
  const found = await claimOrFindServer(folder, options.onWait);
  if ('server' in found) return { connection: await openBesideServer(folder, found.server, options) };
  await removeAbandonedCopies(folder);
  const { client, ...connection } = await openDurableEmbedded(databaseIn(folder), log, options.migrations);
  return {
    connection: { ...connection, close: () => connection.close().finally(found.release) },
    takeCommands: () => takeCommands(folder, client, log),
  };
}
