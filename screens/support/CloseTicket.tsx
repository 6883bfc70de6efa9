import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import type { Ticket } from '../../domain/support/ticket';
import { useCloseTicket } from '../../hooks/support/useTickets';

export function CloseTicket({ ticket }: { ticket: Ticket }) {
  const { t } = useTranslation();
  const closing = useCloseTicket();
  // As it stood when they were asked: a message that arrives behind the question is not one that they have seen.
  const [asked, setAsked] = useState<Ticket | null>(null);

  function dismiss() {
    setAsked(null);
    closing.reset();
  }

  async function close() {
    if ((await closing.run({ params: { id: ticket.id }, body: { knownMessages: asked?.messages.length } })).ok) dismiss();
  }

  return (
    <>
      <Button variant="text" label={t('support.close')} onPress={() => setAsked(ticket)} />
      <ConfirmDialog
        isOpen={asked !== null}
        title={t(asked?.status === 'open' ? 'support.closeUnansweredQuestion' : 'support.closeQuestion')}
        message={t('support.closeMessage')}
        confirm={{
          label: t('support.closeConfirm'),
          isLoading: closing.isPending,
          isDisabled: closing.error?.code === 'ticket_changed',
          onPress: close,
        }}
        error={closing.error}
        onClose={dismiss}
      />
    </>
  );
}
