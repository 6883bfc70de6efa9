import { z } from 'zod';
import { endpoint } from './endpoint';

export const MAX_IMAGE_BYTES = 8 * 1024 * 1024;
export const MAX_IMAGE_PIXELS = 50_000_000;
/** Photos are kept, and sent by the app, at no more than this on the long edge. */
export const IMAGE_LONG_EDGE = 1600;
export const LOGO_LONG_EDGE = 320;
export const REWARD_LONG_EDGE = 800;

export const mediaKeySchema = z.string().regex(/^[\w-]{1,100}\.(jpg|png|webp|svg)$/);
export const mediaPath = (key: string) => `/media/${key}`;

export const mediaApi = {
  image: endpoint({
    method: 'GET',
    path: '/media/:key',
    access: 'optional',
    summary: 'An image, to those who may see it',
    params: z.object({ key: mediaKeySchema }),
    produces: 'image/*',
  }),
  upload: endpoint({
    method: 'POST',
    path: '/staff/media',
    access: 'staff',
    needs: 'images.upload',
    summary: "Upload a tenant's logo, a promo's artwork or a reward's picture",
    body: z.object({ kind: z.enum(['logo', 'promo', 'reward']) }),
    hasImage: true,
    isRepeatable: true,
    response: z.object({ key: z.string() }),
  }),
};
