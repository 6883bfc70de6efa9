import escapeHtml from 'escape-html';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { PUBLIC_PAGE_TEXTS } from '../../../locales/server/publicPages';
import { imageTooLarge } from '../media/images';
import { isOutOfSpace } from '../diskSpace';
import { notFound, refusal, Refusal } from '../refusals/Refusal';
import { firstLanguageIn, languageOf } from './language';
import { HTML, link, page } from './page';
import { refusalOfIssue } from './schemaIssues';

declare module 'fastify' {
  interface FastifyContextConfig {
    isPage?: boolean;
  }
}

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

/** A browser would show the JSON. The empty link leads back to the step that the page was at. */
function unavailablePage({ reasons }: Refusal, request: FastifyRequest): string {
  const { ui_locales, lang } = request.query as Record<string, string | undefined>;
  const language = firstLanguageIn(ui_locales ?? lang) ?? languageOf(request);
  const { title, retry } = PUBLIC_PAGE_TEXTS[language].unavailable;
  return page(language, title, `<p class="error" role="alert">${escapeHtml(reasons[language])}.</p>`, [link('', retry)]);
}

function sendRefusal(refused: Refusal, request: FastifyRequest, reply: FastifyReply) {
  const { status, code, reasons, details } = refused;
  if (status === 429 || status === 503) reply.header('retry-after', details.retryAfterSeconds ?? RETRY_SECONDS);
  if (status === 503 && request.routeOptions.config.isPage) return reply.status(status).type(HTML).send(unavailablePage(refused, request));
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
