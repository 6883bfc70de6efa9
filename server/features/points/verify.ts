import { type SQL, sql } from 'drizzle-orm';
import type { TierThresholds } from '../../../domain/programme/limits';
import type { Context } from '../../platform/context/Context';
import { disagreementsIn } from '../../platform/database/disagreements';
import { MAX_SKEW_MS, tierThresholds } from './tables';
import { tierUnder } from './thresholds';

const checksUnder = (thresholds: TierThresholds[]): SQL[] => [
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
      select member_id, sum(remaining) as remaining, sum(lapsed) as lapsed, sum(qualifying) filter (where qualifies_until is not null) as qualifying
      from point_lots group by member_id
    ) l on l.member_id = m.id
  ) sums, unnest(array[
    case when points_balance <> total then format('Member %s: the balance is %s, but the ledger sums to %s.', id, points_balance, total) end,
    case when remaining <> total then format('Member %s: the lots hold %s, but the ledger sums to %s.', id, remaining, total) end,
    case when lapsed <> expired then format('Member %s: %s lapsed in the lots, but the expire rows take %s.', id, lapsed, expired) end,
    case when points_earned_12m <> qualifying then
      format('Member %s: pointsEarned12m is %s, but the lots count %s.', id, points_earned_12m, qualifying) end,
    case when tier not in ${thresholds.map(tierUnder)} then
      format('Member %s: the tier is %s with %s points earned.', id, tier, points_earned_12m) end
  ]) problem where problem is not null`,

  sql`
  select format('Member %s: row %s (%s) does not follow from the row before it.', member_id, seq, id) as problem from (
    select id, member_id, seq,
      seq = lag(seq, 1, 0) over ledger + 1 and balance_after = lag(balance_after, 1, 0) over ledger + points
        and extract(epoch from lag(created_at, 1, created_at) over ledger - created_at) * 1000 not between 1 and ${MAX_SKEW_MS} as follows
    from point_txns window ledger as (partition by member_id order by seq)
  ) chain where not follows`,

  sql`
  select format('Member %s: row %s (%s) and its lot disagree.', t.member_id, t.seq, t.id) as problem
  from point_txns t
  left join point_lots l on l.txn_id = t.id
  left join point_txns reversal on t.type = 'earn' and reversal.type = 'adjust' and reversal.ref_type = 'receipt'
    and reversal.ref_id = t.ref_id and reversal.ref_part = ''
  where (t.points > 0 or t.ref_part = 'opening') <> (l.txn_id is not null)
    or (l.txn_id is not null and (l.member_id, l.seq, l.mall_id, l.expires_at) is distinct from (t.member_id, t.seq, t.mall_id, t.expires_at))
    or l.remaining + l.lapsed + t.repaid > t.points
    or case when t.type = 'earn' and t.ref_part = '' and reversal.id is null then l.qualifying not between 1 and t.points
      else l.qualifying <> 0 and t.ref_part <> 'opening' end
    or (reversal.id is not null and l.remaining > 0)`,

  sql`
  select format('Member %s: the debt is %s, but the ledger makes it %s.', member_id, coalesce(d.points, 0), coalesce(t.total, 0)) as problem
  from point_debts d
  full join (select debtor_id as member_id, sum(debt_change) as total from point_txns where debt_change <> 0 group by 1) t using (member_id)
  where coalesce(d.points, 0) <> coalesce(t.total, 0)`,

  sql`
  select format('Member %s: credits gave %s toward debt, but %s were taken and %s paid off.', member_id, given, taken, paid) as problem from (
    select member_id, sum(repaid) as given, coalesce(-sum(points) filter (where debt_change < 0), 0) as taken, -sum(least(debt_change, 0)) as paid
    from point_txns where repaid > 0 or debt_change < 0 group by member_id
  ) sums where given <> taken or taken <> paid`,

  sql`
  select format('Member %s: the balance is %s beside a debt of %s.', m.id, m.points_balance, d.points) as problem
  from point_debts d join members m on m.id = d.member_id where d.points > 0 and m.points_balance > 0`,
];

export async function verifyPoints({ db, programme }: Context): Promise<string[]> {
  const recorded = await db.select().from(tierThresholds);
  return disagreementsIn(db, checksUnder([...recorded, programme.limits.tierThresholds]));
}
