import { useTranslation } from 'react-i18next';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/common/time';

/** A length of time in its largest useful unit. */
export function useDuration() {
  const { t } = useTranslation();
  return (ms: number) => {
    if (ms >= 2 * DAY_MS) return t('review.days', { count: Math.floor(ms / DAY_MS) });
    if (ms >= HOUR_MS) return t('review.hours', { count: Math.floor(ms / HOUR_MS) });
    return t('review.minutes', { count: Math.max(1, Math.floor(ms / MINUTE_MS)) });
  };
}
