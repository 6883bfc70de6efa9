import type { TextLine } from '../lines';
import { sum } from '../statistics';
import type { Recognition } from './ctc';
import { detectLines } from './detect';
import type { Engine } from './engine';
import { fitToInk } from './inkFit';
import { mergeOverlapping } from './merge';
import type { Photo } from './photo';
import { PitchGauge, type PitchedRegion } from './pitch';
import { glanceFor, recognize, ROOMY } from './recognize';
import { cornersOf, upsideDown, type Region } from './region';

/** A line together with the place it was read from, so that it can be read again. */
export interface ScannedLine extends TextLine {
  region: PitchedRegion;
  /** What each look at it saw, the first glance first. */
  reads: Recognition[];
}

const MOST_LINES = 400;
const MOST_TRIAL_LINES = 6;
/** Which way is up is settled once one way has read this many more sure characters than the other. */
const CLEAR_LEAD = 6;
const LEGIBLE = 0.85;
const BARELY_LEGIBLE = 0.7;
const CUT_SHORT_AMOUNT = /[1-9]\d*[.,]0?$|^[1-9]\d+[.,]\d?0$/;

const legibility = ({ text, confidence }: Recognition) => text.replace(/\W/g, '').length * confidence ** 6;

/** Crowded characters vanish in runs, while those that are left read well. `room` is how many the line could hold. */
const hasCollapsed = ({ text, confidence }: Recognition, room: number) =>
  confidence > BARELY_LEGIBLE && (CUT_SHORT_AMOUNT.test(text) || text.length < 0.55 * (room - 1));

/** Lines about this many times longer than high are cheap to read, and long enough to tell up from down. */
const trialCost = (region: Region) => Math.abs(region.width / region.height - 6);

/** Finds and reads every line on the photo. */
export async function scanLines(engine: Engine, photo: Photo): Promise<ScannedLine[]> {
  const found = (await detectLines(engine, photo)).sort((a, b) => b.height - a.height).slice(0, MOST_LINES);
  const regions = mergeOverlapping(found)
    .map(region => fitToInk(photo, region))
    .sort((a, b) => trialCost(a) - trialCost(b));
  const gauge = new PitchGauge(regions);
  const regionAt = (index: number, isTurned: boolean) => gauge.pitched(isTurned ? upsideDown(regions[index]!) : regions[index]!);

  async function glance(index: number, isTurned: boolean): Promise<Recognition> {
    const region = regionAt(index, isTurned);
    let read = await recognize(engine, photo, region, glanceFor(region));
    if (hasCollapsed(read, gauge.isLarge(region) ? 0 : region.width / region.pitch)) read = await recognize(engine, photo, region, ROOMY);
    if (read.spacing && read.confidence > LEGIBLE) gauge.saw(region, read.spacing * region.width);
    return read;
  }

  const asFound: Recognition[] = [];
  const turned: Recognition[] = [];
  const lead = () => sum(turned.map(legibility)) - sum(asFound.map(legibility));
  for (let index = 0; index < Math.min(MOST_TRIAL_LINES, regions.length) && Math.abs(lead()) < CLEAR_LEAD; index++) {
    asFound.push(await glance(index, false));
    turned.push(await glance(index, true));
  }

  const isTurned = lead() > 0;
  const reads = isTurned ? turned : asFound;
  while (reads.length < regions.length) reads.push(await glance(reads.length, isTurned));
  return reads.flatMap((read, index) => {
    const region = regionAt(index, isTurned);
    return read.text === '' ? [] : [{ text: read.text, confidence: read.confidence, corners: cornersOf(region), region, reads: [read] }];
  });
}
