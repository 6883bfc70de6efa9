import EventEmitter from 'eventemitter3';
import { createStore } from 'zustand/vanilla';
import { profileApi } from '../../domain/api/profile';
import { type Fate, KEY_LIFE_DAYS, systemApi } from '../../domain/api/system';
import { DAY_MS } from '../../domain/common/time';
import { jsonStorage } from '../../repositories/jsonStorage';
import { log } from '../../utils/log';
import { onSignOut, session } from '../session/session';
import { asApiError } from './ApiError';
import { callApi } from './callApi';
import { serverNow } from './serverClock';

/** A write whose outcome its sender has not been told. It is stored before it is sent, and holds nothing that was typed. */
export interface OpenWrite {
  /** Its Idempotency-Key. */
  key: string;
  memberId: string;
  /** The endpoint's path, and that path filled in. Both are empty for a write that 0.1.0 sent. */
  route: string;
  target: string;
  /** A digest, which a retry shares. */
  request: string;
  sentAt: number;
  /** The phone knew of no network, so it most likely never left. */
  wasOffline: boolean;
}

const ROW = 'openWrites';
const RELEASED_ROWS = 'idempotency/';

export const openWrites = createStore<{ writes: OpenWrite[] }>(() => ({ writes: [] }));

/** The keys that a call is seeing to at this moment. */
export const keysInHand = new Set<string>();

const events = new EventEmitter<{ late: [write: OpenWrite, fate: Fate] }>();

async function keep(isKept: (write: OpenWrite) => boolean, ...added: OpenWrite[]): Promise<void> {
  const writes = [...openWrites.getState().writes.filter(isKept), ...added];
  openWrites.setState({ writes });
  const stored = writes.length > 0 ? jsonStorage.write(ROW, writes) : jsonStorage.remove(ROW);
  await stored.catch(error => log.warn('Open writes could not be stored', error));
}

export const openWrite = (write: OpenWrite) => keep(({ key }) => key !== write.key, write);
export const closeWrite = (write: OpenWrite) => keep(({ key }) => key !== write.key);

onSignOut(memberId => void keep(write => write.memberId !== memberId));

/** 0.1.0 kept a row for each, with the request's digest as its name and nothing but the key in it. */
async function takeOverReleasedRows(memberId: string): Promise<void> {
  for (const row of await jsonStorage.keysUnder(RELEASED_ROWS)) {
    const key = await jsonStorage.read<string>(row);
    const unknowns = { route: '', target: '', sentAt: serverNow().getTime(), wasOffline: true };
    if (key) await openWrite({ ...unknowns, key, memberId, request: row.slice(RELEASED_ROWS.length) });
    await jsonStorage.remove(row);
  }
}

/** After the session has been restored. */
export async function restoreOpenWrites(): Promise<void> {
  openWrites.setState({ writes: (await jsonStorage.read<OpenWrite[]>(ROW)) ?? [] });
  const { memberId, expiredMemberId } = session.getState();
  const owner = memberId ?? expiredMemberId;
  if (owner) await takeOverReleasedRows(owner).catch(error => log.warn('Earlier open writes could not be read', error));
}

/** The signed-in member's, of which no call is waiting to hear. */
export const unattendedWrites = () =>
  openWrites.getState().writes.filter(({ memberId, key }) => memberId === session.getState().memberId && !keysInHand.has(key));

/** Asks the API, after which the write can no longer happen if it has not. It rejects with an ApiError. */
export function fateOf({ key, route }: OpenWrite, isUnattended = false): Promise<Fate> {
  return callApi(systemApi.settle, { params: { key } }, { isUnattended }).catch((error: unknown) => {
    // A deletion ends the session that would ask about it.
    if (route === profileApi.requestDeletion.path && asApiError(error).code === 'sign_in_required') return { outcome: 'done' };
    throw error;
  });
}

/** Finds out about each unattended write and tells `onLateAnswer`. Gives those that were done, or rejects while the API is silent. */
export async function settleWrites(isUnattended = false): Promise<OpenWrite[]> {
  const done: OpenWrite[] = [];
  for (const write of unattendedWrites()) {
    const isForgotten = serverNow().getTime() - write.sentAt > KEY_LIFE_DAYS * DAY_MS;
    const fate = isForgotten ? null : await fateOf(write, isUnattended);
    if (fate?.outcome === 'done') done.push(write);
    const isTakenOver = keysInHand.has(write.key) || !openWrites.getState().writes.includes(write);
    if (isTakenOver) continue;
    void closeWrite(write);
    if (fate && !(write.wasOffline && fate.outcome === 'dropped')) events.emit('late', write, fate);
  }
  return done;
}

export function onLateAnswer(listener: (write: OpenWrite, fate: Fate) => void): () => void {
  events.on('late', listener);
  return () => void events.off('late', listener);
}
