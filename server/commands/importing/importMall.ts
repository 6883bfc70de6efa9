import { eq } from 'drizzle-orm';
import type { FloorPlan } from '../../../domain/plan/floorPlan';
import { createLocator } from '../../../domain/plan/locator';
import { listTenants, lockMall } from '../../features/malls/queries';
import { floorPlans, malls, tenants } from '../../features/malls/tables';
import { storeArtwork } from '../../platform/artwork/artwork';
import { audit } from '../../platform/audit/audit';
import type { Context } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import { contentKey, MAX_FILE_BYTES, readAttachment, readImportFile } from './files';
import { type MallFile, parseMallFile } from './mallFile';
import { Problems, quoted } from './problems';
import { rewriteDrawing } from './rewriteDrawing';

/** A phone keeps every floor's drawing for offline use. */
const MAX_TOTAL_DRAWING_BYTES = 900 * 1024;

async function readDrawings(path: string, { floors }: MallFile) {
  const problems = new Problems();
  const drawings = [];
  for (const floor of floors) {
    if (!floor.drawing) continue;
    try {
      const source = await readAttachment(path, floor.drawing, MAX_FILE_BYTES / 2);
      const svg = await rewriteDrawing({ source, size: floor });
      drawings.push({ floor: floor.name, key: contentKey('plan', svg, 'svg'), svg });
    } catch (error) {
      problems.note(`Floor ${floor.name}, drawing ${quoted(floor.drawing)}`, error);
    }
  }
  if (drawings.reduce((bytes, { svg }) => bytes + svg.length, 0) > MAX_TOTAL_DRAWING_BYTES) {
    problems.add('The drawings', `together have more than ${MAX_TOTAL_DRAWING_BYTES / 1024} KB of shapes; simplify them`);
  }
  problems.refuseIfAny();
  return drawings;
}

/** Points every tenant at its unit on the new plan, and returns the names of those that have none. */
async function placeTenants(tx: Database, mallId: string, plan: FloorPlan): Promise<string[]> {
  const problems = new Problems();
  const locate = createLocator(plan.nodes);
  const unplaced: string[] = [];
  for (const tenant of await listTenants(tx, mallId)) {
    if (!plan.floors.some(({ name }) => name === tenant.floor)) {
      problems.add(`Tenant ${quoted(tenant.name)}`, `is on floor ${tenant.floor}, which the file lacks; move or archive it first`);
    }
    const mapNodeId = locate({ ...tenant, mapNodeId: null }).mapNodeId ?? locate(tenant).mapNodeId;
    if (mapNodeId !== tenant.mapNodeId) await tx.update(tenants).set({ mapNodeId }).where(eq(tenants.id, tenant.id));
    if (mapNodeId === null) unplaced.push(tenant.name);
  }
  problems.refuseIfAny();
  return unplaced;
}

/** Adds a mall, or replaces its details and its plan. Returns the lines of a report. */
export async function importMall({ db, media, now }: Context, path: string): Promise<string[]> {
  const { file, plan } = parseMallFile(await readImportFile(path));
  const drawings = await readDrawings(path, file);
  const planImageKeys = Object.fromEntries(drawings.map(({ floor, key }) => [floor, key]));
  const mall = { ...file, floors: file.floors.map(({ name }) => name), planImageKeys };

  return db.transaction(async tx => {
    const isKnown = (await lockMall(tx, mall.id)) !== undefined;
    await tx.insert(malls).values(mall).onConflictDoUpdate({ target: malls.id, set: mall });
    await tx.insert(floorPlans).values({ mallId: mall.id, plan }).onConflictDoUpdate({ target: floorPlans.mallId, set: { plan } });
    const unplaced = await placeTenants(tx, mall.id, plan);
    for (const { key, svg } of drawings) await storeArtwork(tx, { media, now }, key, svg);
    await audit(tx, { action: 'mall.import', targetId: mall.id, mallIds: [mall.id], at: now() });
    const unitCount = plan.nodes.filter(({ kind }) => kind === 'unit').length;
    return [
      `${isKnown ? 'Updated' : 'Added'} ${mall.name} (${mall.id}). Floors: ${mall.floors.join(', ')}. Units: ${unitCount}.`,
      ...unplaced.map(name => `Not on the plan: ${name}`),
    ];
  });
}
