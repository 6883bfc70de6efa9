import type { points as en } from '../en/points';

export const points: typeof en = {};
