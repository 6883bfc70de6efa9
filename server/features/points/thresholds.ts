import { and, eq, not, sql } from 'drizzle-orm';
import type { TierThresholds } from '../../../domain/programme/limits';
import type { Context } from '../../platform/context/Context';
import { memberSteps } from '../members/audience';
import { members } from '../members/tables';
import { postExpiries } from './ledger';
import { tierThresholds } from './tables';

// The stored tier is the one that the member was last told of. When the operator changes the thresholds, the next night moves it.

/** `tierFor`, on a column named `points_earned_12m`. */
export const tierUnder = ({ gold, platinum }: TierThresholds) =>
  sql`case when points_earned_12m >= ${platinum} then 'platinum' when points_earned_12m >= ${gold} then 'gold' else 'silver' end`;

export async function recordThresholds({ db, programme }: Context): Promise<void> {
  await db.insert(tierThresholds).values(programme.limits.tierThresholds).onConflictDoNothing();
}

export async function followNewThresholds(ctx: Context): Promise<void> {
  const current = ctx.programme.limits.tierThresholds;
  const isFormer = not(sql`(${tierThresholds.gold}, ${tierThresholds.platinum}) = (${current.gold}, ${current.platinum})`);
  if ((await ctx.db.$count(tierThresholds, isFormer)) === 0) return;
  for await (const inStep of memberSteps(ctx.db)) {
    const moved = await ctx.db
      .select({ id: members.id })
      .from(members)
      .where(and(inStep(members.id), not(eq(members.tier, tierUnder(current)))));
    const memberIds = moved.map(({ id }) => id);
    if (memberIds.length > 0) await ctx.db.transaction(tx => postExpiries(tx, ctx, memberIds));
  }
  await ctx.db.delete(tierThresholds).where(isFormer);
}
