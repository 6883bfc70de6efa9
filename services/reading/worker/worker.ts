import type { Prefill } from '../../../domain/claims/reading';
import { prefillFromPage } from '../../../reader/prefill';
import { prefillFromPhoto } from '../../../reader/readPhoto';
import { loadEngine } from './loadEngine';
import type { ReadRequest, WorkerMessage } from './messages';

/** Larger photos read no better, and would exceed a phone browser's canvas. */
const LONGEST_SIDE = 2400;

const send = (message: WorkerMessage) => postMessage(message);

const engine = loadEngine(fraction => send({ type: 'progress', fraction }));
let queue: Promise<unknown> = engine.then(
  () => send({ type: 'ready' }),
  () => send({ type: 'failed' })
);

function pixelsOf(bitmap: ImageBitmap): ImageData | undefined {
  const scale = Math.min(1, LONGEST_SIDE / Math.max(bitmap.width, bitmap.height));
  const [width, height] = [Math.ceil(bitmap.width * scale), Math.ceil(bitmap.height * scale)];
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) return undefined;
  // A transparent background would otherwise count as black, like the print on it.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return context.getImageData(0, 0, width, height);
}

async function read({ photo, tenants }: ReadRequest): Promise<Prefill> {
  const pixels = await createImageBitmap(photo).then(pixelsOf, () => undefined);
  return pixels ? prefillFromPhoto(await engine, pixels, tenants) : prefillFromPage({ width: 1, height: 1, lines: [] }, tenants);
}

// A session runs one input at a time, so photos take turns.
addEventListener('message', ({ data }: MessageEvent<ReadRequest>) => {
  queue = queue.then(async () => send({ type: 'read', id: data.id, prefill: await read(data).catch(() => null) }));
});
