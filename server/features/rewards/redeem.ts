import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { pointsToTier } from '../../../domain/points/tiers';
import { type Draw, isOver, PICK_UP_DAYS, type Reward } from '../../../domain/rewards/reward';
import { type Context, todayOf } from '../../platform/context/Context';
import { type Database, single } from '../../platform/database/Database';
import { together, withCommit } from '../../platform/database/pipelining';
import { statement } from '../../platform/database/statement';
import { onViolationOf } from '../../platform/database/violations';
import { firstOrNotFound, refusal, Refusal } from '../../platform/refusals/Refusal';
import { lockActivePerson } from '../members/person';
import { postSpending } from '../points/ledger';
import { earnedOn } from '../points/standing';
import { draftFromTemplate, issueDrafted, issuePickUpVoucher } from '../vouchers/issue';
import { reachedLimit } from './reachedLimit';

const value = sql.placeholder;

type Terms = 'id' | 'mallIds' | 'title' | 'description' | 'costPoints' | 'stock' | 'startsAt' | 'endsAt' | 'minTier';

interface Offered extends Pick<Reward, Terms | 'voucherTemplateId' | 'draw'> {
  /** In whose books the redemption stands: the member's chosen mall if it offers the reward, or else the first that does. */
  mallId: string;
  reachedLimit: number | null;
  /** The member's, where the reward asks for a tier. */
  tierPoints: number;
}

const readReward = statement<{ id: string; memberId: string; today: string }, Offered>(
  'reward_read',
  sql`
  select id, mall_ids as "mallIds", title, description, cost_points as "costPoints", stock, min_tier as "minTier",
    to_json(starts_at) as "startsAt", to_json(ends_at) as "endsAt", voucher_template_id as "voucherTemplateId",
    (select json_build_object('id', d.id, 'name', name, 'closesAt', closes_at) from draws d where d.id = rewards.draw_id) as draw,
    coalesce((select mall_id from members where id = ${value('memberId')} and mall_id = any(rewards.mall_ids)), mall_ids[1]) as "mallId",
    ${reachedLimit(value('memberId'))} as "reachedLimit",
    case when min_tier is null then 0 else (select ${earnedOn(value('today'))} from members where id = ${value('memberId')})::int end as "tierPoints"
  from rewards where id = ${value('id')} and archived_at is null`
);

// Everyone in a rush waits for the reward's row, and then its draw's or its template's, until the holder commits.
// So these go with the commit, and a check on the stock says no.
const TAKE_ONE = sql`
  with taken as (
    update rewards set stock = stock - 1 where id = ${value('rewardId')} returning id
  ), redeemed as (
    insert into redemptions (id, reward_id) select ${value('id')}::uuid, id from taken returning id
  )`;

const takeStock = statement<{ rewardId: string; id: string }>('reward_take', sql`${TAKE_ONE} select from redeemed`);

const takeEntry = statement<{ rewardId: string; id: string; drawId: string; memberId: string; createdAt: string }, { serial: number }>(
  'reward_take_entry',
  sql`
  ${TAKE_ONE}, numbered as (
    update draws set last_serial = last_serial + 1 from redeemed where draws.id = ${value('drawId')}
    returning redeemed.id as entry_id, draws.id as draw_id, last_serial
  )
  insert into draw_entries (id, draw_id, serial, member_id, created_at)
  select entry_id, draw_id, last_serial, ${value('memberId')}::uuid, ${value('createdAt')}::timestamptz from numbered
  returning serial`
);

const readSerial = statement<{ id: string }, { serial: number }>(
  'entry_serial',
  sql`select serial from draw_entries where id = ${value('id')}`
);

const outOfStock = () => refusal(409, 'out_of_stock');
const whenSoldOut = onViolationOf('rewards_stock_within_supply', outOfStock);

function requireOnOffer(ctx: Context, reward: Offered, agreedCost = reward.costPoints): void {
  const { costPoints, minTier } = reward;
  if (ctx.now() < new Date(reward.startsAt)) throw refusal(409, 'not_started');
  if (isOver(reward, ctx.now())) throw refusal(409, 'ended.reward');
  if (reward.stock === 0) throw outOfStock();
  if (reward.reachedLimit) throw refusal(409, 'member_limit.reward', reward.reachedLimit);
  const pointsNeeded = pointsToTier(minTier ?? 'silver', reward.tierPoints, ctx.programme.limits.tierThresholds);
  if (minTier && pointsNeeded > 0) throw refusal(409, 'tier_locked', minTier).with({ pointsNeeded });
  if (agreedCost !== costPoints) throw refusal(409, 'cost_changed', costPoints).with({ costPoints });
}

interface Purchase {
  /** That of the voucher or the entry. */
  id: string;
  memberId: string;
  reward: Offered;
}

async function pay(tx: Database, ctx: Context, { id, memberId, reward }: Purchase): Promise<number> {
  const { costPoints: points, title, mallId, draw } = reward;
  return (await postSpending(tx, ctx, { memberId, points, title, mallId, refType: draw ? 'draw_entry' : 'voucher', refId: id })).balance;
}

const take = (tx: Database, { id, reward }: Purchase) => withCommit(tx, takeStock(tx, { id, rewardId: reward.id }).catch(whenSoldOut));

async function enterDraw(tx: Database, ctx: Context, purchase: Purchase, draw: Draw) {
  const { id, memberId, reward } = purchase;
  const balance = await pay(tx, ctx, purchase);
  const entry = { id, memberId, drawId: draw.id, createdAt: ctx.now().toISOString() };
  const closesAt = new Date(draw.closesAt).toISOString();
  const entered = { ...entry, draw: { ...draw, closesAt }, kind: 'draw_entry' as const, balance, serial: undefined as number | undefined };
  const taking = takeEntry(tx, { ...entry, rewardId: reward.id });
  await withCommit(
    tx,
    taking.then(rows => Object.assign(entered, single(rows)), whenSoldOut)
  );
  return entered;
}

async function buyVoucher(tx: Database, ctx: Context, purchase: Purchase, templateId: string) {
  const { id, memberId } = purchase;
  const order = { id, memberId, templateId, source: 'redeemed' } as const;
  const [draft, balance] = await together(draftFromTemplate(tx, ctx, order), pay(tx, ctx, purchase));
  if (draft instanceof Refusal) throw draft;
  await take(tx, purchase);
  await issueDrafted(tx, draft);
  return { ...draft, kind: 'voucher' as const, balance };
}

async function buyGift(tx: Database, ctx: Context, purchase: Purchase) {
  const { id, memberId, reward } = purchase;
  const { title, description: terms, mallIds } = reward;
  const balance = await pay(tx, ctx, purchase);
  const voucher = await issuePickUpVoucher(tx, ctx, { id, memberId, title, terms, mallIds, validDays: PICK_UP_DAYS });
  await take(tx, purchase);
  return { ...voucher, kind: 'gift' as const, balance };
}

/** Every refusal is thrown, which undoes the whole transaction. */
export async function redeemReward(tx: Database, ctx: Context, memberId: string, rewardId: string, agreedCost?: number) {
  // In this order, so that the person's redemptions are counted under their lock.
  const [, found] = await together(lockActivePerson(tx, memberId), readReward(tx, { id: rewardId, memberId, today: todayOf(ctx) }));
  const reward = firstOrNotFound(found);
  requireOnOffer(ctx, reward, agreedCost);
  const purchase = { id: randomUUID(), memberId, reward };
  if (reward.draw) return enterDraw(tx, ctx, purchase, reward.draw);
  return reward.voucherTemplateId ? buyVoucher(tx, ctx, purchase, reward.voucherTemplateId) : buyGift(tx, ctx, purchase);
}

/** An entry gets its number as it is committed, too late for the answer that is kept for a repeat. */
export async function numbered(db: Database, redeemed: Awaited<ReturnType<typeof redeemReward>>) {
  if (redeemed.kind !== 'draw_entry') return redeemed;
  return { ...redeemed, serial: redeemed.serial ?? single(await readSerial(db, { id: redeemed.id })).serial };
}
