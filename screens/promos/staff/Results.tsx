import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../contexts/ThemeContext';
import { useFormat } from '../../../contexts/useFormat';
import { type PromoResults, RESULT_MEASURES } from '../../../domain/promos/promo';

const COLUMN_WIDTH = 62;

function TableRow({ cells, isHeader }: { cells: string[]; isHeader?: boolean }) {
  const styles = useStyles();
  const width = { minWidth: COLUMN_WIDTH * useWindowDimensions().fontScale };
  return (
    <Row role="row" gap="none" style={[styles.row, !isHeader && styles.ruled]}>
      {cells.map((cell, column) => (
        <Stack key={column} role={isHeader ? 'columnheader' : 'cell'} style={[styles.cell, width]}>
          <Text
            variant={isHeader ? 'caption' : 'small'}
            color={isHeader ? 'textSecondary' : 'text'}
            align={column > 0 ? 'right' : undefined}
          >
            {cell}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

export function Results({ results: { totals, days } }: { results: PromoResults }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  if (days.length === 0) return <Text color="textSecondary">{t('promos.results.empty')}</Text>;
  const largest = Math.max(...Object.values(totals));
  return (
    <>
      <Card>
        {RESULT_MEASURES.map(measure => (
          <Stack key={measure} gap="xs">
            <Row justify="space-between" wrap>
              <Text variant="small" color="textSecondary">
                {t(`promos.results.total.${measure}`)}
              </Text>
              <Text variant="heading">{format.count(totals[measure])}</Text>
            </Row>
            <ProgressBar value={totals[measure] / largest} label={t(`promos.results.total.${measure}`)} />
          </Stack>
        ))}
      </Card>
      <Card>
        <ScrollView horizontal contentContainerStyle={styles.table}>
          <Stack role="table" aria-label={t('promos.results.byDay')} gap="none" style={styles.table}>
            <TableRow
              isHeader
              cells={[t('promos.results.day'), ...RESULT_MEASURES.map(measure => t(`promos.results.column.${measure}`))]}
            />
            {days.map(({ date, counts }) => (
              <TableRow key={date} cells={[format.date(date, 'D MMM'), ...RESULT_MEASURES.map(measure => format.count(counts[measure]))]} />
            ))}
          </Stack>
        </ScrollView>
      </Card>
    </>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  table: { flexGrow: 1 },
  row: { paddingVertical: spacing.sm },
  ruled: { borderTopWidth: 1, borderTopColor: colors.divider },
  cell: { flex: 1 },
}));
