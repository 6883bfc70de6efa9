import { useEffect, useState } from 'react';
import { vouchersApi } from '../../domain/api/vouchers';
import { mayStandAt } from '../../domain/members/grant';
import { readCounterTenant, rememberCounterTenant } from '../../services/vouchers/counter';
import { useMemberResource } from '../account/useMember';
import { usePagedResource } from '../data/useResource';
import { useTenants } from '../directory/useTenants';
import { useStaffMalls } from '../malls/useMall';

/** The tenants at which the staff member may redeem, and the one that this device stands at. */
export function useCounter() {
  const malls = useStaffMalls();
  const grants = useMemberResource().data?.grants ?? [];
  const resource = useTenants();
  const [tenantId, setTenantId] = useState<string | null>(null);
  useEffect(() => void readCounterTenant().then(stored => setTenantId(chosen => chosen ?? stored ?? null)), []);
  const tenants = resource.items.filter(tenant => malls.some(mall => mall.id === tenant.mallId) && mayStandAt(grants, tenant));
  function choose(id: string) {
    setTenantId(id);
    void rememberCounterTenant(id);
  }
  return { resource, tenants, tenant: tenants.find(({ id }) => id === tenantId || tenants.length === 1), choose };
}

export const useVoucherUses = (tenantId: string) => usePagedResource(vouchersApi.uses, { query: { tenantId } });
