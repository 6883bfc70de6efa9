import type { z } from 'zod';
import type { Endpoint, ParsedInput } from '../../../domain/api/endpoint';
import type { Language } from '../../../domain/common/language';
import type { Caller } from '../access/Caller';
import type { Database } from '../database/Database';
import type { Refusal } from '../refusals/Refusal';

/** An answer before it is written: fields that the response's schema lacks are dropped, and Dates become text. */
export type Answer<E extends Endpoint> = z.input<E['response']>;

export type Call<E extends Endpoint> = ParsedInput<E> & {
  caller: E['access'] extends 'member' | 'staff' ? Caller : E['access'] extends 'optional' ? Caller | null : null;
  language: Language;
  ip: string;
  /** The uploaded file, as it was sent. */
  image: E['hasImage'] extends true ? Buffer : undefined;
  /**
   * Does the work in a transaction, once per `Idempotency-Key`; a repeat gets the first answer.
   * A Refusal that is thrown undoes the work's writes, and one that is returned keeps them.
   */
  transact(work: (tx: Database) => Promise<Answer<E> | Refusal>): Promise<Answer<E>>;
};

export interface Router {
  handle<E extends Endpoint>(endpoint: E, handler: (call: Call<E>) => Promise<Answer<E>>): void;
}
