import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { makeStyles, useTheme } from '../../contexts/ThemeContext';
import { formatRupiah } from '../../domain/common/money';
import { earningOf } from '../../domain/points/earning';
import { EXPIRING_SOON_DAYS } from '../../domain/points/points';
import { TIER_MONTHS, TIERS } from '../../domain/points/tiers';
import type { Limits } from '../../domain/programme/limits';
import { useLimits } from '../../hooks/programme/useProgramme';

const EXAMPLE_IDR = 235_000;

const figuresOf = (limits: Limits) => {
  // The example is a receipt that would be accepted.
  const amountIdr = Math.max(EXAMPLE_IDR, limits.minTotalIdr);
  return {
    perPoint: formatRupiah(limits.rupiahPerPoint),
    example: formatRupiah(amountIdr),
    examplePoints: earningOf({ ...limits, amountIdr }).points,
    minimum: formatRupiah(limits.minTotalIdr),
    claimDays: limits.claimWindowDays,
    perDay: limits.claimsPerDay,
    reviewDays: limits.reviewDays,
    lifeMonths: limits.pointLifeMonths,
    months: TIER_MONTHS,
    noticeDays: EXPIRING_SOON_DAYS,
  };
};

const TOPICS = [
  { name: 'earn', icon: 'stars' },
  { name: 'bonus', icon: 'local-offer' },
  { name: 'claim', icon: 'document-scanner' },
  { name: 'redeem', icon: 'redeem' },
  { name: 'expire', icon: 'schedule' },
] as const;

export function HowPointsWorkScreen() {
  const styles = useStyles();
  const { t } = useTranslation();
  const limits = useLimits();
  const figures = figuresOf(limits);
  const { tiers } = useTheme();
  return (
    <Screen>
      <Card isFlush style={styles.topics}>
        {TOPICS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`points.how.${name}.title`)}
            subtitle={t(`points.how.${name}.body`, figures)}
            style={styles.topic}
          />
        ))}
      </Card>
      <Card>
        <SectionHeader title={t('points.how.tiers')} />
        <Text variant="small" color="textSecondary">
          {t('points.how.tiersBody', figures)}
        </Text>
        {TIERS.map(tier => (
          <Row key={tier} wrap justify="space-between" style={[styles.tier, { backgroundColor: tiers[tier] }]}>
            <Text variant="strong" color="white">
              {t(`common.tier.${tier}`)}
            </Text>
            <Text variant="small" color="white">
              {tier !== 'silver'
                ? t('points.how.from', { points: t('common.points', { count: limits.tierThresholds[tier] }) })
                : t('points.how.onJoining')}
            </Text>
          </Row>
        ))}
      </Card>
    </Screen>
  );
}

const useStyles = makeStyles(({ spacing, radius }) => ({
  topics: { paddingVertical: spacing.sm },
  topic: { alignItems: 'flex-start' },
  tier: { padding: 12, borderRadius: radius.control },
}));
