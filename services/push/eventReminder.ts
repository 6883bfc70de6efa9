import { MINUTE_MS } from '../../domain/common/time';
import { type MallEvent, REMINDER_MINUTES } from '../../domain/events/event';
import { i18n } from '../../locales/i18n';
import { askForPermission } from './permission';
import { tray } from './tray';

/** Has the phone itself ring before an event. Asking twice leaves one reminder. */
export async function scheduleEventReminder({ id, title, startsAt }: MallEvent): Promise<'scheduled' | 'muted' | 'tooLate'> {
  const at = new Date(Date.parse(startsAt) - REMINDER_MINUTES * MINUTE_MS);
  if (at.getTime() <= Date.now()) return 'tooLate';
  if ((await askForPermission()) !== 'granted') return 'muted';
  await tray.remind({ at, push: { id, title: i18n.t('events.reminder.soon'), body: title, targetType: 'event', targetId: id } });
  return 'scheduled';
}
