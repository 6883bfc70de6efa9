import { receiptsApi } from '../../domain/api/receipts';
import { MAX_PAGE_SIZE } from '../../domain/api/schemas';
import type { ReceiptStatus } from '../../domain/claims/claim';
import type { Receipt } from '../../domain/claims/receipt';
import { staleAfter } from '../../services/cache/changes';
import { followReceipt, receiptInput } from '../../services/claims/followReceipt';
import { useAction } from '../data/useAction';
import { useRenewOnChange } from '../data/useRenewOnChange';
import { usePagedResource, useResource } from '../data/useResource';
import { useLimits } from '../programme/useProgramme';
import { useWaitingCount } from './useClaimQueue';

const WITHIN_MS: Partial<Record<ReceiptStatus, number>> = { pending: 2_000, in_review: 10_000 };

/** An undecided receipt turns into its result by itself. */
export function useReceipt(id: string) {
  const receipt = useResource(receiptsApi.get, receiptInput(id), {
    follows: 'claims',
    withinMs: data => (data && WITHIN_MS[data.status]) ?? false,
  });
  useRenewOnChange(receipt.data?.status, 'claims', 'points');
  return receipt;
}

export const useLatestReceipts = (isWanted: boolean) =>
  usePagedResource(receiptsApi.list, isWanted ? { query: { limit: MAX_PAGE_SIZE } } : null, { isStored: false });

export const useTakeUp = () => useAction(receiptsApi.takeUp, { invalidates: staleAfter('claims') });

/** A failure may mean that staff have decided meanwhile, or that only the answer was lost, so the claim is fetched again. */
export const usePutRight = <Kind extends 'correct' | 'withdraw'>(kind: Kind) =>
  useAction(receiptsApi[kind], {
    invalidates: [receiptsApi.get, ...staleAfter('claims')],
    onSuccess: receipt => void followReceipt(receipt as Receipt),
  });

export const useDailyQuota = () => useResource(receiptsApi.dailyQuota, {});

/** Today's claims that are left once the waiting ones have gone. Null until the server has said. */
export function useClaimsLeft(now: Date): number | null {
  const quota = useDailyQuota().data;
  const { claimsPerDay } = useLimits();
  const waitingCount = useWaitingCount();
  if (!quota) return null;
  return Math.max(0, (now < new Date(quota.resetsAt) ? quota.claimsLeft : claimsPerDay) - waitingCount);
}
