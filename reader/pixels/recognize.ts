import { decode, type Recognition } from './ctc';
import type { Engine } from './engine';
import { inkAndPaper, type Photo, toTensor } from './photo';
import type { PitchedRegion } from './pitch';
import type { Region } from './region';

/** One way of showing a line to the recogniser. */
export interface Look {
  network: 'glance' | 'recognize';
  height: number;
  /** The share of the region's height that is shown. */
  band: number;
  /** The width that each character is drawn at. The recogniser steps 8 pixels, and needs two steps to tell `00` from `0`. */
  drawnPitch: number;
  /** In case the pitch is overstated, the strip is at least this many times as wide as its true shape. */
  leastStretch: number;
}

const WIDEST_STRIP = 1600;

/** The cheapest looks that read well enough, by the most characters each is for. Squeezed amounts lose zeros, while words survive. */
const GLANCES: [number, Look][] = [
  [14, { network: 'glance', height: 32, band: 1, drawnPitch: 15, leastStretch: 0.85 }],
  [26, { network: 'glance', height: 32, band: 1, drawnPitch: 14, leastStretch: 0.7 }],
  [Infinity, { network: 'glance', height: 24, band: 0.87, drawnPitch: 14.5, leastStretch: 0.7 }],
];

/** For a line whose glance lost characters. */
export const ROOMY: Look = { network: 'glance', height: 32, band: 1, drawnPitch: 20, leastStretch: 1.5 };

export const glanceFor = ({ width, pitch }: PitchedRegion): Look => GLANCES.find(([characters]) => width / pitch <= characters)![1];

/** A line as one look shows it to the recogniser. */
interface Strip {
  network: Look['network'];
  shown: Region;
  width: number;
  height: number;
}

export function stripFor(region: PitchedRegion, look: Look): Strip {
  const shown = { ...region, height: region.height * look.band };
  const wanted = Math.max((look.drawnPitch * region.width) / region.pitch, (look.leastStretch * look.height * shown.width) / shown.height);
  return { network: look.network, shown, width: Math.min(WIDEST_STRIP, Math.max(16, Math.round(wanted / 8) * 8)), height: look.height };
}

/** Reads strips of one size in a single run. Each reads as it would alone, but they share the run's fixed cost. */
export async function recognizeAll(engine: Engine, photo: Photo, strips: Strip[]): Promise<Recognition[]> {
  const { network, width, height } = strips[0]!;
  const batch = new Float32Array(strips.length * width * height);
  strips.forEach(({ shown }, index) => {
    const grey = photo.cut(shown, width, height);
    batch.set(toTensor(grey, width, inkAndPaper(grey)).data, index * grey.length);
  });
  const { data, dims } = await engine[network]({ data: batch, dims: [strips.length, 1, height, width] });
  const size = data.length / strips.length;
  return strips.map((_, index) =>
    decode({ data: data.subarray(index * size, (index + 1) * size), dims: [1, ...dims.slice(1)] }, engine.alphabet)
  );
}

export async function recognize(engine: Engine, photo: Photo, region: PitchedRegion, look: Look): Promise<Recognition> {
  return (await recognizeAll(engine, photo, [stripFor(region, look)]))[0]!;
}
