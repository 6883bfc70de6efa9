import { isBase } from './figures';
import { ownNameRemover } from './ownName';
import type { Receipt } from './receipt';
import { anyOf, regex } from './regex';
import { cellsOf } from './rows';
import { patternOf } from './spelling';
import { NO_LETTER_BEFORE } from './vocabulary/patterns';
import { ADVERT_WORDS, CONDITION_WORDS, NAME_ENDINGS, NAME_LABELS, POLICY_WORDS, UNFINISHED_WORDS } from './vocabulary/smallPrint';
import { wordingOf } from './wording';

/** `item` is a row that names something bought, `list` any other among those, and `foot` all from the first sum down. */
type Place = 'head' | 'item' | 'list' | 'foot';

/** A row and where it stands, without the names of the tenant and of people. */
export interface PlacedRow {
  index: number;
  place: Place;
  text: string;
  cells: string[];
  /** It carries on a sentence from the row above. */
  isRunOn: boolean;
  /** It asks or supposes, and does not say what happened. */
  isCondition: boolean;
  isInCapitals: boolean;
  isPolicy: boolean;
  isAdvert: boolean;
}

const NAME_ROWS = 2;

const SOMEONES_NAME = regex`${patternOf(NAME_LABELS)} ?:[^:*]*$`;
const isColumnHeading = wordingOf(['TOTAL', 'QTY', 'AMOUNT']);
const setsCondition = wordingOf(CONDITION_WORDS);
const UNFINISHED = regex`[A-Z] ?${anyOf(regex`${NO_LETTER_BEFORE}${patternOf(UNFINISHED_WORDS)}`, /[/&]/)}$`;
const QUESTION = /[A-Z]\? ?[A-Z]/;
const OPEN_SENTENCE = /[A-Z] [A-Z]+ [A-Z]+$/;
/** `2 x 4.500`, under the name of its item. */
const ONLY_QUANTITY = /^[\d\W]*(?:PCS)? ?[X@](?:RP|[\d\W])*$/;
const PHONE_NUMBER = /(?<![\w/-])\(?0[1-9]\d{1,2}[ )-]+\d{3}/;
const NUMBER_OF_DAYS = /\d ?HARI\b/;
const hasPolicyWord = wordingOf(POLICY_WORDS);
const hasAdvertWord = wordingOf(ADVERT_WORDS);
const isPolicy = (text: string) => hasPolicyWord(text) || NUMBER_OF_DAYS.test(text);
const isAdvert = (text: string) => hasAdvertWord(text) || PHONE_NUMBER.test(text) || text.includes('%');

export function placeRows({ layout: { rows, asides }, sections, figures }: Receipt, ownNames: string[]): PlacedRow[] {
  const texts = [...rows, ...asides].map(({ text }) => text);
  const withoutOwnName = ownNameRemover(texts, ownNames);
  const withoutNames = (text: string, index: number) =>
    index < NAME_ROWS && NAME_ENDINGS.includes(text) ? '' : withoutOwnName(text, index).replace(SOMEONES_NAME, '');

  const columnsRow = rows.findIndex(({ text }) => isColumnHeading(text));
  const headEnd = columnsRow < 0 ? sections.start : Math.min(sections.start, columnsRow);
  const footStart = figures.find(figure => figure.row >= headEnd && isBase(figure))?.row ?? headEnd;
  const itemRows = sections.items
    .filter(({ isNegative }) => !isNegative)
    .map(({ row, label }) => (ONLY_QUANTITY.test(label) ? row - 1 : row));

  function placeOf(index: number): Place {
    if (index >= footStart) return 'foot';
    if (itemRows.includes(index)) return 'item';
    return index < headEnd ? 'head' : 'list';
  }

  return [...rows, ...asides].map((row, index) => {
    const cells = cellsOf(row).map(({ text }) => withoutNames(text, index));
    const above = index < rows.length ? (texts[index - 1] ?? '') : '';
    const isLowerCase = row.lines.every(({ text }) => !/[A-Z]/.test(text));
    const isRunOn = UNFINISHED.test(above) || (isLowerCase && OPEN_SENTENCE.test(above));
    const isCondition = setsCondition(row.text) || QUESTION.test(row.text) || (isRunOn && setsCondition(above));
    return {
      index,
      place: placeOf(index),
      text: cells.join(' '),
      cells,
      isRunOn,
      isCondition,
      isInCapitals: row.lines.every(({ text }) => !/[a-z]/.test(text)),
      isPolicy: isPolicy(row.text),
      isAdvert: isAdvert(row.text),
    };
  });
}
