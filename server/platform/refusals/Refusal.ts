import type { InLanguages } from '../../../domain/common/language';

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
}

export const signInRequired = () => new Refusal(401, 'sign_in_required', { en: 'please sign in', id: 'silakan masuk terlebih dahulu' });

export const staffOnly = () => new Refusal(403, 'staff_only', { en: 'for mall staff only', id: 'khusus staf mal' });

export const otherMall = () => new Refusal(403, 'other_mall', { en: 'you are not staff of this mall', id: 'Anda bukan staf mal ini' });

export const notFound = () => new Refusal(404, 'not_found', { en: 'not found', id: 'tidak ditemukan' });

export const invalidField = (field: string, problem: InLanguages = { en: 'not valid', id: 'tidak valid' }) =>
  new Refusal(422, 'invalid_request', { en: `${field}: ${problem.en}`, id: `${field}: ${problem.id}` }, { field });

export const endsBeforeStart = () => invalidField('endsAt', { en: 'must be after the start', id: 'harus setelah waktu mulai' });

/** The first row of a look-up, or a 404. */
export function firstOrNotFound<Row>([row]: Row[]): Row {
  if (row === undefined) throw notFound();
  return row;
}
