import { sql } from 'drizzle-orm';
import { addDays, addMonths, dateIn } from '../../../domain/common/time';
import { TIER_MONTHS } from '../../../domain/points/tiers';
import { type Context, todayOf } from '../../platform/context/Context';
import { type Database, rowsOf } from '../../platform/database/Database';
import { lockMember } from '../members/members';
import type { EarlyLapse } from './Account';
import { postLapsesUndone } from './ledger';
import { GIVEN_BACK } from './tables';

type Found = EarlyLapse & { memberId: string };

const ofMember = (memberId?: string) => (memberId ? sql`t.member_id = ${memberId}` : sql`true`);

/** Those that have not been given back. An expiry is dated the midnight that it was due at. */
const earlyExpiries = (db: Database, ctx: Context, memberId?: string) =>
  rowsOf<Found>(
    db,
    sql`
    select member_id as "memberId", 'points' as kind, id as "txnId", -points as points, mall_id as "mallId", expires_at::text as "lastDay"
    from point_txns t
    where ${ofMember(memberId)} and type = 'expire' and created_at > ${ctx.now().toISOString()} and expires_at >= ${todayOf(ctx)}
      and not exists (select from point_txns where member_id = t.member_id and ref_part = ${GIVEN_BACK}::text || t.id)`
  );

async function earlyTierLosses(db: Database, ctx: Context, believed: Date, memberId?: string): Promise<Found[]> {
  const dayOf = (instant: Date) => dateIn(instant, ctx.programme.timeZone);
  // With room for the zone, and for months of different lengths.
  const earnedAround = (instant: Date, days: number) => addDays(addMonths(dayOf(instant), -TIER_MONTHS), days);
  const credits = await rowsOf<Omit<Found, 'lastDay'> & { at: string }>(
    db,
    sql`
    select t.member_id as "memberId", 'tier' as kind, t.id as "txnId", lot.qualifying as points, t.mall_id as "mallId", to_json(t.created_at) as at
    from point_txns t join point_lots lot on lot.txn_id = t.id
    where ${ofMember(memberId)} and lot.qualifying > 0 and lot.qualifies_until is null
      and t.created_at between ${earnedAround(ctx.now(), -5)}::date and ${earnedAround(believed, 5)}::date`
  );
  return credits
    .map(({ at, ...credit }) => ({ ...credit, lastDay: addMonths(dayOf(new Date(at)), TIER_MONTHS) }))
    .filter(({ lastDay }) => lastDay >= todayOf(ctx));
}

const earlyLapses = async (db: Database, ctx: Context, believed: Date, memberId?: string) =>
  (await earlyExpiries(db, ctx, memberId)).concat(await earlyTierLosses(db, ctx, believed, memberId));

/** Gives back what lapsed only because the clock said `believed`. */
export async function undoEarlyLapses(ctx: Context, believed: Date): Promise<void> {
  const memberIds = new Set((await earlyLapses(ctx.db, ctx, believed)).map(({ memberId }) => memberId));
  for (const memberId of memberIds) {
    await ctx.db.transaction(async tx => {
      await lockMember(tx, memberId);
      // Again under the lock, since every node does this.
      await postLapsesUndone(tx, ctx, memberId, await earlyLapses(tx, ctx, believed, memberId));
    });
  }
  if (memberIds.size > 0) ctx.log.warn({ members: memberIds.size }, 'points and tiers that had lapsed early were given back');
}
