// On Android, ML Kit may leave out a line's corner points. Its frame is square to the photo, so the tilt has to come from its words.
import type { Frame, TextLine as MlKitLine } from '@react-native-ml-kit/text-recognition';
import type { Corners, Point } from '../../reader/lines';
import { cornersOf } from '../../reader/pixels/region';
import { median, sum } from '../../reader/statistics';

/** A step along a line in its reading direction, from where it starts. */
interface Travel extends Point {
  from: Point;
}

/** Near half a quarter turn, a frame no longer tells length from height. */
const LEAST_SQUARENESS = 0.3;

const centreOf = ({ left, top, width, height }: Frame): Point => ({ x: left + width / 2, y: top + height / 2 });
const wordFrames = (line: MlKitLine) => line.elements.flatMap(({ frame }) => frame ?? []);
const givenCorners = ({ cornerPoints }: MlKitLine): Corners | null => (cornerPoints?.length === 4 ? [...cornerPoints] : null);

function travelOf(line: MlKitLine): Travel | undefined {
  const [from, ...others] = givenCorners(line)?.slice(0, 2) ?? wordFrames(line).map(centreOf);
  const to = others.at(-1);
  return from && to && { from, x: to.x - from.x, y: to.y - from.y };
}

/** The direction of the lines around a frame. Long and near ones count most. */
function angleAround(frame: Frame, travels: Travel[]): number {
  const { x, y } = centreOf(frame);
  const nearness = ({ from }: Travel) => 1 / (Math.hypot(from.x - x, from.y - y) + frame.width + frame.height + 1);
  const pull = (axis: keyof Point) => sum(travels.map(travel => travel[axis] * nearness(travel)));
  return Math.atan2(pull('y'), pull('x'));
}

/** The size of the rectangle that just fills a frame when it lies at this angle. */
function sizeWithin({ width, height }: Frame, angle: number) {
  const [cos, sin] = [Math.abs(Math.cos(angle)), Math.abs(Math.sin(angle))];
  const squareness = cos * cos - sin * sin;
  if (Math.abs(squareness) < LEAST_SQUARENESS) return { width: Math.max(width, height), height: Math.min(width, height) / 2 };
  return { width: Math.max(1, (width * cos - height * sin) / squareness), height: Math.max(1, (height * cos - width * sin) / squareness) };
}

function frameAround(frames: Frame[]): Frame | undefined {
  if (frames.length === 0) return undefined;
  const [left, top] = [Math.min(...frames.map(frame => frame.left)), Math.min(...frames.map(frame => frame.top))];
  const [right, bottom] = [
    Math.max(...frames.map(frame => frame.left + frame.width)),
    Math.max(...frames.map(frame => frame.top + frame.height)),
  ];
  return { left, top, width: right - left, height: bottom - top };
}

function cornersFromFrames(line: MlKitLine, travels: Travel[]): Corners | null {
  const [words, travel] = [wordFrames(line), travelOf(line)];
  const frame = line.frame ?? frameAround(words);
  if (!frame) return null;
  const angle = angleAround(frame, travel ? [travel] : travels);
  // A small error in the angle would spoil a long frame's height, but not a word's.
  const height = median((words.length > 0 ? words : [frame]).map(word => sizeWithin(word, angle).height));
  return cornersOf({ centre: centreOf(frame), width: sizeWithin(frame, angle).width, height, angle });
}

/** Each line's corners, or null where it came with no geometry at all. */
export function cornersOfLines(lines: MlKitLine[]): (Corners | null)[] {
  const travels = lines.flatMap(line => travelOf(line) ?? []);
  return lines.map(line => givenCorners(line) ?? cornersFromFrames(line, travels));
}
