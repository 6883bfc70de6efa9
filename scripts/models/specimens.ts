// Lines of random Latin print, worn as a till and a camera wear them. They are all that the recogniser is refitted on.
import fc from 'fast-check';
import sharp from 'sharp';
import type { Tensor } from '../../reader/pixels/engine';
import { inkAndPaper, Photo, toTensor } from '../../reader/pixels/photo';
import { loadTypeface, setText } from '../../server/demo/receipt/printRows';

/** One line at one width, twice. */
export interface Specimen {
  /** As the reader shows it to the recogniser. */
  worn: Tensor;
  /** Unworn, and at the height that the recogniser was trained for. */
  ideal: Tensor;
}

const SEED = 1;
const PIXELS_A_DOT = 2;
const FONTS = [
  loadTypeface('inconsolata'),
  loadTypeface('inconsolata', 300),
  loadTypeface('courier-prime'),
  loadTypeface('share-tech-mono', 400),
  loadTypeface('roboto-condensed'),
  loadTypeface('plus-jakarta-sans'),
].flatMap(({ regular, bold }) => [regular, bold]);
const WORDS = {
  capitals: /^[A-Z]{2,8}$/,
  name: /^[A-Z][a-z]{2,8}$/,
  amount: /^\d{1,3}[.,]\d0[05]$/,
  dateOrTime: /^\d{2,4}[-/:.]\d{2,4}$/,
  code: /^[A-Z\d]{4,9}$/,
  signs: /^[!-~]{1,3}$/,
};

const between = (min: number, max: number) => fc.nat(1000).map(step => min + ((max - min) * step) / 1000);
const sample = <Value>(arbitrary: fc.Arbitrary<Value>, count: number) => fc.sample(fc.noBias(arbitrary), { seed: SEED, numRuns: count });
const NOISE = sample(between(0, 1), 4999);
const noiseAt = (index: number) => NOISE[index % NOISE.length]!;

const words = fc.oneof(...Object.values(WORDS).map(word => fc.stringMatching(word)));
const lines = fc.record({
  text: fc.array(words, { minLength: 1, maxLength: 3 }).map(some => some.join(' ')),
  font: fc.constantFrom(...FONTS),
  /** The letter size in the printer's dots. */
  dots: between(11, 30),
  /** How much of a dot a letter must cover for it to be printed, out of 255. */
  threshold: between(50, 130),
  /** The share of dots that the print head drops. */
  wear: between(-0.1, 0.2),
  blur: between(0.3, 1.8),
  grain: between(0, 30),
  shade: between(-30, 30),
  /** The strip's height in letter sizes. */
  band: between(0.85, 1.25),
  tilt: between(-0.015, 0.015),
  height: fc.constantFrom(24, 32, 32, 32),
  drawnPitch: between(13, 21),
});
type Line = Omit<typeof lines extends fc.Arbitrary<infer Value> ? Value : never, 'height'> & { height: number };

const IDEAL: Partial<Line> = { height: 48, band: 1.25, wear: 0, grain: 0, shade: 0 };

async function photograph({ text, font, dots, threshold, wear, blur, grain, shade }: Line, seed: number): Promise<Photo> {
  const { width: letterSizes, outline } = setText(font, text);
  const [columns, rows] = [Math.ceil((letterSizes + 0.5) * dots), Math.ceil(1.6 * dots)];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${columns}" height="${rows}">${outline(dots / 4, 1.13 * dots, dots)}</svg>`;
  const cover = await sharp(Buffer.from(svg)).extractChannel('alpha').raw().toBuffer();
  const [width, height] = [PIXELS_A_DOT * columns, PIXELS_A_DOT * rows];
  const printed = new Uint8Array(width * height).map((_, pixel) => {
    const column = Math.floor((pixel % width) / PIXELS_A_DOT);
    const dot = Math.floor(pixel / width / PIXELS_A_DOT) * columns + column;
    const isDropped = noiseAt(seed + column) < wear / 2 || noiseAt(seed + 3 * dot) < wear;
    const ink = cover[dot]! < threshold ? 0 : isDropped ? 30 : 140;
    return 185 - ink + grain * noiseAt(7 * pixel) + (shade * column) / columns;
  });
  const blurred = sharp(printed, { raw: { width, height, channels: 1 } }).blur(0.2 + (blur * dots) / 20);
  return new Photo({ width, height, data: await blurred.extractChannel('red').raw().toBuffer() });
}

async function stripOf(line: Line, seed: number): Promise<Tensor> {
  const photo = await photograph(line, seed);
  const centre = { x: photo.width / 2, y: photo.height / 2 };
  const region = { centre, width: photo.width, height: line.band * line.dots * PIXELS_A_DOT, angle: line.tilt };
  const width = 8 * Math.round(((line.text.length + 1) * line.drawnPitch) / 8);
  const grey = photo.cut(region, width, line.height);
  return toTensor(grey, width, inkAndPaper(grey));
}

export const drawSpecimens = (count: number): Promise<Specimen[]> =>
  Promise.all(
    sample(lines, count).map(async (line, index) => ({
      worn: await stripOf(line, 97 * index),
      ideal: await stripOf({ ...line, ...IDEAL }, 0),
    }))
  );
