import { and, eq, gt } from 'drizzle-orm';
import { IMAGE_LONG_EDGE, LOGO_LONG_EDGE, mediaApi, REWARD_LONG_EDGE } from '../../../domain/api/media';
import { addMs, DAY_MS, HOUR_MS } from '../../../domain/common/time';
import { storeArtwork } from '../../platform/artwork/artwork';
import { audit } from '../../platform/audit/audit';
import { auditLog } from '../../platform/audit/tables';
import type { Context } from '../../platform/context/Context';
import type { Feature } from '../../platform/host/Feature';
import type { Router } from '../../platform/http/Router';
import { newMediaKey, reencodeImage } from '../../platform/media/images';
import { notFound, refusal } from '../../platform/refusals/Refusal';

const CONTENT_TYPES: Record<string, string> = { jpg: 'image/jpeg', png: 'image/png', webp: 'image/webp', svg: 'image/svg+xml' };
const CACHE_CONTROL = {
  public: 'public, max-age=31536000, immutable',
  publicForNow: 'private, max-age=31536000, immutable',
  private: 'private, no-store',
};
/** An SVG that is opened by itself runs no script. */
const INERT = "default-src 'none'; style-src 'unsafe-inline'; sandbox";
const LONG_EDGES = { logo: LOGO_LONG_EDGE, promo: IMAGE_LONG_EDGE, reward: REWARD_LONG_EDGE };
const UPLOADS_PER_DAY = 300;

async function requireRoomForUpload({ db, now }: Context, staffId: string): Promise<void> {
  const isRecent = and(eq(auditLog.staffId, staffId), eq(auditLog.action, 'media.upload'), gt(auditLog.at, addMs(now(), -DAY_MS)));
  if ((await db.$count(auditLog, isRecent)) >= UPLOADS_PER_DAY)
    throw refusal(429, 'too_many_images', UPLOADS_PER_DAY).with({ retryAfterSeconds: HOUR_MS / 1000 });
}

export const artworkInUse = async ({ db }: Context, features: Feature[]) =>
  (await Promise.all(features.map(feature => feature.artwork?.(db) ?? []))).flat().filter(key => key !== null);

export function addImageRoutes(router: Router, ctx: Context, features: Feature[]): void {
  const rules = new Map(features.flatMap(feature => Object.entries(feature.media ?? {})));

  router.serve(mediaApi.image, async ({ params: { key }, caller }) => {
    const audience = await rules.get(key.slice(0, key.indexOf('-')))?.(ctx, key, caller);
    const content = audience && (await ctx.media.get(key));
    const contentType = CONTENT_TYPES[key.slice(key.lastIndexOf('.') + 1)];
    if (!audience || !content || !contentType) throw notFound();
    return {
      content,
      headers: { 'content-type': contentType, 'cache-control': CACHE_CONTROL[audience], 'content-security-policy': INERT },
    };
  });

  router.handle(mediaApi.upload, async ({ caller, body: { kind }, image }) => {
    await requireRoomForUpload(ctx, caller.id);
    const key = newMediaKey(kind);
    await storeArtwork(ctx.db, ctx, key, await reencodeImage(image, caller.id, { longEdge: LONG_EDGES[kind] }));
    await audit(ctx.db, { staffId: caller.id, action: 'media.upload', targetId: key, mallIds: caller.mallIds, at: ctx.now() });
    return { key };
  });
}
