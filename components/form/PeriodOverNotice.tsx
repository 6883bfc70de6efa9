import { useTranslation } from 'react-i18next';
import { hasEnded } from '../../domain/common/period';
import type { Instant } from '../../domain/common/time';
import { Banner } from '../Banner';

/** Under an editor's end date, when that has passed. */
export function PeriodOverNotice({ endsAt, now }: { endsAt: Instant | null | undefined; now: Date }) {
  const { t } = useTranslation();
  return endsAt && hasEnded({ endsAt }, now) ? <Banner tone="warning" message={t('common.editor.periodOver')} /> : null;
}
