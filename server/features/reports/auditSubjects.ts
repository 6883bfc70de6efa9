import { ilike, or, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { duplicateKey } from '../../../domain/claims/claim';
import { auditLog } from '../../platform/audit/tables';
import { containing } from '../../platform/database/containing';
import { type Database, rowsOf } from '../../platform/database/Database';
import { events } from '../events/tables';
import { malls, tenants } from '../malls/tables';
import { promos } from '../promos/tables';
import { rewards } from '../rewards/tables';
import { voucherTemplates } from '../vouchers/tables';

const { action, targetId, details } = auditLog;
const KIND = sql`split_part(${action}, '.', 1)`;

/** The column that names an action's target, by the action's first word. These tables are small enough to search. */
const NAMED_BY: Record<string, PgColumn> = {
  mall: malls.name,
  tenant: tenants.name,
  till: tenants.name,
  promo: promos.title,
  reward: rewards.title,
  event: events.title,
  voucher_template: voucherTemplates.title,
};

const nameOfTarget = ([kind, name]: [string, PgColumn]) =>
  sql`when ${kind} then (select ${name} from ${name.table} where id = ${targetId})`;

/** What an entry's record is called today. */
export const SUBJECT: SQL<string | null> = sql`case ${KIND}
  when 'receipt' then (
    select concat_ws(' · ', (select name from tenants where id = tenant_id), receipt_no) from receipts where id = ${targetId}::uuid)
  when 'voucher' then (select title from vouchers where id = ${targetId}::uuid)
  ${sql.join(Object.entries(NAMED_BY).map(nameOfTarget), sql` `)} end`;

const TENANT_ID = sql`case ${KIND}
  when 'receipt' then (select tenant_id from receipts where id = ${targetId}::uuid) else ${details} ->> 'tenantId' end`;

/** Nothing for an empty list, which leaves the other conditions to their indexes. */
const isAnyOf = (id: SQLWrapper, ids: string[]) => (ids.length > 0 ? sql`${id} = any(${sql.param(ids)}::text[])` : undefined);

/** The entries whose record or tenant has this word in its name, or whose receipt has it as its number. */
export async function isAbout(db: Database, word: string): Promise<SQL | undefined> {
  const named = (name: PgColumn) => sql`select id from ${name.table} where ${ilike(name, containing(word))}`;
  const numbered = sql`select id::text from receipts where number_key = ${duplicateKey(word)}`;
  const idsOf = async (query: SQL) => (await rowsOf<{ id: string }>(db, query)).map(({ id }) => id);
  const recordIds = await idsOf(sql.join([...Object.values(NAMED_BY).map(named), numbered], sql` union `));
  const tenantIds = await idsOf(named(tenants.name));
  return or(isAnyOf(targetId, recordIds), isAnyOf(TENANT_ID, tenantIds));
}
