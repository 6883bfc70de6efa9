import { sql, type SQLWrapper } from 'drizzle-orm';
import { ofPerson } from '../members/person';
import { earnedOn } from '../points/standing';

// Where a member stands with the row of `rewards` that is in scope. The list and the redemption both ask here.

/** The reward's limit, if the person has reached it. The ledger is counted, since it outlives an erasure. */
export const reachedLimit = (memberId: SQLWrapper) => sql<number | null>`case when rewards.per_member_limit is null then null
  when rewards.per_member_limit <= (select count(*) from point_txns spent join redemptions on redemptions.id = spent.ref_id::uuid
    where ${ofPerson(sql`spent.member_id`, memberId)} and spent.type = 'redeem' and redemptions.reward_id = rewards.id)
  then rewards.per_member_limit end`;

/** The member's tier points, where the reward asks for a tier. */
export const tierPoints = (memberId: SQLWrapper, today: SQLWrapper | string) => sql<number>`case when rewards.min_tier is null then 0
  else coalesce((select ${earnedOn(today)} from members where members.id = ${memberId}::uuid), 0)::int end`;
