import { z } from 'zod';
import { mediaKeySchema } from '../api/media';
import { idSchema, instantInputSchema, instantSchema, optionalText, STALE_GUARD, text } from '../api/schemas';
import { endsAfterStart, hasEnded } from '../common/period';
import type { Instant } from '../common/time';
import { mallIdsSchema } from '../malls/mall';
import { TIERS } from '../points/tiers';
import { offerTermsSchema, voucherSchema, voucherTemplateInputSchema, voucherTemplateSchema } from '../vouchers/voucher';

export const REWARD_KINDS = ['gift', 'voucher', 'draw_entry'] as const;
export type RewardKind = (typeof REWARD_KINDS)[number];

/** How long a gift waits to be picked up, and how long a voucher lasts whose reward came without a template. */
export const PICK_UP_DAYS = 30;

const drawSchema = z.object({ id: z.string(), name: z.string(), closesAt: instantSchema });
export type Draw = z.infer<typeof drawSchema>;

export const rewardSchema = z.object({
  id: z.string(),
  mallIds: z.array(z.string()),
  kind: z.enum(REWARD_KINDS),
  title: z.string(),
  description: z.string(),
  imageKey: z.string().nullable().default(null),
  costPoints: z.int(),
  perMemberLimit: z.int().nullable().default(null),
  minTier: z.enum(TIERS).nullable().default(null),
  stock: z.int(),
  /** The stock, or what is left of its voucher template where that is less. */
  available: z.int(),
  startsAt: instantSchema,
  endsAt: instantSchema,
  voucherTemplateId: z.string().nullable(),
  template: offerTermsSchema.extend({ title: z.string().default(''), rewardId: voucherTemplateSchema.shape.rewardId }).nullable(),
  drawId: z.string().nullable(),
  draw: drawSchema.nullable(),
});
export type Reward = z.infer<typeof rewardSchema>;

/** A limit per member that is used up: the reward's, or its voucher template's. */
export const reachedLimitSchema = z.object({ rewardId: z.string(), limit: z.int() });

export const drawEntrySchema = z.object({
  id: z.string(),
  memberId: z.string(),
  drawId: z.string(),
  /** Counts the draw's entries from 1, without gaps. */
  serial: z.int(),
  createdAt: instantSchema,
  draw: drawSchema,
});
export type DrawEntry = z.infer<typeof drawEntrySchema>;

/** The voucher or the entry that was created, with the reward's kind and the member's new balance. */
export const redeemedSchema = z.discriminatedUnion('kind', [
  voucherSchema.extend({ kind: z.enum(['gift', 'voucher']), balance: z.int() }),
  drawEntrySchema.extend({ kind: z.literal('draw_entry'), balance: z.int() }),
]);
export type Redeemed = z.infer<typeof redeemedSchema>;

const stockSchema = z.int().min(0).max(100_000_000);

const rewardInputFields = z.object({
  mallIds: mallIdsSchema,
  kind: z.enum(REWARD_KINDS),
  title: text(120),
  description: optionalText(2_000).optional(),
  imageKey: mediaKeySchema.nullish(),
  costPoints: z.int().min(1).max(10_000_000),
  /** Over the reward's whole life, and for all of a person's accounts together. */
  perMemberLimit: voucherTemplateInputSchema.shape.perMemberLimit.nullish(),
  minTier: z.enum(TIERS).nullish(),
  stock: stockSchema,
  startsAt: instantInputSchema,
  endsAt: instantInputSchema,
  /** A voucher reward without one gets a template that follows its title, description and malls. */
  voucherTemplateId: idSchema.nullish(),
  /** An id that is new, or none, starts a draw. By default its name follows the reward's title, and its closing time the reward's end. */
  drawId: idSchema.nullish(),
  drawName: optionalText(120).nullish(),
  drawClosesAt: instantInputSchema.nullish(),
});

export const rewardInputSchema = rewardInputFields.refine(endsAfterStart, { path: ['endsAt'], message: 'endsBeforeStart' });
export type RewardInput = z.infer<typeof rewardInputSchema>;

/** For the editor, where an end that the draw would cut short is always a slip. */
export const rewardFormSchema = rewardInputSchema.refine(
  ({ kind, endsAt, drawClosesAt }) => kind !== 'draw_entry' || !drawClosesAt || new Date(endsAt) <= new Date(drawClosesAt),
  { path: ['endsAt'], message: 'endsAfterDraw' }
);

export const rewardChangesSchema = rewardInputFields.partial().extend({
  /** The stock that the editor saw. With it the stock moves by the difference, so what was redeemed meanwhile stays redeemed. */
  stockWas: stockSchema.optional(),
  ...STALE_GUARD,
});
export type RewardChanges = z.infer<typeof rewardChangesSchema>;

/** The last instant at which it can be redeemed: its own end, or its draw's closing time if that comes first. */
export function lastChance<When extends Instant>({ endsAt, draw }: { endsAt: When; draw: { closesAt: When } | null }): When {
  return draw && new Date(draw.closesAt) < new Date(endsAt) ? draw.closesAt : endsAt;
}

export const isOver = (reward: Parameters<typeof lastChance>[0], now: Instant) => hasEnded({ endsAt: lastChance(reward) }, now);

export const formatSerial = (serial: number) => String(serial).padStart(6, '0');
