import { i18n } from '../../locales/i18n';

/** Why the API gave no answer. `unexpected` is a reply that is not the API's, such as a Wi-Fi login page. With `no_room` it did not begin. */
export type Silence = 'offline' | 'timeout' | 'server' | 'no_room' | 'unexpected' | 'cancelled';

/**
 * A write's answer was lost. It is `unknown` while the API can't be asked either, `done` when only its result is missing,
 * and `doneEarlier` when a changed attempt was held back because the one before it had gone through.
 */
type Loss = 'unknown' | 'done' | 'doneEarlier';

export interface Refusal {
  code: string;
  reason: string;
  [field: string]: unknown;
}

const WORTH_REPEATING = [401, 408, 429];

/** Its `message` is in the member's language, ready to show. */
export class ApiError extends Error {
  readonly kind: 'refused' | Silence | Loss;
  readonly status: number | null;
  /** The refusal's whole body, with any fields of its own. */
  readonly refusal: Refusal | null;

  constructor(cause: Refusal | Silence | Loss, status: number | null = null) {
    super(typeof cause === 'string' ? i18n.t(`common.failure.${cause}`) : cause.reason);
    this.name = 'ApiError';
    this.kind = typeof cause === 'string' ? cause : 'refused';
    this.refusal = typeof cause === 'string' ? null : cause;
    this.status = status;
  }

  get code(): string | null {
    return this.refusal?.code ?? null;
  }

  /** The API itself said no. */
  get isRefusal(): boolean {
    return this.kind === 'refused';
  }

  /** The write may have been carried out all the same. */
  get mayBeDone(): boolean {
    return this.kind === 'unknown' || this.kind === 'done';
  }

  /** The API judged the request, so sending it again is pointless. A lapsed token or a rate limit is no judgement. */
  get isFinal(): boolean {
    return this.isRefusal && !WORTH_REPEATING.includes(this.status ?? 0);
  }
}

export const asApiError = (error: unknown) => (error instanceof ApiError ? error : new ApiError('unexpected'));
