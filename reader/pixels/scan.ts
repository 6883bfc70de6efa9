import type { TextLine } from '../lines';
import { sum } from '../statistics';
import type { Recognition } from './ctc';
import { detectLines } from './detect';
import type { Engine } from './engine';
import type { Photo } from './photo';
import { fitToInk } from './inkFit';
import { withPitches, type PitchedRegion } from './pitch';
import { glanceFor, recognize } from './recognize';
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

const legibility = ({ text, confidence }: Recognition) => text.replace(/\W/g, '').length * confidence ** 6;

/** Lines about this many times longer than high are cheap to read, and long enough to tell up from down. */
const trialCost = (region: Region) => Math.abs(region.width / region.height - 6);

/** Finds and reads every line on the photo. */
export async function scanLines(engine: Engine, photo: Photo): Promise<ScannedLine[]> {
  const found = (await detectLines(engine, photo)).slice(0, MOST_LINES).map(region => fitToInk(photo, region));
  const regions = withPitches(photo, found).sort((a, b) => trialCost(a) - trialCost(b));
  const glance = async (region: PitchedRegion) => ({ region, read: await recognize(engine, photo, region, glanceFor(region)) });

  const asFound = [];
  const turned = [];
  let lead = 0;
  for (const region of regions.slice(0, MOST_TRIAL_LINES)) {
    if (Math.abs(lead) >= CLEAR_LEAD) break;
    asFound.push(await glance(region));
    turned.push(await glance(upsideDown(region)));
    lead = sum(asFound.map(({ read }) => legibility(read))) - sum(turned.map(({ read }) => legibility(read)));
  }

  const glances = lead >= 0 ? asFound : turned;
  for (const region of regions.slice(glances.length)) glances.push(await glance(lead >= 0 ? region : upsideDown(region)));
  return glances
    .filter(({ read }) => read.text !== '')
    .map(({ region, read }) => ({ text: read.text, confidence: read.confidence, corners: cornersOf(region), region, reads: [read] }));
}
