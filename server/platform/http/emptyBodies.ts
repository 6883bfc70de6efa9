import type { FastifyRequest } from 'fastify';

export const hasBody = ({ raw: { headers } }: FastifyRequest) =>
  !!headers['transfer-encoding'] || Number(headers['content-length'] ?? 0) !== 0;

/** A hook for clients that name a content type on every POST, as axios does, even when they send nothing to parse. */
export async function ignoreTypeOfEmptyBody(request: FastifyRequest): Promise<void> {
  if (!hasBody(request)) delete request.raw.headers['content-type'];
}
