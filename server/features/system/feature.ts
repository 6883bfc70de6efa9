import { systemApi } from '../../../domain/api/system';
import { removeUnusedArtwork } from '../../platform/artwork/artwork';
import type { Feature } from '../../platform/host/Feature';
import { forgetKeysOf, forgetOldKeys } from '../../platform/idempotency/keys';
import { refusal } from '../../platform/refusals/Refusal';
import { addAppLinks } from './appLinks';
import { addImageRoutes, artworkInUse } from './images';

function databaseDown(cause: unknown): never {
  throw refusal(503, 'database_down').causedBy(cause);
}

export const systemFeature: Feature = {
  routes(router, ctx, all) {
    router.handle(systemApi.programme, async () => ctx.programme);
    router.handle(systemApi.openApi, async () => router.openApiDocument());
    router.handle(systemApi.health, async () => {
      if (await ctx.jobs.isStalled().catch(databaseDown)) throw refusal(503, 'jobs_stalled');
      return { ok: true as const };
    });
    addAppLinks(router);
    addImageRoutes(router, ctx, all);
  },
  async nightly(ctx, all) {
    await forgetOldKeys(ctx);
    await removeUnusedArtwork(ctx, await artworkInUse(ctx, all));
  },
  async erase(tx, memberId) {
    await forgetKeysOf(tx, memberId);
    return [];
  },
};
