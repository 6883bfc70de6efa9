import { DAY_MS } from '../../domain/common/time';
import type { HttpMember } from './httpClient';

/** Publishes a running, member-only promo with one voucher a member, through a running server. Returns its id. */
export async function publishOffer(staff: HttpMember, mallId: string, title: string, totalLimit = 100): Promise<string> {
  const template = await staff.post('/staff/voucher-templates', { title, terms: '', perMemberLimit: 1, totalLimit, validDays: 7 });
  const [startsAt, endsAt] = [-1, 7].map(days => new Date(Date.now() + days * DAY_MS));
  const fields = { mallIds: [mallId], title, body: 'For members, while vouchers last.', memberOnly: true, startsAt, endsAt };
  const promo = await staff.post('/staff/promos', { ...fields, voucherTemplateId: template.body.id });
  if (promo.status !== 200) throw new Error(`The promo was refused: ${promo.body.reason}`);
  return promo.body.id;
}
