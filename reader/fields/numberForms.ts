import { datesIn, embedsDate, timeIn } from './dateForms';
import { ENDS_IN_OTHER_LABEL, FOLLOWING_LABEL, LABELS, PREFIXED_BY_SALE_WORD } from './numberLabels';
import {
  AMOUNT,
  CODE,
  ENDS_IN_DIALLING_CODE,
  HINT_OF_NUMBER,
  LEADING_CODE,
  MISREAD_WORD,
  NPWP,
  PHONE,
  SHARED_CODE,
  STAMPS,
  WORD_OR_VERSION,
} from './numberShapes';
import { mentionOf } from './spelling';
import * as WORDS from './vocabulary/numbers';

/** Where a row's text holds a receipt number, and what says that it is one. */
export interface NumberSpan {
  start: number;
  end: number;
  evidence: 'saleLabel' | 'orderLabel' | 'bareLabel' | 'stamp' | 'shape';
}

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
function numbersSomethingElse(label: string, before: string, after: string, isBare: boolean): boolean {
  const isStreetNumber = /^[NM]\w/.test(label) && !label.includes(':') && /[A-Z][ .,]*$/.test(before) && after.search(/\w{6}/) !== 0;
  return ENDS_IN_OTHER_LABEL.test(before) || (isBare && (isStreetNumber || mentionsAddress(before) || /^[A-Z]{2,}[:.]? /.test(after)));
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
      if (length <= (isBare ? 1 : 0) || isOtherLabel || numbersSomethingElse(label, text.slice(0, index), after, isBare)) return [];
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
    const isPhone = PHONE.test(code.replace(/[-.]/g, '')) || ENDS_IN_DIALLING_CODE.test(before);
    const isOtherNumber =
      mentionsOtherNumber(before.slice(-20).replace(/^.*\d /, '')) || SHARED_CODE.test(code) || /NPWP\W*$/.test(textAbove);
    const isProse = WORD_OR_VERSION.test(code) || /\d:$/.test(before) || mentionsAddress(text);
    if (isOtherNumber || isProse || (isPhone && !(date && embedsDate(code, date)))) return [];
    return [{ start, end, evidence: 'shape' }];
  });
}

/** Whether a row that gave no number deserves a closer look for one. */
export function mightHoldNumber(text: string): boolean {
  if (LABELS.some(({ pattern, evidence }) => evidence !== 'bareLabel' && text.search(pattern) >= 0)) return true;
  return HINT_OF_NUMBER.test(text) && !mentionsAddress(text) && !mentionsOtherNumber(text.slice(0, 12));
}
