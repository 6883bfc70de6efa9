import { z } from 'zod';
import { clockTimeSchema, idSchema } from '../api/schemas';
import { MAX_TOTAL_IDR } from '../claims/claim';
import { CATEGORIES, categorySchema } from '../common/category';
import { MAX_ADJUSTMENT, MAX_BALANCE } from '../points/points';

const MAX_TIMES = 20;
const MIN_SPEND_IDR = 10_000;
const MAX_AUDIENCE_DAYS = 1_000;
const MAX_TENANTS = 300;

const limits = {
  /** A smaller receipt doesn't count. */
  minAmountIdr: z.int().min(0).max(MAX_TOTAL_IDR).nullish(),
  maxPointsPerMember: z.int().min(1).max(MAX_BALANCE).nullish(),
  budgetPoints: z.int().min(1).max(MAX_BALANCE).nullish(),
};

const multiplier = z.object({ kind: z.literal('multiplier'), times: z.number().min(1.1).max(MAX_TIMES), ...limits });
const bonus = z.object({ kind: z.literal('bonus'), points: z.int().min(1).max(MAX_ADJUSTMENT), ...limits });
const voucher = z.object({ kind: z.literal('voucher'), spendIdr: z.int().min(MIN_SPEND_IDR).max(MAX_TOTAL_IDR), ...limits });

/** What a promo adds to a receipt. Spend-and-get gives no points, so its template's limits bound it instead. */
export const earningRuleSchema = z.discriminatedUnion('kind', [multiplier, bonus, voucher]);
export const strictRuleSchema = z.discriminatedUnion('kind', [multiplier.strict(), bonus.strict(), voucher.strict()]);
export type EarningRule = z.infer<typeof earningRuleSchema>;

export const tenantIdsSchema = z.array(idSchema).max(MAX_TENANTS);
const categoriesSchema = z.array(categorySchema).max(CATEGORIES.length);

/** Which receipts count. A part that is empty or left out limits nothing. */
export const scopeSchema = z
  .object({
    tenantIds: tenantIdsSchema,
    categories: categoriesSchema,
    excludedTenantIds: tenantIdsSchema,
    /** Day 0 is Sunday. */
    weekdays: z.array(z.int().min(0).max(6)).max(7),
    /** Both ends count. A `to` before `from` is after midnight. */
    hours: z.object({ from: clockTimeSchema, to: clockTimeSchema }).nullable(),
  })
  .partial();
export type Scope = z.infer<typeof scopeSchema>;

const daysSchema = z.int().min(1).max(MAX_AUDIENCE_DAYS).nullable();

/** Who a promo is for. A member must fit every part that is given. */
export const audienceSchema = z
  .object({ birthMonth: z.boolean(), joinedWithinDays: daysSchema, lapsedDays: daysSchema, interests: categoriesSchema })
  .partial();
export type Audience = z.infer<typeof audienceSchema>;

/** The parts of a scope or an audience that limit anything, or null when none does. */
export function limitingParts<Parts extends object>(parts: Parts | null | undefined): Partial<Parts> | null {
  const given = Object.entries(parts ?? {}).filter(([, part]) => (Array.isArray(part) ? part.length > 0 : part));
  return given.length > 0 ? (Object.fromEntries(given) as Partial<Parts>) : null;
}
