import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors, type ZodFastifySchemaValidationError } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { imageTooLarge } from '../media/images';
import { invalidField, notFound, Refusal } from '../refusals/Refusal';
import { languageOf } from './language';

export const MAX_BODY_BYTES = 256 * 1024;
const RETRY_SECONDS = 5;

function describeIssue({ keyword, instancePath, params }: ZodFastifySchemaValidationError, part = 'request'): Refusal {
  const field = instancePath.slice(1).replaceAll('/', '.') || part;
  if (!['too_big', 'too_small', 'invalid_value'].includes(keyword)) return invalidField(field);
  const issue = { ...params, code: keyword } as z.core.$ZodRawIssue;
  return invalidField(field, { en: String(z.locales.en().localeError(issue)), id: String(z.locales.id().localeError(issue)) });
}

function refusalFor(error: FastifyError): Refusal | null {
  if (error instanceof Refusal) return error;
  const { code, statusCode = 500, message, validationContext } = error;
  if (hasZodFastifySchemaValidationErrors(error) && error.validation[0]) return describeIssue(error.validation[0], validationContext);
  if (code === 'FST_REQ_FILE_TOO_LARGE') return imageTooLarge();
  if (code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const limit = `${MAX_BODY_BYTES / 1024} kB`;
    return new Refusal(413, 'body_too_large', { en: `the request is over ${limit}`, id: `permintaan melebihi ${limit}` });
  }
  if (statusCode >= 500) return null;
  return new Refusal(statusCode, 'bad_request', { en: message, id: `permintaan tidak dapat dibaca (${message})` });
}

const unavailable = () =>
  new Refusal(503, 'unavailable', {
    en: 'the server could not complete this, please try again shortly',
    id: 'server belum dapat menyelesaikan permintaan ini, coba lagi sebentar lagi',
  });

function sendRefusal({ status, code, reasons, details }: Refusal, request: FastifyRequest, reply: FastifyReply) {
  if (status === 429 || status === 503) reply.header('retry-after', details.retryAfterSeconds ?? RETRY_SECONDS);
  return reply.status(status).send({ ...details, code, reason: reasons[languageOf(request)] });
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const refusal = refusalFor(error);
  if (!refusal || refusal.cause) request.log.error({ err: error }, 'request failed');
  return sendRefusal(refusal ?? unavailable(), request, reply);
}

export function setUpErrors(app: FastifyInstance): void {
  app.setErrorHandler(answerError);
  app.setNotFoundHandler((request, reply) => sendRefusal(notFound(), request, reply));
}
