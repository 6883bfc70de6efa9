import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from '../../components/Divider';
import type { EmptyStateProps } from '../../components/EmptyState';
import { ResourceList } from '../../components/ResourceList';
import { SectionHeader } from '../../components/SectionHeader';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { makeStyles } from '../../contexts/ThemeContext';
import { useFormat } from '../../contexts/useFormat';
import type { HistoryEntry, HistoryFilter, MonthTotal } from '../../domain/points/history';
import { monthOf } from '../../domain/points/pointsOutlook';
import { useRefreshAll } from '../../hooks/data/useRefreshAll';
import type { PagedResource } from '../../hooks/data/useResource';
import { isFiltered } from '../../hooks/points/usePoints';
import { HistoryFilters } from './HistoryFilters';
import { HistoryRow } from './HistoryRow';

type Line = { month: string; entry?: undefined } | { entry: HistoryEntry; isFirst: boolean; isLast: boolean };

function linesOf(entries: HistoryEntry[]): Line[] {
  return entries.flatMap((entry, index): Line[] => {
    const month = monthOf(entry.date);
    const isEdge = (neighbour?: HistoryEntry) => !neighbour?.date.startsWith(month);
    const line = { entry, isFirst: isEdge(entries[index - 1]), isLast: isEdge(entries[index + 1]) };
    return line.isFirst ? [{ month }, line] : [line];
  });
}

function MonthHeading({ month, total }: { month: string; total?: MonthTotal }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row wrap justify="space-between" style={useStyles().month}>
      <Text variant="label" role="heading">
        {format.month(month)}
      </Text>
      {total && (
        <Row accessible aria-label={t('points.history.monthTotals', total)}>
          {total.credited > 0 && (
            <Text variant="label" color="success">
              {format.signed(total.credited)}
            </Text>
          )}
          {total.debited > 0 && (
            <Text variant="label" color="textSecondary">
              {format.signed(-total.debited)}
            </Text>
          )}
        </Row>
      )}
    </Row>
  );
}

interface HistoryListProps {
  history: PagedResource<HistoryEntry, { months: MonthTotal[] }>;
  filter: HistoryFilter;
  onFilter: (filter: HistoryFilter) => void;
  onOpen: (entry: HistoryEntry) => void;
  /** Above the history's heading. */
  intro: ReactNode;
  /** Between the filters and the first row. */
  pinned?: ReactNode;
  empty: EmptyStateProps;
}

export function HistoryList({ history, filter, onFilter, onOpen, intro, pinned, empty }: HistoryListProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const everything = useRefreshAll();
  const lines = useMemo(() => linesOf(history.items), [history.items]);
  const hasFilter = isFiltered(filter);
  const clear = { label: t('points.history.clear'), onPress: () => onFilter({}) };
  return (
    <ResourceList
      isDense
      resource={{ ...history, ...everything }}
      items={lines}
      keyOf={line => (line.entry ? line.entry.id : line.month)}
      getItemType={line => (line.entry ? 'entry' : 'month')}
      renderItem={line =>
        line.entry ? (
          <View style={[styles.entry, line.isFirst && styles.first, line.isLast && styles.last]}>
            {!line.isFirst && <Divider />}
            <HistoryRow entry={line.entry} onPress={onOpen} />
          </View>
        ) : (
          <MonthHeading month={line.month} total={history.data?.months.find(({ month }) => month === line.month)} />
        )
      }
      intro={
        <>
          {intro}
          {(hasFilter || history.isLoading || lines.length > 0) && (
            <View>
              <View style={styles.title}>
                <SectionHeader title={t('points.history.title')} action={hasFilter ? clear : undefined} />
              </View>
              <HistoryFilters filter={filter} onChange={onFilter} />
            </View>
          )}
          {pinned}
        </>
      }
      empty={hasFilter ? { icon: 'filter-list', title: t('points.history.noneTitle'), action: clear } : empty}
    />
  );
}

const useStyles = makeStyles(({ colors, spacing, radius, size }) => ({
  title: { minHeight: size.touch, justifyContent: 'center' },
  month: { paddingBottom: spacing.sm, paddingHorizontal: spacing.xs },
  entry: { backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card, marginBottom: spacing.md },
}));
