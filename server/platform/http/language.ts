import type { FastifyRequest } from 'fastify';
import type { Language } from '../../../domain/common/language';

/** The first of our languages that the list names, or English. Older Android calls Indonesian `in`. */
export function languageFrom(list = ''): Language {
  const first = /(?:^|[,\s])(en|id|in)\b/i.exec(list)?.[1]?.toLowerCase() ?? 'en';
  return first === 'en' ? 'en' : 'id';
}

export const languageOf = (request: FastifyRequest) => languageFrom(request.headers['accept-language']);
