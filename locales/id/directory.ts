import type { directory as en } from '../en/directory';

export const directory: typeof en = {};
