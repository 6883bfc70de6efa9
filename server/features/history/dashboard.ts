import { and, count, desc, eq, gte, isNull, sql } from 'drizzle-orm';
import type { Dashboard } from '../../../domain/api/points';
import { addMonths } from '../../../domain/common/time';
import { monthOf } from '../../../domain/points/pointsOutlook';
import { TIER_MONTHS } from '../../../domain/points/tiers';
import { type Context, todayOf } from '../../platform/context/Context';
import { tenants } from '../malls/tables';
import { standingOf } from '../points/standing';
import { pointLots, pointTxns } from '../points/tables';
import { NET_AMOUNT, receipts } from '../receipts/tables';
import { countActiveVouchers } from '../vouchers/wallet';
import { type HistoryOf, historyPage, isReceiptOfTxn, monthOfTxn, sumWhere, withinDays } from './history';
import { bringUpToDate } from './summary';

const RECENT_ENTRIES = 4;

const isStandingEarning = and(eq(pointTxns.type, 'earn'), isNull(receipts.reversedAt));
const refundedOnce = sql`case when ${pointTxns.refPart} = '' then ${receipts.refundedPoints} else 0 end`;
const stillEarned = sumWhere(sql`${pointTxns.points} - ${refundedOnce}`, isStandingEarning);
const pointsOut = (type: 'redeem' | 'expire') => sumWhere(sql`-${pointTxns.points}`, eq(pointTxns.type, type));

const total = <Key extends string>(rows: Record<Key, number>[], key: Key) => rows.reduce((sum, row) => sum + row[key], 0);

function pointsByMonth(ctx: Context, memberId: string, from: string) {
  const month = monthOfTxn(ctx);
  return ctx.db
    .select({ month, earned: stillEarned, spent: pointsOut('redeem'), expired: pointsOut('expire') })
    .from(pointTxns)
    .leftJoin(receipts, isReceiptOfTxn)
    .where(and(eq(pointTxns.memberId, memberId), withinDays(ctx, pointTxns.createdAt, { from })))
    .groupBy(month);
}

/** Of the receipts that count toward the tier today. */
function spendingByCategory(ctx: Context, memberId: string, today: string) {
  const amountIdr = sql`sum(${NET_AMOUNT})`.mapWith(Number);
  return ctx.db
    .select({ category: tenants.category, receipts: count(), amountIdr })
    .from(pointTxns)
    .innerJoin(receipts, isReceiptOfTxn)
    .innerJoin(tenants, eq(tenants.id, receipts.tenantId))
    .innerJoin(pointLots, eq(pointLots.txnId, pointTxns.id))
    .where(and(eq(pointLots.memberId, memberId), gte(pointLots.qualifiesUntil, today)))
    .groupBy(tenants.category)
    .orderBy(desc(amountIdr), tenants.category);
}

export async function dashboard(ctx: Context, of: HistoryOf): Promise<Dashboard> {
  const { memberId } = of;
  const today = todayOf(ctx);
  const from = addMonths(today, -TIER_MONTHS);
  await bringUpToDate(ctx, memberId);
  const [standing, activeVouchers, recent, byMonth, categories] = await Promise.all([
    standingOf(ctx.db, ctx, memberId),
    countActiveVouchers(ctx.db, ctx, memberId),
    historyPage(ctx, of, {}, undefined, RECENT_ENTRIES),
    pointsByMonth(ctx, memberId, from),
    spendingByCategory(ctx, memberId, today),
  ]);
  const months = Array.from({ length: TIER_MONTHS + 1 }, (_, index) => monthOf(addMonths(from, index)));
  return {
    ...standing,
    activeVouchers,
    recent: recent.items,
    from,
    months: months.map(month => byMonth.find(row => row.month === month) ?? { month, earned: 0, spent: 0 }),
    totals: {
      receipts: total(categories, 'receipts'),
      amountIdr: total(categories, 'amountIdr'),
      pointsSpent: total(byMonth, 'spent'),
      pointsExpired: total(byMonth, 'expired'),
    },
    categories,
  };
}
