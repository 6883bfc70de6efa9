import type { Corners, Point } from '../lines';

/** A rectangle on the photo, turned about its centre so that its width runs along the text. */
export interface Region {
  centre: Point;
  width: number;
  height: number;
  /** Radians, clockwise. */
  angle: number;
}

/** The photo's point that lies `along` and `down` from the region's centre. */
export function pointIn({ centre, angle }: Region, along: number, down: number): Point {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return { x: centre.x + along * cos - down * sin, y: centre.y + along * sin + down * cos };
}

/** The inverse of `pointIn`. */
export function placeIn({ centre, angle }: Region, point: Point) {
  const [x, y] = [point.x - centre.x, point.y - centre.y];
  return { along: x * Math.cos(angle) + y * Math.sin(angle), down: y * Math.cos(angle) - x * Math.sin(angle) };
}

export function cornersOf(region: Region): Corners {
  const x = region.width / 2;
  const y = region.height / 2;
  return [pointIn(region, -x, -y), pointIn(region, x, -y), pointIn(region, x, y), pointIn(region, -x, y)];
}

export const upsideDown = (region: Region): Region => ({ ...region, angle: region.angle + Math.PI });

/** The smallest region at this angle that holds every point. */
export function regionAround(points: Point[], angle: number): Region {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  let [left, right, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const { x, y } of points) {
    const along = x * cos + y * sin;
    const down = y * cos - x * sin;
    left = Math.min(left, along);
    right = Math.max(right, along);
    top = Math.min(top, down);
    bottom = Math.max(bottom, down);
  }
  const size = { width: right - left, height: bottom - top, angle };
  return { ...size, centre: pointIn({ ...size, centre: { x: 0, y: 0 } }, (left + right) / 2, (top + bottom) / 2) };
}
