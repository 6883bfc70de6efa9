import { sql } from 'drizzle-orm';
import type { Context } from '../../platform/context/Context';
import { disagreementsIn } from '../../platform/database/disagreements';

const DISAGREEMENTS = sql`
  select format('Reward %s: %s were supplied and %s redeemed, but the stock is %s.', id, supplied, coalesce(redeemed, 0), stock) as problem
  from rewards left join (select reward_id, count(*) as redeemed from redemptions group by reward_id) r on reward_id = id
  where stock <> supplied - coalesce(redeemed, 0)
  union all
  select format('Reward %s: %s of its redemptions have no row in the ledger.', reward_id, count(*))
  from redemptions r where not exists (select from point_txns t where t.type = 'redeem' and t.ref_id = r.id::text)
  group by reward_id
  union all
  select format('Draw %s: its %s entries are not numbered from 1 to %s.', id, coalesce(entries, 0), last_serial)
  from draws left join (
    select draw_id, count(*) as entries, min(serial) as lowest, max(serial) as highest from draw_entries group by draw_id
  ) e on draw_id = id
  where (coalesce(entries, 0), coalesce(lowest, 1), coalesce(highest, 0)) <> (last_serial, 1, last_serial)`;

export const verifyRewards = ({ db }: Context) => disagreementsIn(db, [DISAGREEMENTS]);
