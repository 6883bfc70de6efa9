import * as Notifications from 'expo-notifications';
import { i18n } from '../../locales/i18n';
import type { Push, Reminder, Tray } from './PushGateway';

const CHANNEL = 'inbox';
/** Starts the name of a reminder that the member asked for. */
const ASKED = 'asked-';

// Whatever else falls due while the app is open reaches the inbox too, and is shown as a toast.
Notifications.setNotificationHandler({
  async handleNotification({ request }) {
    const isShown = request.identifier.startsWith(ASKED);
    return { shouldShowBanner: isShown, shouldShowList: isShown, shouldPlaySound: isShown, shouldSetBadge: false };
  },
});

/** Android 13 shows its permission prompt only once a channel exists. Elsewhere this does nothing. */
const ensureChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL, { name: i18n.t('nav.inbox'), importance: Notifications.AndroidImportance.DEFAULT });

/** Named after its target, so that the server's voucher reminder replaces the one scheduled here. */
const nameOf = ({ targetType, targetId }: Pick<Push, 'targetType' | 'targetId'>, prefix: string) => `${prefix}${targetType}-${targetId}`;

const post = (push: Push, trigger: Notifications.NotificationTriggerInput, prefix = '') =>
  Notifications.scheduleNotificationAsync({
    identifier: nameOf(push, prefix),
    content: { title: push.title, body: push.body, data: { push } },
    trigger,
  });

const postAt = ({ push, at }: Reminder, prefix?: string) =>
  post(push, { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL }, prefix);

let lastChange: Promise<unknown> = Promise.resolve();

/** One change of the schedule at a time, or an earlier one could add to what a later one has cleared. */
function inTurn(change: () => Promise<unknown>): Promise<void> {
  const turn = lastChange.then(change, change);
  lastChange = turn;
  return turn.then(() => undefined);
}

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
  schedule: reminders =>
    inTurn(async () => {
      await ensureChannel();
      for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync())
        if (!identifier.startsWith(ASKED)) await Notifications.cancelScheduledNotificationAsync(identifier);
      for (const reminder of reminders) await postAt(reminder);
    }),
  async remind(reminder) {
    await ensureChannel();
    await postAt(reminder, ASKED);
  },
  forget: target => Notifications.cancelScheduledNotificationAsync(nameOf(target, ASKED)),
  clear: () =>
    inTurn(() => Promise.all([Notifications.cancelAllScheduledNotificationsAsync(), Notifications.dismissAllNotificationsAsync()])),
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
