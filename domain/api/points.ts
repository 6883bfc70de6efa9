import { z } from 'zod';
import { categorySchema } from '../common/category';
import { memberSchema } from '../members/member';
import { historyEntrySchema, historyFilterSchema, monthTotalSchema, pointTxnSchema } from '../points/history';
import { MAX_ADJUSTMENT } from '../points/points';
import { TIERS } from '../points/tiers';
import { endpoint } from './endpoint';
import { listOf, mallQuery, MAX_REASON_LENGTH, pageQuery, text, uuidParams } from './schemas';

export const MIN_SEARCH_LENGTH = 2;
export const MAX_SEARCH_RESULTS = 30;

const standingSchema = z.object({ balance: z.int(), tier: z.enum(TIERS), pointsEarned12m: z.int() });

/** `firstOn` and `lastOn` are last usable days. */
const expiringSchema = z.object({ points: z.int(), firstOn: z.string(), lastOn: z.string() });

const summarySchema = standingSchema.extend({
  /** Points that reversals could not take back from this person. Their next points pay it off. */
  debt: z.int().default(0),
  /** Undecided receipts, and what they would earn. `checking` of them are still with the automatic check. */
  awaiting: z.object({ receipts: z.int(), points: z.int(), checking: z.int() }),
  expiringSoon: expiringSchema.nullable(),
  expirySchedule: z.array(expiringSchema.extend({ month: z.string() })),
  /** The first day on a lower tier if nothing more is earned. */
  tierDrop: z.object({ on: z.string(), to: z.enum(TIERS) }).nullable(),
});
export type PointsSummary = z.infer<typeof summarySchema>;

const historyQuery = pageQuery.extend(historyFilterSchema.shape);
const historySchema = listOf(historyEntrySchema).extend({
  /** On the first page only: the totals of every month that the filter leaves. */
  months: z.array(monthTotalSchema),
});

const dashboardSchema = standingSchema.extend({
  activeVouchers: z.int(),
  recent: z.array(historyEntrySchema),
  /** The first day of the last twelve months. */
  from: z.string().nullable().default(null),
  /** The calendar months since then, oldest first, the outer two in part: earned from receipts that stand, with bonuses, and spent on rewards. */
  months: z.array(z.object({ month: z.string(), earned: z.int(), spent: z.int() })),
  /** Over the same twelve months as `pointsEarned12m`, as are the categories. */
  totals: z.object({ receipts: z.int(), amountIdr: z.int(), pointsSpent: z.int(), pointsExpired: z.int() }),
  categories: z.array(z.object({ category: categorySchema, receipts: z.int(), amountIdr: z.int() })),
});
export type Dashboard = z.infer<typeof dashboardSchema>;

const memberCardSchema = memberSchema
  .pick({ id: true, name: true, phone: true, email: true, createdAt: true })
  .extend(standingSchema.shape);
export type MemberCard = z.infer<typeof memberCardSchema>;

const staffMemberSchema = memberCardSchema.extend({
  ...summarySchema.shape,
  ...memberSchema.pick({ birthDate: true, suspension: true }).shape,
});
export type StaffMember = z.infer<typeof staffMemberSchema>;

export const adjustmentSchema = z.object({
  points: z
    .int()
    .min(-MAX_ADJUSTMENT)
    .max(MAX_ADJUSTMENT)
    .refine(points => points !== 0, 'invalid'),
  /** The member sees it. */
  reason: text(MAX_REASON_LENGTH),
});

export const pointsApi = {
  summary: endpoint({
    method: 'GET',
    path: '/me/points',
    access: 'member',
    summary: 'The balance, tier and expiry dates, with a page of the ledger, newest first',
    query: pageQuery,
    response: summarySchema.extend(listOf(pointTxnSchema).shape),
  }),
  history: endpoint({
    method: 'GET',
    path: '/me/history',
    access: 'member',
    summary: 'Transactions and receipts in one timeline, newest first',
    query: historyQuery,
    response: historySchema,
  }),
  dashboard: endpoint({
    method: 'GET',
    path: '/me/dashboard',
    access: 'member',
    summary: "The member's last twelve months in figures",
    response: dashboardSchema,
  }),
  findMembers: endpoint({
    method: 'GET',
    path: '/staff/members',
    access: 'staff',
    needs: 'members.view',
    summary: `Up to ${MAX_SEARCH_RESULTS} members with this phone number, or with these words in their name or e-mail address`,
    query: z.object({ q: text(254).min(MIN_SEARCH_LENGTH) }),
    response: listOf(memberCardSchema),
  }),
  member: endpoint({
    method: 'GET',
    path: '/staff/members/:id',
    access: 'staff',
    needs: 'members.view',
    summary: 'A member and their points',
    params: uuidParams,
    response: staffMemberSchema,
  }),
  memberHistory: endpoint({
    method: 'GET',
    path: '/staff/members/:id/history',
    access: 'staff',
    needs: 'members.view',
    summary: "A member's timeline. Of another mall's rows it shows only the date and the points",
    params: uuidParams,
    query: historyQuery,
    response: historySchema,
  }),
  adjust: endpoint({
    method: 'POST',
    path: '/staff/members/:id/adjustments',
    access: 'staff',
    needs: 'points.adjust',
    summary: 'Add points, or take them off with a negative number. Neither moves the tier. `mallId` is by default the caller’s first mall',
    params: uuidParams,
    body: adjustmentSchema.extend(mallQuery.shape),
    response: pointTxnSchema,
    mayWait: true,
  }),
};
