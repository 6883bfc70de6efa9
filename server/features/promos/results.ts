import { eq, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { TIME_ZONES } from '../../../domain/common/time';
import { type PromoResults, RESULT_MEASURES, type ResultMeasure } from '../../../domain/promos/promo';
import type { Staff } from '../../platform/access/Staff';
import type { Context } from '../../platform/context/Context';
import { rowsOf } from '../../platform/database/Database';
import { requireMall } from '../malls/queries';
import { notifications } from '../notifications/tables';
import { vouchers } from '../vouchers/tables';
import { occasionOf } from './announce';
import { getStaffPromo } from './staffList';
import { promoOpenings } from './tables';

const noCounts = (): PromoResults['totals'] => ({ notified: 0, opened: 0, collected: 0, used: 0 });

export async function promoResults(ctx: Context, staff: Staff, id: string): Promise<PromoResults> {
  const promo = await getStaffPromo(ctx.db, staff, id);
  const { offsetMinutes } = TIME_ZONES[(await requireMall(ctx.db, promo.mallIds[0] ?? '')).timeZone];
  const sources: Record<ResultMeasure, [at: PgColumn, rows: SQL]> = {
    notified: [notifications.sentAt, eq(notifications.occasion, occasionOf(id))],
    opened: [promoOpenings.openedAt, eq(promoOpenings.promoId, id)],
    collected: [vouchers.issuedAt, eq(vouchers.promoId, id)],
    used: [vouchers.usedAt, eq(vouchers.promoId, id)],
  };

  const totals = noCounts();
  const byDate = new Map<string, PromoResults['totals']>();
  for (const measure of RESULT_MEASURES) {
    const [at, rows] = sources[measure];
    const daily = await rowsOf<{ date: string; count: number }>(
      ctx.db,
      sql`select day::text as date, count(*)::int as count
        from (select (${at} at time zone make_interval(mins => ${offsetMinutes}))::date as day from ${at.table} where ${rows}) days
        where day is not null group by day`
    );
    for (const { date, count } of daily) {
      byDate.set(date, { ...(byDate.get(date) ?? noCounts()), [measure]: count });
      totals[measure] += count;
    }
  }
  const days = [...byDate].map(([date, counts]) => ({ date, counts }));
  return { totals, days: days.sort((a, b) => b.date.localeCompare(a.date)) };
}
