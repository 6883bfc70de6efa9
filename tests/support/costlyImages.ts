import { randomBytes } from 'node:crypto';
import { crc32, deflateSync } from 'node:zlib';
import sharp from 'sharp';
import { IMAGE_LONG_EDGE } from '../../domain/api/media';

const flat = (side: number, channels: 3 | 4 = 3) => sharp({ create: { width: side, height: side, channels, background: '#8888' } });

export const progressiveJpeg = (side = 7_000) => flat(side).jpeg({ progressive: true, chromaSubsampling: '4:4:4' }).toBuffer();

export const interlacedPng = (side = 7_000) => flat(side, 4).toColourspace('rgb16').png({ progressive: true }).toBuffer();

/** The decoder goes over every pixel for each scan, however short that is. */
export async function jpegOfManyScans(): Promise<Buffer> {
  const jpeg = await progressiveJpeg(4_000);
  const tableOfLastScan = jpeg.lastIndexOf(Buffer.from([0xff, 0xc4]));
  const lastScan = Buffer.from(jpeg.subarray(tableOfLastScan, -2));
  // As a first pass at full precision, which may be repeated without a warning.
  lastScan[lastScan.indexOf(Buffer.from([0xff, 0xda])) + 9] = 0;
  return Buffer.concat([jpeg.subarray(0, -2), ...Array<Buffer>(100_000).fill(lastScan), jpeg.subarray(-2)]);
}

/** Its comments unpack to 7 GB, which reading its header alone sets off. */
export async function pngOfLongComments(): Promise<Buffer> {
  const png = await flat(16).png().toBuffer();
  const chunk = Buffer.concat([Buffer.from('sizezTXtComment\0\0'), deflateSync(Buffer.alloc(7_000_000, 'a')), Buffer.alloc(4)]);
  chunk.writeUInt32BE(chunk.length - 12);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  const endOfHeader = 33;
  return Buffer.concat([png.subarray(0, endOfHeader), ...Array<Buffer>(1_000).fill(chunk), png.subarray(endOfHeader)]);
}

/** As large as a stored photo gets. */
export function noisyPhoto(): Promise<Buffer> {
  const raw = { width: IMAGE_LONG_EDGE, height: IMAGE_LONG_EDGE, channels: 3 } as const;
  return sharp(randomBytes(raw.width * raw.height * raw.channels), { raw })
    .jpeg()
    .toBuffer();
}
