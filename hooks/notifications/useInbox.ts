import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { notificationsApi } from '../../domain/api/notifications';
import type { NotificationTarget } from '../../domain/notifications/notification';
import { onForeground } from '../../services/device/connectivity';
import { INBOX_INPUT, registerDevice } from '../../services/push/feed';
import type { Permission, Push } from '../../services/push/PushGateway';
import { tray } from '../../services/push/tray';
import { useAction } from '../data/useAction';
import { usePagedResource } from '../data/useResource';

const invalidates = [notificationsApi.inbox];
const DETAILS = {
  promo: 'PromoDetail',
  voucher: 'VoucherDetail',
  event: 'EventDetail',
  receipt: 'ReceiptDetail',
  ticket: 'TicketDetail',
} as const;

export const useInbox = () => usePagedResource(notificationsApi.inbox, INBOX_INPUT);
export const useMarkAllRead = () => useAction(notificationsApi.readAll, { invalidates });
export const useSendNews = () => useAction(notificationsApi.sendNews, { isIdempotent: true });

/** Marks a notification as read and goes to what it is about. News is read in the inbox itself. */
export function useOpenNotification(): (push: Push) => void {
  const navigation = useNavigation();
  const markRead = useAction(notificationsApi.read, { invalidates });

  function goTo(target: NotificationTarget, id: string) {
    if (target === 'points') navigation.navigate('Tabs', { screen: 'Points' }, { pop: true });
    else if (target === 'news') navigation.navigate('Inbox');
    else navigation.navigate(DETAILS[target], { id });
  }

  return ({ id, targetType, targetId }) => {
    void markRead.run({ params: { id } });
    goTo(targetType, targetId);
  };
}

export function useNotificationPermission() {
  const [permission, setPermission] = useState<Permission>();
  const look = useCallback(() => void tray.permission().then(setPermission), []);
  useEffect(() => {
    look();
    return onForeground(look);
  }, [look]);

  async function ask() {
    await tray.ask();
    look();
    await registerDevice();
  }
  return { permission, ask };
}
