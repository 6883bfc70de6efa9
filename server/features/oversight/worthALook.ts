import { sql } from 'drizzle-orm';
import { MAX_PEOPLE_TO_CHECK } from '../../../domain/api/oversight';
import { allowanceOf, type ClaimRecord } from '../../../domain/claims/allowance';
import { type PersonToCheck, type Sign, WORTH_A_LOOK } from '../../../domain/claims/oversight';
import { sum } from '../../../domain/common/sum';
import { SIGN_WORDS } from '../../../locales/server/signs';
import { isOwn } from '../../platform/access/Caller';
import type { Staff } from '../../platform/access/Staff';
import { audit } from '../../platform/audit/audit';
import type { Context } from '../../platform/context/Context';
import { type Database, rowsOf } from '../../platform/database/Database';
import { accountsOfPerson, isPersonSuspended, ofPerson } from '../members/person';
import { allowanceSince, claimRecordColumns, IS_UNSEEN } from '../receipts/allowance';
import { NET_AMOUNT, receipts } from '../receipts/tables';
import { takePerson } from './person';
import { SIGNS } from './signs';
import { looks } from './tables';

interface Flagged {
  id: string;
  name: string;
  firstIdr: number;
  signs: Pick<Sign, 'kind' | 'count' | 'tenantName'>[];
}

/** The people with a sign, those who claimed last coming first. The least of a person's account ids stands for them. */
function flaggedPeople(ctx: Context, staff: Staff): Promise<(Flagged & ClaimRecord)[]> {
  const { unseenIdr, vouchedIdr, importedIdr } = claimRecordColumns(ctx, sql`people.id`, staff.reachedIn(receipts.mallId));
  return rowsOf(
    ctx.db,
    sql`
    with claims as (
      select member_id, tenant_id, purchase_date, number_key, device_hash, is_spot_check, created_at, ${NET_AMOUNT} as amount_idr,
        coalesce(malls.allowance_first_idr, ${ctx.programme.allowance.firstIdr}) as first_idr,
        ${IS_UNSEEN} as is_unseen, ${IS_UNSEEN} or status = 'in_review' as is_unchecked,
        reject_code = 'already_submitted' or (status <> 'approved' and 'repeat' = any(review_reasons)) as is_duplicate
      from ${receipts} join malls on malls.id = mall_id left join ${looks} using (member_id, mall_id)
      where ${staff.reachedIn(receipts.mallId)} and created_at > ${allowanceSince(ctx).toISOString()} and (created_at <= looked_at) is not true
    ), claimants as (
      select member_id, least(member_id, min(other::text)::uuid) as person, max(last_at) as last_at, max(first_idr) as first_idr
      from (select member_id, max(created_at) as last_at, max(first_idr) as first_idr from claims group by member_id) accounts
      left join (
        select own.member_id, other.member_id as other
        from person_links own join person_links other using (hash) where other.member_id <> own.member_id
      ) links using (member_id)
      group by member_id
    ), recent as (select claims.*, person from claims join claimants using (member_id)),
    flagged as (
      select person, json_agg(json_build_object('kind', kind, 'count', count, 'tenantName', tenants.name) order by kind, tenants.name) as signs
      from (${SIGNS}) signs left join tenants on tenants.id = tenant_id group by person
    ), people as (
      select distinct on (person) m.id, m.name, signs, last_at, first_idr
      from flagged join claimants using (person) join members m on m.id = member_id and m.deletion_requested_at is null
      order by person, last_at desc
    )
    select people.id, name, signs, first_idr as "firstIdr", record.*
    from people, lateral (
      select ${unseenIdr} as "unseenIdr", ${vouchedIdr} as "vouchedIdr", ${importedIdr} as "importedIdr"
      from ${receipts} where ${ofPerson(receipts.memberId, sql`people.id`)}
    ) record
    where not ${isPersonSuspended(sql`people.id`)} order by last_at desc, people.id`
  );
}

function signsOf(ctx: Context, person: Flagged & ClaimRecord): Sign[] {
  const { signs, firstIdr, unseenIdr } = person;
  const figures = { amountIdr: sum(unseenIdr), allowanceIdr: allowanceOf({ ...ctx.programme.allowance, firstIdr }, person) };
  const isNear = figures.amountIdr >= WORTH_A_LOOK.nearAllowance.share * figures.allowanceIdr;
  return signs.flatMap(sign => {
    if (sign.kind !== 'near_allowance') return { ...sign, ...figures };
    return isNear ? { ...sign, ...figures, count: unseenIdr.length } : [];
  });
}

/** A pick at random is the weakest sign. */
const weightOf = ({ signs }: PersonToCheck) => signs.filter(({ kind }) => kind !== 'spot_check').length;

export async function worthALook(ctx: Context, staff: Staff): Promise<PersonToCheck[]> {
  const worded = (sign: Sign) => ({ kind: sign.kind, sentence: SIGN_WORDS[staff.language][sign.kind](sign) });
  return (await flaggedPeople(ctx, staff))
    .map(person => ({ id: person.id, name: person.name, signs: signsOf(ctx, person).map(worded) }))
    .filter(({ id, signs }) => signs.length > 0 && !isOwn(staff, { memberId: id }))
    .sort((a, b) => weightOf(b) - weightOf(a))
    .slice(0, MAX_PEOPLE_TO_CHECK);
}

export async function recordLook(tx: Database, ctx: Context, staff: Staff, id: string): Promise<void> {
  const memberId = await takePerson(tx, staff, id);
  await tx.execute(sql`
    insert into ${looks} (member_id, mall_id, looked_at)
    select distinct member_id, mall_id, ${ctx.now().toISOString()}::timestamptz
    from unnest(${accountsOfPerson(memberId)}) member_id, unnest(${sql.param(staff.mallIds)}::text[]) mall_id
    on conflict (member_id, mall_id) do update set looked_at = excluded.looked_at`);
  await audit(tx, { staffId: staff.id, action: 'member.look', targetId: memberId, mallIds: staff.mallIds, memberId, at: ctx.now() });
}
