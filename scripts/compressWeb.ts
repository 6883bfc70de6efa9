import { readFileSync } from 'node:fs';
import { filesUnder } from './filesUnder';
import { writeServed } from './writeServed';

for (const file of filesUnder('dist/web')) if (/\.(js|css|html|svg|wasm)$/.test(file)) writeServed(file, readFileSync(file));
