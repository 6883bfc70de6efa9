import type { MallEvent } from '../../domain/events/event';
import type { Mall } from '../../domain/malls/mall';

/** `closed` claims nothing: the member cancelled, or Android's calendar took over, which never says what they did. */
export type ReminderOutcome = 'saved' | 'downloaded' | 'closed' | 'denied';

export type AddReminder = (event: MallEvent, mall: Mall) => Promise<ReminderOutcome>;

export const addressOf = (event: MallEvent, mall: Mall) => [event.locationText, mall.name, mall.city].join(', ');
