import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { barcodeReader } from '../../../reader/pixels/barcodes';
import { type Engine, onnxEngine } from '../../../reader/pixels/engine';
import type { Pixels } from '../../../reader/pixels/photo';
import { packagePath } from '../paths';
import { loadRuntime } from './runtime';

const MOST_PIXELS = 50_000_000;
/** Finer detail than this reads no better, even on a long receipt. */
const LONGEST_SIDE = 2600;

/** Loads the models into this process. */
export async function loadEngine(threads: number): Promise<Engine> {
  const runtime = await loadRuntime();
  sharp.concurrency(threads);
  sharp.cache(false);
  const model = (name: string) => packagePath('dist/models', name);
  // Every input has a size of its own, so planning memory for one is wasted on the next.
  const open = (name: string) =>
    runtime.InferenceSession.create(model(name), { intraOpNumThreads: threads, interOpNumThreads: 1, enableMemPattern: false });
  const decoder = await readFile(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
  return onnxEngine(runtime, {
    detect: await open('detect.onnx'),
    recognize: await open('recognize.onnx'),
    glance: await open('glance.onnx'),
    readBarcodes: await barcodeReader(await import('zxing-wasm/reader'), new Uint8Array(decoder).buffer),
    alphabet: JSON.parse(await readFile(model('alphabet.json'), 'utf8')) as string[],
  });
}

/** The photo, upright, in the one channel that the reader uses. Null when the bytes are no whole image, or one past the size limit. */
export async function decodePhoto(photo: Buffer): Promise<Pixels | null> {
  try {
    const { data, info } = await sharp(photo, { limitInputPixels: MOST_PIXELS, failOn: 'truncated', autoOrient: true })
      .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .toColourspace('srgb')
      .extractChannel('green')
      .raw()
      .toBuffer({ resolveWithObject: true });
    return { width: info.width, height: info.height, data };
  } catch {
    return null;
  }
}
