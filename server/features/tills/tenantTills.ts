import { eq, inArray, ne, type SQL } from 'drizzle-orm';
import { EXAMPLES_TO_KNOW } from '../../../domain/claims/till';
import type { Staff } from '../../platform/access/Staff';
import { audit } from '../../platform/audit/audit';
import type { Context } from '../../platform/context/Context';
import { type Database, single } from '../../platform/database/Database';
import { firstOrNotFound } from '../../platform/refusals/Refusal';
import { tenants } from '../malls/tables';
import { dropExamples, lockTills, relearn } from './relearn';
import { type ExampleRow, tenantTills, tillExamples } from './tables';

export const requireTenant = async (db: Database, staff: Staff, id: string) =>
  staff.requireFirst(await db.select().from(tenants).where(eq(tenants.id, id)));

export const tenantOfExample = (db: Database, which: SQL) =>
  db
    .select({ id: tenants.id, mallId: tenants.mallId })
    .from(tillExamples)
    .innerJoin(tenants, eq(tenants.id, tillExamples.tenantId))
    .where(which);

export async function tenantIdsWithKnownTill(db: Database): Promise<string[]> {
  const rows = await db.select({ tenantId: tenantTills.tenantId }).from(tenantTills).where(ne(tenantTills.profiles, []));
  return rows.map(({ tenantId }) => tenantId);
}

/** A till goes by the id of any of its examples, so an id that staff hold outlasts a colleague's next approval. */
const presentTill = (newestFirst: ExampleRow[]) => ({
  id: single(newestFirst).id,
  isKnown: newestFirst.length >= EXAMPLES_TO_KNOW,
  examples: newestFirst.length,
  specimens: newestFirst.filter(({ isSpecimen }) => isSpecimen).length,
  lastTaughtAt: single(newestFirst).vouchedAt,
  imageKey: newestFirst.find(({ imageKey }) => imageKey)?.imageKey ?? null,
});

export async function showTills(db: Database, staff: Staff, tenantId: string) {
  const { name, mallId } = await requireTenant(db, staff, tenantId);
  const rows = await db
    .select({ row: tillExamples, exampleIds: tenantTills.exampleIds })
    .from(tillExamples)
    .innerJoin(tenantTills, eq(tenantTills.tenantId, tillExamples.tenantId))
    .where(eq(tillExamples.tenantId, tenantId))
    .orderBy(tillExamples.position);
  const byId = new Map(rows.map(({ row }) => [row.id, row]));
  return {
    tenantName: name,
    mallId,
    tills: (rows[0]?.exampleIds ?? []).map(ids => presentTill(ids.flatMap(id => byId.get(id) ?? []))),
    specimens: [...byId.values()].filter(({ isSpecimen, example }) => isSpecimen && !example),
  };
}

export async function forgetTill(tx: Database, ctx: Context, staff: Staff, id: string) {
  const tenant = staff.requireFirst(await tenantOfExample(tx, eq(tillExamples.id, id)));
  const { exampleIds } = await lockTills(tx, tenant.id);
  const forgotten = firstOrNotFound(exampleIds.filter(ids => ids.includes(id.toLowerCase())));
  await audit(tx, {
    staffId: staff.id,
    action: 'till.forget',
    targetId: tenant.id,
    mallIds: [tenant.mallId],
    details: { examples: forgotten.length },
    at: ctx.now(),
  });
  await dropExamples(tx, inArray(tillExamples.id, forgotten));
  await relearn(tx, tenant.id);
  return { ok: true as const };
}
