import { randomInt } from 'node:crypto';
import { and, eq, lt, sql } from 'drizzle-orm';
import { DAY_MS, later } from '../../domain/time';
import { CODE_ALPHABET, CODE_LENGTH, REMINDER_LEAD_MS, type VoucherSource } from '../../domain/voucher';
import type { Context } from '../context';
import { type Database, single } from '../database/Database';
import { found, Refusal } from '../http/Refusal';
import { lockMember } from '../members/members';
import { vouchers, voucherTemplates } from './tables';
import { type PresentedVoucher, presentVoucher } from './wallet';

interface Wording {
  memberId: string;
  title: string;
  terms: string;
  mallIds: string[];
  validDays: number;
}

interface Origin {
  templateId: string;
  source: VoucherSource;
  promoId?: string;
}

const allGone = () => new Refusal(409, 'all_gone', { en: 'all vouchers are gone', id: 'voucher sudah habis' });

const atMemberLimit = (source: VoucherSource) =>
  source === 'collected'
    ? new Refusal(409, 'already_collected', { en: 'already collected', id: 'sudah diambil' })
    : new Refusal(409, 'member_limit', {
        en: 'already collected as often as one member may',
        id: 'batas penukaran per member sudah tercapai',
      });

const newCode = () => Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length))).join('');

/** A voucher's own copy of its wording, with a fresh code and its dates. */
export function draftVoucher({ memberId, title, terms, mallIds, validDays }: Wording, issuedAt: Date) {
  const validUntil = later(issuedAt, validDays * DAY_MS);
  return { memberId, title, terms, mallIds, code: newCode(), issuedAt, validUntil, remindAt: later(validUntil, -REMINDER_LEAD_MS) };
}

async function insertVoucher(tx: Database, now: Date, wording: Wording, origin: Origin | { source: VoucherSource }) {
  const voucher = { ...draftVoucher(wording, now), ...origin };
  return presentVoucher(single(await tx.insert(vouchers).values(voucher).returning()), now);
}

type Order = Origin & { memberId: string };

/** Issues one of a template's vouchers within both of its limits. A refusal is returned if nothing was written yet, and else thrown. */
export async function tryIssueVoucher(tx: Database, ctx: Context, { memberId, ...origin }: Order): Promise<PresentedVoucher | Refusal> {
  await lockMember(tx, memberId);
  const thisTemplate = eq(voucherTemplates.id, origin.templateId);
  const held = tx.$count(vouchers, and(eq(vouchers.memberId, memberId), eq(vouchers.templateId, origin.templateId)));
  const { template, heldCount } = found(
    await tx.select({ template: voucherTemplates, heldCount: held }).from(voucherTemplates).where(thisTemplate)
  );
  if (heldCount >= template.perMemberLimit) return atMemberLimit(origin.source);
  if (template.issued >= template.totalLimit) return allGone();

  const voucher = await insertVoucher(tx, ctx.now(), { ...template, memberId }, origin);
  // Last, because everyone in a rush waits for this row until its holder commits.
  const counted = await tx
    .update(voucherTemplates)
    .set({ issued: sql`${voucherTemplates.issued} + 1` })
    .where(and(thisTemplate, lt(voucherTemplates.issued, voucherTemplates.totalLimit)))
    .returning({ id: voucherTemplates.id });
  if (counted.length === 0) throw allGone();
  return voucher;
}

/** The same with every refusal thrown, which undoes what the transaction wrote before, such as spent points. */
export async function issueVoucher(tx: Database, ctx: Context, order: Order): Promise<PresentedVoucher> {
  const outcome = await tryIssueVoucher(tx, ctx, order);
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}

/** The voucher with which a gift is picked up. It has no template: the reward's stock is its limit. */
export const issuePickUpVoucher = (tx: Database, ctx: Context, wording: Wording): Promise<PresentedVoucher> =>
  insertVoucher(tx, ctx.now(), wording, { source: 'redeemed' });
