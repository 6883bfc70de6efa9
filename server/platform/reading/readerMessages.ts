import type { ClaimToCheck, Verdict } from '../../../domain/claims/reading';

export interface ReaderRequest {
  photo: Buffer;
  claim: ClaimToCheck;
}

/** A reader process says `ready` once, and then answers each request with its verdict. */
export type ReaderMessage = 'ready' | Verdict;
