import { randomUUID } from 'node:crypto';
import { cpSync, mkdirSync, readdirSync, readFileSync, rmSync, watch, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { claimDataFolder } from '../../server/platform/storage/folder/dataFolder';
import { signInOverHttp } from '../support/httpClient';
import { testOnPostgres } from '../support/onPostgres';
import { RunningProgram, runProgram, scratchFolder } from '../support/program';
import { claimSample } from '../support/sampleClaim';
import { withDemoSnapshot } from '../support/snapshots';
import { startTemporaryPostgres } from '../support/temporaryPostgres';

jest.setTimeout(240_000);

const folder = scratchFolder();
const at = (name: string) => join(folder.path, name);
let before: Awaited<ReturnType<typeof whatMembersSee>>;

async function whatMembersSee(server: RunningProgram) {
  const member = await signInOverHttp(server, 'member@example.com');
  const [points, receipts, vouchers] = await Promise.all(
    ['/me/points', '/me/receipts', '/me/vouchers'].map(async path => (await member.get(path)).body)
  );
  const photo = await member.get(`/media/${receipts.items.find((receipt: { imageKey: string }) => receipt.imageKey).imageKey}`);
  return { balance: points.balance, transactions: points.items, receipts, vouchers, photo: [photo.status, photo.body.length] };
}

async function expectKnownTill(server: RunningProgram): Promise<void> {
  const staff = await signInOverHttp(server, 'staff@example.com');
  const { tills } = (await staff.get('/staff/tenants/perkakas-cekatan/tills')).body;
  expect(tills).toMatchObject([{ isKnown: true, specimens: 3 }]);
  expect((await staff.get(`/media/${tills[0].imageKey}`)).status).toBe(200);
}

beforeAll(async () => {
  const server = await RunningProgram.start(['serve', '--demo', '--data', withDemoSnapshot(at('first'))]);
  expect((await claimSample(await signInOverHttp(server, 'member@example.com'))).status).toBe('auto_approved');
  before = await whatMembersSee(server);
  const backup = await runProgram(['backup', at('backup.tar.gz'), '--data', at('first')]).finally(() => server.stop());
  expect(backup).toMatchObject({ status: 0, stdout: expect.stringMatching(/^Backed up/) });
});
afterAll(folder.remove);

testOnPostgres('a backup moves an installation from the embedded database to PostgreSQL, where it carries on', async () => {
  const postgres = await startTemporaryPostgres({ fsync: 'off' });
  const env = { DATABASE_URL: postgres.url, DATA_DIR: at('moved') };
  try {
    const worker = await RunningProgram.start(['worker'], env);
    const underWorker = await runProgram(['restore', at('backup.tar.gz')], env).finally(() => worker.stop());
    expect(underWorker).toMatchObject({ status: 1, stderr: expect.stringContaining('is running on this database') });

    expect((await runProgram(['restore', at('backup.tar.gz')], env)).status).toBe(0);
    const server = await RunningProgram.start(['serve', '--demo'], env);
    expect(await whatMembersSee(server)).toEqual(before);
    await expectKnownTill(server);
    expect((await claimSample(await signInOverHttp(server, 'member@example.com'))).status).toBe('auto_approved');
    expect((await runProgram(['staff', 'grant', '0812 3456 7890', '--mall', 'griya-nusa'], env)).stdout).toContain(
      'is staff of griya-nusa'
    );
    expect((await runProgram(['staff', 'revoke', '+6281234567890'], env)).stdout).toContain('no longer staff');
    expect((await runProgram(['backup', at('second.tar.gz')], env)).status).toBe(0);
    await server.stop();
    expect((await runProgram(['ledger', 'verify'], env)).status).toBe(0);
  } finally {
    await postgres.remove();
  }
});

test('a backup that is cut short restores nothing, and the whole one then does', async () => {
  const whole = readFileSync(at('backup.tar.gz'));
  writeFileSync(at('cut.tar.gz'), whole.subarray(0, whole.length - 9));
  expect((await runProgram(['restore', at('cut.tar.gz'), '--data', at('new')])).stderr).toMatch(/not a whole backup/);
  expect((await runProgram(['restore', at('backup.tar.gz'), '--data', at('new')])).status).toBe(0);
  const server = await RunningProgram.start(['serve', '--demo', '--data', at('new')]);
  expect(await whatMembersSee(server).finally(() => server.stop())).toEqual(before);
});

test('a backup of the wrong photo folder or of an empty database is refused, and leaves the earlier one in place', async () => {
  const earlier = readFileSync(at('backup.tar.gz'));
  const [photo] = readdirSync(at('first/photos'), { recursive: true, encoding: 'utf8' }).filter(name => name.includes('receipt-'));
  cpSync(at('first/photos'), at('stale'), { recursive: true });
  rmSync(join(at('stale'), photo!));
  const backUp = (file: string, ...options: string[]) =>
    runProgram(['backup', at(file), '--data', at('first'), ...options], { PHOTO_DIR: at('stale') });
  expect(await backUp('backup.tar.gz')).toMatchObject({ status: 1, stderr: expect.stringContaining('lacks 1 of the images') });
  expect((await backUp('partial.tar.gz', '--allow-missing-images')).status).toBe(0);

  claimDataFolder(at('empty'))?.();
  const ofNothing = await runProgram(['backup', at('backup.tar.gz'), '--data', at('empty')]);
  expect(ofNothing).toMatchObject({ status: 1, stderr: expect.stringContaining('no mall and no member') });
  expect(readFileSync(at('backup.tar.gz')).equals(earlier)).toBe(true);
});

test('an interrupted backup leaves no draft, and clears away that of one that was killed', async () => {
  const left = `mall-loyalty-${randomUUID()}.part`;
  mkdirSync(at('nightly'));
  writeFileSync(join(at('nightly'), left), 'half');
  const { status } = await runProgram(['backup', at('nightly/today.tar.gz'), '--data', at('first')], {}, child => {
    const watcher = watch(at('nightly'), (_event, name) => {
      if (!name?.endsWith('.part') || name === left) return;
      watcher.close();
      child.kill('SIGTERM');
    });
  });
  expect([status, readdirSync(at('nightly'))]).toEqual([null, []]);
});

test('restore never overwrites data, and plain serve refuses the demo', async () => {
  expect((await runProgram(['restore', at('backup.tar.gz'), '--data', at('first')])).stderr).toMatch(/data here already/);
  expect((await runProgram(['serve', '--data', at('first')], { SMS_GATEWAY_URL: 'http://127.0.0.1:1' })).stderr).toMatch(/holds the demo/);
});
