import { sql } from 'drizzle-orm';
import { addDays } from '../../../domain/common/time';
import { EXPIRING_SOON_DAYS } from '../../../domain/points/points';
import { type Context, todayOf } from '../../platform/context/Context';
import { rowsOf } from '../../platform/database/Database';
import { noteComingExpiry, postExpiries } from './ledger';

/** Each batch is a transaction of its own, so no member waits long for their row and a run that is cut short keeps its work. */
export const BATCH_LOTS = 500;

// Both steps walk an index that holds only the lots still to be dealt with, so neither slows as the ledger grows.

/** Posts the points that have lapsed, and moves the tiers of those whose earnings have stopped counting. */
export async function expireLapsedPoints(ctx: Context): Promise<void> {
  for (;;) {
    const today = todayOf(ctx);
    const due = await rowsOf<{ memberId: string }>(
      ctx.db,
      sql`
      (select member_id as "memberId" from point_lots where is_open and expires_at < ${today} order by expires_at limit ${BATCH_LOTS})
      union all
      (select member_id from point_lots where qualifies_until < ${today} order by qualifies_until limit ${BATCH_LOTS})
      limit ${BATCH_LOTS}`
    );
    if (due.length === 0) return;
    await ctx.db.transaction(tx => postExpiries(tx, ctx, [...new Set(due.map(lot => lot.memberId))]));
  }
}

export async function announceExpiringPoints(ctx: Context): Promise<void> {
  const today = todayOf(ctx);
  for (;;) {
    const due = await rowsOf<{ memberId: string; day: string }>(
      ctx.db,
      sql`
      select member_id as "memberId", expires_at::text as day from point_lots
      where is_open and not is_announced and expires_at between ${today} and ${addDays(today, EXPIRING_SOON_DAYS)}
      order by expires_at limit ${BATCH_LOTS}`
    );
    const day = due[0]?.day;
    if (!day) return;
    const memberIds = due.filter(lot => lot.day === day).map(lot => lot.memberId);
    await ctx.db.transaction(tx => noteComingExpiry(tx, ctx, memberIds, day));
  }
}
