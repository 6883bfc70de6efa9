import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../../components/DetailRow';
import { useFormat } from '../../../contexts/useFormat';
import { formatRupiah } from '../../../domain/common/money';
import type { Treat } from '../../../domain/promos/recipes';
import type { Payout } from '../../../domain/promos/results';

/** The same figures before a promo and after it. */
export function PayoutRows({ payout, treat }: { payout: Payout; treat: Treat }) {
  const { t } = useTranslation();
  const format = useFormat();
  const givesPoints = treat === 'multiplier' || treat === 'bonus';
  return (
    <>
      <DetailRow label={t('promos.payout.members')}>{format.count(payout.members)}</DetailRow>
      {treat !== 'collect' && (
        <DetailRow
          label={t('promos.payout.receipts')}
        >{`${format.count(payout.receipts)} · ${formatRupiah(payout.receiptsIdr)}`}</DetailRow>
      )}
      {givesPoints && <DetailRow label={t('promos.payout.points')}>{format.count(payout.points)}</DetailRow>}
      {(!givesPoints || payout.vouchers > 0) && <DetailRow label={t('promos.payout.vouchers')}>{format.count(payout.vouchers)}</DetailRow>}
      <DetailRow label={t('promos.payout.cost')}>
        {payout.costIdr === 0 && payout.vouchers > 0 ? t('promos.payout.noValue') : formatRupiah(payout.costIdr)}
      </DetailRow>
    </>
  );
}
