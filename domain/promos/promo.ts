import { z } from 'zod';
import { mediaKeySchema } from '../api/media';
import { idSchema, instantInputSchema, instantSchema, optionalText, text } from '../api/schemas';
import { categorySchema } from '../common/category';
import { endsAfterStart, hasEnded, hasStarted, msLeft, type Period } from '../common/period';
import { DAY_MS, type Instant } from '../common/time';
import { mallIdsSchema } from '../malls/mall';
import { TIERS } from '../points/tiers';
import { voucherTemplateSchema } from '../vouchers/voucher';

const PROMO_STATUSES = ['draft', 'published'] as const;
export type PromoStatus = (typeof PROMO_STATUSES)[number];

/** With no more than this left, a promo is a limited-time offer and shows a countdown. */
const ENDING_SOON_MS = 3 * DAY_MS;
const FEW_LEFT = { count: 50, share: 0.2 };

const promoFields = z.object({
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
});

/** The voucher that a promo offers, as it stands for the caller. */
const offerSchema = voucherTemplateSchema
  .pick({ title: true, terms: true, validDays: true, perMemberLimit: true, totalLimit: true })
  .extend({
    remaining: z.int(),
    /** How many the caller has been issued on any of their accounts, and the latest on this one. */
    collected: z.int(),
    voucherId: z.string().nullable(),
  });
export type Offer = z.infer<typeof offerSchema>;

export const promoSchema = promoFields.extend({
  tenant: z.object({ name: z.string(), floor: z.string(), unit: z.string(), logoKey: z.string().nullable() }).nullable(),
  offer: offerSchema.nullable(),
  /** Points that the caller must still earn to reach `minTier`. */
  pointsNeeded: z.int(),
});
export type Promo = z.infer<typeof promoSchema>;

export const staffPromoSchema = promoFields.extend({ collected: z.int(), used: z.int() });
export type StaffPromo = z.infer<typeof staffPromoSchema>;

const promoInputFields = z.object({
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
});

export const promoInputSchema = promoInputFields.refine(endsAfterStart, { path: ['endsAt'], message: 'endsBeforeStart' });
export type PromoInput = z.infer<typeof promoInputSchema>;

export const promoChangesSchema = promoInputFields.partial();
export type PromoChanges = z.infer<typeof promoChangesSchema>;

export const RESULT_MEASURES = ['notified', 'opened', 'collected', 'used'] as const;
export type ResultMeasure = (typeof RESULT_MEASURES)[number];

const countsSchema = z.record(z.enum(RESULT_MEASURES), z.int());
export const promoResultsSchema = z.object({
  totals: countsSchema,
  /** Latest first, by the day in the promo's mall. A day on which nothing happened is left out. */
  days: z.array(z.object({ date: z.string(), counts: countsSchema })),
});
export type PromoResults = z.infer<typeof promoResultsSchema>;

export const isEndingSoon = (promo: Pick<Period, 'endsAt'>, now: Instant) => !hasEnded(promo, now) && msLeft(promo, now) <= ENDING_SOON_MS;

export const hasFewLeft = ({ remaining, totalLimit }: Offer) =>
  remaining > 0 && remaining <= Math.min(FEW_LEFT.count, totalLimit * FEW_LEFT.share);

export type PromoPhase = 'draft' | 'scheduled' | 'live' | 'ended';

export function promoPhase(promo: Period & { status: PromoStatus }, now: Instant): PromoPhase {
  if (promo.status === 'draft') return 'draft';
  if (hasEnded(promo, now)) return 'ended';
  return hasStarted(promo, now) ? 'live' : 'scheduled';
}

export type CollectState = 'alreadyCollected' | 'ended' | 'allGone' | 'signIn' | 'tierLocked' | 'needsConnection' | 'collect';

/** What the Collect button does, or null where no voucher is offered. Nobody is asked to sign in for what they can't have. */
export function collectState(promo: Promo, viewer: { isSignedIn: boolean; isOnline: boolean; now: Instant }): CollectState | null {
  const { offer } = promo;
  if (!offer) return null;
  if (offer.collected >= offer.perMemberLimit) return 'alreadyCollected';
  if (hasEnded(promo, viewer.now)) return 'ended';
  if (offer.remaining === 0) return 'allGone';
  if (!viewer.isSignedIn) return 'signIn';
  if (promo.pointsNeeded > 0) return 'tierLocked';
  return viewer.isOnline ? 'collect' : 'needsConnection';
}
