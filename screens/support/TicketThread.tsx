import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ResourceView } from '../../components/ResourceView';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { makeStyles } from '../../contexts/ThemeContext';
import { useFormat } from '../../contexts/useFormat';
import type { Ticket, TicketMessage } from '../../domain/support/ticket';
import { useMall } from '../../hooks/malls/useMall';
import { useTicket } from '../../hooks/support/useTickets';
import { ReplyForm } from './ReplyForm';
import { TicketHeading } from './TicketCard';

function Bubble({ message, author, isOwn }: { message: TicketMessage; author: string; isOwn: boolean }) {
  const styles = useStyles();
  const format = useFormat();
  const { mall } = useMall();
  return (
    <View style={[styles.bubble, isOwn && styles.own]}>
      <Text variant="caption" color="textSecondary">{`${author} · ${format.dateTime(message.at, mall.timeZone)}`}</Text>
      <Text selectable>{message.text}</Text>
    </View>
  );
}

function LinkedRecord({ ticket: { refId, refType, refTitle }, isStaff }: { ticket: Ticket; isStaff: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!refId || !refType || !refTitle) return null;
  const open = {
    receipt: () => navigation.navigate(isStaff ? 'ReviewDesk' : 'ReceiptDetail', { id: refId }),
    voucher: isStaff ? undefined : () => navigation.navigate('VoucherDetail', { id: refId }),
  };
  return (
    <Card isFlush>
      <ListRow
        icon={refType === 'receipt' ? 'receipt-long' : 'confirmation-number'}
        title={refTitle}
        subtitle={t(`support.topic.${refType}`)}
        onPress={open[refType]}
      />
    </Card>
  );
}

export function TicketThread({ id, isStaff = false, header }: { id: string; isStaff?: boolean; header?: ReactNode }) {
  const { t } = useTranslation();
  const resource = useTicket(id, isStaff);
  return (
    <Screen resource={resource} header={header}>
      <ResourceView resource={resource}>
        {ticket => (
          <>
            <TicketHeading ticket={ticket} isStaff={isStaff} />
            <LinkedRecord ticket={ticket} isStaff={isStaff} />
            {ticket.messages.map((message, position) => {
              const isFromStaff = message.from === 'staff';
              const memberName = isStaff ? ticket.memberName : t('support.you');
              return (
                <Bubble
                  key={position}
                  message={message}
                  author={isFromStaff ? t('support.team') : memberName}
                  isOwn={isFromStaff === isStaff}
                />
              );
            })}
            {ticket.status === 'closed' ? (
              <Text color="textSecondary" align="center">
                {t('support.closedNote')}
              </Text>
            ) : (
              <ReplyForm id={id} isStaff={isStaff} />
            )}
          </>
        )}
      </ResourceView>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '88%',
    gap: spacing.xs,
    padding: 12,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  own: { alignSelf: 'flex-end', backgroundColor: colors.infoSoft },
}));
