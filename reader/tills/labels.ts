import { overlapOf, runsOf } from './runs';

const MOST_LETTERS = 8;
/** About ten pairs of letters share each hash, in case the word was someone's name. */
const HASHES = 61;
const LAST_WORDS = /(?:[A-Z][A-Z01]*[ .]{0,2})?[A-Z][A-Z01]*(?=[^\w|]*$)/;

/** Hashes of the words that end a text, which are the label of whatever follows. */
export function labelEnding(text: string): number[] {
  const letters = (LAST_WORDS.exec(text)?.[0] ?? '').replace(/\W/g, '').slice(-MOST_LETTERS);
  return runsOf(letters, 2)
    .map(pair => pair % HASHES)
    .sort((a, b) => a - b);
}

export const isSameLabel = (one: number[], other: number[]) => overlapOf(new Set(one), new Set(other)) >= 0.6;
