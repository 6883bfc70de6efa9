import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { CATEGORY_ICONS } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { ResourceView } from '../../components/ResourceView';
import { Screen } from '../../components/Screen';
import { Row, Stack } from '../../components/Stack';
import { StatusBadge } from '../../components/StatusBadge';
import { Text } from '../../components/Text';
import { useFormat } from '../../contexts/useFormat';
import { hasEnded } from '../../domain/common/period';
import type { MallEvent } from '../../domain/events/event';
import type { Mall } from '../../domain/malls/mall';
import { useNow } from '../../hooks/device/useNow';
import { useEventReminder } from '../../hooks/events/useEventReminder';
import { useEvent } from '../../hooks/events/useEvents';
import { useMall } from '../../hooks/malls/useMall';
import type { ScreenProps } from '../../navigation/types';
import { EventBadges } from './EventCard';

const TONES = {
  saved: 'success',
  scheduled: 'success',
  muted: 'warning',
  downloaded: 'success',
  denied: 'warning',
  failed: 'error',
} as const;

function ReminderBar({ event, mall }: { event: MallEvent; mall: Mall }) {
  const { t } = useTranslation();
  const { add, state } = useEventReminder();
  return (
    <>
      {state && state !== 'pending' && state !== 'closed' && <Banner tone={TONES[state]} message={t(`events.reminder.${state}`)} />}
      <Button icon="notification-add" label={t('events.reminder.add')} isLoading={state === 'pending'} onPress={() => add(event, mall)} />
    </>
  );
}

function EventView({ event, mall, now }: { event: MallEvent; mall: Mall; now: Date }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { mapNodeId: nodeId, mallId } = event;
  return (
    <>
      <Stack gap="sm">
        <EventBadges event={event} now={now} />
        <Text variant="headline" role="heading">
          {event.title}
        </Text>
        <Row wrap gap="xs">
          {event.tags.map(tag => (
            <StatusBadge key={tag} tone="info" icon={CATEGORY_ICONS[tag]} label={t(`common.category.${tag}`)} />
          ))}
        </Row>
      </Stack>
      <Card isFlush>
        <ListRow icon="schedule" title={format.range(event.startsAt, event.endsAt, mall.timeZone)} />
        <Divider />
        <ListRow icon="place" title={event.locationText} subtitle={mall.name} />
      </Card>
      {nodeId && (
        <Button
          variant="secondary"
          icon="map"
          label={t('events.showOnMap')}
          onPress={() => navigation.navigate('FloorPlan', { nodeId, mallId })}
        />
      )}
      {event.description ? <Text selectable>{event.description}</Text> : null}
    </>
  );
}

export function EventDetailScreen({ route, navigation }: ScreenProps<'EventDetail'>) {
  const { t } = useTranslation();
  const resource = useEvent(route.params.id);
  const { mall: chosenMall, malls } = useMall();
  const now = useNow();
  if (resource.error?.isFinal) {
    const action = { label: t('events.missing.action'), onPress: () => navigation.popTo('Events') };
    return (
      <Screen>
        <EmptyState icon="event-busy" title={t('events.missing.title')} action={action} />
      </Screen>
    );
  }
  const event = resource.data;
  const mall = malls.find(({ id }) => id === event?.mallId) ?? chosenMall;
  return (
    <Screen
      resource={resource}
      footer={event && !hasEnded(event, now) && <ReminderBar key={`${event.id} ${event.revision}`} event={event} mall={mall} />}
    >
      <ResourceView resource={resource}>{data => <EventView event={data} mall={mall} now={now} />}</ResourceView>
    </Screen>
  );
}
