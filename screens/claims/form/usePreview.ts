import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../contexts/useFormat';
import { dateSchema } from '../../../domain/api/schemas';
import { MAX_TOTAL_IDR } from '../../../domain/claims/claim';
import type { ClaimValues } from '../../../domain/claims/claimForm';
import type { Tenant } from '../../../domain/malls/tenant';
import { type Bonus, bonusesNeedingTime, earningOf } from '../../../domain/points/earning';
import { useMall } from '../../../hooks/malls/useMall';
import { useLimits } from '../../../hooks/programme/useProgramme';
import { useProspects } from '../../../hooks/promos/usePromos';

/** More would crowd the fields out of a small screen. */
const MOST_NAMED = 2;

/** What the form's receipt would earn, with its bonuses in words. The form doesn't ask for the time, so a promo's hours are only named. */
export function usePreview(
  { amountIdr, purchaseDate }: ClaimValues,
  tenant: Tenant | undefined
): { points: number; bonuses: string | null } {
  const { t } = useTranslation();
  const format = useFormat();
  const limits = useLimits();
  const prospects = useProspects().data;
  const zone = useMall().zoneOf(tenant?.mallId);
  if (!amountIdr || amountIdr > MAX_TOTAL_IDR) return { points: 0, bonuses: null };

  const purchase = { ...limits, amountIdr };
  const date = dateSchema.safeParse(purchaseDate).data;
  const occasion =
    prospects && tenant && date ? { ...prospects, sale: { tenant, zone, purchaseDate: date, purchaseTime: null } } : undefined;
  const { points, tierPoints, bonuses } = earningOf(purchase, occasion);

  const promoOf = ({ promoId }: Bonus) => prospects?.promos.find(({ id }) => id === promoId);
  const gains = (bonus: Bonus) => bonus.points > 0 || (promoOf(bonus)?.vouchersLeft ?? 0) > 0;

  function named({ title, points: added, vouchers }: Bonus): string {
    if (added > 0) return t('promos.bonus.preview.points', { points: format.signed(added), title });
    return t(vouchers > 0 ? 'promos.bonus.preview.voucher' : 'promos.bonus.preview.progress', { title });
  }

  function withHours(bonus: Bonus): string[] {
    const hours = promoOf(bonus)?.scope?.hours;
    return hours
      ? [t('promos.bonus.preview.timed', { bonus: named(bonus), from: format.clock(hours.from), to: format.clock(hours.to) })]
      : [];
  }

  const timed = occasion ? bonusesNeedingTime(purchase, occasion).filter(gains).flatMap(withHours) : [];
  const largestFirst = bonuses.filter(gains).sort((a, b) => b.points - a.points);
  const all = [...largestFirst.map(named), ...timed];
  const more = all.length > MOST_NAMED ? [t('promos.bonus.preview.more', { count: all.length - MOST_NAMED })] : [];
  const text = t('promos.bonus.preview.all', {
    base: format.signed(tierPoints),
    bonuses: [...all.slice(0, MOST_NAMED), ...more].join(', '),
  });
  return { points, bonuses: all.length > 0 ? text : null };
}
