import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Card } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { ProgressBar } from '../../../components/ProgressBar';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../contexts/ThemeContext';
import { useFormat } from '../../../contexts/useFormat';
import { formatRupiah } from '../../../domain/common/money';
import type { StaffPromo } from '../../../domain/promos/promo';
import { treatOf } from '../../../domain/promos/recipes';
import { type PromoResults, RESULT_MEASURES } from '../../../domain/promos/results';
import { PayoutRows } from './PayoutRows';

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

interface ResultsProps {
  promo: StaffPromo;
  results: PromoResults;
}

function Money({ promo, results: { payout, budgetLeft, membersSpendIdr } }: ResultsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const budget = promo.earning?.budgetPoints;
  if (!payout || !(promo.earning ?? promo.voucherTemplateId)) return null;
  return (
    <Card>
      <PayoutRows payout={payout} treat={treatOf(promo)} />
      <DetailRow label={t('promos.payout.membersSpend')}>{formatRupiah(membersSpendIdr)}</DetailRow>
      {budget && budgetLeft !== null ? (
        <>
          <DetailRow label={t('promos.payout.budgetLeft')}>{`${format.count(budgetLeft)} / ${format.count(budget)}`}</DetailRow>
          <ProgressBar value={budgetLeft / budget} label={t('promos.payout.budgetLeft')} />
        </>
      ) : null}
    </Card>
  );
}

export function Results({ promo, results }: ResultsProps) {
  const { totals, days } = results;
  const measures = RESULT_MEASURES.filter(measure => promo.voucherTemplateId ?? (measure === 'notified' || measure === 'opened'));
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  if (days.length === 0 && !results.payout?.members) return <Text color="textSecondary">{t('promos.results.empty')}</Text>;
  const largest = Math.max(1, ...Object.values(totals));
  return (
    <>
      <Money promo={promo} results={results} />
      <Card>
        {measures.map(measure => (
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
      {days.length > 0 && (
        <Card>
          <ScrollView horizontal contentContainerStyle={styles.table}>
            <Stack role="table" aria-label={t('promos.results.byDay')} gap="none" style={styles.table}>
              <TableRow isHeader cells={[t('promos.results.day'), ...measures.map(measure => t(`promos.results.column.${measure}`))]} />
              {days.map(({ date, counts }) => (
                <TableRow key={date} cells={[format.date(date, 'D MMM'), ...measures.map(measure => format.count(counts[measure]))]} />
              ))}
            </Stack>
          </ScrollView>
        </Card>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  table: { flexGrow: 1 },
  row: { paddingVertical: spacing.sm },
  ruled: { borderTopWidth: 1, borderTopColor: colors.divider },
  cell: { flex: 1 },
}));
