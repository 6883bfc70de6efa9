import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Select, SelectField } from '../../components/form/Select';
import { TextField } from '../../components/form/TextField';
import { UnsavedGuard } from '../../components/form/UnsavedGuard';
import { useZodForm } from '../../components/form/useZodForm';
import { Screen } from '../../components/Screen';
import { useToast } from '../../contexts/ToastContext';
import { useFormat } from '../../contexts/useFormat';
import { formatRupiah } from '../../domain/common/money';
import { newTicketSchema, TICKET_TOPICS, type TicketTopic } from '../../domain/support/ticket';
import { useTicketLinks } from '../../hooks/support/useTicketLinks';
import { useOpenTicket } from '../../hooks/support/useTickets';
import type { ScreenProps } from '../../navigation/types';

export function NewTicketScreen({ navigation, route }: ScreenProps<'NewTicket'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const open = useOpenTicket();
  const form = useZodForm(newTicketSchema, { topic: 'receipt', refId: null, message: '', ...route.params });
  const topic = form.watch('topic');
  const { receipts, vouchers } = useTicketLinks(topic);
  const links = [
    ...receipts.map(({ id, tenantName, amountIdr, purchaseDate }) => ({
      value: id,
      label: `${tenantName} · ${formatRupiah(amountIdr)}`,
      detail: format.date(purchaseDate),
    })),
    ...vouchers.map(({ id, title, code }) => ({ value: id, label: title, detail: code })),
  ];

  function chooseTopic(chosen: TicketTopic) {
    form.setValue('topic', chosen);
    if (chosen !== topic) form.setValue('refId', null);
  }

  const submit = form.handleSubmit(async body => {
    const { ok, data } = await open.run({ body });
    if (!ok) return;
    toast({ message: t('support.sent'), tone: 'success' });
    navigation.replace('TicketDetail', { id: data.id });
  });

  const footer = (
    <>
      <ErrorBanner error={open.error} />
      <Button icon="send" label={t('support.send')} isLoading={open.isPending} onPress={submit} />
    </>
  );
  return (
    <Screen footer={footer}>
      <Select
        label={t('support.topicLabel')}
        options={TICKET_TOPICS.map(value => ({ value, label: t(`support.topic.${value}`) }))}
        value={topic}
        onChange={chooseTopic}
      />
      {links.length > 0 && (
        <SelectField control={form.control} name="refId" label={t(`support.topic.${topic}`)} isOptional options={links} />
      )}
      <TextField control={form.control} name="message" label={t('support.message')} multiline />
      <UnsavedGuard control={form.control} />
    </Screen>
  );
}
