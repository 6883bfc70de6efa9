import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { imageTooLarge } from '../media/images';
import { isOutOfSpace } from '../diskSpace';
import { notFound, refusal, Refusal } from '../refusals/Refusal';
import { languageOf } from './language';
import { refusalOfIssue } from './schemaIssues';

export const MAX_BODY_BYTES = 256 * 1024;
const RETRY_SECONDS = 5;

function refusalFor(error: FastifyError, request: FastifyRequest): Refusal | null {
  if (error instanceof Refusal) return error;
  if (isOutOfSpace(error)) return refusal(503, 'disk_full').causedBy(error);
  const { code, statusCode = 500, message, validationContext } = error;
  if (hasZodFastifySchemaValidationErrors(error) && error.validation[0])
    return refusalOfIssue(error.validation[0], request, validationContext);
  if (code === 'FST_REQ_FILE_TOO_LARGE') return imageTooLarge();
  if (code === 'FST_ERR_CTP_BODY_TOO_LARGE') return refusal(413, 'body_too_large', MAX_BODY_BYTES / 1024);
  return statusCode >= 500 ? null : refusal(statusCode, 'bad_request').with({ detail: message });
}

function sendRefusal({ status, code, reasons, details }: Refusal, request: FastifyRequest, reply: FastifyReply) {
  if (status === 429 || status === 503) reply.header('retry-after', details.retryAfterSeconds ?? RETRY_SECONDS);
  return reply.status(status).send({ ...details, code, reason: reasons[languageOf(request)] });
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const refused = refusalFor(error, request);
  if (!refused || refused.cause) request.log.error({ err: error }, 'request failed');
  return sendRefusal(refused ?? refusal(503, 'unavailable'), request, reply);
}

export function setUpErrors(app: FastifyInstance): void {
  app.setErrorHandler(answerError);
  app.setNotFoundHandler((request, reply) => sendRefusal(notFound(), request, reply));
}
