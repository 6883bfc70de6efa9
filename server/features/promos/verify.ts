import { sql } from 'drizzle-orm';
import type { Context } from '../../platform/context/Context';
import { disagreementsIn } from '../../platform/database/disagreements';

// The database itself keeps `points_given` within the budget.
const BUDGETS = sql`
  select format('Promo %s counts %s points given, but its bonuses add up to %s.', p.id, p.points_given, coalesce(a.points, 0)) as problem
  from promos p left join (select promo_id, sum(points) as points from promo_awards group by promo_id) a on a.promo_id = p.id
  where p.points_given <> coalesce(a.points, 0)`;

// By the loosest cap that any of them was given under, and for each account, since two accounts can become one person later.
const CAPS = sql`
  select format('Member %s has %s bonus points from promo %s, whose cap is %s.', member_id, points, promo_id, cap) as problem from (
    select member_id, promo_id, sum(points) as points, max((rule ->> 'maxPointsPerMember')::int) as cap from promo_awards
    group by member_id, promo_id having bool_and(rule ->> 'maxPointsPerMember' is not null)
  ) sums where points > cap`;

const AGAINST_THE_LEDGER = sql`
  select format('Receipt %s: promo %s counts a bonus of %s, but the ledger posted %s.', receipt_id, promo_id,
    coalesce(a.points, 0), coalesce(t.points, 0)) as problem
  from promo_awards a
  full join (
    select ref_id::uuid as receipt_id, substring(ref_part from '^bonus:(.*)') as promo_id, member_id, points
    from point_txns where ref_type = 'receipt' and ref_part like 'bonus:%'
  ) t using (receipt_id, promo_id, member_id)
  where a.points is null or a.points > coalesce(t.points, 0)`;

export const verifyBonuses = ({ db }: Context) => disagreementsIn(db, [BUDGETS, CAPS, AGAINST_THE_LEDGER]);
