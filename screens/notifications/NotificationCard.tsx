import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Stack';
import { StatusBadge } from '../../components/StatusBadge';
import { Text } from '../../components/Text';
import { useFormat } from '../../contexts/useFormat';
import type { Notification, NotificationTarget } from '../../domain/notifications/notification';
import { useMall } from '../../hooks/malls/useMall';

const ICONS: Record<NotificationTarget, IconName> = {
  promo: 'local-offer',
  voucher: 'confirmation-number',
  event: 'event',
  receipt: 'receipt-long',
  ticket: 'support-agent',
  points: 'stars',
  news: 'campaign',
};

export function NotificationCard({ notification, onPress }: { notification: Notification; onPress: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { mall } = useMall();
  const { title, body, targetType, readAt, sentAt } = notification;
  return (
    <Card isFlush>
      <ListRow icon={ICONS[targetType]} tone={readAt ? 'neutral' : 'info'} title={title} subtitle={body} trailing={null} onPress={onPress}>
        <Row justify="space-between" wrap>
          <Text variant="caption" color="textSecondary">
            {format.dateTime(sentAt, mall.timeZone)}
          </Text>
          {!readAt && <StatusBadge label={t('notifications.new')} tone="info" />}
        </Row>
      </ListRow>
    </Card>
  );
}
