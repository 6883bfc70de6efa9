import type { ClaimToCheck, Verdict } from '../../../domain/claims/reading';

/** The server's view of receipt reading, which happens off the event loop. */
export interface ReceiptReader {
  /** How many photos can be read at once. */
  readonly capacity: number;
  /** A file that is no readable image resolves as `unreadable`. Rejects only when the reader itself crashed or timed out. */
  check(photo: Buffer, claim: ClaimToCheck): Promise<Verdict>;
  close(): Promise<void>;
}
