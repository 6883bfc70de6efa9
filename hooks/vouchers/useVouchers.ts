import { useEffect } from 'react';
import { vouchersApi } from '../../domain/api/vouchers';
import type { Voucher } from '../../domain/vouchers/voucher';
import { invalidate } from '../../services/cache/resources';
import { usePagedResource, useResource } from '../data/useResource';
import { withListedCopy } from '../data/withListedCopy';

/** While a code is held up at the till, so that it turns to Used as staff scan it. */
const AT_THE_TILL = { pollMs: (voucher: Voucher | undefined) => voucher?.status === 'active' && 1_500 };

export const useVouchers = () => usePagedResource(vouchersApi.mine, { query: {} });

export function useVoucher(id: string) {
  const voucher = withListedCopy(useResource(vouchersApi.get, { params: { id } }, AT_THE_TILL), useVouchers(), id);
  const usedAt = voucher.data?.usedAt;
  useEffect(() => {
    if (usedAt) void invalidate(vouchersApi.mine);
  }, [usedAt]);
  return voucher;
}

/** Keeps the wallet stored and current whichever screen is shown, so that it opens offline. */
export const useOfflineWallet = () => void useVouchers();
