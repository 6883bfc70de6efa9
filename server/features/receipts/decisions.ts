import { eq } from 'drizzle-orm';
import { inLanguages, type InLanguages } from '../../../domain/common/language';
import { formatRupiah, groupDigits } from '../../../domain/common/money';
import { earningOf } from '../../../domain/points/earning';
import { REJECT_WORDS, withTyped } from '../../../locales/server/rejections';
import type { Context } from '../../platform/context/Context';
import { type Database, single } from '../../platform/database/Database';
import { lockMember } from '../members/members';
import { notify } from '../notifications/notify';
import { postEarning } from '../points/ledger';
import { namedReceipt, type NamedReceipt } from './queries';
import { type ReceiptRow, receipts } from './tables';

/** Every change to a claim holds its member first and then its row. */
export async function lockClaim(tx: Database, { id, memberId }: ReceiptRow): Promise<ReceiptRow> {
  await lockMember(tx, memberId);
  return single(await tx.select().from(receipts).where(eq(receipts.id, id)).for('no key update'));
}

export async function changeClaim(tx: Database, id: string, changes: Partial<ReceiptRow>): Promise<void> {
  await tx.update(receipts).set(changes).where(eq(receipts.id, id));
}

function wordsFor({ receipt, tenantName }: NamedReceipt): { title: InLanguages; body: InLanguages } {
  const amount = formatRupiah(receipt.amountIdr);
  const [en, id] = [`Your ${amount} receipt from ${tenantName}`, `Struk ${amount} dari ${tenantName}`];
  const why = inLanguages(language =>
    withTyped(receipt.rejectCode && REJECT_WORDS[language](receipt)[receipt.rejectCode], receipt.rejectReason)
  );
  if (receipt.reversedAt) {
    return {
      title: { en: 'Receipt reversed', id: 'Struk dibatalkan' },
      body: { en: `${en} no longer earns points: ${why.en}`, id: `${id} tidak lagi mendapat poin: ${why.id}` },
    };
  }
  if (receipt.status === 'rejected') {
    return {
      title: { en: 'Receipt not accepted', id: 'Struk ditolak' },
      body: { en: `${en} was rejected: ${why.en}`, id: `${id} ditolak: ${why.id}` },
    };
  }
  return {
    title: { en: `You earned ${receipt.points.toLocaleString('en-US')} points`, id: `Anda mendapat ${groupDigits(receipt.points)} poin` },
    body: { en: `${en} was approved.`, id: `${id} telah disetujui.` },
  };
}

/** Records a decision on a locked claim and tells its member. */
export async function decide(tx: Database, ctx: Context, id: string, decision: Partial<ReceiptRow>): Promise<NamedReceipt> {
  await changeClaim(tx, id, decision);
  const named = await namedReceipt(tx, id);
  const occasion = `receipt:${id}:${named.receipt.status}`;
  await notify(tx, named.receipt.memberId, {
    ...wordsFor(named),
    kind: 'receipt',
    occasion,
    targetType: 'receipt',
    targetId: id,
    sentAt: ctx.now(),
  });
  return named;
}

/** Posts a locked claim's points. Without `decidedBy` the approval is automatic. */
export async function approve(tx: Database, ctx: Context, receipt: ReceiptRow, extra: Partial<ReceiptRow>) {
  const { id, memberId } = receipt;
  const { points, tierPoints } = earningOf(receipt);
  const { balance, tier, previousTier } = await postEarning(tx, ctx, { memberId, receiptId: id, points, tierPoints });
  return decide(tx, ctx, id, {
    ...extra,
    status: extra.decidedBy ? 'approved' : 'auto_approved',
    points,
    newBalance: balance,
    tierGained: tier === previousTier ? null : tier,
    decidedAt: ctx.now(),
  });
}
