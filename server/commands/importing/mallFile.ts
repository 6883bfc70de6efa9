import { z } from 'zod';
import { idSchema, text } from '../../../domain/api/schemas';
import { amountSchema } from '../../../domain/claims/claim';
import { mallSchema } from '../../../domain/malls/mall';
import { changesFloor, floorNameSchema, type FloorPlan, type MapNode, NODE_KINDS } from '../../../domain/plan/floorPlan';
import { extentOf, pointOf } from '../../../domain/plan/geometry';
import { createLocator } from '../../../domain/plan/locator';
import { linkWalkways, strandedNodes } from '../../../domain/plan/walkways';
import { causeOf, Problems, quoted, refuse } from './problems';

const MAX_FLOORS = 12;
/** A phone stores the plan as one record. */
const MAX_PLAN_BYTES = 512 * 1024;

const hasPlan = ({ nodes, drawing }: { nodes: unknown[]; drawing?: string }) => nodes.length > 0 || drawing !== undefined;

const coordinate = z.number().min(0).max(100_000);
const nodeSchema = z.strictObject({
  id: idSchema,
  kind: z.enum(NODE_KINDS),
  x: coordinate,
  y: coordinate,
  label: text(40).optional(),
  outline: z
    .array(z.tuple([coordinate, coordinate]))
    .min(3)
    .max(200)
    .optional(),
  edges: z.array(idSchema).max(100).default([]),
});
const floorSchema = z
  .strictObject({
    name: floorNameSchema,
    width: coordinate.positive().optional(),
    height: coordinate.positive().optional(),
    drawing: text(255).optional(),
    nodes: z.array(nodeSchema).max(5_000).default([]),
  })
  .refine(floor => !hasPlan(floor) || (floor.width && floor.height), 'a floor with nodes or a drawing needs a width and a height');
const namedFloor = (floor: unknown) => (typeof floor === 'string' || typeof floor === 'number' ? { name: String(floor) } : floor);
const phoneSchema = text(30).regex(/^[+(]*\d[\d ().-]{4,}$/, 'expected one phone number, such as "021-5550100"');
const fileSchema = z.strictObject({
  id: idSchema,
  name: text(120),
  format: mallSchema.shape.format,
  city: text(80),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  timeZone: mallSchema.shape.timeZone,
  address: text(300).nullable().optional(),
  phone: phoneSchema.nullable().optional(),
  hours: text(300).nullable().optional(),
  allowanceFirstIdr: amountSchema.nullable().optional(),
  floors: z.array(z.preprocess(namedFloor, floorSchema)).min(1).max(MAX_FLOORS),
});
export type MallFile = z.infer<typeof fileSchema>;

function parseJson(source: Buffer): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(source));
  } catch (error) {
    return refuse([`The file is not JSON in UTF-8: ${(error as Error).message}`]);
  }
}

function checkPlan(floorNames: string[], { floors, nodes }: FloorPlan): void {
  const problems = new Problems();
  floorNames.forEach((name, index) => {
    if (floorNames.findIndex(other => other.toLowerCase() === name.toLowerCase()) < index) problems.add(`Floor ${name}`, 'is listed twice');
  });
  const walkways = linkWalkways(nodes);
  const locate = createLocator(nodes);
  const causesOf = function* (node: MapNode) {
    const { width = 0, height = 0 } = floors.find(({ name }) => name === node.floor) ?? {};
    if (walkways.get(node.id)?.node !== node) yield 'another node has this id';
    if ([pointOf(node), ...extentOf(node)].some(([x, y]) => x > width || y > height)) yield `lies outside the floor's ${width} × ${height}`;
    if (node.kind === 'unit' && !(node.label && node.outline)) yield 'a unit needs a label and an outline';
    if (node.kind === 'entrance' && !node.label) yield 'an entrance needs a label';
    if (node.kind === 'unit' && node.label && locate({ floor: node.floor, unit: node.label }).nodes[0] !== node) {
      yield `another unit of this floor is labelled ${quoted(node.label)}`;
    }
    for (const edge of node.edges) {
      const other = walkways.get(edge)?.node;
      if (!other) yield `its edge leads to ${quoted(edge)}, which is not a node`;
      else if (other.floor !== node.floor && !(changesFloor(node) && other.kind === node.kind)) {
        yield `its edge to ${quoted(edge)} changes floor, which only two lifts, two escalators or two stairs can`;
      }
    }
  };
  const nameOf = (node: MapNode) => `Floor ${node.floor}, node ${node.id}`;
  for (const node of nodes) for (const cause of causesOf(node)) problems.add(nameOf(node), cause);
  problems.refuseIfAny();
  for (const node of strandedNodes(walkways)) problems.add(nameOf(node), 'no walkway leads here from the rest of the mall');
  problems.refuseIfAny();
}

/** The plan is null when the file gives only its floors' names. */
export function parseMallFile(source: Buffer): { file: MallFile; plan: FloorPlan | null } {
  const { data: file, error } = fileSchema.safeParse(parseJson(source));
  if (error) refuse(error.issues.map(issue => `${z.core.toDotPath(issue.path) || 'The file'}: ${causeOf(issue)}`));
  const plan: FloorPlan = {
    floors: file.floors.filter(hasPlan).map(({ name, width = 0, height = 0 }) => ({ name, width, height })),
    nodes: file.floors.flatMap(floor => floor.nodes.map(node => ({ ...node, mallId: file.id, floor: floor.name }))),
  };
  if (JSON.stringify(plan).length > MAX_PLAN_BYTES)
    refuse([`The nodes take more than ${MAX_PLAN_BYTES / 1024} KB. Use fewer nodes, or simpler outlines.`]);
  checkPlan(
    file.floors.map(({ name }) => name),
    plan
  );
  return { file, plan: file.floors.some(({ width }) => width) ? plan : null };
}
