import { z } from 'zod';
import {
  approvalSchema,
  claimCaseSchema,
  claimRejectionSchema,
  reversalSchema,
  reviewReasonSchema,
  staffReceiptSchema,
} from '../claims/review';
import { endpoint } from './endpoint';
import { flagSchema, idSchema, listOf, mallQuery, optionalText, pageQuery, uuidParams } from './schemas';

const staffQuery = pageQuery.extend({ mallId: idSchema.optional(), tenantId: idSchema.optional() });
const reasonCounts = z.array(z.object({ reason: reviewReasonSchema, count: z.int() }));
const decision = { method: 'POST', access: 'staff', needs: 'claims.review', params: uuidParams, response: staffReceiptSchema } as const;
const vouchedSchema = staffReceiptSchema.extend({
  /** How many examples the receipt's till has with this one. Null when it taught nothing, or its photo must be read again first. */
  tillExamples: z.int().nullable().default(null),
});

export const reviewApi = {
  queue: endpoint({
    method: 'GET',
    path: '/staff/receipts',
    access: 'staff',
    needs: 'claims.review',
    summary: "The claims in review at the caller's malls, oldest first. Of the filters, only `mallId` narrows the counts",
    query: staffQuery.extend({ reason: reviewReasonSchema.optional(), isOverdue: flagSchema.optional() }),
    response: listOf(staffReceiptSchema).extend({ counts: z.object({ waiting: z.int(), overdue: z.int(), reasons: reasonCounts }) }),
  }),
  decided: endpoint({
    method: 'GET',
    path: '/staff/receipts/decided',
    access: 'staff',
    needs: 'claims.review',
    summary:
      "Decided claims, newest first. `q` is a receipt number, a total, a member's e-mail address or phone number, or part of a tenant's or member's name",
    query: staffQuery.extend({ q: optionalText(100).optional(), outcome: z.enum(['approved', 'rejected']).optional() }),
    response: listOf(staffReceiptSchema),
  }),
  summary: endpoint({
    method: 'GET',
    path: '/staff/receipts/summary',
    access: 'staff',
    needs: 'claims.review',
    summary: 'How the claims of the last days were decided',
    query: mallQuery.extend({ days: z.coerce.number<number>().int().min(1).max(90).default(30) }),
    response: z.object({
      claims: z.int(),
      autoApproved: z.int(),
      /** Of `claims`, those that their members corrected. */
      corrected: z.int().default(0),
      /** These are not among `claims`. */
      withdrawn: z.int().default(0),
      decidedByStaff: z.int(),
      decidedLate: z.int(),
      medianDecisionMinutes: z.number().nullable(),
      tenants: z.array(z.object({ tenantId: z.string(), tenantName: z.string(), reviewed: z.int(), reasons: reasonCounts })),
    }),
  }),
  get: endpoint({
    method: 'GET',
    path: '/staff/receipts/:id',
    access: 'staff',
    needs: 'claims.review',
    summary: "A claim with its reading, its look-alikes and the member's recent claims",
    params: uuidParams,
    response: claimCaseSchema,
  }),
  approve: endpoint({
    ...decision,
    path: '/staff/receipts/:id/approve',
    summary: 'Approve a claim, with any corrections, and optionally keep an alias for its tenant',
    body: approvalSchema.nullish(),
    response: vouchedSchema,
    mayWait: true,
  }),
  reject: endpoint({ ...decision, path: '/staff/receipts/:id/reject', summary: 'Reject a claim in review', body: claimRejectionSchema }),
  reverse: endpoint({
    ...decision,
    path: '/staff/receipts/:id/reverse',
    needs: 'claims.reverse',
    summary:
      "Take back an approved receipt's points, or with `refundIdr` a part of them. It keeps its number, unless the preset is `not_genuine` or `someone_elses`",
    body: reversalSchema,
  }),
  confirm: endpoint({
    ...decision,
    path: '/staff/receipts/:id/confirm',
    summary: 'Vouch for an automatic approval, which then counts as one that staff approved',
    response: vouchedSchema,
  }),
};
