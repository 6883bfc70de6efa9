import { z } from 'zod';
import { redemptionSchema, VOUCHER_STATUSES, voucherSchema, voucherTemplateInputSchema, voucherTemplateSchema } from '../vouchers/voucher';
import { endpoint } from './endpoint';
import { idParams, idSchema, instantSchema, listOf, MAX_PAGE_SIZE, pageQuery, uuidParams } from './schemas';

export const vouchersApi = {
  mine: endpoint({
    method: 'GET',
    path: '/me/vouchers',
    access: 'member',
    summary: "The member's vouchers: the active ones, then the others by when they were used or expired",
    query: pageQuery.extend({ status: z.enum(VOUCHER_STATUSES).optional(), limit: pageQuery.shape.limit.unwrap().default(MAX_PAGE_SIZE) }),
    response: listOf(voucherSchema),
  }),
  get: endpoint({
    method: 'GET',
    path: '/me/vouchers/:id',
    access: 'member',
    summary: "One of the member's vouchers",
    params: uuidParams,
    response: voucherSchema,
  }),
  redeem: endpoint({
    method: 'POST',
    path: '/staff/vouchers/redeem',
    access: 'staff',
    needs: 'vouchers.use',
    summary: 'Use a voucher at a tenant, by its scanned or typed code',
    body: redemptionSchema,
    response: voucherSchema,
  }),
  check: endpoint({
    method: 'POST',
    path: '/staff/vouchers/check',
    access: 'staff',
    needs: 'vouchers.use',
    summary: 'Answer as using the voucher would, and change nothing',
    body: redemptionSchema,
    response: voucherSchema,
  }),
  uses: endpoint({
    method: 'GET',
    path: '/staff/vouchers/uses',
    access: 'staff',
    needs: 'vouchers.use',
    summary: 'The vouchers that were used at a tenant, newest first, with nothing of their holders',
    query: pageQuery.extend({ tenantId: idSchema }),
    response: listOf(voucherSchema.pick({ id: true, title: true, code: true }).extend({ usedAt: instantSchema })),
  }),
  templates: endpoint({
    method: 'GET',
    path: '/staff/voucher-templates',
    access: 'staff',
    needs: 'vouchers.edit',
    summary: 'The voucher templates that the caller may use and edit, newest first, in one page',
    response: listOf(voucherTemplateSchema),
  }),
  createTemplate: endpoint({
    method: 'POST',
    path: '/staff/voucher-templates',
    access: 'staff',
    needs: 'vouchers.edit',
    summary: 'Create a voucher template',
    body: voucherTemplateInputSchema,
    response: voucherTemplateSchema,
  }),
  updateTemplate: endpoint({
    method: 'PATCH',
    path: '/staff/voucher-templates/:id',
    access: 'staff',
    needs: 'vouchers.edit',
    summary: 'Change a template. Vouchers already issued keep their title, terms, malls and expiry',
    params: idParams,
    body: voucherTemplateInputSchema.partial(),
    response: voucherTemplateSchema,
  }),
};
