import { sql, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../../platform/database/Database';
import { statement } from '../../platform/database/statement';
import { ofPerson } from '../members/person';

const lock = statement('offers_lock', sql`select pg_advisory_xact_lock(hashtextextended('offers', 0))::text`);

/**
 * Makes all who pay or take back a bonus, or edit a promo, a reward or a template, take turns. One lock has no order to get wrong,
 * and is held for milliseconds. It comes after a person's lock, and before any promo's, template's or tenant's row.
 */
export const lockOffers = (tx: Database) => lock(tx, {});

/**
 * What a voucher of `voucher_templates` would be bound to if it were issued now. Whatever shows an offer and whatever issues it ask here.
 * `boundTenantId` applies when the template names no tenant itself.
 */
export function offerColumns(now: SQLWrapper | string, boundTenantId: SQLWrapper = sql`null`) {
  const named = sql`case when voucher_templates.tenant_ids = '{}' then array_remove(array[${boundTenantId}::text], null)
    else voucher_templates.tenant_ids end`;
  const ofOpenTenants = (column: 'id' | 'name') =>
    sql<string[]>`array(select shop.${sql.raw(column)} from tenants shop where shop.id = any(${named}) and shop.archived_at is null
      order by shop.name)`;
  return {
    tenantIds: ofOpenTenants('id'),
    tenantNames: ofOpenTenants('name'),
    /** Its last day has passed, or all its tenants have left. */
    isClosed: sql<boolean>`((voucher_templates.valid_until < ${now}::timestamptz) is true
      or (${named} <> '{}' and ${ofOpenTenants('id')} = '{}'))`,
  };
}

/** How many of a template's vouchers count toward a person's limit. */
export const heldBy = (memberId: SQLWrapper) => sql<number>`(select count(*)::int from vouchers held
  where ${ofPerson(sql`held.member_id`, memberId)} and held.template_id = voucher_templates.id and held.voided_at is null)`;

export const isAtLimit = (memberId: SQLWrapper) => sql<boolean>`${heldBy(memberId)} >= voucher_templates.per_member_limit`;
