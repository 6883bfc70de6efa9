import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Icon, type IconName } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { makeStyles, useTheme } from '../../contexts/ThemeContext';
import { useFormat } from '../../contexts/useFormat';
import type { PointsSummary } from '../../domain/api/points';
import { formatRupiah } from '../../domain/common/money';
import { addDays } from '../../domain/common/time';
import { spendingFor } from '../../domain/points/earning';
import { pointsToTier, tierAbove, tierProgress } from '../../domain/points/tiers';
import { useLimits } from '../../hooks/programme/useProgramme';
import type { Tone } from '../../utils/theme';

interface PointsCardProps {
  summary: PointsSummary;
  /** When these figures were fetched, if they could not be renewed. */
  asOf?: number | null;
  onPress?: () => void;
  onPressExpiring?: () => void;
}

function TierProgress({ summary: { tier, pointsEarned12m, tierDrop } }: { summary: PointsSummary }) {
  const { t } = useTranslation();
  const limits = useLimits();
  const format = useFormat();
  const next = tierAbove(tier);
  const needed = next ? pointsToTier(next, pointsEarned12m, limits.tierThresholds) : 0;
  const name = t(`common.tier.${next ?? tier}`);
  const amount = formatRupiah(spendingFor(needed, limits));
  return (
    <Stack gap="sm">
      <ProgressBar
        color="white"
        value={tierProgress(pointsEarned12m, limits.tierThresholds)}
        label={t('points.card.progress', { tier: name })}
      />
      <Stack gap="none">
        <Text variant="label" color="white">
          {next ? t('points.card.toNext', { count: needed, tier: name }) : t('points.card.topTier')}
        </Text>
        <Text variant="caption" color="white">
          {next
            ? t('points.card.inRupiah', { amount })
            : tierDrop && t('points.card.heldThrough', { tier: name, date: format.date(addDays(tierDrop.on, -1)) })}
        </Text>
      </Stack>
    </Stack>
  );
}

function Note({ icon, tone, text, onPress }: { icon: IconName; tone: Tone; text: string; onPress?: () => void }) {
  const styles = useStyles();
  const Frame = onPress ? Touchable : View;
  return (
    <Frame {...(onPress && { onPress })} style={styles.note}>
      <Icon name={icon} color={tone} size={20} />
      <Text variant="label" color={tone} style={styles.fill}>
        {text}
      </Text>
      {onPress && <Icon name="chevron-right" size={20} />}
    </Frame>
  );
}

export function PointsCard({ summary, asOf, onPress, onPressExpiring }: PointsCardProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const { tiers } = useTheme();
  const { balance, tier, debt, awaiting, expiringSoon } = summary;
  const Face = onPress ? Touchable : View;
  return (
    <Card isFlush>
      <Face {...(onPress && { onPress })} style={[styles.face, { backgroundColor: tiers[tier] }]}>
        <View style={[styles.ring, styles.outerRing]} />
        <View style={styles.ring} />
        <View>
          <Row wrap justify="space-between">
            <Text variant="label" color="white">
              {t('points.card.balance')}
            </Text>
            <Row gap="xs" style={styles.tier}>
              <Icon name="workspace-premium" color="white" size={16} />
              <Text variant="tag" color="white">
                {t(`common.tier.${tier}`)}
              </Text>
            </Row>
          </Row>
          <Text variant="display" color="white">
            {t('common.points', { count: balance })}
          </Text>
          {asOf ? (
            <Text variant="caption" color="white">
              {t('points.card.asOf', { time: format.deviceTime(asOf) })}
            </Text>
          ) : null}
        </View>
        <TierProgress summary={summary} />
      </Face>
      {debt > 0 && <Note icon="undo" tone="warning" text={t('points.debt.card', { count: debt })} />}
      {debt > 0 && (awaiting.receipts > 0 || expiringSoon) && <Divider />}
      {awaiting.receipts > 0 && (
        <Note
          icon="hourglass-top"
          tone="info"
          text={t('points.card.awaiting', { points: t('common.points', { count: awaiting.points }) })}
        />
      )}
      {awaiting.receipts > 0 && expiringSoon && <Divider />}
      {expiringSoon && (
        <Note
          icon="schedule"
          tone="warning"
          onPress={onPressExpiring}
          text={t(expiringSoon.firstOn === expiringSoon.lastOn ? 'points.card.expiringOn' : 'points.card.expiringFrom', {
            points: t('common.points', { count: expiringSoon.points }),
            date: format.date(expiringSoon.firstOn, 'D MMM'),
          })}
        />
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius, size }) => ({
  face: { gap: spacing.md, padding: spacing.md, overflow: 'hidden' },
  ring: {
    position: 'absolute',
    top: -70,
    right: -60,
    width: 200,
    height: 200,
    borderRadius: radius.pill,
    backgroundColor: colors.black,
    opacity: 0.1,
  },
  outerRing: { top: -120, right: -110, width: 300, height: 300 },
  tier: {
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.white,
  },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: size.touch,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  fill: { flex: 1 },
}));
