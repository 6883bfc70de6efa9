import { useTranslation } from 'react-i18next';
import { READ_FIELDS, type ReadFieldName } from '../../../domain/claims/claimForm';
import { DOUBTED_FIELDS } from '../../../domain/claims/correction';
import type { Receipt } from '../../../domain/claims/receipt';
import { useLimits } from '../../../hooks/programme/useProgramme';
import { ruleFigures } from '../form/ClaimRules';
import { useFieldText } from '../useFieldText';

/** Why a claim is in review, a sentence each, and what the server read instead, by field. */
export function useReasons({ doubts, offer }: Receipt) {
  const { t } = useTranslation();
  const figures = ruleFigures(useLimits());
  const fieldText = useFieldText();
  const offered: Partial<Record<ReadFieldName, string>> = {};
  for (const field of READ_FIELDS) {
    const value = offer?.[field === 'tenantId' ? 'tenantName' : field];
    if (value) offered[field] = fieldText(field, value);
  }
  const reasons = doubts.map(doubt => {
    const field = DOUBTED_FIELDS[doubt];
    const value = field && offered[field];
    return { doubt, field, text: value ? t(`claims.putRight.shows.${field}`, { value }) : t(`claims.putRight.because.${doubt}`, figures) };
  });
  return { reasons, offered: Object.values(offered) };
}
