import type { Point } from '../lines';
import type { Tensor } from './engine';
import { pointIn, type Region } from './region';

/** A decoded image, row by row, with one (grey), three (RGB) or four (RGBA) bytes a pixel. An ImageData is one. */
export interface Pixels {
  width: number;
  height: number;
  data: Uint8Array | Uint8ClampedArray;
}

/** Takes the green channel, in which faded purple ribbon and red stamps are darkest. */
function toGrey({ width, height, data }: Pixels): Pixels {
  const channels = data.length / (width * height);
  if (channels === 1) return { width, height, data: new Uint8Array(data.buffer, data.byteOffset, data.length) };
  const grey = new Uint8Array(width * height);
  for (let i = 0; i < grey.length; i++) grey[i] = data[i * channels + 1]!;
  return { width, height, data: grey };
}

function halve({ width: stride, height: rows, data }: Pixels): Pixels {
  const width = stride >> 1;
  const height = rows >> 1;
  const half = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0, at = 2 * y * stride; x < width; x++, at += 2) {
      half[y * width + x] = (data[at]! + data[at + 1]! + data[at + stride]! + data[at + stride + 1]! + 2) >> 2;
    }
  }
  return { width, height, data: half };
}

/** A coordinate with 16 bits of fraction. Whole numbers sample twice as fast as floats. */
const fixed = (value: number) => Math.round(value * 0x10000) | 0;

/** Fills `out` with the brightness at even steps along a straight line, blending the four pixels around each. */
function sampleAlong({ data, width, height }: Pixels, start: Point, step: Point, out: Uint8Array) {
  const [lastX, lastY] = [fixed(width - 1) - 1, fixed(height - 1) - 1];
  const [stepX, stepY] = [fixed(step.x), fixed(step.y)];
  for (let i = 0, alongX = fixed(start.x), alongY = fixed(start.y); i < out.length; i++) {
    const x = alongX < 0 ? 0 : alongX > lastX ? lastX : alongX;
    const y = alongY < 0 ? 0 : alongY > lastY ? lastY : alongY;
    const at = (Math.imul(y >> 16, width) + (x >> 16)) | 0;
    const across = (x >> 8) & 0xff;
    const upperLeft = data[at]!;
    const lowerLeft = data[at + width]!;
    const upper = (upperLeft << 8) + Math.imul(data[at + 1]! - upperLeft, across);
    const lower = (lowerLeft << 8) + Math.imul(data[at + width + 1]! - lowerLeft, across);
    out[i] = ((upper << 8) + Math.imul(lower - upper, (y >> 8) & 0xff) + 0x8000) >> 16;
    alongX = (alongX + stepX) | 0;
    alongY = (alongY + stepY) | 0;
  }
}

/** Past this many source pixels a step, sampling would skip thin strokes, so it moves to the next smaller copy. */
const LONGEST_STEP = 1.7;

/** A photo in grey, from which any region can be cut at any scale. */
export class Photo {
  readonly width: number;
  readonly height: number;
  private readonly levels: Pixels[];

  constructor(pixels: Pixels) {
    this.width = pixels.width;
    this.height = pixels.height;
    this.levels = [toGrey(pixels)];
  }

  get corners(): Point[] {
    return [0, this.width].flatMap(x => [0, this.height].map(y => ({ x, y })));
  }

  /** The region's brightness (0 to 255) at this size. Beyond the photo's edge, the edge continues. */
  cut(region: Region, width: number, height: number): Uint8Array {
    const source = this.levelFor(Math.min(region.width / width, region.height / height));
    const scale = source.width / this.width;
    const stride = (region.width * scale) / width;
    const step = { x: Math.cos(region.angle) * stride, y: Math.sin(region.angle) * stride };
    const out = new Uint8Array(width * height);
    for (let row = 0; row < height; row++) {
      const { x, y } = pointIn(region, (0.5 / width - 0.5) * region.width, ((row + 0.5) / height - 0.5) * region.height);
      sampleAlong(source, { x: x * scale - 0.5, y: y * scale - 0.5 }, step, out.subarray(row * width, (row + 1) * width));
    }
    return out;
  }

  private levelFor(step: number): Pixels {
    let level = 0;
    for (let left = step; left > LONGEST_STEP && Math.min(this.width, this.height) >> level >= 4; left /= 2) {
      level++;
      this.levels[level] ??= halve(this.levels[level - 1]!);
    }
    return this.levels[level]!;
  }
}

/** Maps brightness from `dark` to `light` onto [-1, 1]. */
export function toTensor(grey: Uint8Array, width: number, [dark, light]: readonly [number, number]): Tensor {
  const levels = new Float32Array(256).map((_, level) => Math.max(-1, Math.min(1, (2 * (level - dark)) / (light - dark) - 1)));
  const data = new Float32Array(grey.length);
  for (let i = 0; i < grey.length; i++) data[i] = levels[grey[i]!]!;
  return { data, dims: [1, 1, grey.length / width, width] };
}

const FAINTEST_INK = 40;

/** The brightness of ink and of paper, for stretching faded print to full contrast. */
export function inkAndPaper(grey: Uint8Array): [number, number] {
  const counts = new Uint32Array(256);
  for (let i = 0; i < grey.length; i++) counts[grey[i]!]!++;
  const percentile = (share: number) => {
    let level = 0;
    for (let seen = counts[0]!; seen < share * grey.length; seen += counts[level]!) level++;
    return level;
  };
  const paper = percentile(0.98);
  return [Math.min(percentile(0.01), paper - FAINTEST_INK), paper];
}
