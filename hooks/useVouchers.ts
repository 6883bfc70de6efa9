import { useEffect } from 'react';
import { vouchersApi } from '../domain/api/vouchers';
import type { Voucher } from '../domain/voucher';
import { invalidate } from '../services/cache/resources';
import { usePagedResource, useResource } from './useResource';
import { withListedCopy } from './withListedCopy';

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

/** Keeps the wallet stored, and fetches these screens' code, which the web would otherwise lack once it is offline. */
export function useOfflineWallet(screens: readonly { load: () => Promise<unknown> }[]): void {
  const { updatedAt } = useVouchers();
  useEffect(() => {
    // One that fails is tried again with the wallet's next answer.
    if (updatedAt !== null) void Promise.allSettled(screens.map(screen => screen.load()));
  }, [updatedAt, screens]);
}
