import { type SQL, sql } from 'drizzle-orm';
import { TIER_THRESHOLDS, TIERS } from '../../../domain/points/points';
import type { Context } from '../../platform/context/Context';
import { rowsOf } from '../../platform/database/Database';

const MAX_PER_CHECK = 100;

const tierByEarnings = sql`case ${sql.join(
  [...TIERS].reverse().map(tier => sql`when points_earned_12m >= ${TIER_THRESHOLDS[tier]} then ${tier}`),
  sql` `
)} end`;

/** Each query gives one sentence for each disagreement. Being one statement, it is sound while the server runs. */
const CHECKS: SQL[] = [
  sql`
  select problem from (
    select m.id, m.points_balance, m.points_earned_12m, m.tier,
      coalesce(t.total, 0) as total, coalesce(t.expired, 0) as expired,
      coalesce(l.remaining, 0) as remaining, coalesce(l.lapsed, 0) as lapsed, coalesce(l.qualifying, 0) as qualifying
    from members m
    left join (
      select member_id, sum(points) as total, -sum(points) filter (where type = 'expire') as expired from point_txns group by member_id
    ) t on t.member_id = m.id
    left join (
      select member_id, sum(remaining) as remaining, sum(lapsed) as lapsed, sum(qualifying) filter (where is_open) as qualifying
      from point_lots group by member_id
    ) l on l.member_id = m.id
  ) sums, unnest(array[
    case when points_balance <> total then format('Member %s: the balance is %s, but the ledger sums to %s.', id, points_balance, total) end,
    case when remaining <> total then format('Member %s: the lots hold %s, but the ledger sums to %s.', id, remaining, total) end,
    case when lapsed <> expired then format('Member %s: %s lapsed in the lots, but the expire rows take %s.', id, lapsed, expired) end,
    case when points_earned_12m <> qualifying then
      format('Member %s: pointsEarned12m is %s, but the lots count %s.', id, points_earned_12m, qualifying) end,
    case when tier <> ${tierByEarnings} then format('Member %s: the tier is %s with %s points earned.', id, tier, points_earned_12m) end
  ]) problem where problem is not null`,

  sql`
  select format('Member %s: row %s (%s) does not follow from the row before it.', member_id, seq, id) as problem from (
    select id, member_id, seq,
      seq = lag(seq, 1, 0) over ledger + 1 and balance_after = lag(balance_after, 1, 0) over ledger + points
        and created_at >= lag(created_at, 1, created_at) over ledger as follows
    from point_txns window ledger as (partition by member_id order by seq)
  ) chain where not follows`,

  sql`
  select format('Member %s: row %s (%s) and its lot disagree.', t.member_id, t.seq, t.id) as problem
  from point_txns t
  left join point_lots l on l.txn_id = t.id
  left join point_txns reversal on t.type = 'earn' and reversal.type = 'adjust' and reversal.ref_type = 'receipt' and reversal.ref_id = t.ref_id
  where (t.points > 0) <> (l.txn_id is not null)
    or (l.txn_id is not null and (l.member_id, l.seq, l.expires_at) is distinct from (t.member_id, t.seq, t.expires_at))
    or l.remaining + l.lapsed > t.points
    or l.qualifying <> case when t.type = 'earn' and reversal.id is null then t.points else 0 end
    or (reversal.id is not null and (l.remaining > 0 or reversal.shortfall - reversal.points <> t.points - l.lapsed))`,

  sql`
  select format('Receipt %s: it is %s for %s points, but the ledger has %s earned and %s reversal.', r.id,
    case when r.reversed_at is null then r.status else 'reversed' end, r.points, coalesce(earn.points, 0),
    case when reversal.id is null then 'no' else 'a' end) as problem
  from receipts r
  left join point_txns earn on earn.ref_type = 'receipt' and earn.ref_id = r.id::text and earn.type = 'earn'
  left join point_txns reversal on reversal.ref_type = 'receipt' and reversal.ref_id = r.id::text and reversal.type = 'adjust'
  where (r.status in ('auto_approved', 'approved') or r.reversed_at is not null) <> (earn.id is not null)
    or (r.reversed_at is not null) <> (reversal.id is not null)
    or (earn.points, earn.member_id) <> (r.points, r.member_id)`,
];

export async function verifyPoints(ctx: Context): Promise<string[]> {
  const problems: string[] = [];
  for (const check of CHECKS) {
    const rows = await rowsOf<{ problem: string; found: number }>(
      ctx.db,
      sql`select problem, count(*) over ()::int as found from (${check}) problems limit ${MAX_PER_CHECK}`
    );
    problems.push(...rows.map(row => row.problem));
    const unlisted = (rows[0]?.found ?? 0) - rows.length;
    if (unlisted > 0) problems.push(`There are ${unlisted} more of this kind.`);
  }
  return problems;
}
