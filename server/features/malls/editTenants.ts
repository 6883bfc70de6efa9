import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import {
  MAX_TENANTS_PER_MALL,
  type NewTenant,
  type StaffTenant,
  staffTenantSchema,
  type TenantChanges,
  tenantChangesSchema,
} from '../../../domain/malls/tenant';
import type { Site } from '../../../domain/plan/locator';
import { createPlacer } from '../../../domain/plan/placement';
import type { Staff } from '../../platform/access/Staff';
import { audit, changedFields } from '../../platform/audit/audit';
import type { Context } from '../../platform/context/Context';
import { type Database, single } from '../../platform/database/Database';
import { invalidField, refusal } from '../../platform/refusals/Refusal';
import { refuseIfStale } from '../../platform/refusals/stale';
import { requireOwnAliases } from './aliases';
import { listTenants, lockMall, planOf } from './queries';
import { type TenantRow, tenants } from './tables';

const forStaff = (row: TenantRow): StaffTenant => ({ ...row, isArchived: row.archivedAt !== null });

export async function listForStaff(db: Database, staff: Staff): Promise<StaffTenant[]> {
  return (await db.select().from(tenants).where(staff.reachedIn(tenants.mallId)).orderBy(tenants.name)).map(forStaff);
}

/** Checks the floor, the chosen node and that no other tenant has the units, and gives the node to store. The mall stays locked. */
async function placeOnPlan(tx: Database, tenant: Site & Pick<TenantRow, 'id' | 'mallId'>, before?: Site): Promise<string | null> {
  const floors = (await lockMall(tx, tenant.mallId))?.floors ?? [];
  if (!floors.includes(tenant.floor)) throw invalidField('floor', 'no_such_floor');
  const others = (await listTenants(tx, tenant.mallId)).filter(({ id }) => id !== tenant.id);
  const { mapNodeId, taken } = createPlacer((await planOf(tx, tenant.mallId)).nodes, others)(tenant, before);
  if (tenant.mapNodeId && tenant.mapNodeId !== mapNodeId) throw invalidField('mapNodeId', 'not_on_floor_plan');
  if (taken[0]) throw refusal(409, 'unit_taken', taken[0].unit, taken[0].occupant.name).with({ field: 'unit' });
  return mapNodeId;
}

async function requireLogo(ctx: Context, key: string | null | undefined): Promise<void> {
  if (key && !(await ctx.media.get(key))) throw invalidField('logoKey', 'no_such_logo');
}

export async function createTenant(tx: Database, ctx: Context, staff: Staff, fields: NewTenant): Promise<StaffTenant> {
  const { id = randomUUID(), mallId } = fields;
  await requireLogo(ctx, fields.logoKey);
  const mapNodeId = await placeOnPlan(tx, { ...fields, id });
  await requireOwnAliases(tx, { ...fields, id }, fields.aliases ?? []);
  if ((await tx.$count(tenants, eq(tenants.mallId, mallId))) >= MAX_TENANTS_PER_MALL) {
    throw refusal(409, 'too_many_tenants', MAX_TENANTS_PER_MALL);
  }
  const [row] = await tx
    .insert(tenants)
    .values({ ...fields, id, mapNodeId })
    .onConflictDoNothing()
    .returning();
  if (!row) throw refusal(409, 'id_taken');
  await audit(tx, { staffId: staff.id, action: 'tenant.create', targetId: id, mallIds: [mallId], at: ctx.now() });
  return forStaff(row);
}

export async function updateTenant(tx: Database, ctx: Context, staff: Staff, id: string, body: TenantChanges): Promise<StaffTenant> {
  const isTheTenant = eq(tenants.id, id);
  const { mallId } = staff.requireFirst(await tx.select({ mallId: tenants.mallId }).from(tenants).where(isTheTenant));
  if (body.mallId && body.mallId !== mallId) throw invalidField('mallId', 'tenant_cannot_move');
  await lockMall(tx, mallId);
  const before = single(await tx.select().from(tenants).where(isTheTenant));
  refuseIfStale(staffTenantSchema.parse(forStaff(before)), tenantChangesSchema.keyof().options, body);
  const { isArchived = before.archivedAt !== null, was: _was, ...changes } = body;
  await requireLogo(ctx, changes.logoKey === before.logoKey ? null : changes.logoKey);
  const newAliases = (changes.aliases ?? []).filter(alias => !before.aliases.includes(alias));
  await requireOwnAliases(tx, { ...before, ...changes }, newAliases);

  const { floor = before.floor, unit = before.unit } = changes;
  const hasMoved = floor !== before.floor || unit !== before.unit;
  // The plan may have changed while a tenant was archived.
  const isRestored = before.archivedAt !== null && !isArchived;
  const needsPlacing = hasMoved || isRestored || changes.mapNodeId !== undefined;
  const site = { id, mallId, floor, unit, mapNodeId: changes.mapNodeId };
  // An archived tenant is in nobody's way, and gave up its units.
  const held = isArchived ? site : isRestored ? undefined : before;
  const mapNodeId = needsPlacing ? await placeOnPlan(tx, site, held) : before.mapNodeId;

  const archivedAt = isArchived ? (before.archivedAt ?? ctx.now()) : null;
  const row = single(
    await tx
      .update(tenants)
      .set({ ...changes, mapNodeId, archivedAt })
      .where(isTheTenant)
      .returning()
  );
  const details = { fields: changedFields(before, changes), isArchived };
  await audit(tx, { staffId: staff.id, action: 'tenant.update', targetId: id, mallIds: [mallId], details, at: ctx.now() });
  return forStaff(row);
}
