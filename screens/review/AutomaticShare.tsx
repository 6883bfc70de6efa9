import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useFormat } from '../../contexts/useFormat';

export function AutomaticShare({ title, claims, autoApproved }: { title: string; claims: number; autoApproved: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      <Text variant="label">{title}</Text>
      <Text variant="display">{Math.round((100 * autoApproved) / claims)}%</Text>
      <ProgressBar value={autoApproved / claims} label={title} />
      <Text variant="small" color="textSecondary">
        {t('review.summary.share', { part: format.count(autoApproved), count: claims })}
      </Text>
    </Card>
  );
}
