import { receiptNumberKey } from '../../domain/receiptNumber';
import { datesIn, embedsDate, timeIn } from './dateForms';
import type { Found } from './found';
import { linesAt, type Row } from './rows';
import type { Sections } from './sections';
import { mentionOf, patternOf } from './spelling';
import { ADDRESS_WORDS, FOLLOWING_LABELS, NUMBER_WORDS, ORDER_WORDS, OTHER_NUMBER_LABELS, SALE_WORDS } from './vocabulary/numbers';

interface Span {
  start: number;
  end: number;
  score: number;
}

/** A number that fits several rules takes its best score. */
const SCORE = { sale: 6, stamp: 6, order: 4, bare: 4, code: 3, dated: 2, long: 1, short: -1 };
const LONGEST_NUMBER = 48;
const MOST_NUMBERS = 4;

const NUMBER = `(?:${patternOf(NUMBER_WORDS)}|#)`;
const PUNCTUATION = '[ .:;#=\\[\\]()|_-]*';
const labelOf = (words: string[]) =>
  `(?:(?<![A-Z])${NUMBER}[ .]*${patternOf(words)}|(?<![A-Z0-9])${patternOf(words)}(?:[ .]*${NUMBER}|(?![A-Z]|[/-]\\w)))`;
const LABELS = [
  { source: labelOf(SALE_WORDS), score: SCORE.sale },
  { source: labelOf(ORDER_WORDS), score: SCORE.order },
  {
    source: `(?:(?<![A-Z0-9])${patternOf(['NOMOR', 'NUMBER', 'NO'])}(?:[A-Z](?=\\.?:)|(?![A-Z]))|(?<![A-Z])N ?#|(?<=^|\\d |[:|] )#)`,
    score: SCORE.bare,
  },
].map(({ source, score }) => ({ pattern: new RegExp(source + PUNCTUATION, 'g'), score }));

/** Letters and digits with the punctuation between them, which may have gained a space on one side. */
const CODE = /[A-Z0-9]+(?:(?:[/._-]+|(?<=\d{5}):(?=\d{3})| [/-]|[/-] (?=\w*\d))[A-Z0-9]+)*/g;
const LEADING_CODE = new RegExp(`^(?:[A-Z]{1,3} (?=\\d{4}))?${CODE.source}`);
const FOLLOWING_LABEL = new RegExp(`(?<=\\w{3})${patternOf(FOLLOWING_LABELS)}.*$`);
const OTHER_LABEL_ENDING = new RegExp(`(?<![A-Z])${patternOf(OTHER_NUMBER_LABELS)}[ .]*${NUMBER}?${PUNCTUATION}$`);
const OTHER_LABEL_START = new RegExp(`^${patternOf(OTHER_NUMBER_LABELS)}(?![A-Z])`);
/** Minimarkets end the date's row with number/cashier/till. */
const STAMP = /(?<![\d:./])(\d{3,8}) ?\/(?:[A-Z .]*[/ ] ?\w?\d\d?|[A-Z ]*)$/;
const PHONE = /^(?:\+?62|0)(?:8\d{8,11}|[2-7]\d{7,10})$/;
const NPWP = /\d\d[.,]\d{3}[.,]\d{3}[.,]?\d/;
const AMOUNT = /^(?:RP|IDR)?\.?\d{1,3}(?:[.,]\d{3})+(?:[.,]\d\d)?$/;

const mentionsOtherNumber = mentionOf(OTHER_NUMBER_LABELS);
export const mentionsAddress = mentionOf(ADDRESS_WORDS);
export const mentionsNumberLabel = (text: string) => LABELS.some(({ pattern }) => text.search(pattern) >= 0);

const digitCount = (text: string) => text.replace(/\D/g, '').length;

/** Without stray spaces, and with the letter O where a zero was read in a part that has no other digit. */
const tidied = (code: string) =>
  code.replace(/ /g, '').replace(/[A-Z0-9]+/g, part => (/^(?:0?[A-Z]){2,}$/.test(part) ? part.replace(/0/g, 'O') : part));

/** The length of the number that opens a text, or 0 when something else does. */
function numberLength(text: string, mayLackDigits: boolean): number {
  const code = (LEADING_CODE.exec(text)?.[0] ?? '').replace(FOLLOWING_LABEL, '');
  // In `105T#14/08`, the T belongs to the next label.
  if (/\d[A-Z]$/.test(code) && text[code.length] === '#') return code.length - 1;
  const date = datesIn(text).find(({ start }) => start < code.length);
  if (date && date.start > 0 && date.end >= code.length) return code.slice(0, date.start).replace(/[A-Z]?\W*$/, '').length;
  const isOtherFigure = (date?.start === 0 && date.end >= code.length) || AMOUNT.test(code) || /^[:,]\d/.test(text.slice(code.length));
  const isCodeLike = digitCount(code) > 0 || (mayLackDigits && code === text && /^[A-Z]{6,16}$/.test(code) && /[^AEIOU]{4}/.test(code));
  return isCodeLike && !isOtherFigure && !OTHER_LABEL_START.test(code) ? code.length : 0;
}

function labelledSpans(text: string, textAbove: string): Span[] {
  return LABELS.flatMap(({ pattern, score }) => {
    const spans = [...text.matchAll(pattern)].flatMap(match => {
      const before = text.slice(0, match.index);
      const start = match.index + match[0].length;
      const isStreetNumber = /^[NM]/.test(match[0]) && !match[0].includes(':') && /[A-Z][ .,]*$/.test(before);
      const isBare = pattern === LABELS[LABELS.length - 1]?.pattern;
      if (OTHER_LABEL_ENDING.test(before) || (isBare && (isStreetNumber || mentionsAddress(before)))) return [];
      const length = numberLength(text.slice(start), score === SCORE.sale);
      return length > (isBare ? 1 : 0) ? [{ start, end: start + length, score }] : [];
    });
    // A label that ends its row may have its number alone on the next.
    const isLabelAbove = [...textAbove.matchAll(pattern)].some(match => match[0].length === textAbove.length);
    const isAlone = isLabelAbove && digitCount(text) >= 3 && numberLength(text, false) === text.length;
    return isAlone ? [{ start: 0, end: text.length, score }] : spans;
  });
}

function stampSpans(text: string): Span[] {
  const match = timeIn(text) || datesIn(text).length > 0 ? STAMP.exec(text) : null;
  return match?.[1] ? [{ start: match.index, end: match.index + match[1].length, score: SCORE.stamp }] : [];
}

/** Long codes with no label, which are the sale's number unless they look like someone's phone or tax number. */
function unlabelledSpans(text: string, textAbove: string, date: string | null): Span[] {
  return [...text.matchAll(CODE)].flatMap(({ index: start, 0: code }) => {
    const digits = code.replace(/\D/g, '');
    const before = text.slice(0, start);
    if (
      digits.length < 6 ||
      /\d:$/.test(before) ||
      code.length < 8 ||
      numberLength(text.slice(start), false) !== code.length ||
      NPWP.test(code)
    )
      return [];
    const isDated = date !== null && embedsDate(code, date);
    const isPhone = !/[A-Z].*\d.*[A-Z/]/.test(code) && (PHONE.test(digits) || /\d\)? ?$/.test(before.replace(/\d:\d\d ?$/, '')));
    const isSomeoneElses = mentionsOtherNumber(before.slice(-24) + code) || /NPWP\W*$/.test(textAbove);
    const isProse =
      /[A-Z]{6}/.test(code) ||
      /^\d{1,3}[.,]\d{3}[A-Z]/.test(code) ||
      /^V\.?\d/.test(code) ||
      mentionsAddress(text) ||
      datesIn(code)[0]?.start === 0;
    if (isSomeoneElses || isProse || (isPhone && !isDated)) return [];
    return [{ start, end: start + code.length, score: SCORE.code }];
  });
}

/** Every number that identifies this sale, best first. */
export function findNumbers(rows: Row[], sections: Sections, date: string | null): Found<string>[] {
  const candidates = rows.flatMap((row, index) => {
    const above = rows[index - 1]?.text ?? '';
    const named = [...labelledSpans(row.text, above), ...stampSpans(row.text)];
    const unnamed = sections.isBody(index) ? [] : unlabelledSpans(row.text, above, date);
    const spans = [...named, ...unnamed.filter(span => named.every(({ start, end }) => end <= span.start || start >= span.end))];
    return spans.map(({ start, end, score }) => {
      const value = tidied(row.text.slice(start, end));
      const size = value.length >= 8 ? SCORE.long : value.length <= 3 ? SCORE.short : 0;
      const dated = date && embedsDate(value, date) ? SCORE.dated : 0;
      return {
        value,
        key: receiptNumberKey(value),
        score: score + size + dated,
        isNamed: score > SCORE.code,
        lines: linesAt(row, start, end),
      };
    });
  });
  const ranked = candidates.filter(({ value, key }) => value.length <= LONGEST_NUMBER && key !== '0').sort((a, b) => b.score - a.score);
  // An unlabelled code beside a labelled number may be anything, unless it has the date in it.
  const hasSaleNumber = ranked.some(({ isNamed, score }) => isNamed && score >= SCORE.sale);
  return ranked
    .filter(({ key }, index) => ranked.findIndex(other => other.key === key) === index)
    .filter(({ isNamed, score }) => isNamed || !hasSaleNumber || score > SCORE.code + SCORE.long)
    .slice(0, MOST_NUMBERS)
    .map(({ value, score, lines }) => ({ value, lines, confidence: score >= SCORE.order + SCORE.long ? 0.9 : 0.6 }));
}
