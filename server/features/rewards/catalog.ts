import { and, arrayContains, desc, eq, getTableColumns, gte, isNull, lte, type SQL, sql } from 'drizzle-orm';
import { pointsToTier } from '../../../domain/points/tiers';
import { isOver } from '../../../domain/rewards/reward';
import type { Staff } from '../../platform/access/Staff';
import { type Context, todayOf } from '../../platform/context/Context';
import { type Database, single } from '../../platform/database/Database';
import { heldBy, offerColumns } from '../vouchers/offers';
import { voucherTemplates } from '../vouchers/tables';
import { reachedLimit, tierPoints } from './standing';
import { draws, rewards } from './tables';

function selectRewards(db: Database, ctx: Context, condition: SQL | undefined, memberId: string | null = null) {
  const { title, terms, mallIds, valueIdr, minSpendIdr, validDays, lastDay, totalLimit, issued, perMemberLimit, rewardId } =
    voucherTemplates;
  const { tenantNames, isClosed } = offerColumns(ctx.now().toISOString());
  const available = sql<number>`case when ${isClosed} then 0 else least(${rewards.stock}, ${totalLimit} - ${issued}) end`;
  const template = { title, terms, mallIds, valueIdr, minSpendIdr, validDays, lastDay, tenantNames, rewardId };
  const member = sql`${memberId}`;
  const ofTemplate = sql`case when ${perMemberLimit} <= ${heldBy(member)} then ${perMemberLimit} end`;
  const standing = {
    reachedLimit: sql<number | null>`least(${reachedLimit(member)}, ${ofTemplate})`,
    earned: tierPoints(member, todayOf(ctx)),
  };
  return db
    .select({ ...getTableColumns(rewards), ...standing, available, template, draw: draws })
    .from(rewards)
    .leftJoin(voucherTemplates, eq(voucherTemplates.id, rewards.voucherTemplateId))
    .leftJoin(draws, eq(draws.id, rewards.drawId))
    .where(and(isNull(rewards.archivedAt), condition));
}

export async function listRewards(ctx: Context, memberId: string | undefined, mallId: string | undefined) {
  const now = ctx.now();
  const onOffer = and(lte(rewards.startsAt, now), gte(rewards.endsAt, now), mallId ? arrayContains(rewards.mallIds, [mallId]) : undefined);
  const rows = await selectRewards(ctx.db, ctx, onOffer, memberId).orderBy(rewards.costPoints, rewards.title);
  const { tierThresholds } = ctx.programme.limits;
  return rows
    .filter(reward => !isOver(reward, now))
    .map(reward => ({ ...reward, pointsNeeded: memberId ? pointsToTier(reward.minTier ?? 'silver', reward.earned, tierThresholds) : 0 }));
}

export const listStaffRewards = (ctx: Context, staff: Staff) =>
  selectRewards(ctx.db, ctx, staff.reachedIn(rewards.mallIds)).orderBy(desc(rewards.endsAt), rewards.title);

export const presentReward = async (db: Database, ctx: Context, id: string) => single(await selectRewards(db, ctx, eq(rewards.id, id)));
