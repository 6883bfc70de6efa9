import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';

// This file lies at one depth as source, and at another inside a bundle in dist/.
const packageAround = (folder: string): string => (existsSync(join(folder, 'package.json')) ? folder : packageAround(dirname(folder)));

const packageRoot = packageAround(__dirname);

export const packagePath = (...segments: string[]) => join(packageRoot, ...segments);
