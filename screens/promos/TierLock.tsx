import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import type { Promo } from '../../domain/promos/promo';

/** For a promo that has no Collect button to say it beside. */
export function TierLock({ promo: { minTier, pointsNeeded } }: { promo: Promo }) {
  const { t } = useTranslation();
  const tier = t(`common.tier.${minTier ?? 'silver'}`);
  const message = pointsNeeded > 0 ? t('promos.locked.member', { count: pointsNeeded, tier }) : t('promos.locked.guest', { tier });
  return <Banner tone="warning" icon="lock-outline" title={t('promos.locked.title', { tier })} message={message} />;
}
