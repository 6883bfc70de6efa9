import sharp from 'sharp';
import { MAX_IMAGE_PIXELS } from '../../../domain/api/media';

export interface ShrinkRequest {
  upload: Buffer;
  longEdge: number;
}

export type Shrunk = { jpeg: Buffer } | { problem: 'unreadable' | 'too_large' };

// The cache would keep uploads that are never asked for again.
sharp.cache(false);

export const openImage = (upload: Buffer) => sharp(upload, { limitInputPixels: false, failOn: 'error' });

/** Its time and memory are not bounded, so it is for `reencodeImage` alone. */
export async function shrink({ upload, longEdge }: ShrinkRequest): Promise<Shrunk> {
  try {
    const image = openImage(upload);
    const { width, height } = await image.metadata();
    if (width * height > MAX_IMAGE_PIXELS) return { problem: 'too_large' };
    const upright = image.autoOrient().resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true });
    return { jpeg: await upright.flatten({ background: 'white' }).jpeg({ quality: 90 }).toBuffer() };
  } catch {
    return { problem: 'unreadable' };
  }
}
