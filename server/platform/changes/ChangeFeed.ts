import { EventEmitter } from 'node:events';
import type { Logger } from 'pino';
import type { Database } from '../database/Database';
import { changesSince } from './changeLog';

const LOOK_MS = 500;
const URGENT_LOOK_MS = 40;
/** A crowd is woken over this time at most, since each of them then fetches what is new. */
const CROWD_MS = 10_000;
const TURN_MS = 5;

export interface Listener {
  keys: string[];
  /** Somebody is watching a spinner. */
  isUrgent?: boolean;
  hear(key: string): void;
  /** Changes may have been missed. */
  loseTrack(): void;
}

/** Reads the change log with one query for all of a node's listeners, and with none while it has none. */
export class ChangeFeed {
  /** Each listener has heard all that was committed between its arrival and this. */
  cursor?: string;
  private readonly byKey = new EventEmitter().setMaxListeners(0);
  private readonly listeners = new Set<Listener>();
  private urgent = 0;
  private hasFailed = false;
  private nextTurnAt = 0;
  private started?: Promise<void>;
  private running?: Promise<void>;
  private pause?: { end(): void };

  constructor(
    private readonly db: Database,
    private readonly log: Logger
  ) {}

  /** Once this has resolved, nothing that is committed escapes the listener. It gives the function that ends this. */
  async listen(listener: Listener): Promise<() => void> {
    const { keys, isUrgent, hear } = listener;
    const stop = () => {
      this.listeners.delete(listener);
      if (isUrgent) this.urgent--;
      for (const key of keys) this.byKey.off(key, hear);
      if (this.listeners.size === 0) this.pause?.end();
    };
    this.listeners.add(listener);
    if (isUrgent && this.urgent++ === 0) this.pause?.end();
    for (const key of keys) this.byKey.on(key, hear);
    try {
      await (this.started ??= this.start());
    } catch (error) {
      this.started = undefined;
      stop();
      throw error;
    }
    return stop;
  }

  /** How long the next of a crowd should wait before it is woken. No time at all for someone alone. */
  takeTurn(): number {
    const now = performance.now();
    const waitMs = Math.min(Math.max(0, this.nextTurnAt - now), CROWD_MS);
    this.nextTurnAt = now + waitMs + Math.min(TURN_MS, CROWD_MS / this.listeners.size);
    return waitMs;
  }

  /** After the last listener has left, waits for the query under way. */
  async close(): Promise<void> {
    await this.running;
  }

  private async start(): Promise<void> {
    this.cursor = (await changesSince(this.db)).cursor;
    this.hasFailed = false;
    this.running = this.run();
  }

  private async run(): Promise<void> {
    while (this.listeners.size > 0) {
      await new Promise<void>(resolve => {
        const timer = setTimeout(resolve, this.urgent > 0 && !this.hasFailed ? URGENT_LOOK_MS : LOOK_MS);
        this.pause = { end: () => resolve(clearTimeout(timer)) };
      });
      if (this.listeners.size > 0) await this.look();
    }
    this.started = undefined;
  }

  private async look(): Promise<void> {
    try {
      const { keys, isComplete, cursor } = await changesSince(this.db, this.cursor);
      this.cursor = cursor;
      for (const key of keys) this.byKey.emit(key, key);
      // A database that crashed may use a transaction's number again.
      if (!isComplete || this.hasFailed) for (const listener of this.listeners) listener.loseTrack();
      this.hasFailed = false;
    } catch (err) {
      if (!this.hasFailed) this.log.warn({ err }, 'changes cannot be read');
      this.hasFailed = true;
    }
  }
}
