import { and, between, eq, gt, inArray, max, type SQL, sql } from 'drizzle-orm';
import { addDays } from '../../../domain/common/time';
import type { TxnType } from '../../../domain/points/points';
import type { Days } from '../../../domain/reports/reports';
import { type Context, todayOf } from '../../platform/context/Context';
import { rowsOf, single } from '../../platform/database/Database';
import { disagreementsIn } from '../../platform/database/disagreements';
import { withinDays } from '../history/history';
import { pointTxns } from '../points/tables';
import { earlierOf, laterOf, type Scope } from './scope';
import { dayOf, daySteps } from './steps';
import { reportDays } from './tables';

/** Before any ledger row. */
export const FIRST_DAY = '1970-01-01';
/** Yesterday stays open for a transaction that began before midnight, or a node whose clock is behind. */
const OPEN_DAYS = 2;

const LEDGER = { table: pointTxns, by: pointTxns.createdAt };

export interface DaySum {
  day: string;
  mallId: string;
  type: TxnType;
  points: number;
}

/** A lot that has lapsed counts on the day that its expiry will be dated, so posting that expiry changes no sum. */
const sumsOf = (ctx: Context, days: Days): SQL => sql`
  select day, mall_id, type, sum(points) as points from (
    select ${dayOf(ctx, pointTxns.createdAt)} as day, mall_id, type, points from point_txns
    where ${withinDays(ctx, pointTxns.createdAt, days)}
    union all
    select expires_at + 1, mall_id, 'expire', -remaining from point_lots
    where remaining > 0 and expires_at >= ${addDays(days.from, -1)} and expires_at < ${earlierOf(days.to, todayOf(ctx))}
  ) movements group by 1, 2, 3`;

const inZone = (ctx: Context) => eq(reportDays.timeZone, ctx.programme.timeZone);

async function firstOpenDay(ctx: Context): Promise<string> {
  const { day } = single(
    await ctx.db
      .select({ day: max(reportDays.day) })
      .from(reportDays)
      .where(inZone(ctx))
  );
  return day ? earlierOf(addDays(day, 1), addDays(todayOf(ctx), 1 - OPEN_DAYS)) : FIRST_DAY;
}

function storedSums(ctx: Context, { from, mallIds }: Scope, days: Days): Promise<DaySum[]> {
  const { day, mallId, type, points } = reportDays;
  return ctx.db
    .select({ day: sql<string>`greatest(${day}, ${addDays(from, -1)})::text`, mallId, type, points: sql`sum(${points})`.mapWith(Number) })
    .from(reportDays)
    .where(and(inZone(ctx), between(day, days.from, days.to), inArray(mallId, mallIds)))
    .groupBy(sql`1, 2, 3`);
}

/** The stored sums of the finished days, and the rest from the ledger. Days between `since` and the scope's first may come as one. */
export async function daySums(ctx: Context, scope: Scope, since = scope.from): Promise<DaySum[]> {
  const { to, mallIds } = scope;
  const firstOpen = await firstOpenDay(ctx);
  const sums = [await storedSums(ctx, scope, { from: since, to: earlierOf(to, addDays(firstOpen, -1)) })];
  for await (const step of daySteps(ctx, LEDGER, { from: laterOf(since, firstOpen), to })) {
    const ofMalls = sql`
      select day::text, mall_id as "mallId", type, points::float8 from (${sumsOf(ctx, step)}) sums where mall_id in ${mallIds}`;
    sums.push(await rowsOf<DaySum>(ctx.db, ofMalls));
  }
  return sums.flat();
}

export async function sumFinishedDays(ctx: Context): Promise<void> {
  const days = { from: await firstOpenDay(ctx), to: addDays(todayOf(ctx), -OPEN_DAYS) };
  for await (const step of daySteps(ctx, LEDGER, days)) {
    await ctx.db.execute(sql`
      insert into report_days (day, mall_id, type, points, time_zone)
      select *, ${ctx.programme.timeZone}::text from (${sumsOf(ctx, step)}) sums on conflict do nothing`);
  }
}

export async function forgetUnfinishedDays(ctx: Context): Promise<void> {
  await ctx.db.delete(reportDays).where(gt(reportDays.day, addDays(todayOf(ctx), -OPEN_DAYS)));
}

export async function verifyDaySums(ctx: Context): Promise<string[]> {
  const to = addDays(await firstOpenDay(ctx), -1);
  return disagreementsIn(ctx.db, [
    sql`
    select format('The reports count %s for %s rows at %s on %s, but the ledger sums to %s.',
      coalesce(stored.points, 0), type, mall_id, day, coalesce(ledger.points, 0)) as problem
    from (select * from report_days where ${inZone(ctx)} and day <= ${to}) stored
    full join (${sumsOf(ctx, { from: FIRST_DAY, to })}) ledger using (day, mall_id, type)
    where coalesce(stored.points, 0) <> coalesce(ledger.points, 0)`,
  ]);
}
