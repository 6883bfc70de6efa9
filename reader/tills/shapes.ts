// The shape of a receipt number. It holds no digit, so that nothing here can turn one digit into another.
import { compact, looksAlike } from '../fields/spelling';
import { DIGIT_FOR, LETTER_FOR } from '../fields/vocabulary/lookAlikes';

/** One character in this many may be settled. */
const CHARACTERS_A_MISREAD = 4;
/** In a random code, a few examples agree by chance on which places hold digits. */
const AROUND_RANDOM = /[#@]{0,3}\?[#@]{0,3}/g;

export const shapeOf = (number: string) => compact(number).replace(/\d/g, '#');

/** `INV####` and `INV#####` are one way of numbering. */
export const outlineOf = (shape: string) => shape.replace(/#+/g, '#');

/** The shape that these, of one length, all have. */
export function commonShape([first = '', ...others]: string[]): string {
  const places = [...first].map((character, at) => {
    const seen = [character, ...others.map(shape => shape.charAt(at))].join('');
    if ([...seen].every(other => other === character)) return character;
    // People type O for 0 and I for 1, and the other way round.
    return /^[#OI]+$/.test(seen) ? '#' : seen.includes('#') ? '?' : '@';
  });
  return places.join('').replace(AROUND_RANDOM, stretch => '?'.repeat(stretch.length));
}

function characterFor(seen: string, place: string): string | undefined {
  const isDigit = /\d/.test(seen);
  if (place === '?' || place === seen) return seen;
  if (place === '#') return isDigit ? seen : DIGIT_FOR[seen];
  if (place === '@') return isDigit ? LETTER_FOR[seen] : seen;
  return looksAlike(seen, place) ? place : undefined;
}

/** The number as it must have been printed to have this shape, or null when that takes more than a few look-alikes. */
export function settle(number: string, shape: string): string | null {
  const seen = [...compact(number)];
  if (seen.length !== shape.length) return null;
  const settled = seen.map((character, at) => characterFor(character, shape.charAt(at)));
  const changes = settled.filter((character, at) => character !== seen[at]).length;
  if (settled.includes(undefined) || changes > seen.length / CHARACTERS_A_MISREAD) return null;
  return number.replace(/[A-Z0-9]/g, () => settled.shift() ?? '');
}

/** The letters that every number of this shape opens with. */
export const prefixOf = (shape: string) => shape.replace(/[^A-Z].*/, '');
