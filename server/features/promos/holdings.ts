import { and, desc, inArray, isNull } from 'drizzle-orm';
import { dateIn } from '../../../domain/common/time';
import { monthOf } from '../../../domain/points/pointsOutlook';
import { voucherStatus } from '../../../domain/vouchers/voucher';
import { type Context, todayOf } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import { ofPerson } from '../members/person';
import { vouchers, type VoucherTemplateRow } from '../vouchers/tables';
import type { PromoRow } from './tables';

/** A person's vouchers of these templates, latest first. */
export async function holdingsOf(db: Database, memberId: string, templateIds: string[]) {
  if (templateIds.length === 0) return [];
  const { id, memberId: holderId, templateId, promoId, issuedAt, validUntil, usedAt } = vouchers;
  return db
    .select({ id, holderId, templateId, promoId, issuedAt, validUntil, usedAt })
    .from(vouchers)
    .where(and(ofPerson(holderId, memberId), inArray(templateId, templateIds), isNull(vouchers.voidedAt)))
    .orderBy(desc(issuedAt));
}

type Holding = Awaited<ReturnType<typeof holdingsOf>>[number];
type Offering = Pick<PromoRow, 'id' | 'audience' | 'earning'>;

/** A birthday's voucher is collected once, however many its template allows over the years. */
export const hasHadThisBirthday = (ctx: Context, promo: Offering, holdings: Holding[]) =>
  Boolean(promo.audience?.birthMonth && !promo.earning) &&
  holdings.some(
    ({ promoId, issuedAt }) => promoId === promo.id && monthOf(dateIn(issuedAt, ctx.programme.timeZone)) === monthOf(todayOf(ctx))
  );

/** A promo's voucher as it stands for a member, or for a guest. */
export function offerTo<Template extends VoucherTemplateRow>(
  ctx: Context,
  memberId: string | undefined,
  promo: Offering,
  template: Template,
  holdings: Holding[]
) {
  const held = holdings.filter(({ templateId }) => templateId === template.id);
  const inWallet = held.filter(({ holderId }) => holderId === memberId);
  const soonestToEnd = inWallet.findLast(voucher => voucherStatus(voucher, ctx.now()) === 'active');
  return {
    ...template,
    ...(hasHadThisBirthday(ctx, promo, held) && { perMemberLimit: held.length }),
    remaining: template.totalLimit - template.issued,
    collected: held.length,
    collectedElsewhere: held.filter(({ promoId }) => promoId !== promo.id).length,
    voucherId: (soonestToEnd ?? inWallet[0])?.id ?? null,
  };
}
