import { useTranslation } from 'react-i18next';
import { useFormat } from '../../contexts/useFormat';
import { formatRupiah } from '../../domain/common/money';
import type { Confirmation } from '../../domain/members/confirmation';

export function useChangeTitle() {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ kind, points, approval, address }: Confirmation) =>
    t(`office.confirmations.kind.${kind}`, { points: format.signed(points), amount: formatRupiah(approval?.amountIdr ?? 0), address });
}
