import multipart from '@fastify/multipart';
import type { FastifyError, FastifyInstance, FastifyRequest } from 'fastify';
import { MAX_IMAGE_BYTES } from '../../../domain/api/media';

const LIMITS = { fileSize: MAX_IMAGE_BYTES, files: 1, fields: 20, fieldSize: 2_000 };

/** Reads a multipart body with one image. The parser's errors carry no status, so a broken form would pass for a fault of ours. */
export async function acceptImageForms(scope: FastifyInstance): Promise<void> {
  const beingRead = new WeakSet<FastifyRequest>();
  scope.addHook('preValidation', async request => void beingRead.add(request));
  await scope.register(multipart, { attachFieldsToBody: 'keyValues', limits: LIMITS });
  scope.addHook('preValidation', async request => void beingRead.delete(request));
  scope.setErrorHandler((error: FastifyError, request) => {
    if (beingRead.has(request)) error.statusCode ??= 400;
    throw error;
  });
}
