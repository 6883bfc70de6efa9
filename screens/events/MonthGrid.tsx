import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { makeStyles } from '../../contexts/ThemeContext';
import { useFormat } from '../../contexts/useFormat';
import { addMonths } from '../../domain/common/time';
import { weeksOf } from '../../domain/events/event';

export interface Period {
  /** Its first day. */
  month: string;
  /** Null for the whole month. */
  day: string | null;
}

interface MonthGridProps extends Period {
  today: string;
  countOn: (date: string) => number;
  onChange: (period: Period) => void;
}

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

export function MonthGrid({ month, day, today, countOn, onChange }: MonthGridProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const turn = (months: number) => () => onChange({ month: addMonths(month, months), day: null });

  function cell(date: string | null, place: number) {
    if (!date) return <View key={place} style={styles.cell} />;
    const count = countOn(date);
    const isChosen = date === day;
    return (
      <Touchable
        key={place}
        role="checkbox"
        aria-checked={isChosen}
        aria-label={`${format.date(date, 'D MMMM')}, ${t('events.count', { count })}`}
        onPress={() => onChange({ month, day: isChosen ? null : date })}
        style={[styles.cell, date === today && styles.today, isChosen && styles.chosen]}
      >
        <Text variant={count > 0 ? 'label' : 'small'} color={isChosen ? 'onPrimary' : count > 0 ? 'text' : 'textSecondary'}>
          {format.date(date, 'D')}
        </Text>
        <View style={[styles.dot, count > 0 && (isChosen ? styles.chosenDot : styles.chosen)]} />
      </Touchable>
    );
  }

  return (
    <Card isFlush style={styles.card}>
      <Row>
        <IconButton icon="chevron-left" label={t('events.previousMonth')} onPress={turn(-1)} />
        <Stack grow>
          <Text variant="heading" role="heading" align="center">
            {format.month(month)}
          </Text>
        </Stack>
        <IconButton icon="chevron-right" label={t('events.nextMonth')} onPress={turn(1)} />
      </Row>
      <Row gap="none" aria-hidden>
        {WEEKDAYS.map(weekday => (
          <Text key={weekday} variant="caption" color="textSecondary" align="center" numberOfLines={1} style={styles.weekday}>
            {format.weekday(weekday, 'ddd')}
          </Text>
        ))}
      </Row>
      {weeksOf(month).map((week, row) => (
        <Row key={row} gap="none">
          {week.map(cell)}
        </Row>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  card: { padding: spacing.sm },
  weekday: { flex: 1, paddingVertical: spacing.xs },
  cell: { flex: 1, minWidth: 0, alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: radius.control },
  today: { backgroundColor: colors.infoSoft },
  chosen: { backgroundColor: colors.primary },
  dot: { width: 6, height: 6, borderRadius: radius.pill },
  chosenDot: { backgroundColor: colors.onPrimary },
}));
