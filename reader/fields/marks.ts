import type { Figure } from './figures';
import { cellsOf, type Layout, type Row } from './rows';
import type { Sections } from './sections';
import { compact, isSpelling, mentionOf } from './spelling';
import { INNOCENT_COPIES, MARK_COMPANIONS, MARK_WORDS, TERMINAL_SIGNS, type Mark } from './vocabulary/marks';

const MARKS = MARK_WORDS.map(({ mark, anywhere, alone }) => ({ mark, alone, isMentioned: mentionOf(anywhere) }));
const SIGNS = TERMINAL_SIGNS.map(mentionOf);
const mentionsInnocentCopy = mentionOf(INNOCENT_COPIES);
const COMPANION = `(?:${[...MARK_COMPANIONS].sort((a, b) => b.length - a.length).join('|')})`;
/** A row of asterisks is often read as X's. */
const TRIMMINGS = new RegExp(`^(?:${COMPANION}|X)+|(?:${COMPANION}|X)+$`, 'g');
const NEVER_REPRINTED = /(?:PRINT|ULANG)\W*0$/;
const FEWEST_TERMINAL_SIGNS = 3;

function standsAlone(text: string, words: string[]): boolean {
  const letters = compact(text.replace(/(?<![A-Z])\d+(?![A-Z])|\d+\W*$/g, '')).slice(0, 60);
  const spellings = [letters, letters.replace(TRIMMINGS, '')];
  return words.some(word => spellings.some(spelling => isSpelling(spelling, word) || spelling.startsWith(word + word)));
}

/** Words set off by asterisks or brackets, or after a colon, stand alone even on a longer line. */
const partsOf = (row: Row) =>
  [row, ...cellsOf(row)].flatMap(({ text }) => [text, ...text.split(/[*=#()[\]<>:]+| - /)]).filter(part => /[A-Z]/.test(part));

/** What the paper says against its being an original, paid receipt. */
export function findMarks({ rows, asides }: Layout, figures: Figure[], sections: Sections): Mark[] {
  // Among the items, VOID or BATAL with a negative amount takes back one item, and "Void: 0" takes back nothing.
  const isAboutAnItem = (index: number) =>
    /\b0$/.test(rows[index]?.text ?? '') ||
    (sections.isBody(index) && sections.items.some(({ row, isNegative }) => isNegative && row >= index - 1 && row <= index + 3));

  const marks = MARKS.filter(({ mark, alone, isMentioned }) =>
    [...rows, ...asides].some((row, index) => {
      if (mark === 'copy' && NEVER_REPRINTED.test(row.text)) return false;
      if (isMentioned(row.text)) return true;
      if ((mark === 'copy' && mentionsInnocentCopy(row.text)) || (mark === 'void' && isAboutAnItem(index))) return false;
      return [...new Set(partsOf(row))].some(part => standsAlone(part, alone));
    })
  ).map(({ mark }) => mark);

  // A receipt may carry the terminal's details too, but a slip lists nothing that was bought.
  const listsPurchases = sections.items.some(({ kind }) => kind === 'other') || figures.some(({ kind }) => kind === 'subtotal');
  const isSlip = !listsPurchases && SIGNS.filter(isShown => rows.some(({ text }) => isShown(text))).length >= FEWEST_TERMINAL_SIGNS;
  return isSlip ? [...marks, 'card_slip'] : marks;
}
