import { useEffect } from 'react';
import { promosApi } from '../../domain/api/promos';
import { vouchersApi } from '../../domain/api/vouchers';
import { callApi } from '../../services/api/callApi';
import { staleAfter } from '../../services/cache/changes';
import { setResource } from '../../services/cache/resources';
import { useSession } from '../account/useSession';
import { useAction } from '../data/useAction';
import { usePagedResource, useResource } from '../data/useResource';
import { withListedCopy } from '../data/withListedCopy';
import { useMall } from '../malls/useMall';

/** Of one mall, or of all when none is given. */
export const usePromos = (mallId?: string) => usePagedResource(promosApi.list, { query: { mallId } });

export function usePromo(id: string) {
  const { memberId } = useSession();
  const promo = withListedCopy(useResource(promosApi.get, { params: { id } }), usePromos(useMall().mall.id), id);
  const isOpened = promo.data !== undefined;
  useEffect(() => {
    // It only feeds the campaign's results, so a failure is not the member's concern.
    if (memberId && isOpened) callApi(promosApi.markOpened, { params: { id } }).catch(() => undefined);
  }, [memberId, id, isOpened]);
  return promo;
}

export const useProspects = () => useResource(promosApi.prospects, {});

export const useCollect = () =>
  useAction(promosApi.collect, {
    invalidates: staleAfter('vouchers'),
    onSuccess: voucher => setResource(vouchersApi.get, { params: { id: voucher.id } }, voucher),
  });
