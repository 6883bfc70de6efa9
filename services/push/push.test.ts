import * as Notifications from 'expo-notifications';
import { DAY_MS } from '../../domain/common/time';
import type { Voucher } from '../../domain/vouchers/voucher';
import { callApi } from '../api/callApi';
import { endSession, startSession } from '../session/session';
import { checkInbox, registerDevice, showInTray } from './feed';
import { localGateway } from './localGateway';
import { scheduleVoucherReminders } from './voucherReminders';

jest.mock('../api/callApi');
jest.mock('expo-crypto', () => ({ randomUUID: () => 'device' }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
}));

const notice = (id: string, readAt: string | null = null) => ({
  id,
  title: id,
  body: '',
  targetType: 'promo' as const,
  targetId: id,
  readAt,
});
const inboxHolds = (...items: object[]) => jest.mocked(callApi).mockResolvedValue({ items, nextCursor: null, unreadCount: 0 });
const allow = (granted: boolean) =>
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue({ granted, canAskAgain: false } as never);
const posted = () => jest.mocked(Notifications.scheduleNotificationAsync).mock.calls.map(([request]) => request);

beforeEach(async () => {
  await endSession();
  await startSession('token', 'member');
  jest.clearAllMocks();
});

test('what arrives unread after the first look is raised once, oldest first', async () => {
  const raised: string[] = [];
  const stop = localGateway.onReceive(push => raised.push(push.id));
  inboxHolds(notice('old'));
  await checkInbox();
  inboxHolds(notice('second'), notice('read elsewhere', '2027-01-06T00:00:00Z'), notice('first'), notice('old'));
  await Promise.all([checkInbox(), checkInbox()]);
  await checkInbox();
  stop();
  expect(raised).toEqual(['first', 'second']);
});

test.each([
  [true, 1],
  [false, 0],
])('with permission %s, the token is sent and the tray used %i times', async (granted, times) => {
  allow(granted);
  inboxHolds();
  await registerDevice();
  await showInTray(notice('promo'));
  expect([jest.mocked(callApi).mock.calls.length, posted().length]).toEqual([times, times]);
});

test('reminders are scheduled three days ahead for active vouchers, and removed at sign-out', async () => {
  const voucher = (id: string, status: string, days: number) =>
    ({ id, status, title: id, validUntil: new Date(days * DAY_MS).toISOString() }) as Voucher;
  await scheduleVoucherReminders([voucher('a', 'active', 10), voucher('b', 'used', 10), voucher('c', 'active', 2)], 0);
  expect(posted()).toMatchObject([{ identifier: 'voucher-a', trigger: { type: 'date', date: new Date(7 * DAY_MS) } }]);
  await endSession();
  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(2);
});
