import type { Socket } from 'node:net';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { networkOf } from './network';
import { Places, type Room } from './Places';
import { busy, RequestUnderWay } from './RequestUnderWay';

const KB = 1024;
export const MAX_REQUESTS = 2_000;
export const MAX_UPLOADS = 400;
export const MAX_HELD = 3_000;
/** A few devices, and a day's claims that went up at once. */
export const MAX_HELD_BY_MEMBER = 16;
const HELD_WEIGHT = 16 * KB;
const MAX_PIPELINED = 10;

export type Rooms = Record<'connections' | 'requests' | 'uploads' | 'held', Room>;

/** With all of them full, the process stays under 1 GB, which `npm run bench -- memory` checks. */
const ROOMS: Rooms = {
  connections: { capacity: 3_000, leastWeight: 1, patienceMs: 0 },
  requests: { capacity: MAX_REQUESTS * 20 * KB, leastWeight: 20 * KB, patienceMs: 0 },
  // An honest photo takes its time on one bar of signal.
  uploads: { capacity: MAX_UPLOADS * 192 * KB, leastWeight: 192 * KB, patienceMs: 10_000 },
  held: { capacity: MAX_HELD * HELD_WEIGHT, leastWeight: HELD_WEIGHT, patienceMs: Infinity },
};

/** A whole mall may be one network, and a proxy is. */
const NETWORK_SHARE = 0.9;
const MEMBER_SHARE = 0.25;

export interface Capacity {
  /** Once its caller is known, a request counts as theirs and no longer as its network's. An upload moves to places of its own. */
  assign(request: FastifyRequest, memberId: string, isUpload: boolean): void;
  startHandling(request: FastifyRequest): void;
  /** While a member's request waits for a change, it has a place of that kind alone. False when there is none for it. */
  hold(request: FastifyRequest, endWait: () => void): boolean;
}

interface Connection {
  open: Set<RequestUnderWay>;
  /** It takes a place, except while a held request, which has one of its own, stands for it. */
  reseat(): void;
}

function limitConnections(app: FastifyInstance, room: Room): WeakMap<object, Connection> {
  const connections = new Places(room);
  const bySocket = new WeakMap<object, Connection>();
  app.server.on('connection', (socket: Socket) => {
    const open = new Set<RequestUnderWay>();
    const connection = { isStalled: () => open.size === 0, evict: () => void socket.destroy() };
    const holder = { name: networkOf(socket.remoteAddress ?? ''), share: 1 };
    function reseat(): void {
      if (socket.destroyed || [...open].some(request => request.isHeld())) connections.release(connection);
      else if (!connections.hold(connection, holder)) socket.destroy();
    }
    bySocket.set(socket, { open, reseat });
    socket.once('close', () => {
      connections.release(connection);
      // An answer that waits behind another on its connection is never closed itself.
      for (const request of open) request.close();
    });
    reseat();
  });
  return bySocket;
}

/** Bounds the connections, requests and bytes that a node holds. What finds no room is refused at once, instead of queueing without bound. */
export function limitCapacity(app: FastifyInstance, rooms = ROOMS): Capacity {
  const [requests, uploads, held] = [new Places(rooms.requests), new Places(rooms.uploads), new Places(rooms.held)];
  const connections = limitConnections(app, rooms.connections);
  const underWay = new WeakMap<FastifyRequest, RequestUnderWay>();

  app.addHook('onRequest', async (request, reply) => {
    const { socket } = request.raw;
    const open = connections.get(socket)?.open;
    if (open?.size === MAX_PIPELINED) socket.destroy();
    if (socket.destroyed) throw busy();
    const entered = new RequestUnderWay(request, reply);
    underWay.set(request, entered);
    open?.add(entered);
    reply.raw.once('close', () => {
      open?.delete(entered);
      entered.close();
    });
    entered.sitIn(requests, { name: networkOf(request.ip), share: NETWORK_SHARE });
  });
  app.addHook('onSend', (request, _reply, payload, done) => {
    underWay.get(request)?.answer(payload);
    done();
  });

  return {
    assign: (request, name, isUpload) => underWay.get(request)?.sitIn(isUpload ? uploads : requests, { name, share: MEMBER_SHARE }),
    startHandling: request => underWay.get(request)?.startHandling(),
    hold(request, endWait) {
      const connection = connections.get(request.raw.socket);
      const share = (MAX_HELD_BY_MEMBER * rooms.held.leastWeight) / rooms.held.capacity;
      const end = () => {
        connection?.reseat();
        endWait();
      };
      const isHeld = underWay.get(request)?.waitIn(held, share, end) ?? false;
      connection?.reseat();
      return isHeld;
    },
  };
}
