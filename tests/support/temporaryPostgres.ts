import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { findPostgres } from './installed';
import { scratchFolder } from './program';

export async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser(): { uid: number; gid: number } | undefined {
  const idOfNobody = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  return process.getuid?.() === 0 ? { uid: idOfNobody('-u'), gid: idOfNobody('-g') } : undefined;
}

/** A PostgreSQL server of its own in a temporary folder, with settings such as `{ fsync: 'off' }`. */
export async function startTemporaryPostgres(settings: Record<string, string> = {}) {
  const bin = findPostgres();
  if (!bin) throw new Error('PostgreSQL is not installed. On Debian: apt-get install postgresql');
  const folder = scratchFolder();
  const user = unprivilegedUser();
  if (user) chownSync(folder.path, user.uid, user.gid);
  const run = (name: string, args: string[]) =>
    promisify(execFile)(join(bin, name), ['-D', join(folder.path, 'data'), ...args], { ...user, cwd: folder.path });

  const port = await freePort();
  const all = { port, listen_addresses: '127.0.0.1', unix_socket_directories: folder.path, max_connections: 200, ...settings };
  const options = Object.entries(all).map(([name, value]) => `-c ${name}=${value}`);
  const start = () => run('pg_ctl', ['start', '-l', join(folder.path, 'log'), '-o', options.join(' ')]);
  const crash = () => run('pg_ctl', ['stop', '-m', 'immediate']);

  await run('initdb', ['--auth=trust', '--username=postgres', '--encoding=UTF8', '--locale=C', '--no-sync']);
  await start();
  return { url: `postgres://postgres@127.0.0.1:${port}/postgres`, bin, start, crash, remove: () => crash().finally(folder.remove) };
}

export type TemporaryPostgres = Awaited<ReturnType<typeof startTemporaryPostgres>>;
