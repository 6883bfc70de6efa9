import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { StatusBadge } from '../../components/StatusBadge';
import { Text } from '../../components/Text';
import { useSession } from '../../hooks/useSession';

export function PointsSection() {
  const { t } = useTranslation();
  const { member } = useSession();
  if (!member) return null;
  return (
    <Card>
      <Text variant="display">{t('common.points', { count: member.pointsBalance })}</Text>
      <StatusBadge tone="info" label={t(`common.tier.${member.tier}`)} />
    </Card>
  );
}
