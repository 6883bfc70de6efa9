import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import type { Ticket } from '../../domain/support/ticket';

interface LinkedRecordProps {
  ticket: Ticket;
  /** For each kind of record that the reader can open. */
  onOpen: Partial<Record<NonNullable<Ticket['refType']>, (id: string) => void>>;
}

/** The receipt or voucher that a ticket is about. */
export function LinkedRecord({ ticket: { refId, refType, refTitle }, onOpen }: LinkedRecordProps) {
  const { t } = useTranslation();
  if (!refId || !refType || !refTitle) return null;
  const open = onOpen[refType];
  return (
    <Card isFlush>
      <ListRow
        icon={refType === 'receipt' ? 'receipt-long' : 'confirmation-number'}
        title={refTitle}
        subtitle={t(`support.topic.${refType}`)}
        onPress={open && (() => open(refId))}
      />
    </Card>
  );
}
