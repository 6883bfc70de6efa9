import { and, between, inArray, sql } from 'drizzle-orm';
import { sum } from '../../../domain/common/sum';
import { addMonths, lastDayOfMonth } from '../../../domain/common/time';
import type { TxnType } from '../../../domain/points/points';
import { monthOf } from '../../../domain/points/pointsOutlook';
import type { Days, Movements, PointsReport, Statement } from '../../../domain/reports/reports';
import { type Context, todayOf } from '../../platform/context/Context';
import { listMalls } from '../malls/queries';
import { pointLots } from '../points/tables';
import { type DaySum, daySums, FIRST_DAY } from './ledgerDays';
import { earlierOf, laterOf, type Scope } from './scope';
import { daySteps } from './steps';

const MOVEMENT_OF: Record<TxnType, keyof Movements> = { earn: 'earned', redeem: 'redeemed', expire: 'expired', adjust: 'adjusted' };

/** After any lot's last day. */
const LAST_DAY = '9000-01-01';
const UNSPENT = { table: pointLots, by: pointLots.expiresAt, where: sql`${pointLots.remaining} > 0` };

function statementOf({ programme }: Context, sums: DaySum[], { from, to }: Days): Statement {
  const figures = { opening: 0, earned: 0, redeemed: 0, expired: 0, adjusted: 0 };
  for (const { day, type, points } of sums) if (day <= to) figures[day < from ? 'opening' : MOVEMENT_OF[type]] += points;
  const closing = sum(Object.values(figures));
  return { from, to, ...figures, closing, valueIdr: closing * programme.pointValueIdr };
}

/** The period's part of each month, from that of the first movement to this one. */
function monthsOf(ctx: Context, sums: DaySum[], { from, to }: Days): Days[] {
  const today = todayOf(ctx);
  const firstMovement = sums.map(({ day }) => day).reduce(earlierOf, today);
  const months: Days[] = [];
  for (let first = `${monthOf(laterOf(from, firstMovement))}-01`; first <= earlierOf(to, today); first = addMonths(first, 1)) {
    months.push({ from: laterOf(first, from), to: earlierOf(lastDayOfMonth(first), to) });
  }
  return months;
}

async function expiringByMonth(ctx: Context, mallIds: string[]): Promise<PointsReport['expiring']> {
  const byMonth = new Map<string, number>();
  for await (const { from, to } of daySteps(ctx, UNSPENT, { from: todayOf(ctx), to: LAST_DAY })) {
    const days = await ctx.db
      .select({ day: pointLots.expiresAt, points: sql`sum(${pointLots.remaining})`.mapWith(Number) })
      .from(pointLots)
      .where(and(UNSPENT.where, between(pointLots.expiresAt, from, to), inArray(pointLots.mallId, mallIds)))
      .groupBy(pointLots.expiresAt)
      .orderBy(pointLots.expiresAt);
    for (const { day, points } of days) byMonth.set(monthOf(day), (byMonth.get(monthOf(day)) ?? 0) + points);
  }
  return [...byMonth].map(([month, points]) => ({ month, points, valueIdr: points * ctx.programme.pointValueIdr }));
}

export async function pointsReport(ctx: Context, scope: Scope): Promise<PointsReport> {
  const [sums, expiring, malls] = await Promise.all([
    daySums(ctx, scope, FIRST_DAY),
    expiringByMonth(ctx, scope.mallIds),
    listMalls(ctx.db),
  ]);
  const sumsAt = (id: string) => sums.filter(({ mallId }) => mallId === id);
  return {
    ...statementOf(ctx, sums, scope),
    pointValueIdr: ctx.programme.pointValueIdr,
    months: monthsOf(ctx, sums, scope).map(month => statementOf(ctx, sums, month)),
    malls: malls
      .filter(({ id }) => scope.mallIds.includes(id))
      .map(({ id, name }) => ({ mallId: id, mallName: name, ...statementOf(ctx, sumsAt(id), scope) })),
    expiring,
  };
}
