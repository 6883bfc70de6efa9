import { mallsApi, staffTenantsApi } from '../../domain/api/malls';
import { useAction } from '../data/useAction';
import { usePagedResource } from '../data/useResource';

const invalidates = [staffTenantsApi.list, mallsApi.tenants];

export const useStaffTenants = (mallId?: string) => usePagedResource(staffTenantsApi.list, mallId ? { query: { mallId } } : null);
export const useCreateTenant = () => useAction(staffTenantsApi.create, { isIdempotent: true, invalidates });
export const useUpdateTenant = () => useAction(staffTenantsApi.update, { invalidates });
