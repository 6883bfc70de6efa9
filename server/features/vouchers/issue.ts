import { randomInt, randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { addMs, DAY_MS } from '../../../domain/common/time';
import { CODE_ALPHABET, CODE_LENGTH, REMINDER_LEAD_MS, type VoucherSource } from '../../../domain/vouchers/voucher';
import type { Context } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import { statement } from '../../platform/database/statement';
import { firstOrNotFound, refusal, Refusal } from '../../platform/refusals/Refusal';
import { lockActivePerson, ofPerson } from '../members/person';
import type { VoucherRow } from './tables';
import { type PresentedVoucher, presentVoucher } from './wallet';

const value = sql.placeholder;

interface Wording {
  memberId: string;
  title: string;
  terms: string;
  mallIds: string[];
  valueIdr?: number | null;
  validDays: number;
}

interface Origin {
  /** For a voucher that the ledger has already named. */
  id?: string;
  templateId: string;
  source: VoucherSource;
  promoId?: string;
}

const allGone = () => refusal(409, 'all_gone');

const atMemberLimit = (source: VoucherSource) => refusal(409, source === 'collected' ? 'already_collected' : 'member_limit');

const newCode = () => Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length))).join('');

/** A voucher's own copy of its wording and value, with a fresh code and its dates. */
export function draftVoucher({ memberId, title, terms, mallIds, valueIdr = null, validDays }: Wording, issuedAt: Date) {
  const validUntil = addMs(issuedAt, validDays * DAY_MS);
  const remindAt = addMs(validUntil, -REMINDER_LEAD_MS);
  return { memberId, title, terms, mallIds, valueIdr, code: newCode(), issuedAt, validUntil, remindAt };
}

function newVoucher(now: Date, wording: Wording, origin: Partial<Origin> & Pick<Origin, 'source'>): VoucherRow {
  const { id = randomUUID(), templateId = null, promoId = null, source } = origin;
  return { ...draftVoucher(wording, now), id, templateId, promoId, source, usedAt: null, usedAtTenantId: null };
}

const INSERT = sql`
  insert into vouchers (id, member_id, template_id, promo_id, code, title, terms, mall_ids, value_idr, source,
    issued_at, valid_until, remind_at)
  select ${value('id')}::uuid, ${value('memberId')}::uuid, ${value('templateId')}::text, ${value('promoId')}::text, ${value('code')}::text,
    ${value('title')}::text, ${value('terms')}::text, ${value('mallIds')}::text[], ${value('valueIdr')}::int, ${value('source')}::text,
    ${value('issuedAt')}::timestamptz, ${value('validUntil')}::timestamptz, ${value('remindAt')}::timestamptz`;

const insertVoucher = statement<VoucherRow>('voucher_insert', INSERT);

// Everyone in a rush waits for the template's row until its holder commits, so it is counted last, and in the same trip.
const insertCounted = statement<VoucherRow, { id: string }>(
  'voucher_insert_counted',
  sql`
  with counted as (
    update voucher_templates set issued = issued + 1 where id = ${value('templateId')} and issued < total_limit returning id
  )
  ${INSERT} from counted returning id`
);

const readTemplate = statement<
  { memberId: string; templateId: string },
  Omit<Wording, 'memberId'> & { isAtLimit: boolean; isGone: boolean }
>(
  'voucher_template_for_member',
  sql`
  select title, terms, mall_ids as "mallIds", value_idr as "valueIdr", valid_days as "validDays", issued >= total_limit as "isGone",
    (select count(*) from vouchers where ${ofPerson(sql`member_id`, value('memberId'))} and template_id = t.id)
      >= per_member_limit as "isAtLimit"
  from voucher_templates t where id = ${value('templateId')}`
);

type VoucherOrder = Origin & { memberId: string };

/** Issues one of a template's vouchers within both of its limits. A refusal is returned, with nothing written. */
export async function tryIssueVoucher(
  tx: Database,
  ctx: Context,
  { memberId, ...origin }: VoucherOrder
): Promise<PresentedVoucher | Refusal> {
  await lockActivePerson(tx, memberId);
  const template = firstOrNotFound(await readTemplate(tx, { memberId, templateId: origin.templateId }));
  if (template.isAtLimit) return atMemberLimit(origin.source);
  if (template.isGone) return allGone();

  const voucher = newVoucher(ctx.now(), { ...template, memberId }, origin);
  return (await insertCounted(tx, voucher)).length > 0 ? presentVoucher(voucher, voucher.issuedAt) : allGone();
}

/** The same with the refusal thrown, which undoes what the transaction wrote before, such as spent points. */
export async function issueVoucher(tx: Database, ctx: Context, order: VoucherOrder): Promise<PresentedVoucher> {
  const outcome = await tryIssueVoucher(tx, ctx, order);
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}

/** The voucher with which a gift is picked up. It has no template: the reward's stock is its limit. */
export async function issuePickUpVoucher(tx: Database, ctx: Context, order: Wording & Pick<Origin, 'id'>): Promise<PresentedVoucher> {
  const voucher = newVoucher(ctx.now(), order, { id: order.id, source: 'redeemed' });
  await insertVoucher(tx, voucher);
  return presentVoucher(voucher, voucher.issuedAt);
}
