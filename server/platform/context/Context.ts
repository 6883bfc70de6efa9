import type { Logger } from 'pino';
import { dateIn } from '../../../domain/common/time';
import type { Database } from '../database/Database';
import type { CodeDelivery } from '../delivery/codeDelivery';
import type { MediaStore } from '../media/MediaStore';
import type { ReceiptReader } from '../reading/ReceiptReader';
import type { JobQueue } from './JobQueue';
import type { Programme } from './programme';
import type { Vitals } from './Vitals';

/** Everything outside itself that a route or a job may use. */
export interface Context {
  db: Database;
  media: MediaStore;
  jobs: JobQueue;
  reader: ReceiptReader;
  codes: CodeDelivery;
  /** Where sign-in may return to, besides the phone app and this server's own web app. */
  extraRedirectUris: string[];
  programme: Programme;
  log: Logger;
  vitals: Vitals;
  now(): Date;
}

/** The date in the programme's zone. */
export const todayOf = (ctx: Context) => dateIn(ctx.now(), ctx.programme.timeZone);
