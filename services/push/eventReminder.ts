import { MINUTE_MS } from '../../domain/common/time';
import { type MallEvent, REMINDER_MINUTES } from '../../domain/events/event';
import { i18n } from '../../locales/i18n';
import { askForPermission } from './permission';
import type { Push } from './PushGateway';
import { tray } from './tray';

const timeToRing = ({ startsAt }: MallEvent) => new Date(Date.parse(startsAt) - REMINDER_MINUTES * MINUTE_MS);

const isTooLate = (event: MallEvent) => timeToRing(event).getTime() <= Date.now();

/** A push that the phone words itself. It bears its event's id, as it has no row in the inbox. */
export const pushAbout = ({ id }: MallEvent, title: string, body: string): Push => ({ id, title, body, targetType: 'event', targetId: id });

const ring = (event: MallEvent) =>
  tray.remind({ at: timeToRing(event), push: pushAbout(event, i18n.t('events.reminder.soon'), event.title) });

/** Has the phone itself ring before an event. Asking twice leaves one reminder. */
export async function scheduleEventReminder(event: MallEvent): Promise<'scheduled' | 'muted' | 'tooLate'> {
  if (isTooLate(event)) return 'tooLate';
  if ((await askForPermission()) !== 'granted') return 'muted';
  await ring(event);
  return 'scheduled';
}

/** Has it ring at the event's new time instead, or not at all for one that is cancelled. */
export const moveEventReminder = (id: string, event: MallEvent | null) =>
  event && !isTooLate(event) ? ring(event) : tray.forget({ targetType: 'event', targetId: id });
