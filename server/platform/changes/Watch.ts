import type { Database } from '../database/Database';
import type { ChangeFeed, Listener } from './ChangeFeed';
import { changesSince } from './changeLog';

export interface Interest extends Pick<Listener, 'keys' | 'isUrgent'> {
  /** For how long `next` may wait, in all. */
  seconds: number;
  /** A change of this key wakes no sooner than this after the watch began, which bounds what a busy key costs. */
  gapMsOf?(key: string): number;
  /**
   * Whether this key may change for thousands at once, who are then woken in turn. Their callers are not looked up again,
   * so `keys` must hold the one that tells of a change in the caller's access.
   */
  isCrowded?(key: string): boolean;
}

/** The request that a watch serves. */
export interface Waiter {
  /** Frees its place for the time of the sleep. False when it cannot be held. */
  doze(): boolean;
  /** Rejects when it may no longer be told anything. */
  confirm(): Promise<unknown>;
}

/** One request's wait for changes. */
export class Watch {
  /** All changes up to this have been given by `catchUp` and `next`. */
  cursor = '';
  private readonly heard = new Set<string>();
  private hasLostTrack = false;
  private readonly startedAt = performance.now();
  private endsAt: number;
  private dueAt = Infinity;
  private feedCursor?: string;
  private sleeper?: { timer: NodeJS.Timeout; wake(): void };

  constructor(
    private readonly db: Database,
    private readonly feed: ChangeFeed,
    private readonly interest: Interest,
    private readonly waiter: Waiter
  ) {
    this.endsAt = this.startedAt + interest.seconds * 1_000;
  }

  /** Nothing that is committed during the work is missed. */
  async during<Result>(work: (watch: Watch) => Promise<Result>): Promise<Result> {
    const { keys, isUrgent, isCrowded, seconds } = this.interest;
    if (seconds === 0) return work(this);
    const stop = await this.feed.listen({
      keys,
      isUrgent,
      hear: key => this.hear(key, isCrowded?.(key) && !this.heard.has(key) ? this.feed.takeTurn() : 0),
      loseTrack: () => this.loseTrack(this.feed.takeTurn()),
    });
    return work(this).finally(stop);
  }

  /** Adds what has changed between that cursor and the watch's start. */
  async catchUp(since: string | undefined): Promise<void> {
    const { keys, isComplete, cursor } = await changesSince(this.db, since, this.interest.keys);
    [this.cursor, this.feedCursor] = [cursor, this.feed.cursor];
    if (isComplete) keys.forEach(key => this.hear(key, 0));
    else this.loseTrack(0);
  }

  /** Waits for keys to change. There are none when the wait is over. */
  async next(): Promise<string[]> {
    if (this.sleepMs() > 0 && this.waiter.doze()) {
      await new Promise<void>(wake => (this.sleeper = { wake, timer: setTimeout(wake, this.sleepMs()) }));
      this.sleeper = undefined;
      if (this.feed.cursor && this.feed.cursor !== this.feedCursor) this.cursor = this.feed.cursor;
    }
    const keys = this.hasLostTrack ? this.interest.keys : [...this.heard];
    this.heard.clear();
    [this.hasLostTrack, this.dueAt] = [false, Infinity];
    const { seconds, isCrowded } = this.interest;
    if (seconds > 0 && keys.some(key => !isCrowded?.(key))) await this.waiter.confirm();
    return keys;
  }

  /** Ends the wait before its time. */
  end(): void {
    this.endsAt = 0;
    this.wakeIn(0);
  }

  private hear(key: string, turnMs: number): void {
    if (this.heard.has(key)) return;
    this.heard.add(key);
    this.wakeIn(Math.max(turnMs, this.startedAt + (this.interest.gapMsOf?.(key) ?? 0) - performance.now()));
  }

  private loseTrack(afterMs: number): void {
    this.hasLostTrack = true;
    this.wakeIn(afterMs);
  }

  private wakeIn(ms: number): void {
    this.dueAt = Math.min(this.dueAt, performance.now() + ms);
    if (!this.sleeper) return;
    clearTimeout(this.sleeper.timer);
    this.sleeper.timer = setTimeout(this.sleeper.wake, this.sleepMs());
  }

  private sleepMs(): number {
    return Math.max(0, Math.min(this.dueAt, this.endsAt) - performance.now());
  }
}
