import { View } from 'react-native';
import { makeStyles, useTheme } from '../contexts/ThemeContext';
import { useFormat } from '../contexts/useFormat';
import type { ColorName } from '../utils/theme';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface BarChartProps {
  /** Each has a value for each of `colors`. */
  groups: { key: string; label: string; values: number[] }[];
  colors: ColorName[];
  height: number;
  /** What a screen reader says in its place. */
  description: string;
}

/** The next round figure, so that the scale reads easily. */
function scaleTop(values: number[]): number {
  const most = Math.max(10, ...values);
  const step = 10 ** Math.floor(Math.log10(most));
  return Math.ceil(most / step) * step;
}

export function BarChart({ groups, colors, height, description }: BarChartProps) {
  const styles = useStyles();
  const theme = useTheme();
  const format = useFormat();
  const top = scaleTop(groups.flatMap(({ values }) => values));
  const barOf = (color: ColorName, value = 0) => ({ backgroundColor: theme.colors[color], height: Math.ceil((value / top) * height) });
  return (
    <Row accessible role="img" aria-label={description} align="flex-start" style={styles.chart}>
      <View style={[styles.scale, { height: height + theme.type.caption.lineHeight }]}>
        {[top, top / 2, 0].map(mark => (
          <Text key={mark} variant="caption" color="textSecondary" maxFontSizeMultiplier={1}>
            {format.count(mark)}
          </Text>
        ))}
      </View>
      <Stack grow gap="xs">
        <View style={[styles.plot, { height: height + 2 }]}>
          <View style={styles.middle} />
          {groups.map(({ key, values }) => (
            <View key={key} style={styles.group}>
              {colors.map((color, index) => (
                <View key={color} style={[styles.bar, barOf(color, values[index])]} />
              ))}
            </View>
          ))}
        </View>
        <View style={styles.labels}>
          {groups.map(({ key, label }) => (
            <View key={key} style={styles.slot}>
              <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1} style={styles.label}>
                {label}
              </Text>
            </View>
          ))}
        </View>
      </Stack>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, spacing, type }) => ({
  chart: { paddingTop: spacing.sm },
  scale: { marginTop: -type.caption.lineHeight / 2, alignItems: 'flex-end', justifyContent: 'space-between' },
  plot: { flexDirection: 'row', borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.divider },
  middle: { position: 'absolute', top: '50%', width: '100%', height: 1, backgroundColor: colors.divider },
  group: { flex: 1, flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center', gap: 1 },
  bar: { width: '36%', borderTopLeftRadius: 3, borderTopRightRadius: 3 },
  labels: { flexDirection: 'row', height: type.caption.lineHeight },
  slot: { flex: 1, alignItems: 'center' },
  label: { position: 'absolute', width: spacing.xxl },
}));
