// Builds each part of dist/ when one of its sources has changed since its last build.
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const root = fileURLToPath(new URL('..', import.meta.url));
const EXPO_OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };
// Each of Metro's workers warms up by itself, which pays only where cores are idle.
const WEB_WORKERS = process.env.CI ? ['--max-workers', '2'] : [];
const APP_FOLDERS = ['components', 'contexts', 'hooks', 'locales', 'navigation', 'repositories', 'screens', 'services', 'utils'];
const MODEL_SOURCES = ['scripts/models', 'reader/pixels/photo.ts', 'server/demo/receipt/printRows.ts'];

const runNode = (args, env = {}) =>
  execFileSync(process.execPath, args, { cwd: root, env: { ...process.env, ...env }, stdio: ['ignore', 'ignore', 2] });
const runScript = (script, ...args) => runNode(['--import', 'tsx', script, ...args]);

async function bundleServer() {
  runScript('scripts/checkBrand.ts');
  const { build } = await import('esbuild');
  const entryPoints = readdirSync(join(root, 'server/commands/entries')).map(entry => join('server/commands/entries', entry));
  await build({
    absWorkingDir: root,
    entryPoints,
    outdir: 'dist',
    outExtension: { '.js': '.cjs' },
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
    supported: { 'dynamic-import': false },
  });
}

function exportWebApp() {
  runScript('scripts/buildFonts.ts', ...APP_FOLDERS, 'domain');
  runNode(['node_modules/expo/bin/cli', 'export', '--platform', 'web', '--output-dir', 'dist/web', ...WEB_WORKERS], EXPO_OFFLINE);
  runScript('scripts/compressWeb.ts');
}

const TARGETS = {
  server: { sources: ['server', 'domain', 'reader', 'locales', 'brand'], build: bundleServer },
  models: { sources: MODEL_SOURCES, build: () => runScript('scripts/models/build.ts') },
  reading: {
    sources: ['services/reading', 'reader', 'domain', 'scripts/buildReading.ts'],
    needs: ['models'],
    build: () => runScript('scripts/buildReading.ts'),
  },
  web: {
    sources: [
      ...APP_FOLDERS,
      'domain',
      'reader',
      'public',
      'App.tsx',
      'index.ts',
      'app.config.ts',
      'metro.config.js',
      'scripts/buildFonts.ts',
    ],
    build: exportWebApp,
  },
  brand: { sources: ['brand', 'scripts/buildBrand.ts'], needs: ['web'], build: () => runScript('scripts/buildBrand.ts') },
  offline: { sources: ['scripts/buildOffline.ts'], needs: ['reading', 'brand'], build: () => runScript('scripts/buildOffline.ts') },
};

function filesAt(path) {
  if (!existsSync(path)) return [];
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path).flatMap(name => (name.includes('.test.') ? [] : filesAt(join(path, name))));
}

function fingerprint(sources) {
  const hash = createHash('sha1');
  for (const file of [...sources, 'package-lock.json', 'scripts/build.mjs'].flatMap(source => filesAt(join(root, source)))) {
    const { size, mtimeMs } = statSync(file);
    hash.update(`${file} ${size} ${mtimeMs}\n`);
  }
  return hash.digest('hex');
}

const stampOf = name => `dist/.built/${name}`;

/** Builds the named targets, or all of them when none is named. */
export async function buildStale(names) {
  mkdirSync(join(root, 'dist/.built'), { recursive: true });
  for (const name of names.length > 0 ? names : Object.keys(TARGETS)) {
    const { sources, needs = [], build } = TARGETS[name];
    if (needs.length > 0) await buildStale(needs);
    const stamp = join(root, stampOf(name));
    const current = fingerprint([...sources, ...needs.map(stampOf)]);
    if (existsSync(stamp) && readFileSync(stamp, 'utf8') === current) continue;
    process.stderr.write(`Building ${name}…\n`);
    await build();
    writeFileSync(stamp, current);
  }
}
