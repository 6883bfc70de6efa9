import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { StaleNotice } from '../../components/ResourceView';
import { SkeletonRows } from '../../components/Skeleton';
import { Row, Stack } from '../../components/Stack';
import { StatusBadge } from '../../components/StatusBadge';
import { Text } from '../../components/Text';
import type { Today } from '../../domain/reports/reports';
import { useSession } from '../../hooks/account/useSession';
import { useToday } from '../../hooks/reports/useToday';
import { DESTINATIONS } from '../menu/destinations';
import { LastDays } from './LastDays';

function Waiting({ claims, confirmations, openTickets }: Today) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queues = [
    { name: 'claims', screen: 'ReviewDesk', count: claims?.waiting ?? 0, overdue: claims?.overdue ?? 0 },
    { name: 'confirmations', screen: 'StaffConfirmations', count: confirmations ?? 0, overdue: 0 },
    { name: 'tickets', screen: 'StaffTickets', count: openTickets ?? 0, overdue: 0 },
  ] as const;
  const busy = queues.filter(({ count }) => count > 0);
  if ([claims, confirmations, openTickets].every(part => part === null)) return null;
  return (
    <Card isFlush>
      {busy.length === 0 && <ListRow icon="done-all" tone="success" title={t('reports.today.allDone')} />}
      {busy.map(({ name, screen, count, overdue }) => (
        <ListRow
          key={name}
          icon={DESTINATIONS[screen].icon}
          tone="warning"
          title={t(`reports.today.${name}`, { count })}
          onPress={() => navigation.navigate(screen)}
        >
          {overdue > 0 && (
            <Row>
              <StatusBadge tone="error" label={t('reports.today.overdue', { count: overdue })} />
            </Row>
          )}
        </ListRow>
      ))}
    </Card>
  );
}

function Parts() {
  const { t } = useTranslation();
  const today = useToday();
  const { data, error } = today;
  if (!data) {
    const retry = { label: t('common.retry'), onPress: today.refresh, isLoading: today.isRefreshing };
    return error ? <Banner tone="neutral" message={error.message} action={retry} /> : <SkeletonRows count={1} />;
  }
  return (
    <>
      <StaleNotice resource={today} />
      <Waiting {...data} />
      {data.days && <LastDays days={data.days} />}
    </>
  );
}

export function TodayPanel() {
  const { t } = useTranslation();
  if (!useSession().may('today.view')) return null;
  return (
    <Stack gap="sm">
      <Text variant="label" color="textSecondary" role="heading">
        {t('reports.today.title')}
      </Text>
      <Parts />
    </Stack>
  );
}
