import type { TierThresholds } from '../programme/limits';

export const TIERS = ['silver', 'gold', 'platinum'] as const;
export type Tier = (typeof TIERS)[number];

/** Earnings count toward the tier for this long, however long their points can be spent. */
export const TIER_MONTHS = 12;

export const thresholdOf = (tier: Tier, thresholds: TierThresholds) => (tier === 'silver' ? 0 : thresholds[tier]);

export const tierFor = (pointsEarned12m: number, thresholds: TierThresholds): Tier =>
  TIERS.filter(tier => pointsEarned12m >= thresholdOf(tier, thresholds)).pop() ?? 'silver';

export const tierAbove = (tier: Tier): Tier | undefined => TIERS[TIERS.indexOf(tier) + 1];

/** Points still to earn for that tier; 0 once it is reached. */
export const pointsToTier = (tier: Tier, pointsEarned12m: number, thresholds: TierThresholds) =>
  Math.max(0, thresholdOf(tier, thresholds) - pointsEarned12m);

/** From 0 at the start of the member's tier to 1 at the next, and 1 at the top. */
export function tierProgress(pointsEarned12m: number, thresholds: TierThresholds): number {
  const tier = tierFor(pointsEarned12m, thresholds);
  const next = tierAbove(tier);
  const floor = thresholdOf(tier, thresholds);
  return next ? (pointsEarned12m - floor) / (thresholdOf(next, thresholds) - floor) : 1;
}
