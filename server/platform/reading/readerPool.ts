import { packagePath } from '../paths';
import { ReaderProcess } from './ReaderProcess';
import { READING_TIMEOUT_SECONDS, type ReceiptReader } from './ReceiptReader';

export interface ReaderPoolOptions {
  processes: number;
  /** Threads in each process. */
  threads: number;
  timeoutMs?: number;
  /** The program that each process runs. */
  script?: string;
}

const CLOSED = 'The receipt reader is closed.';

/** Reads receipts in child processes, first come first served. A process that crashes or hangs fails one check and is replaced. */
export function startReaderPool(options: ReaderPoolOptions): ReceiptReader {
  const { processes, threads, timeoutMs = READING_TIMEOUT_SECONDS * 1_000, script = packagePath('dist/reader.cjs') } = options;
  const readers = Array.from({ length: processes }, () => new ReaderProcess(script, threads));
  const freeSlots = readers.map((_, slot) => slot);
  const waiting: ((slot: number) => void)[] = [];
  let isClosed = false;

  const takeSlot = () => freeSlots.pop() ?? new Promise<number>(resolve => waiting.push(resolve));

  function releaseSlot(slot: number) {
    const next = waiting.shift();
    if (next) next(slot);
    else freeSlots.push(slot);
  }

  // Replacing on demand means that a reader which cannot start is not restarted in a loop.
  function liveReader(slot: number) {
    const reader = readers[slot];
    return reader?.isAlive ? reader : (readers[slot] = new ReaderProcess(script, threads));
  }

  return {
    capacity: processes,
    async check(photo, claim) {
      const slot = await takeSlot();
      try {
        if (isClosed) throw new Error(CLOSED);
        return await liveReader(slot).check({ photo, claim }, timeoutMs);
      } finally {
        releaseSlot(slot);
      }
    },
    async close() {
      isClosed = true;
      await Promise.all(readers.map(reader => reader.stop(CLOSED)));
    },
  };
}
