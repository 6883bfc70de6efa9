import type { Mark } from '../../domain/claims/reading';
import { kindOfLabel, PAYMENT_KINDS } from './figures';
import type { PlacedRow } from './places';
import type { Receipt } from './receipt';
import { anyOf, regex } from './regex';
import { compact, distance, mentionOf, nearSpellingsOf, ONLY_LOOK_ALIKES } from './spelling';
import { MARK_WORDS, OWN_COPY_WORDS, STAMP_COMPANIONS, TITLE_COMPANIONS } from './vocabulary/marks';
import { wholeTextOf, wordingOf } from './wording';

/** One wrong letter turns a shorter title into a common word: PREVIEW into REVIEW, CHECKER into CHECKED. */
const SHORTEST_MISSPELT_TITLE = 10;

const KINDS = MARK_WORDS.map(({ mark, isCitedBySales, statements = [], keywords = [], ...words }) => ({
  mark,
  isCitedBySales,
  isStatement: mentionOf(statements, ONLY_LOOK_ALIKES),
  hasRemark: wordingOf(words.remarks ?? []),
  isStamp: wholeTextOf([...(words.stamps ?? []), ...statements], STAMP_COMPANIONS),
  isTitle: wholeTextOf([...(words.titles ?? []), ...keywords], TITLE_COMPANIONS, SHORTEST_MISSPELT_TITLE),
  isUnpaidTitle: wholeTextOf(words.unpaidTitles ?? [], [], SHORTEST_MISSPELT_TITLE),
  hasKeyword: wordingOf(keywords),
  isInnocent: wordingOf(words.innocent ?? []),
}));
type Kind = (typeof KINDS)[number];

/** A line with more letters than this is a sentence. */
const LONGEST_TITLE = 40;
/** One unit may be taken back from a row that sold up to this many. */
const MOST_UNITS = 4;

const PART_BREAK = /[*=#()[\]<>:]+| - /;
const SET_OFF = /^[*=#<>[-]\D+[*=#<>\]-]$/;
const PRICE = /\d[.,]\d{3}\W*$|\d[.,]\d\d$/;
/** `Reprint: 0`, `Void: 0`. */
const COUNT_OF_ZERO = /^\W*[A-Z -]+\W+0(?:[.,]00)?$/;
/** `No refund`, and not `No. Retur: 12`. */
const DENIAL = /^\W*NO(?!TA|MOR) ?RE\D*$/;
/** Without its spaces, `Nota / Receipt` is `Not a receipt`. */
const BILINGUAL_TITLE = /\bNOTA ?\/ ?RECEIPT/;
const HARMLESS_ROW = anyOf(COUNT_OF_ZERO, DENIAL, BILINGUAL_TITLE);
const LIST = /[A-Z] ?[,&] ?[A-Z]/;
const saysPaid = wordingOf(['LUNAS', 'PAID']);

const COPY_WORD = /\b(?:C[O0]PY|SALINAN|DUPLIKAT)\b/;
const PRINTING_WORD = /CETAK(?:AN)?|PRINT/;
/** `Cetakan ke-2`. */
const REPEAT_PRINTING = regex`${PRINTING_WORD} ?KE\W*[2-9]`;
const THIS_IS = /THIS(?: RECEIPT)? ?(?:IS(?: ONLY)? ?A?)?|ADALAH|HANYA|MERUPAKAN/;
/** `Store copy`, `Copy of the original`, `This is a copy of…`. Elsewhere in a sentence, the word is about some other paper. */
const CALLS_ITSELF_COPY = anyOf(regex`^\W*${COPY_WORD}`, regex`${COPY_WORD}[\W\d]*$`, regex`${THIS_IS} ${COPY_WORD}`);
const mentionsOwnCopy = mentionOf(OWN_COPY_WORDS);
const isOwnCopy = (text: string) => COPY_WORD.test(text) && mentionsOwnCopy(text);

const nearStamps = nearSpellingsOf(MARK_WORDS.flatMap(({ statements = [], stamps = [] }) => [...statements, ...stamps]));

/** Whether a line could be a mark with a letter or two lost, and so deserves a closer look. */
export function resemblesMark(text: string): boolean {
  const letters = compact(text);
  return nearStamps(letters).some(word => distance(letters, word) <= 0.3 * word.length);
}

/** Words set off by asterisks or brackets, or after a colon, count as a line of their own. An item's name is left out. */
function partsOf({ text, cells, place }: PlacedRow): string[] {
  const lettered = cells.filter(cell => /[A-Z]/.test(cell));
  const lines = place === 'item' ? lettered.slice(1) : [text, ...(isOwnCopy(text) ? [] : lettered)];
  return [...new Set(lines.flatMap(line => [line, ...line.split(PART_BREAK)]))].filter(part => /[A-Z]/.test(part));
}

function speaksOfCopy({ text, place, isRunOn }: PlacedRow, { isInnocent }: Kind): boolean {
  const isOwnSentence = (place === 'head' || place === 'foot') && !isRunOn && !LIST.test(text);
  return REPEAT_PRINTING.test(text) || (isOwnSentence && CALLS_ITSELF_COPY.test(text) && !isOwnCopy(text) && !isInnocent(text));
}

/** Among the items, VOID or RETUR with a negative amount takes back one item. A discount or a stray dash matches no price above it. */
function isAboutAnItem({ sections }: Receipt, index: number): boolean {
  const { items } = sections;
  const nearby = items.filter(({ row, isNegative }) => isNegative && row >= index - 1 && row <= index + 3);
  return (
    sections.isBody(index) &&
    nearby.some(({ row, value }) =>
      items.some(item => item.row < row && !item.isNegative && item.value % value === 0 && item.value <= MOST_UNITS * value)
    )
  );
}

const showsPayment = ({ text, place }: PlacedRow) =>
  saysPaid(text) || (place === 'foot' && [...PAYMENT_KINDS, 'change'].includes(kindOfLabel(text)));

/** Whether the row is a detail, such as `Quotation: Q-17`, on a paper that has a number of its own. */
function isReference({ layout, numbers }: Receipt, { text, index, isPolicy }: PlacedRow): boolean {
  const isElsewhere = ({ lines }: Receipt['numbers'][number]) => !lines.some(line => layout.rows[index]?.lines.includes(line));
  return /\d\d|[:#] ?\w/.test(text) && !isPolicy && numbers.some(isElsewhere);
}

/** Among the items a title has no price. In the foot it is set off, and heads no advert. */
function mayHoldTitle({ text, place, isAdvert }: PlacedRow, next: PlacedRow | undefined): boolean {
  if (place === 'foot') return SET_OFF.test(text) && !isAdvert && !next?.isAdvert;
  return !isAdvert && (place === 'head' || !PRICE.test(text));
}

function isHeading(part: string, row: PlacedRow, kind: Kind, isPaid: boolean): boolean {
  if (kind.isTitle(part)) return true;
  if (row.place !== 'head') return false;
  if (!isPaid && !/\d/.test(row.text) && kind.isUnpaidTitle(row.text)) return true;
  return !row.isPolicy && kind.hasKeyword(part) && compact(part).length <= LONGEST_TITLE && !LIST.test(part);
}

/** A mark that is printed between an item's name and its price stands where the name should. */
const isStampOverItem = ({ place, text, isInCapitals }: PlacedRow, { isStamp, isInnocent }: Kind) =>
  place === 'item' && isInCapitals && !/\d/.test(text) && isStamp(text) && !isInnocent(text);

/** The marks that the paper's words give it, each word by where it stands. */
export function marksInWords(receipt: Receipt, rows: PlacedRow[]): Mark[] {
  const isPaid = rows.some(showsPayment);

  function isMarked(row: PlacedRow, parts: string[], kind: Kind): boolean {
    if (parts.some(part => kind.isStatement(part) || (kind.hasRemark(part) && !row.isPolicy && !row.isRunOn))) return true;
    if (isStampOverItem(row, kind)) return true;
    // `Retur: maksimal 7 hari` has a stamp's word alone before its colon.
    if (row.isRunOn || (row.isPolicy && row.text.includes(':'))) return false;
    const isTitled = mayHoldTitle(row, rows[row.index + 1]) && parts.some(part => isHeading(part, row, kind, isPaid));
    if (!isTitled && !parts.some(kind.isStamp)) return false;
    if (kind.isCitedBySales) return !(isPaid && isReference(receipt, row));
    return !(['void', 'return'].includes(kind.mark) && isAboutAnItem(receipt, row.index));
  }

  const telling = rows.filter(({ text, isCondition }) => !isCondition && !HARMLESS_ROW.test(text));
  return telling.flatMap(row => {
    const parts = partsOf(row);
    const suspectsFor = (kind: Kind) => parts.filter(part => !kind.isInnocent(part));
    const kinds = KINDS.filter(kind => (kind.mark === 'copy' && speaksOfCopy(row, kind)) || isMarked(row, suspectsFor(kind), kind));
    return kinds.map(({ mark }) => mark);
  });
}
