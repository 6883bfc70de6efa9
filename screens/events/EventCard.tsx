import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Stack';
import { StatusBadge } from '../../components/StatusBadge';
import { Text } from '../../components/Text';
import { makeStyles } from '../../contexts/ThemeContext';
import { useFormat } from '../../contexts/useFormat';
import { hasEnded } from '../../domain/common/period';
import { dateIn, DAY_MS } from '../../domain/common/time';
import type { MallEvent } from '../../domain/events/event';
import { useMall } from '../../hooks/malls/useMall';

interface EventProps {
  event: MallEvent;
  now: Date;
}

export function EventBadges({ event, now }: EventProps) {
  const { t } = useTranslation();
  const hasBegun = new Date(event.startsAt) <= now;
  if (hasEnded(event, now)) return <StatusBadge label={t('events.ended')} />;
  if (!hasBegun && !event.major) return null;
  return (
    <Row wrap gap="xs">
      {hasBegun && <StatusBadge tone="success" label={t('events.onNow')} />}
      {event.major && <StatusBadge tone="warning" icon="star" label={t('events.major')} />}
    </Row>
  );
}

export function EventCard({ event, now, onPress }: EventProps & { onPress: () => void }) {
  const styles = useStyles();
  const format = useFormat();
  const zone = useMall().zoneOf(event.mallId);
  const { startsAt, endsAt } = event;
  const lastsDays = Date.parse(endsAt) - Date.parse(startsAt) > DAY_MS;
  const when = lastsDays
    ? `${format.dateIn(startsAt, zone, 'D MMM')} – ${format.dateIn(endsAt, zone)}`
    : `${format.dateIn(startsAt, zone, 'dddd')}, ${format.time(startsAt, zone)}`;
  const day = dateIn(startsAt, zone);
  const tile = (
    <View style={styles.tile}>
      <Text variant="title" color="info">
        {format.date(day, 'D')}
      </Text>
      <Text variant="tag" color="info">
        {format.date(day, 'MMM')}
      </Text>
    </View>
  );
  return (
    <Card isFlush>
      <ListRow leading={tile} title={event.title} subtitle={`${when}\n${event.locationText}`} onPress={onPress}>
        <EventBadges event={event} now={now} />
      </ListRow>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  tile: { minWidth: 56, alignItems: 'center', padding: spacing.sm, borderRadius: radius.control, backgroundColor: colors.infoSoft },
}));
