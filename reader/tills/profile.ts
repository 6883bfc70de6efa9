import {
  type DateForm,
  EXAMPLES_TO_KNOW,
  type NumberForm,
  type ShopRow,
  type TillExample,
  type TillProfile,
  type TillRow,
} from '../../domain/claims/till';
import { best, sum } from '../statistics';
import { isSameLabel } from './labels';
import { ALIKE, alterationOf, pairsOf } from './rowLikeness';
import { overlapOf } from './runs';
import { commonShape } from './shapes';

/** Older examples make way, so that a profile follows a change of footer. */
const MOST_EXAMPLES = 8;
const MOST_NUMBER_FORMS = 3;
/** Among many examples, a few will have been cut off. */
const NEARLY_ALL = 0.75;
/** A row whose readings differ by more than this share does vary, or is too faint to go by. */
const MOST_NOISE = 0.3;

/** One example's reading of a row. */
interface RowReading extends ShopRow {
  example: TillExample;
  place: number;
  pairs: Set<number>;
}

/** The item that is most like the others. */
const mostTypical = <Item>(items: Item[], likeness: (one: Item, other: Item) => number | boolean) =>
  best(items, one => sum(items.map(other => Number(likeness(one, other)))));

function readingsByRow(examples: TillExample[]): RowReading[][] {
  const rows: RowReading[][] = [];
  for (const example of examples) {
    example.rows.forEach((row, place) => {
      const reading = { ...row, example, place, pairs: pairsOf(row.text) };
      const likenessTo = (readings: RowReading[]) => Math.max(...readings.map(({ pairs }) => overlapOf(pairs, reading.pairs)));
      const open = rows.filter(readings => readings.every(other => other.example !== example && other.isLetterhead === row.isLetterhead));
      const nearest = best(open, likenessTo);
      if (nearest && likenessTo(nearest) >= ALIKE) nearest.push(reading);
      else rows.push([reading]);
    });
  }
  return rows;
}

function commonRows(rows: RowReading[][], exampleCount: number): TillRow[] {
  const placeOf = (readings: RowReading[]) => sum(readings.map(({ place }) => place)) / readings.length;
  return rows
    .sort((a, b) => placeOf(a) - placeOf(b))
    .flatMap(readings => {
      const typical = mostTypical(readings, (one, other) => overlapOf(one.pairs, other.pairs));
      if (!typical) return [];
      const { kind, isLetterhead, text } = typical;
      const noise = Math.round(Math.max(...readings.map(other => alterationOf(other.text, text))));
      const isOnEach = readings.length >= Math.max(EXAMPLES_TO_KNOW, NEARLY_ALL * exampleCount);
      return [{ kind, isLetterhead, text, noise, isConstant: isOnEach && noise <= MOST_NOISE * text.length }];
    });
}

/** One form for each length of number, the commonest first. */
function commonNumbers(forms: NumberForm[]): NumberForm[] {
  const lengths = [...new Set(forms.map(({ shape }) => shape.length))];
  return lengths
    .map(length => forms.filter(({ shape }) => shape.length === length))
    .sort((a, b) => b.length - a.length)
    .filter(alike => alike.length > 1)
    .slice(0, MOST_NUMBER_FORMS)
    .flatMap(alike => {
      const typical = mostTypical(
        alike,
        (one, other) => Number(isSameLabel(one.label, other.label)) + Number(one.rowsBelowDate === other.rowsBelowDate)
      );
      return typical ? [{ ...typical, shape: commonShape(alike.map(({ shape }) => shape)) }] : [];
    });
}

function commonDate(forms: DateForm[]): DateForm | null {
  const typical = mostTypical(forms, (one, other) => String(one.label) === String(other.label));
  return typical ? { label: typical.label, orders: inEach(forms.map(({ orders }) => orders)) } : null;
}

const inEach = <Item>([first = [], ...others]: Item[][]) => first.filter(item => others.every(list => list.includes(item)));

/** What the newest of a till's examples have in common. */
export function profileOf(oldestFirst: TillExample[]): TillProfile {
  const examples = oldestFirst.slice(-MOST_EXAMPLES);
  const readings = readingsByRow(examples);
  const isCommon = ({ length }: RowReading[]) => length > examples.length / 2;
  const varying = readings.flatMap(row => (isCommon(row) ? [] : row.filter(({ isLetterhead }) => isLetterhead)));
  return {
    rows: commonRows(readings.filter(isCommon), examples.length),
    varyingRows: Math.round(varying.length / examples.length),
    captions: inEach(examples.map(({ captions }) => captions)),
    habits: inEach(examples.map(({ habits }) => habits)),
    numbers: commonNumbers(examples.flatMap(({ numbers }) => numbers)),
    date: commonDate(examples.flatMap(({ date }) => date ?? [])),
  };
}
