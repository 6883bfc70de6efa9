import type { TextLine } from '../lines';
import { sum } from '../statistics';
import type { Recognition } from './ctc';
import { detectLines } from './detect';
import type { Engine } from './engine';
import { fitToInk } from './inkFit';
import { mergeOverlapping } from './merge';
import type { Photo } from './photo';
import { type PitchedRegion, PitchGauge } from './pitch';
import { glanceFor, recognize, recognizeAll, ROOMY, stripFor } from './recognize';
import { cornersOf, type Region, upsideDown } from './region';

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
/** Strips are read together up to this width in all. Beyond it their maps outgrow the processor's cache. */
const WIDEST_BATCH = 800;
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
  const detected = (await detectLines(engine, photo)).sort((a, b) => b.height - a.height).slice(0, MOST_LINES);
  const regions = mergeOverlapping(detected)
    .map(region => fitToInk(photo, region))
    .sort((a, b) => trialCost(a) - trialCost(b));
  const gauge = new PitchGauge(regions);
  const regionAt = (index: number, isTurned: boolean) => gauge.pitched(isTurned ? upsideDown(regions[index]!) : regions[index]!);

  const stripAt = (index: number, isTurned: boolean) => {
    const region = regionAt(index, isTurned);
    return stripFor(region, glanceFor(region));
  };

  /** Gives a glance more room if it lost characters, and learns the pitch from it. */
  async function finishGlance(region: PitchedRegion, glance: Recognition): Promise<Recognition> {
    const isCrowded = hasCollapsed(glance, gauge.isLarge(region) ? 0 : region.width / region.pitch);
    const read = isCrowded ? await recognize(engine, photo, region, ROOMY) : glance;
    if (read.spacing && read.confidence > LEGIBLE) gauge.record(region, read.spacing * region.width);
    return read;
  }

  const unturned: Recognition[] = [];
  const turned: Recognition[] = [];
  const lead = () => sum(turned.map(legibility)) - sum(unturned.map(legibility));
  for (let index = 0; index < Math.min(MOST_TRIAL_LINES, regions.length) && Math.abs(lead()) < CLEAR_LEAD; index++) {
    const ways = [regionAt(index, false), regionAt(index, true)];
    const glances = await recognizeAll(engine, photo, [stripAt(index, false), stripAt(index, true)]);
    for (const [way, reads] of [unturned, turned].entries()) {
      const isBeaten = legibility(glances[1 - way]!) - legibility(glances[way]!) >= CLEAR_LEAD;
      reads.push(isBeaten ? glances[way]! : await finishGlance(ways[way]!, glances[way]!));
    }
  }

  const isTurned = lead() > 0;
  const reads = isTurned ? turned : unturned;
  for (let next = reads.length; next < regions.length; next++) {
    if (reads[next]) continue;
    const { width, height } = stripAt(next, isTurned);
    const batch = [...regions.keys()]
      .filter(index => !reads[index])
      .map(index => ({ index, region: regionAt(index, isTurned), ...stripAt(index, isTurned) }))
      .filter(strip => strip.width === width && strip.height === height)
      .slice(0, Math.ceil(WIDEST_BATCH / width));
    const glances = await recognizeAll(engine, photo, batch);
    for (const [place, { index, region }] of batch.entries()) reads[index] = await finishGlance(region, glances[place]!);
  }
  return reads.flatMap((read, index) => {
    const region = regionAt(index, isTurned);
    return read.text === '' ? [] : [{ text: read.text, confidence: read.confidence, corners: cornersOf(region), region, reads: [read] }];
  });
}
