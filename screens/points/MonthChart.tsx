import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { makeStyles } from '../../contexts/ThemeContext';
import { useFormat } from '../../contexts/useFormat';
import type { Dashboard } from '../../domain/api/points';

type Months = Dashboard['months'];

const SERIES = ['earned', 'spent'] as const;
const PLOT_HEIGHT = 128;

/** The next round figure, so that the scale reads easily. */
function scaleTop(months: Months): number {
  const most = Math.max(10, ...months.flatMap(({ earned, spent }) => [earned, spent]));
  const step = 10 ** Math.floor(Math.log10(most));
  return Math.ceil(most / step) * step;
}

function Bars({ months }: { months: Months }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const top = scaleTop(months);
  const description = months.map(row => t('points.chart.month', { ...row, month: format.month(row.month) })).join('. ');
  return (
    <Row accessible role="img" aria-label={description} align="flex-start" style={styles.chart}>
      <View style={styles.scale}>
        {[top, top / 2, 0].map(mark => (
          <Text key={mark} variant="caption" color="textSecondary" maxFontSizeMultiplier={1}>
            {format.count(mark)}
          </Text>
        ))}
      </View>
      <Stack grow gap="xs">
        <View style={styles.plot}>
          <View style={styles.middle} />
          {months.map(row => (
            <View key={row.month} style={styles.pair}>
              {SERIES.map(name => (
                <View key={name} style={[styles.bar, styles[name], { height: Math.ceil((row[name] / top) * PLOT_HEIGHT) }]} />
              ))}
            </View>
          ))}
        </View>
        <View style={styles.labels}>
          {months.map(({ month }, index) => (
            <View key={month} style={styles.slot}>
              <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1} style={styles.label}>
                {index % 2 === 1 ? format.date(`${month}-01`, 'MMM') : ''}
              </Text>
            </View>
          ))}
        </View>
      </Stack>
    </Row>
  );
}

export function MonthChart({ months }: { months: Months }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const [isTable, setIsTable] = useState(false);
  const toggle = { label: t(isTable ? 'points.chart.asChart' : 'points.chart.asTable'), onPress: () => setIsTable(!isTable) };
  return (
    <Card>
      <SectionHeader title={t('points.chart.title')} action={toggle} />
      {isTable ? (
        <Stack gap="sm" role="table">
          <Row role="row">
            <View role="columnheader" style={styles.cell} />
            {SERIES.map(name => (
              <Text key={name} role="columnheader" variant="tag" color="textSecondary" align="right" style={styles.cell}>
                {t(`points.chart.${name}`)}
              </Text>
            ))}
          </Row>
          {[...months].reverse().map(row => (
            <Row key={row.month} role="row">
              <Text role="rowheader" variant="small" style={styles.cell}>
                {format.date(`${row.month}-01`, 'MMM YYYY')}
              </Text>
              {SERIES.map(name => (
                <Text key={name} role="cell" variant="label" align="right" style={styles.cell}>
                  {format.count(row[name])}
                </Text>
              ))}
            </Row>
          ))}
        </Stack>
      ) : (
        <>
          <Bars months={months} />
          <Row wrap gap="md" justify="center">
            {SERIES.map(name => (
              <Row key={name} gap="xs">
                <View style={[styles.key, styles[name]]} />
                <Text variant="caption" color="textSecondary">
                  {t(`points.chart.${name}`)}
                </Text>
              </Row>
            ))}
          </Row>
        </>
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, spacing, type }) => ({
  chart: { paddingTop: spacing.sm },
  scale: {
    height: PLOT_HEIGHT + type.caption.lineHeight,
    marginTop: -type.caption.lineHeight / 2,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  plot: { height: PLOT_HEIGHT + 2, flexDirection: 'row', borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.divider },
  middle: { position: 'absolute', top: '50%', width: '100%', height: 1, backgroundColor: colors.divider },
  pair: { flex: 1, flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center', gap: 1 },
  bar: { width: '36%', borderTopLeftRadius: 3, borderTopRightRadius: 3 },
  earned: { backgroundColor: colors.primary },
  spent: { backgroundColor: colors.accent },
  labels: { flexDirection: 'row', height: type.caption.lineHeight },
  slot: { flex: 1 },
  label: { position: 'absolute', left: '-50%', width: '200%' },
  key: { width: 10, height: 10, borderRadius: 3 },
  cell: { flex: 1 },
}));
