import { execFile } from 'node:child_process';
import { cpSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { filesUnder } from '../../scripts/filesUnder';
import { packagePath } from '../../server/platform/paths';
import { scratchFolder } from '../support/program';

const COPIED = ['package.json', 'dist/cli.cjs', 'dist/reader.cjs', 'dist/web'];
const LINKED = ['node_modules', 'server', 'brand', 'dist/models', 'dist/reading'];

/** A copy of the built program, whose web app a test may replace while it is served. */
export class Installation {
  private readonly folder = scratchFolder();
  readonly program = join(this.folder.path, 'dist/cli.cjs');
  readonly remove = this.folder.remove;

  constructor() {
    for (const path of COPIED) cpSync(packagePath(path), join(this.folder.path, path), { recursive: true });
    for (const path of LINKED) symlinkSync(packagePath(path), join(this.folder.path, path));
  }

  /** The same app with `mark` in the name of every script, as if all had changed. The earlier ones are gone. */
  async release(mark: string): Promise<void> {
    const dist = join(this.folder.path, 'dist');
    const renamed = (text: string) => text.replace(/(-[\da-f]{32})\.js/g, `$1-${mark}.js`);
    for (const file of filesUnder(join(dist, 'web')).filter(name => /\.(js|html|gz)$/.test(name))) {
      const content = readFileSync(file, 'utf8');
      rmSync(file);
      if (!/\.gz$|\/shell-/.test(file)) writeFileSync(renamed(file), renamed(content));
    }
    await promisify(execFile)(process.execPath, ['--import', 'tsx', 'scripts/buildOffline.ts', dist], { cwd: packagePath('.') });
  }
}
