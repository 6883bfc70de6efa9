import type { Figure } from './figures';
import { anyOf, everywhere, regex } from './regex';
import { cellsOf, type Layout, type Row } from './rows';
import type { Sections } from './sections';
import { compact, distance, isSpelling, mentionOf, ONLY_LOOK_ALIKES } from './spelling';
import { type Mark, MARK_COMPANIONS, MARK_WORDS, OWN_COPY_WORDS, TERMINAL_SIGNS } from './vocabulary/marks';
import { NO_LETTER_AFTER, NO_LETTER_BEFORE } from './vocabulary/patterns';

const MARKS = MARK_WORDS.map(({ mark, anywhere, onOwnLine, innocent }) => ({
  mark,
  onOwnLine: [...onOwnLine, ...anywhere].map(compact),
  isMentioned: mentionOf(anywhere, ONLY_LOOK_ALIKES),
  isInnocent: mentionOf(innocent, ONLY_LOOK_ALIKES),
}));
const SIGNS = TERMINAL_SIGNS.map(sign => mentionOf(sign));
const mentionsOwnCopy = mentionOf(OWN_COPY_WORDS);
const COMPANION = new RegExp([...MARK_COMPANIONS].sort((a, b) => b.length - a.length).join('|'));
/** A row of asterisks is often read as X's. */
const TRIMMING = anyOf(COMPANION, /X/);
const TRIMMINGS = everywhere(regex`^${TRIMMING}+|${TRIMMING}+$`);
const SEPARATE_NUMBER = regex`${NO_LETTER_BEFORE}\d+${NO_LETTER_AFTER}`;
const LAST_NUMBER = /\d+\W*$/;
const NUMBERS = everywhere(anyOf(SEPARATE_NUMBER, LAST_NUMBER));
const PART_BREAK = /[*=#()[\]<>:]+| - /;
/** `Reprint: 0`, `Void: 0`. */
const COUNT_OF_ZERO = /^\W*[A-Z -]+\W+0$/;
const COPY_WORD = /\b(?:C[O0]PY|SALINAN|DUPLIKAT)\b/;
const PRINTING_WORD = /CETAK(?:AN)?|PRINT/;
/** `Cetakan ke-2`. */
const REPEAT_PRINTING = regex`${PRINTING_WORD} ?KE\W*[2-9]`;
const FEWEST_TERMINAL_SIGNS = 2;
/** One unit may be taken back from a row that sold up to this many. */
const MOST_UNITS = 4;

/** Smudges turn into short words by chance, so those may have only one look-alike. */
const isCloseSpelling = (text: string, word: string) => isSpelling(text, word) && (word.length > 5 || distance(text, word) <= 0.5);

function isWholeText(text: string, words: string[]): boolean {
  const letters = compact(text.replace(NUMBERS, '')).slice(0, 60);
  const spellings = [letters, letters.replace(TRIMMINGS, '')];
  return words.some(word => spellings.some(spelling => isCloseSpelling(spelling, word) || spelling.startsWith(word + word)));
}

const MARK_SPELLINGS = MARKS.flatMap(({ onOwnLine }) => onOwnLine);

/** Whether a line could be a mark with a letter or two lost, and so deserves a closer look. */
export function resemblesMark(text: string): boolean {
  const letters = compact(text);
  return MARK_SPELLINGS.some(word => Math.abs(word.length - letters.length) <= 2 && distance(letters, word) <= 0.3 * word.length);
}

/** Outside the items, the word is a mark even in a sentence, unless the copy is the shopper's own. */
const speaksOfCopy = (text: string) => COPY_WORD.test(text) && !mentionsOwnCopy(text);

/** Words set off by asterisks or brackets, or after a colon, count as a line of their own. */
const partsOf = (row: Row) =>
  [row, ...(COPY_WORD.test(row.text) && mentionsOwnCopy(row.text) ? [] : cellsOf(row))]
    .flatMap(({ text }) => [text, ...text.split(PART_BREAK)])
    .filter(part => /[A-Z]/.test(part));

/** What the paper says against its being an original, paid receipt. */
export function findMarks({ rows, asides }: Layout, figures: Figure[], sections: Sections): Mark[] {
  // Among the items, VOID or BATAL with a negative amount takes back one item. A discount or a stray dash matches no price above it.
  const takenBack = sections.items.filter(
    ({ row, value, isNegative }) =>
      isNegative &&
      sections.items.some(item => item.row < row && !item.isNegative && item.value % value === 0 && item.value <= MOST_UNITS * value)
  );
  const isAboutAnItem = (index: number) => sections.isBody(index) && takenBack.some(({ row }) => row >= index - 1 && row <= index + 3);

  const marks = MARKS.filter(({ mark, onOwnLine, isMentioned, isInnocent }) =>
    [...rows, ...asides].some((row, index) => {
      if (COUNT_OF_ZERO.test(row.text)) return false;
      if (mark === 'copy' && (REPEAT_PRINTING.test(row.text) || (!sections.isBody(index) && speaksOfCopy(row.text)))) return true;
      const parts = [...new Set(partsOf(row))].filter(part => !isInnocent(part));
      const isExcused = mark === 'void' && isAboutAnItem(index);
      return parts.some(part => isMentioned(part) || (!isExcused && isWholeText(part, onOwnLine)));
    })
  ).map(({ mark }) => mark);

  // A receipt may carry the terminal's details too, but a slip lists nothing that was bought.
  const listsPurchases =
    sections.items.some(({ kind, label }) => kind === 'other' && /\w/.test(label.replace(/RP|IDR/, ''))) ||
    figures.some(({ kind }) => kind === 'subtotal');
  const isSlip = !listsPurchases && SIGNS.filter(isShown => rows.some(({ text }) => isShown(text))).length >= FEWEST_TERMINAL_SIGNS;
  return isSlip ? [...marks, 'card_slip'] : marks;
}
