import type { MapNode, Point } from './floorPlan';

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export function boundsOf(points: readonly Point[]): Box {
  const [xs, ys] = [points.map(([x]) => x), points.map(([, y]) => y)];
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

export const centreOf = ({ x, y, width, height }: Box): Point => [x + width / 2, y + height / 2];

export const pointOf = ({ x, y }: MapNode): Point => [x, y];

export const extentOf = (node: MapNode): Point[] => node.outline ?? [pointOf(node)];

/** A ray from a point inside crosses the walls an odd number of times. */
function encloses(outline: readonly Point[], [x, y]: Point): boolean {
  const crossed = outline.filter(([x1, y1], index) => {
    const [x2, y2] = outline.at(index - 1) ?? [x1, y1];
    return y1 > y !== y2 > y && x < x1 + ((x2 - x1) * (y - y1)) / (y2 - y1);
  });
  return crossed.length % 2 === 1;
}

/** The room around a point, or else the nearest node without walls within `reach`. The last drawn wins, so a room inside another can be tapped. */
export function nodeAt(nodes: readonly MapNode[], point: Point, reach: number): MapNode | undefined {
  const distanceTo = ({ x, y }: MapNode) => Math.hypot(x - point[0], y - point[1]);
  const room = nodes.filter(node => node.outline && encloses(node.outline, point)).at(-1);
  return room ?? nodes.filter(node => !node.outline && distanceTo(node) <= reach).sort((a, b) => distanceTo(a) - distanceTo(b))[0];
}
