import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ResourceList } from '../../components/ResourceList';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { TwoPane } from '../../components/TwoPane';
import { useScreenSize } from '../../contexts/useScreenSize';
import { TICKET_STATUSES, type TicketStatus } from '../../domain/support/ticket';
import { useTicketQueue } from '../../hooks/support/useTickets';
import type { ScreenProps } from '../../navigation/types';
import { StaffTicketPane } from './StaffTicketPane';
import { TicketCard } from './TicketCard';

export function StaffTicketsScreen({ navigation }: ScreenProps<'StaffTickets'>) {
  const { t } = useTranslation();
  const { fitsTwoPanes } = useScreenSize();
  const [status, setStatus] = useState<TicketStatus>('open');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const tickets = useTicketQueue(status);
  const open = (id: string) => (fitsTwoPanes ? setSelectedId(id) : navigation.navigate('StaffTicket', { id }));
  return (
    <TwoPane
      list={
        <ResourceList
          resource={tickets}
          items={tickets.items}
          keyOf={ticket => ticket.id}
          renderItem={ticket => (
            <TicketCard ticket={ticket} isStaff isSelected={fitsTwoPanes && ticket.id === selectedId} onPress={() => open(ticket.id)} />
          )}
          header={
            <SegmentedTabs
              options={TICKET_STATUSES.map(value => ({ value, label: t(`support.queue.${value}`) }))}
              value={status}
              onChange={setStatus}
            />
          }
          empty={{ icon: 'support-agent', title: t('support.queueEmptyTitle'), message: t('support.queueEmptyMessage') }}
        />
      }
      detail={fitsTwoPanes && selectedId && <StaffTicketPane key={selectedId} id={selectedId} />}
      placeholder={<EmptyState icon="forum" title={t('nav.staffTickets')} message={t('support.choose')} />}
    />
  );
}
