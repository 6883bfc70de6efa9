import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ResourceList } from '../../components/ResourceList';
import { useInbox, useOpenNotification, useReadWholeInbox } from '../../hooks/notifications/useInbox';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import { NotificationCard } from './NotificationCard';

function PermissionBanner({ permission, ask }: ReturnType<typeof useNotificationPermission>) {
  const { t } = useTranslation();
  if (permission === 'askable')
    return <Banner message={t('notifications.ask')} action={{ label: t('notifications.allow'), onPress: ask }} />;
  if (Platform.OS === 'web') return <Banner message={t('notifications.offInBrowser')} />;
  return <Banner message={t('notifications.off')} action={{ label: t('common.openSettings'), onPress: () => Linking.openSettings() }} />;
}

export function InboxScreen() {
  const { t } = useTranslation();
  const inbox = useInbox();
  const open = useOpenNotification();
  const readWholeInbox = useReadWholeInbox();
  const tray = useNotificationPermission();
  const footer = Boolean(inbox.data?.unreadCount) && (
    <>
      <ErrorBanner error={readWholeInbox.error} />
      <Button
        variant="secondary"
        icon="done-all"
        label={t('notifications.readAll')}
        isLoading={readWholeInbox.isPending}
        onPress={() => readWholeInbox.run({})}
      />
    </>
  );
  return (
    <ResourceList
      resource={inbox}
      items={inbox.items}
      keyOf={notification => notification.id}
      renderItem={notification => <NotificationCard notification={notification} onPress={() => open(notification)} />}
      intro={tray.permission && tray.permission !== 'granted' && <PermissionBanner {...tray} />}
      empty={{ icon: 'notifications-none', title: t('notifications.emptyTitle'), message: t('notifications.emptyMessage') }}
      footer={footer}
    />
  );
}
