import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { IMAGE_LONG_EDGE, MAX_IMAGE_BYTES, MAX_IMAGE_PIXELS } from '../../../domain/api/media';
import { isHeic } from '../../../domain/common/heic';
import { refusal } from '../refusals/Refusal';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];

export const imageTooLarge = () => refusal(413, 'image_too_large', MAX_IMAGE_BYTES / 1024 / 1024, MAX_IMAGE_PIXELS / 1e6);

function notAnImage(): never {
  throw refusal(422, 'not_an_image');
}

export const newMediaKey = (kind: string) => `${kind}-${randomUUID()}.jpg`;

/** An upload as an upright JPEG of bounded size, without its metadata. */
export async function reencodeImage(upload: Buffer, longEdge = IMAGE_LONG_EDGE): Promise<Buffer> {
  if (upload.length === 0) notAnImage();
  if (isHeic(upload)) throw refusal(422, 'not_an_image.heic');
  const image = sharp(upload, { limitInputPixels: false, failOn: 'error' });
  const { format, width, height } = await image.metadata().catch(notAnImage);
  if (!ACCEPTED_FORMATS.includes(format)) notAnImage();
  if (width * height > MAX_IMAGE_PIXELS) throw imageTooLarge();
  return image
    .autoOrient()
    .resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 90 })
    .toBuffer()
    .catch(notAnImage);
}
