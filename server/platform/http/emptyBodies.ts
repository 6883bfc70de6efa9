import type { FastifyRequest } from 'fastify';

/** A hook for clients that name a content type on every POST, as axios does, even when they send nothing to parse. */
export async function ignoreTypeOfEmptyBody({ raw: { headers } }: FastifyRequest): Promise<void> {
  if (!headers['transfer-encoding'] && Number(headers['content-length'] ?? 0) === 0) delete headers['content-type'];
}
