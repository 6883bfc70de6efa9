import { useEffect, useRef } from 'react';
import { receiptsApi } from '../../domain/api/receipts';
import type { ReceiptStatus } from '../../domain/claims/claim';
import { receiptInput, renewStanding } from '../../services/claims/followReceipt';
import { useResource } from '../data/useResource';
import { useLimits } from '../programme/useProgramme';
import { useWaitingCount } from './useClaimQueue';

const POLL_MS: Partial<Record<ReceiptStatus, number>> = { pending: 2_000, in_review: 10_000 };

/** An undecided receipt turns into its result by itself. */
export function useReceipt(id: string) {
  const receipt = useResource(receiptsApi.get, receiptInput(id), { pollMs: data => (data && POLL_MS[data.status]) ?? false });
  const status = receipt.data?.status;
  const seen = useRef(status);
  useEffect(() => {
    if (seen.current && seen.current !== status) void renewStanding();
    seen.current = status;
  }, [status]);
  return receipt;
}

/** Today's claims that are left once the waiting ones have gone. Null until the server has said. */
export function useClaimsLeft(now: Date): number | null {
  const quota = useResource(receiptsApi.dailyQuota, {}).data;
  const { claimsPerDay } = useLimits();
  const waitingCount = useWaitingCount();
  if (!quota) return null;
  return Math.max(0, (now < new Date(quota.resetsAt) ? quota.claimsLeft : claimsPerDay) - waitingCount);
}
