import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Stack';
import { StatusBadge } from '../../components/StatusBadge';
import { Text } from '../../components/Text';
import { useFormat } from '../../contexts/useFormat';
import type { TimeZone } from '../../domain/common/time';
import { openingStatus } from '../../domain/malls/openingHours';
import type { Hours } from '../../domain/malls/tenant';

/** Open or Closed by the mall's clock, and when that changes. Nothing for a tenant that lists no hours. */
export function OpenBadge({ hours, zone, now }: { hours: Hours; zone: TimeZone; now: Date }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (Object.keys(hours).length === 0) return null;
  const status = openingStatus(hours, zone, now);

  function nextChange() {
    if (status.isOpen)
      return status.closesAt ? t('directory.hours.until', { time: format.clock(status.closesAt) }) : t('directory.hours.allDay');
    if (!status.opens) return null;
    const { inDays, weekday, at } = status.opens;
    const when = inDays === 0 ? 'opensToday' : inDays === 1 ? 'opensTomorrow' : 'opensOn';
    return t(`directory.hours.${when}`, { day: format.weekday(weekday), time: format.clock(at) });
  }

  return (
    <Row wrap>
      <StatusBadge
        tone={status.isOpen ? 'success' : 'neutral'}
        label={t(status.isOpen ? 'directory.hours.open' : 'directory.hours.closed')}
      />
      <Text variant="caption" color="textSecondary">
        {nextChange()}
      </Text>
    </Row>
  );
}
