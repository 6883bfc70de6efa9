import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { IMAGE_LONG_EDGE, LOGO_LONG_EDGE, mediaApi, mediaKeySchema } from '../../../domain/api/media';
import { audit } from '../../platform/audit/audit';
import type { Context } from '../../platform/context/Context';
import type { Feature } from '../../platform/host/Feature';
import type { Router } from '../../platform/http/Router';
import { newMediaKey, reencodeImage } from '../../platform/media/images';
import { notFound } from '../../platform/refusals/Refusal';
import { admit } from '../auth/admit';

const CONTENT_TYPES: Record<string, string> = { jpg: 'image/jpeg', png: 'image/png', webp: 'image/webp', svg: 'image/svg+xml' };
const CACHE_CONTROL = {
  public: 'public, max-age=31536000, immutable',
  publicForNow: 'private, max-age=31536000, immutable',
  private: 'private, no-store',
};
const LONG_EDGES = { logo: LOGO_LONG_EDGE, promo: IMAGE_LONG_EDGE };

export function addMediaRoutes(app: FastifyInstance, router: Router, ctx: Context, features: Feature[]): void {
  const rules = new Map(features.flatMap(feature => Object.entries(feature.media ?? {})));
  const schema = {
    summary: 'An image, to those who may see it',
    tags: ['media'],
    'x-access': 'optional',
    params: z.object({ key: mediaKeySchema }),
  };

  app.get<{ Params: { key: string } }>('/media/:key', { schema }, async ({ params: { key }, headers }, reply) => {
    reply.header('cache-control', 'no-store');
    const caller = await admit(ctx, 'optional', headers.authorization);
    const audience = await rules.get(key.slice(0, key.indexOf('-')))?.(ctx, key, caller);
    const image = audience && (await ctx.media.get(key));
    if (!audience || !image) throw notFound();
    return reply
      .header('content-type', CONTENT_TYPES[key.slice(key.lastIndexOf('.') + 1)])
      .header('cache-control', CACHE_CONTROL[audience])
      .header('content-security-policy', "default-src 'none'; style-src 'unsafe-inline'; sandbox")
      .send(image);
  });

  router.handle(mediaApi.upload, async ({ caller, body: { kind }, image }) => {
    const key = newMediaKey(kind);
    await ctx.media.put(key, await reencodeImage(image, LONG_EDGES[kind]));
    await audit(ctx.db, { staffId: caller.id, action: 'media.upload', targetId: key, at: ctx.now() });
    return { key };
  });
}
