import type { z } from 'zod';

/** `public` ignores the token; `optional` serves guests too, but a bad token is still a 401. */
export type Access = 'public' | 'optional' | 'member' | 'staff';

/** One route of the API. The server's validation, the OpenAPI document and the app's calls all come from it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With `:name` for each of `params`. */
  path: string;
  access: Access;
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The body is multipart: the fields of `body`, and one file named `image`. */
  hasImage?: true;
  response: z.ZodType;
}

export const endpoint = <const E extends Endpoint>(definition: E): E => definition;

type Part = 'params' | 'query' | 'body';

/** What a caller passes. */
export type EndpointInput<E extends Endpoint> = { [P in Extract<Part, keyof E>]: z.input<E[P]> };
/** What a handler receives, after validation. */
export type ParsedInput<E extends Endpoint> = { [P in Extract<Part, keyof E>]: z.output<E[P]> };
export type EndpointResponse<E extends Endpoint> = z.output<E['response']>;
