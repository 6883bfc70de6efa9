import type { FastifyReply, FastifyRequest } from 'fastify';
import { refusal } from '../refusals/Refusal';

export const MAX_REQUESTS_UNDER_WAY = 2_000;
/** Each is held in memory while it arrives. */
export const MAX_UPLOADS_UNDER_WAY = 200;

/** A hook that refuses at once while that many requests are under way, instead of queueing without bound. */
export function limitUnderWay(max: number) {
  let underWay = 0;
  return async (_request: FastifyRequest, reply: FastifyReply) => {
    if (underWay >= max) throw refusal(503, 'busy');
    // A client that has already left raises no further `close`.
    if (reply.raw.destroyed) return;
    underWay++;
    reply.raw.once('close', () => underWay--);
  };
}
