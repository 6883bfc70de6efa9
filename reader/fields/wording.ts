// Ways of finding words in a row, stricter than `mentionOf`: here a word that is found by chance turns an honest receipt away.
import { anyOf, everywhere, regex } from './regex';
import { compact, distance, isSpelling, nearSpellingsOf, ONLY_LOOK_ALIKES, patternOf } from './spelling';
import { NO_LETTER_AFTER, NO_LETTER_BEFORE } from './vocabulary/patterns';

const ANYWHERE = /(?:)/;
const NOTHING = /(?!)/;
const SHORTEST_EMBEDDED = 5;
const ONE_LOOK_ALIKE = 0.5;
const ONE_MISTAKE = 1 + ONLY_LOOK_ALIKES;
const MOST_LETTERS = 60;

/** As in `TOP-UP` and `S/D`. */
const JOINER = /(?<=[A-Z])[-/](?=[A-Z])/g;
const SEPARATE_NUMBER = regex`${NO_LETTER_BEFORE}\d+${NO_LETTER_AFTER}`;
const LAST_NUMBER = /\d+\W*$/;
const NUMBERS = everywhere(anyOf(SEPARATE_NUMBER, LAST_NUMBER));

const patternOrNothing = (phrases: string[]) => (phrases.length > 0 ? patternOf(phrases) : NOTHING);
const isShort = (phrase: string) => compact(phrase).length < SHORTEST_EMBEDDED;

/** A short word hides inside too many others, so nothing may be joined to one that begins or ends a phrase. */
function boundedPatternOf(phrase: string): RegExp {
  const before = isShort(phrase) || /^\w{1,3} /.test(phrase) ? NO_LETTER_BEFORE : ANYWHERE;
  const after = isShort(phrase) || / \w{1,3}$/.test(phrase) ? NO_LETTER_AFTER : ANYWHERE;
  return regex`${before}${patternOf([phrase])}${after}`;
}

/** A test for any of these phrases, which may have lost their spaces but gained none. */
export function wordingOf(phrases: string[], place = ANYWHERE): (text: string) => boolean {
  const pattern = regex`${place}${anyOf(NOTHING, ...phrases.map(boundedPatternOf))}`;
  return text => pattern.test(text.replace(JOINER, ' '));
}

/** Smudges turn into short words by chance, so those may have only one look-alike. Two real mistakes turn SUCCESSFUL into its opposite. */
function isCloseSpelling(text: string, word: string, shortestMisspelt: number): boolean {
  const allowed = word.length <= 5 ? ONE_LOOK_ALIKE : word.length < shortestMisspelt ? ONLY_LOOK_ALIKES : ONE_MISTAKE;
  return isSpelling(text, word) && distance(text, word) <= allowed;
}

/** A test for a text that is one of these phrases, with nothing beside it but numbers, ornaments, companions and more of them. */
export function wholeTextOf(phrases: string[], companions: string[], shortestMisspelt = 0): (text: string) => boolean {
  const word = patternOrNothing(phrases.map(compact));
  const nearSpellings = nearSpellingsOf(phrases);
  // A row of asterisks is often read as X's.
  const companion = anyOf(patternOrNothing(companions.map(compact)), /X/);
  const alone = regex`^${companion}*${word}${anyOf(word, companion)}*$`;
  // A word that is repeated across the paper may be cut off at its edge.
  const exactly = anyOf(alone, regex`^${word}{2}`);
  const trimmings = everywhere(regex`^${companion}+|${companion}+$`);
  return text => {
    const letters = compact(text.replace(NUMBERS, '')).slice(0, MOST_LETTERS);
    const isMisspelt = (spelling: string) => nearSpellings(spelling).some(phrase => isCloseSpelling(spelling, phrase, shortestMisspelt));
    return exactly.test(letters) || [...new Set([letters, letters.replace(trimmings, '')])].some(isMisspelt);
  };
}
