import { and, arrayContains, desc, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { Category } from '../../../domain/common/category';
import { pointsToTier } from '../../../domain/points/tiers';
import { isBudgetGone, isLockedOffer } from '../../../domain/promos/promo';
import type { Caller } from '../../platform/access/Caller';
import type { Context } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import { firstOrNotFound } from '../../platform/refusals/Refusal';
import { tenants } from '../malls/tables';
import { members } from '../members/tables';
import { standingOf } from '../points/standing';
import { offerColumns } from '../vouchers/offers';
import { voucherTemplates } from '../vouchers/tables';
import { holdingsOf, offerTo } from './holdings';
import { BOUND_TENANT_ID, promoOpenings, promos } from './tables';
import { forTheirAudience, runningFor, viewerOf, visibleTo } from './visibility';

const matchesInterests = (caller: Caller) =>
  sql`exists (select from ${members} where ${members.id} = ${caller.id} and ${promos.category} = any(${members.interests}))`;

/** Promos as they stand for the caller. A list holds all that a detail does, so the phone can show either offline. */
async function promosFor(ctx: Context, caller: Caller | null, condition: SQL | undefined) {
  const { name, floor, unit, logoKey } = tenants;
  const { tenantNames, isClosed } = offerColumns(ctx.now().toISOString(), BOUND_TENANT_ID);
  const template = { ...getTableColumns(voucherTemplates), tenantNames, isClosed };
  const visible = await ctx.db
    .select({ ...getTableColumns(promos), template, tenant: { name, floor, unit, logoKey } })
    .from(promos)
    .leftJoin(voucherTemplates, eq(voucherTemplates.id, promos.voucherTemplateId))
    .leftJoin(tenants, eq(tenants.id, promos.tenantId))
    .where(condition)
    .orderBy(...(caller ? [desc(matchesInterests(caller))] : []), desc(promos.featured), promos.endsAt, promos.id);

  const rows = await forTheirAudience(ctx.db, ctx, caller?.id, visible);
  const templateIds = rows.flatMap(row => row.voucherTemplateId ?? []);
  const holdings = caller ? await holdingsOf(ctx.db, caller.id, templateIds) : [];
  const earned = caller && rows.some(row => row.minTier) ? (await standingOf(ctx.db, ctx, caller.id)).pointsEarned12m : 0;
  return rows.map(({ template, ...promo }) => {
    const pointsNeeded = pointsToTier(promo.minTier ?? 'silver', earned, ctx.programme.limits.tierThresholds);
    const isLocked = pointsNeeded > 0;
    return {
      ...promo,
      body: isLockedOffer({ ...promo, isLocked }) ? '' : promo.body,
      offer: template && offerTo(ctx, caller?.id, promo, template, holdings),
      pointsNeeded: caller ? pointsNeeded : 0,
      isLocked,
      isBudgetGone: isBudgetGone(promo),
    };
  });
}

export function listPromos(ctx: Context, caller: Caller | null, filter: { mallId?: string; category?: Category; memberOnly?: boolean }) {
  const { mallId, category, memberOnly } = filter;
  const inMall = mallId === undefined ? undefined : arrayContains(promos.mallIds, [mallId]);
  const forAudience = memberOnly === undefined ? undefined : eq(promos.memberOnly, memberOnly);
  const isRunning = runningFor(viewerOf(caller), ctx.now());
  return promosFor(ctx, caller, and(isRunning, inMall, forAudience, category && eq(promos.category, category)));
}

export const getPromo = async (ctx: Context, caller: Caller | null, id: string) =>
  firstOrNotFound(await promosFor(ctx, caller, and(eq(promos.id, id), visibleTo(viewerOf(caller), ctx.now()))));

export async function requireVisiblePromo(db: Database, ctx: Context, memberId: string, id: string) {
  const visible = await db
    .select({ ...getTableColumns(promos), boundTenantId: BOUND_TENANT_ID })
    .from(promos)
    .where(and(eq(promos.id, id), visibleTo('member', ctx.now())));
  return firstOrNotFound(await forTheirAudience(db, ctx, memberId, visible));
}

export async function markOpened(ctx: Context, memberId: string, promoId: string): Promise<void> {
  await requireVisiblePromo(ctx.db, ctx, memberId, promoId);
  await ctx.db.insert(promoOpenings).values({ promoId, memberId, openedAt: ctx.now() }).onConflictDoNothing();
}
