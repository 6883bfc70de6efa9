import type { FloorChange } from '../../../domain/plan/floorPlan';
import type { Leg } from '../../../domain/plan/route';

export interface Step extends Leg {
  /** How the walk goes on from this leg's end. The last leg has none. */
  ride?: { by: FloorChange; direction: 'up' | 'down'; toFloor: string };
}

/** The floors are listed from the lowest up. */
export function describeLegs(legs: Leg[], floors: string[]): Step[] {
  return legs.map((leg, index) => {
    const toFloor = legs[index + 1]?.floor;
    if (toFloor === undefined) return leg;
    const kind = leg.nodes.at(-1)?.kind;
    const by = kind === 'lift' || kind === 'stairs' ? kind : 'escalator';
    return { ...leg, ride: { by, toFloor, direction: floors.indexOf(toFloor) > floors.indexOf(leg.floor) ? 'up' : 'down' } };
  });
}
