import { sql } from 'drizzle-orm';
import { addDays, dateIn } from '../../../domain/common/time';
import { EXPIRING_SOON_DAYS } from '../../../domain/points/points';
import type { Context } from '../../platform/context/Context';
import { rowsOf } from '../../platform/database/Database';
import { lockMembers } from './accountStore';
import { postExpiries } from './ledger';
import { announceExpiry } from './notices';

/** Each batch is a transaction of its own, so no member waits long for their row and a run that is cut short keeps its work. */
export const BATCH_LOTS = 500;

// Both steps walk an index that holds only the lots still to be dealt with, so neither slows as the ledger grows.

/** A tier can fall only when a lot ends, so this moves the tiers too. */
export async function expireLapsedPoints(ctx: Context): Promise<void> {
  for (;;) {
    const today = dateIn(ctx.now(), ctx.programme.timeZone);
    const due = await rowsOf<{ memberId: string }>(
      ctx.db,
      sql`select member_id as "memberId" from point_lots where is_open and expires_at < ${today} order by expires_at limit ${BATCH_LOTS}`
    );
    if (due.length === 0) return;
    await ctx.db.transaction(tx => postExpiries(tx, ctx, [...new Set(due.map(lot => lot.memberId))]));
  }
}

export async function announceExpiringPoints(ctx: Context): Promise<void> {
  const today = dateIn(ctx.now(), ctx.programme.timeZone);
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
    await ctx.db.transaction(async tx => {
      await lockMembers(tx, { memberIds });
      const expiring = await rowsOf<{ memberId: string; points: number }>(
        tx,
        sql`
        with marked as (
          update point_lots set is_announced = true
          where is_open and not is_announced and expires_at = ${day} and member_id = any(${sql.param(memberIds)}::uuid[])
          returning member_id, remaining
        )
        select member_id as "memberId", sum(remaining)::int as points from marked group by member_id having sum(remaining) > 0`
      );
      await announceExpiry(tx, day, new Map(expiring.map(({ memberId, points }) => [memberId, points])), ctx.now());
    });
  }
}
