// Writes the service worker for the web app, the reading worker and the models, as they are built in the folder that it is given.
import { createHash } from 'node:crypto';
import { readFileSync, rmSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { buildSync } from 'esbuild';
import { isHashedPath, SERVICE_WORKER_PATH } from '../domain/api/webApp';
import type { Release } from '../services/offline/worker/release';
import { filesUnder } from './filesUnder';
import { writeServed } from './writeServed';

const [dist = 'dist'] = process.argv.slice(2);
const web = join(dist, 'web');
const NEVER_LOADED = /\.(gz|txt)$|^\/(index\.html|metadata\.json)$/;
const READER_DOWNLOAD = /^\/models\/|^\/reading\/.*\.wasm$/;

const hashOf = (file: string) => createHash('md5').update(readFileSync(file)).digest('hex');

for (const earlier of filesUnder(web)) if (/shell-\w+\.html(\.gz)?$/.test(earlier)) rmSync(earlier);
// Under its hash, so that a node that still runs another release refuses it instead of answering with its own page.
const shell = `/_expo/shell-${hashOf(join(web, 'index.html'))}.html`;
writeServed(join(web, shell), readFileSync(join(web, 'index.html')));

const servedFrom = (root: string, folder: string) =>
  filesUnder(join(root, folder)).map(file => ({ file, url: `/${relative(root, file).replaceAll(sep, '/')}` }));

const files = [...servedFrom(web, '.'), ...servedFrom(dist, 'reading'), ...servedFrom(dist, 'models')]
  .filter(({ url }) => !NEVER_LOADED.test(url) && url !== SERVICE_WORKER_PATH)
  .map(({ file, url }) => ({ url, revision: isHashedPath(url) ? null : hashOf(file) }));

const release: Release = {
  shell,
  app: files.filter(({ url }) => !READER_DOWNLOAD.test(url)),
  reader: files.filter(({ url }) => READER_DOWNLOAD.test(url)),
};

const { outputFiles } = buildSync({
  entryPoints: ['services/offline/worker/worker.ts'],
  outfile: join(web, SERVICE_WORKER_PATH),
  bundle: true,
  minify: true,
  target: 'es2022',
  define: { RELEASE: JSON.stringify(release) },
  write: false,
});
for (const { path, contents } of outputFiles) writeServed(path, contents);
