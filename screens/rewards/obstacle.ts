import type { TFunction } from 'i18next';
import type { Reward } from '../../domain/rewards/reward';

/** Why a member with this balance can't redeem the reward, if anything about them stands in the way. */
export function obstacleTo(t: TFunction, { reachedLimit, minTier, pointsNeeded, costPoints }: Reward, balance: number): string | null {
  if (reachedLimit) return t('rewards.atLimit', { count: reachedLimit });
  if (minTier && pointsNeeded > 0) return t('rewards.belowTier', { count: pointsNeeded, tier: t(`common.tier.${minTier}`) });
  return balance < costPoints ? t('rewards.shortfall', { count: costPoints - balance }) : null;
}
