import { z } from 'zod';
import { claimSchema } from '../claims/claim';
import { correctionsSchema } from '../claims/correction';
import { receiptSchema } from '../claims/receipt';
import { endpoint } from './endpoint';
import { idSchema, instantSchema, listOf, mallQuery, pageQuery, uuidParams } from './schemas';

const MAX_WAIT_SECONDS = 20;

export const receiptsApi = {
  submit: endpoint({
    method: 'POST',
    path: '/receipts',
    access: 'member',
    summary: 'Claim points for a receipt. A refusal that leaves a rejected row names it in `receiptId`',
    body: claimSchema,
    hasImage: true,
    response: receiptSchema,
  }),
  list: endpoint({
    method: 'GET',
    path: '/me/receipts',
    access: 'member',
    summary: "The member's receipts, newest first",
    query: pageQuery,
    response: listOf(receiptSchema),
  }),
  get: endpoint({
    method: 'GET',
    path: '/me/receipts/:id',
    access: 'member',
    summary: 'One receipt. With `wait`, the answer is held for up to that many seconds while the claim is pending',
    params: uuidParams,
    query: z.object({ wait: z.coerce.number<number>().min(0).max(MAX_WAIT_SECONDS).default(0) }),
    response: receiptSchema,
  }),
  correct: endpoint({
    method: 'POST',
    path: '/me/receipts/:id/correct',
    access: 'member',
    summary: 'Change any of the four fields of a claim in review. It is `pending` again, and checked like a new claim',
    params: uuidParams,
    body: correctionsSchema.partial(),
    response: receiptSchema,
  }),
  withdraw: endpoint({
    method: 'POST',
    path: '/me/receipts/:id/withdraw',
    access: 'member',
    summary: 'Take back a claim in review. It is then `rejected`, with the `rejectCode` `withdrawn`',
    params: uuidParams,
    response: receiptSchema,
  }),
  upload: endpoint({
    method: 'GET',
    path: '/me/uploads/:key',
    access: 'member',
    summary: 'What became of the claim that was sent with this Idempotency-Key: its receipt, its refusal, or 404 if it never arrived',
    params: z.object({ key: idSchema }),
    response: receiptSchema,
  }),
  takeUp: endpoint({
    method: 'POST',
    path: '/me/receipts/:id/take-up',
    access: 'member',
    summary: 'Claim again what was refused as already submitted, with its photo and its first date. Returns the new claim',
    params: uuidParams,
    response: receiptSchema,
  }),
  dailyQuota: endpoint({
    method: 'GET',
    path: '/me/claim-allowance',
    access: 'member',
    summary: 'How many more claims the member may submit today',
    response: z.object({ claimsLeft: z.int(), resetsAt: instantSchema }),
  }),
  sample: endpoint({
    method: 'GET',
    path: '/demo/sample-receipt',
    access: 'member',
    summary: "In the demo only, a fresh receipt from one of the mall's tenants, and the fields printed on it",
    query: mallQuery,
    response: z.object({
      jpegBase64: z.string(),
      mallId: z.string(),
      tenantId: z.string(),
      receiptNo: z.string(),
      purchaseDate: z.string(),
      amountIdr: z.int(),
    }),
  }),
};
