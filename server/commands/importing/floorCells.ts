import { foldText } from '../../../domain/common/search';
import { createLookup } from './words';

const storeyNamed = createLookup({
  g: ['gf', 'ground', 'dasar', 'ld'],
  lg: ['lgf', 'lower ground'],
  ug: ['ugf', 'upper ground'],
  m: ['mz', 'mezzanine', 'mezanin'],
  1: ['first', 'satu', 'i'],
  2: ['second', 'dua', 'ii'],
  3: ['third', 'tiga', 'iii'],
  4: ['fourth', 'empat', 'iv'],
  5: ['fifth', 'lima', 'v'],
});

const FLOOR_WORD = /\b(floor|fl|level|lvl|lantai|lt)(?![a-z])/g;
const NUMBERED = /^[lf]?0*(\d+)(?:st|nd|rd|th|f)?$/;
/** Floor -1 is not floor 1, but `Lt-1` is. */
const MINUS = /(^|\s)[-−–]\d/;
/** A title may say more, as `A. LANTAI DASAR (GF)` and `Lantai 2 - Kuliner` do. */
const BETWEEN_TITLE_PARTS = /^(?:[A-Z]|[IVX]+|\d+)[.)] (?=\D)|[():]|\s[-–]\s/;

/** The same for every way to write one floor. No two floors are taken for one: not `G` and `1`, nor `B1` and `LG`. */
function floorKey(name: string): string {
  const rest = foldText(name).replace(FLOOR_WORD, '').replace('basement', 'b').replaceAll(' ', '');
  return (MINUS.test(name) ? '-' : '') + (storeyNamed(rest) ?? rest.replace(NUMBERED, '$1'));
}

/** Finds the one floor of the mall that a text names. Where it fits two, only the mall's own spelling will do. */
export function createFloorFinder(floors: string[]): (text: string) => string | undefined {
  const keys = floors.map(floorKey);
  const named = (text: string) => {
    const key = floorKey(text);
    const fitting = floors.filter((_, index) => keys[index] === key);
    return fitting.length === 1 ? fitting[0] : fitting.find(name => name.toLowerCase() === text.toLowerCase());
  };
  return text => {
    const [floor, other] = new Set(text.split(BETWEEN_TITLE_PARTS).flatMap(part => (part.trim() && named(part.trim())) || []));
    return named(text) ?? (other ? undefined : floor);
  };
}
