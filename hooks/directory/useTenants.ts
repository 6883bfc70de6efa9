import { mallsApi, staffTenantsApi } from '../../domain/api/malls';
import { MINUTE_MS } from '../../domain/common/time';
import { staleAfter } from '../../services/cache/changes';
import { useAction } from '../data/useAction';
import { usePagedResource } from '../data/useResource';
import { useMall } from '../malls/useMall';

const invalidates = staleAfter('tenants');

/** Of one mall, or of all when none is given. */
export const useTenants = (mallId?: string) => usePagedResource(mallsApi.tenants, { query: { mallId } }, { freshForMs: MINUTE_MS });

/** From the chosen mall's directory, which is there offline. A link may also lead to a tenant of another mall. */
export function useTenant(id: string) {
  const { mall } = useMall();
  const local = useTenants(mall.id);
  const isElsewhere = local.data !== undefined && !local.items.some(tenant => tenant.id === id);
  const resource = useTenants(isElsewhere ? undefined : mall.id);
  return { resource, tenant: resource.items.find(tenant => tenant.id === id) };
}

export const useStaffTenants = (mallId?: string) => usePagedResource(staffTenantsApi.list, mallId ? { query: { mallId } } : null);
export const useCreateTenant = () => useAction(staffTenantsApi.create, { invalidates });
export const useUpdateTenant = () => useAction(staffTenantsApi.update, { invalidates });
