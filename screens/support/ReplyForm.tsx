import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { useOnEdit } from '../../components/form/useOnEdit';
import { useZodForm } from '../../components/form/useZodForm';
import { TapGuard } from '../../components/TapGuard';
import { type Ticket, type TicketMessage, ticketReplySchema } from '../../domain/support/ticket';
import { useReplyDraft } from '../../hooks/support/useReplyDraft';
import type { useAnswer, useReply } from '../../hooks/support/useTickets';

interface ReplyFormProps {
  ticket: Ticket;
  side: TicketMessage['from'];
  reply: ReturnType<typeof useReply | typeof useAnswer>;
  /** Offered only while there is no typed text to send. */
  whileEmpty?: ReactNode;
}

export function ReplyForm({ ticket: { id, messages }, side, reply, whileEmpty }: ReplyFormProps) {
  const { t } = useTranslation();
  const draft = useReplyDraft(id, side);
  const form = useZodForm(ticketReplySchema, { message: draft.read() });
  useOnEdit(form, () => draft.keep(form.getValues('message')));

  /** What was typed while it was on its way stays. */
  function dropIfSent(text: string | undefined) {
    if (draft.read().trim() !== text) return;
    draft.keep('');
    form.reset({ message: '' });
    reply.reset();
  }

  // A reply whose answer was lost is known to have arrived once it shows in the thread.
  const own = messages.filter(({ from }) => from === side);
  const onOwnMessage = useEffectEvent(() => dropIfSent(own[own.length - 1]?.text));
  useEffect(() => onOwnMessage(), [own.length]);

  const send = form.handleSubmit(async body => {
    if ((await reply.run({ params: { id }, body })).ok) dropIfSent(body.message);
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
