import type { Readable } from 'node:stream';
import type { z } from 'zod';
import type { DocumentEndpoint, Endpoint, ParsedInput, Route, WaitingOf } from '../../../domain/api/endpoint';
import type { Language } from '../../../domain/common/language';
import type { Caller } from '../access/Caller';
import type { Staff } from '../access/Staff';
import type { Database } from '../database/Database';
import type { Refusal } from '../refusals/Refusal';
import type { Sheet } from './csv';
import type { Watching } from './holding';

/** An answer before it is written: fields that the response's schema lacks are dropped, and Dates become text. */
export type Answer<E extends Endpoint> = z.input<E['response']> | WaitingOf<E>;

interface Callers {
  public: null;
  optional: Caller | null;
  member: Caller;
  staff: Staff;
}

export type Call<E extends Route> = ParsedInput<E> & {
  caller: Callers[E['access']];
  /** Of `Accept-Language`, and English by default. */
  language: Language;
  ip: string;
  /** The random name that an installed app gives itself, if the request carries one. */
  deviceId: string | undefined;
  /** The server's address, as the caller reached it. */
  origin: { protocol: string; host: string };
  /** The uploaded file, as it was sent. */
  image: E['hasImage'] extends true ? Buffer : undefined;
};

export type JsonCall<E extends Endpoint> = Call<E> & {
  /**
   * Does the work in a transaction, once per `Idempotency-Key`; a repeat gets the first answer.
   * A Refusal that is thrown undoes the work's writes, and one that is returned keeps them.
   */
  transact<Done = Answer<E>>(work: (tx: Database) => Promise<Done | Refusal>): Promise<Done>;
  /** As `transact`, after a step that can't be inside a transaction, such as sending a code. A repeat skips that step too. */
  transactAfter<Ready>(prepare: () => Promise<Ready>, work: (tx: Database, ready: Ready) => Promise<Answer<E>>): Promise<Answer<E>>;
  /** Does work that may wait for changes, made on any node. A caller who has lost access meanwhile is refused. */
  watching: Watching;
};

/** A page, an image, a download or a redirect. */
export interface Document {
  status?: number;
  headers: Record<string, string>;
  content?: string | Buffer | Readable;
}

export interface Router {
  handle<E extends Endpoint>(endpoint: E, handler: (call: JsonCall<E>) => Promise<Answer<E>>): void;
  handleWithCsv<E extends Endpoint & { hasCsv: true }>(
    endpoint: E,
    handlers: { json(call: Call<E>): Promise<Answer<E>>; csv(call: Call<E>): Promise<Sheet> }
  ): void;
  /** `whenInvalid` answers a request that fails the endpoint's schemas, in place of a refusal. */
  serve<E extends DocumentEndpoint>(
    endpoint: E,
    handler: (call: Call<E>) => Promise<Document>,
    whenInvalid?: (language: Language) => Document
  ): void;
  openApiDocument(): Record<string, unknown>;
}
