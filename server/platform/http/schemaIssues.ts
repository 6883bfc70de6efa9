import type { FastifyError, FastifyRequest } from 'fastify';
import type { ZodFastifySchemaValidationError } from 'fastify-type-provider-zod';
import { invalidField, type Refusal } from '../refusals/Refusal';

const LIMITS = {
  string: { too_small: 'too_short', too_big: 'too_long' },
  array: { too_small: 'too_few', too_big: 'too_many' },
  number: { too_small: 'too_small', too_big: 'too_big' },
} as const;

function isLeftEmpty(part: unknown, path: string[]): boolean {
  const value = path.reduce((inner, name) => (inner as Record<string, unknown> | undefined)?.[name], part);
  return value == null || (typeof value === 'string' && value.trim() === '');
}

/** Words what a schema found wrong with one part of a request. */
export function refusalOfIssue(
  { keyword, instancePath, params: { origin, minimum, maximum, keys } }: ZodFastifySchemaValidationError,
  request: FastifyRequest,
  part: FastifyError['validationContext'] = 'body'
): Refusal {
  const field = instancePath.slice(1).replaceAll('/', '.');
  if (!field) return invalidField(part, 'invalid', '');
  if (keyword === 'unrecognized_keys') return invalidField(field, 'unknown_part', field, String((keys as string[])[0]).slice(0, 40));
  if (isLeftEmpty(request[part === 'querystring' ? 'query' : part], field.split('.'))) return invalidField(field, 'missing', field);
  if (keyword !== 'too_small' && keyword !== 'too_big') return invalidField(field, 'invalid', field);
  const problem = LIMITS[origin === 'string' || origin === 'array' ? origin : 'number'][keyword];
  return invalidField(field, problem, field, Number(keyword === 'too_small' ? minimum : maximum));
}
