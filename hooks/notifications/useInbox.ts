import { useNavigation } from '@react-navigation/native';
import { notificationsApi } from '../../domain/api/notifications';
import type { NotificationTarget } from '../../domain/notifications/notification';
import { staleAfter } from '../../services/cache/changes';
import { INBOX_INPUT } from '../../services/push/feed';
import type { Push } from '../../services/push/PushGateway';
import { useAction } from '../data/useAction';
import { usePagedResource } from '../data/useResource';

const invalidates = staleAfter('inbox');
const DETAILS = {
  promo: 'PromoDetail',
  voucher: 'VoucherDetail',
  event: 'EventDetail',
  receipt: 'ReceiptDetail',
  ticket: 'TicketDetail',
} as const;

export const useInbox = () => usePagedResource(notificationsApi.inbox, INBOX_INPUT);
export const useReadWholeInbox = () => useAction(notificationsApi.readAll, { invalidates });
export const useSendNews = () => useAction(notificationsApi.sendNews);

/** Marks a notification as read and goes to what it is about. News is read in the inbox itself. */
export function useOpenNotification(): (push: Push) => void {
  const navigation = useNavigation();
  const readNotification = useAction(notificationsApi.read, { invalidates });

  function goTo(target: NotificationTarget, id: string) {
    if (target === 'points') navigation.navigate('Tabs', { screen: 'Points' }, { pop: true });
    else if (target === 'news') navigation.navigate('Inbox');
    else navigation.navigate(DETAILS[target], { id });
  }

  return ({ id, targetType, targetId }) => {
    // A reminder that the phone scheduled bears its target's id, and has no row in the inbox.
    if (id !== targetId) void readNotification.run({ params: { id } });
    goTo(targetType, targetId);
  };
}
