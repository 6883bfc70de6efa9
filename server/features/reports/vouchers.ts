import { and, arrayOverlaps, count, inArray, isNull, or, type SQL } from 'drizzle-orm';
import { sum } from '../../../domain/common/sum';
import type { VouchersReport } from '../../../domain/reports/reports';
import type { Context } from '../../platform/context/Context';
import { wholeList } from '../../platform/http/cursor';
import { withinDays } from '../history/history';
import { listMalls } from '../malls/queries';
import { vouchers } from '../vouchers/tables';
import { inStatus } from '../vouchers/wallet';
import type { Scope } from './scope';
import { type Dated, daySteps } from './steps';
import { tenantsOf } from './tenants';

type Figures = VouchersReport['items'][number];
type Happening = 'issued' | 'used' | 'expired';

interface Count extends Pick<Figures, 'templateId' | 'title' | 'valueIdr'> {
  happening: Happening;
  tenantId?: string | null;
  deskMallId?: string | null;
  vouchers: number;
}

const DATED_BY: Record<Happening, Dated> = {
  issued: { table: vouchers, by: vouchers.issuedAt },
  used: { table: vouchers, by: vouchers.usedAt },
  expired: { table: vouchers, by: vouchers.validUntil, where: isNull(vouchers.usedAt) },
};

async function countsOf(ctx: Context, scope: Scope, happening: Happening, condition: SQL | undefined): Promise<Count[]> {
  const { templateId, title, valueIdr, usedAtTenantId, usedAtDeskMallId } = vouchers;
  const group = { templateId, title, valueIdr, ...(happening === 'used' && { tenantId: usedAtTenantId, deskMallId: usedAtDeskMallId }) };
  const steps = [];
  for await (const days of daySteps(ctx, DATED_BY[happening], scope)) {
    steps.push(
      await ctx.db
        .select({ ...group, vouchers: count() })
        .from(vouchers)
        .where(and(withinDays(ctx, DATED_BY[happening].by, days), isNull(vouchers.voidedAt), condition))
        .groupBy(...Object.values(group))
    );
  }
  return steps.flat().map(row => ({ ...row, happening }));
}

const byValueUsed = (a: Pick<Figures, 'used' | 'usedValueIdr'>, b: typeof a) => b.usedValueIdr - a.usedValueIdr || b.used - a.used;

function byVoucher(counts: Count[]): Figures[] {
  const rows = new Map<string, Figures>();
  for (const { templateId, title, valueIdr, happening, vouchers: number } of counts) {
    const key = JSON.stringify([templateId, title, valueIdr]);
    const row = rows.get(key) ?? { templateId, title, valueIdr, issued: 0, used: 0, expired: 0, usedValueIdr: 0 };
    row[happening] += number;
    row.usedValueIdr = row.used * (valueIdr ?? 0);
    rows.set(key, row);
  }
  return [...rows.values()].sort((a, b) => byValueUsed(a, b) || a.title.localeCompare(b.title));
}

/** The counters that took any voucher, each with what it took. */
function takings<Counter>(counters: Counter[], usesAt: (counter: Counter) => Count[]) {
  const rows = counters.map(counter => {
    const taken = byVoucher(usesAt(counter));
    return { ...counter, used: sum(taken.map(row => row.used)), usedValueIdr: sum(taken.map(row => row.usedValueIdr)), vouchers: taken };
  });
  return rows.filter(row => row.used > 0).sort(byValueUsed);
}

/** A voucher is issued and expires in every mall where it is valid, and is used in one. */
export async function vouchersReport(ctx: Context, scope: Scope): Promise<VouchersReport> {
  const tenants = await tenantsOf(ctx.db, scope.mallIds);
  const tenantIds = tenants.map(({ tenantId }) => tenantId);
  const isValidHere = arrayOverlaps(vouchers.mallIds, scope.mallIds);
  const [issued, used, expired] = await Promise.all([
    countsOf(ctx, scope, 'issued', isValidHere),
    countsOf(ctx, scope, 'used', or(inArray(vouchers.usedAtTenantId, tenantIds), inArray(vouchers.usedAtDeskMallId, scope.mallIds))),
    countsOf(ctx, scope, 'expired', and(isValidHere, inStatus('expired', ctx.now()))),
  ]);
  const desks = (await listMalls(ctx.db)).map(({ id, name }) => ({ mallId: id, mallName: name }));
  return {
    ...wholeList(byVoucher([...issued, ...used, ...expired])),
    tenants: takings(tenants, tenant => used.filter(({ tenantId }) => tenantId === tenant.tenantId)),
    desks: takings(desks, desk => used.filter(({ deskMallId }) => deskMallId === desk.mallId)),
  };
}
