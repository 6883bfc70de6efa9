import { hash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Route } from '../../../domain/api/endpoint';

/** Sparing the bytes of a shorter answer, such as the points card's, would save a packet at most. */
const LEAST_LENGTH = 2_000;
/** A fast one, since it runs on the event loop. */
const GZIP_LEVEL = 3;
const TAKES_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;

/**
 * Spares the bytes of a long JSON answer to a GET: none if the caller has it already, and otherwise gzipped. The tag is a hash of the
 * answer that this caller would get now, so a 304 can't stand for another account's, or another language's.
 */
export function spareBytes(route: Route, { headers }: FastifyRequest, reply: FastifyReply, payload: unknown): unknown {
  if (reply.statusCode !== 200 || typeof payload !== 'string' || payload.length < LEAST_LENGTH) return payload;
  const tag = `"${hash('sha256', payload, 'base64url').slice(0, 22)}"`;
  reply.header('etag', `W/${tag}`);
  if (headers['if-none-match']?.includes(tag)) {
    reply.status(304).removeHeader('content-type');
    return '';
  }
  // The length of what is compressed can give away a secret that stands beside text of an attacker's choosing.
  if (route.holdsSecrets) return payload;
  reply.header('vary', 'accept-encoding');
  if (!TAKES_GZIP.test(headers['accept-encoding'] ?? '')) return payload;
  reply.header('content-encoding', 'gzip');
  return gzipSync(payload, { level: GZIP_LEVEL });
}
