import { spellingKey } from '../common/search';
import type { MapNode } from './floorPlan';

const keyOf = (floor: string, unit: string) => `${floor}\n${spellingKey(unit)}`;

/** Finds the plan's unit from a tenant's floor and unit number, however the number is spelled. */
export function createUnitFinder(nodes: readonly MapNode[]): (place: { floor: string; unit: string }) => MapNode | undefined {
  const units = new Map(nodes.flatMap(node => (node.kind === 'unit' && node.label ? [[keyOf(node.floor, node.label), node]] : [])));
  return ({ floor, unit }) => units.get(keyOf(floor, unit));
}
