import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CATEGORY_ICONS, type IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { StatusBadge } from '../../components/StatusBadge';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { makeStyles } from '../../contexts/ThemeContext';
import { useFormat } from '../../contexts/useFormat';
import { useScreenSize } from '../../contexts/useScreenSize';
import { isApproved, isUndecided } from '../../domain/claims/claim';
import { formatRupiah } from '../../domain/common/money';
import type { HistoryEntry } from '../../domain/points/history';
import type { Tone } from '../../utils/theme';
import { kindOf } from './entryKind';

const LOOKS = {
  earn: { icon: 'receipt-long', tone: 'info' },
  bonus: { icon: 'stars', tone: 'success' },
  redeem: { icon: 'redeem', tone: 'warning' },
  expire: { icon: 'timer-off', tone: 'neutral' },
  adjust: { icon: 'tune', tone: 'neutral' },
  reversal: { icon: 'undo', tone: 'error' },
  opening: { icon: 'move-to-inbox', tone: 'info' },
  givenBack: { icon: 'restore', tone: 'success' },
  elsewhere: { icon: 'place', tone: 'neutral' },
  repayment: { icon: 'done-all', tone: 'neutral' },
} satisfies Record<ReturnType<typeof kindOf>, { icon: IconName; tone: Tone }>;

export function HistoryRow({ entry, onPress }: { entry: HistoryEntry; onPress: (entry: HistoryEntry) => void }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const { isCramped } = useScreenSize();
  const { title, points, balanceAfter, reason, debtChange, repaid } = entry;
  const kind = kindOf(entry);
  const receipt = kind === 'earn' ? entry.receipt : null;
  const isPosted = balanceAfter !== null;
  const isStruck = (entry.bonus ? entry.receipt : receipt)?.status === 'rejected';
  const detail = receipt
    ? formatRupiah(receipt.amountIdr)
    : title
      ? [t(`points.kind.${kind}`), entry.bonus?.tenantName].filter(Boolean).join(' · ')
      : reason;

  const figures = (isPosted || points > 0) && (
    <View style={!isCramped && styles.figures}>
      <Text variant="strong" color={!isPosted || isStruck ? 'textSecondary' : points > 0 ? 'success' : 'text'}>
        {format.signed(points)}
      </Text>
      {isPosted && (
        <Text variant="caption" color="textSecondary">
          {t('points.history.balance', { balance: format.count(balanceAfter) })}
        </Text>
      )}
    </View>
  );

  return (
    <Touchable testID="history-row" onPress={() => onPress(entry)} style={styles.row}>
      <IconTile name={receipt ? CATEGORY_ICONS[receipt.category] : LOOKS[kind].icon} tone={isStruck ? 'neutral' : LOOKS[kind].tone} />
      <View style={styles.text}>
        <Text variant="label" numberOfLines={2}>
          {title ?? t(`points.kind.${kind}`)}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {[format.date(entry.date, 'D MMM'), detail].filter(Boolean).join(' · ')}
        </Text>
        {(debtChange > 0 || repaid > 0) && (
          <Text variant="caption" color="warning">
            {repaid > 0 ? t('points.debt.repaid', { count: repaid }) : t('points.debt.added', { count: debtChange })}
          </Text>
        )}
        {receipt && !isApproved(receipt.status) && (
          <StatusBadge
            tone={isUndecided(receipt.status) ? 'info' : receipt.isWithdrawn ? 'neutral' : 'error'}
            label={t(
              isPosted
                ? 'claims.detail.step.reversed'
                : receipt.isWithdrawn
                  ? 'claims.detail.step.withdrawn'
                  : `claims.status.${receipt.status}`
            )}
          />
        )}
        {isCramped && figures}
      </View>
      {!isCramped && figures}
    </Touchable>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12, paddingHorizontal: spacing.md },
  text: { flex: 1, gap: 2 },
  figures: { alignItems: 'flex-end' },
}));
