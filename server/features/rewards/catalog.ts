import { and, arrayContains, desc, eq, getTableColumns, gte, isNull, lte, type SQL, sql } from 'drizzle-orm';
import { isOver } from '../../../domain/rewards/reward';
import type { Staff } from '../../platform/access/Staff';
import type { Context } from '../../platform/context/Context';
import { type Database, single } from '../../platform/database/Database';
import { offerColumns } from '../vouchers/offers';
import { voucherTemplates } from '../vouchers/tables';
import { draws, rewards } from './tables';

function selectRewards(db: Database, ctx: Context, condition: SQL | undefined) {
  const { terms, mallIds, valueIdr, minSpendIdr, validDays, lastDay, totalLimit, issued } = voucherTemplates;
  const { tenantNames, isClosed } = offerColumns(ctx.now().toISOString());
  const available = sql<number>`case when ${isClosed} then 0 else least(${rewards.stock}, ${totalLimit} - ${issued}) end`;
  const template = { terms, mallIds, valueIdr, minSpendIdr, validDays, lastDay, tenantNames };
  return db
    .select({ ...getTableColumns(rewards), available, template, draw: draws })
    .from(rewards)
    .leftJoin(voucherTemplates, eq(voucherTemplates.id, rewards.voucherTemplateId))
    .leftJoin(draws, eq(draws.id, rewards.drawId))
    .where(and(isNull(rewards.archivedAt), condition));
}

export async function listRewards(ctx: Context, mallId: string | undefined) {
  const now = ctx.now();
  const onOffer = and(lte(rewards.startsAt, now), gte(rewards.endsAt, now), mallId ? arrayContains(rewards.mallIds, [mallId]) : undefined);
  const rows = await selectRewards(ctx.db, ctx, onOffer).orderBy(rewards.costPoints, rewards.title);
  return rows.filter(reward => !isOver(reward, now));
}

export const listStaffRewards = (ctx: Context, staff: Staff) =>
  selectRewards(ctx.db, ctx, staff.reachedIn(rewards.mallIds)).orderBy(desc(rewards.endsAt), rewards.title);

export const presentReward = async (db: Database, ctx: Context, id: string) => single(await selectRewards(db, ctx, eq(rewards.id, id)));
