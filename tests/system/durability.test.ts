import fs from 'node:fs';
import { join } from 'node:path';
import { openDurableEmbedded } from '../../server/platform/database/durableEmbedded';
import { createLog } from '../../server/platform/log';
import { runProgram, scratchFolder } from '../support/program';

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

test('a data folder of another format is left untouched, with what to do', async () => {
  const other = join(folder.path, 'other');
  fs.mkdirSync(other);
  fs.writeFileSync(join(other, 'FORMAT'), 'mall-loyalty data 9\n');
  const { status, stderr } = await runProgram(['serve', '--demo', '--data', other]);
  expect({ status, stderr }).toEqual({ status: 1, stderr: expect.stringMatching(/left untouched.*\n.*`backup`.*`restore`/) });
  expect(fs.readdirSync(other)).toEqual(['FORMAT']);
});
