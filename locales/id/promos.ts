import type { promos as en } from '../en/promos';

export const promos: typeof en = {};
