import { useStore } from 'zustand';
import type { QueuedClaim } from '../../repositories/claimRows';
import type { Setback } from '../../services/claims/queueTypes';
import { forgetClaimsOf } from '../../services/claims/startClaims';
import { uploads } from '../../services/claims/uploads';

export interface WaitingClaim extends QueuedClaim {
  setback: Setback | undefined;
  /** From 0 to 1 while it is being sent. */
  progress: number | null;
}

const retry = ({ id }: QueuedClaim) => uploads.retry(id);
const discard = (claim: QueuedClaim) => uploads.discard(claim);

/** The account's claims that the server has not answered yet, oldest first. */
export function useClaimQueue() {
  const { claims, setbacks, upload } = useStore(uploads.store);
  const waiting = claims.map((claim): WaitingClaim => ({
    ...claim,
    setback: setbacks[claim.id],
    progress: upload?.id === claim.id ? upload.progress : null,
  }));
  return { waiting, retry, discard, forgetClaimsOf };
}

export const useWaitingCount = () => useStore(uploads.store, ({ claims }) => claims.length);
