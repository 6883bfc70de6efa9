import { execFile } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { dependencies } from '../../package.json';
import { packagePath } from '../../server/platform/paths';
import { signInOverHttp } from '../support/httpClient';
import { RunningProgram, scratchFolder } from '../support/program';
import { claimSample } from '../support/sampleClaim';

jest.setTimeout(400_000);

// npm always adds the app's `main` file, index.ts.
const NEEDED =
  /^(dist\/(\w+\.cjs$|models\/|reading\/|web\/)|server\/platform\/database\/migrations\/|brand\/pages\/|docs\/(examples\/|rules\.md$)|(package\.json|index\.ts|README\.md|LICENSE|\.env\.example)$)/;

const folder = scratchFolder();
let tarball: { filename: string; files: { path: string }[] };

const npm = (cwd: string, ...args: string[]) => promisify(execFile)('npm', [...args, '--ignore-scripts', `--prefix=${cwd}`], { cwd });
const packed = () => tarball.files.map(({ path }) => path);

beforeAll(async () => {
  [tarball] = JSON.parse((await npm(packagePath('.'), 'pack', '--json', '--pack-destination', folder.path)).stdout);
});
afterAll(folder.remove);

test('the package holds only what the installed program needs', () => {
  expect(packed().filter(path => !NEEDED.test(path))).toEqual([]);
});

test('its dependencies are the packages that its bundles load, and no others', () => {
  const bundles = packed().filter(path => path.endsWith('.cjs'));
  const code = bundles.map(path => readFileSync(packagePath(path), 'utf8')).join('\n');
  const required = [...code.matchAll(/\brequire\("((?:@[^/"]+\/)?[^/"]+)/g)].map(([, name]) => name!).filter(name => !isBuiltin(name));
  const typefaces = [...code.matchAll(/loadTypeface\("([\w-]+)"/g)].map(([, family]) => `@fontsource/${family}`);
  expect([...new Set([...required, ...typefaces])].sort()).toEqual(Object.keys(dependencies).sort());
});

test('installed outside the checkout, it serves the app and approves a receipt', async () => {
  writeFileSync(join(folder.path, 'package.json'), '{}');
  await npm(folder.path, 'install', '--prefer-offline', '--no-audit', '--no-fund', `./${tarball.filename}`);
  const program = join(folder.path, 'node_modules/.bin/mall-loyalty');
  const server = await RunningProgram.start(['serve', '--demo', '--data', join(folder.path, 'data')], {}, program);
  try {
    const member = await signInOverHttp(server, 'member@example.com');
    const script = /src="(\/_expo\/[^"]+)"/.exec((await member.get('/')).body.toString())![1]!;
    for (const path of [script, '/reading/worker.js', '/models/alphabet.json']) expect((await member.get(path)).status).toBe(200);
    expect((await claimSample(member)).status).toBe('auto_approved');
  } finally {
    await server.stop();
  }
});
