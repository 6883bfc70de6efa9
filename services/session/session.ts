import EventEmitter from 'eventemitter3';
import { createStore } from 'zustand/vanilla';
import { secretStorage } from '../../repositories/secretStorage';
import { log } from '../../utils/log';

export interface Session {
  token: string | null;
  memberId: string | null;
  /** The member whose token the server stopped accepting. Their unsent work waits for them to sign in again. */
  expiredMemberId: string | null;
}

const KEY = 'session';
const GUEST: Session = { token: null, memberId: null, expiredMemberId: null };

export const session = createStore<Session>(() => GUEST);

const events = new EventEmitter<{ signOut: [memberId: string] }>();

session.subscribe((now, before) => {
  const owner = before.memberId ?? before.expiredMemberId;
  if (owner && owner !== (now.memberId ?? now.expiredMemberId)) events.emit('signOut', owner);
});

/** Calls back when a member signs out or another takes their place, but not when their token merely expires. */
export function onSignOut(listener: (memberId: string) => void): () => void {
  events.on('signOut', listener);
  return () => events.off('signOut', listener);
}

async function readSession(): Promise<void> {
  try {
    const stored = await secretStorage.read(KEY);
    session.setState(stored ? (JSON.parse(stored) as Session) : GUEST);
  } catch (error) {
    log.warn('The session could not be read', error);
  }
}

export function restoreSession(): Promise<void> {
  secretStorage.watch(KEY, readSession);
  return readSession();
}

async function change(next: Session): Promise<void> {
  session.setState(next);
  const stored = next === GUEST ? secretStorage.remove(KEY) : secretStorage.write(KEY, JSON.stringify(next));
  await stored.catch(error => log.warn('The session could not be stored', error));
}

export const startSession = (token: string, memberId: string) => change({ token, memberId, expiredMemberId: null });

export const endSession = () => change(GUEST);

/** A late refusal of an earlier token leaves the current session alone. */
export function expireSession(refusedToken: string): void {
  const { token, memberId } = session.getState();
  if (token === refusedToken) void change({ ...GUEST, expiredMemberId: memberId });
}
