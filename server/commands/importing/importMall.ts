import { eq } from 'drizzle-orm';
import type { FloorPlan } from '../../../domain/plan/floorPlan';
import { listTenants, lockMall, planOf } from '../../features/malls/queries';
import { floorPlans, malls, type TenantRow } from '../../features/malls/tables';
import { storeArtwork } from '../../platform/artwork/artwork';
import { audit } from '../../platform/audit/audit';
import type { Context } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import { contentKey, MAX_FILE_BYTES, readAttachment, readImportFile } from './files';
import { placeTenants, unlinkEvents } from './followPlan';
import { type MallFile, parseMallFile } from './mallFile';
import { readMallHours } from './mallHours';
import { Problems, quoted } from './problems';
import { rewriteDrawing } from './rewriteDrawing';

/** A phone keeps every floor's drawing for offline use. */
const MAX_TOTAL_DRAWING_BYTES = 900 * 1024;

async function readDrawings(path: string, { floors }: MallFile) {
  const problems = new Problems();
  const drawings = [];
  for (const { name, drawing, width, height } of floors) {
    if (!drawing || !width || !height) continue;
    try {
      const source = await readAttachment(path, drawing, MAX_FILE_BYTES / 2);
      const svg = await rewriteDrawing({ source, size: { width, height } });
      drawings.push({ floor: name, key: contentKey('plan', svg, 'svg'), svg });
    } catch (error) {
      problems.note(`Floor ${name}, drawing ${quoted(drawing)}`, error);
    }
  }
  if (drawings.reduce((bytes, { svg }) => bytes + svg.length, 0) > MAX_TOTAL_DRAWING_BYTES) {
    problems.add('The drawings', `together have more than ${MAX_TOTAL_DRAWING_BYTES / 1024} KB of shapes; simplify them`);
  }
  problems.refuseIfAny();
  return drawings;
}

function requireFloors(floors: string[], tenants: TenantRow[], plan: FloorPlan): void {
  const problems = new Problems();
  for (const { name, floor } of tenants.filter(tenant => !floors.includes(tenant.floor))) {
    problems.add(`Tenant ${quoted(name)}`, `is on floor ${floor}, which the file lacks; move or archive it first`);
  }
  for (const { name } of plan.floors.filter(floor => !floors.includes(floor.name))) {
    problems.add(`Floor ${name}`, 'is on the stored plan, and the file lacks it; list it, or import a plan without it');
  }
  problems.refuseIfAny();
}

async function storePlan(tx: Database, mallId: string, plan: FloorPlan): Promise<void> {
  await tx.delete(floorPlans).where(eq(floorPlans.mallId, mallId));
  if (plan.floors.length > 0) await tx.insert(floorPlans).values({ mallId, plan });
}

function describePlan(floors: string[], { floors: planned, nodes }: FloorPlan): string {
  if (planned.length === 0) return 'No plan yet.';
  const unplanned = floors.filter(floor => !planned.some(({ name }) => name === floor));
  const units = `Units: ${nodes.filter(({ kind }) => kind === 'unit').length}.`;
  return unplanned.length > 0 ? `${units} Floors with no plan yet: ${unplanned.join(', ')}.` : units;
}

/** Adds a mall, or replaces its details and any plan that the file has. Returns the lines of a report. */
export async function importMall({ db, media, now }: Context, path: string): Promise<string[]> {
  const { file, plan: newPlan } = parseMallFile(await readImportFile(path));
  const hours = readMallHours(file);
  const drawings = await readDrawings(path, file);
  const planImageKeys = Object.fromEntries(drawings.map(({ floor, key }) => [floor, key]));
  const mall = { ...file, hours, floors: file.floors.map(({ name }) => name), ...(newPlan && { planImageKeys }) };

  return db.transaction(async tx => {
    const isKnown = (await lockMall(tx, mall.id)) !== undefined;
    await tx.insert(malls).values(mall).onConflictDoUpdate({ target: malls.id, set: mall });
    const plan = newPlan ?? (await planOf(tx, mall.id));
    const tenants = await listTenants(tx, mall.id);
    requireFloors(mall.floors, tenants, plan);
    await audit(tx, { action: 'mall.import', targetId: mall.id, mallIds: [mall.id], at: now() });
    const heading = `${isKnown ? 'Updated' : 'Added'} ${mall.name} (${mall.id}). Floors: ${mall.floors.join(', ')}. ${describePlan(mall.floors, plan)}`;
    if (!newPlan) return plan.floors.length > 0 ? [heading, 'The file has no plan, so the stored one stays.'] : [heading];

    await storePlan(tx, mall.id, plan);
    for (const { key, svg } of drawings) await storeArtwork(tx, { media, now }, key, svg);
    return [heading, ...(await placeTenants(tx, tenants, plan)), ...(await unlinkEvents(tx, mall.id, plan, now()))];
  });
}
