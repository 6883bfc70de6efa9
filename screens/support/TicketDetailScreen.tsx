import { useTranslation } from 'react-i18next';
import { ResourceView } from '../../components/ResourceView';
import { Screen } from '../../components/Screen';
import { useReply, useTicket } from '../../hooks/support/useTickets';
import type { ScreenProps } from '../../navigation/types';
import { Conversation } from './Conversation';
import { LinkedRecord } from './LinkedRecord';
import { ReplyForm } from './ReplyForm';
import { TicketHeading } from './TicketCard';

export function TicketDetailScreen({ route, navigation }: ScreenProps<'TicketDetail'>) {
  const { t } = useTranslation();
  const resource = useTicket(route.params.id);
  const reply = useReply();
  return (
    <Screen resource={resource}>
      <ResourceView resource={resource}>
        {ticket => (
          <>
            <TicketHeading ticket={ticket} isStaff={false} />
            <LinkedRecord
              ticket={ticket}
              onOpen={{
                receipt: id => navigation.navigate('ReceiptDetail', { id }),
                voucher: id => navigation.navigate('VoucherDetail', { id }),
              }}
            />
            <Conversation ticket={ticket} side="member" memberName={t('support.you')} />
            <ReplyForm key={ticket.id} ticket={ticket} side="member" reply={reply} />
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
