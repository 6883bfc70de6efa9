import { done } from '../../../domain/api/schemas';
import { systemApi } from '../../../domain/api/system';
import { removeUnusedArtwork } from '../../platform/artwork/artwork';
import type { Feature } from '../../platform/host/Feature';
import { forgetKeysOf, forgetOldKeys, settleKey } from '../../platform/idempotency/keys';
import { removeDiscardedImages } from '../../platform/media/discard';
import { addAppLinks } from './appLinks';
import { requireHealthy } from './health';
import { addImageRoutes, artworkInUse } from './images';
import { systemMetrics } from './metrics';

export const systemFeature: Feature = {
  routes(router, ctx, all) {
    router.handle(systemApi.programme, async () => ctx.programme);
    router.handle(systemApi.openApi, async () => router.openApiDocument());
    router.handle(systemApi.health, () => requireHealthy(ctx).then(done));
    router.handle(systemApi.settle, ({ caller, params, language }) => settleKey(ctx, caller.id, params.key, language));
    addAppLinks(router);
    addImageRoutes(router, ctx, all);
  },
  async prune(ctx, all) {
    // This feature is the last, so these include all that the night has discarded.
    await removeDiscardedImages(ctx);
    await forgetOldKeys(ctx);
    await removeUnusedArtwork(ctx, await artworkInUse(ctx, all));
  },
  metrics: systemMetrics,
  async erase(tx, memberId) {
    await forgetKeysOf(tx, memberId);
    return [];
  },
};
