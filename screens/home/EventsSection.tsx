import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../components/SectionHeader';
import { Stack } from '../../components/Stack';
import { hasEnded } from '../../domain/common/period';
import { useNow } from '../../hooks/device/useNow';
import { useEvents } from '../../hooks/events/useEvents';
import { useMall } from '../../hooks/malls/useMall';
import { EventCard } from '../events/EventCard';

const MAX_SHOWN = 3;

export function EventsSection() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const now = useNow();
  const upcoming = useEvents(useMall().mall.id).items.filter(event => !hasEnded(event, now));
  if (upcoming.length === 0) return null;
  return (
    <Stack gap="sm">
      <SectionHeader title={t('events.upcoming')} action={{ label: t('common.seeAll'), onPress: () => navigate('Events') }} />
      {upcoming.slice(0, MAX_SHOWN).map(event => (
        <EventCard key={event.id} event={event} now={now} onPress={() => navigate('EventDetail', { id: event.id })} />
      ))}
    </Stack>
  );
}
