import { spellingKey } from '../../../domain/common/search';

/** What people and exports write for "none". */
export const NOTHING = /^([-–—]*|null|0000-00-00( 00:00:00)?)$/i;
export const TOTAL = /^((grand|sub) ?)?(total|jumlah)\b/i;
/** Text that was copied from a chat or a web page brings invisible marks along. */
const INVISIBLE = /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

export const plain = (cell = '') => cell.replace(INVISIBLE, '').replace(/\s+/g, ' ').trim();

export const filled = (cell = '') => (NOTHING.test(cell) ? undefined : cell);

/** Every phrase that takes one word, or none for '', from each list in turn. */
export const joined = (...lists: string[][]) =>
  lists.reduce((phrases, words) => phrases.flatMap(start => words.map(word => `${start} ${word}`)));

/** Finds a meaning by its own name or one of its other words, however that is spelled. */
export function createLookup<Meaning extends string>(words: Record<Meaning, string[]>): (text: string) => Meaning | undefined {
  const meanings = Object.keys(words) as Meaning[];
  const byKey = new Map(meanings.flatMap(meaning => [meaning, ...words[meaning]].map(word => [spellingKey(word), meaning])));
  return text => byKey.get(spellingKey(text));
}
