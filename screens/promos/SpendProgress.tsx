import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../../components/ProgressBar';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatRupiah } from '../../domain/common/money';

export function SpendProgress({ spentIdr, goalIdr }: { spentIdr: number; goalIdr: number }) {
  const { t } = useTranslation();
  const spent = t('promos.progress.spent', { spent: formatRupiah(spentIdr), goal: formatRupiah(goalIdr) });
  return (
    <Stack gap="xs">
      <Row wrap justify="space-between">
        <Text variant="small">{spent}</Text>
        <Text variant="label" color="info">{`${Math.floor((100 * spentIdr) / goalIdr)}%`}</Text>
      </Row>
      <ProgressBar value={spentIdr / goalIdr} label={spent} />
      <Text variant="caption" color="textSecondary">
        {spentIdr < goalIdr ? t('promos.progress.toGo', { amount: formatRupiah(goalIdr - spentIdr) }) : t('promos.progress.nextReceipt')}
      </Text>
    </Stack>
  );
}
