import { mallSchema } from '../mall';
import { tenantSchema } from '../tenant';
import { endpoint } from './endpoint';
import { listOf, mallQuery } from './schemas';

export const mallsApi = {
  list: endpoint({ method: 'GET', path: '/malls', access: 'public', summary: 'Every mall, by name', response: listOf(mallSchema) }),
  tenants: endpoint({
    method: 'GET',
    path: '/tenants',
    access: 'public',
    summary: 'The tenants of one mall or of all, by name, in one page',
    query: mallQuery,
    response: listOf(tenantSchema),
  }),
};
