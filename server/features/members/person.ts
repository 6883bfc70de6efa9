import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../../platform/database/Database';
import { statement } from '../../platform/database/statement';
import { firstOrNotFound, refusal, signInRequired } from '../../platform/refusals/Refusal';

// A person is a mailbox or a phone number. Their accounts are separate sign-ins, and share every limit that is set per member.

/** The ids of this account and of each that shares a mailbox or a phone number with it, now or earlier. An id may repeat. */
export const accountsOfPerson = (memberId: SQLWrapper | string): SQL<string[]> => sql`(${memberId}::uuid || array(
  select other.member_id from person_links own join person_links other using (hash)
  where own.member_id = ${memberId}::uuid and other.member_id <> own.member_id))`;

/** A condition on a column of member ids. */
export const ofPerson = (column: SQLWrapper, memberId: SQLWrapper | string): SQL => sql`${column} = any(${accountsOfPerson(memberId)})`;

export const isPersonSuspended = (memberId: SQLWrapper | string): SQL<boolean> =>
  sql`exists (select from suspensions stopped where ${ofPerson(sql`stopped.member_id`, memberId)})`;

const suspended = () => refusal(403, 'suspended');

// The member's row comes first, as everywhere, and then their links in one order. No other account's row is taken.
const lock = statement<{ memberId: string }, { isDeleted: boolean; isSuspended: boolean }>(
  'person_lock',
  sql`
  with member as (select id, deletion_requested_at from members where id = ${sql.placeholder('memberId')}::uuid for no key update)
  select deletion_requested_at is not null as "isDeleted", ${isPersonSuspended(sql.placeholder('memberId'))} as "isSuspended",
    pg_advisory_xact_lock(hashtextextended(hash, 0))::text
  from member left join person_links on member_id = id order by hash`
);

/** `lockMember`, and the person's other accounts wait too, so that a shared limit can be counted and then used. */
export const lockPerson = async (tx: Database, memberId: string) => firstOrNotFound(await lock(tx, { memberId }));

/** The same for what members do themselves: a deleted account and a suspended person are refused. */
export async function lockActivePerson(tx: Database, memberId: string): Promise<void> {
  const { isDeleted, isSuspended } = await lockPerson(tx, memberId);
  if (isDeleted) throw signInRequired();
  if (isSuspended) throw suspended();
}
