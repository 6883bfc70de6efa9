import { z } from 'zod';
import { categorySchema } from '../common/category';
import { addMonths, daysBetween } from '../common/time';
import { monthOf } from '../points/pointsOutlook';
import { type Tier, TIERS } from '../points/tiers';
import type { Audience } from './terms';

export const MONTHS_BETWEEN_BIRTHDAYS = 12;

/** What audiences go by. The dates are of the whole person, so a second account is neither new nor lapsed. */
export const shopperSchema = z.object({
  tier: z.enum(TIERS),
  interests: z.array(categorySchema),
  /** 1 is January. */
  birthMonth: z.int().nullable(),
  joinedOn: z.string(),
  /** They came from an earlier programme, so they are not new. */
  isImported: z.boolean(),
  /** The last two days on which they bought something, latest first. */
  purchaseDays: z.array(z.string()),
  /** The months (YYYY-MM) in which they lately gained from a birthday promo. */
  treatMonths: z.array(z.string()),
});
export type Shopper = z.infer<typeof shopperSchema>;

/** What a claim that waits for staff keeps of its member, so that the wait changes nothing. */
export type FactsWhenClaimed = Pick<Shopper, 'tier' | 'interests' | 'birthMonth'>;

/** A changed birth date brings no second birthday within a year. */
function hasBirthday({ birthMonth, treatMonths }: Shopper, day: string): boolean {
  if (birthMonth !== Number(day.slice(5, 7))) return false;
  const aYearAgo = monthOf(addMonths(day, -MONTHS_BETWEEN_BIRTHDAYS));
  return treatMonths.every(month => month === monthOf(day) || month <= aYearAgo);
}

export interface ForAudience {
  audience: Audience | null;
  /** What they have spent toward its voucher. Whoever has come back for that may finish. */
  spentIdr?: number;
}

export function isInAudience({ audience, spentIdr }: ForAudience, shopper: Shopper, day: string): boolean {
  const { birthMonth, joinedWithinDays, lapsedDays, interests } = audience ?? {};
  if (birthMonth && !hasBirthday(shopper, day)) return false;
  if (joinedWithinDays && (shopper.isImported || daysBetween(shopper.joinedOn, day) > joinedWithinDays)) return false;
  // The whole day on which they come back counts.
  const lastSeenOn = shopper.purchaseDays.find(other => other !== day) ?? shopper.joinedOn;
  if (lapsedDays && !spentIdr && daysBetween(lastSeenOn, day) < lapsedDays) return false;
  return !interests?.length || interests.some(interest => shopper.interests.includes(interest));
}

/** In its audience, and not below its tier. */
export const gainsFrom = (promo: ForAudience & { minTier: Tier | null }, shopper: Shopper, day: string) =>
  TIERS.indexOf(shopper.tier) >= TIERS.indexOf(promo.minTier ?? 'silver') && isInAudience(promo, shopper, day);
