import { hasEnded } from '../../../domain/common/period';
import { pointsToTier } from '../../../domain/points/tiers';
import type { Context } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import { refusal } from '../../platform/refusals/Refusal';
import { standingOf } from '../points/standing';
import { tryIssueVoucher } from '../vouchers/issue';
import { requireVisiblePromo } from './browse';

export async function collectVoucher(tx: Database, ctx: Context, memberId: string, promoId: string) {
  const promo = await requireVisiblePromo(tx, promoId, ctx.now());
  if (hasEnded(promo, ctx.now())) return refusal(409, 'ended.promo');
  if (!promo.voucherTemplateId) return refusal(409, 'no_voucher');
  if (promo.minTier) {
    const { pointsEarned12m } = await standingOf(tx, ctx, memberId);
    const pointsNeeded = pointsToTier(promo.minTier, pointsEarned12m, ctx.programme.limits.tierThresholds);
    if (pointsNeeded > 0) return refusal(409, 'tier_locked', promo.minTier).with({ pointsNeeded });
  }
  return tryIssueVoucher(tx, ctx, { memberId, promoId, templateId: promo.voucherTemplateId, source: 'collected' });
}
