import { distance } from '../fields/spelling';
import { overlapOf, runsOf } from './runs';

/** Two texts this much alike are taken for one row of the till's template. */
export const ALIKE = 0.5;
/** Text that was read with less confidence may differ by misreading alone: in a few characters, or altogether. */
export const LEGIBLE = { alike: 0.9, unlike: 0.8 };
/** A wrong digit says more than a wrong letter: two outlets' phone numbers may differ in no more than two. */
const EXTRA_PER_DIGIT = 1;

export const pairsOf = (text: string) => new Set(runsOf(text, 2));

/** From 0 to 1, by the pairs of letters that two texts share. */
export const likenessOf = (one: string, other: string) => overlapOf(pairsOf(one), pairsOf(other));

/** Characters that are merely lost don't count, since faded print loses many. */
const replaced = (one: string, other: string) => distance(one, other) - Math.abs(one.length - other.length);
const digitsOf = (text: string) => text.replace(/\D/g, '');

/** How many characters of one compact text stand where the other has something else. */
export function alterationOf(one: string, other: string): number {
  const characters = replaced(one, other);
  return characters + EXTRA_PER_DIGIT * Math.min(characters, replaced(digitsOf(one), digitsOf(other)));
}
