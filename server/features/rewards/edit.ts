import { randomUUID } from 'node:crypto';
import { and, eq, isNull, ne } from 'drizzle-orm';
import { endsAfterStart, hasEnded } from '../../../domain/common/period';
import { PICK_UP_DAYS, type RewardChanges, rewardChangesSchema, type RewardInput, rewardSchema } from '../../../domain/rewards/reward';
import type { Staff } from '../../platform/access/Staff';
import { requireUploaded } from '../../platform/artwork/requireUploaded';
import { audit } from '../../platform/audit/audit';
import type { Context } from '../../platform/context/Context';
import { type Database, single } from '../../platform/database/Database';
import { endsBeforeStart, refusal } from '../../platform/refusals/Refusal';
import { refuseIfStale } from '../../platform/refusals/stale';
import { lockOffers } from '../vouchers/offers';
import { findTemplate, requireTemplateFor, saveOwnTemplate } from '../vouchers/templates';
import { presentReward } from './catalog';
import { draws, type RewardRow, rewards } from './tables';

type Draft = Omit<RewardInput, 'startsAt' | 'endsAt'> & { id: string; startsAt: Date; endsAt: Date };

/** Not the stock, which members change too. */
const WATCHED = [...rewardChangesSchema.omit({ stock: true }).keyof().options, 'draw'];

async function templateFor(tx: Database, ctx: Context, staff: Staff, reward: Draft, before?: RewardRow): Promise<string> {
  const { voucherTemplateId: id, title, description: terms = '', mallIds } = reward;
  if (!id || (await findTemplate(tx, id)).rewardId === reward.id)
    return saveOwnTemplate(tx, ctx, staff, reward.id, { title, terms, mallIds, validDays: PICK_UP_DAYS });
  // While it was over, its template may have moved.
  if (id === before?.voucherTemplateId && mallIds.join() === before.mallIds.join() && !hasEnded(before, ctx.now())) return id;
  return (await requireTemplateFor(tx, staff, id, mallIds)).id;
}

/** A draw that closed with this reward still does, though not before its other rewards end. Any draw stays open for a later end. */
function closingAfterMove(closesAt: Date, oldEnd: Date, newEnd: Date, otherEnds: Date[]): Date {
  if (newEnd > closesAt) return newEnd > oldEnd ? newEnd : closesAt;
  if (oldEnd.getTime() !== closesAt.getTime()) return closesAt;
  return new Date(Math.min(closesAt.getTime(), Math.max(...[newEnd, ...otherEnds].map(end => end.getTime()))));
}

async function drawFor(tx: Database, staff: Staff, reward: Draft, before?: RewardRow): Promise<string> {
  const id = reward.drawId ?? randomUUID();
  await tx.insert(draws).values({ id, name: reward.title, closesAt: reward.endsAt }).onConflictDoNothing();
  const draw = single(await tx.select().from(draws).where(eq(draws.id, id)).for('no key update'));
  const others = await tx
    .select()
    .from(rewards)
    .where(and(eq(rewards.drawId, id), ne(rewards.id, reward.id), isNull(rewards.archivedAt)));
  const otherEnds = others.map(({ endsAt }) => endsAt);
  const isStaying = before?.drawId === id;
  const oldEnd = reward.drawClosesAt === null ? draw.closesAt : before?.endsAt;
  const followed = isStaying && oldEnd ? closingAfterMove(draw.closesAt, oldEnd, reward.endsAt, otherEnds) : draw.closesAt;
  const closesAt = new Date(reward.drawClosesAt ?? followed);
  const name = reward.drawName || (isStaying && others.length === 0 && draw.name === before.title ? reward.title : draw.name);
  const isChanged = !isStaying || name !== draw.name || closesAt.getTime() !== draw.closesAt.getTime();
  if (isChanged && !staff.reaches(draw)) throw refusal(403, 'other_mall.draw');
  const mallIds = [...new Set([...draw.mallIds, ...reward.mallIds])];
  await tx.update(draws).set({ name, closesAt, mallIds }).where(eq(draws.id, id));
  return id;
}

/** Checks a reward, and gives its columns with the template or the draw that its kind needs. */
async function checkedColumns(tx: Database, ctx: Context, staff: Staff, input: (RewardInput & { id: string }) | Draft, before?: RewardRow) {
  const reward = { ...input, mallIds: [...new Set(input.mallIds)], startsAt: new Date(input.startsAt), endsAt: new Date(input.endsAt) };
  const { kind, mallIds, title, description, imageKey, costPoints, perMemberLimit, minTier, startsAt, endsAt } = reward;
  if (!endsAfterStart(reward)) throw endsBeforeStart();
  await requireUploaded(ctx, 'reward', imageKey, before?.imageKey);
  const voucherTemplateId = kind === 'voucher' ? await templateFor(tx, ctx, staff, reward, before) : null;
  const drawId = kind === 'draw_entry' ? await drawFor(tx, staff, reward, before) : null;
  return { kind, mallIds, title, description, imageKey, costPoints, perMemberLimit, minTier, startsAt, endsAt, voucherTemplateId, drawId };
}

async function lockReward(tx: Database, staff: Staff, id: string): Promise<RewardRow> {
  const stillListed = and(eq(rewards.id, id), isNull(rewards.archivedAt));
  return staff.requireFirst(await tx.select().from(rewards).where(stillListed).for('no key update'));
}

export async function createReward(tx: Database, ctx: Context, staff: Staff, input: RewardInput) {
  const id = randomUUID();
  const { stock, costPoints } = input;
  await lockOffers(tx);
  const columns = await checkedColumns(tx, ctx, staff, { ...input, id });
  await tx.insert(rewards).values({ ...columns, id, stock, supplied: stock });
  const details = { stock, costPoints };
  await audit(tx, { staffId: staff.id, action: 'reward.create', targetId: id, mallIds: columns.mallIds, details, at: ctx.now() });
  return presentReward(tx, ctx, id);
}

export async function updateReward(tx: Database, ctx: Context, staff: Staff, id: string, body: RewardChanges) {
  const { stockWas, was: _was, ...changes } = body;
  await lockOffers(tx);
  const before = await lockReward(tx, staff, id);
  refuseIfStale(rewardSchema.parse(await presentReward(tx, ctx, id)), WATCHED, body);
  const changed = { ...before, ...changes };
  const period = { startsAt: new Date(changed.startsAt), endsAt: new Date(changed.endsAt) };
  const columns = await checkedColumns(tx, ctx, staff, { ...changed, ...period }, before);
  const stockChange = changes.stock === undefined ? 0 : Math.max(changes.stock - (stockWas ?? before.stock), -before.stock);
  await tx
    .update(rewards)
    .set({ ...columns, stock: before.stock + stockChange, supplied: before.supplied + stockChange })
    .where(eq(rewards.id, id));
  const details = { stockChange, costPoints: columns.costPoints };
  const mallIds = [...before.mallIds, ...columns.mallIds];
  await audit(tx, { staffId: staff.id, action: 'reward.update', targetId: id, mallIds, details, at: ctx.now() });
  return presentReward(tx, ctx, id);
}

export async function archiveReward(tx: Database, ctx: Context, staff: Staff, id: string) {
  const { mallIds } = await lockReward(tx, staff, id);
  await tx.update(rewards).set({ archivedAt: ctx.now() }).where(eq(rewards.id, id));
  await audit(tx, { staffId: staff.id, action: 'reward.archive', targetId: id, mallIds, at: ctx.now() });
  return { ok: true as const };
}
