import { count, eq } from 'drizzle-orm';
import { EXAMPLES_TO_KNOW } from '../../../domain/claims/till';
import { STANDING_DAYS, type TillStanding } from '../../../domain/claims/tillTeaching';
import type { Staff } from '../../platform/access/Staff';
import type { Context } from '../../platform/context/Context';
import { tenants } from '../malls/tables';
import { receipts } from '../receipts/tables';
import { tenantTills } from '../tills/tables';
import { AUTO_APPROVED_COUNT, checkedWithin } from './summary';

export async function tillStandings(ctx: Context, staff: Staff): Promise<TillStanding[]> {
  const outcomes = ctx.db
    .select({ tenantId: receipts.tenantId, claims: count().as('claims'), autoApproved: AUTO_APPROVED_COUNT.as('auto_approved') })
    .from(receipts)
    .where(checkedWithin(ctx, staff, STANDING_DAYS))
    .groupBy(receipts.tenantId)
    .as('outcomes');
  const rows = await ctx.db
    .select({ tenantId: tenants.id, tills: tenantTills.exampleIds, claims: outcomes.claims, autoApproved: outcomes.autoApproved })
    .from(tenants)
    .leftJoin(tenantTills, eq(tenantTills.tenantId, tenants.id))
    .leftJoin(outcomes, eq(outcomes.tenantId, tenants.id))
    .where(staff.reachedIn(tenants.mallId))
    .orderBy(tenants.name);
  return rows.map(({ tenantId, tills, claims, autoApproved }) => {
    const known = (tills ?? []).filter(exampleIds => exampleIds.length >= EXAMPLES_TO_KNOW);
    const examples = Math.max(known.flat().length, ...(tills ?? []).map(exampleIds => exampleIds.length));
    return { tenantId, knownTills: known.length, examples, claims: claims ?? 0, autoApproved: autoApproved ?? 0 };
  });
}
