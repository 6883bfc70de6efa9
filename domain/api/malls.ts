import { z } from 'zod';
import { mallSchema } from '../malls/mall';
import { newTenantSchema, staffTenantSchema, tenantChangesSchema, tenantSchema } from '../malls/tenant';
import { floorNameSchema, floorPlanSchema } from '../plan/floorPlan';
import { endpoint } from './endpoint';
import { idParams, listOf, mallQuery } from './schemas';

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
  plan: endpoint({
    method: 'GET',
    path: '/malls/:id/plan',
    access: 'public',
    summary: "A mall's units, facilities and walkways, for the floors that have a plan",
    params: idParams,
    response: floorPlanSchema,
  }),
  drawing: endpoint({
    method: 'GET',
    path: '/malls/:id/drawing',
    access: 'public',
    summary: "The SVG drawing under one floor's units, or null when it has none",
    params: idParams,
    query: z.object({ floor: floorNameSchema }),
    response: z.object({ svg: z.string().nullable() }),
  }),
};

export const staffTenantsApi = {
  list: endpoint({
    method: 'GET',
    path: '/staff/tenants',
    access: 'staff',
    needs: 'tenants.edit',
    summary: "The tenants of the caller's malls or of one of them, archived ones too, in one page",
    query: mallQuery,
    response: listOf(staffTenantSchema),
  }),
  create: endpoint({
    method: 'POST',
    path: '/staff/tenants',
    access: 'staff',
    needs: 'tenants.edit',
    summary: 'Add a tenant',
    body: newTenantSchema,
    response: staffTenantSchema,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/staff/tenants/:id',
    access: 'staff',
    needs: 'tenants.edit',
    summary: 'Change, archive or restore a tenant',
    params: idParams,
    body: tenantChangesSchema,
    response: staffTenantSchema,
  }),
};
