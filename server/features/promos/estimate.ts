import { setImmediate as nextTurn } from 'node:timers/promises';
import { and, isNull, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { addDays, instantAt } from '../../../domain/common/time';
import type { Purchase } from '../../../domain/points/earning';
import { gainsFrom } from '../../../domain/promos/audience';
import type { EstimateInput } from '../../../domain/promos/promo';
import { Replay } from '../../../domain/promos/Replay';
import { type Estimate, REPLAYED_DAYS } from '../../../domain/promos/results';
import { includesTenant } from '../../../domain/promos/scope';
import { type EarningRule, limitingParts } from '../../../domain/promos/terms';
import type { Staff } from '../../platform/access/Staff';
import { type Context, todayOf } from '../../platform/context/Context';
import { rowsOf, single } from '../../platform/database/Database';
import { everyTenantOf, requireMall } from '../malls/queries';
import { followsAnyOf } from '../members/audience';
import { members } from '../members/tables';
import type { VoucherTemplateRow } from '../vouchers/tables';
import { findTemplate } from '../vouchers/templates';
import { factsOfMember, type ShopperFacts, shopperFrom, shoppersWhere } from './shoppers';

/** Past this many rows a share of the members stands for all, which keeps the time level and the error to a few in a hundred. */
export const SAMPLE = { rows: 10_000 };
const ROWS_PER_TURN = 2_000;

const shareOf = (rows: number) => Math.min(1, SAMPLE.rows / rows);

/** Ids are random, so the lowest are a fair sample, and each member's claims are all in it or all out. */
function inSample(memberId: SQLWrapper, share: number): SQL {
  const firstDigits = Math.floor(share * 2 ** 32).toString(16);
  return share < 1 ? sql`${memberId} < ${firstDigits.padStart(8, '0').padEnd(32, '0')}::uuid` : sql`true`;
}

async function audienceOf(ctx: Context, { mallIds, minTier = null, audience = null }: EstimateInput) {
  const isReached = and(followsAnyOf(mallIds), isNull(members.deletionRequestedAt));
  const reached = await ctx.db.$count(members, isReached);
  if (!minTier && !limitingParts(audience)) return { size: reached, share: 1 };
  const share = shareOf(reached);
  const sample = await shoppersWhere(ctx, and(isReached, inSample(members.id, share)), audience ?? {});
  const today = todayOf(ctx);
  const fitting = sample.filter(({ shopper }) => gainsFrom({ minTier, audience }, shopper, today)).length;
  return { size: sample.length > 0 ? Math.round((fitting * reached) / sample.length) : 0, share };
}

async function placesOf({ db }: Context, promo: EstimateInput) {
  const malls = await Promise.all(promo.mallIds.map(id => requireMall(db, id)));
  const byMall = await Promise.all(
    malls.map(async ({ id, timeZone: zone }) => (await everyTenantOf(db, id)).map(tenant => ({ tenant, zone })))
  );
  return new Map(byMall.flat().flatMap(place => (includesTenant(promo, place.tenant) ? [[place.tenant.id, place] as const] : [])));
}

interface PastClaim extends Purchase {
  memberId: string;
  tenantId: string;
  purchaseDate: string;
  purchaseTime: string | null;
  facts: ShopperFacts;
}

/** Receipts come after this feature, so their table is named in SQL. */
async function replayed(ctx: Context, promo: EstimateInput & { earning: EarningRule }, template: VoucherTemplateRow | null) {
  const today = todayOf(ctx);
  const from = addDays(today, 1 - REPLAYED_DAYS);
  const startsAt = instantAt(addDays(from, -1), '00:00', ctx.programme.timeZone).toISOString();
  const places = await placesOf(ctx, promo);
  const isReplayed = sql`r.tenant_id = any(${sql.param([...places.keys()])}::text[]) and r.status in ('auto_approved', 'approved')
    and r.purchase_date >= ${from}::date and r.created_at >= ${startsAt}::timestamptz`;
  const { total } = single(await rowsOf<{ total: number }>(ctx.db, sql`select count(*)::int as total from receipts r where ${isReplayed}`));
  const share = shareOf(total);

  const facts = factsOfMember({ today, claim: { id: sql`r.id`, createdAt: sql`r.created_at` }, only: promo.audience ?? {} });
  const claims = await rowsOf<PastClaim>(
    ctx.db,
    sql`
    select r.member_id as "memberId", r.tenant_id as "tenantId", r.purchase_date::text as "purchaseDate", r.purchase_time as "purchaseTime",
      r.amount_idr - r.refunded_idr as "amountIdr", r.rupiah_per_point as "rupiahPerPoint", ${facts} as facts
    from receipts r join members on members.id = r.member_id
    where ${isReplayed} and ${inSample(sql`r.member_id`, share)} order by r.created_at`
  );
  const period = { startsAt, endsAt: instantAt(addDays(today, 2), '00:00', ctx.programme.timeZone).toISOString() };
  const replay = new Replay({ ...promo, ...period, zones: [ctx.programme.timeZone] }, template, share < 1 ? claims.length / total : 1);
  for (const [index, claim] of claims.entries()) {
    const place = places.get(claim.tenantId);
    if (place) replay.add(claim.memberId, claim, { ...place, ...claim }, shopperFrom(ctx, claim.facts));
    if (index % ROWS_PER_TURN === 0) await nextTurn();
  }
  return { given: replay.given, share };
}

export async function estimatePromo(ctx: Context, staff: Staff, promo: EstimateInput): Promise<Estimate> {
  const { earning, voucherTemplateId } = promo;
  const template = voucherTemplateId ? staff.require(await findTemplate(ctx.db, voucherTemplateId)) : null;
  const [audience, past] = await Promise.all([audienceOf(ctx, promo), earning && replayed(ctx, { ...promo, earning }, template)]);
  const collected = template ? Math.min(audience.size, template.totalLimit - template.issued) : 0;
  const given = past?.given ?? { members: collected, receipts: 0, receiptsIdr: 0, points: 0, vouchers: collected };
  const costIdr = given.points * ctx.programme.pointValueIdr + given.vouchers * (template?.valueIdr ?? 0);
  return { audienceSize: audience.size, payout: { ...given, costIdr }, isSampled: Math.min(audience.share, past?.share ?? 1) < 1 };
}
