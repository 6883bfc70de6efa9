import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ResourceList } from '../../components/ResourceList';
import { useTickets } from '../../hooks/support/useTickets';
import type { ScreenProps } from '../../navigation/types';
import { TicketCard } from './TicketCard';

export function TicketsScreen({ navigation }: ScreenProps<'Tickets'>) {
  const { t } = useTranslation();
  const tickets = useTickets();
  return (
    <ResourceList
      resource={tickets}
      items={tickets.items}
      keyOf={ticket => ticket.id}
      renderItem={ticket => <TicketCard ticket={ticket} onPress={() => navigation.navigate('TicketDetail', { id: ticket.id })} />}
      empty={{ icon: 'support-agent', title: t('support.emptyTitle'), message: t('support.emptyMessage') }}
      footer={<Button icon="add" label={t('support.new')} onPress={() => navigation.navigate('NewTicket')} />}
    />
  );
}
