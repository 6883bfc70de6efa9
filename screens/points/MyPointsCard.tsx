import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../components/Banner';
import { Skeleton } from '../../components/Skeleton';
import { usePointsSummary } from '../../hooks/points/usePoints';
import { PointsCard } from './PointsCard';

const CARD_HEIGHT = 164;

export function MyPointsCard({ onPress }: { onPress?: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data, error, updatedAt, refresh, isRefreshing } = usePointsSummary();
  if (data)
    return (
      <PointsCard summary={data} asOf={error && updatedAt} onPress={onPress} onPressExpiring={() => navigation.navigate('PointsExpiry')} />
    );
  if (!error) return <Skeleton height={CARD_HEIGHT} />;
  const retry = { label: t('common.retry'), onPress: refresh, isLoading: isRefreshing };
  return <Banner tone="neutral" icon="cloud-off" title={t('points.card.balance')} message={error.message} action={retry} />;
}
