import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ChangeFeed } from '../changes/ChangeFeed';
import { type Interest, Watch } from '../changes/Watch';
import type { Context } from '../context/Context';
import type { Capacity } from './capacity';

const CLOSE_IDLE_MS = 100;

export type Watching = <Result>(interest: Interest, work: (watch: Watch) => Promise<Result>) => Promise<Result>;

/** Lets requests wait for changes. A wait ends early when its client leaves, its place is needed, or the server stops. */
export function setUpHolding(app: FastifyInstance, { db, log }: Context, capacity: Capacity) {
  const feed = new ChangeFeed(db, log);
  const watches = new Set<Watch>();
  let closing: NodeJS.Timeout | undefined;

  app.addHook('preClose', async () => {
    // Node closes only the connections that are idle at this moment, and would wait for the others' clients to leave.
    closing = setInterval(() => app.server.closeIdleConnections(), CLOSE_IDLE_MS);
    for (const watch of watches) watch.end();
  });
  app.addHook('onClose', async () => {
    clearInterval(closing);
    await feed.close();
  });

  return (request: FastifyRequest, confirm: () => Promise<unknown>): Watching =>
    (interest, work) => {
      const watch: Watch = new Watch(db, feed, interest, { doze: () => !closing && capacity.hold(request, () => watch.end()), confirm });
      watches.add(watch);
      return watch.during(work).finally(() => watches.delete(watch));
    };
}
