import { inLanguages, type InLanguages } from '../../../domain/common/language';
import { FIELD_PROBLEMS } from '../../../locales/server/fieldProblems';
import { REFUSALS } from '../../../locales/server/refusals';

/** The API's own "no": sent as `{code, reason}` in the caller's language, with any details beside them. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly reasons: InLanguages,
    readonly details: Record<string, unknown> = {}
  ) {
    super(code);
  }

  /** The same refusal, with more fields in its answer. */
  with(details: Record<string, unknown>): this {
    Object.assign(this.details, details);
    return this;
  }

  /** A refusal with a cause is logged as a fault. */
  causedBy(cause: unknown): this {
    return Object.assign(this, { cause });
  }
}

type Wording = string | ((...values: never[]) => string);
type ValuesOf<Text> = Text extends (...values: infer Values) => string ? Values : [];
type Refusals = typeof REFUSALS.en;
type Problems = typeof FIELD_PROBLEMS.en;

const worded = (text: Wording, values: unknown[]) => (typeof text === 'string' ? text : text(...(values as never[])));

/** A refusal in the catalogue's words. */
export function refusal<Key extends keyof Refusals>(status: number, key: Key, ...values: ValuesOf<Refusals[Key]>): Refusal {
  const reasons = inLanguages(language => worded(REFUSALS[language][key], values));
  return new Refusal(status, key.replace(/\..*/, ''), reasons);
}

/** The field's name goes beside the reason, for programs. */
export function invalidField<Key extends keyof Problems>(field: string, problem: Key, ...values: ValuesOf<Problems[Key]>): Refusal {
  const reasons = inLanguages(language => worded(FIELD_PROBLEMS[language][problem], values));
  return new Refusal(422, 'invalid_request', reasons, { field });
}

export const signInRequired = () => refusal(401, 'sign_in_required');

export const notFound = () => refusal(404, 'not_found');

export const endsBeforeStart = () => invalidField('endsAt', 'ends_before_start');

/** The first row of a look-up, or a 404. */
export function firstOrNotFound<Row>([row]: Row[]): Row {
  if (row === undefined) throw notFound();
  return row;
}
