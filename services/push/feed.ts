import { notificationsApi } from '../../domain/api/notifications';
import { jsonStorage } from '../../repositories/jsonStorage';
import { log } from '../../utils/log';
import { callApi } from '../api/callApi';
import { setResource } from '../cache/resources';
import { onSignOut, session } from '../session/session';
import { localGateway } from './localGateway';
import type { Push } from './PushGateway';
import { tray } from './tray';

export const INBOX_INPUT = { query: {} };
const RAISED_KEY = 'pushes-raised';

onSignOut(
  () => void Promise.all([jsonStorage.remove(RAISED_KEY), tray.clear()]).catch(error => log.warn('The tray was not cleared', error))
);

async function raiseNew(): Promise<void> {
  const { memberId } = session.getState();
  if (!memberId) return;
  const inbox = await callApi(notificationsApi.inbox, INBOX_INPUT, { isUnattended: true });
  const known = await jsonStorage.read<string[]>(RAISED_KEY);
  if (session.getState().memberId !== memberId) return;
  const arrived = inbox.items.filter(({ id }) => !known?.includes(id));
  if (known && arrived.length === 0) return;

  await jsonStorage.write(
    RAISED_KEY,
    inbox.items.map(({ id }) => id)
  );
  setResource(notificationsApi.inbox, INBOX_INPUT, inbox);
  // What was in the inbox before this phone first looked is not news.
  if (known)
    arrived
      .filter(({ readAt }) => !readAt)
      .reverse()
      .forEach(localGateway.raise);
}

let checking: Promise<void> | undefined;

/** Feeds the gateway: each unread notification is raised once on this phone. It never rejects. */
export const checkInbox = () =>
  (checking ??= raiseNew()
    .catch(error => log.info('The inbox was not checked', error))
    .finally(() => (checking = undefined)));

export async function showInTray(push: Push): Promise<void> {
  if ((await tray.permission()) === 'granted') await tray.show(push).catch(error => log.warn('A notification was not shown', error));
}

export async function registerDevice(): Promise<void> {
  const token = await localGateway.register();
  if (token)
    await callApi(notificationsApi.addPushToken, { body: { token } }).catch(error => log.info('The push token was not sent', error));
}
