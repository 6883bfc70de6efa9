import { receiptNumberKey } from '../../domain/claims/receiptNumber';
import { datesIn, embedsDate } from './dateForms';
import type { Figure } from './figures';
import { hasSaleLabel, labelledSpans, looseSpans, type NumberSpan, stampSpans, unlabelledSpans } from './numberForms';
import type { ParsedField } from './parsedField';
import { linesAt, type Row } from './rows';
import type { Sections } from './sections';

const EVIDENCE_SCORE: Record<NumberSpan['evidence'], number> = {
  saleLabel: 6,
  stamp: 7.5,
  orderLabel: 4,
  bareLabel: 4,
  shape: 3,
  place: -2,
};
const BONUS = { dated: 2, long: 1, short: -1 };
const [SURE_SCORE, LIKELY_SCORE] = [5, 2];
/** A code that is no more than possible bears out a claim of it, but may be one that other sales share. */
const CONFIDENCE = { sure: 0.9, likely: 0.6, possible: 0.4 };
const LONGEST_NUMBER = 48;
const SHORTEST_WRAPPED = 12;
const MOST_NUMBERS = 6;

/** A zero in a part that has no other digit, or before the letters that open a number. */
const PART_WITH_LETTER_O = /^(?:0?[A-Z]){2,}$|^0(?=[A-Z]+\d{4})/;
/** A lone L among digits. */
const MISREAD_ONE = /(?<=^\d+)L(?=\d*$)/;

/** Without stray spaces, and with the letter O where a zero is unlikely. */
const cleanNumber = (code: string) =>
  code
    .replace(/ /g, '')
    .replace(/,/g, '.')
    .replace(/[A-Z0-9]+/g, part => part.replace(PART_WITH_LETTER_O, letters => letters.replace(/0/g, 'O')));

/** Whether a row is one where the number tends to stand: with the date, or with its label or just below it. */
const isLikelyRow = (text: string, above: string) =>
  datesIn(text).length > 0 || hasSaleLabel(text) || (hasSaleLabel(above) && !/\d/.test(above) && !text.includes(' '));

function spansOn(text: string, above: string, date: string | null): NumberSpan[] {
  const spans = labelledSpans(text, above);
  for (const span of [...stampSpans(text), ...unlabelledSpans(text, above, date), ...(isLikelyRow(text, above) ? looseSpans(text) : [])]) {
    if (spans.every(({ start, end, evidence }) => evidence === 'place' || end <= span.start || start >= span.end)) spans.push(span);
  }
  return spans;
}

/** A long number that breaks off at the end of its row, and goes on alone in the next. */
function wrappedPart(row: Row, { start, end }: NumberSpan, next: Row | undefined): string {
  const joined = row.text.slice(end) + (next?.text ?? '');
  return next && end - start >= SHORTEST_WRAPPED && /^[./-][\w./-]*\d$/.test(joined) && datesIn(next.text).length === 0 ? joined : '';
}

const confidenceOf = (score: number) => CONFIDENCE[score >= SURE_SCORE ? 'sure' : score >= LIKELY_SCORE ? 'likely' : 'possible'];

/** Every number that identifies this sale, best first. */
export function findNumbers(rows: Row[], figures: Figure[], sections: Sections, date: string | null): ParsedField<string>[] {
  // Items have barcodes and payments have references, so in the body only a label that names the sale counts, or a date beside it.
  const isBelievable = ({ evidence }: NumberSpan, { text }: Row, index: number) =>
    !sections.isBody(index) ||
    datesIn(text).length > 0 ||
    (evidence === 'saleLabel' && !figures.some(({ row, label }) => row === index && label.includes('TOTAL')));

  const candidates = rows.flatMap((row, index) =>
    spansOn(row.text, rows[index - 1]?.text ?? '', date)
      .filter(span => isBelievable(span, row, index))
      .flatMap(span => {
        const { start, end, evidence } = span;
        const value = cleanNumber(row.text.slice(start, end) + wrappedPart(row, span, rows[index + 1]));
        const isDated = date !== null && embedsDate(value, date);
        const score =
          EVIDENCE_SCORE[evidence] + (isDated ? BONUS.dated : 0) + (value.length >= 8 ? BONUS.long : value.length <= 3 ? BONUS.short : 0);
        const isStray = evidence === 'shape' && !isDated && (end - start < row.text.length || index < sections.start);
        const candidate = {
          value,
          score,
          isStray,
          isPlaced: isLikelyRow(row.text, rows[index - 1]?.text ?? ''),
          lines: linesAt(row, start, end),
        };
        return value.length > 3 && MISREAD_ONE.test(value)
          ? [
              { ...candidate, value: value.replace(MISREAD_ONE, '1') },
              { ...candidate, score: 0 },
            ]
          : [candidate];
      })
  );
  const whole = candidates
    .map(candidate => ({ ...candidate, key: receiptNumberKey(candidate.value) }))
    .filter(({ value, key }) => value.length <= LONGEST_NUMBER && key !== '0');
  // Beside a sure number, a code in the head or in the middle of a row may be anything.
  const hasSureNumber = whole.some(({ score }) => score >= SURE_SCORE);
  return whole
    .flatMap(candidate => (!(candidate.isStray && hasSureNumber) ? [candidate] : candidate.isPlaced ? [{ ...candidate, score: 0 }] : []))
    .sort((a, b) => b.score - a.score)
    .filter(({ key }, index, ranked) => ranked.findIndex(other => other.key === key) === index)
    .slice(0, MOST_NUMBERS)
    .map(({ value, score, lines }) => ({ value, lines, confidence: confidenceOf(score) }));
}

/** Without the codes that are no more than possible, unless there is nothing else. */
export const likelyNumbers = (numbers: ParsedField<string>[]) =>
  numbers.filter(({ confidence }, rank) => rank === 0 || confidence > CONFIDENCE.possible);
