import type { z } from 'zod';
import type { Permission } from '../members/permissions';
import type { Waiting } from './schemas';

/** Who may call. `public` ignores the token; `optional` serves guests too, but a bad token is still a 401. */
type Guard = { access: 'public' | 'optional' | 'member' } | { access: 'staff'; needs: Permission };
export type Access = Guard['access'];

/** One route of the API. The server's validation, its access check and the OpenAPI document all come from it. */
export type Route = Guard & {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With `:name` for each of `params`. */
  path: string;
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The body is multipart: the fields of `body`, and one file named `image`. */
  hasImage?: true;
  /** The body comes from an HTML form. */
  isForm?: true;
  /** It answers `Accept: text/csv` with the whole of its table. */
  hasCsv?: true;
  /** A write that does no harm when it is repeated, and so takes no `Idempotency-Key`. */
  isRepeatable?: true;
  /** Its answer holds a token or a voucher's code, and is never compressed. */
  holdsSecrets?: true;
};

/** A route that answers with JSON, which the app can call. */
export type Endpoint = Route & {
  response: z.ZodType;
  /** It answers `Waiting` instead, with status 202, when a colleague must confirm. */
  mayWait?: true;
  /** Its answer may be held for minutes, and line breaks come ahead of it meanwhile. */
  hasPulse?: true;
};

export type WaitingOf<E extends Endpoint> = E['mayWait'] extends true ? Waiting : never;

/** A route that answers with a page, an image or a file. */
export type DocumentEndpoint = Route & { produces: 'text/html' | 'image/*' | 'application/zip' };

/** A route whose answer the app saves as a file. */
export type Download = Route & ({ hasCsv: true } | { produces: 'application/zip' });

export const typeOfDownload = (route: Download) => ('produces' in route ? route.produces : 'text/csv');

export const endpoint = <const E extends Endpoint | DocumentEndpoint>(definition: E): E => definition;

type Part = 'params' | 'query' | 'body';

/** What a caller passes. */
export type EndpointInput<E extends Route> = { [P in Extract<Part, keyof E>]: z.input<E[P]> };
/** What a handler receives, after validation. */
export type ParsedInput<E extends Route> = { [P in Extract<Part, keyof E>]: z.output<E[P]> };
export type EndpointResponse<E extends Endpoint> = z.output<E['response']> | WaitingOf<E>;
