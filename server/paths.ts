import { join } from 'node:path';

// This file sits one level below the package's root, both as source and inside a bundle in dist/.
const packageRoot = join(__dirname, '..');

export const packagePath = (...segments: string[]) => join(packageRoot, ...segments);
