import { MAX_PAGE_SIZE } from '../../domain/api/schemas';
import { vouchersApi } from '../../domain/api/vouchers';
import { canUndoUse, type Voucher } from '../../domain/vouchers/voucher';
import { serverNow } from '../../services/api/serverClock';
import { useRenewOnChange } from '../data/useRenewOnChange';
import { usePagedResource, useResource } from '../data/useResource';
import { withListedCopy } from '../data/withListedCopy';

/** While a code is held up at the counter, so that it turns to Used as staff scan it, and back if they undo that. */
const AT_THE_COUNTER = {
  follows: 'vouchers' as const,
  withinMs: (voucher: Voucher | undefined) =>
    voucher?.usedAt ? canUndoUse(voucher.usedAt, serverNow()) && 5_000 : voucher?.status === 'active' && 1_500,
};

export const useVouchers = () => usePagedResource(vouchersApi.mine, { query: {} });

export const useLatestVouchers = (isWanted: boolean) =>
  usePagedResource(vouchersApi.mine, isWanted ? { query: { limit: MAX_PAGE_SIZE } } : null, { isStored: false });

export function useVoucher(id: string) {
  const voucher = withListedCopy(useResource(vouchersApi.get, { params: { id } }, AT_THE_COUNTER), useVouchers(), id);
  useRenewOnChange(voucher.data?.status, 'vouchers');
  return voucher;
}

/** Keeps the wallet stored and current whichever screen is shown, so that it opens offline. */
export const useOfflineWallet = () => void useVouchers();
