import { and, eq, getTableColumns, inArray, isNotNull, isNull } from 'drizzle-orm';
import { type FloorPlan, NO_PLAN } from '../../../domain/plan/floorPlan';
import type { Database } from '../../platform/database/Database';
import { invalidField } from '../../platform/refusals/Refusal';
import { floorPlans, type MallRow, malls, tenants } from './tables';

export const listMalls = (db: Database) =>
  db
    .select({ ...getTableColumns(malls), hasPlan: isNotNull(floorPlans.mallId).mapWith(Boolean) })
    .from(malls)
    .leftJoin(floorPlans, eq(floorPlans.mallId, malls.id))
    .orderBy(malls.name);

export async function requireMall(db: Database, mallId: string): Promise<MallRow> {
  const [mall] = await db.select().from(malls).where(eq(malls.id, mallId));
  if (!mall) throw invalidField('mallId', 'no_such_mall');
  return mall;
}

export const listTenants = (db: Database, mallId?: string) =>
  db
    .select()
    .from(tenants)
    .where(and(isNull(tenants.archivedAt), mallId === undefined ? undefined : eq(tenants.mallId, mallId)))
    .orderBy(tenants.name);

/** Whether each of these distinct ids is a tenant of one of those malls. */
export const areTenantsOf = async (db: Database, tenantIds: string[], mallIds: string[]) =>
  tenantIds.length === 0 ||
  (await db.$count(tenants, and(inArray(tenants.id, tenantIds), inArray(tenants.mallId, mallIds)))) === tenantIds.length;

/** Makes the writers of one mall's tenants and plan take turns. Rows that only refer to the mall are not held up. */
export async function lockMall(tx: Database, mallId: string): Promise<MallRow | undefined> {
  const [mall] = await tx.select().from(malls).where(eq(malls.id, mallId)).for('no key update');
  return mall;
}

export async function planOf(db: Database, mallId: string): Promise<FloorPlan> {
  const [row] = await db.select().from(floorPlans).where(eq(floorPlans.mallId, mallId));
  return row?.plan ?? NO_PLAN;
}

/** The archived ones too. */
export const everyTenantOf = (db: Database, mallId: string) =>
  db.select().from(tenants).where(eq(tenants.mallId, mallId)).orderBy(tenants.name);

export async function artworkOfMalls(db: Database): Promise<(string | null)[]> {
  const logos = await db.selectDistinct({ key: tenants.logoKey }).from(tenants);
  const plans = await db.select({ keys: malls.planImageKeys }).from(malls);
  return [...logos.map(({ key }) => key), ...plans.flatMap(({ keys }) => Object.values(keys))];
}
