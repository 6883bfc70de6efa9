// Recasts a page's lines in the shape that @react-native-ml-kit/text-recognition returns.
import type { CornerPoints, TextLine as MlKitLine, TextRecognitionResult } from '@react-native-ml-kit/text-recognition';
import type { Corners, Page, Point, TextLine } from '../../reader/lines';

export interface Recast {
  /** Turns the photo clockwise. */
  quarterTurns?: number;
  /** The wrapper's types make each of these optional. */
  omit?: ('frame' | 'cornerPoints')[];
  /** Every nth line comes with no geometry at all. */
  bareEvery?: number;
}

const COLUMNS = 3;

function turned(page: Page, quarterTurns: number): Page {
  if (quarterTurns === 0) return page;
  const turn = ({ x, y }: Point) => ({ x: page.height - y, y: x });
  const lines = page.lines.map(line => ({ ...line, corners: line.corners && (line.corners.map(turn) as Corners) }));
  return turned({ width: page.height, height: page.width, lines }, quarterTurns - 1);
}

function geometry(corners: Point[], omit: Recast['omit'] = []) {
  // Android reports whole pixels.
  const points = corners.map(({ x, y }) => ({ x: Math.round(x), y: Math.round(y) }));
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  return {
    ...(!omit.includes('frame') && { frame: { left, top, width: Math.max(...xs) - left, height: Math.max(...ys) - top } }),
    ...(!omit.includes('cornerPoints') && { cornerPoints: points as unknown as CornerPoints }),
  };
}

function recastLine({ text, corners }: TextLine, omit: Recast['omit']): MlKitLine {
  const part = (from: number, to: number) => {
    if (!corners) return {};
    const along = (a: Point, b: Point, at: number) => ({
      x: a.x + ((b.x - a.x) * at) / text.length,
      y: a.y + ((b.y - a.y) * at) / text.length,
    });
    const [a, b, c, d] = corners;
    return geometry([along(a, b, from), along(a, b, to), along(d, c, to), along(d, c, from)], omit);
  };
  const elements = [...text.matchAll(/\S+/g)].map(({ 0: word, index }) => ({ text: word, ...part(index, index + word.length) }));
  return { text, elements, recognizedLanguages: [], ...part(0, text.length) };
}

/** ML Kit groups a column's lines into one block, so labels and their amounts arrive far apart. */
export function asMlKit(original: Page, { quarterTurns = 0, omit, bareEvery = Infinity }: Recast = {}) {
  const { width, height, lines } = turned(original, quarterTurns);
  const start = (line: TextLine) => line.corners?.[0] ?? { x: 0, y: 0 };
  const columnOf = (line: TextLine) => Math.max(0, Math.min(COLUMNS - 1, Math.floor((COLUMNS * start(line).x) / width)));
  let count = 0;
  const blocks = Array.from({ length: COLUMNS }, (_, column) =>
    lines
      .filter(line => columnOf(line) === column)
      .sort((a, b) => start(a).y - start(b).y)
      .map(line => recastLine(++count % bareEvery === 0 ? { ...line, corners: null } : line, omit))
  )
    .filter(members => members.length > 0)
    .map(members => ({ text: members.map(({ text }) => text).join('\n'), lines: members, recognizedLanguages: [] }));
  const result: TextRecognitionResult = { text: blocks.map(({ text }) => text).join('\n'), blocks };
  return { result, size: { width, height } };
}
