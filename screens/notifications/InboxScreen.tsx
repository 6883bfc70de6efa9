import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ResourceList } from '../../components/ResourceList';
import { useInbox, useOpenNotification, useReadWholeInbox } from '../../hooks/notifications/useInbox';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import { NotificationCard } from './NotificationCard';
import { PermissionBanner } from './PermissionBanner';

export function InboxScreen() {
  const { t } = useTranslation();
  const inbox = useInbox();
  const open = useOpenNotification();
  const readWholeInbox = useReadWholeInbox();
  const { permission } = useNotificationPermission();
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
      intro={permission && permission !== 'granted' && <PermissionBanner />}
      empty={{ icon: 'notifications-none', title: t('notifications.emptyTitle'), message: t('notifications.emptyMessage') }}
      footer={footer}
    />
  );
}
