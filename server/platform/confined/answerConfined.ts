import { Worker } from 'node:worker_threads';
import type { Confinement } from './runConfined';

// On a thread of its own, since the work may never yield. So it also ends a process whose parent has died.
const WATCH = `
  const { ms, megabytes } = require('node:worker_threads').workerData;
  const end = () => process.kill(process.pid, 'SIGKILL');
  setTimeout(end, ms);
  setInterval(() => process.memoryUsage.rss() > megabytes * 2 ** 20 && end(), 10);`;

/** The other side of `runConfined`. */
export function answerConfined<Request>(work: (request: Request) => object | Promise<object>): void {
  const limits = JSON.parse(process.argv[2] ?? '') as Confinement;
  const watch = new Worker(WATCH, { eval: true, workerData: limits });
  const isWatched = new Promise(resolve => watch.once('online', resolve));
  process.once('message', async (request: Request) => {
    await isWatched;
    process.send?.(await work(request), () => process.exit(0));
  });
}
