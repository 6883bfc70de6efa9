import { and, eq, isNull, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { TIME_ZONES, type TimeZone } from '../../../domain/common/time';
import { type Payout, type PromoResults, RESULT_MEASURES, type ResultMeasure } from '../../../domain/promos/results';
import { daysOf } from '../../../domain/promos/scope';
import type { Staff } from '../../platform/access/Staff';
import type { Context } from '../../platform/context/Context';
import { rowsOf, single } from '../../platform/database/Database';
import { requireMall } from '../malls/queries';
import { notifications } from '../notifications/tables';
import { vouchers } from '../vouchers/tables';
import { occasionOf } from './announce';
import { getStaffPromo } from './staffList';
import { promoOpenings, type PromoRow } from './tables';

const noCounts = (): PromoResults['totals'] => ({ notified: 0, opened: 0, collected: 0, used: 0 });

/** Receipts come after this feature, so their table is named in SQL. */
async function moneyOf(ctx: Context, { id, mallIds, earning, pointsGiven, ...period }: PromoRow, zones: TimeZone[]) {
  const { first, last } = daysOf({ ...period, zones });
  const { vouchersIdr, membersSpendIdr, ...given } = single(
    await rowsOf<Omit<Payout, 'costIdr' | 'points'> & { vouchersIdr: number; membersSpendIdr: number }>(
      ctx.db,
      sql`
      with awarded as (select member_id, spend_idr from promo_awards where promo_id = ${id} and spend_idr > 0),
        issued as (select member_id, value_idr from vouchers where promo_id = ${id} and voided_at is null),
        took_part as (select member_id from awarded union select member_id from issued)
      select (select count(*)::int from took_part) as members, (select count(*)::int from awarded) as receipts,
        (select coalesce(sum(spend_idr), 0)::float8 from awarded) as "receiptsIdr", (select count(*)::int from issued) as vouchers,
        (select coalesce(sum(value_idr), 0)::float8 from issued) as "vouchersIdr",
        (select coalesce(sum(amount_idr - refunded_idr), 0)::float8 from receipts join took_part using (member_id)
          where mall_id = any(${sql.param(mallIds)}::text[]) and status in ('auto_approved', 'approved')
            and created_at >= ${first}::date - 1 and purchase_date between ${first}::date and ${last}::date) as "membersSpendIdr"`
    )
  );
  const payout = { ...given, points: pointsGiven, costIdr: pointsGiven * ctx.programme.pointValueIdr + vouchersIdr };
  return { payout, membersSpendIdr, budgetLeft: earning?.budgetPoints ? earning.budgetPoints - pointsGiven : null };
}

export async function promoResults(ctx: Context, staff: Staff, id: string): Promise<PromoResults> {
  const promo = await getStaffPromo(ctx.db, staff, id);
  const zones = await Promise.all(promo.mallIds.map(async mallId => (await requireMall(ctx.db, mallId)).timeZone));
  const { offsetMinutes } = TIME_ZONES[single(zones)];
  const sources: Record<ResultMeasure, [at: PgColumn, rows: SQL | undefined]> = {
    notified: [notifications.sentAt, eq(notifications.occasion, occasionOf(id))],
    opened: [promoOpenings.openedAt, eq(promoOpenings.promoId, id)],
    collected: [vouchers.issuedAt, and(eq(vouchers.promoId, id), isNull(vouchers.voidedAt))],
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
  return { totals, days: days.sort((a, b) => b.date.localeCompare(a.date)), ...(await moneyOf(ctx, promo, zones)) };
}
