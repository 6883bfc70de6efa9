import { eventsApi } from '../../domain/api/events';
import { hasEnded } from '../../domain/common/period';
import type { MallEvent } from '../../domain/events/event';
import { i18n } from '../../locales/i18n';
import { jsonStorage } from '../../repositories/jsonStorage';
import { log } from '../../utils/log';
import { asApiError } from '../api/ApiError';
import { callApi } from '../api/callApi';
import { moveEventReminder, pushAbout } from '../push/eventReminder';
import { localGateway } from '../push/localGateway';
import { onSignOut, session } from '../session/session';

/** An event for which a reminder was set on this device, as it was last seen. */
interface Followed {
  event: MallEvent;
  /** The phone itself rings before it. */
  rings: boolean;
  /** The server knows of the reminder, and tells of a change itself. */
  isRecorded: boolean;
}

const ROW = 'followed-events';
const UNATTENDED = { isUnattended: true };

let lastChange = Promise.resolve();

/** One change at a time. It never rejects. */
function changeFollowed(change: (all: Followed[]) => Followed[] | Promise<Followed[]>): Promise<void> {
  lastChange = lastChange
    .then(async () => {
      const before = (await jsonStorage.read<Followed[]>(ROW)) ?? [];
      const after = await change(before);
      if (before.length + after.length > 0) await jsonStorage.write(ROW, after);
    })
    .catch(error => log.warn('The followed events could not be stored', error));
  return lastChange;
}

onSignOut(() => void changeFollowed(() => []));

export const followEvent = (event: MallEvent, rings: boolean) =>
  changeFollowed(all => [...all.filter(other => other.event.id !== event.id), { event, rings, isRecorded: false }]);

const currentOf = ({ id }: MallEvent) =>
  callApi(eventsApi.get, { params: { id } }, UNATTENDED).catch(error =>
    asApiError(error).code === 'not_found' ? null : Promise.reject(error)
  );

async function record({ id }: MallEvent): Promise<boolean> {
  if (!session.getState().memberId) return false;
  return callApi(eventsApi.follow, { params: { id } }, UNATTENDED).then(
    () => true,
    () => false
  );
}

async function checkOne({ event: known, rings, isRecorded }: Followed): Promise<Followed[]> {
  const event = await currentOf(known);
  const isOver = hasEnded(event ?? known, new Date());
  const hasChanged = event?.revision !== known.revision;
  if (rings && (hasChanged || event.title !== known.title)) await moveEventReminder(known.id, event);
  if (hasChanged && !isRecorded && !isOver) {
    const words = `events.changed.${event ? 'moved' : 'cancelled'}` as const;
    localGateway.raise(pushAbout(known, i18n.t(`${words}.title`, { title: known.title }), i18n.t(`${words}.body`)));
  }
  return event && !isOver ? [{ event, rings, isRecorded: isRecorded || (await record(event)) }] : [];
}

/** Keeps this device's reminders true to their events, and raises each change that no inbox will hold, as for a guest. */
export const checkFollowedEvents = () =>
  changeFollowed(async all => (await Promise.all(all.map(followed => checkOne(followed).catch(() => [followed])))).flat());
