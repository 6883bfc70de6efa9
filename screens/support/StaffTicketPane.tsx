import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ResourceView } from '../../components/ResourceView';
import { Screen } from '../../components/Screen';
import { useAnswer, useCloseTicket, useStaffTicket } from '../../hooks/support/useTickets';
import { Conversation } from './Conversation';
import { LinkedRecord } from './LinkedRecord';
import { ReplyForm } from './ReplyForm';
import { TicketHeading } from './TicketCard';

function CloseTicket({ id }: { id: string }) {
  const { t } = useTranslation();
  const close = useCloseTicket();
  return (
    <>
      <ErrorBanner error={close.error} />
      <Button variant="text" label={t('support.close')} isLoading={close.isPending} onPress={() => close.run({ params: { id } })} />
    </>
  );
}

export function StaffTicketPane({ id, header }: { id: string; header: ReactNode }) {
  const navigation = useNavigation();
  const resource = useStaffTicket(id);
  const answer = useAnswer();
  return (
    <Screen resource={resource} header={header}>
      <ResourceView resource={resource}>
        {ticket => (
          <>
            <TicketHeading ticket={ticket} isStaff />
            <LinkedRecord ticket={ticket} onOpen={{ receipt: receiptId => navigation.navigate('ReviewDesk', { id: receiptId }) }} />
            <Conversation ticket={ticket} side="staff" memberName={ticket.memberName}>
              <ReplyForm id={id} reply={answer} whileEmpty={<CloseTicket id={id} />} />
            </Conversation>
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
