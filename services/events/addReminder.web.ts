import ical, { ICalAlarmType } from 'ical-generator';
import { BRAND } from '../../domain/brand/brand';
import { REMINDER_MINUTES } from '../../domain/events/event';
import { type AddReminder, addressOf } from './reminder';

/** Downloads an .ics file, which any calendar opens. */
export const addReminder: AddReminder = async (event, mall) => {
  const calendar = ical({ prodId: { company: BRAND.company, product: 'Events' } });
  calendar.createEvent({
    id: `${event.id}@${mall.id}`,
    // A calendar takes a higher sequence of the same id as a change to its entry.
    sequence: event.revision,
    summary: event.title,
    description: event.description,
    location: addressOf(event, mall),
    start: new Date(event.startsAt),
    end: new Date(event.endsAt),
    alarms: [{ type: ICalAlarmType.display, trigger: REMINDER_MINUTES * 60 }],
  });
  const href = `data:text/calendar;charset=utf-8,${encodeURIComponent(calendar.toString())}`;
  Object.assign(document.createElement('a'), { href, download: `${event.title}.ics` }).click();
  return 'downloaded';
};
