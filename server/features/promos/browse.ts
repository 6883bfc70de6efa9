import { and, arrayContains, desc, eq, inArray, type SQL, sql } from 'drizzle-orm';
import type { Category } from '../../../domain/common/category';
import { pointsToTier } from '../../../domain/points/tiers';
import type { Caller } from '../../platform/access/Caller';
import type { Context } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import { firstOrNotFound } from '../../platform/refusals/Refusal';
import { tenants } from '../malls/tables';
import { ofPerson } from '../members/person';
import { members } from '../members/tables';
import { standingOf } from '../points/standing';
import { vouchers, voucherTemplates } from '../vouchers/tables';
import { promoOpenings, promos } from './tables';
import { runningFor, viewerOf, visibleTo } from './visibility';

async function holdingsOf(db: Database, caller: Caller | null, templateIds: string[]) {
  if (!caller || templateIds.length === 0) return [];
  const inTheirWallet = eq(vouchers.memberId, caller.id);
  return db
    .select({
      templateId: vouchers.templateId,
      collected: sql<number>`count(*)::int`,
      voucherId: sql<
        string | null
      >`(array_agg(${vouchers.id}::text order by ${vouchers.issuedAt} desc) filter (where ${inTheirWallet}))[1]`,
    })
    .from(vouchers)
    .where(and(ofPerson(vouchers.memberId, caller.id), inArray(vouchers.templateId, templateIds)))
    .groupBy(vouchers.templateId);
}

const matchesInterests = (caller: Caller) =>
  sql`exists (select from ${members} where ${members.id} = ${caller.id} and ${promos.category} = any(${members.interests}))`;

/** Promos as they stand for the caller. A list holds all that a detail does, so the phone can show either offline. */
async function promosFor(ctx: Context, caller: Caller | null, condition: SQL | undefined) {
  const { name, floor, unit, logoKey } = tenants;
  const rows = await ctx.db
    .select({ promo: promos, template: voucherTemplates, tenant: { name, floor, unit, logoKey } })
    .from(promos)
    .leftJoin(voucherTemplates, eq(voucherTemplates.id, promos.voucherTemplateId))
    .leftJoin(tenants, eq(tenants.id, promos.tenantId))
    .where(condition)
    .orderBy(...(caller ? [desc(matchesInterests(caller))] : []), desc(promos.featured), promos.endsAt, promos.id);

  const templateIds = rows.flatMap(row => row.template?.id ?? []);
  const holdings = new Map((await holdingsOf(ctx.db, caller, templateIds)).map(holding => [holding.templateId, holding]));
  const standing = caller && rows.some(row => row.promo.minTier) ? await standingOf(ctx.db, ctx, caller.id) : null;
  return rows.map(({ promo, template, tenant }) => ({
    ...promo,
    tenant,
    offer: template && {
      ...template,
      remaining: template.totalLimit - template.issued,
      ...(holdings.get(template.id) ?? { collected: 0, voucherId: null }),
    },
    pointsNeeded:
      standing && promo.minTier ? pointsToTier(promo.minTier, standing.pointsEarned12m, ctx.programme.limits.tierThresholds) : 0,
  }));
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

export const requireVisiblePromo = async (db: Database, id: string, now: Date) =>
  firstOrNotFound(
    await db
      .select()
      .from(promos)
      .where(and(eq(promos.id, id), visibleTo('member', now)))
  );

export async function markOpened(ctx: Context, memberId: string, promoId: string): Promise<void> {
  await requireVisiblePromo(ctx.db, promoId, ctx.now());
  await ctx.db.insert(promoOpenings).values({ promoId, memberId, openedAt: ctx.now() }).onConflictDoNothing();
}
