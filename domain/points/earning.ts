import { sum } from '../common/sum';
import type { ClaimTerms } from '../programme/limits';

/** What the earning of a receipt depends on. A stored receipt holds all of it. */
export interface Purchase extends Pick<ClaimTerms, 'rupiahPerPoint'> {
  amountIdr: number;
}

export interface Award {
  kind: 'base';
  points: number;
  countsForTier: boolean;
}

export interface Earning {
  awards: Award[];
  points: number;
  /** The part of `points` that counts toward the tier. */
  tierPoints: number;
}

const total = (awards: Award[]) => sum(awards.map(({ points }) => points));

/** What a receipt earns, item by item. The server, the demo and every preview ask here. */
export function earningOf({ amountIdr, rupiahPerPoint }: Purchase): Earning {
  const awards: Award[] = [{ kind: 'base', points: Math.floor(amountIdr / rupiahPerPoint), countsForTier: true }];
  return { awards, points: total(awards), tierPoints: total(awards.filter(award => award.countsForTier)) };
}

/** What a receipt still earns once this much of it has been refunded. What is left under the minimum earns nothing. */
export function earningAfterRefund(purchase: Purchase & Pick<ClaimTerms, 'minTotalIdr'>, refundedIdr: number): Earning {
  const leftIdr = purchase.amountIdr - refundedIdr;
  return earningOf({ ...purchase, amountIdr: leftIdr < purchase.minTotalIdr ? 0 : leftIdr });
}

/** The least that must be spent to earn that many base points. No receipt under the minimum earns, however few are missing. */
export const spendingFor = (points: number, { rupiahPerPoint, minTotalIdr }: ClaimTerms) => Math.max(minTotalIdr, points * rupiahPerPoint);
