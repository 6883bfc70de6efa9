import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../components/DetailRow';
import { useFormat } from '../../contexts/useFormat';
import { formatRupiah } from '../../domain/common/money';
import type { OfferTerms } from '../../domain/vouchers/voucher';
import { useMallsOf } from '../../hooks/malls/useMallsOf';

type Placed = Pick<OfferTerms, 'mallIds' | 'tenantNames'>;

/** The tenants that take a voucher, or else its malls. */
export function usePlacesOf({ mallIds, tenantNames }: Placed): string {
  const { names } = useMallsOf(mallIds);
  return useFormat().list(tenantNames) || names;
}

/** What the till will hold a voucher to. Every offer and every voucher shows these same rows. */
export function Conditions({ of }: { of: Placed & Pick<OfferTerms, 'minSpendIdr'> & Partial<Pick<OfferTerms, 'lastDay'>> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const places = usePlacesOf(of);
  return (
    <>
      {places ? <DetailRow label={t('promos.where')}>{places}</DetailRow> : null}
      {of.minSpendIdr ? <DetailRow label={t('vouchers.minSpend')}>{formatRupiah(of.minSpendIdr)}</DetailRow> : null}
      {of.lastDay ? <DetailRow label={t('vouchers.lastDay')}>{format.date(of.lastDay)}</DetailRow> : null}
    </>
  );
}
