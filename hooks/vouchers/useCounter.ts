import { useEffect, useState } from 'react';
import { readCounterTenant, rememberCounterTenant } from '../../services/vouchers/counter';
import { useTenants } from '../directory/useTenants';
import { useStaffMalls } from '../malls/useMall';

/** The tenants at which the staff member may redeem, and the one that this device stands at. */
export function useCounter() {
  const malls = useStaffMalls();
  const resource = useTenants();
  const [tenantId, setTenantId] = useState<string | null>(null);
  useEffect(() => void readCounterTenant().then(stored => setTenantId(chosen => chosen ?? stored ?? null)), []);
  const tenants = resource.items.filter(tenant => malls.some(mall => mall.id === tenant.mallId));
  function choose(id: string) {
    setTenantId(id);
    void rememberCounterTenant(id);
  }
  return { resource, tenants, tenant: tenants.find(({ id }) => id === tenantId), choose };
}
