import { and, count, desc, eq, gte, inArray, isNotNull, not, type SQL, sql } from 'drizzle-orm';
import type { reviewApi } from '../../../domain/api/review';
import { addMs, DAY_MS } from '../../../domain/common/time';
import type { Staff } from '../../platform/access/Staff';
import type { Context } from '../../platform/context/Context';
import { single } from '../../platform/database/Database';
import type { Call } from '../../platform/http/Router';
import { tenants } from '../malls/tables';
import { IS_WITHDRAWN, receipts } from '../receipts/tables';
import { ANSWER_DUE_AT, atTheirMalls, eachReason } from './lists';

const TENANTS_SHOWN = 10;

const countOf = (condition: SQL) => count(sql`nullif(${condition}, false)`);

const byStaff = isNotNull(receipts.decidedBy);

export const AUTO_APPROVED_COUNT = countOf(sql`(${receipts.points} > 0 and not ${byStaff})`);

const sentWithin = (ctx: Context, staff: Staff, days: number) =>
  and(atTheirMalls(staff), gte(receipts.createdAt, addMs(ctx.now(), -days * DAY_MS)));

/** The claims of the last days whose photo has been read. A withdrawn one is mostly sent again, and would count twice. */
export const checkedWithin = (ctx: Context, staff: Staff, days: number) =>
  and(sentWithin(ctx, staff, days), sql`${receipts.status} <> 'pending'`, not(IS_WITHDRAWN));

export async function reviewSummary(ctx: Context, { caller, query }: Call<typeof reviewApi.summary>) {
  const inPeriod = checkedWithin(ctx, caller, query.days);
  const minutes = sql`extract(epoch from ${receipts.decidedAt} - ${receipts.createdAt})::float8 / 60`;
  const totals = await ctx.db
    .select({
      claims: count(),
      autoApproved: AUTO_APPROVED_COUNT,
      corrected: countOf(sql`(${receipts.earlierVersions} <> '[]')`),
      decidedByStaff: count(receipts.decidedBy),
      decidedLate: countOf(sql`(${byStaff} and ${receipts.decidedAt} > ${ANSWER_DUE_AT})`),
      medianDecisionMinutes: sql<number | null>`percentile_cont(0.5) within group (order by ${minutes}) filter (where ${byStaff})`,
    })
    .from(receipts)
    .where(inPeriod);

  const withdrawn = await ctx.db.$count(receipts, and(sentWithin(ctx, caller, query.days), IS_WITHDRAWN));

  // One that a correction got approved never took staff's time.
  const reviewed = and(inPeriod, isNotNull(receipts.sentToReviewAt), sql`cardinality(${receipts.reviewReasons}) > 0`);
  const busiest = await ctx.db
    .select({ tenantId: tenants.id, tenantName: tenants.name, reviewed: count() })
    .from(receipts)
    .innerJoin(tenants, eq(tenants.id, receipts.tenantId))
    .where(reviewed)
    .groupBy(tenants.id)
    .orderBy(desc(count()), tenants.name)
    .limit(TENANTS_SHOWN);
  const tenantIds = busiest.map(({ tenantId }) => tenantId);
  const reasons = await ctx.db
    .select({ tenantId: receipts.tenantId, reason: eachReason, count: count() })
    .from(receipts)
    .where(and(reviewed, inArray(receipts.tenantId, tenantIds)))
    .groupBy(sql`1, 2`)
    .orderBy(desc(count()), sql`2`);

  return {
    ...single(totals),
    withdrawn,
    tenants: busiest.map(row => ({ ...row, reasons: reasons.filter(({ tenantId }) => tenantId === row.tenantId) })),
  };
}
