import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarChart } from '../../components/BarChart';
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

function Bars({ months }: { months: Months }) {
  const { t } = useTranslation();
  const format = useFormat();
  const groups = months.map((row, index) => ({
    key: row.month,
    label: (months.length - index) % 3 === 1 ? format.date(`${row.month}-01`, 'MMM') : '',
    values: SERIES.map(name => row[name]),
  }));
  const description = months.map(row => t('points.chart.month', { ...row, month: format.month(row.month) })).join('. ');
  return <BarChart groups={groups} colors={['primary', 'accent']} height={PLOT_HEIGHT} description={description} />;
}

export function MonthChart({ months, from }: Pick<Dashboard, 'months' | 'from'>) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const [isTable, setIsTable] = useState(false);
  const toggle = { label: t(isTable ? 'points.chart.asChart' : 'points.chart.asTable'), onPress: () => setIsTable(!isTable) };
  return (
    <Card>
      <SectionHeader title={t('points.chart.title')} action={toggle} />
      {from && (
        <Text variant="caption" color="textSecondary">
          {t('points.chart.since', { date: format.date(from) })}
        </Text>
      )}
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

const useStyles = makeStyles(({ colors }) => ({
  earned: { backgroundColor: colors.primary },
  spent: { backgroundColor: colors.accent },
  key: { width: 10, height: 10, borderRadius: 3 },
  cell: { flex: 1 },
}));
