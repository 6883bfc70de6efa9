import type { EndpointResponse } from '../../domain/api/endpoint';
import { notificationsApi } from '../../domain/api/notifications';
import { jsonStorage } from '../../repositories/jsonStorage';
import { log } from '../../utils/log';
import { callApi } from '../api/callApi';
import { entryAt, keyFor } from '../cache/entries';
import { setResource } from '../cache/resources';
import { follow, USUAL_WITHIN_MS } from '../changes/follow';
import { isInForeground } from '../device/connectivity';
import { onSignOut, session } from '../session/session';
import { localGateway } from './localGateway';
import type { Push } from './PushGateway';
import { tray } from './tray';

export const INBOX_INPUT = { query: {} };
const RAISED_KEY = 'pushes-raised';
const RETRY_MS = 10_000;

type Inbox = EndpointResponse<typeof notificationsApi.inbox>;

onSignOut(
  () => void Promise.all([jsonStorage.remove(RAISED_KEY), tray.clear()]).catch(error => log.warn('The tray was not cleared', error))
);

const idsOf = (inbox?: Inbox) => inbox?.items.map(({ id }) => id).join();

async function raiseNew(): Promise<void> {
  const { memberId } = session.getState();
  if (!memberId) return;
  const shown = () => entryAt(keyFor(notificationsApi.inbox, INBOX_INPUT, memberId) ?? '').pages[0] as Inbox | undefined;
  const inbox = await callApi(notificationsApi.inbox, INBOX_INPUT, { isUnattended: true, known: shown() });
  const known = await jsonStorage.read<string[]>(RAISED_KEY);
  if (session.getState().memberId !== memberId) return;
  // Also when another tab has raised what is new.
  if (idsOf(shown()) !== idsOf(inbox)) setResource(notificationsApi.inbox, INBOX_INPUT, inbox);
  const arrived = inbox.items.filter(({ id }) => !known?.includes(id));
  if (known && arrived.length === 0) return;

  await jsonStorage.write(
    RAISED_KEY,
    inbox.items.map(({ id }) => id)
  );
  // What was in the inbox before this phone first looked is not news.
  if (known)
    arrived
      .filter(({ readAt }) => !readAt)
      .reverse()
      .forEach(localGateway.raise);
}

let checking: Promise<boolean> | undefined;

/** Feeds the gateway: each unread notification is raised once on this phone. False if it has failed. */
export const checkInbox = () =>
  (checking ??= raiseNew()
    .then(() => true)
    .catch(error => {
      log.info('The inbox was not checked', error);
      return false;
    })
    .finally(() => (checking = undefined)));

/** Checks the inbox whenever the server says that it has changed, until that has worked. Returns the function that ends this. */
export function followInbox({ isKeptHidden }: { isKeptHidden: boolean }): () => void {
  let retry: ReturnType<typeof setTimeout> | undefined;
  let isFollowed = true;
  async function check(): Promise<void> {
    // One that is under way may have missed the change.
    await checking;
    if (!isFollowed || !(isKeptHidden || isInForeground()) || (await checkInbox())) return;
    clearTimeout(retry);
    retry = setTimeout(check, RETRY_MS);
  }
  const stop = follow({ topic: 'inbox', withinMs: USUAL_WITHIN_MS, isKeptHidden, onChange: () => void check() });
  void check();
  return () => {
    isFollowed = false;
    clearTimeout(retry);
    stop();
  };
}

export async function showInTray(push: Push): Promise<void> {
  if ((await tray.permission()) === 'granted') await tray.show(push).catch(error => log.warn('A notification was not shown', error));
}

export async function registerDevice(): Promise<void> {
  const token = await localGateway.register();
  if (token)
    await callApi(notificationsApi.addPushToken, { body: { token } }).catch(error => log.info('The push token was not sent', error));
}
