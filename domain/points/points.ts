import type { Tier } from './tiers';

export const EXPIRING_SOON_DAYS = 30;
export const MAX_ADJUSTMENT = 1_000_000;
/** Goodwill stops here, far below what the database's integers hold. */
export const MAX_BALANCE = 100_000_000;

export const TXN_TYPES = ['earn', 'redeem', 'expire', 'adjust'] as const;
export type TxnType = (typeof TXN_TYPES)[number];

/** What a row of the ledger points at. An `adjust` row that points at a receipt is its reversal. */
export const TXN_REF_TYPES = ['receipt', 'voucher', 'draw_entry'] as const;
export type TxnRefType = (typeof TXN_REF_TYPES)[number];

export interface Standing {
  balance: number;
  tier: Tier;
  pointsEarned12m: number;
}
