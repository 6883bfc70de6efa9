import { compact } from '../fields/spelling';

const RUN_LENGTH = 5;

/** The characters that are most often taken for one another, each with the one that stands for them all. */
const FOLDED: Record<string, string> = { O: '0', Q: '0', D: '0', I: '1', L: '1', S: '5', B: '8', N: 'M', H: 'M' };

/** Each run of letters and digits in a text, as a number. A text shorter than a run is one run. */
export function runsOf(text: string, length = RUN_LENGTH): number[] {
  const letters = compact(text).replace(/[A-Z]/g, letter => FOLDED[letter] ?? letter);
  const count = letters.length < 2 ? 0 : Math.max(1, letters.length - length + 1);
  return Array.from({ length: count }, (_, start) => parseInt(letters.slice(start, start + length), 36));
}

export const runsOfRows = (rows: { text: string }[], length?: number) => new Set(rows.flatMap(({ text }) => runsOf(text, length)));

export const countIn = <Item>(items: Iterable<Item>, others: ReadonlySet<Item>) => [...items].filter(item => others.has(item)).length;

/** From 0, with nothing in common, to 1, with everything. */
export const overlapOf = <Item>(one: ReadonlySet<Item>, other: ReadonlySet<Item>) =>
  (2 * countIn(one, other)) / (one.size + other.size || 1);
