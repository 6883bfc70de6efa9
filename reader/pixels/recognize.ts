import { decode, type Recognition } from './ctc';
import type { Engine } from './engine';
import { inkAndPaper, toTensor, type Photo } from './photo';
import type { PitchedRegion } from './pitch';

/** One way of showing a line to the recogniser. */
export interface Look {
  height: number;
  /** The share of the region's height that is shown. */
  band: number;
  /** The width that each character is drawn at. The recogniser steps 8 pixels, and needs two steps to tell `00` from `0`. */
  characterWidth: number;
  /** In case the pitch is overstated, the strip is at least this many times as wide as its true shape. */
  leastStretch: number;
}

const WIDEST_STRIP = 1600;

/** The cheapest looks that read well enough, by the most characters each is for. Squeezed amounts lose zeros, while words survive. */
const GLANCES: [number, Look][] = [
  [14, { height: 32, band: 1, characterWidth: 15, leastStretch: 0.85 }],
  [26, { height: 32, band: 1, characterWidth: 14, leastStretch: 0.7 }],
  [Infinity, { height: 24, band: 0.87, characterWidth: 14.5, leastStretch: 0.7 }],
];

/** For a line whose glance lost characters. */
export const ROOMY: Look = { height: 32, band: 1, characterWidth: 20, leastStretch: 1.5 };

export const glanceFor = ({ width, pitch }: PitchedRegion): Look => GLANCES.find(([characters]) => width / pitch <= characters)![1];

export async function recognize(engine: Engine, photo: Photo, region: PitchedRegion, look: Look): Promise<Recognition> {
  const shown = { ...region, height: region.height * look.band };
  const wanted = Math.max(
    (look.characterWidth * region.width) / region.pitch,
    (look.leastStretch * look.height * shown.width) / shown.height
  );
  const width = Math.min(WIDEST_STRIP, Math.max(16, Math.round(wanted / 8) * 8));
  const grey = photo.cut(shown, width, look.height);
  return decode(await engine.recognize(toTensor(grey, width, inkAndPaper(grey))), engine.alphabet);
}
