import { z } from 'zod';
import { mediaKeySchema } from '../api/media';
import { idSchema, instantInputSchema, instantSchema, optionalText, STALE_GUARD, text } from '../api/schemas';
import { categorySchema } from '../common/category';
import { endsAfterStart, hasEnded, hasStarted, msLeft, type Period } from '../common/period';
import { addMs, DAY_MS, type Instant } from '../common/time';
import { mallIdsSchema } from '../malls/mall';
import { TIERS } from '../points/tiers';
import type { ClaimTerms } from '../programme/limits';
import { offerTermsSchema, voucherTemplateSchema } from '../vouchers/voucher';
import { audienceSchema, earningRuleSchema, scopeSchema, strictRuleSchema } from './terms';

const PROMO_STATUSES = ['draft', 'published'] as const;
export type PromoStatus = (typeof PROMO_STATUSES)[number];

/** With no more than this left, a promo is a limited-time offer and shows a countdown. */
const ENDING_SOON_MS = 3 * DAY_MS;
const FEW_LEFT = { count: 50, share: 0.2 };

export const promoFieldsSchema = z.object({
  id: z.string(),
  mallIds: z.array(z.string()),
  title: z.string(),
  body: z.string(),
  imageKey: z.string().nullable(),
  memberOnly: z.boolean(),
  startsAt: instantSchema,
  endsAt: instantSchema,
  voucherTemplateId: z.string().nullable(),
  category: categorySchema.nullable(),
  featured: z.boolean(),
  status: z.enum(PROMO_STATUSES),
  tenantId: z.string().nullable(),
  minTier: z.enum(TIERS).nullable(),
  earning: earningRuleSchema.nullable().default(null),
  scope: scopeSchema.nullable().default(null),
  audience: audienceSchema.nullable().default(null),
  bindsVoucher: z.boolean().default(true),
});

/** How far a promo that pays has got for one person. */
export const standingSchema = z.object({
  /** What its budget and its cap per member still allow. Null when it has neither. */
  pointsLeft: z.int().nullable(),
  /** The rest is of spend-and-get. */
  spentIdr: z.number(),
  vouchersWon: z.int(),
  vouchersLeft: z.int(),
});
export type Standing = z.infer<typeof standingSchema>;

/** The voucher that a promo offers, as it stands for the caller. */
const offerSchema = offerTermsSchema.extend({
  ...voucherTemplateSchema.pick({ title: true, perMemberLimit: true, totalLimit: true }).shape,
  remaining: z.int(),
  /** Its last day has passed, or all its tenants have left. */
  isClosed: z.boolean().default(false),
  /** How many the caller has been issued on any of their accounts, and how many of those came from another promo or a reward. */
  collected: z.int(),
  collectedElsewhere: z.int().default(0),
  /** The one to show of those on this account: an active one if there is any. */
  voucherId: z.string().nullable(),
});
export type Offer = z.infer<typeof offerSchema>;

export const promoSchema = promoFieldsSchema.extend({
  tenant: z.object({ name: z.string(), floor: z.string(), unit: z.string(), logoKey: z.string().nullable() }).nullable(),
  offer: offerSchema.nullable(),
  /** Points that the caller must still earn to reach `minTier`. */
  pointsNeeded: z.int(),
  /** The caller is below `minTier`, as every guest is. */
  isLocked: z.boolean().default(false),
  isBudgetGone: z.boolean().default(false),
  /** For a member, of a promo that pays. */
  standing: standingSchema.nullable().default(null),
});
export type Promo = z.infer<typeof promoSchema>;

export const staffPromoSchema = promoFieldsSchema.extend({
  collected: z.int(),
  used: z.int(),
  pointsGiven: z.int().default(0),
  /** Its tenant is archived, so members don't see it. */
  hasLostTenant: z.boolean().default(false),
});
export type StaffPromo = z.infer<typeof staffPromoSchema>;

export const promoInputFields = z.object({
  mallIds: mallIdsSchema,
  title: text(120),
  body: optionalText(4_000),
  imageKey: mediaKeySchema.nullish(),
  memberOnly: z.boolean(),
  startsAt: instantInputSchema,
  endsAt: instantInputSchema,
  voucherTemplateId: idSchema.nullish(),
  category: categorySchema.nullish(),
  featured: z.boolean().optional(),
  /** Published, unless it says otherwise. */
  status: z.enum(PROMO_STATUSES).optional(),
  tenantId: idSchema.nullish(),
  minTier: z.enum(TIERS).nullish(),
  earning: earningRuleSchema.nullish(),
  scope: scopeSchema.nullish(),
  /** Others get no trace of the promo, and neither do guests. */
  audience: audienceSchema.nullish(),
  /** Unless it is false, only the promo's tenant takes a voucher whose template names no tenants. */
  bindsVoucher: z.boolean().optional(),
});

/** A limit with a misspelt name would otherwise be dropped, and the promo would pay more, or to everyone. */
const strictFields = promoInputFields.extend({
  earning: strictRuleSchema.nullish(),
  scope: scopeSchema.strict().nullish(),
  audience: audienceSchema.strict().nullish(),
});

export const ENDS_BEFORE_START = { path: ['endsAt'], message: 'endsBeforeStart' };

export const promoInputSchema = strictFields.refine(endsAfterStart, ENDS_BEFORE_START);
export type PromoInput = z.infer<typeof promoInputSchema>;

export const promoChangesSchema = strictFields.partial().extend(STALE_GUARD);
export type PromoChanges = z.infer<typeof promoChangesSchema>;

export const estimateInputSchema = promoInputFields.pick({
  mallIds: true,
  tenantId: true,
  category: true,
  minTier: true,
  earning: true,
  scope: true,
  audience: true,
  voucherTemplateId: true,
});
export type EstimateInput = z.infer<typeof estimateInputSchema>;

export const isBudgetGone = ({ earning, pointsGiven }: Pick<StaffPromo, 'earning' | 'pointsGiven'>) =>
  pointsGiven >= (earning?.budgetPoints ?? Infinity);

/** A promo that pays has nothing left for anyone. */
export const isUsedUp = ({ earning, offer, ...promo }: Promo) =>
  earning?.kind === 'voucher' ? !offer || offer.isClosed || offer.remaining === 0 : promo.isBudgetGone;

/** Nothing but its own words would keep a lower tier from an offer that has no voucher and no bonus, so those are withheld. */
export const isLockedOffer = ({ isLocked, voucherTemplateId, earning }: Pick<Promo, 'isLocked' | 'voucherTemplateId' | 'earning'>) =>
  isLocked && !voucherTemplateId && !earning;

/** How far a member is toward a spend-and-get's next voucher, or null when they can win none. */
export function progressOf({ earning, standing, isLocked }: Promo): { spentIdr: number; goalIdr: number } | null {
  if (earning?.kind !== 'voucher' || isLocked || !standing || standing.vouchersLeft <= 0) return null;
  const sinceLastWon = standing.spentIdr - standing.vouchersWon * earning.spendIdr;
  // After a refund of what won a voucher that was used, there is more to make up.
  return { spentIdr: Math.max(0, Math.min(sinceLastWon, earning.spendIdr)), goalIdr: earning.spendIdr - Math.min(0, sinceLastWon) };
}

export const isEndingSoon = (promo: Pick<Period, 'endsAt'>, now: Instant) => !hasEnded(promo, now) && msLeft(promo, now) <= ENDING_SOON_MS;

export const hasFewLeft = ({ remaining, totalLimit }: Offer) =>
  remaining > 0 && remaining <= Math.min(FEW_LEFT.count, totalLimit * FEW_LEFT.share);

export type PromoPhase = 'draft' | 'scheduled' | 'live' | 'ended';

export function promoPhase(promo: Period & { status: PromoStatus }, now: Instant): PromoPhase {
  if (promo.status === 'draft') return 'draft';
  if (hasEnded(promo, now)) return 'ended';
  return hasStarted(promo, now) ? 'live' : 'scheduled';
}

/** How long after its end a promo's receipts may still be claimed. */
export const lateClaimsMs = ({ claimWindowDays }: Pick<ClaimTerms, 'claimWindowDays'>) => (claimWindowDays + 1) * DAY_MS;

export const paysLateClaims = (promo: Period & Pick<StaffPromo, 'status' | 'earning'>, now: Date, terms: ClaimTerms) =>
  promo.earning !== null && promoPhase(promo, now) === 'ended' && !hasEnded(promo, addMs(now, -lateClaimsMs(terms)));

export type CollectState =
  'alreadyCollected' | 'collectedElsewhere' | 'ended' | 'allGone' | 'signIn' | 'tierLocked' | 'needsConnection' | 'collect';

/** What the Collect button does, or null where no voucher can be collected. Nobody is asked to sign in for what they can't have. */
export function collectState(promo: Promo, viewer: { isSignedIn: boolean; isOnline: boolean; now: Instant }): CollectState | null {
  const { offer } = promo;
  if (!offer || promo.earning?.kind === 'voucher') return null;
  if (offer.collected >= offer.perMemberLimit)
    return offer.collected > offer.collectedElsewhere ? 'alreadyCollected' : 'collectedElsewhere';
  if (hasEnded(promo, viewer.now) || offer.isClosed) return 'ended';
  if (offer.remaining === 0) return 'allGone';
  if (!viewer.isSignedIn) return 'signIn';
  if (promo.pointsNeeded > 0) return 'tierLocked';
  return viewer.isOnline ? 'collect' : 'needsConnection';
}
