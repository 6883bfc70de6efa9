import { useFormat } from '../../../contexts/useFormat';
import { dateProblem, lastDayToClaim } from '../../../domain/claims/claim';
import type { Receipt } from '../../../domain/claims/receipt';
import { useNow } from '../../../hooks/device/useNow';
import { useMall } from '../../../hooks/malls/useMall';
import { useLimits } from '../../../hooks/programme/useProgramme';

/** The last day on which this receipt can be claimed anew, in words. Null once it has passed. */
export function useLastDay({ purchaseDate, mallId }: Receipt): string | null {
  const limits = useLimits();
  const format = useFormat();
  const isTooOld = dateProblem(purchaseDate, useNow(), useMall().zoneOf(mallId), limits) === 'too_old';
  return isTooOld ? null : format.date(lastDayToClaim(purchaseDate, limits));
}
