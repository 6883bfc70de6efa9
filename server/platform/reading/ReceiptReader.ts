import type { ClaimToCheck, Verdict } from '../../../domain/claims/reading';

/** The server's view of receipt reading, which happens off the event loop. */
export interface ReceiptReader {
  /** How many photos can be read at once. */
  readonly capacity: number;
  /** A file that is no readable image resolves as `unreadable`. Rejects only when the reader itself crashed or timed out. */
  check(photo: Buffer, claim: ClaimToCheck): Promise<Verdict>;
  close(): Promise<void>;
}

/** The most that the reader may spend on one photo. */
export const READING_TIMEOUT_SECONDS = 60;
/** A job may first wait for the reader to finish another photo. */
export const READING_JOB_SECONDS = 2 * READING_TIMEOUT_SECONDS + 30;
