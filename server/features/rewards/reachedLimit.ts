import { sql, type SQLWrapper } from 'drizzle-orm';
import { ofPerson } from '../members/person';

/** The limit of the row of `rewards` that is in scope, if the person has reached it. The ledger is counted, since it outlives an erasure. */
export const reachedLimit = (memberId: SQLWrapper | string) => sql`case when rewards.per_member_limit is null then null
  when rewards.per_member_limit <= (select count(*) from point_txns spent join redemptions on redemptions.id = spent.ref_id::uuid
    where ${ofPerson(sql`spent.member_id`, memberId)} and spent.type = 'redeem' and redemptions.reward_id = rewards.id)
  then rewards.per_member_limit end`;
