import type { NotificationHandler, NotificationRequestInput } from 'expo-notifications';

/** What the phone holds, and what its owner answers when they are asked. */
export const phone = {
  permission: 'undetermined' as 'undetermined' | 'granted' | 'denied',
  answer: 'granted' as 'granted' | 'denied',
  scheduled: new Map<string, NotificationRequestInput>(),
  shown: [] as NotificationRequestInput[],
  handler: null as NotificationHandler | null,
};

export function resetPhone(permission: typeof phone.permission): void {
  Object.assign(phone, { permission, answer: 'granted', scheduled: new Map(), shown: [] });
}

const permissions = async () => ({ granted: phone.permission === 'granted', canAskAgain: phone.permission === 'undetermined' });

/** The mock of expo-notifications. A request replaces the one of the same name, and comes to nothing without the permission. */
export const fakeNotifications = {
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: permissions,
  async requestPermissionsAsync() {
    if (phone.permission === 'undetermined') phone.permission = phone.answer;
    return permissions();
  },
  setNotificationChannelAsync: async () => null,
  setNotificationHandler: (handler: NotificationHandler) => void (phone.handler = handler),
  async scheduleNotificationAsync(request: NotificationRequestInput) {
    if (phone.permission !== 'granted') return;
    if (request.trigger && 'date' in request.trigger) phone.scheduled.set(request.identifier!, request);
    else phone.shown.push(request);
  },
  getAllScheduledNotificationsAsync: async () => [...phone.scheduled.values()],
  cancelScheduledNotificationAsync: async (identifier: string) => void phone.scheduled.delete(identifier),
  cancelAllScheduledNotificationsAsync: async () => phone.scheduled.clear(),
  dismissAllNotificationsAsync: async () => void (phone.shown = []),
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove: () => undefined }),
};
