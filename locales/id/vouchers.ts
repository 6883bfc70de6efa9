import type { vouchers as en } from '../en/vouchers';

export const vouchers: typeof en = {};
