import * as Notifications from 'expo-notifications';
import { i18n } from '../../locales/i18n';
import type { Push, Tray } from './PushGateway';

const CHANNEL = 'inbox';

/** Android 13 shows its permission prompt only once a channel exists. Elsewhere this does nothing. */
const ensureChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL, { name: i18n.t('nav.inbox'), importance: Notifications.AndroidImportance.DEFAULT });

/** Named after its target, so that the server's voucher reminder replaces the one scheduled here. */
const post = (push: Push, trigger: Notifications.NotificationTriggerInput) =>
  Notifications.scheduleNotificationAsync({
    identifier: `${push.targetType}-${push.targetId}`,
    content: { title: push.title, body: push.body, data: { push } },
    trigger,
  });

export const tray: Tray = {
  async permission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    return granted ? 'granted' : canAskAgain ? 'askable' : 'denied';
  },
  async ask() {
    await ensureChannel();
    await Notifications.requestPermissionsAsync();
  },
  async show(push) {
    await ensureChannel();
    await post(push, { channelId: CHANNEL });
  },
  async schedule(reminders) {
    await ensureChannel();
    await Notifications.cancelAllScheduledNotificationsAsync();
    for (const { push, at } of reminders)
      await post(push, { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL });
  },
  async clear() {
    await Promise.all([Notifications.cancelAllScheduledNotificationsAsync(), Notifications.dismissAllNotificationsAsync()]);
  },
  onOpen(handler) {
    const open = (response: Notifications.NotificationResponse | null) => {
      const push = response?.notification.request.content.data?.push as Push | undefined;
      if (!push) return;
      Notifications.clearLastNotificationResponse();
      handler(push);
    };
    // The tap that started the app came before anybody was listening.
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
