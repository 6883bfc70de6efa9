import { z } from 'zod';
import { sum } from '../common/sum';
import type { ClaimTerms } from '../programme/limits';
import { gainsFrom } from '../promos/audience';
import type { PayingPromo, Prospects } from '../promos/prospects';
import { covers, type Sale, timeThatFits } from '../promos/scope';
import { type EarningRule, earningRuleSchema } from '../promos/terms';

/** More that are due come with the next receipt. */
const MAX_VOUCHERS_PER_RECEIPT = 20;

/** What the base points of a receipt depend on. A stored receipt holds all of it. */
export interface Purchase extends Pick<ClaimTerms, 'rupiahPerPoint'> {
  amountIdr: number;
}

/** What its bonuses depend on. */
export interface Occasion extends Prospects {
  sale: Sale;
}

/** What one promo adds to a receipt. */
export const bonusSchema = z.object({
  promoId: z.string(),
  title: z.string(),
  rule: earningRuleSchema,
  points: z.int(),
  /** What of the receipt counts for the promo. */
  spendIdr: z.int(),
  /** How many the receipt won. */
  vouchers: z.int(),
});
export type Bonus = z.infer<typeof bonusSchema>;

export interface Earning {
  /** With its bonuses. */
  points: number;
  /** The base points, which alone count toward the tier. */
  tierPoints: number;
  bonuses: Bonus[];
}

const basePointsOf = ({ amountIdr, rupiahPerPoint }: Purchase) => Math.floor(amountIdr / rupiahPerPoint);

const counts = (rule: EarningRule, { amountIdr }: Purchase) => amountIdr > 0 && amountIdr >= (rule.minAmountIdr ?? 0);

function pointsUnder(rule: EarningRule, purchase: Purchase): number {
  if (rule.kind !== 'multiplier') return rule.kind === 'bonus' ? rule.points : 0;
  // In hundredths, since 1.1 has no exact binary form.
  return Math.floor((basePointsOf(purchase) * Math.round((rule.times - 1) * 100)) / 100);
}

/** The vouchers that so much spending has earned in all. */
export const vouchersFor = (rule: EarningRule, spentIdr: number) => (rule.kind === 'voucher' ? Math.floor(spentIdr / rule.spendIdr) : 0);

function bonusFrom(promo: PayingPromo, purchase: Purchase): Bonus | [] {
  const { id: promoId, title, earning: rule, pointsLeft, spentIdr, vouchersWon, vouchersLeft } = promo;
  const points = Math.min(pointsUnder(rule, purchase), pointsLeft ?? Infinity);
  // Spending still counts once all is won, since it keeps a voucher earned when another receipt is reversed.
  if (rule.kind === 'voucher' ? vouchersLeft <= 0 && vouchersWon === 0 : points <= 0) return [];
  const due = vouchersFor(rule, spentIdr + purchase.amountIdr) - vouchersWon;
  const vouchers = Math.max(0, Math.min(due, vouchersLeft, MAX_VOUCHERS_PER_RECEIPT));
  return { promoId, title, rule, points, spendIdr: purchase.amountIdr, vouchers };
}

function bonusesOf(purchase: Purchase, { sale, shopper, promos }: Occasion): Bonus[] {
  const offered = promos
    .filter(promo => counts(promo.earning, purchase) && covers(promo, sale) && gainsFrom(promo, shopper, sale.purchaseDate))
    .flatMap(promo => bonusFrom(promo, purchase));
  const [bestMultiplier] = offered.filter(({ rule }) => rule.kind === 'multiplier').sort((a, b) => b.points - a.points);
  return offered.filter(bonus => bonus.rule.kind !== 'multiplier' || bonus === bestMultiplier);
}

function withBonuses(purchase: Purchase, bonuses: Bonus[]): Earning {
  const tierPoints = basePointsOf(purchase);
  return { points: tierPoints + sum(bonuses.map(({ points }) => points)), tierPoints, bonuses };
}

/** What a receipt earns, item by item. The server, every preview and a promo's estimate ask here. */
export const earningOf = (purchase: Purchase, occasion?: Occasion): Earning =>
  withBonuses(purchase, occasion ? bonusesOf(purchase, occasion) : []);

/** The bonuses that a receipt whose time is not known would get, were it printed within their promos' hours. */
export const bonusesNeedingTime = (purchase: Purchase, occasion: Occasion): Bonus[] =>
  occasion.promos.flatMap(promo => {
    const purchaseTime = timeThatFits(promo, occasion.sale);
    const bonuses = purchaseTime ? bonusesOf(purchase, { ...occasion, sale: { ...occasion.sale, purchaseTime } }) : [];
    return bonuses.filter(({ promoId }) => promoId === promo.id);
  });

/**
 * What a receipt still earns once this much of it has been refunded. What is left under the minimum earns nothing.
 * Each bonus keeps the rule that it was given under, and never grows.
 */
export function earningAfterRefund(purchase: Purchase & Pick<ClaimTerms, 'minTotalIdr'>, refundedIdr: number, given: Bonus[]): Earning {
  const leftIdr = purchase.amountIdr - refundedIdr;
  const left = { ...purchase, amountIdr: leftIdr < purchase.minTotalIdr ? 0 : leftIdr };
  const cut = (bonus: Bonus) =>
    counts(bonus.rule, left)
      ? { ...bonus, points: Math.min(bonus.points, pointsUnder(bonus.rule, left)), spendIdr: left.amountIdr }
      : { ...bonus, points: 0, spendIdr: 0 };
  return withBonuses(left, given.map(cut));
}

/** The least that must be spent to earn that many base points. No receipt under the minimum earns, however few are missing. */
export const spendingFor = (points: number, { rupiahPerPoint, minTotalIdr }: ClaimTerms) => Math.max(minTotalIdr, points * rupiahPerPoint);
