import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { makeStyles } from '../../contexts/ThemeContext';
import { useFormat } from '../../contexts/useFormat';
import type { Ticket, TicketMessage } from '../../domain/support/ticket';
import { useMall } from '../../hooks/malls/useMall';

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

interface ConversationProps {
  ticket: Ticket;
  /** Whose messages stand on the right. */
  side: TicketMessage['from'];
  memberName: string;
}

export function Conversation({ ticket, side, memberName }: ConversationProps) {
  const { t } = useTranslation();
  return (
    <>
      {ticket.messages.map((message, position) => (
        <Bubble
          key={position}
          message={message}
          author={message.from === 'staff' ? t('support.team') : memberName}
          isOwn={message.from === side}
        />
      ))}
      {ticket.status === 'closed' && (
        <Text color="textSecondary" align="center">
          {t('support.closedNote')}
        </Text>
      )}
    </>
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
