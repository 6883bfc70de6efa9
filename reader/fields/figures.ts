import type { TextLine } from '../lines';
import { amountEnding, type PrintedAmount } from './amounts';
import { linesAt, type Row } from './rows';
import { mentionOf } from './spelling';
import { FIGURE_LABELS, type FigureKind } from './vocabulary/money';

/** An amount of money on the paper, and what its label says that it is. */
export interface Figure extends Omit<PrintedAmount, 'start'> {
  kind: FigureKind | 'other';
  /** Index of its row. */
  row: number;
  /** The text before it. */
  label: string;
  lines: TextLine[];
}

export const SMALLEST_TOTAL = 100;
export const TOTAL_KINDS: Figure['kind'][] = ['grandTotal', 'total', 'sum', 'totalPaid'];
export const PAYMENT_KINDS: Figure['kind'][] = ['cash', 'cashless'];
export const ADJUSTMENT_KINDS: Figure['kind'][] = ['charge', 'discount', 'rounding'];

export const isTotal = ({ kind }: Figure) => TOTAL_KINDS.includes(kind);
export const isPaymentOrChange = ({ kind }: Figure) => PAYMENT_KINDS.includes(kind) || kind === 'change';
/** A subtotal or a total, which charges and discounts may follow. */
export const isBase = ({ kind }: Figure) => kind === 'subtotal' || TOTAL_KINDS.includes(kind);

/** A label with more letters than this is a sentence or an item's name. */
const LONGEST_LABEL = 30;
const LABELS = FIGURE_LABELS.map(([kind, labels]) => ({ kind, isMentioned: mentionOf(labels) }));

const letterCount = (text: string) => text.replace(/RP|IDR|[^A-Z]/g, '').length;
const isBare = (label: string) => letterCount(label) < 2;

export function kindOfLabel(label: string): Figure['kind'] {
  if (isBare(label) || letterCount(label) > LONGEST_LABEL) return 'other';
  // CHARGE and CHANGE are one letter apart.
  if (label.includes('CHANGE')) return 'change';
  return LABELS.find(({ isMentioned }) => isMentioned(label))?.kind ?? 'other';
}

function figureOn(row: Row, index: number): Figure | null {
  const amount = amountEnding(row.text);
  if (!amount) return null;
  const { start, ...printed } = amount;
  const label = row.text.slice(0, start);
  return { ...printed, kind: kindOfLabel(label), row: index, label, lines: linesAt(row, start, row.text.length) };
}

/** Gives labels that stand alone the bare amounts below them, or else just above: columns slip, and big totals wrap. */
function pairLabelsWithAmounts(rows: Row[], figures: (Figure | null)[]): void {
  const strayKinds = rows.map((row, index) => {
    const figure = figures[index];
    const kind = figure ? figure.kind : kindOfLabel(row.text);
    const hasAmount = figure && (figure.value >= SMALLEST_TOTAL || !['total', 'grandTotal', 'subtotal'].includes(kind));
    return hasAmount || kind === 'other' ? null : kind;
  });
  const bareAt = (index: number) => {
    const figure = figures[index];
    return figure?.kind === 'other' && isBare(figure.label) && !/\d{3}/.test(figure.label) ? figure : null;
  };
  for (let first = 0; first < rows.length; first++) {
    let count = 0;
    while (strayKinds[first + count]) count++;
    const run = strayKinds.slice(first, first + count);
    const isBlockBelow = run.every((_, offset) => bareAt(first + count + offset));
    run.forEach((kind, offset) => {
      const at = first + offset;
      const figure = isBlockBelow ? bareAt(at + count) : (bareAt(at + 1) ?? bareAt(at - 1));
      if (figure && kind) figure.kind = kind;
    });
    first += count;
  }
}

/** `TOTAL BAYAR` is the money handed over when change follows it, or when a total that nothing has altered precedes it. */
function classifyTotalPaid(figures: Figure[]): void {
  figures.forEach((figure, index) => {
    if (figure.kind !== 'totalPaid') return;
    const before = figures.slice(0, index).filter(({ kind, value }) => kind !== 'other' && kind !== 'note' && value > 0);
    const previous = before[before.length - 1];
    const next = figures[index + 1];
    const isBeforeChange = next?.kind === 'change' && next.value > 0;
    const isAfterTotal = previous && ['total', 'grandTotal', ...PAYMENT_KINDS].includes(previous.kind) && figure.value >= previous.value;
    figure.kind = isBeforeChange || isAfterTotal ? 'cash' : 'total';
  });
}

function classifyVouchers(figures: Figure[]): void {
  const totalRows = figures.filter(({ kind }) => kind === 'total' || kind === 'grandTotal').map(({ row }) => row);
  const isBelowTotals = ({ row }: Figure) => totalRows.length > 0 && totalRows.every(totalRow => totalRow < row);
  for (const figure of figures) if (figure.kind === 'voucher') figure.kind = isBelowTotals(figure) ? 'cashless' : 'discount';
}

/** Every amount that ends a row, from the top down. */
export function figuresOf(rows: Row[]): Figure[] {
  const byRow = rows.map(figureOn);
  pairLabelsWithAmounts(rows, byRow);
  const figures = byRow
    .filter(figure => figure !== null)
    .filter(({ kind, value }) => value >= SMALLEST_TOTAL || kind === 'change' || ADJUSTMENT_KINDS.includes(kind));
  classifyTotalPaid(figures);
  classifyVouchers(figures);
  return figures;
}
