import { z } from 'zod';
import { dateSchema, instantSchema, listOf, mallQuery } from '../api/schemas';

/** One percent of the spending that earns a point by default. */
export const DEFAULT_POINT_VALUE_IDR = 100;

/** Both days are included. */
export const daysSchema = z.object({ from: dateSchema, to: dateSchema });
export type Days = z.infer<typeof daysSchema>;

export const reportQuerySchema = daysSchema.partial().extend(mallQuery.shape);
export type ReportQuery = z.infer<typeof reportQuerySchema>;

export const reportFileName = (title: string, { mallId, from, to }: ReportQuery) =>
  `${[title.toLowerCase().replaceAll(' ', '-'), mallId, from, to].filter(Boolean).join('_')}.csv`;

/** Signed as in the ledger. */
const movementsSchema = z.object({ earned: z.int(), redeemed: z.int(), expired: z.int(), adjusted: z.int() });
export type Movements = z.infer<typeof movementsSchema>;
const MOVEMENTS = movementsSchema.keyof().options;

const statementSchema = z.object({
  ...daysSchema.shape,
  opening: z.int(),
  ...movementsSchema.shape,
  closing: z.int(),
  /** Of the closing points. */
  valueIdr: z.number(),
});
export type Statement = z.infer<typeof statementSchema>;
export const STATEMENT_FIGURES = ['opening', ...MOVEMENTS, 'closing'] as const;

const ofMall = { mallId: z.string(), mallName: z.string() };
const ofTenant = { tenantId: z.string(), tenantName: z.string(), ...ofMall };

export const pointsReportSchema = statementSchema.extend({
  pointValueIdr: z.int(),
  months: z.array(statementSchema),
  malls: z.array(statementSchema.extend(ofMall)),
  /** Today's unspent points, by the month of their last usable day. */
  expiring: z.array(z.object({ month: z.string(), points: z.int(), valueIdr: z.number() })),
});
export type PointsReport = z.infer<typeof pointsReportSchema>;

export const tenantFiguresSchema = z.object({
  ...ofTenant,
  claims: z.int(),
  spendIdr: z.number(),
  members: z.int(),
  points: z.int(),
  autoApproved: z.int(),
  /** From 0 to 1, and null without claims. */
  autoApprovedShare: z.number().nullable(),
});
export type TenantFigures = z.infer<typeof tenantFiguresSchema>;

/** Vouchers that were issued with the same template, title and value. */
const ofVoucher = { templateId: z.string().nullable(), title: z.string(), valueIdr: z.int().nullable() };
const uses = { used: z.int(), usedValueIdr: z.number() };
const taken = { ...uses, vouchers: z.array(z.object({ ...ofVoucher, ...uses })) };

export const vouchersReportSchema = listOf(z.object({ ...ofVoucher, issued: z.int(), expired: z.int(), ...uses })).extend({
  /** What each tenant took, to settle from. */
  tenants: z.array(z.object({ ...ofTenant, ...taken })),
  /** What each mall's customer service took, which is owed to no tenant. */
  desks: z.array(z.object({ mallId: z.string(), mallName: z.string(), ...taken })).default([]),
});
export type VouchersReport = z.infer<typeof vouchersReportSchema>;

/** Its names and texts are in the caller's language. */
export const auditEntrySchema = z.object({
  id: z.string(),
  at: instantSchema,
  action: z.string(),
  text: z.string(),
  /** Null for the operator's commands. */
  staffId: z.string().nullable(),
  staffName: z.string(),
  /** Beside a name, which its owner can change. */
  staffAddress: z.string().nullable(),
  memberId: z.string().nullable(),
  memberName: z.string().nullable(),
  targetId: z.string(),
  /** The record's name, where it has one. */
  subject: z.string().nullable(),
  facts: z.array(z.string()),
  mallIds: z.array(z.string()),
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

/** Each part is null for a caller who lacks its permission. */
export const todaySchema = z.object({
  claims: z.object({ waiting: z.int(), overdue: z.int() }).nullable(),
  confirmations: z.int().nullable(),
  openTickets: z.int().nullable(),
  days: z.array(z.object({ date: z.string(), claims: z.int(), points: z.int() })).nullable(),
});
export type Today = z.infer<typeof todaySchema>;
