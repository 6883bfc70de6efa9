import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { useOnEdit } from '../../components/form/useOnEdit';
import { useZodForm } from '../../components/form/useZodForm';
import { TapGuard } from '../../components/TapGuard';
import { type TicketMessage, ticketReplySchema } from '../../domain/support/ticket';
import { useReplyDraft } from '../../hooks/support/useReplyDraft';
import type { useAnswer, useReply } from '../../hooks/support/useTickets';

interface ReplyFormProps {
  id: string;
  side: TicketMessage['from'];
  reply: ReturnType<typeof useReply | typeof useAnswer>;
  /** Offered only while there is no typed text to send. */
  whileEmpty?: ReactNode;
}

export function ReplyForm({ id, side, reply, whileEmpty }: ReplyFormProps) {
  const { t } = useTranslation();
  const draft = useReplyDraft(id, side);
  const form = useZodForm(ticketReplySchema, { message: draft.read() });
  useOnEdit(form, () => draft.keep(form.getValues('message')));
  const send = form.handleSubmit(async body => {
    const { ok } = await reply.run({ params: { id }, body });
    // What was typed while it was on its way stays.
    if (!ok || draft.read().trim() !== body.message) return;
    draft.keep('');
    form.reset({ message: '' });
  });
  const isTyping = form.watch('message').trim() !== '';
  return (
    <>
      <TextField control={form.control} name="message" label={t('support.reply')} multiline />
      <ErrorBanner error={reply.error} />
      <Button icon="send" label={t('support.send')} isLoading={reply.isPending} onPress={send} />
      {!isTyping && whileEmpty && <TapGuard>{whileEmpty}</TapGuard>}
    </>
  );
}
