import type { Logger } from 'pino';
import type { TimeZone } from '../../../domain/common/time';
import type { Database } from '../database/Database';
import type { CodeDelivery } from '../delivery/codeDelivery';
import type { MediaStore } from '../media/MediaStore';
import type { ReceiptReader } from '../reading/ReceiptReader';
import type { JobQueue } from './JobQueue';

export interface Programme {
  /** Decides the day for the daily claim limit, point expiry and the nightly run. */
  timeZone: TimeZone;
  /** A receipt above this always goes to staff. */
  reviewCeilingIdr: number;
  isDemo: boolean;
}

/** Everything outside itself that a route or a job may use. */
export interface Context {
  db: Database;
  media: MediaStore;
  jobs: JobQueue;
  reader: ReceiptReader;
  codes: CodeDelivery;
  programme: Programme;
  log: Logger;
  now(): Date;
}
