import { receiptNumberKey } from '../../domain/claims/receiptNumber';
import { embedsDate } from './dateForms';
import type { Figure } from './figures';
import { labelledSpans, type NumberSpan, stampSpans, unlabelledSpans } from './numberForms';
import type { ParsedField } from './parsedField';
import { linesAt, type Row } from './rows';
import type { Sections } from './sections';

const EVIDENCE_SCORE: Record<NumberSpan['evidence'], number> = { saleLabel: 6, stamp: 6, orderLabel: 4, bareLabel: 4, shape: 3 };
const BONUS = { dated: 2, long: 1, short: -1 };
const SURE_SCORE = 5;
const LONGEST_NUMBER = 48;
const MOST_NUMBERS = 4;

/** Without stray spaces, and with the letter O where a zero was read in a part that has no other digit. */
const cleanNumber = (code: string) =>
  code.replace(/ /g, '').replace(/[A-Z0-9]+/g, part => (/^(?:0?[A-Z]){2,}$/.test(part) ? part.replace(/0/g, 'O') : part));

function spansOn(text: string, above: string, date: string | null): NumberSpan[] {
  const named = [...labelledSpans(text, above), ...stampSpans(text)];
  const isApart = (span: NumberSpan) => named.every(({ start, end }) => end <= span.start || start >= span.end);
  return [...named, ...unlabelledSpans(text, above, date).filter(isApart)];
}

/** Every number that identifies this sale, best first. */
export function findNumbers(rows: Row[], figures: Figure[], sections: Sections, date: string | null): ParsedField<string>[] {
  // Items have barcodes and payments have references, so in the body only a label that names the sale counts.
  const isBelievable = ({ evidence }: NumberSpan, row: number) =>
    !sections.isBody(row) || (evidence === 'saleLabel' && !figures.some(figure => figure.row === row && figure.label.includes('TOTAL')));

  const candidates = rows.flatMap((row, index) =>
    spansOn(row.text, rows[index - 1]?.text ?? '', date)
      .filter(span => isBelievable(span, index))
      .map(({ start, end, evidence }) => {
        const value = cleanNumber(row.text.slice(start, end));
        const isDated = date !== null && embedsDate(value, date);
        const score =
          EVIDENCE_SCORE[evidence] + (isDated ? BONUS.dated : 0) + (value.length >= 8 ? BONUS.long : value.length <= 3 ? BONUS.short : 0);
        const isStray = evidence === 'shape' && !isDated && (end - start < row.text.length || index < sections.start);
        return { value, key: receiptNumberKey(value), score, isStray, lines: linesAt(row, start, end) };
      })
  );
  const ranked = candidates.filter(({ value, key }) => value.length <= LONGEST_NUMBER && key !== '0').sort((a, b) => b.score - a.score);
  // Beside a sure number, a code in the head or in the middle of a row may be anything.
  const hasSureNumber = ranked.some(({ score }) => score >= SURE_SCORE);
  return ranked
    .filter(({ key, isStray }, index) => ranked.findIndex(other => other.key === key) === index && !(isStray && hasSureNumber))
    .slice(0, MOST_NUMBERS)
    .map(({ value, score, lines }) => ({ value, lines, confidence: score >= SURE_SCORE ? 0.9 : 0.6 }));
}
