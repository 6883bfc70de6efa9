import EventEmitter from 'eventemitter3';
import type { KnownTenant, Prefill } from '../../domain/claims/reading';
import type { ReadRequest, WorkerMessage } from './worker/messages';

/** Built apart from the app by scripts/buildReading.ts, which keeps onnxruntime out of the main bundle. */
const WORKER_URL = '/reading/worker.js';

/** The page's side of the web worker that reads receipts. Creating one starts the download of the models. */
export class ReadingWorker extends EventEmitter<{ progress: [fraction: number] }> {
  progress = 0;
  hasFailed = false;
  /** Resolves once the models have loaded or failed to. */
  readonly settled: Promise<void>;
  private readonly worker = new Worker(WORKER_URL, { type: 'module' });
  private readonly waiting = new Map<number, (prefill: Prefill | null) => void>();
  private nextId = 0;

  constructor() {
    super();
    this.settled = new Promise(resolve => {
      const receive = (message: WorkerMessage) => {
        this.receive(message);
        if (message.type === 'ready' || message.type === 'failed') resolve();
      };
      this.worker.onmessage = ({ data }: MessageEvent<WorkerMessage>) => receive(data);
      this.worker.onerror = () => receive({ type: 'failed' });
    });
  }

  read(photo: Blob, tenants: KnownTenant[]): Promise<Prefill | null> {
    return new Promise(resolve => {
      if (this.hasFailed) return resolve(null);
      const id = this.nextId++;
      this.waiting.set(id, resolve);
      this.worker.postMessage({ id, photo, tenants } satisfies ReadRequest);
    });
  }

  private receive(message: WorkerMessage): void {
    if (message.type === 'progress') {
      this.progress = message.fraction;
      this.emit('progress', message.fraction);
    } else if (message.type === 'read') {
      this.waiting.get(message.id)?.(message.prefill);
      this.waiting.delete(message.id);
    } else if (message.type === 'failed') {
      this.hasFailed = true;
      this.worker.terminate();
      this.waiting.forEach(resolve => resolve(null));
    }
  }
}
