import { sql } from 'drizzle-orm';
import type { Context } from '../../platform/context/Context';
import { disagreementsIn } from '../../platform/database/disagreements';

const AGAINST_THE_LEDGER = sql`
  select format('Receipt %s: it is %s for %s points, but the ledger has %s earned and %s reversal.', r.id,
    case when r.reversed_at is null then r.status else 'reversed' end, r.points - r.refunded_points, coalesce(l.earned, 0),
    case when l.reversals > 0 then format('a %s-point', l.charged) else 'no' end) as problem
  from receipts r
  left join (
    select t.ref_id, t.member_id, coalesce(sum(t.points) filter (where t.type = 'earn'), 0) as earned,
      count(*) filter (where t.type = 'adjust') as reversals, bool_or(t.type = 'adjust' and t.ref_part = '') as is_reversed,
      coalesce(sum(t.shortfall - t.points) filter (where t.type = 'adjust'), 0) as charged,
      coalesce(max(substring(t.ref_part from '^refund:(.*)')::int), 0) as refunded_idr, sum(t.repaid) as repaid,
      coalesce(sum(lot.lapsed), 0) as lapsed, coalesce(sum(lot.qualifying), 0) as qualifying
    from point_txns t left join point_lots lot on lot.txn_id = t.id where t.ref_type = 'receipt' group by 1, 2
  ) l on l.ref_id = r.id::text,
  lateral (select case when r.reversed_at is null then r.refunded_points else r.points end as lost) since
  where (r.status in ('auto_approved', 'approved') or r.reversed_at is not null) <> (l.ref_id is not null)
    or (l.earned, l.member_id, l.is_reversed) <> (r.points, r.member_id, r.reversed_at is not null)
    or (l.refunded_idr, l.repaid) <> (r.refunded_idr, r.repaid)
    or l.charged not between lost - l.lapsed and least(lost, r.points - l.lapsed)
    or l.qualifying > r.points - lost`;

const WITH_ITS_BONUSES = sql`
  select format('Receipt %s: it earns %s points, but its base points and bonuses add up to %s.', r.id, earned, base + a.points) as problem
  from receipts r join (select receipt_id, sum(points) as points from promo_awards group by receipt_id) a on a.receipt_id = r.id,
  lateral (select r.points - r.refunded_points as earned, (r.amount_idr - r.refunded_idr) / r.rupiah_per_point as base) standing
  where case when r.reversed_at is null then earned <> base + a.points else a.points <> 0 end`;

// The minute allows for the clocks of two nodes.
const CHANGED_TOO_LATE = sql`
  select format('Receipt %s: its member %s it, but not before it was decided.', id, case when is_withdrawn then 'withdrew' else 'corrected' end) as problem
  from receipts, lateral (select reject_code = 'withdrawn' as is_withdrawn) claim
  where (earlier_versions -> -1 ->> 'replacedAt')::timestamptz > decided_at + interval '1 minute'
    or (is_withdrawn and (status <> 'rejected' or decided_by is not null or points > 0))`;

export const verifyReceipts = ({ db }: Context) => disagreementsIn(db, [AGAINST_THE_LEDGER, WITH_ITS_BONUSES, CHANGED_TOO_LATE]);
