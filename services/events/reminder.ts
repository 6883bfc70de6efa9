import type { MallEvent } from '../../domain/events/event';
import type { Mall } from '../../domain/malls/mall';

/**
 * `closed` claims nothing: the member cancelled, or Android's calendar took over, which never says what they did. `scheduled` and `muted`
 * tell of the app's own notification.
 */
export type ReminderOutcome = 'saved' | 'scheduled' | 'muted' | 'downloaded' | 'closed' | 'denied';

export type AddReminder = (event: MallEvent, mall: Mall) => Promise<ReminderOutcome>;

export const addressOf = (event: MallEvent, mall: Mall) => [event.locationText, mall.name, mall.city].join(', ');
