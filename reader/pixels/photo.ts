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
  if (channels === 1) return { width, height, data };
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

/** Fills `out` with the brightness at even steps along a straight line, blending the four pixels around each. */
function sampleAlong({ data, width, height }: Pixels, startX: number, startY: number, stepX: number, stepY: number, out: Float32Array) {
  const lastX = width - 1.001;
  const lastY = height - 1.001;
  for (let i = 0; i < out.length; i++) {
    let x = startX + i * stepX;
    let y = startY + i * stepY;
    if (x < 0) x = 0;
    else if (x > lastX) x = lastX;
    if (y < 0) y = 0;
    else if (y > lastY) y = lastY;
    const left = x | 0;
    const top = y | 0;
    const at = top * width + left;
    const upperLeft = data[at]!;
    const lowerLeft = data[at + width]!;
    const upper = upperLeft + (data[at + 1]! - upperLeft) * (x - left);
    const lower = lowerLeft + (data[at + width + 1]! - lowerLeft) * (x - left);
    out[i] = upper + (lower - upper) * (y - top);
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
  cut(region: Region, width: number, height: number): Float32Array {
    const source = this.levelFor(Math.min(region.width / width, region.height / height));
    const scale = source.width / this.width;
    const stepX = (Math.cos(region.angle) * region.width * scale) / width;
    const stepY = (Math.sin(region.angle) * region.width * scale) / width;
    const out = new Float32Array(width * height);
    for (let row = 0; row < height; row++) {
      const { x, y } = pointIn(region, (0.5 / width - 0.5) * region.width, ((row + 0.5) / height - 0.5) * region.height);
      sampleAlong(source, x * scale - 0.5, y * scale - 0.5, stepX, stepY, out.subarray(row * width, (row + 1) * width));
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

/** Maps brightness from `dark` to `light` onto [-1, 1], in place. */
export function toTensor(grey: Float32Array, width: number, [dark, light]: readonly [number, number]): Tensor {
  const gain = 2 / (light - dark);
  for (let i = 0; i < grey.length; i++) {
    const value = (grey[i]! - dark) * gain - 1;
    grey[i] = value < -1 ? -1 : value > 1 ? 1 : value;
  }
  return { data: grey, dims: [1, 1, grey.length / width, width] };
}

const FAINTEST_INK = 40;

/** The brightness of ink and of paper, for stretching faded print to full contrast. */
export function inkAndPaper(grey: Float32Array): [number, number] {
  const counts = new Uint32Array(256);
  for (let i = 0; i < grey.length; i++) counts[grey[i]! | 0]!++;
  const percentile = (share: number) => {
    let level = 0;
    for (let seen = counts[0]!; seen < share * grey.length; seen += counts[level]!) level++;
    return level;
  };
  const paper = percentile(0.98);
  return [Math.min(percentile(0.01), paper - FAINTEST_INK), paper];
}
