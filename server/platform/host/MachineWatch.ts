import type { Logger } from 'pino';
import { type SteadyClock, TEND_INTERVAL_MS } from '../clock/SteadyClock';
import type { Vitals } from '../context/Vitals';
import { every } from '../every';
import { freeBytesIn, isOutOfSpace, MEGABYTE } from '../diskSpace';
import type { Storage } from '../storage/storage';

const DISK_INTERVAL_MS = 1_000;

/** Keeps an eye on the clock and the disks. */
export class MachineWatch implements Vitals {
  private free?: number;
  /** Recording the time is a regular write, and so finds a full disk on the database's own machine too. */
  private cannotRecord = false;

  constructor(
    private readonly clock: SteadyClock,
    private readonly storage: Storage,
    private readonly reserveMegabytes: number,
    private readonly log: Logger
  ) {}

  clockJumpMs = () => this.clock.jumpMs;

  freeBytes = () => this.free;

  isDiskFull = () => this.isInReserve() || this.cannotRecord || isOutOfSpace(this.storage.connection.failure?.());

  /** Returns the function that stops it. */
  start(): () => Promise<unknown> {
    const stops = [
      every(
        DISK_INTERVAL_MS,
        () => this.measureDisks(),
        err => this.log.debug({ err }, 'free space unknown')
      ),
      every(
        TEND_INTERVAL_MS,
        () => this.tendClock(),
        err => this.log.error({ err }, 'the time could not be recorded')
      ),
    ];
    return () => Promise.all(stops.map(stop => stop()));
  }

  async measureDisks(): Promise<void> {
    const sizes = (await Promise.all((this.storage.folders ?? []).map(freeBytesIn))).filter(size => size !== undefined);
    const wasInReserve = this.isInReserve();
    this.free = sizes.length > 0 ? Math.min(...sizes) : undefined;
    if (this.isInReserve() === wasInReserve) return;
    if (wasInReserve) this.log.warn({ freeBytes: this.free }, 'the disk has room again');
    else this.log.error({ freeBytes: this.free }, 'the disk is full but for DISK_RESERVE_MB, so changes are refused');
  }

  private isInReserve(): boolean {
    return this.free !== undefined && this.free < this.reserveMegabytes * MEGABYTE;
  }

  private async tendClock(): Promise<void> {
    try {
      await this.clock.tend();
      this.cannotRecord = false;
    } catch (error) {
      // The embedded database says for itself when it has room again.
      this.cannotRecord = isOutOfSpace(error) && !this.storage.connection.failure;
      throw error;
    }
  }
}
