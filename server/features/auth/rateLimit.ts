import { inArray, sql } from 'drizzle-orm';
import { addMs, MINUTE_MS } from '../../../domain/common/time';
import type { Context } from '../../platform/context/Context';
import { single } from '../../platform/database/Database';
import { refusal } from '../../platform/refusals/Refusal';
import { sha256 } from '../../platform/secrets';
import { rateCounters } from './tables';

export interface RateLimit {
  key: string;
  max: number;
  windowMs: number;
}

const tooManyRequests = (waitMs: number) =>
  refusal(429, 'too_many_requests', Math.ceil(waitMs / MINUTE_MS)).with({ retryAfterSeconds: Math.ceil(waitMs / 1000) });

/** Counts one request, and refuses it when it is over the limit. */
export async function countAgainst(ctx: Context, { key, max, windowMs }: RateLimit): Promise<void> {
  const now = ctx.now();
  const isOver = sql`${rateCounters.resetsAt} <= ${now.toISOString()}`;
  const { count, resetsAt } = single(
    await ctx.db
      .insert(rateCounters)
      .values({ keyHash: sha256(key), count: 1, resetsAt: addMs(now, windowMs) })
      .onConflictDoUpdate({
        target: rateCounters.keyHash,
        set: {
          count: sql`case when ${isOver} then 1 else ${rateCounters.count} + 1 end`,
          resetsAt: sql`case when ${isOver} then excluded.resets_at else ${rateCounters.resetsAt} end`,
        },
      })
      .returning()
  );
  if (count > max) throw tooManyRequests(resetsAt.getTime() - now.getTime());
}

const countersOf = (limits: RateLimit[]) =>
  inArray(
    rateCounters.keyHash,
    limits.map(({ key }) => sha256(key))
  );

/** Takes back a request that failed through no fault of the caller. */
export async function uncount(ctx: Context, limits: RateLimit[]): Promise<void> {
  await ctx.db
    .update(rateCounters)
    .set({ count: sql`${rateCounters.count} - 1` })
    .where(countersOf(limits));
}

export async function resetCounts(ctx: Context, limits: RateLimit[]): Promise<void> {
  await ctx.db.delete(rateCounters).where(countersOf(limits));
}
