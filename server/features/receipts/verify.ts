import { sql } from 'drizzle-orm';
import type { Context } from '../../platform/context/Context';
import { disagreementsIn } from '../../platform/database/disagreements';

const AGAINST_THE_LEDGER = sql`
  select format('Receipt %s: it is %s for %s points, but the ledger has %s earned and %s reversal.', r.id,
    case when r.reversed_at is null then r.status else 'reversed' end, r.points, coalesce(earn.points, 0),
    case when reversal.id is null then 'no' else 'a' end) as problem
  from receipts r
  left join point_txns earn on earn.ref_type = 'receipt' and earn.ref_id = r.id::text and earn.type = 'earn'
  left join point_txns reversal on reversal.ref_type = 'receipt' and reversal.ref_id = r.id::text and reversal.type = 'adjust'
  where (r.status in ('auto_approved', 'approved') or r.reversed_at is not null) <> (earn.id is not null)
    or (r.reversed_at is not null) <> (reversal.id is not null)
    or (earn.points, earn.member_id) <> (r.points, r.member_id)`;

export const verifyReceipts = ({ db }: Context) => disagreementsIn(db, [AGAINST_THE_LEDGER]);
