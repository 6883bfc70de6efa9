import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { UnsavedGuard } from '../../components/form/UnsavedGuard';
import { useZodForm } from '../../components/form/useZodForm';
import { TapGuard } from '../../components/TapGuard';
import { ticketReplySchema } from '../../domain/support/ticket';
import type { useAnswer, useReply } from '../../hooks/support/useTickets';

interface ReplyFormProps {
  id: string;
  reply: ReturnType<typeof useReply | typeof useAnswer>;
  /** Offered only while there is no typed text to lose. */
  whileEmpty?: ReactNode;
}

export function ReplyForm({ id, reply, whileEmpty }: ReplyFormProps) {
  const { t } = useTranslation();
  const form = useZodForm(ticketReplySchema, { message: '' });
  const send = form.handleSubmit(async body => {
    if ((await reply.run({ params: { id }, body })).ok) form.reset();
  });
  const isTyping = form.watch('message').trim() !== '';
  return (
    <>
      <TextField control={form.control} name="message" label={t('support.reply')} multiline />
      <ErrorBanner error={reply.error} />
      <Button icon="send" label={t('support.send')} isLoading={reply.isPending} onPress={send} />
      {!isTyping && whileEmpty && <TapGuard>{whileEmpty}</TapGuard>}
      <UnsavedGuard control={form.control} />
    </>
  );
}
