import { z } from 'zod';
import { categorySchema } from '../common/category';
import { estimateInputSchema, promoChangesSchema, promoInputSchema, promoSchema, staffPromoSchema } from '../promos/promo';
import { prospectsSchema } from '../promos/prospects';
import { estimateSchema, promoResultsSchema } from '../promos/results';
import { voucherSchema } from '../vouchers/voucher';
import { endpoint } from './endpoint';
import { doneSchema, flagSchema, idParams, listOf, mallQuery, pageQuery } from './schemas';

export const promosApi = {
  list: endpoint({
    method: 'GET',
    path: '/promos',
    access: 'optional',
    summary: "The running promos that the caller may see, in one page, with a member's interests first",
    query: mallQuery.extend({ category: categorySchema.optional(), memberOnly: flagSchema.optional() }),
    response: listOf(promoSchema),
  }),
  get: endpoint({
    method: 'GET',
    path: '/promos/:id',
    access: 'optional',
    summary: 'A running or ended promo, or 404 when the caller may not see it',
    params: idParams,
    response: promoSchema,
  }),
  prospects: endpoint({
    method: 'GET',
    path: '/me/prospects',
    access: 'member',
    summary: 'The promos that pay on a receipt that the member could claim today, with all that a preview of its bonuses needs',
    response: prospectsSchema,
  }),
  markOpened: endpoint({
    method: 'POST',
    path: '/promos/:id/opened',
    access: 'member',
    summary: 'Count the member, once, among those who opened this promo',
    params: idParams,
    isRepeatable: true,
    response: doneSchema,
  }),
  collect: endpoint({
    method: 'POST',
    path: '/promos/:id/collect',
    access: 'member',
    summary: "Collect the promo's voucher",
    params: idParams,
    response: voucherSchema,
  }),
};

const onePromo = { access: 'staff', needs: 'promos.edit', params: idParams, response: staffPromoSchema } as const;

export const staffPromosApi = {
  list: endpoint({
    method: 'GET',
    path: '/staff/promos',
    access: 'staff',
    needs: 'promos.edit',
    summary: 'The promos that the caller may edit, drafts too, newest first',
    query: pageQuery,
    response: listOf(staffPromoSchema),
  }),
  create: endpoint({
    method: 'POST',
    path: '/staff/promos',
    access: 'staff',
    needs: 'promos.edit',
    summary: 'Create a promo',
    body: promoInputSchema,
    response: staffPromoSchema,
  }),
  estimate: endpoint({
    method: 'POST',
    path: '/staff/promos/estimate',
    access: 'staff',
    needs: 'promos.edit',
    summary: "The size of a promo's audience, and what it would have given on the last 30 days of claims. It changes nothing",
    body: estimateInputSchema,
    isRepeatable: true,
    response: estimateSchema,
  }),
  get: endpoint({ ...onePromo, method: 'GET', path: '/staff/promos/:id', summary: 'A promo, for editing' }),
  update: endpoint({
    ...onePromo,
    method: 'PATCH',
    path: '/staff/promos/:id',
    summary: 'Change a promo, or publish or withdraw it through its status',
    body: promoChangesSchema,
  }),
  end: endpoint({
    ...onePromo,
    method: 'POST',
    path: '/staff/promos/:id/end',
    summary: 'End a running promo now. Its vouchers stay valid',
  }),
  archive: endpoint({
    ...onePromo,
    method: 'DELETE',
    path: '/staff/promos/:id',
    summary: 'Archive a promo, which hides it from everyone. Its vouchers stay valid. One that had not ended pays no more bonuses',
    query: z.object({ unlessRunning: flagSchema.optional() }),
    response: doneSchema,
  }),
  results: endpoint({
    ...onePromo,
    method: 'GET',
    path: '/staff/promos/:id/results',
    summary: 'Members notified and who opened it, and vouchers collected and used, by day, with all that it gave and cost',
    response: promoResultsSchema,
  }),
};
