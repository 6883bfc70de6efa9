import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import type { MallEvent } from '../../domain/events/event';
import type { Mall } from '../../domain/malls/mall';
import { phone, resetPhone } from '../../tests/app/fakeNotifications';
import { scheduleVoucherReminders } from '../push/voucherReminders';
import { addReminder } from './addReminder';

jest.mock('expo-calendar/legacy', () => ({ createEventInCalendarAsync: jest.fn(), requestCalendarPermissionsAsync: jest.fn() }));
jest.mock('expo-notifications', () => require('../../tests/app/fakeNotifications').fakeNotifications);
const openForm = Calendar.createEventInCalendarAsync as jest.Mock;
const askPermission = Calendar.requestCalendarPermissionsAsync as jest.Mock;

const event = {
  id: 'story',
  title: 'Story hour',
  locationText: 'Atrium',
  startsAt: '2027-01-09T06:00:00Z',
  endsAt: '2027-01-09T08:00:00Z',
} as MallEvent;
const mall = { name: 'East Mall', city: 'Makassar', timeZone: 'Asia/Makassar' } as Mall;

function onIos(version: string) {
  jest.clearAllMocks();
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  askPermission.mockResolvedValue({ granted: false });
}

test.each([
  ['saved', 'saved'],
  ['canceled', 'closed'],
  ['done', 'closed'],
])('the form opens without a permission, and its answer %s counts as %s', async (action, outcome) => {
  onIos('17.0');
  openForm.mockResolvedValue({ action, id: null });
  expect(await addReminder(event, mall)).toBe(outcome);
  expect(askPermission).not.toHaveBeenCalled();
  expect(openForm.mock.calls[0][0]).toMatchObject({
    startDate: new Date(event.startsAt),
    location: 'Atrium, East Mall, Makassar',
    alarms: [{ relativeOffset: -60 }],
  });
});

test('an older iPhone that denies the permission opens no form', async () => {
  onIos('16.7');
  expect(await addReminder(event, mall)).toBe('denied');
  expect(openForm).not.toHaveBeenCalled();
});

describe('on Android, whose calendar form takes no alarm and never says what was done', () => {
  beforeEach(() => {
    jest.useFakeTimers({ now: new Date('2027-01-06T05:00:00Z') });
    jest.replaceProperty(Platform, 'OS', 'android');
    openForm.mockReset().mockResolvedValue({ action: 'done', id: null });
    resetPhone('undetermined');
  });

  test("the app rings an hour before, once, also while it is open, and the vouchers' reminders leave that alone", async () => {
    expect([await addReminder(event, mall), await addReminder(event, mall)]).toEqual(['scheduled', 'scheduled']);
    await scheduleVoucherReminders([]);
    const requests = [...phone.scheduled.values()];
    expect(requests).toMatchObject([{ content: { body: 'Story hour' }, trigger: { date: new Date('2027-01-09T05:00:00Z') } }]);
    expect(await phone.handler!.handleNotification({ request: requests[0] } as never)).toMatchObject({ shouldShowBanner: true });
    expect(openForm).toHaveBeenCalledTimes(2);
  });

  test('it rings on a phone with no calendar app too', async () => {
    openForm.mockRejectedValue(new Error('No Activity found to handle Intent'));
    expect([await addReminder(event, mall), phone.scheduled.size]).toEqual(['scheduled', 1]);
  });

  test('without notifications it says that it cannot, and the form still opens', async () => {
    phone.answer = 'denied';
    expect([await addReminder(event, mall), openForm.mock.calls.length]).toEqual(['muted', 1]);
  });

  test('it promises nothing, and asks nothing, for an event that is about to start', async () => {
    jest.setSystemTime(new Date('2027-01-09T05:30:00Z'));
    expect([await addReminder(event, mall), phone.permission]).toEqual(['closed', 'undetermined']);
  });
});
