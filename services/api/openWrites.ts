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

/** A row each, since a browser's tabs share them. */
const ROWS = 'open-writes/';
const RELEASED_ROWS = 'idempotency/';

export const openWrites = createStore<{ writes: OpenWrite[] }>(() => ({ writes: [] }));

/** The keys that a call is seeing to at this moment. */
export const keysInHand = new Set<string>();

const events = new EventEmitter<{ late: [write: OpenWrite, fate: Fate] }>();

const warn = (error: unknown) => log.warn('Open writes could not be kept in storage', error);
const allBut = (key: string) => openWrites.getState().writes.filter(write => write.key !== key);

/** Their rows may outlast them for a moment. */
const closedKeys = new Set<string>();

export async function openWrite(write: OpenWrite): Promise<void> {
  openWrites.setState({ writes: [...allBut(write.key), write] });
  await jsonStorage.write(ROWS + write.key, write).catch(warn);
}

export async function closeWrite({ key }: OpenWrite): Promise<void> {
  closedKeys.add(key);
  openWrites.setState({ writes: allBut(key) });
  await jsonStorage.remove(ROWS + key).catch(warn);
}

onSignOut(memberId => openWrites.getState().writes.forEach(write => write.memberId === memberId && void closeWrite(write)));

/** Takes in those of an earlier run, or of another tab. */
export async function loadOpenWrites(): Promise<void> {
  for (const row of (await jsonStorage.keysUnder(ROWS).catch(warn)) ?? []) {
    const write = await jsonStorage.read<OpenWrite>(row);
    const { writes } = openWrites.getState();
    if (write && !closedKeys.has(write.key) && !writes.some(({ key }) => key === write.key))
      openWrites.setState({ writes: [...writes, write] });
  }
}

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
  await loadOpenWrites();
  const { memberId, expiredMemberId } = session.getState();
  const owner = memberId ?? expiredMemberId;
  if (owner) await takeOverReleasedRows(owner).catch(warn);
}

/** The signed-in member's, of which no call is waiting to hear. */
export const unattendedWrites = () =>
  openWrites.getState().writes.filter(({ memberId, key }) => memberId === session.getState().memberId && !keysInHand.has(key));

/** Asks the API, after which the write can no longer happen if it has not. It rejects with an ApiError. */
export function fateOf({ key, route, wasOffline }: OpenWrite, isUnattended = false): Promise<Fate> {
  return callApi(systemApi.settle, { params: { key } }, { isUnattended }).catch((error: unknown) => {
    // A deletion ends the session that would ask about it. Later on, so may anything else.
    const isFreshDeletion = route === profileApi.requestDeletion.path && !wasOffline && !isUnattended;
    if (isFreshDeletion && asApiError(error).code === 'sign_in_required') return { outcome: 'done' };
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
