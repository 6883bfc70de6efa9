import { addMs, DAY_MS } from '../../domain/common/time';
import type { Client } from './client';
import { WIB_MALL } from './fixtures';
import { START } from './testServer';

export const TEMPLATE = { title: 'Free coffee', terms: 'One cup.', perMemberLimit: 1, totalLimit: 100, validDays: 7 };

export const PROMO = {
  mallIds: [WIB_MALL],
  title: 'Coffee week',
  body: 'Come by for a cup.',
  memberOnly: false,
  startsAt: addMs(START, -DAY_MS).toISOString(),
  endsAt: addMs(START, 10 * DAY_MS).toISOString(),
};

async function create(staff: Client, path: string, fields: object) {
  const { status, body } = await staff.post(path, fields);
  if (status !== 200) throw new Error(`${path} answered ${status}: ${body.reason}`);
  return body;
}

export const addTemplate = (staff: Client, fields: object = {}) => create(staff, '/staff/voucher-templates', { ...TEMPLATE, ...fields });

export const addPromo = (staff: Client, fields: object = {}) => create(staff, '/staff/promos', { ...PROMO, ...fields });

/** A running promo with a voucher template of its own. */
export async function addOffer(staff: Client, template: object = {}, promo: object = {}) {
  return addPromo(staff, { voucherTemplateId: (await addTemplate(staff, template)).id, ...promo });
}

export const collect = (member: Client, promo: { id: string }, headers?: Record<string, string>) =>
  member.post(`/promos/${promo.id}/collect`, undefined, headers);
