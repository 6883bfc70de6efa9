import { type SQL, sql } from 'drizzle-orm';
import { WORTH_A_LOOK } from '../../../domain/claims/oversight';
import { ofPerson } from '../members/person';
import { IS_UNSEEN } from '../receipts/allowance';

// Each query reads `recent`, the claims that count, and gives rows of (person, kind, count, tenant_id).

const { nearAllowance, atOneTenant, consecutiveNumbers, duplicates, withdrawals, corrections, accounts } = WORTH_A_LOOK;

const NEAR_ALLOWANCE = sql`
  select person, 'near_allowance' as kind, count(*) as count, null::text as tenant_id from recent where is_unseen group by person
  having count(*) >= ${nearAllowance.claims} and bool_or(is_near_allowance)`;

// The one sign that looks further back: a single receipt a month shows nothing within that month.
const OFTEN_NEAR_ALLOWANCE = sql`
  select person, 'often_near_allowance', months, null
  from (select person, array_agg(mall_id) as mall_ids from recent where is_unseen and is_near_allowance group by person) lately, lateral (
    select count(distinct date_trunc('month', created_at)) as months from receipts
    where ${ofPerson(sql`member_id`, sql`person`)} and is_near_allowance and ${IS_UNSEEN} and mall_id = any(mall_ids)
  ) ever where months >= ${nearAllowance.months}`;

const ONE_TENANT = sql`
  select person, case when sum(claims) >= ${atOneTenant.inAll} then 'one_tenant' else 'one_tenant_one_day' end,
    case when sum(claims) >= ${atOneTenant.inAll} then sum(claims) else max(claims) end, tenant_id
  from (select person, tenant_id, count(*) as claims from recent where is_unchecked group by person, tenant_id, purchase_date) days
  group by person, tenant_id having sum(claims) >= ${atOneTenant.inAll} or max(claims) >= ${atOneTenant.onOneDay}`;

// A number is a stem and the serial that ends it. Along a run, the serial less its rank stays the same.
const CONSECUTIVE_NUMBERS = sql`
  select person, 'consecutive_numbers', max(length), tenant_id from (
    select person, tenant_id, count(distinct serial) as length from (
      select *, serial - dense_rank() over (partition by person, tenant_id, stem order by serial) as run from (
        select person, tenant_id, regexp_replace(number_key, '[0-9]+(?=[^0-9]*$)', '#') as stem,
          substring(number_key from '([0-9]+)[^0-9]*$')::numeric as serial
        from (
          select person, tenant_id, unnest(array_agg(number_key)) as number_key from recent where is_unchecked
          group by person, tenant_id having count(*) >= ${consecutiveNumbers}
        ) regulars
      ) numbers
    ) ranked group by person, tenant_id, stem, run
  ) runs group by person, tenant_id having max(length) >= ${consecutiveNumbers}`;

const DUPLICATES = sql`
  select person, 'duplicates', sum(duplicates), null from recent where duplicates > 0 group by person having sum(duplicates) >= ${duplicates}`;

const WITHDRAWALS = sql`
  select person, 'withdrawals', count(*), null from recent where is_withdrawn group by person having count(*) >= ${withdrawals}`;

const CORRECTIONS = sql`
  select person, 'corrections', sum(corrections), null from recent where corrections > 0
  group by person having sum(corrections) >= ${corrections}`;

const ONE_MAILBOX = sql`
  select person, 'one_mailbox', count(distinct member_id), null from recent where has_alias
  group by person having count(distinct member_id) >= ${accounts}`;

const ONE_DEVICE = sql`
  select person, 'one_device', max(accounts), null from (
    select person, count(*) over (partition by device_hash) as accounts
    from (select distinct device_hash, member_id, person from recent where device_hash is not null) users
  ) devices group by person having max(accounts) >= ${accounts}`;

const SPOT_CHECK = sql`select person, 'spot_check', count(*), null from recent where is_unseen and is_spot_check group by person`;

export const SIGNS: SQL = sql.join(
  [
    NEAR_ALLOWANCE,
    OFTEN_NEAR_ALLOWANCE,
    ONE_TENANT,
    CONSECUTIVE_NUMBERS,
    DUPLICATES,
    WITHDRAWALS,
    CORRECTIONS,
    ONE_MAILBOX,
    ONE_DEVICE,
    SPOT_CHECK,
  ],
  sql` union all `
);
