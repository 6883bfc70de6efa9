import { setImmediate as nextTurn } from 'node:timers/promises';
import { and, between, count, countDistinct, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { daysBetween } from '../../../domain/common/time';
import type { TenantFigures } from '../../../domain/reports/reports';
import type { Context } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import { malls, tenants } from '../malls/tables';
import { NET_AMOUNT, receipts } from '../receipts/tables';
import type { Scope } from './scope';

/** A member counts once in a period, so a step takes some tenants' whole period, and fewer tenants the longer that is. */
const TENANT_DAYS_PER_STEP = 1_000;

const NO_CLAIMS = { claims: 0, spendIdr: 0, members: 0, points: 0, autoApproved: 0 };

const sumOf = (figure: SQL) => sql`sum(${figure})`.mapWith(Number);

export const tenantsOf = (db: Database, mallIds: string[]) =>
  db
    .select({ tenantId: tenants.id, tenantName: tenants.name, mallId: malls.id, mallName: malls.name, archivedAt: tenants.archivedAt })
    .from(tenants)
    .innerJoin(malls, eq(malls.id, tenants.mallId))
    .where(inArray(tenants.mallId, mallIds))
    .orderBy(tenants.name, malls.name, tenants.id);

/** A reversed claim is a rejected one, so it is left out. */
const figuresOf = (db: Database, tenantIds: string[], { from, to }: Scope) =>
  db
    .select({
      tenantId: receipts.tenantId,
      claims: count(),
      spendIdr: sumOf(NET_AMOUNT),
      members: countDistinct(receipts.memberId),
      points: sumOf(sql`${receipts.points} - ${receipts.refundedPoints}`),
      autoApproved: sql`count(*) filter (where ${receipts.status} = 'auto_approved')`.mapWith(Number),
    })
    .from(receipts)
    .where(
      and(
        inArray(receipts.tenantId, tenantIds),
        between(receipts.purchaseDate, from, to),
        inArray(receipts.status, ['auto_approved', 'approved'])
      )
    )
    .groupBy(receipts.tenantId);

export async function tenantsReport({ db }: Context, scope: Scope): Promise<TenantFigures[]> {
  const waiting = await tenantsOf(db, scope.mallIds);
  const tenantsPerStep = Math.ceil(TENANT_DAYS_PER_STEP / (daysBetween(scope.from, scope.to) + 1));
  const rows: TenantFigures[] = [];
  while (waiting.length > 0) {
    const step = waiting.splice(0, tenantsPerStep);
    const tenantIds = step.map(({ tenantId }) => tenantId);
    const claimed = await figuresOf(db, tenantIds, scope);
    for (const { archivedAt, ...tenant } of step) {
      const figures = claimed.find(({ tenantId }) => tenantId === tenant.tenantId);
      if (figures) rows.push({ ...tenant, ...figures, autoApprovedShare: figures.autoApproved / figures.claims });
      else if (!archivedAt) rows.push({ ...tenant, ...NO_CLAIMS, autoApprovedShare: null });
    }
    await nextTurn();
  }
  return rows.sort((a, b) => b.spendIdr - a.spendIdr);
}
