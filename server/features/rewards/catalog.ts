import { and, arrayContains, desc, eq, getTableColumns, gte, isNull, lte, type SQL, sql } from 'drizzle-orm';
import { isOver } from '../../../domain/rewards/reward';
import type { Staff } from '../../platform/access/Staff';
import type { Context } from '../../platform/context/Context';
import { type Database, single } from '../../platform/database/Database';
import { voucherTemplates } from '../vouchers/tables';
import { draws, rewards } from './tables';

function selectRewards(db: Database, condition: SQL | undefined) {
  const { terms, validDays, totalLimit, issued } = voucherTemplates;
  const available = sql<number>`least(${rewards.stock}, ${totalLimit} - ${issued})`;
  return db
    .select({ ...getTableColumns(rewards), available, template: { validDays, terms }, draw: draws })
    .from(rewards)
    .leftJoin(voucherTemplates, eq(voucherTemplates.id, rewards.voucherTemplateId))
    .leftJoin(draws, eq(draws.id, rewards.drawId))
    .where(and(isNull(rewards.archivedAt), condition));
}

export async function listRewards(ctx: Context, mallId: string | undefined) {
  const now = ctx.now();
  const onOffer = and(lte(rewards.startsAt, now), gte(rewards.endsAt, now), mallId ? arrayContains(rewards.mallIds, [mallId]) : undefined);
  const rows = await selectRewards(ctx.db, onOffer).orderBy(rewards.costPoints, rewards.title);
  return rows.filter(reward => !isOver(reward, now));
}

export const listStaffRewards = (db: Database, staff: Staff) =>
  selectRewards(db, staff.reachedIn(rewards.mallIds)).orderBy(desc(rewards.endsAt), rewards.title);

export const presentReward = async (db: Database, id: string) => single(await selectRewards(db, eq(rewards.id, id)));
