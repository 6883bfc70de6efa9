import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { makeStyles, useTheme } from '../../contexts/ThemeContext';
import { CLAIM_WINDOW_DAYS, CLAIMS_PER_DAY, MIN_TOTAL_IDR, REVIEW_DAYS } from '../../domain/claims/claim';
import { formatRupiah } from '../../domain/common/money';
import { EXPIRING_SOON_DAYS, POINT_LIFE_MONTHS, pointsFor, RUPIAH_PER_POINT, TIER_THRESHOLDS, TIERS } from '../../domain/points/points';

const EXAMPLE_IDR = 235_000;

const FIGURES = {
  perPoint: formatRupiah(RUPIAH_PER_POINT),
  example: formatRupiah(EXAMPLE_IDR),
  examplePoints: pointsFor(EXAMPLE_IDR),
  minimum: formatRupiah(MIN_TOTAL_IDR),
  claimDays: CLAIM_WINDOW_DAYS,
  perDay: CLAIMS_PER_DAY,
  reviewDays: REVIEW_DAYS,
  months: POINT_LIFE_MONTHS,
  noticeDays: EXPIRING_SOON_DAYS,
};

const TOPICS = [
  { name: 'earn', icon: 'stars' },
  { name: 'claim', icon: 'document-scanner' },
  { name: 'redeem', icon: 'redeem' },
  { name: 'expire', icon: 'schedule' },
] as const;

export function HowPointsWorkScreen() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { tiers } = useTheme();
  return (
    <Screen>
      <Card isFlush style={styles.topics}>
        {TOPICS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`points.how.${name}.title`)}
            subtitle={t(`points.how.${name}.body`, FIGURES)}
            style={styles.topic}
          />
        ))}
      </Card>
      <Card>
        <SectionHeader title={t('points.how.tiers')} />
        <Text variant="small" color="textSecondary">
          {t('points.how.tiersBody', FIGURES)}
        </Text>
        {TIERS.map(tier => (
          <Row key={tier} wrap justify="space-between" style={[styles.tier, { backgroundColor: tiers[tier] }]}>
            <Text variant="strong" color="white">
              {t(`common.tier.${tier}`)}
            </Text>
            <Text variant="small" color="white">
              {TIER_THRESHOLDS[tier] > 0
                ? t('points.how.from', { points: t('common.points', { count: TIER_THRESHOLDS[tier] }) })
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
