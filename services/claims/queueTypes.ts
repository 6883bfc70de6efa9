import type { StorageBound } from '../../domain/claims/claim';
import type { Receipt } from '../../domain/claims/receipt';
import type { PhotoFile } from '../../repositories/claimPhotos';
import type { QueuedClaim } from '../../repositories/claimRows';
import type { ApiError } from '../api/ApiError';

export interface Account {
  memberId: string;
  /** Null once it has expired: the claims are still shown, and wait for the next sign-in. */
  token: string | null;
}

/** The API's own answer to a claim. */
export type Outcome = { receipt: Receipt } | { refusal: ApiError };

/** Why a claim is still here. It is not stored, so every start of the app tries afresh. */
export interface Setback {
  cause: 'no_answer' | 'server_failed' | 'asked_to_wait' | 'daily_limit' | `too_many_${StorageBound}` | 'photo_lost';
  failures: number;
  dueAt: number;
}

export interface QueueState {
  /** Oldest first. */
  claims: QueuedClaim[];
  setbacks: Record<string, Setback>;
  upload: { id: string; progress: number } | null;
}

interface Sending {
  photo: PhotoFile;
  token: string;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** Everything outside that the queue touches. */
export interface QueuePorts {
  rows: {
    list: (memberId: string) => Promise<QueuedClaim[]>;
    add: (claim: QueuedClaim) => Promise<void>;
    remove: (claim: QueuedClaim) => Promise<void>;
  };
  photos: { open: (id: string) => Promise<PhotoFile | null>; remove: (id: string) => Promise<void> };
  /** Rejects with an ApiError. */
  send: (claim: QueuedClaim, sending: Sending) => Promise<Receipt>;
  /** The answer that `send` got, or would have got had it not been lost. Rejects with an ApiError: 404 if the claim never arrived. */
  find: (claim: QueuedClaim, token: string) => Promise<Receipt>;
  now: () => number;
  random: () => number;
  /** Returns the function that cancels it. */
  schedule: (delayMs: number, task: () => void) => () => void;
  report: (error: unknown) => void;
}
