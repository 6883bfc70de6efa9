import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ResourceView } from '../../components/ResourceView';
import { Screen } from '../../components/Screen';
import { useAnswer, useStaffTicket } from '../../hooks/support/useTickets';
import { CloseTicket } from './CloseTicket';
import { Conversation } from './Conversation';
import { LinkedRecord } from './LinkedRecord';
import { ReplyForm } from './ReplyForm';
import { TicketHeading } from './TicketCard';

export function StaffTicketPane({ id }: { id: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const resource = useStaffTicket(id);
  const answer = useAnswer();
  return (
    <Screen resource={resource}>
      <ResourceView resource={resource}>
        {ticket => (
          <>
            <TicketHeading ticket={ticket} isStaff />
            <Card isFlush>
              <ListRow
                icon="person"
                title={ticket.memberName || t('points.staff.unnamed')}
                subtitle={t('points.staff.member')}
                onPress={() => navigation.navigate('StaffMember', { id: ticket.memberId })}
              />
            </Card>
            <LinkedRecord ticket={ticket} onOpen={{ receipt: receiptId => navigation.navigate('ReviewDesk', { id: receiptId }) }} />
            <Conversation ticket={ticket} side="staff" memberName={ticket.memberName} />
            <ReplyForm
              ticket={ticket}
              side="staff"
              reply={answer}
              whileEmpty={ticket.status !== 'closed' && <CloseTicket ticket={ticket} />}
            />
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
