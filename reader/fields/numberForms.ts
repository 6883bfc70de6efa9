import { datesIn, embedsDate, timeIn, withoutDatesAndTimes } from './dateForms';
import {
  DASHED_LABEL,
  ENDS_IN_OTHER_LABEL,
  FOLLOWING_LABEL,
  HAS_NUMBER_WORD,
  LABELS,
  POSSIBLE_PREFIX,
  PREFIXED_BY_SALE_WORD,
} from './numberLabels';
import {
  AMOUNT,
  CODE,
  ENDS_IN_DIALLING_CODE,
  FURTHER_GROUPS,
  HINT_OF_NUMBER,
  LEADING_CODE,
  LETTER_CODE,
  MISREAD_WORD,
  NOTHING_OR_NEXT_FIELD,
  NPWP,
  PHONE,
  SHARED_CODE,
  SLASHED_CODE,
  STAMPS,
  WORD_OR_VERSION,
} from './numberShapes';
import { mentionOf } from './spelling';
import * as WORDS from './vocabulary/numbers';

/** Where a row's text holds a receipt number, and what says that it is one. */
export interface NumberSpan {
  start: number;
  end: number;
  /** `place` is the weakest: a code that stands where numbers do, or another way to read one that was found. */
  evidence: 'saleLabel' | 'orderLabel' | 'bareLabel' | 'stamp' | 'shape' | 'place';
}

const mentionsOtherNumber = mentionOf(WORDS.OTHER_NUMBER_LABELS);
export const mentionsAddress = mentionOf(WORDS.ADDRESS_WORDS);

const KNOWN_WORDS = new Set([
  ...WORDS.PLACEHOLDERS,
  ...WORDS.FOLLOWING_LABELS,
  ...WORDS.OTHER_NUMBER_LABELS,
  ...WORDS.SALE_WORDS,
  ...WORDS.VAGUE_SALE_WORDS,
]);
const FEWEST_LOOSE_DIGITS = 4;

const digitCount = (text: string) => text.replace(/\D/g, '').length;

/** The length of the number that opens a text, or 0 when something else does. A label that says "number" settles what else it might be. */
function numberLength(text: string, isAnnounced = false): number {
  const code = (LEADING_CODE.exec(text)?.[0] ?? '').replace(FOLLOWING_LABEL, '').replace(DASHED_LABEL, '');
  const rest = text.slice(code.length);
  // In `105T#14/08` and `4471SN:02`, the last letters are the next label.
  const nextLabel = /^[#:]/.test(rest) && /(?<=\d)[A-Z]{1,3}$/.exec(code);
  if (nextLabel) return nextLabel.index;
  const date = datesIn(text).find(({ start, end }) => start < code.length && end >= code.length);
  if (date) return /[/.-]$/.test(code.slice(0, date.start)) ? code.length : code.slice(0, date.start).replace(/[A-Z]?\W*$/, '').length;
  if (!/\d/.test(code.replace(MISREAD_WORD, ''))) return isAnnounced && isLetterCode(code, rest) ? code.length : 0;
  const isOtherFigure = (!isAnnounced && (AMOUNT.test(code) || NPWP.test(code))) || /^[:,]\d/.test(rest);
  return isOtherFigure ? 0 : code.length;
}

/** Where the number is blank, the next label follows its own, and then that label's value. */
const isLetterCode = (code: string, rest: string) =>
  LETTER_CODE.test(code) && NOTHING_OR_NEXT_FIELD.test(withoutDatesAndTimes(rest)) && !KNOWN_WORDS.has(code);

/** `No. 12` after a name is a street number, and after `Meja` a table's. */
function numbersSomethingElse(label: string, before: string, after: string, isBare: boolean): boolean {
  if (ENDS_IN_OTHER_LABEL.test(before)) return true;
  if (!isBare) return false;
  const isShort = after.search(/[\w/-]{6}/) !== 0 || /^\d{1,3}[A-Z]{3}/.test(after);
  const isStreetNumber = /^[NM]\w/.test(label) && !label.includes(':') && /[A-Z][ .,]*$/.test(before);
  const isOtherLabel = mentionsOtherNumber(/^[A-Z]*/.exec(after)?.[0] ?? '') || (/^[A-Z]{2,}[:.]? /.test(after) && !label.includes(':'));
  return isOtherLabel || mentionsAddress(before) || (isShort && (isStreetNumber || mentionsAddress(after)));
}

/** What else a person may take for the number after a label: with the label's last word as its prefix, or with the groups that follow it. */
function widerSpans(text: string, label: string, start: number, end: number): NumberSpan[] {
  const prefix = POSSIBLE_PREFIX.exec(label)?.[0] ?? '';
  const groups = FURTHER_GROUPS.exec(withoutDatesAndTimes(text).slice(end))?.[0] ?? '';
  return [
    { start: start - prefix.length, end, evidence: 'place' },
    { start, end: end + groups.length, evidence: 'place' },
  ];
}

const isVague = (evidence: NumberSpan['evidence']) => evidence === 'bareLabel' || evidence === 'place';

export function labelledSpans(text: string, textAbove: string): NumberSpan[] {
  return LABELS.flatMap(({ pattern, evidence }) => {
    const isBare = isVague(evidence);
    // A label that fills its row may have its number alone on the next.
    const isLabelAbove = !isBare && textAbove !== '' && `${textAbove}:`.replace(pattern, '') === '';
    if (isLabelAbove && digitCount(text) >= 3 && numberLength(text) === text.length) return [{ start: 0, end: text.length, evidence }];

    return [...text.matchAll(pattern)].flatMap(({ index, 0: label }) => {
      const start = index + label.length;
      const after = text.slice(start);
      const length = numberLength(after, isBare ? index === 0 && /[:#]/.test(label) && label !== '#' : HAS_NUMBER_WORD.test(label));
      if (length <= (isBare ? 1 : 0) || numbersSomethingElse(label, text.slice(0, index), after, isBare)) return [];
      return [{ start, end: start + length, evidence }, ...widerSpans(text, label, start, start + length)];
    });
  });
}

/** The number in a row that joins it to the date and the time with slashes. */
export function stampSpans(text: string): NumberSpan[] {
  if (!timeIn(text)) return [];
  const match = STAMPS.map(stamp => stamp.exec(text)).find(Boolean) ?? SLASHED_CODE.exec(withoutDatesAndTimes(text));
  if (!match?.[1]) return [];
  const end = match.index + match[0].length;
  return [{ start: end - match[1].length, end, evidence: 'stamp' }];
}

/** Codes of any length that nothing else claims, for a row where a number is to be expected. */
export function looseSpans(text: string): NumberSpan[] {
  const undated = withoutDatesAndTimes(text);
  return [...undated.matchAll(CODE)].flatMap(({ index: start, 0: code }) => {
    const isCode = digitCount(code) >= FEWEST_LOOSE_DIGITS && numberLength(undated.slice(start)) === code.length;
    return isCode && !isSomethingElse(code, text, start) && !isPhone(code, text.slice(0, start))
      ? [{ start, end: start + code.length, evidence: 'place' }]
      : [];
  });
}

const isPhone = (code: string, before: string) => PHONE.test(code.replace(/[-.]/g, '')) || ENDS_IN_DIALLING_CODE.test(before);

function isSomethingElse(code: string, text: string, start: number): boolean {
  const before = text.slice(0, start);
  const isOtherNumber = mentionsOtherNumber(before.slice(-20).replace(/^.*\d /, '')) || SHARED_CODE.test(code);
  return isOtherNumber || WORD_OR_VERSION.test(code) || /\d:$/.test(before) || mentionsAddress(text);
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

    if (isSomethingElse(code, text, start) || /NPWP\W*$/.test(textAbove)) return [];
    if (isPhone(code, text.slice(0, start)) && !(date && embedsDate(code, date))) return [];
    return [{ start, end, evidence: 'shape' }];
  });
}

export const hasSaleLabel = (text: string) => LABELS.some(({ pattern, evidence }) => !isVague(evidence) && text.search(pattern) >= 0);

/** Whether a row that gave no number deserves a closer look for one. */
export function mightHoldNumber(text: string): boolean {
  if (hasSaleLabel(text)) return true;
  return HINT_OF_NUMBER.test(text) && !mentionsAddress(text) && !mentionsOtherNumber(text.slice(0, 12));
}
