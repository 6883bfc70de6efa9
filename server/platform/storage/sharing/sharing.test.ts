import { once } from 'node:events';
import { mkdirSync, readdirSync, statSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { NodeFS } from '@electric-sql/pglite/nodefs';
import { sql } from 'drizzle-orm';
import { scratchFolder } from '../../../../tests/support/program';
import { databaseSnapshot } from '../../../../tests/support/snapshots';
import { type Database, rowsOf, single } from '../../database/Database';
import { type EmbeddedConnection, openEmbedded } from '../../database/embedded';
import { createLog } from '../../log';
import { databaseIn } from '../folder/dataFolder';
import { Channel } from './Channel';
import { MAX_SILENT_SECONDS } from './messages';
import { openPrivateCopy, removeAbandonedCopies } from './privateCopy';
import { runFolderOf } from '../folder/runFolder';
import { connectTo, listenIn } from './socket';
import { takeCommands } from './takeCommands';
import { connectThroughServer } from './throughServer';

const scratch = scratchFolder();
const folder = join(scratch.path, 'too-long-for-a-socket-'.repeat(6));
let server: EmbeddedConnection;
let stop: () => Promise<void>;

beforeAll(async () => {
  mkdirSync(runFolderOf(folder), { recursive: true, mode: 0o755 });
  server = await openEmbedded({ fs: new NodeFS(databaseIn(folder)), loadDataDir: databaseSnapshot() });
  await server.executeSql('create table notes (n int primary key)');
  stop = await takeCommands(folder, server.client, createLog('silent'));
});
beforeEach(() => server.executeSql('delete from notes'));
afterEach(() => jest.useRealTimers());
afterAll(() => server.close().finally(scratch.remove));

async function startCommand() {
  const socket = (await connectTo(folder))!;
  return { socket, ...(await connectThroughServer(socket)) };
}

const note = (db: Database, n: number) => rowsOf(db, sql`insert into notes values (${n})`);
const notes = async (db = server.db) => (await rowsOf<{ n: number }>(db, sql`select n from notes order by n`)).map(({ n }) => n);

test('only the owner can reach the socket', () => {
  expect(statSync(runFolderOf(folder)).mode & 0o777).toBe(0o700);
  expect(readdirSync(runFolderOf(folder))).toEqual(['commands.sock']);
});

test('values and errors are those that the server itself gets', async () => {
  const command = await startCommand();
  const query = sql`select ${'2027-01-31T10:00:00Z'}::timestamptz as instant, ${'2027-01-31'}::date as day, 9007199254740993 as big, null as nothing,
    ${'{"a": [1]}'}::text::jsonb as json, array['x'] as list, repeat('é', 200000) as long`;
  expect(await rowsOf(command.db, query)).toEqual(await rowsOf(server.db, query));
  await note(command.db, 1);
  await expect(note(command.db, 1)).rejects.toMatchObject({ cause: { code: '23505' } });
  await command.close();
});

test('a rollback undoes nothing of another command, of the server, or of its own command outside the transaction', async () => {
  const [first, second] = [await startCommand(), await startCommand()];
  const meanwhile: Promise<unknown>[] = [];
  const undone = first.db.transaction(async tx => {
    await note(tx, 1);
    meanwhile.push(note(first.db, 2), note(server.db, 3));
    meanwhile.push(second.db.transaction(other => note(other, 4)));
    await note(tx, 5);
    throw new Error('Changed my mind');
  });
  await expect(undone).rejects.toThrow('Changed my mind');
  await Promise.all(meanwhile);
  expect(await notes()).toEqual([2, 3, 4]);
  await Promise.all([first.close(), second.close()]);
});

test.each(['is interrupted', 'stands still'])('a command that %s in a transaction saves nothing and frees the database', async fate => {
  const command = await startCommand();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const work = command.db.transaction(async tx => {
    await note(tx, 1);
    if (fate === 'is interrupted') command.socket.destroy();
    else jest.advanceTimersByTime(MAX_SILENT_SECONDS * 1_000);
    expect(await notes()).toEqual([]);
  });
  await expect(work).rejects.toThrow('run the command again');
});

test('a server of another version is refused', async () => {
  const other = createServer(socket => new Channel(socket.resume()).send({ result: '9.0.0 (schema 99)' }));
  await listenIn(scratch.path, other);
  await expect(connectThroughServer((await connectTo(scratch.path))!)).rejects.toThrow(/server is version 9\.0\.0.*restart it/);
  await once(other.close(), 'close');
});

test('a copy made during writes holds one moment, and is cleared away only once its command has gone', async () => {
  await server.executeSql('create table purses as select n, 0 as coins from generate_series(1, 5000) n; checkpoint');
  let moves = 0;
  const move = async () => {
    await server.executeSql(`update purses set coins = coins + 1 where n % 50 = ${moves % 50}; insert into notes values (${moves})`);
    moves++;
  };
  await move();
  let isCopying = true;
  const opening = openPrivateCopy(folder).finally(() => (isCopying = false));
  while (isCopying && moves < 100) {
    await move();
    if (moves === 30) await server.executeSql('checkpoint');
    await new Promise(setImmediate);
  }
  const copy = await opening;
  mkdirSync(join(runFolderOf(folder), 'copy-abandoned'));
  await removeAbandonedCopies(folder);

  const { coins } = single(await rowsOf<{ coins: number }>(copy.db, sql`select sum(coins)::int as coins from purses`));
  expect(coins).toBeGreaterThan(0);
  expect(await notes(copy.db)).toEqual(Array.from({ length: coins / 100 }, (_, n) => n));
  await copy.close();
  expect(readdirSync(runFolderOf(folder))).toEqual(['commands.sock']);
});

test('a server that stops takes no new command, and lets one under way finish', async () => {
  const command = await startCommand();
  const stopped = stop().then(() => notes());
  expect(await connectTo(folder)).toBeUndefined();
  await note(command.db, 1);
  await command.close();
  expect(await stopped).toEqual([1]);
});

test("a copy that would use up the disk's reserve is not begun", async () => {
  await expect(openPrivateCopy(folder, Number.MAX_SAFE_INTEGER)).rejects.toThrow(/MB free.*stop the server first/);
});
