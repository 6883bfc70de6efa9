import { type Corners, MOST_LINES, type Page, type TextLine } from '../lines';
import { median, sum } from '../statistics';

/** The lines that share one printed row, left to right. */
export interface Row {
  /** Their text in capitals, joined by spaces. */
  text: string;
  lines: TextLine[];
  /** Letter height in pixels, or 0 without geometry. */
  height: number;
}

export interface Layout {
  /** From the top of the paper down. */
  rows: Row[];
  /** Text that runs across the rows: stamps and margin print. */
  asides: Row[];
}

/** A line on the page turned upright. */
interface Placed {
  line: TextLine;
  x: number;
  y: number;
  width: number;
  height: number;
  tilt: number;
}

const MOST_CHARACTERS = 160;
const MOST_TILT = 0.4;
/** Two lines share a row when they are less than this many letter heights apart. */
const ROW_TOLERANCE = 0.55;

const angleOf = ([a, b]: Corners) => Math.atan2(b.y - a.y, b.x - a.x);
const lengthOf = ([a, b]: Corners) => Math.hypot(b.x - a.x, b.y - a.y);
const turnBetween = (from: number, to: number) => Math.atan2(Math.sin(to - from), Math.cos(to - from));
const capitalsOf = (line: TextLine) => line.text.slice(0, MOST_CHARACTERS).replace(/\s+/g, ' ').trim().toUpperCase();

function pageAngle(boxes: Corners[]): number {
  const weighted = (part: (angle: number) => number) => sum(boxes.map(box => lengthOf(box) * part(angleOf(box))));
  const mean = Math.atan2(weighted(Math.sin), weighted(Math.cos));
  return mean + median(boxes.map(box => turnBetween(mean, angleOf(box))));
}

function placeUpright(line: TextLine, corners: Corners, angle: number): Placed {
  const [a, , c, d] = corners;
  const [x, y] = [(a.x + c.x) / 2, (a.y + c.y) / 2];
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const size = { width: lengthOf(corners), height: Math.max(1, Math.hypot(d.x - a.x, d.y - a.y)) };
  return { line, x: x * cos + y * sin, y: y * cos - x * sin, ...size, tilt: turnBetween(angle, angleOf(corners)) };
}

/** Curl and perspective tilt each part of the paper differently, so each line is levelled by the long lines near it. */
function levelLines(lines: Placed[]): Placed[] {
  const middle = median(lines.map(({ x }) => x));
  const guides = lines.filter(({ width, height }) => width > 2.5 * height);
  return lines.map(line => {
    let [tilt, weights] = [0, 1e-9];
    for (const guide of guides) {
      const weight = guide.width ** 2 / (1 + ((guide.y - line.y) / (2.5 * line.height)) ** 2);
      tilt += weight * guide.tilt;
      weights += weight;
    }
    return { ...line, y: line.y - Math.tan(tilt / weights) * (line.x - middle) };
  });
}

const gapBetween = (a: Placed, b: Placed) => Math.abs(a.x - b.x) - (a.width + b.width) / 2;
const isStacked = (a: Placed, b: Placed) => -gapBetween(a, b) > Math.min(1.5 * a.height, 0.5 * a.width, 0.5 * b.width);
const verticalOffset = (a: Placed, b: Placed) => Math.abs(a.y - b.y) / ((a.height + b.height) / 2);

/** Joins the best aligned pairs first, and never puts one line above another in a row. */
function groupIntoRows(lines: Placed[]): Placed[][] {
  const sorted = [...lines].sort((a, b) => a.y - b.y);
  const pairs = sorted.flatMap((a, index) =>
    sorted
      .slice(index + 1, index + 9)
      .flatMap(b => (verticalOffset(a, b) < ROW_TOLERANCE ? [{ a, b, verticalOffset: verticalOffset(a, b) }] : []))
  );
  const rowOf = new Map(sorted.map(line => [line, [line]]));
  for (const { a, b } of pairs.sort((one, other) => one.verticalOffset - other.verticalOffset)) {
    const [upper = [], lower = []] = [rowOf.get(a), rowOf.get(b)];
    if (upper === lower || upper.some(one => lower.some(other => isStacked(one, other) || verticalOffset(one, other) > 1))) continue;
    upper.push(...lower);
    for (const line of lower) rowOf.set(line, upper);
  }
  return [...new Set(rowOf.values())].map(row => row.sort((a, b) => a.x - b.x));
}

const toRow = (lines: TextLine[], height: number): Row => ({ text: lines.map(capitalsOf).join(' '), lines, height });
const rowOfPlaced = (row: Placed[]) =>
  toRow(
    row.map(({ line }) => line),
    median(row.map(({ height }) => height))
  );

/** Rebuilds the printed rows from the lines' geometry. A line without any follows the line that came before it. */
export function layOut(page: Page): Layout {
  const lines = page.lines.slice(0, MOST_LINES).filter(line => capitalsOf(line) !== '');
  const angle = pageAngle(lines.flatMap(({ corners }) => (corners ? [corners] : [])));
  const placed = lines.flatMap(line => (line.corners ? [placeUpright(line, line.corners, angle)] : []));
  const isAside = ({ tilt }: Placed) => Math.abs(tilt) > MOST_TILT;
  const rows = groupIntoRows(levelLines(placed.filter(line => !isAside(line)))).map(rowOfPlaced);
  lines.forEach((line, index) => {
    if (line.corners) return;
    const before = rows.findIndex(row => row.lines.some(other => other === lines[index - 1]));
    rows.splice(before + 1, 0, toRow([line], 0));
  });
  return { rows, asides: placed.filter(isAside).map(line => rowOfPlaced([line])) };
}

/** The row's lines that hold its text from `start` up to `end`. */
export function linesAt(row: Row, start: number, end: number): TextLine[] {
  let next = 0;
  return row.lines.filter(line => {
    const from = next;
    next += capitalsOf(line).length + 1;
    return from < end && next - 1 > start;
  });
}

/** Each of the row's lines as a row of its own. */
export const cellsOf = (row: Row): Row[] => row.lines.map(line => toRow([line], row.height));
