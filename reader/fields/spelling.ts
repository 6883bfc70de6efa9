import { LOOK_ALIKES } from './vocabulary/lookAlikes';

const LOOK_ALIKE_COST = 0.4;
/** The most that may be wrong: two look-alikes and no real mistake. */
export const ONLY_LOOK_ALIKES = 0.9;

const substitutionCosts = new Float32Array(128 * 128).fill(1);
for (const group of LOOK_ALIKES) {
  for (const a of group) for (const b of group) substitutionCosts[a.charCodeAt(0) * 128 + b.charCodeAt(0)] = LOOK_ALIKE_COST;
}

// The recogniser hardly tells these apart at all.
for (const [a = '', b = ''] of ['0O', '1I']) substitutionCosts[a.charCodeAt(0) * 128 + b.charCodeAt(0)] = 0.05;

/** With accents split off from their letters. */
export const capitals = (text: string) => text.normalize('NFD').toUpperCase();

/** Capitals and digits alone, since the recogniser loses spaces and punctuation freely. */
export const compact = (text: string) => capitals(text).replace(/[^A-Z0-9]/g, '');

export const wordsOf = (text: string) => text.split(/[^A-Z0-9]+/).filter(Boolean);

export const looksAlike = (a: string, b: string) => LOOK_ALIKES.some(group => group.includes(a) && group.includes(b));

function editCost(text: string, phrase: string, isAnywhere: boolean): number {
  const costs = [];
  for (let j = 0; j <= phrase.length; j++) costs.push(j);
  let cheapest = phrase.length;
  let cost = phrase.length;
  for (let i = 0; i < text.length; i++) {
    const seen = text.charCodeAt(i);
    let diagonal = isAnywhere ? 0 : i;
    cost = isAnywhere ? 0 : i + 1;
    for (let j = 1; j <= phrase.length; j++) {
      const wanted = phrase.charCodeAt(j - 1);
      const above: number = costs[j] ?? 0;
      cost = Math.min(above + 1, cost + 1, diagonal + (seen === wanted ? 0 : (substitutionCosts[seen * 128 + wanted] ?? 1)));
      costs[j] = cost;
      diagonal = above;
    }
    if (cost < cheapest) cheapest = cost;
  }
  return isAnywhere ? cheapest : cost;
}

/** The edit distance of two compact strings, in which a look-alike counts for less than a whole mistake. */
export const distance = (text: string, phrase: string) => editCost(text, phrase, false);

/** The distance from a phrase to the closest stretch of a text, both compact. */
export const distanceWithin = (text: string, phrase: string) => editCost(text, phrase, true);

/** Short words may only have look-alikes: one real mistake turns TUNAI into TUNA. */
const mistakesAllowed = ({ length }: string) =>
  length <= 3 ? 0 : length === 4 ? 0.5 : length <= 6 ? ONLY_LOOK_ALIKES : length <= 10 ? 1.3 : 2.1;

export const isSpelling = (text: string, word: string) =>
  Math.abs(text.length - word.length) <= 2 && distance(text, word) <= mistakesAllowed(word);

const SHORTEST_EMBEDDED = 5;

/** One bit for each letter that occurs, to rule most phrases out without spelling them. */
function lettersIn(text: string): number {
  let letters = 0;
  for (let i = 0; i < text.length; i++) if (text.charCodeAt(i) >= 65) letters |= 1 << (text.charCodeAt(i) - 65);
  return letters;
}

function lacksAtMost(count: number, wanted: number, present: number): boolean {
  let missing = wanted & ~present;
  for (let i = 0; i < count; i++) missing &= missing - 1;
  return missing === 0;
}

/** Picks out the phrases, made compact, that have about the length and the letters of a compact text. Only those are worth spelling. */
export function nearSpellingsOf(phrases: readonly string[]): (text: string) => string[] {
  const wanted = phrases.map(compact).map(phrase => ({ phrase, letters: lettersIn(phrase) }));
  return text => {
    const present = lettersIn(text);
    const near = wanted.filter(({ phrase, letters }) => Math.abs(phrase.length - text.length) <= 2 && lacksAtMost(2, letters, present));
    return near.map(({ phrase }) => phrase);
  };
}

/** A test for any of these phrases in a row's text, allowing for misread letters and lost spaces. Short ones must be whole words. */
export function mentionOf(phrases: readonly string[], mostMistakes = Infinity): (text: string) => boolean {
  const wanted = phrases.map(spaced => {
    const phrase = compact(spaced);
    // One real mistake in a short word turns TOTAL TAGIHAN into TOTAL TAX.
    const hasShortWord = /(^| )\w{1,4}( |$)/.test(spaced) && phrase.length <= 10;
    return {
      phrase,
      letters: lettersIn(phrase),
      allowed: Math.min(mistakesAllowed(phrase), hasShortWord ? ONLY_LOOK_ALIKES : mostMistakes),
    };
  });
  return text => {
    const joined = text.replace(/[^A-Z0-9]/g, '');
    const present = lettersIn(joined);
    const words = text.split(/[^A-Z]+/).concat(wordsOf(text));
    return wanted.some(({ phrase, letters, allowed }) => {
      if (joined.length < phrase.length - 2 || !lacksAtMost(phrase.length < SHORTEST_EMBEDDED ? 1 : 2, letters, present)) return false;
      if (phrase.length >= SHORTEST_EMBEDDED) return distanceWithin(joined, phrase) <= allowed;
      return [joined, ...words].some(word => word.length === phrase.length && isSpelling(word, phrase));
    });
  };
}

const PATTERN_FOR: Record<string, string> = {
  ' ': '[ ._]{0,2}',
  O: '[O0]',
  I: '[I1L]',
  L: '[L1I]',
  S: '[S5]',
  M: '[MNH]',
  N: '[NMH]',
  B: '[B8]',
};

/** A pattern for any of these phrases, longest first, for rules that need to know where one ends. */
export function patternOf(phrases: readonly string[]): RegExp {
  const longestFirst = [...phrases].sort((a, b) => b.length - a.length);
  return new RegExp(longestFirst.map(phrase => phrase.replace(/./g, character => PATTERN_FOR[character] ?? character)).join('|'));
}

const SHORTEST_SMUDGED = 6;

/** A pattern for the long ones of these words, each with one inner letter misread or lost. */
export function smudgedPatternOf(words: readonly string[]): RegExp {
  const sourceOf = (letters: string) => patternOf([letters]).source;
  const spellings = words
    .filter(({ length }) => length >= SHORTEST_SMUDGED)
    .flatMap(word => [...word.slice(1)].map((_, at) => `${sourceOf(word.slice(0, at + 1))}\\w?${sourceOf(word.slice(at + 2))}`));
  return new RegExp(spellings.join('|'));
}
