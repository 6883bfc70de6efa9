import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { drawReceipt } from '../../server/demo/drawReceipt';
import { loadRuntime } from '../../server/platform/reading/runtime';
import { deriveDetector } from './detector';
import { PACKAGED, readDictionary } from './packaged';
import { asciiClasses, deriveRecognizer } from './recognizer';

/** Folding reorders float operations, which moves only the last digits. */
const ROUNDING = 1e-3;

const classes = asciiClasses(readDictionary());
const photo = drawReceipt({
  tenantName: 'Toko Kenari',
  mallName: 'Plaza Contoh',
  receiptNo: 'INV-2048',
  purchaseDate: '2027-01-05',
  purchaseTime: '14:05',
  totalIdr: 236_000,
});
const HEADING = { left: 320, top: 177, width: 392, height: 64 };

/** The packaged models are given the same grey in each of their three channels. */
async function run(model: Uint8Array, image: sharp.Sharp, width: number, height: number, channels = 1) {
  const grey = await image.resize(width, height, { fit: 'fill' }).extractChannel('green').raw().toBuffer();
  const planes = Float32Array.from({ length: channels * grey.length }, (_, i) => grey[i % grey.length]! / 127.5 - 1);
  const { InferenceSession, Tensor } = await loadRuntime();
  const session = await InferenceSession.create(model, { intraOpNumThreads: 1 });
  const { data, dims } = Object.values(await session.run({ x: new Tensor('float32', planes, [1, channels, height, width]) }))[0]!;
  await session.release();
  return { values: Array.from(data as Float32Array), dims };
}

const largestGap = (a: number[], b: number[]) => a.reduce((gap, value, i) => Math.max(gap, Math.abs(value - b[i]!)), 0);
const steps = ({ values, dims }: Awaited<ReturnType<typeof run>>) =>
  Array.from({ length: dims[1]! }, (_, step) => values.slice(step * dims[2]!, (step + 1) * dims[2]!));
const heading = async () => sharp(await photo).extract(HEADING);

test('the alphabet is the blank and all of printable ASCII', () => {
  const printable = Array.from({ length: 95 }, (_, i) => String.fromCharCode(32 + i));
  expect(classes[0]).toEqual({ index: 0, character: '' });
  expect(classes.map(({ character }) => character).sort()).toEqual(['', ...printable]);
});

test.each([
  [480, 640],
  [352, 288],
])('the derived detector gives the packaged map at %i by %i', async (width, height) => {
  const packaged = readFileSync(PACKAGED.detector);
  const expected = await run(packaged, sharp(await photo), width, height, 3);
  const actual = await run(deriveDetector(packaged), sharp(await photo), width, height);

  expect(expected.values.filter(probability => probability > 0.5).length).toBeGreaterThan(1000);
  expect(actual.dims).toEqual(expected.dims);
  expect(largestGap(actual.values, expected.values)).toBeLessThan(ROUNDING);
});

describe('the derived recogniser', () => {
  const packaged = readFileSync(PACKAGED.recognizer);
  const derived = deriveRecognizer(packaged, classes);

  test.each([320, 213])('gives the packaged probabilities among ASCII classes at width %i', async width => {
    const expected = steps(await run(packaged, await heading(), width, 48, 3)).flatMap(step => {
      const kept = classes.map(({ index }) => step[index]!);
      const sum = kept.reduce((a, b) => a + b);
      return kept.map(probability => probability / sum);
    });
    const { values } = await run(derived, await heading(), width, 48);

    expect(values).toHaveLength(expected.length);
    expect(largestGap(values, expected)).toBeLessThan(ROUNDING);
  });

  test.each([24, 32, 48])('reads a line at height %i', async height => {
    const best = steps(await run(derived, await heading(), height * 6, height)).map(step => step.indexOf(Math.max(...step)));
    const text = best.map((index, step) => (index === best[step - 1] ? '' : classes[index]!.character)).join('');
    expect(text.replaceAll(' ', '').toUpperCase()).toBe('TOKOKENARI');
  });
});
