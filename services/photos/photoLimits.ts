import { IMAGE_LONG_EDGE } from '../../domain/api/media';

export const MAX_PHOTO_BYTES = 1_500_000;

const QUALITIES = [0.85, 0.7, 0.5, 0.3];

export interface Size {
  width: number;
  height: number;
}

/** The size to draw a photo at. A small one is never enlarged. */
export function sizeWithinLimit({ width, height }: Size): Size {
  if (!(width > 0 && height > 0)) throw new Error('The picture is empty');
  const scale = Math.min(1, IMAGE_LONG_EDGE / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** The JPEG of the best quality that is small enough to upload. */
export async function encodeWithinLimit<Jpeg extends { size: number }>(encode: (quality: number) => Promise<Jpeg>): Promise<Jpeg> {
  for (const quality of QUALITIES) {
    const jpeg = await encode(quality);
    if (jpeg.size <= MAX_PHOTO_BYTES) return jpeg;
  }
  throw new Error('The picture cannot be made small enough');
}
