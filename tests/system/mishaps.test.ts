import { renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DAY_MS } from '../../domain/common/time';
import { packagePath } from '../../server/platform/paths';
import { type HttpMember, signInOverHttp } from '../support/httpClient';
import { RunningProgram, runProgram, scratchFolder, until } from '../support/program';
import { withDemoSnapshot } from '../support/snapshots';
import { freePort } from '../support/temporaryPostgres';

jest.setTimeout(180_000);

const folder = scratchFolder();
const MISHAPS = join(folder.path, 'mishaps.json');
const env = {
  MISHAPS,
  NODE_OPTIONS: `--require "${packagePath('tests/support/mishaps.cjs')}"`,
  DATA_DIR: join(folder.path, 'data'),
  PORT: '',
};
let server: RunningProgram;
let member: HttpMember;

function setMachine(mishaps: { clockAheadMs?: number; fullUnder?: string }): void {
  writeFileSync(`${MISHAPS}.new`, JSON.stringify(mishaps));
  renameSync(`${MISHAPS}.new`, MISHAPS);
}

const start = async () => (server = await RunningProgram.start(['serve', '--demo'], env));
const untilHealth = (code: string | undefined) => until(async () => (await member.get('/health')).body.code === code, `health: ${code}`);
const points = async () => (await member.get('/me/points')).body;
const ask = (message: string) => member.post('/tickets', { topic: 'technical', message }, { 'idempotency-key': message });

beforeAll(async () => {
  setMachine({});
  withDemoSnapshot(env.DATA_DIR);
  env.PORT = String(await freePort());
  member = await signInOverHttp(await start(), 'member@example.com');
});
afterAll(async () => {
  await server.stop('SIGKILL');
  folder.remove();
});

test('a clock three years ahead changes nothing, under a running server or at its start', async () => {
  const before = await points();
  setMachine({ clockAheadMs: 3 * 365 * DAY_MS });
  await untilHealth('clock_wrong');
  expect(await points()).toEqual(before);
  await server.stop();
  expect(await runProgram(['serve', '--demo'], env)).toMatchObject({ status: 1, stderr: expect.stringContaining('clock accept') });

  setMachine({});
  await start();
  expect(await points()).toEqual(before);
});

test('on a full disk the server says so, carries on once there is room, and stops when told', async () => {
  const tickets = async () => (await member.get('/me/tickets')).body.items.length;
  const before = await tickets();
  expect((await ask('Before')).status).toBe(200);
  setMachine({ fullUnder: 'pg_wal' });
  await until(async () => (await member.patch('/me', { name: `Name ${Date.now()}` })).status === 503, 'a write to fail');
  await untilHealth('disk_full');
  expect(await ask('Meanwhile')).toMatchObject({ status: 503, body: { code: 'disk_full' } });
  expect(await runProgram(['staff', 'list'], env)).toMatchObject({ status: 1, stderr: expect.stringMatching(/^The disk is full/) });

  setMachine({});
  await untilHealth(undefined);
  expect((await ask('Meanwhile')).status).toBe(200);
  expect(await tickets()).toBe(before + 2);

  setMachine({ fullUnder: 'pg_wal' });
  await until(async () => (await member.patch('/me', { name: `Name ${Date.now()}` })).body.code === 'disk_full', 'a write to fail');
  expect(await server.stop()).toBe(0);
  expect(await runProgram(['serve', '--demo'], env)).toMatchObject({ status: 1, stderr: expect.stringMatching(/^The disk is full/) });

  setMachine({});
  expect(await runProgram(['ledger', 'verify'], env)).toMatchObject({ status: 0, stderr: '' });
});
