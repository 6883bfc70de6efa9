import { spellingKey } from '../common/search';
import type { MapNode } from './floorPlan';

/** Where a tenant says that it is. A `mapNodeId` that its unit does not name overrules the unit. */
export interface Site {
  floor: string;
  unit: string;
  mapNodeId?: string | null;
}

export interface Location {
  /** The units and landmarks of the plan where it is. */
  nodes: MapNode[];
  /** The one that "Show on map" leads to. */
  mapNodeId: string | null;
  /** The numbers of the units that it takes up. A landmark has room for any number of kiosks. */
  units: string[];
  /** The names that its floor's plan lacks. None when that floor has no plan. */
  unknown: string[];
}

export const placeKey = (floor: string, name: string) => `${floor}\n${spellingKey(name)}`;

/** A slash needs a whole number before it, since `GF/03` is one unit. */
const SEPARATOR = /[,;&+]|\s(?:and|dan)\s|(?<=\d\d[a-z]?)\s*\//i;
const LAST_NUMBER = /\d{1,9}[a-z]?$/i;
const BARE_NUMBER = /^\d+[a-z]?$/i;
const RANGE = /^(.{0,20}?)(\d{1,4}) *(?:s[./]d\.?|sampai|to) *\1?(\d+)$/i;
const MAX_RANGE = 30;

/** Each unit of `GF-03 s/d GF-06`. Any other text is one name. */
function spelledOut(text: string): string[] {
  const [, prefix = '', first = '', last] = RANGE.exec(text) ?? [];
  const count = Number(last) - Number(first) + 1;
  if (!(count > 1 && count <= MAX_RANGE)) return [text];
  return Array.from({ length: count }, (_, step) => prefix + String(Number(first) + step).padStart(first.length, '0'));
}

/** The places that a unit text lists: `GF-03, GF-04`, `GF-03 & 04` and `GF-03/04` are the same two. */
export function namesIn(unit: string): string[] {
  const names: string[] = [];
  for (const part of unit.split(SEPARATOR).flatMap(text => spelledOut(text.trim()))) {
    const previous = names.at(-1) ?? '';
    if (part) names.push(BARE_NUMBER.test(part) && LAST_NUMBER.test(previous) ? previous.replace(LAST_NUMBER, part) : part);
  }
  return names;
}

/** Finds a tenant on a mall's plan, however its units are spelled. On a floor with no plan, any name with a digit counts as a unit. */
export function createLocator(plan: readonly MapNode[]): (site: Site) => Location {
  const isUnit = (node: MapNode) => node.kind === 'unit';
  // Units come last, so that one wins over a landmark of the same name.
  const byName = new Map(
    [...plan.filter(node => !isUnit(node)), ...plan.filter(isUnit)].flatMap(node =>
      node.label ? [[placeKey(node.floor, node.label), node]] : []
    )
  );
  const byId = new Map(plan.map(node => [node.id, node]));
  const plannedFloors = new Set(plan.map(({ floor }) => floor));

  return ({ floor, unit, mapNodeId }) => {
    const find = (name: string) => byName.get(placeKey(floor, name));
    const names = find(unit) ? [unit] : namesIn(unit);
    if (!plannedFloors.has(floor)) return { nodes: [], mapNodeId: null, units: names.filter(name => /\d/.test(name)), unknown: [] };

    const named = [...new Set(names.flatMap(name => find(name) ?? []))];
    const chosen = [byId.get(mapNodeId ?? '')].find(node => node?.floor === floor);
    const isOverruled = chosen && !named.includes(chosen);
    const nodes = isOverruled ? [chosen] : named;
    return {
      nodes,
      mapNodeId: (chosen ?? nodes[0])?.id ?? null,
      units: nodes.filter(isUnit).map(({ label, id }) => label ?? id),
      unknown: isOverruled ? [] : names.filter(name => !find(name)),
    };
  };
}
