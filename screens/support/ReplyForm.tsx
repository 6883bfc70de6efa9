import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { UnsavedGuard } from '../../components/form/UnsavedGuard';
import { useZodForm } from '../../components/form/useZodForm';
import { ticketReplySchema } from '../../domain/support/ticket';
import { useCloseTicket, useReply } from '../../hooks/support/useTickets';

export function ReplyForm({ id, isStaff }: { id: string; isStaff: boolean }) {
  const { t } = useTranslation();
  const reply = useReply(isStaff);
  const close = useCloseTicket();
  const form = useZodForm(ticketReplySchema, { message: '' });
  const send = form.handleSubmit(async body => {
    if ((await reply.run({ params: { id }, body })).ok) form.reset();
  });
  const isTyping = form.watch('message').trim() !== '';
  return (
    <>
      <TextField control={form.control} name="message" label={t('support.reply')} multiline />
      <ErrorBanner error={reply.error ?? close.error} />
      <Button icon="send" label={t('support.send')} isLoading={reply.isPending} onPress={send} />
      {isStaff && !isTyping && (
        <Button variant="text" label={t('support.close')} isLoading={close.isPending} onPress={() => close.run({ params: { id } })} />
      )}
      <UnsavedGuard control={form.control} />
    </>
  );
}
