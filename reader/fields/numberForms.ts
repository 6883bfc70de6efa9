import { datesIn, embedsDate, timeIn } from './dateForms';
import { mentionOf, patternOf } from './spelling';
import * as WORDS from './vocabulary/numbers';

/** Where a row's text holds a receipt number, and what says that it is one. */
export interface NumberSpan {
  start: number;
  end: number;
  evidence: 'saleLabel' | 'orderLabel' | 'bareLabel' | 'stamp' | 'shape';
}

const NUMBER = `(?:${patternOf(WORDS.NUMBER_WORDS)}|#)`;
const PUNCTUATION = '[ .:;#=\\[\\]()|_-]*';
const numbered = (words: string[]) => `(?<![A-Z])(?:${NUMBER}[ .]*${patternOf(words)}|${patternOf(words)}[ .]*${NUMBER})`;
/** A word joined to what follows, as in `INV/2027/001`, is the number's own prefix. */
const alone = (words: string[]) => `(?<![A-Z0-9])${patternOf(words)}(?![A-Z]|[/-]\\w)(?=\\W|\\d{1,6}(?!\\w))`;
const BARE_LABEL = `(?<![A-Z0-9])${patternOf(['NOMOR', 'NUMBER', 'NO'])}(?:[A-Z](?=\\.?:)|(?![A-Z]))|(?<![A-Z])N(?: ?#|(?=\\d{2,6} ?[A-Z]#?\\d\\d/))|(?<=^|\\d |[:|] )#`;
/** With its space lost, only the start of a row and a long code show that a word is a label. */
const GLUED_LABEL = `^${patternOf(WORDS.GLUED_SALE_WORDS)}(?=[A-Z]{0,2}\\d[\\w-]{7})`;
const LABELS = (
  [
    ['saleLabel', `${numbered([...WORDS.SALE_WORDS, ...WORDS.VAGUE_SALE_WORDS])}|${alone(WORDS.SALE_WORDS)}|${GLUED_LABEL}`],
    ['orderLabel', `${numbered(WORDS.ORDER_WORDS)}|${alone(WORDS.ORDER_WORDS)}`],
    ['bareLabel', BARE_LABEL],
  ] as const
).map(([evidence, source]) => ({ evidence, pattern: new RegExp(`(?:${source})${PUNCTUATION}`, 'g') }));

/** Letters and digits with the punctuation between them, which may have gained a space on one side. */
const CODE = /[A-Z0-9]+(?:(?:[/._-]+|(?<=\d{5}):(?=\d{3})| [/-]|[/-] (?=\w*\d))[A-Z0-9]+)*/g;
const LEADING_CODE = new RegExp(`^(?:[A-Z]{1,3} (?=\\d{4}))?${CODE.source}`);
const FOLLOWING_LABEL = new RegExp(`(?<=\\w{3})${patternOf(WORDS.FOLLOWING_LABELS)}(?![/-]).*$`);
const OTHER_LABEL_ENDING = new RegExp(`(?<![A-Z])${patternOf(WORDS.OTHER_NUMBER_LABELS)}[ .]*${NUMBER}?[ .#]*$`);
const PREFIXED_BY_SALE_WORD = new RegExp(`^${patternOf(WORDS.SALE_WORDS)}(?![A-Z])(?=.*[2-9]|.*\\d{3})`);
/** Minimarkets end the date's row with number/cashier/till, some after the software's version and the store's code. A slash may read as 7. */
const STAMPS = [
  /:\d\d\/[^/]{4,8}\/(?:\w{3,5}[ -]|\w{4})(\d{3,8}?)(?=7[A-Z ]+\/\w\w$|\D|$)/,
  /(?<![\d:./])(\d{3,8})(?= ?\/[A-Z .]+\/ ?\w\w?$)/,
];
const PHONE = /(?:^|[A-Z])(?:62|0)[2-9]\d{7,11}$/;
const NPWP = /(?<!\d)\d\d[.,]\d{3}[.,]\d{3}[.,]?\d/;
/** A tax number that lost its label and dots, or an Indonesian product's barcode. */
const SHARED_CODE = /^NP[WF]|\d[-.]\d{3}\.?000$|^0\d{11,12}000$|^899\d{10}$/;
const MISREAD_WORD = /^[A-Z]{4,}[01]$/;
const AMOUNT = /^(?:RP|IDR)?\.?\d{1,3}(?:[.,]\d{3})+(?:[.,]\d\d)?(?:[A-Z]|$)/;

const mentionsOtherNumber = mentionOf(WORDS.OTHER_NUMBER_LABELS);
export const mentionsAddress = mentionOf(WORDS.ADDRESS_WORDS);

const digitCount = (text: string) => text.replace(/\D/g, '').length;

/** The length of the number that opens a text, or 0 when something else does. */
function numberLength(text: string, mayLackDigits = false): number {
  const code = (LEADING_CODE.exec(text)?.[0] ?? '').replace(FOLLOWING_LABEL, '');
  const rest = text.slice(code.length);
  // In `105T#14/08` and `4471SN:02`, the last letters are the next label.
  const nextLabel = /^[#:]/.test(rest) && /(?<=\d)[A-Z]{1,3}$/.exec(code);
  if (nextLabel) return nextLabel.index;
  const date = datesIn(text).find(({ start, end }) => start < code.length && end >= code.length);
  if (date) return /[/-]$/.test(code.slice(0, date.start)) ? code.length : code.slice(0, date.start).replace(/[A-Z]?\W*$/, '').length;
  const isRandomLetters = mayLackDigits && rest === '' && /^[A-Z]{6,16}$/.test(code) && /[^AEIOU]{4}/.test(code);
  const isOtherFigure = AMOUNT.test(code) || NPWP.test(code) || /^[:,]\d/.test(rest);
  return (/\d/.test(code.replace(MISREAD_WORD, '')) || isRandomLetters) && !isOtherFigure ? code.length : 0;
}

/** `No. 12` after a name is a street number, and after `Meja` a table's. */
function isSomeoneElses(label: string, before: string, after: string, isBare: boolean): boolean {
  const isStreetNumber = /^[NM]\w/.test(label) && !label.includes(':') && /[A-Z][ .,]*$/.test(before) && after.search(/\w{6}/) !== 0;
  return OTHER_LABEL_ENDING.test(before) || (isBare && (isStreetNumber || mentionsAddress(before) || /^[A-Z]{2,}[:.]? /.test(after)));
}

export function labelledSpans(text: string, textAbove: string): NumberSpan[] {
  return LABELS.flatMap(({ pattern, evidence }) => {
    // A label that fills its row may have its number alone on the next.
    const isLabelAbove = evidence !== 'bareLabel' && textAbove !== '' && `${textAbove}:`.replace(pattern, '') === '';
    if (isLabelAbove && digitCount(text) >= 3 && numberLength(text) === text.length) return [{ start: 0, end: text.length, evidence }];

    return [...text.matchAll(pattern)].flatMap(({ index, 0: label }) => {
      const start = index + label.length;
      const after = text.slice(start);
      const length = numberLength(after, evidence !== 'bareLabel');
      const isBare = evidence === 'bareLabel';
      const isOtherLabel = isBare && mentionsOtherNumber(/^[A-Z]*/.exec(after)?.[0] ?? '');
      if (length <= (isBare ? 1 : 0) || isOtherLabel || isSomeoneElses(label, text.slice(0, index), after, isBare)) return [];
      return [{ start, end: start + length, evidence }];
    });
  });
}

export function stampSpans(text: string): NumberSpan[] {
  const match = timeIn(text) ? STAMPS.map(stamp => stamp.exec(text)).find(Boolean) : null;
  if (!match?.[1]) return [];
  const end = match.index + match[0].length;
  return [{ start: end - match[1].length, end, evidence: 'stamp' }];
}

/** Long codes with no label, which are the sale's number unless they look like someone's phone or tax number. */
export function unlabelledSpans(text: string, textAbove: string, date: string | null): NumberSpan[] {
  return [...text.matchAll(CODE)].flatMap(({ index: start, 0: run }) => {
    const code = /[A-Z]$/.test(run) ? run.slice(0, numberLength(text.slice(start))) : run;
    const end = start + code.length;
    const isPrefixed = PREFIXED_BY_SALE_WORD.test(code);
    const isLongEnough = digitCount(code) >= 6 && code.length >= 8;
    if (!(isPrefixed || isLongEnough) || numberLength(text.slice(start, end + 24)) !== code.length) return [];
    if (isPrefixed) return [{ start, end, evidence: 'saleLabel' } as NumberSpan];

    const before = text.slice(0, start);
    const isPhone = PHONE.test(code.replace(/[-.]/g, '')) || /(?:\(\+?\d+\)|\+|(?<!\S)(?:0|\+?62 ?)\d{1,3}) ?$/.test(before);
    const isOtherNumber =
      mentionsOtherNumber(before.slice(-20).replace(/^.*\d /, '')) || SHARED_CODE.test(code) || /NPWP\W*$/.test(textAbove);
    const isProse = /[A-Z]{6}|^V\.?\d|^\d\.\d+\.\d/.test(code) || /\d:$/.test(before) || mentionsAddress(text);
    if (isOtherNumber || isProse || (isPhone && !(date && embedsDate(code, date)))) return [];
    return [{ start, end, evidence: 'shape' }];
  });
}

/** Whether a row that gave no number deserves a closer look for one. */
export function mightHoldNumber(text: string): boolean {
  if (LABELS.some(({ pattern, evidence }) => evidence !== 'bareLabel' && text.search(pattern) >= 0)) return true;
  return /NO\W*\d|#\W*\d|\d{5}|\d\d:\d\d\//.test(text) && !mentionsAddress(text) && !mentionsOtherNumber(text.slice(0, 12));
}
