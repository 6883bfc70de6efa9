import { mallsApi, staffTenantsApi } from '../../../domain/api/malls';
import type { Feature } from '../../platform/host/Feature';
import { wholeList } from '../../platform/http/cursor';
import { createTenant, listForStaff, updateTenant } from './editTenants';
import { showDrawing, showPlan } from './plans';
import { artworkOfMalls, listMalls, listTenants } from './queries';

export const mallsFeature: Feature = {
  routes(router, ctx) {
    const { db } = ctx;
    router.handle(mallsApi.list, async () => wholeList(await listMalls(db)));
    router.handle(mallsApi.tenants, async ({ query }) => wholeList(await listTenants(db, query.mallId)));
    router.handle(mallsApi.plan, ({ params }) => showPlan(ctx, params.id));
    router.handle(mallsApi.drawing, ({ params, query }) => showDrawing(ctx, params.id, query.floor));
    router.handle(staffTenantsApi.list, async ({ caller }) => wholeList(await listForStaff(db, caller)));
    router.handle(staffTenantsApi.create, ({ caller, body, transact }) => transact(tx => createTenant(tx, ctx, caller, body)));
    router.handle(staffTenantsApi.update, ({ caller, params, body, transact }) =>
      transact(tx => updateTenant(tx, ctx, caller, params.id, body))
    );
  },
  media: { logo: async () => 'public', plan: async () => 'public' },
  artwork: artworkOfMalls,
};
