import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { CATEGORY_ICONS, Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { ResourceView } from '../../components/ResourceView';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormat } from '../../contexts/useFormat';
import type { Dashboard } from '../../domain/api/points';
import { formatRupiah } from '../../domain/common/money';
import { sum } from '../../domain/common/sum';
import { TIER_MONTHS } from '../../domain/points/tiers';
import { useRefreshAll } from '../../hooks/data/useRefreshAll';
import { useDashboard } from '../../hooks/points/usePoints';
import { useLimits } from '../../hooks/programme/useProgramme';
import { HistoryRow } from './HistoryRow';
import { MonthChart } from './MonthChart';
import { MyPointsCard } from './MyPointsCard';
import { useOpenEntry } from './useOpenEntry';

function Totals({ dashboard: { totals, months, pointsEarned12m } }: { dashboard: Dashboard }) {
  const { t } = useTranslation();
  const format = useFormat();
  const earned = sum(months.map(month => month.earned));
  return (
    <Card>
      <SectionHeader title={t('points.dashboard.totals', { months: TIER_MONTHS })} />
      <DetailRow label={t('points.dashboard.shopping')}>{formatRupiah(totals.amountIdr)}</DetailRow>
      <DetailRow label={t('points.dashboard.receipts')}>{format.count(totals.receipts)}</DetailRow>
      <Divider />
      <DetailRow label={t('points.dashboard.earned')}>{format.count(earned)}</DetailRow>
      {/* Bonuses don't count toward the tier, and imported tier points were not earned here. */}
      {pointsEarned12m !== earned && <DetailRow label={t('points.dashboard.towardTier')}>{format.count(pointsEarned12m)}</DetailRow>}
      <DetailRow label={t('points.dashboard.spent')}>{format.count(totals.pointsSpent)}</DetailRow>
      <DetailRow label={t('points.dashboard.expired')}>{format.count(totals.pointsExpired)}</DetailRow>
    </Card>
  );
}

function Categories({ dashboard: { categories, totals } }: { dashboard: Dashboard }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Stack>
        <SectionHeader title={t('points.dashboard.categories')} />
        {categories.map(({ category, amountIdr }) => (
          <Row key={category} gap="md">
            <IconTile name={CATEGORY_ICONS[category]} />
            <Stack grow gap="xs">
              <DetailRow label={t(`common.category.${category}`)}>{formatRupiah(amountIdr)}</DetailRow>
              <ProgressBar value={amountIdr / totals.amountIdr} label={t(`common.category.${category}`)} />
            </Stack>
          </Row>
        ))}
      </Stack>
    </Card>
  );
}

export function DashboardScreen() {
  const { t } = useTranslation();
  const { rupiahPerPoint } = useLimits();
  const format = useFormat();
  const navigation = useNavigation();
  const dashboard = useDashboard();
  const everything = useRefreshAll();
  const { open, sheet } = useOpenEntry();
  const goTo = (screen: 'Points' | 'Scan') => navigation.navigate('Tabs', { screen }, { pop: true });
  return (
    <Screen resource={everything}>
      <ResourceView resource={dashboard}>
        {data => (
          <>
            <MyPointsCard onPress={() => goTo('Points')} />
            <Card isFlush>
              <ListRow
                icon="confirmation-number"
                title={t('points.dashboard.vouchers')}
                onPress={() => navigation.navigate('Vouchers')}
                trailing={
                  <Row>
                    <Text variant="title">{format.count(data.activeVouchers)}</Text>
                    <Icon name="chevron-right" />
                  </Row>
                }
              />
            </Card>
            {data.recent.length === 0 ? (
              <EmptyState
                icon="bar-chart"
                title={t('points.history.emptyTitle')}
                message={t('points.history.emptyMessage', { amount: formatRupiah(rupiahPerPoint) })}
                action={{ label: t('account.home.scan'), onPress: () => goTo('Scan') }}
              />
            ) : (
              <>
                {data.months.some(({ earned, spent }) => earned > 0 || spent > 0) && <MonthChart months={data.months} from={data.from} />}
                <Totals dashboard={data} />
                {data.categories.length > 0 && <Categories dashboard={data} />}
                <SectionHeader title={t('points.dashboard.recent')} action={{ label: t('common.seeAll'), onPress: () => goTo('Points') }} />
                <Card isFlush>
                  {data.recent.map(entry => (
                    <HistoryRow key={entry.id} entry={entry} onPress={open} />
                  ))}
                </Card>
              </>
            )}
          </>
        )}
      </ResourceView>
      {sheet}
    </Screen>
  );
}
