import { median, sum } from '../statistics';
import type { Tensor } from './engine';

/** The recogniser's output for one strip, read as text. */
export interface Recognition {
  text: string;
  /** The mean probability of its characters. */
  confidence: number;
  /** The probability of its least certain digit, or the mean where that is less. */
  weakest: number;
  /** From one character to the next, as a share of the strip's width. Null when there are too few to tell. */
  spacing: number | null;
  /** Whether two digits that read as neighbours have room for another between them, as a blot leaves. */
  hasHole: boolean;
  steps: Tensor;
}

const FEWEST_GAPS = 4;
const HOLE_GAPS = 1.9;
/** The recogniser was trained mostly on Chinese and under-reads spaces, so a faint one counts where a wide gap bears it out. */
const LOST_SPACE = { gaps: 1.45, probability: 0.04 };

/** The mean distance between neighbours, leaving out the gaps where a space or a character was lost. */
function typicalGap(positions: number[]): number | null {
  const gaps = positions.slice(1).map((position, index) => position - positions[index]!);
  const widest = 1.6 * median(gaps);
  const plain = gaps.filter(gap => gap <= Math.max(2, widest));
  return plain.length < FEWEST_GAPS ? null : sum(plain) / plain.length;
}

/** Takes the likeliest class at each step, and drops repeats and blanks. */
export function decode(steps: Tensor, alphabet: readonly string[]): Recognition {
  const { data } = steps;
  const [, stepCount = 0, classes = 0] = steps.dims;
  const read: { character: string; probability: number; step: number }[] = [];
  for (let step = 0, previous = 0; step < stepCount; step++) {
    const start = step * classes;
    let top = 0;
    for (let k = 1; k < classes; k++) if (data[start + k]! > data[start + top]!) top = k;
    if (top !== 0 && top !== previous) read.push({ character: alphabet[top]!, probability: 0, step });
    const last = read[read.length - 1];
    if (top !== 0 && last) last.probability = Math.max(last.probability, data[start + top]!);
    previous = top;
  }
  const confidence = sum(read.map(({ probability }) => probability)) / Math.max(1, read.length);
  const weakest = Math.min(confidence, ...read.filter(({ character }) => /\d/.test(character)).map(({ probability }) => probability));
  const gap = typicalGap(read.map(({ step }) => step));
  const space = alphabet.indexOf(' ');
  const text = read
    .map(({ character, step }, index) => {
      const previous = read[index - 1];
      if (!previous || !gap || step - previous.step < LOST_SPACE.gaps * gap || !/[A-Z]/i.test(previous.character + character))
        return character;
      const between = Array.from({ length: step - previous.step }, (_, offset) => data[(previous.step + offset) * classes + space]!);
      return Math.max(...between) > LOST_SPACE.probability ? ` ${character}` : character;
    })
    .join('');
  const hasHole = read.slice(1).some(({ character, step }, index) => {
    const previous = read[index]!;
    return gap && step - previous.step >= HOLE_GAPS * gap && /\d\d/.test(previous.character + character);
  });
  return { text: text.replace(/ +/g, ' ').trim(), confidence, weakest, spacing: gap && gap / stepCount, hasHole, steps };
}

/** The log of the probability that a strip says this text, summed over every way of aligning the two. */
export function logLikelihood(steps: Tensor, text: string, alphabet: readonly string[]): number {
  const classes = steps.dims[2]!;
  const space = alphabet.indexOf(' ');
  // Spaces come and go between looks and case is never compared, so a space counts as a blank and both cases as one letter.
  const letters = [...text.toUpperCase().replace(/ /g, '')].map(letter => ({
    upper: alphabet.indexOf(letter),
    lower: alphabet.indexOf(letter.toLowerCase()),
  }));
  if (letters.some(({ upper }) => upper < 0)) return -Infinity;

  // Even states are the blanks around the letters.
  const paths = new Float64Array(2 * letters.length + 1);
  paths[0] = 1;
  let logScale = 0;
  for (let start = 0; start < steps.data.length; start += classes) {
    const at = (index: number) => steps.data[start + index]! + 1e-9;
    const blank = at(0) + at(space);
    let scale = 0;
    // Backwards, so that the earlier states still hold the last step's paths.
    for (let state = paths.length - 1; state >= 0; state--) {
      const arriving = paths[state]! + (state > 0 ? paths[state - 1]! : 0);
      if (state % 2 === 0) paths[state] = arriving * blank;
      else {
        const { upper, lower } = letters[state >> 1]!;
        const skipping = state > 1 && letters[(state >> 1) - 1]!.upper !== upper ? paths[state - 2]! : 0;
        paths[state] = (arriving + skipping) * (at(upper) + (lower === upper ? 0 : at(lower)));
      }
      scale = Math.max(scale, paths[state]!);
    }
    logScale += Math.log(scale);
    for (let state = 0; state < paths.length; state++) paths[state]! /= scale;
  }
  return logScale + Math.log(paths[paths.length - 1]! + (paths[paths.length - 2] ?? 0));
}
