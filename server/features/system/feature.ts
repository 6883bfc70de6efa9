import { systemApi } from '../../../domain/api/system';
import type { Feature } from '../../platform/host/Feature';
import { forgetKeysOf, forgetOldKeys } from '../../platform/idempotency/keys';
import { Refusal } from '../../platform/refusals/Refusal';
import { addImageRoutes } from './images';

function databaseDown(cause: unknown): never {
  throw Object.assign(new Refusal(503, 'database_down', { en: 'the database does not answer', id: 'basis data tidak merespons' }), {
    cause,
  });
}

const jobsStalled = () =>
  new Refusal(503, 'jobs_stalled', {
    en: 'receipts or other jobs are waiting and no worker is finishing them',
    id: 'struk atau tugas lain menunggu dan tidak ada pekerja yang menyelesaikannya',
  });

export const systemFeature: Feature = {
  routes(router, ctx, all) {
    router.handle(systemApi.programme, async () => ctx.programme);
    router.handle(systemApi.openApi, async () => router.openApiDocument());
    router.handle(systemApi.health, async () => {
      if (await ctx.jobs.isStalled().catch(databaseDown)) throw jobsStalled();
      return { ok: true as const };
    });
    addImageRoutes(router, ctx, all);
  },
  nightly: forgetOldKeys,
  async erase(tx, memberId) {
    await forgetKeysOf(tx, memberId);
    return [];
  },
};
