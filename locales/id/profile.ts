import type { profile as en } from '../en/profile';

export const profile: typeof en = {};
