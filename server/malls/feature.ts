import { mallsApi } from '../../domain/api/malls';
import { DEMO_MALLS, DEMO_TENANTS } from '../demo/malls';
import type { Feature } from '../Feature';
import { wholeList } from '../http/cursor';
import { listMalls, listTenants } from './queries';
import { malls, tenants } from './tables';

export const mallsFeature: Feature = {
  routes(router, { db }) {
    router.handle(mallsApi.list, async () => wholeList(await listMalls(db)));
    router.handle(mallsApi.tenants, async ({ query }) => wholeList(await listTenants(db, query.mallId)));
  },
  media: { logo: async () => 'public', plan: async () => 'public' },
  async seedDemo({ db }) {
    await db.insert(malls).values(DEMO_MALLS);
    await db.insert(tenants).values(DEMO_TENANTS);
  },
};
