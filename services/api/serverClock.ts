import { createStore } from 'zustand/vanilla';
import { MINUTE_MS } from '../../domain/common/time';
import { jsonStorage } from '../../repositories/jsonStorage';
import { log } from '../../utils/log';

const KEY = 'serverClock';
const TOLERANCE_MS = MINUTE_MS;

/** How far the server's clock is ahead of the phone's. It is stored, since a wrong date is just as wrong offline. */
export const serverClock = createStore(() => ({ aheadMs: 0 }));

export const serverNow = () => new Date(Date.now() + serverClock.getState().aheadMs);

export async function restoreServerClock(): Promise<void> {
  serverClock.setState((await jsonStorage.read<{ aheadMs: number }>(KEY)) ?? {});
}

/** Takes the `Date` header of the API's answer. Any time since the request left agrees, as the app may have slept meanwhile. */
export function hearServerTime(header: unknown, askedAt: number): void {
  const time = Date.parse(String(header));
  const onPhone = time - serverClock.getState().aheadMs;
  if (!(onPhone < askedAt - TOLERANCE_MS || onPhone > Date.now() + TOLERANCE_MS)) return;
  serverClock.setState({ aheadMs: time - Date.now() });
  jsonStorage.write(KEY, serverClock.getState()).catch(error => log.warn("The server's time could not be stored", error));
}
