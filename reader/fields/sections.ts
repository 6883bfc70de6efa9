import { datesIn, timeIn } from './dateForms';
import { type Figure, isBase, PAYMENT_KINDS, TOTAL_KINDS } from './figures';
import type { Row } from './rows';

/** A receipt has a head (shop, date, number), a body (items, sums, payment) and a foot. */
export interface Sections {
  /** Whether the row with this index belongs to the body. */
  isBody(row: number): boolean;
  /** The body's first row. */
  start: number;
  /** The priced rows above the first subtotal or total. */
  items: Figure[];
}

/** `2 x 4.500`, `1 PCS` and the like: the second row of an item whose name stands above it. */
const hasNoName = (label: string) => label.replace(/PCS|RP|IDR|[^A-Z]/g, '').length <= 4;

export function sectionsOf(rows: Row[], figures: Figure[]): Sections {
  const textAt = (index: number) => rows[index]?.text ?? '';
  const isStamped = (index: number) => timeIn(textAt(index)) !== null || datesIn(textAt(index)).length > 0;
  const summary = figures.find(isBase);
  // A till that prints its total without separators prints its prices so too, and those are round where a postcode is not.
  const isPrice = ({ isFormatted, value, label }: Figure) =>
    !/\d[-.,]$|NPWP/.test(label) && (isFormatted || (value % 100 === 0 && summary?.isFormatted !== true));
  const prices = figures.filter(figure => isPrice(figure) && !isStamped(figure.row));
  // A stray figure above the time of sale is part of a tax or phone number.
  const timeRow = rows.findIndex(({ text }) => timeIn(text) !== null);
  const belowTime = prices.filter(({ row }) => row > timeRow);
  const isHeadAboveTime = summary && summary.row > timeRow && prices.length - belowTime.length <= 2;
  const priced = isHeadAboveTime ? belowTime : prices;
  const first = priced[0] ?? summary;
  if (!first) return { isBody: () => false, start: rows.length, items: [] };

  const hasNameAbove = hasNoName(first.label) && first.row > 1 && !isStamped(first.row - 1);
  const start = first.row - (hasNameAbove ? 1 : 0);
  const closing = figures.filter(({ kind }) => kind === 'change' || PAYMENT_KINDS.includes(kind) || TOTAL_KINDS.includes(kind));
  const end = (closing.find(({ kind }) => kind === 'change') ?? closing[closing.length - 1] ?? priced[priced.length - 1] ?? first).row;
  const items = priced.filter(({ row, kind }) => row < (summary?.row ?? Infinity) && !PAYMENT_KINDS.includes(kind));
  return { isBody: row => row >= start && row <= end, start, items };
}
