import { z } from 'zod';
import { dateSchema, idSchema, instantInputSchema, instantSchema, optionalText, STALE_GUARD, text } from '../api/schemas';
import { MAX_TOTAL_IDR } from '../claims/claim';
import { DAY_MS, type Instant, MINUTE_MS } from '../common/time';
import { mallIdsSchema } from '../malls/mall';
import { tenantIdsSchema } from '../promos/terms';

export const VOUCHER_STATUSES = ['active', 'used', 'expired'] as const;
export type VoucherStatus = (typeof VOUCHER_STATUSES)[number];

const VOUCHER_SOURCES = ['collected', 'redeemed'] as const;
export type VoucherSource = (typeof VOUCHER_SOURCES)[number];

/** A member is reminded this long before a voucher expires. */
export const REMINDER_LEAD_MS = 3 * DAY_MS;

/** Crockford's alphabet, which lacks the letters that are taken for digits. Twelve of them hold 60 bits. */
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const CODE_LENGTH = 12;

/** A code as it is stored, however it was typed: in any case or spacing, and with O, I or L for 0 and 1. */
export const normalizeCode = (typed: string) =>
  typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1')
    .replace(/[^A-Z0-9]/g, '');

/** In groups of four, for reading aloud. */
export const formatCode = (code: string) => code.replace(/(.{4})(?=.)/g, '$1-');

/** The status follows from the clock, so a voucher expires on time with no job and no connection. */
export function voucherStatus({ usedAt, validUntil }: { usedAt: Instant | null; validUntil: Instant }, now: Instant): VoucherStatus {
  if (usedAt !== null) return 'used';
  return new Date(now) > new Date(validUntil) ? 'expired' : 'active';
}

export const UNDO_MINUTES = 10;

export const canUndoUse = (usedAt: Instant, now: Instant) =>
  new Date(now).getTime() - new Date(usedAt).getTime() <= UNDO_MINUTES * MINUTE_MS;

const MAX_VALUE_IDR = 100_000_000;

/** What a template promises, and each of its vouchers keeps. */
const promised = {
  title: z.string(),
  terms: z.string(),
  mallIds: z.array(z.string()),
  /** With none, any tenant of its malls takes it. */
  tenantIds: z.array(z.string()).default([]),
  /** What the tenant that takes the voucher is owed for it. */
  valueIdr: z.int().nullable().default(null),
  minSpendIdr: z.int().nullable().default(null),
};
const tenantNames = z.array(z.string()).default([]);

export const voucherSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  /** Null for the voucher with which a gift is picked up. */
  templateId: z.string().nullable(),
  promoId: z.string().nullable(),
  code: z.string(),
  ...promised,
  tenantNames,
  source: z.enum(VOUCHER_SOURCES),
  status: z.enum(VOUCHER_STATUSES),
  issuedAt: instantSchema,
  validUntil: instantSchema,
  usedAt: instantSchema.nullable(),
  /** Null for one that was used at customer service. */
  usedAtTenantId: z.string().nullable(),
  usedAtTenantName: z.string().nullable(),
  usedAtMallId: z.string().nullable(),
  /** When it was taken back, as the spending that won it no longer stands. It then counts as expired. */
  voidedAt: instantSchema.nullable().default(null),
});
export type Voucher = z.infer<typeof voucherSchema>;

export const voucherTemplateInputSchema = z.object({
  title: text(120),
  terms: optionalText(2_000),
  valueIdr: z.int().min(1).max(MAX_VALUE_IDR).nullish(),
  minSpendIdr: z.int().min(1).max(MAX_TOTAL_IDR).nullish(),
  perMemberLimit: z.int().min(1).max(10_000),
  totalLimit: z.int().min(1).max(10_000_000),
  validDays: z.int().min(1).max(3_650),
  /** Cuts `validDays` short, at the end of that day in its first mall. None is issued after it. */
  lastDay: dateSchema.nullish(),
  tenantIds: tenantIdsSchema.optional(),
  /** By default, the malls of whoever creates it. */
  mallIds: mallIdsSchema.optional(),
});
export type VoucherTemplateInput = z.infer<typeof voucherTemplateInputSchema>;

export const templateChangesSchema = voucherTemplateInputSchema.partial().extend(STALE_GUARD);
export type TemplateChanges = z.infer<typeof templateChangesSchema>;

export const voucherTemplateSchema = z.object({
  id: z.string(),
  ...promised,
  perMemberLimit: z.int(),
  totalLimit: z.int(),
  issued: z.int(),
  validDays: z.int(),
  lastDay: z.string().nullable().default(null),
  /** The reward that came without a template, and that this one was made for. It is edited through that reward. */
  rewardId: z.string().nullable().default(null),
});
export type VoucherTemplate = z.infer<typeof voucherTemplateSchema>;

/** The voucher that a promo or a reward would issue now. */
export const offerTermsSchema = voucherTemplateSchema
  .pick({ terms: true, valueIdr: true, minSpendIdr: true, validDays: true, lastDay: true })
  .extend({ mallIds: promised.mallIds.default([]), tenantNames });
export type OfferTerms = z.infer<typeof offerTermsSchema>;

/** A tenant, or without one a mall's customer service. Staff of a single mall can leave that out too. */
export const counterSchema = z.object({ tenantId: idSchema.nullish(), mallId: idSchema.optional() });
export type Counter = z.infer<typeof counterSchema>;

export const redemptionSchema = counterSchema.extend({ code: text(200) });

/** With `usedAt`, only that use is undone, and not a later one. */
export const undoSchema = redemptionSchema.extend({ usedAt: instantInputSchema.optional() });

/** What the refusal of a used or expired voucher, or of one for another place, holds beside its reason. */
export const refusedVoucherSchema = voucherSchema.pick({
  title: true,
  mallIds: true,
  tenantNames: true,
  validUntil: true,
  usedAt: true,
  usedAtTenantId: true,
  usedAtTenantName: true,
  usedAtMallId: true,
});
export type RefusedVoucher = z.infer<typeof refusedVoucherSchema>;
