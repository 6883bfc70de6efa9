import { useTranslation } from 'react-i18next';
import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { TapGuard } from '../../components/TapGuard';
import { Text } from '../../components/Text';
import type { CollectState, Promo } from '../../domain/promos/promo';
import { useSession } from '../../hooks/account/useSession';
import { SuspensionNotice } from '../account/SuspensionNotice';
import { NotificationOffer } from '../notifications/NotificationOffer';

interface CollectBarProps {
  promo: Promo;
  state: CollectState;
  onCollect: () => void;
  onViewVoucher?: () => void;
  isPending?: boolean;
  error?: { message: string } | null;
}

/** "Collect voucher", with whatever stands in its way said beside it. */
export function CollectBar({ promo, state, onCollect, onViewVoucher, isPending, error }: CollectBarProps) {
  const { t } = useTranslation();
  const { isSuspended } = useSession();
  const isCollected = state === 'alreadyCollected';
  // Being offline is only the phone's guess, so that tap is still tried.
  const isBlocked = isSuspended || state === 'ended' || state === 'allGone' || state === 'collectedElsewhere' || state === 'tierLocked';

  function note() {
    if (isSuspended) return <SuspensionNotice />;
    if (error) return <ErrorBanner error={error} />;
    if (state === 'collect' || isCollected) return null;
    if (state === 'signIn') {
      return (
        <Text variant="small" color="textSecondary" align="center">
          {t('promos.collect.signIn')}
        </Text>
      );
    }
    if (state !== 'tierLocked') return <Banner tone="neutral" message={t(`promos.collect.${state}`)} />;
    const tier = t(`common.tier.${promo.minTier ?? 'silver'}`);
    return <Banner tone="warning" icon="lock-outline" message={t('promos.collect.tierLocked', { count: promo.pointsNeeded, tier })} />;
  }

  return (
    // The answer comes before the promo's new count, and each can put a live button under the finger.
    <TapGuard resetKey={`${isPending} ${promo.offer?.collected}`}>
      {onViewVoucher && <NotificationOffer after="voucher" />}
      {note()}
      {onViewVoucher && (
        <Button variant={isCollected ? 'primary' : 'secondary'} icon="qr-code-2" label={t('promos.collect.view')} onPress={onViewVoucher} />
      )}
      <Button
        variant={isCollected ? 'text' : 'primary'}
        size={isCollected ? 'small' : 'medium'}
        label={t('promos.collect.action')}
        isDisabled={isBlocked}
        isLoading={isPending}
        onPress={onCollect}
      />
    </TapGuard>
  );
}
