import { earningOf, type Purchase } from '../points/earning';
import type { VoucherTemplate } from '../vouchers/voucher';
import type { Shopper } from './audience';
import type { EstimateInput, Standing } from './promo';
import type { PayingPromo } from './prospects';
import type { Payout } from './results';
import type { Sale } from './scope';
import type { EarningRule } from './terms';

type Replayed = EstimateInput & Pick<PayingPromo, 'startsAt' | 'endsAt' | 'zones'> & { earning: EarningRule };
type Stock = Pick<VoucherTemplate, 'perMemberLimit' | 'totalLimit' | 'issued'>;

const NO_STOCK: Stock = { perMemberLimit: 0, totalLimit: 0, issued: 0 };
const UNNAMED = { id: '', title: '', tenantId: null, category: null, minTier: null, scope: null, audience: null };

/** Pays one promo on past claims, oldest first, in memory. The claims may be a `share` of all, and then get that share of its budget. */
export class Replay {
  private readonly promo: Omit<PayingPromo, keyof Standing>;
  private readonly byMember = new Map<string, { points: number; spentIdr: number; vouchers: number }>();
  private readonly totals = { receipts: 0, receiptsIdr: 0, points: 0, vouchers: 0 };
  private readonly limits: { points: number; vouchers: number; pointsEach: number; vouchersEach: number };

  constructor(
    promo: Replayed,
    template: Stock | null,
    private readonly share: number
  ) {
    const { perMemberLimit, totalLimit, issued } = template ?? NO_STOCK;
    const { budgetPoints, maxPointsPerMember } = promo.earning;
    this.promo = { ...UNNAMED, ...promo };
    this.limits = {
      points: budgetPoints ?? Infinity,
      vouchers: totalLimit - issued,
      pointsEach: maxPointsPerMember ?? Infinity,
      vouchersEach: perMemberLimit,
    };
  }

  add(memberId: string, purchase: Purchase, sale: Sale, shopper: Shopper): void {
    const { totals, limits, share } = this;
    const own = this.byMember.get(memberId) ?? { points: 0, spentIdr: 0, vouchers: 0 };
    const standing = {
      pointsLeft: Math.min(Math.ceil(limits.points * share) - totals.points, limits.pointsEach - own.points),
      spentIdr: this.promo.earning.kind === 'voucher' ? own.spentIdr : 0,
      vouchersWon: own.vouchers,
      vouchersLeft: Math.min(Math.ceil(limits.vouchers * share) - totals.vouchers, limits.vouchersEach - own.vouchers),
    };
    const [bonus] = earningOf(purchase, { sale, shopper, promos: [{ ...this.promo, ...standing }] }).bonuses;
    if (!bonus) return;
    const { points, spendIdr, vouchers } = bonus;
    this.byMember.set(memberId, { points: own.points + points, spentIdr: own.spentIdr + spendIdr, vouchers: own.vouchers + vouchers });
    totals.receipts += 1;
    totals.receiptsIdr += spendIdr;
    totals.points += points;
    totals.vouchers += vouchers;
  }

  get given(): Omit<Payout, 'costIdr'> {
    const { totals, limits } = this;
    const inAll = (figure: number) => (figure > 0 ? Math.round(figure / this.share) : 0);
    return {
      members: inAll(this.byMember.size),
      receipts: inAll(totals.receipts),
      receiptsIdr: inAll(totals.receiptsIdr),
      points: Math.min(inAll(totals.points), limits.points),
      vouchers: Math.min(inAll(totals.vouchers), limits.vouchers),
    };
  }
}
