import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/common/time';
import type { Database } from '../database/Database';
import { OperatorError } from '../OperatorError';
import { type ClockRecord, clockRecord } from './tables';

export const TEND_INTERVAL_MS = 10_000;
/** Long enough for a time service to put a clock right, and for any other node to record its own time. */
export const SETTLING_MS = 15_000;
/** What nodes may differ by, and a running clock may step by. */
const DRIFT_MS = 2 * MINUTE_MS;
/** A stop that is believed at once. */
const RESTART_MS = HOUR_MS;
const LONGEST_STOP_MS = 45 * DAY_MS;
/** A step of up to a day, as after a machine's sleep, is followed once it has lasted this long. */
const LASTING_MS = 10 * MINUTE_MS;
/** For this long a gap that was believed may turn out to have been a wrong clock. */
const UNDOABLE_MS = 7 * DAY_MS;

export interface TimeSource {
  /** The machine's clock, which anyone may set. */
  wall(): number;
  /** Counts from anywhere, and never jumps. */
  elapsed(): number;
  wait(ms: number): Promise<void>;
}

const MACHINE: TimeSource = { wall: () => Date.now(), elapsed: () => performance.now(), wait: ms => sleep(ms) };

/** The gap that was believed, unless it was long enough before `at` to be trusted. */
function openLeap({ leaptFrom, leaptTo }: ClockRecord, at: Date): { from: number; ms: number } | null {
  return leaptFrom && leaptTo && +at - +leaptTo < UNDOABLE_MS ? { from: +leaptFrom, ms: +leaptTo - +leaptFrom } : null;
}

const isBackFromLeap = (record: ClockRecord, time: number) =>
  time >= (openLeap(record, record.seenAt)?.from ?? Infinity) && time < +record.seenAt;

const readRecord = async (db: Database): Promise<ClockRecord | undefined> => (await db.select().from(clockRecord))[0];

/** How much of the time up to `now` may yet turn out not to have passed. */
export async function unprovenMs(db: Database, now: Date): Promise<number> {
  const record = await readRecord(db);
  return (record && openLeap(record, now)?.ms) ?? 0;
}

const notBelieved = (time: number, { seenAt }: ClockRecord) =>
  new OperatorError(
    `This machine's clock says ${new Date(time).toISOString()}, but the data was last used at ${seenAt.toISOString()}. ` +
      'A wrong clock would expire points, so nothing was changed.\n' +
      'Put the clock right. If it is right, run `mall-loyalty clock accept`.'
  );

/**
 * The machine's clock, for as long as it can be believed. While it has jumped, the time is counted on from the last that was believed.
 * The database remembers that time from one start to the next.
 */
export class SteadyClock {
  private offset: number;
  private doubtedSince?: number;
  private toRewindFrom?: Date;

  /** `onRewind` runs after the time has been put back, before that is recorded. */
  constructor(
    private readonly db: Database,
    private readonly log: Logger,
    private readonly onRewind: (believed: Date) => Promise<void>,
    private readonly source = MACHINE
  ) {
    this.offset = source.wall() - source.elapsed();
  }

  readonly now = (): Date => {
    const [wall, elapsed] = [this.source.wall(), this.source.elapsed()];
    if (Math.abs(wall - elapsed - this.offset) <= DRIFT_MS) this.offset = wall - elapsed;
    return new Date(Math.round(elapsed + this.offset));
  };

  /** How far the machine's clock is ahead of the time that is kept. Zero while it is believed. */
  get jumpMs(): number {
    const jumpMs = this.source.wall() - +this.now();
    return Math.abs(jumpMs) > DRIFT_MS ? jumpMs : 0;
  }

  /** Before anything is dated. Refuses a time that the last one recorded makes unlikely. */
  async start(settlingMs: number): Promise<void> {
    const record = await readRecord(this.db);
    const time = this.source.wall();
    if (!record || Math.abs(time - +record.seenAt) <= RESTART_MS || isBackFromLeap(record, time)) return this.follow(record);

    this.requirePlausible(record);
    if (settlingMs > 0) this.log.warn({ lastUsedAt: record.seenAt }, `giving the clock ${settlingMs / 1_000} seconds to be put right`);
    await this.source.wait(settlingMs);
    const latest = (await readRecord(this.db)) ?? record;
    const isKeptElsewhere = +latest.seenAt !== +record.seenAt;
    if (isKeptElsewhere && Math.abs(this.source.wall() - +latest.seenAt) > RESTART_MS) throw notBelieved(this.source.wall(), latest);
    this.requirePlausible(latest);
    return this.follow(latest);
  }

  /** The operator's word that the machine's clock is right. Running servers whose clocks agree then follow. */
  async accept(): Promise<void> {
    await this.follow(await readRecord(this.db));
  }

  /** Records the time, or decides on a jump. */
  async tend(): Promise<void> {
    const { jumpMs } = this;
    if (jumpMs === 0) {
      if (this.doubtedSince !== undefined) this.log.warn("the machine's clock is right again");
      await this.finishRewind();
      return this.write();
    }
    if (this.doubtedSince === undefined) {
      this.log.error({ jumpMs, keptTime: this.now() }, "the machine's clock has jumped, and the server keeps its own time");
    }
    this.doubtedSince ??= this.source.elapsed();
    const [record, time] = [await readRecord(this.db), this.source.wall()];
    const hasLasted = Math.abs(jumpMs) <= DAY_MS && this.source.elapsed() - this.doubtedSince >= LASTING_MS;
    const isVouchedFor = record && Math.abs(time - +record.seenAt) <= DRIFT_MS;
    if (hasLasted || isVouchedFor || (record && isBackFromLeap(record, time))) return this.follow(record);
    await this.db.update(clockRecord).set({ isDoubted: true });
  }

  private requirePlausible(record: ClockRecord): void {
    const time = this.source.wall();
    const gapMs = time - +record.seenAt;
    if (gapMs < -DAY_MS || gapMs > (record.isDoubted ? DAY_MS : LONGEST_STOP_MS)) throw notBelieved(time, record);
  }

  private async follow(record: ClockRecord | undefined): Promise<void> {
    this.offset = this.source.wall() - this.source.elapsed();
    const [from, to] = [record?.seenAt ?? this.now(), this.now()];
    if (+to - +from > RESTART_MS) {
      this.log.info({ from, to }, 'catching up with the clock');
      const followsLongerLeap = ((record && openLeap(record, to)?.ms) ?? 0) > +to - +from;
      return this.write(followsLongerLeap ? undefined : { leaptFrom: from, leaptTo: to });
    }
    if (+from - +to <= DRIFT_MS) return this.write();
    this.log.warn({ from, to }, 'the clock was put back, so what it had dated ahead is undone');
    this.toRewindFrom = from;
    await this.finishRewind();
  }

  /** One that fails is tried again, and until then the record stays ahead, so that the next start would try too. */
  private async finishRewind(): Promise<void> {
    if (!this.toRewindFrom) return;
    await this.onRewind(this.toRewindFrom);
    this.toRewindFrom = undefined;
    await this.write({ leaptFrom: null, leaptTo: null });
  }

  private async write(leap?: Pick<ClockRecord, 'leaptFrom' | 'leaptTo'>): Promise<void> {
    this.doubtedSince = undefined;
    const set = { seenAt: this.now(), isDoubted: false, ...leap };
    await this.db.insert(clockRecord).values(set).onConflictDoUpdate({ target: clockRecord.isTheRow, set });
  }
}
