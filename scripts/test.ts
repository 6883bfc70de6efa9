// `npm test`: every check, in the order of how soon it can fail.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { findChromium, findPostgres } from '../tests/support/installed';
import { startTemporaryPostgres } from '../tests/support/temporaryPostgres';

const MAX_WORKERS = 4;
const JEST = [
  '--experimental-vm-modules',
  '--no-warnings',
  'node_modules/jest/bin/jest.js',
  `--maxWorkers=${Math.min(MAX_WORKERS, availableParallelism())}`,
];

const failed: string[] = [];
const skipped: string[] = [];

async function step(name: string, nodeArgs: string[], env: Record<string, string> = {}): Promise<void> {
  process.stdout.write(`\n▶ ${name}\n`);
  const [status] = await once(spawn(process.execPath, nodeArgs, { stdio: 'inherit', env: { ...process.env, ...env } }), 'exit');
  if (status !== 0) failed.push(name);
}

async function main(): Promise<void> {
  const [hasChromium, hasPostgres] = [findChromium(), findPostgres()];
  if (!hasChromium) skipped.push('the browser flows. Install Chromium (Debian: apt-get install chromium), or set CHROMIUM_PATH.');
  if (!hasPostgres) skipped.push('the tests on PostgreSQL. Install it (Debian: apt-get install postgresql), or set POSTGRES_BIN.');

  await Promise.all([
    step('lint', ['node_modules/eslint/bin/eslint.js', '.']).then(() => step('types', ['node_modules/typescript/bin/tsc'])),
    step('build', ['scripts/launch.mjs', 'build']),
  ]);
  await step('unit, component and API tests', [...JEST, '--selectProjects', 'unit', 'app', 'api']);
  if (hasPostgres) {
    const postgres = await startTemporaryPostgres({ fsync: 'off' });
    await step('API tests on PostgreSQL', [...JEST, '--selectProjects', 'api'], { TEST_DATABASE_URL: postgres.url }).finally(
      postgres.remove
    );
  }
  await step('system tests and browser flows', [...JEST, '--selectProjects', 'system', ...(hasChromium ? ['browser'] : [])]);

  for (const what of skipped) process.stdout.write(`Skipped ${what}\n`);
  if (process.env.CI === 'true' && skipped.length > 0) failed.push('nothing may be skipped under CI');
  process.stdout.write(failed.length > 0 ? `\nFailed: ${failed.join('; ')}\n` : '\nAll checks passed.\n');
  process.exitCode = failed.length > 0 ? 1 : 0;
}

void main();
