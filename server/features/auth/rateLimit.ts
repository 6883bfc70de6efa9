import { and, eq, gt, sql } from 'drizzle-orm';
import { addMs, MINUTE_MS } from '../../../domain/common/time';
import type { Context } from '../../platform/context/Context';
import { type Database, single } from '../../platform/database/Database';
import { type Refusal, refusal } from '../../platform/refusals/Refusal';
import { sha256 } from '../../platform/secrets';
import { rateCounters } from './tables';

export interface RateLimit {
  key: string;
  max: number;
  windowMs: number;
  /** In place of the plain "too many requests". */
  refuse?(waitMinutes: number): Refusal;
}

const tooManyRequests = (waitMinutes: number) => refusal(429, 'too_many_requests', waitMinutes);

/** What a limit's count is stored under. */
export const counterOf = ({ key }: RateLimit) => sha256(key);

async function countOne(tx: Database, now: Date, limit: RateLimit): Promise<void> {
  const { max, windowMs, refuse = tooManyRequests } = limit;
  const isOver = sql`${rateCounters.resetsAt} <= ${now.toISOString()}`;
  const { count, resetsAt } = single(
    await tx
      .insert(rateCounters)
      .values({ keyHash: counterOf(limit), count: 1, resetsAt: addMs(now, windowMs) })
      .onConflictDoUpdate({
        target: rateCounters.keyHash,
        set: {
          count: sql`case when ${isOver} then 1 else ${rateCounters.count} + 1 end`,
          resetsAt: sql`case when ${isOver} then excluded.resets_at else ${rateCounters.resetsAt} end`,
        },
      })
      .returning()
  );
  const waitMs = resetsAt.getTime() - now.getTime();
  if (count > max) throw refuse(Math.ceil(waitMs / MINUTE_MS)).with({ retryAfterSeconds: Math.ceil(waitMs / 1000) });
}

/**
 * Counts one request against all of the limits, or refuses it and counts it against none, so that a refused flood uses up nothing that
 * others share. Give them from the narrowest to the widest, which is the order of their locks.
 */
export const countAgainst = (ctx: Context, ...limits: RateLimit[]): Promise<void> =>
  ctx.db.transaction(async tx => {
    for (const limit of limits) await countOne(tx, ctx.now(), limit);
  });

/** How many more requests all of these limits would take. */
export async function roomIn({ db, now }: Context, limits: RateLimit[]): Promise<number> {
  const rooms = limits.map(async limit => {
    const isCounting = and(eq(rateCounters.keyHash, counterOf(limit)), gt(rateCounters.resetsAt, now()));
    const [counted] = await db.select().from(rateCounters).where(isCounting);
    return Math.max(0, limit.max - (counted?.count ?? 0));
  });
  return Math.min(...(await Promise.all(rooms)));
}

/** Takes back one request. Like `resetCounts` it locks one row at a time, so it can't deadlock with a count. */
export async function uncount(ctx: Context, counters: string[]): Promise<void> {
  const oneLess = { count: sql`greatest(${rateCounters.count} - 1, 0)` };
  for (const counter of counters) await ctx.db.update(rateCounters).set(oneLess).where(eq(rateCounters.keyHash, counter));
}

export async function resetCounts(ctx: Context, limits: RateLimit[]): Promise<void> {
  for (const limit of limits) await ctx.db.delete(rateCounters).where(eq(rateCounters.keyHash, counterOf(limit)));
}
