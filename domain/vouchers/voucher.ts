import { z } from 'zod';
import { idSchema, instantSchema, optionalText, text } from '../api/schemas';
import { DAY_MS, type Instant } from '../common/time';
import { mallIdsSchema } from '../malls/mall';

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

const MAX_VALUE_IDR = 100_000_000;
/** What the tenant that takes the voucher is owed for it. */
const valueIdr = z.int().nullable().default(null);

export const voucherSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  /** Null for the voucher with which a gift is picked up. */
  templateId: z.string().nullable(),
  promoId: z.string().nullable(),
  code: z.string(),
  title: z.string(),
  terms: z.string(),
  mallIds: z.array(z.string()),
  valueIdr,
  source: z.enum(VOUCHER_SOURCES),
  status: z.enum(VOUCHER_STATUSES),
  issuedAt: instantSchema,
  validUntil: instantSchema,
  usedAt: instantSchema.nullable(),
  usedAtTenantId: z.string().nullable(),
  usedAtTenantName: z.string().nullable(),
  usedAtMallId: z.string().nullable(),
});
export type Voucher = z.infer<typeof voucherSchema>;

export const voucherTemplateInputSchema = z.object({
  title: text(120),
  terms: optionalText(2_000),
  valueIdr: z.int().min(1).max(MAX_VALUE_IDR).nullish(),
  perMemberLimit: z.int().min(1).max(10_000),
  totalLimit: z.int().min(1).max(10_000_000),
  validDays: z.int().min(1).max(3_650),
  /** By default, the malls of whoever creates it. */
  mallIds: mallIdsSchema.optional(),
});
export type VoucherTemplateInput = z.infer<typeof voucherTemplateInputSchema>;

export const voucherTemplateSchema = z.object({
  id: z.string(),
  mallIds: z.array(z.string()),
  title: z.string(),
  terms: z.string(),
  valueIdr,
  perMemberLimit: z.int(),
  totalLimit: z.int(),
  issued: z.int(),
  validDays: z.int(),
});
export type VoucherTemplate = z.infer<typeof voucherTemplateSchema>;

export const redemptionSchema = z.object({ code: text(200), tenantId: idSchema });

/** What the refusal of a used or expired voucher, or of another mall's, holds beside its reason. */
export const refusedVoucherSchema = voucherSchema.pick({
  title: true,
  mallIds: true,
  validUntil: true,
  usedAt: true,
  usedAtTenantId: true,
  usedAtTenantName: true,
  usedAtMallId: true,
});
export type RefusedVoucher = z.infer<typeof refusedVoucherSchema>;
