import { useEffect, useState } from 'react';
import { vouchersApi } from '../../domain/api/vouchers';
import { mayStandAt } from '../../domain/members/grant';
import type { Counter } from '../../domain/vouchers/voucher';
import { readCounterId, rememberCounterId } from '../../services/vouchers/counter';
import { useMemberResource } from '../account/useMember';
import { usePagedResource } from '../data/useResource';
import { useTenants } from '../directory/useTenants';
import { useStaffMalls } from '../malls/useMall';

/** The counters at which the staff member may use vouchers, customer service first, and the one that this device stands at. */
export function useCounter() {
  const malls = useStaffMalls();
  const grants = useMemberResource().data?.grants ?? [];
  const resource = useTenants();
  const [chosenId, setChosenId] = useState<string | null>(null);
  useEffect(() => void readCounterId().then(stored => setChosenId(chosen => chosen ?? stored ?? null)), []);
  const counters = [
    ...malls.map(mall => ({ id: `desk:${mall.id}`, mall, tenant: null })),
    ...resource.items.flatMap(tenant => malls.filter(mall => mall.id === tenant.mallId).map(mall => ({ id: tenant.id, mall, tenant }))),
  ].filter(({ mall, tenant }) => mayStandAt(grants, { id: tenant?.id ?? null, mallId: mall.id }));
  function choose(id: string) {
    setChosenId(id);
    void rememberCounterId(id);
  }
  return { resource, counters, counter: counters.find(({ id }) => id === chosenId || counters.length === 1), choose };
}

export const useVoucherUses = (counter: Counter) => usePagedResource(vouchersApi.uses, { query: counter });
