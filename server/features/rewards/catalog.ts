import { and, arrayContains, desc, eq, getTableColumns, gte, isNull, lte, type SQL, sql } from 'drizzle-orm';
import { isOver } from '../../../domain/rewards/reward';
import type { Staff } from '../../platform/access/Staff';
import type { Context } from '../../platform/context/Context';
import { type Database, single } from '../../platform/database/Database';
import { isAtLimit, offerColumns } from '../vouchers/offers';
import { voucherTemplates } from '../vouchers/tables';
import { reachedLimit } from './reachedLimit';
import { draws, rewards } from './tables';

function selectRewards(db: Database, ctx: Context, condition: SQL | undefined) {
  const { title, terms, mallIds, valueIdr, minSpendIdr, validDays, lastDay, totalLimit, issued, rewardId } = voucherTemplates;
  const { tenantNames, isClosed } = offerColumns(ctx.now().toISOString());
  const available = sql<number>`case when ${isClosed} then 0 else least(${rewards.stock}, ${totalLimit} - ${issued}) end`;
  const template = { title, terms, mallIds, valueIdr, minSpendIdr, validDays, lastDay, tenantNames, rewardId };
  return db
    .select({ ...getTableColumns(rewards), available, template, draw: draws })
    .from(rewards)
    .leftJoin(voucherTemplates, eq(voucherTemplates.id, rewards.voucherTemplateId))
    .leftJoin(draws, eq(draws.id, rewards.drawId))
    .where(and(isNull(rewards.archivedAt), condition));
}

const isRunning = (now: Date) => and(lte(rewards.startsAt, now), gte(rewards.endsAt, now));

export async function listRewards(ctx: Context, mallId: string | undefined) {
  const now = ctx.now();
  const onOffer = and(isRunning(now), mallId ? arrayContains(rewards.mallIds, [mallId]) : undefined);
  const rows = await selectRewards(ctx.db, ctx, onOffer).orderBy(rewards.costPoints, rewards.title);
  return rows.filter(reward => !isOver(reward, now));
}

export async function listReachedLimits({ db, now }: Context, memberId: string) {
  const ofTemplate = sql`case when ${isAtLimit(sql`${memberId}`)} then ${voucherTemplates.perMemberLimit} end`;
  const rows = await db
    .select({ rewardId: rewards.id, limit: sql<number>`coalesce(least(${reachedLimit(memberId)}, ${ofTemplate}), 0)` })
    .from(rewards)
    .leftJoin(voucherTemplates, eq(voucherTemplates.id, rewards.voucherTemplateId))
    .where(and(isNull(rewards.archivedAt), isRunning(now())));
  return rows.filter(({ limit }) => limit > 0);
}

export const listStaffRewards = (ctx: Context, staff: Staff) =>
  selectRewards(ctx.db, ctx, staff.reachedIn(rewards.mallIds)).orderBy(desc(rewards.endsAt), rewards.title);

export const presentReward = async (db: Database, ctx: Context, id: string) => single(await selectRewards(db, ctx, eq(rewards.id, id)));
