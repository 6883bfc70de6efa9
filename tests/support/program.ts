import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { packagePath } from '../../server/platform/paths';
import { WASM_FLAGS } from './wasmFlags';

const PROGRAM = packagePath('dist/cli.cjs');

/** The developer's own settings, in the environment or in `.env`, must not reach the program under test. */
const isolated = (env: Record<string, string>) => ({
  cwd: tmpdir(),
  env: { PATH: process.env.PATH, ...env } as unknown as NodeJS.ProcessEnv,
});

export function scratchFolder(): { path: string; remove(): void } {
  const path = mkdtempSync(join(tmpdir(), 'mall-loyalty-'));
  return { path, remove: () => rmSync(path, { recursive: true, force: true }) };
}

export async function until<Value>(look: () => Value | Promise<Value>, what: string, timeoutMs = 60_000): Promise<NonNullable<Value>> {
  for (const deadline = Date.now() + timeoutMs; Date.now() < deadline;) {
    const value = await look();
    if (value) return value;
    await new Promise(resolve => setTimeout(resolve, 50));
  }
  throw new Error(`Gave up waiting for ${what}`);
}

/** Runs a command of the built program to its end. */
export function runProgram(args: string[], env: Record<string, string> = {}, onStart?: (child: ChildProcess) => void) {
  return new Promise<{ status: number | null; stdout: string; stderr: string }>(resolve => {
    const child = execFile(process.execPath, [...WASM_FLAGS, PROGRAM, ...args], isolated(env), (_error, stdout, stderr) =>
      resolve({ status: child.exitCode, stdout, stderr })
    );
    onStart?.(child);
  });
}

/** `serve`, `stand-in` or `worker` of the built program, in a process of its own. */
export class RunningProgram {
  /** All that it has printed and logged. */
  output = '';
  /** Empty for a worker. */
  url = '';
  private readonly exited: Promise<unknown[]>;

  private constructor(readonly child: ChildProcess) {
    this.exited = once(child, 'exit');
    for (const stream of [child.stdout!, child.stderr!]) stream.setEncoding('utf8').on('data', (text: string) => (this.output += text));
  }

  /** Listens on a free port, unless the arguments or settings name one. */
  static async start(args: string[], env: Record<string, string> = {}, program = PROGRAM): Promise<RunningProgram> {
    const running = new RunningProgram(spawn(process.execPath, [...WASM_FLAGS, program, ...args], isolated({ PORT: '0', ...env })));
    const ready = await until(
      () => {
        if ((running.child.exitCode ?? running.child.signalCode) !== null) throw new Error(`${args.join(' ')} ended:\n${running.output}`);
        return /is running(?: at (\S+))?\n/.exec(running.output);
      },
      `${args.join(' ')} to start`,
      120_000
    );
    running.url = ready[1] ?? '';
    return running;
  }

  /** Resolves with the exit status. */
  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<unknown> {
    this.child.kill(signal);
    return (await this.exited)[0];
  }
}
