import { lt, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { addMonths, dateIn } from '../../../domain/common/time';
import { monthOf } from '../../../domain/points/pointsOutlook';
import { tierFor } from '../../../domain/points/tiers';
import { MONTHS_BETWEEN_BIRTHDAYS, type Shopper } from '../../../domain/promos/audience';
import type { Audience } from '../../../domain/promos/terms';
import { type Context, todayOf } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import { ofPerson } from '../members/person';
import { members } from '../members/tables';
import { earnedOn } from '../points/standing';
import { birthdayTreats } from './tables';

export interface ShopperFacts extends Omit<Shopper, 'tier' | 'joinedOn' | 'isImported'> {
  pointsEarned12m: number;
  joined: { at: string; isImported: boolean };
}

interface Asked {
  today: SQLWrapper | string;
  /** The facts as this claim met them: it and those sent after it are no earlier purchase. */
  claim?: Record<'id' | 'createdAt', SQLWrapper>;
  /** For many members at once, which leaves out the look-ups that this audience doesn't go by. */
  only?: Audience;
}

/** The facts of the row of `members` that is in scope. Receipts come after this feature, so their table is named in SQL. */
export function factsOfMember({ today, claim, only }: Asked): SQL<ShopperFacts> {
  const isTheirs = (column: string) => ofPerson(sql.raw(column), sql`members.id`);
  const ifNeeded = (isNeeded: unknown, fact: SQL, otherwise: SQL) => (!only || isNeeded ? fact : otherwise);
  const joined = sql`(select json_build_object('at', min(account.created_at), 'isImported', bool_or(account.is_imported))
    from members account where ${isTheirs('account.id')})`;
  const isEarlier = claim ? sql`earlier.id <> ${claim.id} and earlier.created_at <= ${claim.createdAt}` : sql`true`;
  const purchaseDays = sql`array(select distinct earlier.purchase_date from receipts earlier
    where ${isTheirs('earlier.member_id')} and earlier.status <> 'rejected' and ${isEarlier} order by 1 desc limit 2)`;
  const treatMonths = sql`array(select treat.month from birthday_treats treat where ${isTheirs('treat.member_id')})`;
  return sql`json_build_object(
    'pointsEarned12m', ${earnedOn(today)}, 'interests', members.interests, 'birthMonth', extract(month from members.birth_date)::int,
    'joined', ${ifNeeded(only?.joinedWithinDays ?? only?.lapsedDays, joined, sql`json_build_object('at', members.created_at, 'isImported', false)`)},
    'purchaseDays', ${ifNeeded(only?.lapsedDays, purchaseDays, sql`'{}'::date[]`)},
    'treatMonths', ${ifNeeded(only?.birthMonth, treatMonths, sql`'{}'::text[]`)})`;
}

export const shopperFrom = ({ programme }: Context, { pointsEarned12m, joined, ...facts }: ShopperFacts): Shopper => ({
  ...facts,
  tier: tierFor(pointsEarned12m, programme.limits.tierThresholds),
  joinedOn: dateIn(joined.at, programme.timeZone),
  isImported: joined.isImported,
});

/** Some members, with what an audience needs to know of them. */
export async function shoppersWhere(ctx: Context, condition: SQL | undefined, only: Audience) {
  const rows = await ctx.db
    .select({ id: members.id, facts: factsOfMember({ today: todayOf(ctx), only }) })
    .from(members)
    .where(condition);
  return rows.map(({ id, facts }) => ({ id, shopper: shopperFrom(ctx, facts) }));
}

export async function recordTreat(tx: Database, memberId: string, day: string): Promise<void> {
  await tx
    .insert(birthdayTreats)
    .values({ memberId, month: monthOf(day) })
    .onConflictDoNothing();
}

/** A few months are spared, for a claim that is decided long after its purchase. */
export async function forgetOldTreats(ctx: Context): Promise<void> {
  const oldest = monthOf(addMonths(todayOf(ctx), -MONTHS_BETWEEN_BIRTHDAYS - 3));
  await ctx.db.delete(birthdayTreats).where(lt(birthdayTreats.month, oldest));
}
