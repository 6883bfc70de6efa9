import type { MapNode } from './floorPlan';

export interface Junction {
  node: MapNode;
  neighbours: Junction[];
}
export type Walkways = ReadonlyMap<string, Junction>;

export function linkWalkways(nodes: readonly MapNode[]): Walkways {
  const junctions = new Map<string, Junction>(nodes.map(node => [node.id, { node, neighbours: [] }]));
  for (const junction of junctions.values()) {
    for (const id of junction.node.edges) {
      const other = junctions.get(id);
      if (!other) continue;
      junction.neighbours.push(other);
      other.neighbours.push(junction);
    }
  }
  return junctions;
}

const ROOMS: MapNode['kind'][] = ['unit', 'toilet', 'prayer_room'];

/** A route may start or end in a room, but never cuts through one. */
export const isPassable = ({ node }: Junction) => !ROOMS.includes(node.kind);

/** The nodes that are cut off from the largest network of walkways. When there are none, every two nodes have a route. */
export function strandedNodes(walkways: Walkways): MapNode[] {
  const seen = new Set<Junction>();
  let largest = new Set<Junction>();
  for (const start of walkways.values()) {
    if (seen.has(start) || !isPassable(start)) continue;
    const network = new Set([start]);
    for (const junction of network) {
      seen.add(junction);
      if (isPassable(junction)) junction.neighbours.forEach(neighbour => network.add(neighbour));
    }
    if (network.size > largest.size) largest = network;
  }
  return [...walkways.values()].filter(junction => !largest.has(junction)).map(({ node }) => node);
}
