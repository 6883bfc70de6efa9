import { useTranslation } from 'react-i18next';
import { pointsToTier } from '../../domain/points/tiers';
import type { Reward } from '../../domain/rewards/reward';
import { useSession } from '../../hooks/account/useSession';
import { useLimits } from '../../hooks/programme/useProgramme';
import { useReachedLimits } from '../../hooks/rewards/useRewards';

/** Says why the member can't redeem a reward, if anything about them stands in the way. Nothing does for a guest, who is led to sign in. */
export function useObstacles(): (reward: Reward) => string | null {
  const { t } = useTranslation();
  const { member, isSignedIn } = useSession();
  const { tierThresholds } = useLimits();
  const reached = useReachedLimits(isSignedIn);
  return ({ id, minTier, costPoints, available }) => {
    if (!member || available === 0) return null;
    const limit = reached.find(({ rewardId }) => rewardId === id)?.limit;
    if (limit) return t('rewards.atLimit', { count: limit });
    const toTier = pointsToTier(minTier ?? 'silver', member.pointsEarned12m, tierThresholds);
    if (minTier && toTier > 0) return t('rewards.belowTier', { count: toTier, tier: t(`common.tier.${minTier}`) });
    return member.pointsBalance < costPoints ? t('rewards.shortfall', { count: costPoints - member.pointsBalance }) : null;
  };
}
