import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Banner } from '../../components/Banner';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';

/** Says how to turn notifications on, while they are off. */
export function PermissionBanner() {
  const { t } = useTranslation();
  const { permission, ask } = useNotificationPermission();
  if (!permission || permission === 'granted') return null;
  if (permission === 'askable')
    return <Banner message={t('notifications.ask')} action={{ label: t('notifications.allow'), onPress: ask }} />;
  if (Platform.OS === 'web') return <Banner message={t('notifications.offInBrowser')} />;
  return <Banner message={t('notifications.off')} action={{ label: t('common.openSettings'), onPress: () => Linking.openSettings() }} />;
}
