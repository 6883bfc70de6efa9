import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ResourceList } from '../../components/ResourceList';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { hasEnded } from '../../domain/common/period';
import { dateIn } from '../../domain/common/time';
import { lastOfMonth, takesPlaceBetween } from '../../domain/events/event';
import { useNow } from '../../hooks/device/useNow';
import { useEvents } from '../../hooks/events/useEvents';
import { useMall } from '../../hooks/malls/useMall';
import type { ScreenProps } from '../../navigation/types';
import { EventCard } from './EventCard';
import { MonthGrid, type Period } from './MonthGrid';

const VIEWS = ['list', 'month'] as const;

export function EventsScreen({ navigation }: ScreenProps<'Events'>) {
  const { t } = useTranslation();
  const { id: mallId, timeZone } = useMall().mall;
  const events = useEvents(mallId);
  const now = useNow();
  const today = dateIn(now, timeZone);
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');
  const [{ month, day }, setPeriod] = useState<Period>({ month: `${today.slice(0, 7)}-01`, day: null });

  const inMonth = events.items.filter(event => takesPlaceBetween(event, month, lastOfMonth(month), timeZone));
  const on = (date: string) => inMonth.filter(event => takesPlaceBetween(event, date, date, timeZone));
  const scope = view === 'list' ? 'list' : day ? 'day' : 'month';
  const shown = view === 'list' ? events.items.filter(event => !hasEnded(event, now)) : day ? on(day) : inMonth;
  return (
    <ResourceList
      resource={events}
      items={shown}
      keyOf={event => event.id}
      renderItem={event => <EventCard event={event} now={now} onPress={() => navigation.navigate('EventDetail', { id: event.id })} />}
      header={
        <SegmentedTabs options={VIEWS.map(value => ({ value, label: t(`events.views.${value}`) }))} value={view} onChange={setView} />
      }
      intro={view === 'month' && <MonthGrid month={month} day={day} today={today} countOn={date => on(date).length} onChange={setPeriod} />}
      empty={{ icon: 'event', title: t(`events.empty.${scope}.title`), message: t(`events.empty.${scope}.message`) }}
    />
  );
}
