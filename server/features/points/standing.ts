import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Standing } from '../../../domain/points/points';
import { thresholdOf, type Tier, tierFor } from '../../../domain/points/tiers';
import { type Context, todayOf } from '../../platform/context/Context';
import { type Database, rowsOf } from '../../platform/database/Database';
import { statement } from '../../platform/database/statement';
import { firstOrNotFound } from '../../platform/refusals/Refusal';
import { ofPerson } from '../members/person';

// A member's figures as of today, whether or not the nightly run has posted what has ended. Nothing here locks or writes.

const balanceOn = (today: SQLWrapper) => sql`members.points_balance - (
  select coalesce(sum(remaining), 0) from point_lots where member_id = members.id and is_open and expires_at < ${today}::date)`;

/** The tier points of the row of `members` that is in scope. */
export const earnedOn = (today: SQLWrapper | string) => sql`members.points_earned_12m - (
  select coalesce(sum(qualifying), 0) from point_lots where member_id = members.id and qualifies_until < ${today}::date)`;

const readStanding = statement<{ memberId: string; today: string }, Omit<Standing, 'tier'>>(
  'points_standing',
  sql`
  select (${balanceOn(sql.placeholder('today'))})::int as balance, (${earnedOn(sql.placeholder('today'))})::int as "pointsEarned12m"
  from members where id = ${sql.placeholder('memberId')}`
);

export async function standingOf(db: Database, ctx: Context, memberId: string): Promise<Standing> {
  const figures = firstOrNotFound(await readStanding(db, { memberId, today: todayOf(ctx) }));
  return { ...figures, tier: tierFor(figures.pointsEarned12m, ctx.programme.limits.tierThresholds) };
}

/** A condition on `members`. The stored figure is tried first, which spares most members the look at their lots. */
export function hasReached(ctx: Context, tier: Tier): SQL {
  const threshold = thresholdOf(tier, ctx.programme.limits.tierThresholds);
  return sql`members.points_earned_12m >= ${threshold} and ${earnedOn(todayOf(ctx))} >= ${threshold}`;
}

/** The points that a person owes, over all their accounts. */
export const debtOfPerson = (memberId: SQLWrapper): SQL<number> =>
  sql`(select coalesce(sum(owed.points), 0)::int from point_debts owed where ${ofPerson(sql`owed.member_id`, memberId)})`;

export async function debtorsAmong(db: Database, memberIds: string[]): Promise<Set<string>> {
  const query = sql`select id from unnest(${sql.param(memberIds)}::uuid[]) as given(id) where ${debtOfPerson(sql`given.id`)} > 0`;
  return new Set((await rowsOf<{ id: string }>(db, query)).map(({ id }) => id));
}

/** The tier points that were imported for a person since then, over all their accounts. */
export const importedTierPoints = (memberId: SQLWrapper | string, since: Date): SQL<number> => sql`(
  select coalesce(sum(lot.qualifying), 0) from point_txns opening join point_lots lot on lot.txn_id = opening.id
  where opening.ref_part = 'opening' and ${ofPerson(sql`opening.member_id`, memberId)} and opening.created_at >= ${since.toISOString()})`;
