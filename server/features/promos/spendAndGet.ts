import { vouchersFor } from '../../../domain/points/earning';
import type { EarningRule } from '../../../domain/promos/terms';
import type { Notice } from '../../../locales/server/notices';
import type { Context } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import { Refusal } from '../../platform/refusals/Refusal';
import { notify } from '../notifications/notify';
import { tryIssueVoucher } from '../vouchers/issue';
import { takeBackVouchers } from '../vouchers/wallet';
import { withStandings } from './prospects';

export interface WonFrom {
  id: string;
  title: string;
  voucherTemplateId: string | null;
  boundTenantId: string | null;
}

function tellHolder(tx: Database, ctx: Context, { id, memberId }: { id: string; memberId: string }, notice: Notice) {
  const occasion = `${notice.code}:${id}`;
  return notify(tx, memberId, { kind: 'receipt', occasion, notice, targetType: 'voucher', targetId: id, sentAt: ctx.now() });
}

/** Returns how many were issued, which is fewer when the template's last ones have just been collected elsewhere. */
export async function issueWon(tx: Database, ctx: Context, memberId: string, promo: WonFrom, due: number): Promise<number> {
  const { id: promoId, voucherTemplateId, boundTenantId } = promo;
  const order = { memberId, promoId, boundTenantId, templateId: String(voucherTemplateId), source: 'collected' } as const;
  for (let issued = 0; issued < due; issued++) {
    const voucher = await tryIssueVoucher(tx, ctx, order);
    if (voucher instanceof Refusal) return issued;
    await tellHolder(tx, ctx, voucher, { code: 'voucher_won', values: { title: voucher.title, promo: promo.title } });
  }
  return due;
}

/** A voucher that was used stays won, so the same spending must be made again before the next one. */
export async function takeBackUnearned(tx: Database, ctx: Context, memberId: string, promoId: string, rule: EarningRule): Promise<void> {
  const [standing] = (await withStandings(tx, ctx, { memberId }, [{ id: promoId }])).promos;
  const unearned = standing ? standing.vouchersWon - vouchersFor(rule, standing.spentIdr) : 0;
  if (unearned <= 0) return;
  for (const voucher of await takeBackVouchers(tx, ctx, { memberId, promoId }, unearned)) {
    await tellHolder(tx, ctx, voucher, { code: 'voucher_voided', values: { title: voucher.title } });
  }
}
