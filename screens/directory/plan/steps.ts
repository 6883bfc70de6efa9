import type { Leg } from '../../../domain/plan/route';

export interface Step extends Leg {
  /** How the walk goes on from this leg's end. The last leg has none. */
  ride?: { by: 'lift' | 'escalator'; direction: 'up' | 'down'; toFloor: string };
}

/** The floors are listed from the lowest up. */
export function describeLegs(legs: Leg[], floors: string[]): Step[] {
  return legs.map((leg, index) => {
    const toFloor = legs[index + 1]?.floor;
    if (toFloor === undefined) return leg;
    const by = leg.nodes.at(-1)?.kind === 'lift' ? 'lift' : 'escalator';
    return { ...leg, ride: { by, toFloor, direction: floors.indexOf(toFloor) > floors.indexOf(leg.floor) ? 'up' : 'down' } };
  });
}
