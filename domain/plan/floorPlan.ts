import { z } from 'zod';
import { text } from '../api/schemas';

const FLOOR_CHANGES = ['lift', 'escalator', 'stairs'] as const;
export type FloorChange = (typeof FLOOR_CHANGES)[number];
const FACILITIES = ['toilet', 'prayer_room', 'atm'] as const;
export const NODE_KINDS = ['unit', 'walkway', 'entrance', ...FLOOR_CHANGES, ...FACILITIES] as const;

export const floorNameSchema = text(12);

const pointSchema = z.tuple([z.number(), z.number()]);
export type Point = z.infer<typeof pointSchema>;

const mapNodeSchema = z.object({
  /** Unique within its mall. */
  id: z.string(),
  mallId: z.string(),
  floor: z.string(),
  /** From the top left of the floor's drawing. A unit's point is its door. */
  x: z.number(),
  y: z.number(),
  kind: z.enum(NODE_KINDS),
  /** The nodes one can walk to from here. An edge leads both ways, whichever end lists it. */
  edges: z.array(z.string()),
  /** A unit's number, or the name of an entrance, a facility or a landmark such as an atrium. */
  label: z.string().optional(),
  /** The walls of a unit, or of a facility that has a room. */
  outline: z.array(pointSchema).optional(),
});
export type MapNode = z.infer<typeof mapNodeSchema>;

/** Only the floors that have a plan. The drawings that lie under the nodes are the mall's `planImageKeys`. */
export const floorPlanSchema = z.object({
  floors: z.array(z.object({ name: z.string(), width: z.number(), height: z.number() })),
  nodes: z.array(mapNodeSchema),
});
export type FloorPlan = z.infer<typeof floorPlanSchema>;
export type PlanFloor = FloorPlan['floors'][number];

export const NO_PLAN: FloorPlan = { floors: [], nodes: [] };

export const changesFloor = ({ kind }: Pick<MapNode, 'kind'>) => FLOOR_CHANGES.some(change => change === kind);
export const isFacility = ({ kind }: Pick<MapNode, 'kind'>) => FACILITIES.some(facility => facility === kind);
