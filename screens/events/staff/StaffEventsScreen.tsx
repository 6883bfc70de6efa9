import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ChipRow } from '../../../components/Chip';
import { ResourceList } from '../../../components/ResourceList';
import { hasEnded } from '../../../domain/common/period';
import type { MallEvent } from '../../../domain/events/event';
import { useNow } from '../../../hooks/device/useNow';
import { useEvents } from '../../../hooks/events/useEvents';
import { useStaffMalls } from '../../../hooks/malls/useMall';
import { useWorkMall } from '../../../hooks/malls/useWorkMall';
import { EventCard } from '../EventCard';
import { EventEditor } from './EventEditor';

export function StaffEventsScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const [malls, workMall] = [useStaffMalls(), useWorkMall()];
  const [mallId, setMallId] = useState(workMall.id);
  const [draft, setDraft] = useState<{ event?: MallEvent } | null>(null);
  const mall = malls.find(({ id }) => id === mallId) ?? workMall;
  const events = useEvents(mall.id);
  const past = events.items.filter(event => hasEnded(event, now)).reverse();
  const options = malls.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <>
      <ResourceList
        resource={events}
        items={[...events.items.filter(event => !hasEnded(event, now)), ...past]}
        keyOf={event => event.id}
        renderItem={event => <EventCard event={event} now={now} onPress={() => setDraft({ event })} />}
        header={malls.length > 1 && <ChipRow label={t('promos.mall')} options={options} value={mall.id} onChange={setMallId} />}
        empty={{ icon: 'event', title: t('events.staff.empty'), message: t('events.staff.emptyMessage') }}
        footer={<Button icon="add" label={t('events.staff.create')} onPress={() => setDraft({})} />}
      />
      {draft && <EventEditor mall={mall} event={draft.event} onClose={() => setDraft(null)} />}
    </>
  );
}
