// `npm test`: every check, side by side wherever one needs nothing from another.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { findChromium, findPostgres } from '../tests/support/installed';
import { scratchFolder } from '../tests/support/program';

const MAX_CORES = 8;
const CHECKS = ['lint', 'typecheck', 'lint:imports', 'lint:unused'];

const cores = Math.min(MAX_CORES, availableParallelism());
const failed: string[] = [];
const skipped: string[] = [];

async function step(name: string, nodeArgs: string[]): Promise<void> {
  process.stdout.write(`▶ ${name}\n`);
  const [status] = await once(spawn(process.execPath, nodeArgs, { stdio: 'inherit' }), 'exit');
  if (status !== 0) failed.push(name);
}

const npmScript = (name: string, ...args: string[]) => [String(process.env.npm_execpath), 'run', '--silent', name, '--', ...args];
const build = (...targets: string[]) => step(`build ${targets.join(', ')}`, ['scripts/launch.mjs', 'build', ...targets]);
const jest = (projects: string[], workers: number) =>
  step(`tests: ${projects.join(', ')}`, npmScript('jest', `--maxWorkers=${workers}`, '--selectProjects', ...projects));

async function runChecks(): Promise<void> {
  for (const name of CHECKS) await step(name, npmScript(name));
}

async function runTests(): Promise<void> {
  const [hasChromium, hasPostgres] = [findChromium(), findPostgres()];
  if (!hasChromium) skipped.push('the browser flows. Install Chromium (Debian: apt-get install chromium), or set CHROMIUM_PATH.');
  if (!hasPostgres) skipped.push('the tests on PostgreSQL. Install it (Debian: apt-get install postgresql), or set POSTGRES_BIN.');
  if (hasPostgres) process.env.TEST_BESIDE_POSTGRES = '1';

  // The web app takes longest to build, so all that can do without it runs meanwhile.
  const webBuilt = build('web');
  await build('server', 'models', 'reading');
  await Promise.all([
    webBuilt.then(() => build('offline')),
    step('snapshots', ['--import', 'tsx', 'tests/setup/makeSnapshots.ts']),
    jest(['unit', 'app'], Math.max(1, cores - 1)),
  ]);
  // One worker more than cores, since some of these wait for a timer, a restart or a download.
  await jest(['api', 'system', ...(hasPostgres ? ['postgres'] : []), ...(hasChromium ? ['browser'] : [])], cores + 1);
}

async function main(): Promise<void> {
  const snapshots = scratchFolder();
  process.env.TEST_SNAPSHOTS = snapshots.path;
  // Compilers, linters and Jest make much short-lived garbage, which a larger young heap collects less often.
  process.env.NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`;
  await Promise.all([runChecks(), runTests()]).finally(snapshots.remove);

  for (const what of skipped) process.stdout.write(`Skipped ${what}\n`);
  if (process.env.CI === 'true' && skipped.length > 0) failed.push('nothing may be skipped under CI');
  process.stdout.write(failed.length > 0 ? `\nFailed: ${failed.join('; ')}\n` : '\nAll checks passed.\n');
  process.exitCode = failed.length > 0 ? 1 : 0;
}

void main();
