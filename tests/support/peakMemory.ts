import { readFileSync, writeFileSync } from 'node:fs';
import type { RunningProgram } from './program';

/** The most that the program's own process holds during `work`, in MB, by Linux's count. It is killed on passing `capMb`. */
export async function peakMemoryMb({ child }: RunningProgram, capMb: number, work: () => Promise<unknown>): Promise<number> {
  const peakMb = () => Number(/VmHWM:\s*(\d+)/.exec(readFileSync(`/proc/${child.pid}/status`, 'utf8'))?.[1]) / 1024;
  writeFileSync(`/proc/${child.pid}/clear_refs`, '5');
  let watch: NodeJS.Timeout | undefined;
  const overCap = new Promise<number>(resolve => {
    watch = setInterval(() => {
      const reached = peakMb();
      if (reached <= capMb) return;
      child.kill('SIGKILL');
      resolve(reached);
    }, 50);
  });
  return Promise.race([overCap, work().then(peakMb)]).finally(() => clearInterval(watch));
}
