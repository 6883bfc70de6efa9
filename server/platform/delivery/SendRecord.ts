import { MINUTE_MS } from '../../../domain/common/time';

const FAILURES_IN_A_ROW = 3;
/** Or a node that gets no requests while it is unhealthy would stay so. */
const FAILING_FOR_MS = 15 * MINUTE_MS;

/** A mail server that knows no such mailbox or domain is working. */
const isUnknownMailbox = (error: unknown) => /^[45]5\d[ -][45]\.1\.([123]|10)\b/.test((error as { response?: string }).response ?? '');

/** How one channel's sending has gone in this process. */
export class SendRecord {
  sent = 0;
  failed = 0;
  private inARow = 0;
  private lastFailedAt = 0;

  constructor(readonly channel: string) {}

  get isFailing(): boolean {
    return this.inARow >= FAILURES_IN_A_ROW && performance.now() - this.lastFailedAt < FAILING_FOR_MS;
  }

  async note(sending: Promise<void>): Promise<void> {
    try {
      await sending;
    } catch (error) {
      this.failed++;
      if (!isUnknownMailbox(error)) [this.inARow, this.lastFailedAt] = [this.inARow + 1, performance.now()];
      throw error;
    }
    this.sent++;
    this.inARow = 0;
  }
}
