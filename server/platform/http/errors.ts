import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors, type ZodFastifySchemaValidationError } from 'fastify-type-provider-zod';
import { imageTooLarge } from '../media/images';
import { invalidField, notFound, refusal, Refusal } from '../refusals/Refusal';
import { languageOf } from './language';

export const MAX_BODY_BYTES = 256 * 1024;
const RETRY_SECONDS = 5;

const byOrigin = <Problem extends string>(origin: unknown, ofText: Problem, ofList: Problem, ofNumber: Problem) =>
  origin === 'string' ? ofText : origin === 'array' ? ofList : ofNumber;

function describeIssue({ keyword, instancePath, params }: ZodFastifySchemaValidationError, part = 'request'): Refusal {
  const field = instancePath.slice(1).replaceAll('/', '.') || part;
  // A request's whole body is not the field of that name.
  const named = instancePath.length > 1 ? field : '';
  const { origin, minimum, maximum } = params;
  if (keyword === 'too_big') return invalidField(field, byOrigin(origin, 'too_long', 'too_many', 'too_big'), named, Number(maximum));
  if (keyword !== 'too_small') return invalidField(field, 'invalid', named);
  if (origin === 'string' && minimum === 1) return invalidField(field, 'missing', named);
  return invalidField(field, byOrigin(origin, 'too_short', 'too_few', 'too_small'), named, Number(minimum));
}

function refusalFor(error: FastifyError): Refusal | null {
  if (error instanceof Refusal) return error;
  const { code, statusCode = 500, message, validationContext } = error;
  if (hasZodFastifySchemaValidationErrors(error) && error.validation[0]) return describeIssue(error.validation[0], validationContext);
  if (code === 'FST_REQ_FILE_TOO_LARGE') return imageTooLarge();
  if (code === 'FST_ERR_CTP_BODY_TOO_LARGE') return refusal(413, 'body_too_large', MAX_BODY_BYTES / 1024);
  return statusCode >= 500 ? null : refusal(statusCode, 'bad_request', message);
}

function sendRefusal({ status, code, reasons, details }: Refusal, request: FastifyRequest, reply: FastifyReply) {
  if (status === 429 || status === 503) reply.header('retry-after', details.retryAfterSeconds ?? RETRY_SECONDS);
  return reply.status(status).send({ ...details, code, reason: reasons[languageOf(request)] });
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const refused = refusalFor(error);
  if (!refused || refused.cause) request.log.error({ err: error }, 'request failed');
  return sendRefusal(refused ?? refusal(503, 'unavailable'), request, reply);
}

export function setUpErrors(app: FastifyInstance): void {
  app.setErrorHandler(answerError);
  app.setNotFoundHandler((request, reply) => sendRefusal(notFound(), request, reply));
}
