import { notificationsApi } from '../../domain/api/notifications';
import { DAY_MS } from '../../domain/common/time';
import type { Voucher } from '../../domain/vouchers/voucher';
import { phone, resetPhone } from '../../tests/app/fakeNotifications';
import { callApi } from '../api/callApi';
import { entryAt, keyFor } from '../cache/entries';
import { endSession, startSession } from '../session/session';
import { checkInbox, INBOX_INPUT, registerDevice, showInTray } from './feed';
import { localGateway } from './localGateway';
import { scheduleVoucherReminders } from './voucherReminders';

jest.mock('../api/callApi');
jest.mock('expo-crypto', () => ({ randomUUID: () => 'device' }));
jest.mock('expo-notifications', () => require('../../tests/app/fakeNotifications').fakeNotifications);

const notice = (id: string, readAt: string | null = null) => ({
  id,
  title: id,
  body: '',
  targetType: 'promo' as const,
  targetId: id,
  readAt,
});
const inboxHolds = (...items: object[]) => jest.mocked(callApi).mockResolvedValue({ items, nextCursor: null, unreadCount: 0 });
const voucher = (id: string, status: string, days: number) =>
  ({ id, status, title: id, validUntil: new Date(days * DAY_MS).toISOString() }) as Voucher;

beforeEach(async () => {
  await endSession();
  await startSession('token', 'member');
  jest.clearAllMocks();
  resetPhone('granted');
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
  ['granted', 1],
  ['denied', 0],
] as const)('with permission %s, the token is sent and the tray used %i times', async (permission, times) => {
  resetPhone(permission);
  inboxHolds();
  await registerDevice();
  await showInTray(notice('promo'));
  expect([jest.mocked(callApi).mock.calls.length, phone.shown.length]).toEqual([times, times]);
});

test('reminders are scheduled three days ahead for active vouchers, and removed at sign-out', async () => {
  await scheduleVoucherReminders([voucher('a', 'active', 10), voucher('b', 'used', 10), voucher('c', 'active', 2)], 0);
  expect([...phone.scheduled.values()]).toMatchObject([{ identifier: 'voucher-a', trigger: { type: 'date', date: new Date(7 * DAY_MS) } }]);
  await endSession();
  await new Promise(setImmediate);
  expect(phone.scheduled.size).toBe(0);
});

test('of two lists that come at once, only the later is scheduled', async () => {
  const lists = [['a', 'b', 'c'], ['b']].map(ids => ids.map(id => voucher(id, 'active', 10)));
  await Promise.all(lists.map(list => scheduleVoucherReminders(list, 0)));
  expect([...phone.scheduled.keys()]).toEqual(['voucher-b']);
});

test('news that sorts below the latest notification reaches the inbox on screen', async () => {
  for (const ids of [['receipt'], ['receipt', 'news']]) {
    inboxHolds(...ids.map(id => notice(id)));
    await checkInbox();
  }
  const { pages } = entryAt(keyFor(notificationsApi.inbox, INBOX_INPUT, 'member')!);
  expect(pages).toMatchObject([{ items: [{ id: 'receipt' }, { id: 'news' }] }]);
});
