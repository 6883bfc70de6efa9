import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Stack';
import { StatusBadge } from '../../components/StatusBadge';
import { hasEnded } from '../../domain/common/period';
import { hasFewLeft, isEndingSoon, type Promo } from '../../domain/promos/promo';

export function PromoBadges({ promo, now }: { promo: Promo; now: Date }) {
  const { t } = useTranslation();
  const { offer, minTier, earning } = promo;
  const isCollected = offer !== null && offer.collected > offer.collectedElsewhere;
  const isPaying = !promo.isBudgetGone && promo.standing?.pointsLeft !== 0;
  const badges = [
    isCollected &&
      ({ label: t(earning?.kind === 'voucher' ? 'promos.badge.won' : 'promos.badge.collected'), tone: 'success', icon: 'check' } as const),
    earning?.kind === 'multiplier' &&
      isPaying &&
      ({ label: t('promos.sentence.multiplier', earning), tone: 'success', icon: 'stars' } as const),
    earning?.kind === 'bonus' &&
      isPaying &&
      ({ label: t('promos.badge.bonus', { count: earning.points }), tone: 'success', icon: 'stars' } as const),
    promo.isBudgetGone && ({ label: t('promos.badge.budgetGone'), tone: 'neutral' } as const),
    promo.audience && ({ label: t('promos.badge.forYou'), tone: 'info', icon: 'favorite' } as const),
    promo.memberOnly && !promo.audience && ({ label: t('promos.membersOnly'), tone: 'info', icon: 'star' } as const),
    minTier &&
      ({
        label: t(`promos.tiers.${minTier}`),
        tone: 'warning',
        icon: promo.isLocked ? 'lock' : 'workspace-premium',
      } as const),
    isEndingSoon(promo, now) && ({ label: t('promos.badge.endingSoon'), tone: 'error', icon: 'schedule' } as const),
    hasEnded(promo, now) && ({ label: t('promos.phase.ended'), tone: 'neutral' } as const),
    offer &&
      !isCollected &&
      hasFewLeft(offer) &&
      ({ label: t('promos.badge.fewLeft', { count: offer.remaining }), tone: 'error' } as const),
    offer?.remaining === 0 && !isCollected && ({ label: t('promos.badge.allGone'), tone: 'neutral' } as const),
  ].flatMap(badge => badge || []);
  if (badges.length === 0) return null;
  return (
    <Row wrap gap="xs">
      {badges.map(badge => (
        <StatusBadge key={badge.label} {...badge} />
      ))}
    </Row>
  );
}
