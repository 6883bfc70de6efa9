import { and, eq, isNotNull, notInArray } from 'drizzle-orm';
import type { FloorPlan } from '../../../domain/plan/floorPlan';
import { createLocator } from '../../../domain/plan/locator';
import { createPlacer } from '../../../domain/plan/placement';
import { events } from '../../features/events/tables';
import { type TenantRow, tenants } from '../../features/malls/tables';
import type { Database } from '../../platform/database/Database';
import { quoted } from './problems';

/** Puts each tenant where its unit is on a new plan. One whose unit the plan lacks keeps its node, if that is still there and free. */
function placeAnew(stored: TenantRow[], { nodes }: FloorPlan): TenantRow[] {
  const locate = createLocator(nodes);
  const byUnit = (tenant: TenantRow) => ({ ...tenant, mapNodeId: locate({ ...tenant, mapNodeId: null }).mapNodeId });
  const place = createPlacer(nodes, stored.map(byUnit));
  return stored.map(tenant => {
    const moved = byUnit(tenant);
    if (moved.mapNodeId) return moved;
    const { mapNodeId, taken } = place(tenant);
    return { ...tenant, mapNodeId: taken.length > 0 ? null : mapNodeId };
  });
}

/** Moves the tenants onto a new plan. Returns the report's lines: how many have a place, and each that lacks one or shares a unit. */
export async function placeTenants(tx: Database, stored: TenantRow[], plan: FloorPlan): Promise<string[]> {
  const placed = placeAnew(stored, plan);
  for (const [index, { id, mapNodeId }] of placed.entries()) {
    if (mapNodeId !== stored[index]?.mapNodeId) await tx.update(tenants).set({ mapNodeId }).where(eq(tenants.id, id));
  }
  if (placed.length === 0 || plan.floors.length === 0) return [];

  const place = createPlacer(plan.nodes, placed);
  const remarks = placed.flatMap(tenant => {
    const { name, floor } = tenant;
    const { mapNodeId, unknown, taken } = place(tenant);
    const lacking = `${mapNodeId ? 'Partly' : 'Not'} on the plan: ${name}. Floor ${floor} has no ${unknown.map(quoted).join(' or ')}.`;
    return [
      ...(unknown.length > 0 ? [lacking] : []),
      ...taken.map(({ unit, occupant }) => `Shares a unit: ${name}. ${occupant.name} is also in ${unit} on floor ${floor}.`),
    ];
  });
  return [`Tenants on the plan: ${placed.filter(({ mapNodeId }) => mapNodeId).length} of ${placed.length}.`, ...remarks];
}

/** Takes the link to the map from each event whose place a new plan lacks. Returns a line for each that is still to come. */
export async function unlinkEvents(tx: Database, mallId: string, plan: FloorPlan, now: Date): Promise<string[]> {
  const nodeIds = plan.nodes.map(({ id }) => id);
  const unlinked = await tx
    .update(events)
    .set({ mapNodeId: null })
    .where(and(eq(events.mallId, mallId), isNotNull(events.mapNodeId), notInArray(events.mapNodeId, nodeIds)))
    .returning();
  return unlinked
    .filter(({ endsAt, archivedAt }) => endsAt > now && !archivedAt)
    .map(({ title }) => `No longer on the plan: the event ${quoted(title)}. Choose its place in the event editor.`);
}
