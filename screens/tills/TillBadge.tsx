import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../components/StatusBadge';
import { EXAMPLES_TO_KNOW } from '../../domain/claims/till';
import type { TillStanding } from '../../domain/claims/tillTeaching';

export function TillBadge({ knownTills, examples }: Pick<TillStanding, 'knownTills' | 'examples'>) {
  const { t } = useTranslation();
  if (knownTills > 0) {
    const label = knownTills === 1 ? t('tills.status.known') : t('tills.status.severalKnown', { tills: knownTills });
    return <StatusBadge tone="success" label={label} />;
  }
  if (examples > 0) return <StatusBadge tone="info" label={t('tills.status.learning', { examples, needed: EXAMPLES_TO_KNOW })} />;
  return <StatusBadge label={t('tills.status.unknown')} />;
}
