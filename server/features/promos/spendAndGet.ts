import { eq } from 'drizzle-orm';
import { vouchersFor } from '../../../domain/points/earning';
import type { EarningRule } from '../../../domain/promos/terms';
import { normalizeCode } from '../../../domain/vouchers/voucher';
import type { Notice } from '../../../locales/server/notices';
import type { Staff } from '../../platform/access/Staff';
import type { Context } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import { Refusal } from '../../platform/refusals/Refusal';
import { lockPerson } from '../members/person';
import { notify } from '../notifications/notify';
import { tryIssueVoucher } from '../vouchers/issue';
import { lockOffers } from '../vouchers/offers';
import type { Scan } from '../vouchers/redeem';
import { vouchers } from '../vouchers/tables';
import { undoUse } from '../vouchers/uses';
import { getVoucher, takeBackVouchers } from '../vouchers/wallet';
import { withStandings } from './prospects';
import { promos } from './tables';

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

/** Returns how many were voided. A voucher that was used stays won, so the same spending must be made again before the next one. */
export async function takeBackUnearned(tx: Database, ctx: Context, memberId: string, promoId: string, rule: EarningRule): Promise<number> {
  const [standing] = (await withStandings(tx, ctx, { memberId }, [{ id: promoId }])).promos;
  const unearned = standing ? standing.vouchersWon - vouchersFor(rule, standing.spentIdr) : 0;
  const voided = unearned > 0 ? await takeBackVouchers(tx, ctx, { memberId, promoId }, unearned) : [];
  for (const voucher of voided) await tellHolder(tx, ctx, voucher, { code: 'voucher_voided', values: { title: voucher.title } });
  return voided.length;
}

/** Undoes a use at the till. A voucher whose spending was refunded meanwhile is then voided, as an unused one would have been. */
export async function undoUseIfEarned(tx: Database, ctx: Context, staff: Staff, scan: Scan & { usedAt?: string }) {
  const [won] = await tx
    .select({ memberId: vouchers.memberId, promoId: promos.id, rule: promos.earning })
    .from(vouchers)
    .innerJoin(promos, eq(promos.id, vouchers.promoId))
    .where(eq(vouchers.code, normalizeCode(scan.code)));
  if (won?.rule?.kind !== 'voucher') return undoUse(tx, ctx, staff, scan);
  await lockPerson(tx, won.memberId);
  await lockOffers(tx);
  const { id } = await undoUse(tx, ctx, staff, scan);
  await takeBackUnearned(tx, ctx, won.memberId, won.promoId, won.rule);
  return getVoucher({ ...ctx, db: tx }, won.memberId, id);
}
