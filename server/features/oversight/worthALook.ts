import { sql } from 'drizzle-orm';
import { MAX_PEOPLE_TO_CHECK } from '../../../domain/api/oversight';
import type { PersonToCheck, Sign } from '../../../domain/claims/oversight';
import { sum } from '../../../domain/common/sum';
import { SIGN_WORDS } from '../../../locales/server/signs';
import { isOwn } from '../../platform/access/Caller';
import type { Staff } from '../../platform/access/Staff';
import { audit } from '../../platform/audit/audit';
import type { Context } from '../../platform/context/Context';
import { type Database, rowsOf } from '../../platform/database/Database';
import { accountsOfPerson, isPersonSuspended } from '../members/person';
import { allowanceSince, IS_UNSEEN } from '../receipts/allowance';
import { IS_WITHDRAWN, NET_AMOUNT, receipts } from '../receipts/tables';
import { takePerson } from './person';
import { SIGNS } from './signs';
import { looks } from './tables';

/** Kept for people who were picked at random, who would otherwise never reach a full list. */
const PLACES_FOR_PICKS = 20;
/** Many honest people show these. Any other sign counts as 1. */
const WEIGHTS: Partial<Record<Sign['kind'], number>> = { near_allowance: 0.5, corrections: 0.5, spot_check: 0 };

interface Flagged {
  id: string;
  name: string;
  signs: Omit<Sign, 'amountIdr'>[];
  /** Of their recent unseen claims. */
  amountIdr: number;
}

/** The people with a sign, those who claimed last coming first. The least of a person's account ids stands for them. */
function flaggedPeople(ctx: Context, staff: Staff): Promise<Flagged[]> {
  return rowsOf(
    ctx.db,
    sql`
    with aliases as (
      select own.member_id, min(other.member_id::text)::uuid as least_other
      from person_links own join person_links other using (hash) where other.member_id <> own.member_id group by own.member_id
    ), recent as (
      select least(member_id, least_other) as person, least_other is not null as has_alias, member_id, mall_id, tenant_id, purchase_date,
        number_key, device_hash, is_spot_check, is_near_allowance, created_at, ${NET_AMOUNT} as amount_idr,
        ${IS_UNSEEN} as is_unseen, ${IS_UNSEEN} or status = 'in_review' as is_unchecked,
        ${IS_WITHDRAWN} as is_withdrawn, jsonb_array_length(earlier_versions) as corrections,
        duplicate_tries + ((reject_code = 'already_submitted'
          or (status <> 'approved' and first_submitted_at is null and 'repeat' = any(review_reasons))) is true)::int as duplicates
      from ${receipts} left join aliases using (member_id) left join ${looks} using (member_id, mall_id)
      where ${staff.reachedIn(receipts.mallId)} and created_at > ${allowanceSince(ctx).toISOString()} and (created_at <= looked_at) is not true
    ), flagged as (
      select person, json_agg(json_build_object('kind', kind, 'count', count, 'tenantName', tenants.name) order by kind, tenants.name) as signs
      from (${SIGNS}) signs left join tenants on tenants.id = tenant_id group by person
    ), people as (
      select person, max(recent.created_at) as last_at, sum(amount_idr) filter (where is_unseen) as amount_idr,
        (array_agg(member_id order by recent.created_at desc) filter (where m.deletion_requested_at is null))[1] as member_id
      from recent join members m on m.id = member_id where person in (select person from flagged) group by person
    )
    select m.id, m.name, signs, amount_idr::float8 as "amountIdr" from people join flagged using (person) join members m on m.id = member_id
    where not ${isPersonSuspended(sql`m.id`)} order by last_at desc, m.id`
  );
}

const weightOf = ({ signs }: Flagged) => sum(signs.map(({ kind }) => WEIGHTS[kind] ?? 1));

export async function worthALook(ctx: Context, staff: Staff): Promise<PersonToCheck[]> {
  const people = (await flaggedPeople(ctx, staff)).filter(({ id }) => !isOwn(staff, { memberId: id }));
  const patterns = people.filter(person => weightOf(person) > 0).sort((a, b) => weightOf(b) - weightOf(a));
  const picks = people.filter(person => weightOf(person) === 0);
  const listed = [...patterns.slice(0, MAX_PEOPLE_TO_CHECK - Math.min(PLACES_FOR_PICKS, picks.length)), ...picks];
  return listed.slice(0, MAX_PEOPLE_TO_CHECK).map(({ signs, amountIdr, ...person }) => ({
    ...person,
    signs: signs.map(sign => ({ kind: sign.kind, sentence: SIGN_WORDS[staff.language][sign.kind]({ ...sign, amountIdr }) })),
  }));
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
