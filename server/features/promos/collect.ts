import { hasEnded } from '../../../domain/common/period';
import { pointsToTier, type Tier } from '../../../domain/points/tiers';
import type { Context } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import { Refusal } from '../../platform/refusals/Refusal';
import { standingOf } from '../points/standing';
import { tryIssueVoucher } from '../vouchers/issue';
import { requireVisiblePromo } from './browse';

function tierLocked(tier: Tier, pointsNeeded: number): Refusal {
  const name = tier.charAt(0).toUpperCase() + tier.slice(1);
  return new Refusal(409, 'tier_locked', { en: `needs ${name} membership`, id: `perlu keanggotaan ${name}` }, { pointsNeeded });
}

export async function collectVoucher(tx: Database, ctx: Context, memberId: string, promoId: string) {
  const promo = await requireVisiblePromo(tx, promoId, ctx.now());
  if (hasEnded(promo, ctx.now())) return new Refusal(409, 'ended', { en: 'this promo has ended', id: 'promo ini sudah berakhir' });
  if (!promo.voucherTemplateId) {
    return new Refusal(409, 'no_voucher', { en: 'this promo offers no voucher', id: 'promo ini tidak menyediakan voucher' });
  }
  if (promo.minTier) {
    const { pointsEarned12m } = await standingOf(tx, ctx, memberId);
    const pointsNeeded = pointsToTier(promo.minTier, pointsEarned12m, ctx.programme.limits.tierThresholds);
    if (pointsNeeded > 0) return tierLocked(promo.minTier, pointsNeeded);
  }
  return tryIssueVoucher(tx, ctx, { memberId, promoId, templateId: promo.voucherTemplateId, source: 'collected' });
}
