import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { REMINDER_MINUTES } from '../../domain/events/event';
import { scheduleEventReminder } from '../push/eventReminder';
import { type AddReminder, addressOf } from './reminder';

/** Opens the calendar's own form, filled in. Only before iOS 17 does that need a permission. */
const addToCalendar: AddReminder = async (event, mall) => {
  const needsPermission = Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;
  if (needsPermission && !(await requestCalendarPermissionsAsync()).granted) return 'denied';
  const { action } = await createEventInCalendarAsync({
    title: event.title,
    notes: event.description,
    location: addressOf(event, mall),
    startDate: new Date(event.startsAt),
    endDate: new Date(event.endsAt),
    timeZone: mall.timeZone,
    alarms: [{ relativeOffset: -REMINDER_MINUTES }],
  });
  return action === 'saved' ? 'saved' : 'closed';
};

/** Android's form takes no alarm, so there the app schedules a notification of its own, which works without a calendar app too. */
export const addReminder: AddReminder = async (event, mall) => {
  const own = Platform.OS === 'android' ? await scheduleEventReminder(event) : null;
  const outcome = await addToCalendar(event, mall).catch((error: unknown) => (own === 'scheduled' ? own : Promise.reject(error)));
  return own === 'scheduled' || own === 'muted' ? own : outcome;
};
