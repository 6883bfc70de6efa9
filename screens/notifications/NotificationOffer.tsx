import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Banner } from '../../components/Banner';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';

/** Offers notifications where their use is plain, until the member answers. A closed browser would show none, so it offers nothing. */
export function NotificationOffer({ after }: { after: 'claim' | 'voucher' }) {
  const { t } = useTranslation();
  const { isOfferOpen, ask, decline } = useNotificationPermission();
  if (!isOfferOpen || Platform.OS === 'web') return null;
  return (
    <Banner
      icon="notifications-none"
      message={t(`notifications.offer.${after}`)}
      action={{ label: t('notifications.offer.accept'), onPress: ask }}
      dismissal={{ label: t('notifications.offer.decline'), onPress: decline }}
    />
  );
}
