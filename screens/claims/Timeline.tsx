import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { makeStyles, useTheme } from '../../contexts/ThemeContext';
import { useFormat } from '../../contexts/useFormat';
import type { Receipt, ReceiptStep } from '../../domain/claims/receipt';
import { useMall } from '../../hooks/malls/useMall';
import type { Tone } from '../../utils/theme';

const TONES: Record<ReceiptStep, Tone> = {
  submitted: 'info',
  in_review: 'warning',
  amended: 'info',
  corrected: 'info',
  auto_approved: 'success',
  approved: 'success',
  rejected: 'error',
  withdrawn: 'neutral',
  reversed: 'error',
};

export function Timeline({ receipt: { timeline, mallId } }: { receipt: Receipt }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const zone = useMall().zoneOf(mallId);
  return (
    <View role="list">
      {timeline.map(({ step, at }, index) => {
        const isLast = index === timeline.length - 1;
        return (
          <Row key={index} role="listitem" align="stretch" gap="md">
            <View style={styles.rail}>
              <View style={[styles.dot, { backgroundColor: colors[TONES[step]] }]} />
              {!isLast && <View style={styles.line} />}
            </View>
            <Stack grow gap="none" style={!isLast && styles.spaced}>
              <Text variant="label">{t(`claims.detail.step.${step}`)}</Text>
              <Text variant="small" color="textSecondary">
                {format.dateTime(at, zone)}
              </Text>
            </Stack>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  rail: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xs },
  dot: { width: 12, height: 12, borderRadius: radius.pill },
  line: { flex: 1, width: 2, backgroundColor: colors.divider },
  spaced: { paddingBottom: spacing.md },
}));
