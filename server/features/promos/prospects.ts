import { and, arrayContains, eq, getTableColumns, gte, isNotNull, lte, sql } from 'drizzle-orm';
import { addDays } from '../../../domain/common/time';
import { type FactsWhenClaimed, gainsFrom } from '../../../domain/promos/audience';
import type { Standing } from '../../../domain/promos/promo';
import type { Prospects } from '../../../domain/promos/prospects';
import { daysOf } from '../../../domain/promos/scope';
import { type Context, todayOf } from '../../platform/context/Context';
import { type Database, single } from '../../platform/database/Database';
import { listValue, statement } from '../../platform/database/statement';
import { ofPerson } from '../members/person';
import { heldBy, offerColumns } from '../vouchers/offers';
import { factsOfMember, type ShopperFacts, shopperFrom } from './shoppers';
import { BOUND_TENANT_ID, promos, ZONES_OF_MALLS } from './tables';

const value = sql.placeholder;

/** A member now, or as one of their claims met them. */
export interface Claimant {
  memberId: string;
  id?: string;
  createdAt?: Date;
  factsWhenClaimed?: FactsWhenClaimed | null;
}

const memberId = value('memberId');
const claim = { id: sql`${value('claimId')}::uuid`, createdAt: sql`${value('claimedAt')}::timestamptz` };
const NO_CLAIM = '00000000-0000-0000-0000-000000000000';

const PROMO_IDS = listValue('promoIds', 'text');

const readStandings = statement<
  { memberId: string; promoIds: string[]; today: string; now: Date; claimId: string; claimedAt: Date },
  { facts: ShopperFacts; standings: Record<string, Standing> }
>(
  'promos_standings',
  sql`
  select ${factsOfMember({ today: value('today'), claim })} as facts, (
    select coalesce(json_object_agg(promos.id, json_build_object(
      'pointsLeft', least((earning ->> 'budgetPoints')::int - points_given, (earning ->> 'maxPointsPerMember')::int - own.points),
      'spentIdr', case when earning ->> 'kind' = 'voucher' then own.spend_idr else 0 end,
      'vouchersWon', coalesce(template.won, 0), 'vouchersLeft', coalesce(template.places, 0))), '{}')
    from promos
    cross join lateral (
      select coalesce(sum(points), 0) as points, coalesce(sum(spend_idr), 0) as spend_idr from promo_awards award
      where ${ofPerson(sql`award.member_id`, memberId)} and award.promo_id = promos.id
    ) own
    left join lateral (
      select (select count(*) from vouchers won
          where ${ofPerson(sql`won.member_id`, memberId)} and won.promo_id = promos.id and won.voided_at is null) as won,
        case when ${offerColumns(value('now'), BOUND_TENANT_ID).isClosed} then 0
          else least(total_limit - issued, per_member_limit - ${heldBy(memberId)}) end as places
      from voucher_templates where id = promos.voucher_template_id and earning ->> 'kind' = 'voucher' offset 0
    ) template on true
    where promos.id = any(${PROMO_IDS})
  ) as standings
  from members where id = ${memberId}::uuid`
);

const NOT_TAKEN_PART: Standing = { pointsLeft: null, spentIdr: 0, vouchersWon: 0, vouchersLeft: 0 };

/** What audiences know of a member, and these promos with how far each has got for them. */
export async function withStandings<Promo extends { id: string }>(db: Database, ctx: Context, claimant: Claimant, asked: Promo[]) {
  const { memberId, id: claimId = NO_CLAIM, createdAt: claimedAt = ctx.now(), factsWhenClaimed } = claimant;
  const promoIds = asked.map(({ id }) => id);
  const { facts, standings } = single(
    await readStandings(db, { memberId, promoIds, today: todayOf(ctx), now: ctx.now(), claimId, claimedAt })
  );
  return {
    shopper: { ...shopperFrom(ctx, facts), ...factsWhenClaimed },
    promos: asked.map(promo => ({ ...promo, ...(standings[promo.id] ?? NOT_TAKEN_PART) })),
  };
}

export async function factsToKeep(db: Database, ctx: Context, claimant: Claimant): Promise<FactsWhenClaimed> {
  const { tier, interests, birthMonth } = (await withStandings(db, ctx, claimant, [])).shopper;
  return { tier, interests, birthMonth };
}

/** The promos that may pay on a purchase between these dates. The margins leave time zones and the small hours to `covers`. */
export const paysBetween = (from: unknown, to: unknown) =>
  and(
    eq(promos.status, 'published'),
    isNotNull(promos.earning),
    gte(promos.endsAt, sql`${from}::date - 2`),
    lte(promos.startsAt, sql`${to}::date + 1`)
  );

/** What a member may gain on a receipt that can be claimed on that day. Promos that are not for them leave no trace. */
export async function prospectsOn(ctx: Context, claimant: Claimant, day: string, windowDays: number, mallId?: string): Promise<Prospects> {
  const days = Array.from({ length: windowDays + 1 }, (_, index) => addDays(day, index - windowDays));
  const rows = await ctx.db
    .select({ ...getTableColumns(promos), zones: ZONES_OF_MALLS })
    .from(promos)
    .where(and(paysBetween(days[0], day), mallId ? arrayContains(promos.mallIds, [mallId]) : undefined))
    .orderBy(promos.createdAt, promos.id);
  const paying = rows.flatMap(({ earning, startsAt, endsAt, ...promo }) =>
    earning ? { ...promo, earning, startsAt: startsAt.toISOString(), endsAt: endsAt.toISOString() } : []
  );
  const { shopper, promos: standing } = await withStandings(ctx.db, ctx, claimant, paying);
  return { shopper, promos: standing.filter(promo => daysOf(promo).first <= day && days.some(date => gainsFrom(promo, shopper, date))) };
}
