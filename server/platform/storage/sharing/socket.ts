import { once } from 'node:events';
import { mkdtemp, rm, symlink } from 'node:fs/promises';
import { connect, type Server, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { makeRunFolder, runFolderOf } from '../folder/runFolder';

const SOCKET = 'commands.sock';
/** The limit on macOS. Linux has four more, and Node cuts a longer path short without a word. */
const MAX_PATH_BYTES = 103;

const fits = (path: string) => Buffer.byteLength(path) <= MAX_PATH_BYTES;

/** A socket that lies too deep is reached through a link, which is needed only while it is being opened. */
async function withSocketPath<Result>(dataFolder: string, open: (path: string) => Promise<Result>): Promise<Result> {
  const direct = join(runFolderOf(dataFolder), SOCKET);
  if (fits(direct)) return open(direct);
  const shortcut = await mkdtemp(join(tmpdir(), 'mall-loyalty-'));
  try {
    const link = join(shortcut, 'run');
    if (!fits(join(link, SOCKET))) throw new Error('The paths of both the data folder and TMPDIR are too long for a socket');
    await symlink(runFolderOf(dataFolder), link);
    return await open(join(link, SOCKET));
  } finally {
    await rm(shortcut, { recursive: true });
  }
}

/** For the holder of the folder's lock alone, to whom a socket that is already there can only be a dead one. */
export async function listenIn(dataFolder: string, server: Server): Promise<void> {
  makeRunFolder(dataFolder);
  await withSocketPath(dataFolder, async path => {
    await rm(path, { force: true });
    await once(server.listen(path), 'listening');
  });
}

/** Gives nothing when no server listens there. */
export const connectTo = (dataFolder: string): Promise<Socket | undefined> =>
  withSocketPath(dataFolder, async path => {
    const socket = connect(path);
    await once(socket, 'connect');
    return socket;
  }).catch(() => undefined);
