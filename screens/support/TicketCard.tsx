import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Stack';
import { StatusBadge } from '../../components/StatusBadge';
import { Text } from '../../components/Text';
import { useFormat } from '../../contexts/useFormat';
import type { Ticket } from '../../domain/support/ticket';
import { useMall } from '../../hooks/malls/useMall';

const TONES = { open: 'warning', answered: 'success', closed: 'neutral' } as const;

export function TicketHeading({ ticket, isStaff, name }: { ticket: Ticket; isStaff: boolean; name?: string }) {
  const { t } = useTranslation();
  const topic = t(`support.topic.${ticket.topic}`);
  return (
    <Row justify="space-between" wrap>
      <Text variant="strong">{name ? `${name} · ${topic}` : topic}</Text>
      <StatusBadge label={t(`support.${isStaff ? 'queue' : 'status'}.${ticket.status}`)} tone={TONES[ticket.status]} />
    </Row>
  );
}

interface TicketCardProps {
  ticket: Ticket;
  onPress: () => void;
  isStaff?: boolean;
  isSelected?: boolean;
}

export function TicketCard({ ticket, isStaff = false, ...card }: TicketCardProps) {
  const format = useFormat();
  const { mall } = useMall();
  return (
    <Card {...card}>
      <Stack gap="xs">
        <TicketHeading ticket={ticket} isStaff={isStaff} name={isStaff ? ticket.memberName : undefined} />
        <Text variant="small" numberOfLines={2}>
          {ticket.messages[ticket.messages.length - 1]?.text}
        </Text>
        <Text variant="caption" color="textSecondary">
          {format.dateTime(ticket.updatedAt, mall.timeZone)}
        </Text>
      </Stack>
    </Card>
  );
}
