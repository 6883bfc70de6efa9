import { leaveAndReturn } from '../../tests/app/appState';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { usePushes } from '../../hooks/notifications/usePushes';
import { preferences } from '../../services/preferences';
import { trayPermission } from '../../services/push/permission';
import { fakeApi } from '../../tests/app/fakeApi';
import { phone, resetPhone } from '../../tests/app/fakeNotifications';
import { NotificationPreferences } from '../profile/NotificationPreferences';
import { NotificationOffer } from './NotificationOffer';

const mockPrefs = { promos: true, events: true, voucherExpiry: true, news: true };
const mockWallet = { data: {}, items: [{ id: 'v1', title: 'Coffee', status: 'active', validUntil: '2027-02-01T00:00:00Z' }] };

jest.mock('expo-notifications', () => require('../../tests/app/fakeNotifications').fakeNotifications);
jest.mock('../../components/Icon', () => ({ Icon: () => null }));
jest.mock('../../hooks/account/useSession', () => ({ useSession: () => ({ memberId: 'ani', member: { notifPrefs: mockPrefs } }) }));
jest.mock('../../hooks/vouchers/useVouchers', () => ({ useVouchers: () => mockWallet }));
jest.mock('../../hooks/notifications/useInbox', () => ({ useOpenNotification: () => jest.fn() }));
jest.mock('../../services/push/backgroundCheck', () => ({ keepCheckingInBackground: async () => undefined }));

let requests: ReturnType<typeof fakeApi>;

function App({ children }: { children: ReactNode }) {
  usePushes();
  return children;
}

const settle = () => act(() => jest.advanceTimersByTimeAsync(0));
const outcome = () => ({
  reminders: [...phone.scheduled.keys()],
  tokensSent: requests.filter(({ url }) => url === '/me/push-token').length,
});

async function show(content: ReactNode) {
  render(<App>{content}</App>);
  await settle();
}

async function press(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-06T05:00:00Z') });
  resetPhone('undetermined');
  trayPermission.setState({}, true);
  preferences.setState({ isTrayOffered: false });
  requests = fakeApi(() => ({ data: { ok: true } }));
});

test.each([
  ['after a voucher', <NotificationOffer key="offer" after="voucher" />, 'Notify me'],
  ['beside the preferences', <NotificationPreferences key="preferences" saved={mockPrefs} />, 'Allow'],
])('nothing is asked until the member says yes %s, and then the vouchers that they hold get reminders', async (_where, content, yes) => {
  await show(content);
  expect([phone.permission, outcome()]).toEqual(['undetermined', { reminders: [], tokensSent: 0 }]);
  await press(yes);
  expect(outcome()).toEqual({ reminders: ['voucher-v1'], tokensSent: 1 });
  expect(screen.queryByRole('button', { name: yes })).toBeNull();
});

test('"No thanks" ends the offer everywhere, and leaves the system’s question for the preferences', async () => {
  await show(<NotificationOffer after="claim" />);
  await press('No thanks');
  await show([<NotificationOffer key="offer" after="voucher" />, <NotificationPreferences key="preferences" saved={mockPrefs} />]);
  expect(screen.queryByRole('button', { name: 'Notify me' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Allow' })).toBeVisible();
});

test('after a refusal the preferences point to Settings, and a yes there schedules the reminders', async () => {
  phone.answer = 'denied';
  await show(<NotificationPreferences saved={mockPrefs} />);
  await press('Allow');
  expect(screen.getByText(/in Settings/)).toBeVisible();
  phone.permission = 'granted';
  leaveAndReturn();
  await settle();
  expect(outcome()).toEqual({ reminders: ['voucher-v1'], tokensSent: 1 });
});
