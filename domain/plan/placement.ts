import type { MapNode } from './floorPlan';
import { createLocator, type Location, placeKey, type Site } from './locator';

export interface Placement<Occupant> extends Location {
  /** The units that it wants and others have. It may be saved only when there are none. */
  taken: { unit: string; occupant: Occupant }[];
}

/**
 * The rule for where a tenant may be: a unit has one tenant. `occupants` are the mall's tenants that are not archived, as they will be
 * once the change is made, so that two can swap. A tenant is not in its own way, and keeps what it had `before`, even a unit that it shares.
 */
export function createPlacer<Occupant extends Site>(
  plan: readonly MapNode[],
  occupants: readonly Occupant[]
): (site: Site, before?: Site) => Placement<Occupant> {
  const locate = createLocator(plan);
  const keysOf = (site: Site) => locate(site).units.map(unit => placeKey(site.floor, unit));
  const byUnit = new Map<string, Occupant[]>();
  for (const occupant of occupants) {
    for (const key of keysOf(occupant)) byUnit.set(key, [...(byUnit.get(key) ?? []), occupant]);
  }

  return (site, before) => {
    const location = locate(site);
    const kept = before ? keysOf(before) : [];
    const taken = location.units.flatMap(unit => {
      const key = placeKey(site.floor, unit);
      const occupant = kept.includes(key) ? undefined : byUnit.get(key)?.find(other => other !== site);
      return occupant ? [{ unit, occupant }] : [];
    });
    return { ...location, taken };
  };
}
