import { useTranslation } from 'react-i18next';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { makeStyles } from '../../contexts/ThemeContext';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/common/time';

export function Countdown({ ms }: { ms: number }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const parts = [
    ['days', ms / DAY_MS],
    ['hours', (ms % DAY_MS) / HOUR_MS],
    ['minutes', (ms % HOUR_MS) / MINUTE_MS],
    ['seconds', (ms % MINUTE_MS) / 1_000],
  ] as const;
  return (
    <Row role="timer" wrap justify="space-between" style={styles.frame}>
      <Text variant="label" color="error">
        {t('promos.countdown.label')}
      </Text>
      <Row gap="xs" wrap style={styles.parts}>
        {parts.slice(ms < DAY_MS ? 1 : 0).map(([unit, amount]) => (
          <Stack key={unit} gap="none" align="center" style={styles.part}>
            <Text variant="heading" style={styles.figure}>
              {String(Math.floor(amount)).padStart(2, '0')}
            </Text>
            <Text variant="caption" color="textSecondary">
              {t(`promos.countdown.${unit}`)}
            </Text>
          </Stack>
        ))}
      </Row>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  frame: { padding: spacing.sm, paddingLeft: spacing.md, borderRadius: radius.card, backgroundColor: colors.errorSoft },
  parts: { maxWidth: '100%' },
  part: { minWidth: 48, padding: spacing.xs, borderRadius: radius.control, backgroundColor: colors.surface },
  figure: { fontVariant: ['tabular-nums'] },
}));
