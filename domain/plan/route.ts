import { Heap } from 'heap-js';
import type { FloorPlan, MapNode } from './floorPlan';
import { isPassable, type Junction, linkWalkways } from './walkways';

/** The part of a route that is walked on one floor. Each leg but the last ends at a lift, an escalator or stairs. */
export interface Leg {
  floor: string;
  nodes: MapNode[];
}

/** Plans have no scale, so riding one floor counts as walking this share of the plan's long side. */
const FLOOR_CHANGE_SHARE = 0.1;
/** More than any detour, so that a route takes the stairs only where no lift or escalator goes. */
const STAIRS_WEIGHT = 10_000;
/** Between equally long routes, this makes the one with the nearest lift or escalator win. */
const FIRST_FLOOR_WEIGHT = 1.01;

/** Floors that are only ridden through get no leg. */
function splitIntoLegs(path: MapNode[]): Leg[] {
  const legs: Leg[] = [];
  for (const node of path) {
    const leg = legs.at(-1);
    if (leg?.floor === node.floor) leg.nodes.push(node);
    else legs.push({ floor: node.floor, nodes: [node] });
  }
  return legs.filter((leg, index) => leg.nodes.length > 1 || index === 0 || index === legs.length - 1);
}

/** The router finds the shortest walk between two nodes (Dijkstra), or null when there is none. */
export function createRouter({ floors, nodes }: FloorPlan): (fromId: string, toId: string) => Leg[] | null {
  const walkways = linkWalkways(nodes);
  const floorChange = FLOOR_CHANGE_SHARE * Math.max(...floors.flatMap(({ width, height }) => [width, height]));
  const lengthOf = (from: MapNode, to: MapNode) =>
    from.floor === to.floor ? Math.hypot(to.x - from.x, to.y - from.y) : floorChange * (to.kind === 'stairs' ? STAIRS_WEIGHT : 1);

  interface Step {
    junction: Junction;
    distance: number;
    previous?: Step;
  }
  const pathTo = (last: Step) => {
    const path: MapNode[] = [];
    for (let step: Step | undefined = last; step; step = step.previous) path.push(step.junction.node);
    return path.reverse();
  };

  return (fromId, toId) => {
    const [start, goal] = [walkways.get(fromId), walkways.get(toId)];
    if (!start || !goal) return null;
    const shortest = new Map([[start, 0]]);
    const frontier = new Heap<Step>((a, b) => a.distance - b.distance);
    for (let step: Step | undefined = { junction: start, distance: 0 }; step; step = frontier.pop()) {
      if (step.junction === goal) return splitIntoLegs(pathTo(step));
      if (step.distance !== shortest.get(step.junction)) continue;
      for (const junction of step.junction.neighbours) {
        if (junction !== goal && !isPassable(junction)) continue;
        const weight = junction.node.floor === start.node.floor ? FIRST_FLOOR_WEIGHT : 1;
        const distance: number = step.distance + weight * lengthOf(step.junction.node, junction.node);
        if (distance >= (shortest.get(junction) ?? Infinity)) continue;
        shortest.set(junction, distance);
        frontier.push({ junction, distance, previous: step });
      }
    }
    return null;
  };
}
