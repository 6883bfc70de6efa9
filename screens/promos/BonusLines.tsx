import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { useFormat } from '../../contexts/useFormat';
import type { Receipt } from '../../domain/claims/receipt';
import { formatRupiah } from '../../domain/common/money';
import { sum } from '../../domain/common/sum';
import type { Bonus } from '../../domain/points/earning';

/** An approved receipt's points, item by item. Nothing when no promo added to them. */
export function BonusLines({ receipt: { points, bonuses } }: { receipt: Pick<Receipt, 'points' | 'bonuses'> }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (bonuses.length === 0) return null;

  function gainOf({ rule, points: added, vouchers, spendIdr }: Bonus): string {
    if (rule.kind !== 'voucher') return format.signed(added);
    return vouchers > 0 ? t('promos.bonus.won', { count: vouchers }) : t('promos.bonus.counted', { amount: formatRupiah(spendIdr) });
  }

  return (
    <Card>
      <DetailRow label={t('promos.bonus.base')}>{format.signed(points - sum(bonuses.map(bonus => bonus.points)))}</DetailRow>
      {bonuses.map(bonus => (
        <DetailRow key={bonus.promoId} label={bonus.title}>
          {gainOf(bonus)}
        </DetailRow>
      ))}
    </Card>
  );
}
