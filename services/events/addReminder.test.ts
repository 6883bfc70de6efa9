import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import type { MallEvent } from '../../domain/events/event';
import type { Mall } from '../../domain/malls/mall';
import { addReminder } from './addReminder';

jest.mock('expo-calendar/legacy', () => ({ createEventInCalendarAsync: jest.fn(), requestCalendarPermissionsAsync: jest.fn() }));
const openForm = Calendar.createEventInCalendarAsync as jest.Mock;
const askPermission = Calendar.requestCalendarPermissionsAsync as jest.Mock;

const event = {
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
