import { addMonths } from '../common/time';

export const RUPIAH_PER_POINT = 10_000;
export const POINT_LIFE_MONTHS = 12;
export const EXPIRING_SOON_DAYS = 30;
export const MAX_ADJUSTMENT = 1_000_000;
/** Goodwill stops here, far below what the database's integers hold. */
export const MAX_BALANCE = 100_000_000;

export const TIERS = ['silver', 'gold', 'platinum'] as const;
export type Tier = (typeof TIERS)[number];

/** Points earned in twelve months that each tier starts at. */
export const TIER_THRESHOLDS: Record<Tier, number> = { silver: 0, gold: 1_000, platinum: 5_000 };

export const TXN_TYPES = ['earn', 'redeem', 'expire', 'adjust'] as const;
export type TxnType = (typeof TXN_TYPES)[number];

export const pointsFor = (amountIdr: number) => Math.floor(amountIdr / RUPIAH_PER_POINT);

export const tierFor = (pointsEarned12m: number): Tier => TIERS.filter(tier => pointsEarned12m >= TIER_THRESHOLDS[tier]).pop() ?? 'silver';

/** Points still to earn for that tier; 0 once it is reached. */
export const pointsToTier = (tier: Tier, pointsEarned12m: number) => Math.max(0, TIER_THRESHOLDS[tier] - pointsEarned12m);

/** The last day on which points credited on that date can be spent. */
export const lastUsableDate = (creditedOn: string) => addMonths(creditedOn, POINT_LIFE_MONTHS);

/** What a row of the ledger points at. An `adjust` row that points at a receipt is its reversal. */
export const TXN_REF_TYPES = ['receipt', 'voucher', 'draw_entry'] as const;
export type TxnRefType = (typeof TXN_REF_TYPES)[number];

export interface Standing {
  balance: number;
  tier: Tier;
  pointsEarned12m: number;
}
