import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { writeServed } from './writeServed';

const WEB = 'dist/web';

for (const name of readdirSync(WEB, { recursive: true, encoding: 'utf8' })) {
  if (/\.(js|css|html|ttf|svg|wasm)$/.test(name)) writeServed(join(WEB, name), readFileSync(join(WEB, name)));
}
