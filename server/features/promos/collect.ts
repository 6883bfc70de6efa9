import { hasEnded } from '../../../domain/common/period';
import { pointsToTier } from '../../../domain/points/tiers';
import { type Context, todayOf } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import { refusal, Refusal } from '../../platform/refusals/Refusal';
import { lockActivePerson } from '../members/person';
import { standingOf } from '../points/standing';
import { tryIssueVoucher } from '../vouchers/issue';
import { requireVisiblePromo } from './browse';
import { hasHadThisBirthday, holdingsOf } from './holdings';
import { recordTreat } from './shoppers';

export async function collectVoucher(tx: Database, ctx: Context, memberId: string, promoId: string) {
  await lockActivePerson(tx, memberId);
  const promo = await requireVisiblePromo(tx, ctx, memberId, promoId);
  const { voucherTemplateId: templateId, boundTenantId } = promo;
  if (hasEnded(promo, ctx.now())) return refusal(409, 'ended.promo');
  if (!templateId) return refusal(409, 'no_voucher');
  if (promo.earning?.kind === 'voucher') return refusal(409, 'won_by_spending');
  if (promo.minTier) {
    const { pointsEarned12m } = await standingOf(tx, ctx, memberId);
    const pointsNeeded = pointsToTier(promo.minTier, pointsEarned12m, ctx.programme.limits.tierThresholds);
    if (pointsNeeded > 0) return refusal(409, 'tier_locked', promo.minTier).with({ pointsNeeded });
  }
  const isBirthday = promo.audience?.birthMonth;
  if (isBirthday && hasHadThisBirthday(ctx, promo, await holdingsOf(tx, memberId, [templateId]))) return refusal(409, 'already_collected');
  const voucher = await tryIssueVoucher(tx, ctx, { memberId, promoId, templateId, boundTenantId, source: 'collected' });
  if (isBirthday && !(voucher instanceof Refusal)) await recordTreat(tx, memberId, todayOf(ctx));
  return voucher;
}
