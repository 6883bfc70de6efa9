import { fork } from 'node:child_process';
import { packagePath } from '../paths';

export interface Confinement {
  ms: number;
  megabytes: number;
}

/** Its own watch ends it first, unless it hangs before that is set. */
const GRACE_MS = 5_000;
/** Of a process that its input has brought down. Any other signal came from outside. */
const BROUGHT_DOWN = ['SIGKILL', 'SIGABRT', 'SIGSEGV'];

/**
 * Has one of `server/commands/entries` answer one request in a process of its own, for a parser that a small file can keep busy or make huge.
 * Resolves once the process is gone: with null if it passed its limits.
 */
export function runConfined<Answer>(entry: string, request: object, limits: Confinement): Promise<Answer | null> {
  const child = fork(packagePath(`dist/${entry}.cjs`), [JSON.stringify(limits)], {
    serialization: 'advanced',
    execArgv: [],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    timeout: limits.ms + GRACE_MS,
    killSignal: 'SIGKILL',
  });
  return new Promise((resolve, reject) => {
    let answer: Answer | null = null;
    child.on('error', reject).on('message', message => (answer = message as Answer));
    child.on('close', (code, signal) => {
      if (answer !== null || BROUGHT_DOWN.includes(signal ?? '')) resolve(answer);
      else reject(new Error(`The ${entry} process exited (${signal ?? code}).`));
    });
    // A failure to send is reported by its end.
    child.send(request, () => undefined);
  });
}
