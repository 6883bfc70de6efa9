import { useFormat } from '../../contexts/useFormat';
import type { ReadFieldName } from '../../domain/claims/claimForm';
import { formatRupiah } from '../../domain/common/money';

/** Writes a claim's total or date as people read it. A number, or a tenant's name, stays as it is. */
export function useFieldText() {
  const format = useFormat();
  return (field: ReadFieldName, value: string | number): string =>
    typeof value === 'number' ? formatRupiah(value) : field === 'purchaseDate' ? format.date(value) : value;
}
