import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { constants, getPriority, setPriority } from 'node:os';
import type { Verdict } from '../../../domain/claims/reading';
import type { ReaderMessage, ReaderRequest } from './readerMessages';

/** One child process that checks photos, one at a time. It starts loading its models at once. */
export class ReaderProcess {
  private readonly child: ChildProcess;
  private readonly life = new AbortController();
  private readonly ready: Promise<unknown>;
  private readonly ended: Promise<void>;

  constructor(script: string, threads: number) {
    this.child = fork(script, [String(threads)], {
      serialization: 'advanced',
      execArgv: [],
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    // The API must stay quick while every reader is busy.
    if (this.child.pid) setPriority(this.child.pid, Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
    this.ended = new Promise(resolve => {
      const end = (reason: Error) => {
        this.life.abort(reason);
        resolve();
      };
      this.child.on('error', end).on('exit', (code, signal) => end(new Error(`The receipt reader exited (${signal ?? code}).`)));
    });
    // A failed start is reported by the first check.
    this.ready = this.nextMessage().catch(() => {});
  }

  get isAlive(): boolean {
    return !this.life.signal.aborted;
  }

  async check(request: ReaderRequest, timeoutMs: number): Promise<Verdict> {
    const timer = setTimeout(() => void this.stop(`The receipt reader gave no answer in ${timeoutMs} ms.`), timeoutMs);
    try {
      await this.ready;
      this.life.signal.throwIfAborted();
      this.child.send(request);
      return (await this.nextMessage()) as Verdict;
    } finally {
      clearTimeout(timer);
    }
  }

  stop(reason: string): Promise<void> {
    this.life.abort(new Error(reason));
    this.child.kill('SIGKILL');
    return this.ended;
  }

  private async nextMessage(): Promise<ReaderMessage> {
    try {
      const [message] = await once(this.child, 'message', { signal: this.life.signal });
      return message as ReaderMessage;
    } catch (error) {
      throw this.life.signal.reason ?? error;
    }
  }
}
