import { MOST_LINES, type TextLine } from '../lines';
import { best, sum } from '../statistics';
import type { Recognition } from './ctc';
import { attemptsAtLines } from './detect';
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
  /** A barcode bears its number out, so neither a look nor a claim changes it. */
  isSettled?: boolean;
}

/** Print gives more than one sure character for each height of its length. Under this many, the lines were not the paper's rows. */
const LEAST_YIELD = 0.2;
const MOST_TRIAL_LINES = 20;
/** Which way is up is settled once one way has read this many more sure characters than the other. */
const CLEAR_LEAD = 6;
/** Strips are read together up to this width in all. Beyond it their maps outgrow the processor's cache. */
const WIDEST_BATCH = 800;
const LEGIBLE = 0.85;
const BARELY_LEGIBLE = 0.7;
const CUT_SHORT_AMOUNT = /[1-9]\d*[.,]0?$|^[1-9]\d+[.,]\d?0$/;

const legibility = ({ text, confidence }: Recognition) => text.replace(/\W/g, '').length * confidence ** 6;

/** Crowded characters vanish in runs, while those that are left read well. `room` is how many the line could hold. */
function hasCollapsed({ text, confidence, spacing }: Recognition, room: number): boolean {
  const expected = Math.min(room, spacing ? 1 / spacing : Infinity);
  return confidence > BARELY_LEGIBLE && (CUT_SHORT_AMOUNT.test(text) || text.length < 0.55 * (expected - 1));
}

/** Lines about this many times longer than high are cheap to read, and long enough to tell up from down. */
const trialCost = (region: Region) => Math.abs(region.width / region.height - 6);

/** Reads each region once, the right way up. */
async function glanceAtAll(engine: Engine, photo: Photo, detected: Region[]): Promise<ScannedLine[]> {
  const regions = mergeOverlapping(detected.sort((a, b) => b.height - a.height).slice(0, MOST_LINES))
    .map(region => fitToInk(photo, region))
    .sort((a, b) => trialCost(a) - trialCost(b));
  const gauge = new PitchGauge(regions);
  const regionAt = (index: number, isTurned: boolean) => gauge.pitched(isTurned ? upsideDown(regions[index]!) : regions[index]!);

  const stripAt = (index: number, isTurned: boolean) => {
    const region = regionAt(index, isTurned);
    return stripFor(region, glanceFor(region));
  };

  /** Gives a glance more room if it lost characters. */
  const withRoom = async (region: PitchedRegion, glance: Recognition) =>
    hasCollapsed(glance, gauge.isLarge(region) ? 0 : region.width / region.pitch) ? recognize(engine, photo, region, ROOMY) : glance;

  function learnPitch(region: Region, { spacing, confidence }: Recognition): void {
    if (spacing && confidence > LEGIBLE) gauge.record(region, spacing * region.width);
  }

  const unturned: Recognition[] = [];
  const turned: Recognition[] = [];
  const lead = () => sum(turned.map(legibility)) - sum(unturned.map(legibility));
  for (let index = 0; index < Math.min(MOST_TRIAL_LINES, regions.length) && Math.abs(lead()) < CLEAR_LEAD; index++) {
    const [asFound, otherWay] = await recognizeAll(engine, photo, [stripAt(index, false), stripAt(index, true)]);
    unturned.push(asFound!);
    turned.push(otherWay!);
    learnPitch(regions[index]!, best([asFound!, otherWay!], legibility)!);
  }

  const isTurned = lead() > 0;
  const reads: Recognition[] = [];
  for (const [index, glance] of (isTurned ? turned : unturned).entries()) reads.push(await withRoom(regionAt(index, isTurned), glance));
  for (let next = reads.length; next < regions.length; next++) {
    if (reads[next]) continue;
    const { width, height } = stripAt(next, isTurned);
    const batch = [...regions.keys()]
      .filter(index => !reads[index])
      .map(index => ({ index, region: regionAt(index, isTurned), ...stripAt(index, isTurned) }))
      .filter(strip => strip.width === width && strip.height === height)
      .slice(0, Math.ceil(WIDEST_BATCH / width));
    const glances = await recognizeAll(engine, photo, batch);
    for (const [place, { index, region }] of batch.entries()) {
      reads[index] = await withRoom(region, glances[place]!);
      learnPitch(region, reads[index]);
    }
  }
  return reads.map((read, index) => {
    const region = regionAt(index, isTurned);
    return { text: read.text, confidence: read.confidence, corners: cornersOf(region), region, reads: [read] };
  });
}

const sureCharacters = (lines: ScannedLine[]) => sum(lines.map(({ reads }) => legibility(reads[0]!)));
const lengthInHeights = (lines: ScannedLine[]) => sum(lines.map(({ region }) => region.width / region.height));

/** Finds and reads every line on the photo. */
export async function scanLines(engine: Engine, photo: Photo): Promise<ScannedLine[]> {
  const attempts: ScannedLine[][] = [];
  for await (const regions of attemptsAtLines(engine, photo)) {
    const lines = await glanceAtAll(engine, photo, regions);
    attempts.push(lines);
    if (sureCharacters(lines) >= LEAST_YIELD * lengthInHeights(lines)) break;
  }
  return best(attempts, sureCharacters)?.filter(({ text }) => text !== '') ?? [];
}
