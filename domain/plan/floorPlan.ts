import { z } from 'zod';

export const NODE_KINDS = ['unit', 'walkway', 'entrance', 'lift', 'escalator'] as const;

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
  /** A unit's number, or the name of an entrance or a landmark such as an atrium. */
  label: z.string().optional(),
  /** A unit's walls. */
  outline: z.array(pointSchema).optional(),
});
export type MapNode = z.infer<typeof mapNodeSchema>;

/** The drawings that lie under the nodes are the mall's `planImageKeys`. */
export const floorPlanSchema = z.object({
  floors: z.array(z.object({ name: z.string(), width: z.number(), height: z.number() })),
  nodes: z.array(mapNodeSchema),
});
export type FloorPlan = z.infer<typeof floorPlanSchema>;
export type PlanFloor = FloorPlan['floors'][number];

export const changesFloor = ({ kind }: Pick<MapNode, 'kind'>) => kind === 'lift' || kind === 'escalator';
