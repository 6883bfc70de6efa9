import type { rewards as en } from '../en/rewards';

export const rewards: typeof en = {};
