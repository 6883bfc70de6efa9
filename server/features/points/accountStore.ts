import { sql } from 'drizzle-orm';
import { dateIn } from '../../../domain/common/time';
import type { Context } from '../../platform/context/Context';
import { type Database, rowsOf } from '../../platform/database/Database';
import { together, withCommit } from '../../platform/database/pipelining';
import { listValue, statement } from '../../platform/database/statement';
import { ofPerson } from '../members/person';
import { Account, type AccountState } from './Account';
import { announceTiers } from './notices';
import { type Debt, pointDebts } from './tables';

const value = sql.placeholder;

/** The lots that a posting will touch, beyond those that have lapsed. */
export interface Needs {
  /** Enough to take this many points. */
  points?: number;
  /** Those of these rows. */
  txnIds?: string[];
}

// A statement of its own: one that waits for a lock still reads the other tables as they were before the wait.
const lockMembers = statement<{ memberIds: string[] }>(
  'points_lock',
  sql`select from members where id = any(${listValue('memberIds', 'uuid')}) order by id for no key update`
);

const readStates = statement<{ memberIds: string[]; today: string; points: number; txnIds: string[] }, AccountState>(
  'points_read',
  sql`
  select m.id as "memberId", m.points_balance as balance, m.points_earned_12m as "pointsEarned12m", m.tier,
    coalesce(last.seq, 0) as "lastSeq", to_json(last.created_at) as "lastPostedAt",
    (select coalesce(json_agg(lot order by "expiresAt", seq), '[]') from (
      select txn_id as "txnId", member_id as "memberId", seq, mall_id as "mallId", expires_at as "expiresAt", remaining, lapsed, qualifying,
        qualifies_until as "qualifiesUntil", is_open as "isOpen"
      from (
        select * from point_lots where member_id = m.id and is_open and expires_at < ${value('today')}::date
        union
        select * from point_lots where member_id = m.id and qualifies_until < ${value('today')}::date
        union
        select (usable.lot).* from (
          select l as lot, sum(remaining) over (order by expires_at, seq) - remaining as before from point_lots l
          where member_id = m.id and is_open and expires_at >= ${value('today')}::date and remaining > 0 and ${value('points')}::int > 0
        ) usable where before < ${value('points')}::int
        union
        select * from point_lots where txn_id = any(${listValue('txnIds', 'uuid')})
      ) needed
    ) lot) as lots
  from members m
  left join lateral (select seq, created_at from point_txns where member_id = m.id order by seq desc limit 1) last on true
  where m.id = any(${listValue('memberIds', 'uuid')})`
);

const writeChanges = statement<{ rows: string; lots: string; standings: string; memberIds: string[] }>(
  'points_write',
  sql`
  with posted as (
    insert into point_txns (id, member_id, seq, type, points, balance_after, ref_type, ref_id, ref_part, title, mall_id,
      shortfall, debt_change, debtor_id, repaid, expires_at, created_at)
    select * from json_to_recordset(${value('rows')}::text::json) as r(id uuid, "memberId" uuid, seq int, type text, points int,
      "balanceAfter" int, "refType" text, "refId" text, "refPart" text, title text, "mallId" text,
      shortfall int, "debtChange" int, "debtorId" uuid, repaid int, "expiresAt" date, "createdAt" timestamptz)
  ), lots as (
    insert into point_lots (txn_id, member_id, seq, mall_id, expires_at, remaining, lapsed, qualifying, qualifies_until, is_open)
    select * from json_to_recordset(${value('lots')}::text::json) as l("txnId" uuid, "memberId" uuid, seq int, "mallId" text,
      "expiresAt" date, remaining int, lapsed int, qualifying int, "qualifiesUntil" date, "isOpen" boolean)
    on conflict (txn_id) do update
    set remaining = excluded.remaining, lapsed = excluded.lapsed, qualifying = excluded.qualifying,
      qualifies_until = excluded.qualifies_until, is_open = excluded.is_open
  )
  update members set points_balance = s.balance, points_earned_12m = s."pointsEarned12m", tier = s.tier
  from json_to_recordset(${value('standings')}::text::json) as s(id uuid, balance int, "pointsEarned12m" int, tier text)
  where members.id = s.id and members.id = any(${listValue('memberIds', 'uuid')})
    and (points_balance, points_earned_12m, members.tier) <> (s.balance, s."pointsEarned12m", s.tier)`
);

/** Locks the members until the transaction ends, and gives their accounts with what lapsed before `at` already taken off. */
export async function openAccounts(tx: Database, ctx: Context, memberIds: string[], at: Date, needs: Needs = {}): Promise<Account[]> {
  const today = dateIn(at, ctx.programme.timeZone);
  const wanted = { memberIds, today, points: needs.points ?? 0, txnIds: needs.txnIds ?? [] };
  const [, states] = await together(lockMembers(tx, { memberIds }), readStates(tx, wanted));
  return states.map(state => {
    const account = new Account(state, ctx.programme);
    account.expire(at);
    return account;
  });
}

/** The debts of all of this person's accounts, held until the transaction ends so that none is paid off twice. */
export const lockDebts = statement<{ memberId: string }, Debt>(
  'points_debts',
  sql`
  select member_id as "memberId", points from point_debts
  where ${ofPerson(sql`member_id`, value('memberId'))} and points > 0 order by member_id for update`
);

async function moveDebt(tx: Database, memberId: string, change: number): Promise<void> {
  await tx
    .insert(pointDebts)
    .values({ memberId, points: Math.max(0, change) })
    .onConflictDoUpdate({ target: pointDebts.memberId, set: { points: sql`${pointDebts.points} + ${change}` } });
}

/** `saveAccounts`, without telling anyone of a new tier. */
export async function writeAccounts(tx: Database, accounts: Account[], { isStandingStored = false } = {}): Promise<void> {
  const toUpdate = isStandingStored ? [] : accounts;
  const rows = accounts.flatMap(account => account.newRows);
  const written = writeChanges(tx, {
    rows: JSON.stringify(rows),
    lots: JSON.stringify(accounts.flatMap(account => [...account.touchedLots])),
    standings: JSON.stringify(toUpdate.map(account => ({ id: account.memberId, ...account.standing }))),
    memberIds: toUpdate.map(account => account.memberId),
  });
  await withCommit(tx, written);
  for (const { debtorId, debtChange } of rows) if (debtorId) await moveDebt(tx, debtorId, debtChange);
}

export async function saveAccounts(tx: Database, ctx: Context, accounts: Account[]): Promise<void> {
  await writeAccounts(tx, accounts);
  await announceTiers(tx, ctx, accounts);
}

/** Marks these members' lots that end with that day as announced, and gives the points that each member has left in them. */
export async function markAnnounced(tx: Database, memberIds: string[], day: string): Promise<{ memberId: string; points: number }[]> {
  await lockMembers(tx, { memberIds });
  return rowsOf(
    tx,
    sql`
    with marked as (
      update point_lots set is_announced = true
      where is_open and not is_announced and expires_at = ${day} and member_id = any(${sql.param(memberIds)}::uuid[])
      returning member_id, remaining
    )
    select member_id as "memberId", sum(remaining)::int as points from marked group by member_id having sum(remaining) > 0`
  );
}
