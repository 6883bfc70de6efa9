import type { Frame, TextLine as MlKitLine, TextRecognitionResult } from '@react-native-ml-kit/text-recognition';
import type { KnownTenant, Prefill } from '../../domain/claims/reading';
import type { Corners, Point } from '../../reader/lines';
import { prefillFromPage } from '../../reader/prefill';

const centerOf = ({ left, top, width, height }: Frame): Point => ({ x: left + width / 2, y: top + height / 2 });
const wordFrames = (line: MlKitLine) => line.elements.flatMap(({ frame }) => frame ?? []);

/** Two points that follow one another in the line's reading direction. */
function travelOf(line: MlKitLine): [Point | undefined, Point | undefined] {
  if (line.cornerPoints?.length === 4) return [line.cornerPoints[0], line.cornerPoints[1]];
  const centers = wordFrames(line).map(centerOf);
  return [centers[0], centers.at(-1)];
}

/** How many quarter turns clockwise the text lies. A frame alone does not tell. */
function quarterTurnsOf(lines: MlKitLine[]): number {
  let [x, y] = [0, 0];
  for (const [from, to] of lines.map(travelOf)) {
    if (!from || !to) continue;
    x += to.x - from.x;
    y += to.y - from.y;
  }
  return (Math.round(Math.atan2(y, x) / (Math.PI / 2)) + 4) % 4;
}

function cornersOf(line: MlKitLine, quarterTurns: number): Corners | null {
  if (line.cornerPoints?.length === 4) return [...line.cornerPoints];
  const frames = line.frame ? [line.frame] : wordFrames(line);
  if (frames.length === 0) return null;
  const xs = frames.flatMap(({ left, width }) => [left, left + width]);
  const ys = frames.flatMap(({ top, height }) => [top, top + height]);
  const corner = (index: number): Point => {
    const place = (index + quarterTurns) % 4;
    return { x: place === 1 || place === 2 ? Math.max(...xs) : Math.min(...xs), y: place >= 2 ? Math.max(...ys) : Math.min(...ys) };
  };
  return [corner(0), corner(1), corner(2), corner(3)];
}

/** ML Kit's blocks are columns as often as paragraphs, so they are dropped and the reader rebuilds rows from the lines. */
export function prefillFromMlKit(result: TextRecognitionResult, size: { width: number; height: number }, tenants: KnownTenant[]): Prefill {
  const mlKitLines = result.blocks.flatMap(block => block.lines);
  const quarterTurns = quarterTurnsOf(mlKitLines);
  const lines = mlKitLines.map(line => ({ text: line.text, corners: cornersOf(line, quarterTurns) }));
  return prefillFromPage({ width: size.width, height: size.height, lines }, tenants);
}
