import type { FastifyRequest } from 'fastify';
import type { Language } from '../../../domain/common/language';

/** The first of our languages that the list names. Older Android calls Indonesian `in`. */
export function firstLanguageIn(list = ''): Language | undefined {
  const first = /(?:^|[,\s])(en|id|in)\b/i.exec(list)?.[1]?.toLowerCase();
  if (first === undefined) return undefined;
  return first === 'en' ? 'en' : 'id';
}

export const askedLanguage = (request: FastifyRequest) => firstLanguageIn(request.headers['accept-language']);

export const languageOf = (request: FastifyRequest): Language => askedLanguage(request) ?? 'en';
