import fs from 'node:fs';
import { join } from 'node:path';
import { DAY_MS, MINUTE_MS } from '../../domain/common/time';
import { openDurableEmbedded } from '../../server/platform/database/durableEmbedded';
import { createLog } from '../../server/platform/log';
import { runProgram, scratchFolder, until } from '../support/program';

const folder = scratchFolder();
afterAll(folder.remove);

test('the embedded database syncs to disk on every commit', async () => {
  const connection = await openDurableEmbedded(join(folder.path, 'database'), createLog('silent'));
  await connection.executeSql('create table notes (n int)');
  const fsync = jest.spyOn(fs, 'fsyncSync');
  for (let n = 1; n <= 5; n++) {
    fsync.mockClear();
    await connection.executeSql('insert into notes values ($1)', [n]);
    expect(fsync).toHaveBeenCalled();
  }
  fsync.mockRestore();
  await connection.close();
}, 120_000);

test('a write that fails halts it, and it comes back with what was committed', async () => {
  const connection = await openDurableEmbedded(join(folder.path, 'database'), createLog('silent'));
  await connection.executeSql('create table kept (n int); insert into kept values (1)');
  for (const code of ['EIO', 'ENOSPC']) {
    const failing = jest.spyOn(fs, code === 'EIO' ? 'fsyncSync' : 'writeSync').mockImplementation(() => {
      throw Object.assign(new Error(code), { code });
    });
    await expect(
      connection.executeSql('create table if not exists unsure (n int); insert into unsure values (1)').finally(() => failing.mockRestore())
    ).rejects.toThrow(/has stopped/);
    await until(() => !connection.failure?.(), 'the database to start again');
    expect((await connection.executeSql('select n from kept')).rows).toEqual([{ n: 1 }]);
  }
  await connection.close();
}, 120_000);

test('its timers stay at rest after the clock has been put back by years', async () => {
  jest.useFakeTimers({ now: Date.now() + 1_000 * DAY_MS, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  const connection = await openDurableEmbedded(join(folder.path, 'database'), createLog('silent'));
  await connection.executeSql('select from pg_class');
  const timers = jest.spyOn(globalThis, 'setTimeout');
  jest.setSystemTime(Date.now() - 1_000 * DAY_MS);
  jest.advanceTimersByTime(10_000);
  const delays = timers.mock.calls.map(([, ms]) => ms);
  timers.mockRestore();
  jest.useRealTimers();
  await connection.close();
  expect(delays.slice(0, 3)).toEqual([MINUTE_MS]);
}, 120_000);

test('a data folder of another format is left untouched, with what to do', async () => {
  const other = join(folder.path, 'other');
  fs.mkdirSync(other);
  fs.writeFileSync(join(other, 'FORMAT'), 'mall-loyalty data 9\n');
  const { status, stderr } = await runProgram(['serve', '--demo', '--data', other]);
  expect({ status, stderr }).toEqual({ status: 1, stderr: expect.stringMatching(/left untouched.*\n.*`backup`.*`restore`/) });
  expect(fs.readdirSync(other)).toEqual(['FORMAT']);
});
