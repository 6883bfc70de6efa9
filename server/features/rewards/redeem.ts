import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { type Draw, isOver, PICK_UP_DAYS, type Reward } from '../../../domain/rewards/reward';
import type { Context } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import { statement } from '../../platform/database/statement';
import { firstOrNotFound, refusal } from '../../platform/refusals/Refusal';
import { isPersonSuspended, suspended } from '../members/person';
import { postSpending } from '../points/ledger';
import { issuePickUpVoucher, issueVoucher } from '../vouchers/issue';

const value = sql.placeholder;

interface Offered extends Omit<Reward, 'available' | 'template' | 'drawId'> {
  /** In whose books the redemption stands: the member's chosen mall if it offers the reward, or else the first that does. */
  mallId: string;
}

const readReward = statement<{ id: string; memberId: string }, Offered & { isSuspended: boolean }>(
  'reward_read',
  sql`
  select r.id, kind, r.mall_ids as "mallIds", title, description, cost_points as "costPoints", stock,
    to_json(starts_at) as "startsAt", to_json(ends_at) as "endsAt", voucher_template_id as "voucherTemplateId",
    (select json_build_object('id', d.id, 'name', name, 'closesAt', closes_at) from draws d where d.id = r.draw_id) as draw,
    coalesce((select mall_id from members where id = ${value('memberId')} and mall_id = any(r.mall_ids)), r.mall_ids[1]) as "mallId",
    ${isPersonSuspended(value('memberId'))} as "isSuspended"
  from rewards r where r.id = ${value('id')} and archived_at is null`
);

// Everyone in a rush waits for the reward's row, and its draw's, until the holder commits. So these come last, and in one trip.
const TAKE_ONE = sql`
  with taken as (
    update rewards set stock = stock - 1 where id = ${value('rewardId')} and stock > 0 returning id
  ), redeemed as (
    insert into redemptions (id, reward_id) select ${value('id')}::uuid, id from taken returning id
  )`;

const takeStock = statement<{ rewardId: string; id: string }, { id: string }>('reward_take', sql`${TAKE_ONE} select id from redeemed`);

const takeEntry = statement<{ rewardId: string; id: string; drawId: string; memberId: string; at: string }, { serial: number }>(
  'reward_take_entry',
  sql`
  ${TAKE_ONE}, numbered as (
    update draws set last_serial = last_serial + 1 from redeemed where draws.id = ${value('drawId')}
    returning redeemed.id as entry_id, draws.id as draw_id, last_serial
  )
  insert into draw_entries (id, draw_id, serial, member_id, created_at)
  select entry_id, draw_id, last_serial, ${value('memberId')}::uuid, ${value('at')}::timestamptz from numbered
  returning serial`
);

const outOfStock = () => refusal(409, 'out_of_stock');

function requireOnOffer(reward: Offered, now: Date, agreedCost = reward.costPoints): void {
  const { costPoints } = reward;
  if (now < new Date(reward.startsAt)) throw refusal(409, 'not_started');
  if (isOver(reward, now)) throw refusal(409, 'ended.reward');
  if (reward.stock === 0) throw outOfStock();
  if (agreedCost !== costPoints) throw refusal(409, 'cost_changed', costPoints).with({ costPoints });
}

const priceOf = ({ costPoints, title, mallId }: Offered) => ({ points: costPoints, title, mallId });

async function enterDraw(tx: Database, ctx: Context, memberId: string, reward: Offered, draw: Draw) {
  const entry = { id: randomUUID(), memberId, drawId: draw.id };
  const { balance } = await postSpending(tx, ctx, { ...priceOf(reward), memberId, refType: 'draw_entry', refId: entry.id });
  const at = ctx.now().toISOString();
  const [numbered] = await takeEntry(tx, { ...entry, rewardId: reward.id, at });
  if (!numbered) throw outOfStock();
  const closesAt = new Date(draw.closesAt).toISOString();
  return { ...entry, ...numbered, createdAt: at, draw: { ...draw, closesAt }, kind: 'draw_entry' as const, balance };
}

async function buyVoucher(tx: Database, ctx: Context, memberId: string, reward: Offered) {
  const { title, description, mallIds, voucherTemplateId: templateId } = reward;
  const id = randomUUID();
  const { balance } = await postSpending(tx, ctx, { ...priceOf(reward), memberId, refType: 'voucher', refId: id });
  const voucher = await (templateId
    ? issueVoucher(tx, ctx, { id, memberId, templateId, source: 'redeemed' })
    : issuePickUpVoucher(tx, ctx, { id, memberId, title, terms: description, mallIds, validDays: PICK_UP_DAYS }));
  if ((await takeStock(tx, { rewardId: reward.id, id })).length === 0) throw outOfStock();
  return { ...voucher, kind: templateId ? ('voucher' as const) : ('gift' as const), balance };
}

/** Every refusal is thrown, which undoes the whole transaction. */
export async function redeemReward(tx: Database, ctx: Context, memberId: string, rewardId: string, agreedCost?: number) {
  const reward = firstOrNotFound(await readReward(tx, { id: rewardId, memberId }));
  if (reward.isSuspended) throw suspended();
  requireOnOffer(reward, ctx.now(), agreedCost);
  return reward.draw ? enterDraw(tx, ctx, memberId, reward, reward.draw) : buyVoucher(tx, ctx, memberId, reward);
}
