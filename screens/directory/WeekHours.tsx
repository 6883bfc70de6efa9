import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormat } from '../../contexts/useFormat';
import { TIME_ZONES, type TimeZone, wallClock } from '../../domain/common/time';
import { hoursOn } from '../../domain/malls/openingHours';
import { type DayHours, type Hours, WEEKDAYS } from '../../domain/malls/tenant';

/** Seven days, starting with the mall's today. */
export function WeekHours({ hours, zone, now }: { hours: Hours; zone: TimeZone; now: Date }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = wallClock(now, zone).day();

  function describe(day: DayHours) {
    if (day === 'closed') return t('directory.hours.closed');
    return day.open === day.close ? t('directory.hours.allDay') : `${format.clock(day.open)} – ${format.clock(day.close)}`;
  }

  return (
    <Card>
      <Text variant="strong" role="heading">{`${t('directory.hours.title')} (${TIME_ZONES[zone].label})`}</Text>
      {Object.keys(hours).length === 0 ? (
        <Text color="textSecondary">{t('directory.hours.unknown')}</Text>
      ) : (
        WEEKDAYS.map((_, inDays) => {
          const look = inDays === 0 ? ({ variant: 'label' } as const) : ({ variant: 'small', color: 'textSecondary' } as const);
          return (
            <Row key={inDays} wrap justify="space-between">
              <Text {...look}>{inDays === 0 ? t('directory.hours.today') : format.weekday(today + inDays)}</Text>
              <Text {...look}>{describe(hoursOn(hours, today + inDays))}</Text>
            </Row>
          );
        })
      )}
    </Card>
  );
}
