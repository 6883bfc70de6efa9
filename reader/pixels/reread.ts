import { best, sum } from '../statistics';
import { logLikelihood, type Recognition } from './ctc';
import type { Engine } from './engine';
import type { Photo } from './photo';
import { type Look, recognize } from './recognize';
import type { ScannedLine } from './scan';

const CLOSER_LOOKS: Look[] = [
  { network: 'recognize', height: 32, band: 0.9, drawnPitch: 18, leastStretch: 1 },
  { network: 'recognize', height: 32, band: 1.1, drawnPitch: 21, leastStretch: 1.6 },
  { network: 'recognize', height: 48, band: 1.1, drawnPitch: 23, leastStretch: 1.15 },
];
const MOST_QUICK_LOOKS = 2;
/** A look is believed once even its least certain digit has this probability. */
const SURE = 0.9;
const SURE_AT_A_GLANCE = 0.98;

export const isClearAtAGlance = ({ reads }: ScannedLine) => reads[0]!.weakest >= SURE_AT_A_GLANCE;

/** How well a text explains the closer looks at a line, as a mean log-likelihood. The squeezed first glance has no vote. */
export function supportFor(engine: Engine, { reads }: ScannedLine, text: string): number {
  const voters = reads.length > 1 ? reads.slice(1) : reads;
  return sum(voters.map(({ steps }) => logLikelihood(steps, text, engine.alphabet))) / voters.length;
}

const comparableText = ({ text }: Recognition) => text.toUpperCase().replace(/O/g, '0').replace(/ /g, '');

/** Whether a line's glance or last look is unsure, its looks disagree, or one saw a hole. */
export const isInDoubt = (line: ScannedLine) =>
  !isClearAtAGlance(line) ||
  line.reads.at(-1)!.weakest < SURE ||
  line.reads.some(({ hasHole }) => hasHole) ||
  new Set(line.reads.map(comparableText)).size > 1;

/** Among equally likely texts, the one that kept more of its spaces is easier to parse, unless a space splits a letter off its word. */
const easeOf = ({ text }: Recognition) => text.replace(/\b[A-Z] (?=[A-Z])/gi, '').length;

function needsNoMoreLooks(reads: Recognition[]): boolean {
  const [last, ...earlier] = [...reads].reverse();
  return earlier.length > 0 && (last!.weakest >= SURE || earlier.some(read => comparableText(read) === comparableText(last!)));
}

/**
 * The line after closer looks, with the text that explains them best.
 * A quick reread stops as soon as a look is sure or two agree; a thorough one takes every look.
 */
export async function reread(engine: Engine, photo: Photo, line: ScannedLine, depth: 'quick' | 'thorough'): Promise<ScannedLine> {
  if (line.isSettled) return line;
  const reads = [...line.reads];
  for (const look of CLOSER_LOOKS.slice(reads.length - 1, depth === 'quick' ? MOST_QUICK_LOOKS : undefined)) {
    if (depth === 'quick' && needsNoMoreLooks(reads)) break;
    reads.push(await recognize(engine, photo, line.region, look));
  }
  const { text, confidence } = best(reads, read => supportFor(engine, { ...line, reads }, read.text) + easeOf(read) * 1e-6)!;
  return { ...line, text, confidence, reads };
}
