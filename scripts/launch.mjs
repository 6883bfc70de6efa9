// Entry point of the npm scripts. It uses Node alone, so that it works in a fresh clone.
import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { install } from './install.mjs';

const root = fileURLToPath(new URL('..', import.meta.url));
const [task, ...args] = process.argv.slice(2);

function handOver(nodeArgs, cwd) {
  const child = spawn(process.execPath, nodeArgs, { cwd, stdio: 'inherit' });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
  child.on('exit', status => process.exit(status ?? 1));
}

async function build(targets) {
  const { buildStale } = await import('./build.mjs');
  await buildStale(targets);
}

async function runCli(cliArgs) {
  await build(['serve', 'stand-in'].includes(cliArgs[0]) ? [] : ['server', 'models']);
  handOver([join(root, 'dist/cli.cjs'), ...cliArgs], process.env.INIT_CWD);
}

const tasks = {
  start: () => runCli(['serve', '--demo', ...args]),
  cli: () => runCli(args),
  build: () => build(args),
  test: () => handOver(['--import', 'tsx', 'scripts/test.ts', ...args], root),
  bench: async () => {
    await build(['server', 'models']);
    handOver(['--import', 'tsx', 'bench/run.ts', ...args], root);
  },
};

if (!existsSync(join(root, 'node_modules/expo')) || !existsSync(join(root, 'node_modules/.package-lock.json'))) install(root);
await tasks[task]();
