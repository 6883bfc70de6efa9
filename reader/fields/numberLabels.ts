import { anyOf, everywhere, regex } from './regex';
import { patternOf, smudgedPatternOf } from './spelling';
import * as WORDS from './vocabulary/numbers';
import { NO_LETTER_AFTER, NO_LETTER_BEFORE } from './vocabulary/patterns';

const WORD_START = /(?<![A-Z0-9])/;
const NUMBER_WORD = anyOf(patternOf(WORDS.NUMBER_WORDS), /#/);
const WORD_GAP = /[ .]*/;

/** A word joined to what follows, as in `INV/2027/001`, is the number's own prefix. */
const NOT_JOINED = /(?![/-]\w)/;
const MISREAD_NO = /[NMH] ?[O0DQ](?![A-Z])/;

/** `No. Struk` or `Receipt #`. A long word may be smudged, or run into the one before it. */
function withNumberWord(words: string[]): RegExp {
  const [word, smudged] = [patternOf(words), smudgedPatternOf(words)];
  return anyOf(
    regex`${NO_LETTER_BEFORE}${NUMBER_WORD}${WORD_GAP}${anyOf(word, smudged)}${NOT_JOINED}`,
    regex`${anyOf(regex`${NO_LETTER_BEFORE}${word}`, smudged)}${WORD_GAP}${anyOf(NUMBER_WORD, MISREAD_NO)}`
  );
}

const NOT_A_PREFIX = regex`${NO_LETTER_AFTER}${NOT_JOINED}`;
const BREAK_OR_SHORT_NUMBER_AFTER = /(?=\W|\d{1,6}(?!\w))/;
/** `Struk:` or `Bill 42`. */
const withoutNumberWord = (words: string[]) => regex`${WORD_START}${patternOf(words)}${NOT_A_PREFIX}${BREAK_OR_SHORT_NUMBER_AFTER}`;

const LONG_CODE_AFTER = /(?=[A-Z]{0,2}\d[\w-]{7})/;
/** With its space lost, only the start of a row and a long code show that a word is a label. */
const GLUED_LABEL = regex`^${patternOf(WORDS.GLUED_SALE_WORDS)}${LONG_CODE_AFTER}`;

const STRAY_LETTER_BEFORE_COLON = /[A-Z](?=\.?:)/;
const BARE_WORD = regex`${WORD_START}${patternOf(['NOMOR', 'NUMBER', 'NO'])}${anyOf(STRAY_LETTER_BEFORE_COLON, NO_LETTER_AFTER)}`;
/** The `105T#14/` of `N105T#14/08`: a number, and then a date under a label of one letter. */
const NUMBER_THEN_LABELLED_DATE = /\d{2,6} ?[A-Z]#?\d\d\//;
const BARE_N = regex`${NO_LETTER_BEFORE}N(?: ?#|(?=${NUMBER_THEN_LABELLED_DATE}))`;
/** At the start of a row, or after a figure, a time or a divider. */
const BARE_HASH = /(?<=^|\d |[:|] |\d ?[AP]M ?|:\d\d)#/;

const SALE_LABEL = anyOf(
  withNumberWord([...WORDS.SALE_WORDS, ...WORDS.VAGUE_SALE_WORDS]),
  withoutNumberWord(WORDS.SALE_WORDS),
  GLUED_LABEL
);
const ORDER_LABEL = anyOf(withNumberWord(WORDS.ORDER_WORDS), withoutNumberWord(WORDS.ORDER_WORDS));
/** Says "number", and not of what. */
const BARE_LABEL = anyOf(BARE_WORD, BARE_N, BARE_HASH);
/** `CB#`: a word of the till's own. */
const UNKNOWN_LABEL = /(?<=[A-Z][ .]?|\d)#(?=\W*\w{3})/;
const PUNCTUATION = /[ .:;#=[\]()|_-]*/;

/** Each kind of label, with the punctuation up to its number. */
export const LABELS = (
  [
    ['saleLabel', SALE_LABEL],
    ['orderLabel', ORDER_LABEL],
    ['bareLabel', BARE_LABEL],
    ['place', UNKNOWN_LABEL],
  ] as const
).map(([evidence, label]) => ({ evidence, pattern: everywhere(regex`${label}${PUNCTUATION}`) }));

/** The next label on the row, run into the number, and all that follows it. */
export const FOLLOWING_LABEL = regex`(?<=\w{3})${patternOf(WORDS.FOLLOWING_LABELS)}(?![/-]).*$`;

/** The `-REG 12` of `58 -REG 12`. */
export const DASHED_LABEL = regex`(?<=^\d+) ?- ?${patternOf(WORDS.OTHER_NUMBER_LABELS)}${NOT_A_PREFIX}.*$`;

/** Of a label: whether it says outright that a number follows. */
export const HAS_NUMBER_WORD = regex`#|^${NUMBER_WORD}(?!TA)|${NUMBER_WORD}\W*$`;

/** Of a label: its last word, where that may as well be the number's own prefix, as in `TRX 0042`. */
export const POSSIBLE_PREFIX = regex`${NO_LETTER_BEFORE}(?!${NUMBER_WORD} ?$)[A-Z]{2,4} ?$`;

/** `Meja No.` or `Telp`. */
export const ENDS_IN_OTHER_LABEL = regex`${NO_LETTER_BEFORE}${patternOf(WORDS.OTHER_NUMBER_LABELS)}${WORD_GAP}${NUMBER_WORD}?[ .#]*$`;

/** A lone 0 or 1 may be a misread letter. */
const SURE_DIGITS_AFTER = /(?=.*[2-9]|.*\d{3})/;
/** `INV/2027/001`. */
export const PREFIXED_BY_SALE_WORD = regex`^${patternOf(WORDS.SALE_WORDS)}${NO_LETTER_AFTER}${SURE_DIGITS_AFTER}`;
