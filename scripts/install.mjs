// `npm ci` for a fresh clone, with Node alone. It reports on stderr, as builds do, which keeps a command's own output clean.
import { spawnSync } from 'node:child_process';
import { copyFileSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

// No package needs its install script, and onnxruntime's would download GPU files.
const CI_ARGS = ['ci', '--include=dev', '--ignore-scripts', '--global=false', '--dry-run=false', '--no-audit', '--no-fund'];

function npm(cwd, args, stdout) {
  const run = spawnSync(process.execPath, [process.env.npm_execpath, ...args, `--prefix=${cwd}`], { cwd, stdio: ['ignore', stdout, 2] });
  if (run.status !== 0) process.exit(run.status ?? 1);
  return String(run.stdout).trim();
}

/** The lockfile names no registry. Without an address, npm would fetch each package's whole history to find it, which doubles the time. */
function withAddresses(lock, registry) {
  for (const [path, entry] of Object.entries(lock.packages)) {
    const name = entry.name ?? path.split('node_modules/').pop();
    if (entry.integrity) entry.resolved ??= `${registry.replace(/\/$/, '')}/${name}/-/${basename(name)}-${entry.version}.tgz`;
  }
  return lock;
}

export function install(root) {
  const staging = join(root, 'dist/.install');
  mkdirSync(staging, { recursive: true });
  for (const file of ['package.json', '.npmrc']) copyFileSync(join(root, file), join(staging, file));
  const lock = JSON.parse(readFileSync(join(root, 'package-lock.json'), 'utf8'));
  const registry = npm(staging, ['config', 'get', 'registry'], 'pipe');
  writeFileSync(join(staging, 'package-lock.json'), JSON.stringify(withAddresses(lock, registry)));
  npm(staging, CI_ARGS, 2);
  rmSync(join(root, 'node_modules'), { recursive: true, force: true });
  renameSync(join(staging, 'node_modules'), join(root, 'node_modules'));
  rmSync(staging, { recursive: true });
}
