import { randomInt, randomUUID } from 'node:crypto';
import { type SQL, sql } from 'drizzle-orm';
import { addMs, DAY_MS, type Instant } from '../../../domain/common/time';
import { CODE_ALPHABET, CODE_LENGTH, REMINDER_LEAD_MS, type VoucherSource } from '../../../domain/vouchers/voucher';
import type { Context } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import { withCommit } from '../../platform/database/pipelining';
import { statement } from '../../platform/database/statement';
import { onViolationOf } from '../../platform/database/violations';
import { firstOrNotFound, refusal, Refusal } from '../../platform/refusals/Refusal';
import { isAtLimit, offerColumns } from './offers';
import type { VoucherRow } from './tables';
import { type PresentedVoucher, presentVoucher } from './wallet';

const value = sql.placeholder;

interface Wording {
  memberId: string;
  title: string;
  terms: string;
  mallIds: string[];
  tenantIds?: string[];
  valueIdr?: number | null;
  minSpendIdr?: number | null;
  validDays: number;
  /** Cuts `validDays` short. */
  validUntil?: Instant | null;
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

export const reminderFor = (validUntil: Date) => addMs(validUntil, -REMINDER_LEAD_MS);

/** A voucher's own copy of its wording and value, with a fresh code and its dates. */
export function draftVoucher(wording: Wording, issuedAt: Date) {
  const { memberId, title, terms, mallIds, tenantIds = [], valueIdr = null, minSpendIdr = null } = wording;
  const fullTerm = addMs(issuedAt, wording.validDays * DAY_MS);
  const validUntil = wording.validUntil && new Date(wording.validUntil) < fullTerm ? new Date(wording.validUntil) : fullTerm;
  const dates = { issuedAt, validUntil, remindAt: reminderFor(validUntil) };
  return { memberId, title, terms, mallIds, tenantIds, valueIdr, minSpendIdr, code: newCode(), ...dates };
}

function newVoucher(now: Date, wording: Wording, origin: Partial<Origin> & Pick<Origin, 'source'>): VoucherRow {
  const { id = randomUUID(), templateId = null, promoId = null, source } = origin;
  return {
    ...draftVoucher(wording, now),
    id,
    templateId,
    promoId,
    source,
    usedAt: null,
    usedAtTenantId: null,
    usedAtDeskMallId: null,
    voidedAt: null,
  };
}

const INSERT = sql`
  insert into vouchers (id, member_id, template_id, promo_id, code, title, terms, mall_ids, tenant_ids, value_idr, min_spend_idr, source,
    issued_at, valid_until, remind_at)
  select ${value('id')}::uuid, ${value('memberId')}::uuid, ${value('templateId')}::text, ${value('promoId')}::text, ${value('code')}::text,
    ${value('title')}::text, ${value('terms')}::text, ${value('mallIds')}::text[], ${value('tenantIds')}::text[],
    ${value('valueIdr')}::int, ${value('minSpendIdr')}::int, ${value('source')}::text,
    ${value('issuedAt')}::timestamptz, ${value('validUntil')}::timestamptz, ${value('remindAt')}::timestamptz`;

const insertVoucher = statement<VoucherRow>('voucher_insert', INSERT);

// Everyone in a rush waits for the template's row until its holder commits, so it is counted last, and in the same trip.
const countedIf = (condition: SQL) => sql`
  with counted as (
    update voucher_templates set issued = issued + 1 where id = ${value('templateId')} and ${condition} returning id
  )
  ${INSERT} from counted returning id`;

const insertIfLeft = statement<VoucherRow, { id: string }>('voucher_insert_if_left', countedIf(sql`issued < total_limit`));
const insertOrFail = statement<VoucherRow>('voucher_insert_or_fail', countedIf(sql`true`));

const offer = offerColumns(value('now'), value('boundTenantId'));

const readTemplate = statement<
  { memberId: string; templateId: string; now: Date; boundTenantId: string | null },
  Omit<Wording, 'memberId'> & { tenantNames: string[]; isAtLimit: boolean; isGone: boolean; isClosed: boolean }
>(
  'voucher_template_for_member',
  sql`
  select title, terms, mall_ids as "mallIds", ${offer.tenantIds} as "tenantIds", ${offer.tenantNames} as "tenantNames",
    value_idr as "valueIdr", min_spend_idr as "minSpendIdr", valid_days as "validDays", to_json(valid_until) as "validUntil",
    issued >= total_limit as "isGone", ${offer.isClosed} as "isClosed", ${isAtLimit(value('memberId'))} as "isAtLimit"
  from voucher_templates where id = ${value('templateId')}`
);

export interface VoucherOrder extends Origin {
  memberId: string;
  /** The one tenant that takes it, unless the template names its own. */
  boundTenantId?: string | null;
}

/** The voucher that a template would give a person who is locked, or why it would not. Nothing is written. */
export async function draftFromTemplate(tx: Database, ctx: Context, order: VoucherOrder): Promise<PresentedVoucher | Refusal> {
  const { memberId, boundTenantId = null, ...origin } = order;
  const now = ctx.now();
  const template = firstOrNotFound(await readTemplate(tx, { memberId, templateId: origin.templateId, now, boundTenantId }));
  if (template.isAtLimit) return atMemberLimit(origin.source);
  if (template.isClosed) return refusal(409, 'ended.voucher');
  if (template.isGone) return allGone();
  return presentVoucher({ ...newVoucher(now, { ...template, memberId }, origin), tenantNames: template.tenantNames }, now);
}

/** Issues one of a template's vouchers within its limits, to a person who is locked. A refusal is returned, with nothing written. */
export async function tryIssueVoucher(tx: Database, ctx: Context, order: VoucherOrder): Promise<PresentedVoucher | Refusal> {
  const draft = await draftFromTemplate(tx, ctx, order);
  return draft instanceof Refusal || (await insertIfLeft(tx, draft)).length > 0 ? draft : allGone();
}

/** For a voucher that was paid for: if the last one has just gone, the whole transaction fails. */
export const issueDrafted = (tx: Database, draft: VoucherRow) =>
  withCommit(tx, insertOrFail(tx, draft).catch(onViolationOf('voucher_templates_within_limit', allGone)));

/** The voucher with which a gift is picked up. It has no template: the reward's stock is its limit. */
export async function issuePickUpVoucher(tx: Database, ctx: Context, order: Wording & Pick<Origin, 'id'>): Promise<PresentedVoucher> {
  const voucher = newVoucher(ctx.now(), order, { id: order.id, source: 'redeemed' });
  await withCommit(tx, insertVoucher(tx, voucher));
  return presentVoucher(voucher, voucher.issuedAt);
}
