import { randomUUID } from 'node:crypto';
import pLimit from 'p-limit';
import { IMAGE_LONG_EDGE, MAX_IMAGE_BYTES, MAX_IMAGE_PIXELS } from '../../../domain/api/media';
import { isHeic } from '../../../domain/common/heic';
import { type Confinement, runConfined } from '../confined/runConfined';
import { refusal } from '../refusals/Refusal';
import { takingTurns } from '../takingTurns';
import { openImage, shrink, type ShrinkRequest, type Shrunk } from './shrink';

const JPEG = /^\xff\xd8\xff/;
const SIGNATURES = [JPEG, /^\x89PNG\r\n/, /^RIFF.{4}WEBP/s];
/** Tags of a colour profile that may declare tables of hundreds of MB. A phone's profile has none. */
const COLOUR_TABLES = /A2B|B2A|D2B|B2D/;
/** All that the app sends. */
const MAX_PLAIN_PIXELS = IMAGE_LONG_EDGE ** 2;
/** Enough for the largest image that may be sent, held whole. */
const COSTLY_LIMITS: Confinement = { ms: 20_000, megabytes: 700 };

// What the app sends never waits behind a costly image, and one sender has one place in either queue.
const plainQueue = pLimit(2);
const costlyQueue = pLimit(1);
const inTurnOf = takingTurns();

export const imageTooLarge = () => refusal(413, 'image_too_large', MAX_IMAGE_BYTES / 1024 / 1024, MAX_IMAGE_PIXELS / 1e6);

export const newMediaKey = (kind: string) => `${kind}-${randomUUID()}.jpg`;

const startsAs = (upload: Buffer, signature: RegExp) => signature.test(upload.toString('latin1', 0, 12));

/** By its first bytes alone, so that no other format's parser ever sees it. */
export function requireImageFormat(upload: Buffer): void {
  if (isHeic(upload)) throw refusal(422, 'not_an_image.heic');
  if (!SIGNATURES.some(signature => startsAs(upload, signature))) throw refusal(422, 'not_an_image');
}

/** A JPEG of one scan is decoded row by row. Any other image may be held whole, or unpack to far more than its pixels. */
async function isPlainJpeg(upload: Buffer): Promise<boolean> {
  const header =
    startsAs(upload, JPEG) &&
    (await openImage(upload)
      .metadata()
      .catch(() => null));
  if (!header || header.isProgressive || header.gainMap || COLOUR_TABLES.test(header.icc?.toString('latin1') ?? '')) return false;
  return header.width * header.height <= MAX_PLAIN_PIXELS;
}

async function shrinkInQueue(request: ShrinkRequest, limits: Confinement): Promise<Shrunk | null> {
  const plain = await plainQueue(async () => (await isPlainJpeg(request.upload)) && shrink(request));
  return plain || costlyQueue(() => runConfined<Shrunk>('image', request, limits));
}

/** An upload as an upright JPEG of bounded size, without its metadata. */
export async function reencodeImage(
  upload: Buffer,
  senderId: string,
  { longEdge = IMAGE_LONG_EDGE, limits = COSTLY_LIMITS } = {}
): Promise<Buffer> {
  requireImageFormat(upload);
  const shrunk = await inTurnOf(senderId, () => shrinkInQueue({ upload, longEdge }, limits));
  if (!shrunk) throw refusal(413, 'image_too_large.costly');
  if ('jpeg' in shrunk) return shrunk.jpeg;
  throw shrunk.problem === 'too_large' ? imageTooLarge() : refusal(422, 'not_an_image');
}
