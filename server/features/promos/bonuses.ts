import { and, eq, sql, type SQLWrapper } from 'drizzle-orm';
import type { ReviewReason } from '../../../domain/claims/reading';
import type { Category } from '../../../domain/common/category';
import type { TimeZone } from '../../../domain/common/time';
import { type Bonus, bonusesNeedingTime, type Earning, earningAfterRefund, earningOf, type Purchase } from '../../../domain/points/earning';
import type { ClaimTerms } from '../../../domain/programme/limits';
import type { Standing } from '../../../domain/promos/promo';
import type { PayingPromo } from '../../../domain/promos/prospects';
import { covers, type Sale, timeThatFits } from '../../../domain/promos/scope';
import type { Context } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import { statement } from '../../platform/database/statement';
import { ofPerson } from '../members/person';
import { lockOffers } from '../vouchers/offers';
import { type Claimant, paysBetween, withStandings } from './prospects';
import { recordTreat } from './shoppers';
import { issueWon, takeBackUnearned, type WonFrom } from './spendAndGet';
import { BOUND_TENANT_ID, promoAwards, promos, ZONES_OF_MALLS } from './tables';

const value = sql.placeholder;

/** A claim whose person is locked. */
export interface Claim extends Required<Claimant>, Purchase, Pick<Sale, 'purchaseDate' | 'purchaseTime'> {
  tenantId: string;
  mallId: string;
}

type Candidate = Omit<PayingPromo, keyof Standing> & WonFrom & { tenantCategory: Category; zone: TimeZone };

/** Leaves out the promos that are plainly of another tenant or category. `covers` decides on the rest. */
const readCandidates = statement<{ tenantId: string; purchaseDate: string }, Candidate>(
  'promos_for_claim',
  sql`
  select promos.id, title, mall_ids as "mallIds", to_json(starts_at) as "startsAt", to_json(ends_at) as "endsAt",
    tenant_id as "tenantId", promos.category, min_tier as "minTier", earning, scope, audience,
    voucher_template_id as "voucherTemplateId", ${BOUND_TENANT_ID} as "boundTenantId", ${ZONES_OF_MALLS} as zones,
    tenants.category as "tenantCategory", malls.time_zone as zone
  from promos, tenants join malls on malls.id = tenants.mall_id
  where tenants.id = ${value('tenantId')} and malls.id = any(mall_ids) and ${paysBetween(value('purchaseDate'), value('purchaseDate'))}
    and (scope is not null or coalesce(promos.tenant_id = tenants.id, promos.category = tenants.category, true))
  order by promos.created_at, promos.id`
);

/** The promos that `fit` a claim's sale, or null when there are none, which is all that most claims cost. */
async function promosThat(fit: (promo: Candidate, sale: Sale) => unknown, tx: Database, claim: Claim) {
  const { tenantId, mallId, purchaseDate, purchaseTime } = claim;
  const candidates = await readCandidates(tx, { tenantId, purchaseDate });
  const [first] = candidates;
  if (!first) return null;
  const sale = { tenant: { id: tenantId, mallId, category: first.tenantCategory }, zone: first.zone, purchaseDate, purchaseTime };
  const fitting = candidates.filter(promo => fit(promo, sale));
  return fitting.length > 0 ? { sale, fitting } : null;
}

const readEdited = statement<{ memberId: string }, { id: string }>(
  'promos_edited_by',
  sql`select distinct target_id as id from audit_log where ${ofPerson(sql`staff_id`, value('memberId'))} and action like 'promo.%'`
);

/** Why a person must look at a claim's bonuses: it falls under a promo that its member has edited, or one hangs on a time that was not read. */
export async function doubtAboutBonuses(tx: Database, ctx: Context, claim: Claim): Promise<ReviewReason | null> {
  const edited = await readEdited(tx, { memberId: claim.memberId });
  if (edited.length === 0 && claim.purchaseTime !== null) return null;
  const found = await promosThat((promo, sale) => timeThatFits(promo, sale) ?? covers(promo, sale), tx, claim);
  if (!found) return null;
  if (found.fitting.some(promo => edited.some(({ id }) => id === promo.id))) return 'own_promo';
  const occasion = { sale: found.sale, ...(await withStandings(tx, ctx, claim, found.fitting)) };
  return bonusesNeedingTime(claim, occasion).length > 0 ? 'time_unread' : null;
}

const addAwards = statement<{ receiptId: string; memberId: string; bonuses: string }>(
  'promos_award',
  sql`
  with added as (
    insert into promo_awards (receipt_id, member_id, promo_id, title, rule, points, spend_idr, vouchers)
    select ${value('receiptId')}::uuid, ${value('memberId')}::uuid, * from json_to_recordset(${value('bonuses')}::text::json)
      as bonus("promoId" text, title text, rule jsonb, points int, "spendIdr" int, vouchers int)
    returning promo_id, points
  )
  update promos set points_given = points_given + added.points from added where id = added.promo_id and added.points > 0`
);

/** What a claim earns. Its bonuses are taken from their budgets and its vouchers are issued. The caller posts the points. */
export async function awardBonuses(tx: Database, ctx: Context, claim: Claim): Promise<Earning> {
  const found = await promosThat(covers, tx, claim);
  if (!found) return earningOf(claim);
  await lockOffers(tx);
  const earning = earningOf(claim, { sale: found.sale, ...(await withStandings(tx, ctx, claim, found.fitting)) });
  if (earning.bonuses.length === 0) return earning;

  for (const promo of found.fitting) {
    const bonus = earning.bonuses.find(({ promoId }) => promoId === promo.id);
    if (bonus?.vouchers) bonus.vouchers = await issueWon(tx, ctx, claim.memberId, promo, bonus.vouchers);
    if (bonus && promo.audience?.birthMonth) await recordTreat(tx, claim.memberId, claim.purchaseDate);
  }
  await addAwards(tx, { receiptId: claim.id, memberId: claim.memberId, bonuses: JSON.stringify(earning.bonuses) });
  return earning;
}

/**
 * What a claim still earns once this much of it has been refunded, which is all of it for a reversal. What its bonuses lose goes
 * back to their budgets, and vouchers that are no longer earned are taken back. The caller posts the points.
 */
export async function cutBonuses(
  tx: Database,
  ctx: Context,
  claim: Purchase & Pick<ClaimTerms, 'minTotalIdr'> & { id: string; memberId: string },
  refundedIdr: number
): Promise<Earning> {
  const isItsAward = eq(promoAwards.receiptId, claim.id);
  const given = await tx.select().from(promoAwards).where(isItsAward);
  const left = earningAfterRefund(claim, refundedIdr, given);
  if (given.length > 0) await lockOffers(tx);
  for (const [index, { promoId, rule, points, spendIdr, vouchers }] of left.bonuses.entries()) {
    const thisAward = and(isItsAward, eq(promoAwards.promoId, promoId));
    await tx.update(promoAwards).set({ points, spendIdr }).where(thisAward);
    const pointsGiven = sql`${promos.pointsGiven} - ${(given[index]?.points ?? 0) - points}`;
    await tx.update(promos).set({ pointsGiven }).where(eq(promos.id, promoId));
    const voided = rule.kind === 'voucher' ? await takeBackUnearned(tx, ctx, claim.memberId, promoId, rule) : 0;
    if (voided > 0)
      await tx
        .update(promoAwards)
        .set({ vouchers: Math.max(0, vouchers - voided) })
        .where(thisAward);
  }
  return left;
}

/** The bonuses that still stand on a receipt. */
export const bonusesOn = (receiptId: SQLWrapper) => sql<Bonus[]>`(
  select coalesce(json_agg(json_build_object('promoId', award.promo_id, 'title', award.title, 'rule', award.rule, 'points', award.points,
    'spendIdr', award.spend_idr, 'vouchers', award.vouchers) order by award.points desc, award.title), '[]')
  from promo_awards award where award.receipt_id = ${receiptId} and award.spend_idr > 0)`;
