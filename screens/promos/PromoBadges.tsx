import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Stack';
import { StatusBadge } from '../../components/StatusBadge';
import { hasEnded } from '../../domain/common/period';
import { hasFewLeft, isEndingSoon, type Promo } from '../../domain/promos/promo';

export function PromoBadges({ promo, now }: { promo: Promo; now: Date }) {
  const { t } = useTranslation();
  const { offer, minTier } = promo;
  const isCollected = offer !== null && offer.collected > 0;
  const badges = [
    isCollected && ({ label: t('promos.badge.collected'), tone: 'success', icon: 'check' } as const),
    promo.memberOnly && ({ label: t('promos.membersOnly'), tone: 'info', icon: 'star' } as const),
    minTier &&
      ({
        label: t(`promos.tiers.${minTier}`),
        tone: 'warning',
        icon: promo.pointsNeeded > 0 ? 'lock' : 'workspace-premium',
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
