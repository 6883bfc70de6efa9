import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/ProgressBar';
import { ResourceView } from '../../components/ResourceView';
import { Screen } from '../../components/Screen';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormat } from '../../contexts/useFormat';
import type { PointsSummary } from '../../domain/api/points';
import { TIER_MONTHS } from '../../domain/points/tiers';
import { usePointsSummary } from '../../hooks/points/usePoints';

function TierOutlook({ summary: { tier, pointsEarned12m, tierDrop } }: { summary: PointsSummary }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      <Text variant="heading" role="heading">
        {t('points.card.member', { tier: t(`common.tier.${tier}`) })}
      </Text>
      <DetailRow label={t('points.expiry.earned', { months: TIER_MONTHS })}>{format.count(pointsEarned12m)}</DetailRow>
      {tierDrop && (
        <Banner icon="event" message={t('points.expiry.drop', { tier: t(`common.tier.${tierDrop.to}`), date: format.date(tierDrop.on) })} />
      )}
    </Card>
  );
}

function Schedule({ summary: { expirySchedule, expiringSoon } }: { summary: PointsSummary }) {
  const { t } = useTranslation();
  const format = useFormat();
  const most = Math.max(...expirySchedule.map(({ points }) => points));
  const day = (date: string) => format.date(date, 'D MMM');
  if (expirySchedule.length === 0)
    return <EmptyState icon="event-available" title={t('points.expiry.emptyTitle')} message={t('points.expiry.emptyMessage')} />;
  return (
    <Card>
      <Text variant="heading" role="heading">
        {t('points.expiry.byMonth')}
      </Text>
      <Stack>
        <Text variant="small" color="textSecondary">
          {t('points.expiry.note')}
        </Text>
        {expirySchedule.map(({ month, points, firstOn, lastOn }) => {
          const isSoon = expiringSoon !== null && firstOn <= expiringSoon.lastOn;
          return (
            <Stack key={month} gap="xs">
              <Row wrap justify="space-between">
                <Text variant="label">{format.month(month)}</Text>
                <Text variant="label">{t('common.points', { count: points })}</Text>
              </Row>
              <ProgressBar value={points / most} color={isSoon ? 'accent' : 'primary'} label={format.month(month)} />
              <Text variant="caption" color={isSoon ? 'warning' : 'textSecondary'}>
                {firstOn === lastOn
                  ? t('points.expiry.useBy', { date: day(firstOn) })
                  : t('points.expiry.between', { from: day(firstOn), to: day(lastOn) })}
              </Text>
            </Stack>
          );
        })}
      </Stack>
    </Card>
  );
}

export function ExpiryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = usePointsSummary();
  const redeem = <Button icon="redeem" label={t('points.expiry.redeem')} onPress={() => navigation.navigate('Rewards')} />;
  return (
    <Screen resource={summary} footer={summary.data?.balance ? redeem : undefined}>
      <ResourceView resource={summary}>
        {data => (
          <>
            <TierOutlook summary={data} />
            <Schedule summary={data} />
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
