import { z } from 'zod';
import { idSchema, text } from '../../../domain/api/schemas';
import { amountSchema } from '../../../domain/claims/claim';
import { spellingKey } from '../../../domain/common/search';
import { floorNameSchema, mallSchema } from '../../../domain/malls/mall';
import { changesFloor, type FloorPlan, type MapNode, NODE_KINDS } from '../../../domain/plan/floorPlan';
import { extentOf, pointOf } from '../../../domain/plan/geometry';
import { createLocator } from '../../../domain/plan/locator';
import { linkWalkways, strandedNodes } from '../../../domain/plan/walkways';
import { causeOf, Problems, quoted, refuse } from './problems';

const MAX_FLOORS = 12;
/** A phone stores the plan as one record. */
const MAX_PLAN_BYTES = 512 * 1024;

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
const floorSchema = z.strictObject({
  name: floorNameSchema,
  width: coordinate.positive(),
  height: coordinate.positive(),
  drawing: text(255).optional(),
  nodes: z.array(nodeSchema).max(5_000).default([]),
});
const fileSchema = z.strictObject({
  id: idSchema,
  name: text(120),
  format: mallSchema.shape.format,
  city: text(80),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  timeZone: mallSchema.shape.timeZone,
  allowanceFirstIdr: amountSchema.nullable().optional(),
  floors: z.array(floorSchema).min(1).max(MAX_FLOORS),
});
export type MallFile = z.infer<typeof fileSchema>;

function parseJson(source: Buffer): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(source));
  } catch (error) {
    return refuse([`The file is not JSON in UTF-8: ${(error as Error).message}`]);
  }
}

function checkPlan({ floors, nodes }: FloorPlan): void {
  const problems = new Problems();
  floors.forEach(({ name }, index) => {
    if (floors.findIndex(other => spellingKey(other.name) === spellingKey(name)) < index) problems.add(`Floor ${name}`, 'is listed twice');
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
        yield `its edge to ${quoted(edge)} changes floor, which only two lifts or two escalators can`;
      }
    }
  };
  const nameOf = (node: MapNode) => `Floor ${node.floor}, node ${node.id}`;
  for (const node of nodes) for (const cause of causesOf(node)) problems.add(nameOf(node), cause);
  problems.refuseIfAny();
  for (const node of strandedNodes(walkways)) problems.add(nameOf(node), 'no walkway leads here from the rest of the mall');
  problems.refuseIfAny();
}

export function parseMallFile(source: Buffer): { file: MallFile; plan: FloorPlan } {
  const { data: file, error } = fileSchema.safeParse(parseJson(source));
  if (error) refuse(error.issues.map(issue => `${z.core.toDotPath(issue.path) || 'The file'}: ${causeOf(issue)}`));
  const plan: FloorPlan = {
    floors: file.floors.map(({ name, width, height }) => ({ name, width, height })),
    nodes: file.floors.flatMap(floor => floor.nodes.map(node => ({ ...node, mallId: file.id, floor: floor.name }))),
  };
  if (JSON.stringify(plan).length > MAX_PLAN_BYTES)
    refuse([`The nodes take more than ${MAX_PLAN_BYTES / 1024} KB. Use fewer nodes, or simpler outlines.`]);
  checkPlan(plan);
  return { file, plan };
}
