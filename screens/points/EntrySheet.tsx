import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { DetailRow } from '../../components/DetailRow';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormat } from '../../contexts/useFormat';
import { formatRupiah } from '../../domain/common/money';
import { addMonths } from '../../domain/common/time';
import type { HistoryEntry } from '../../domain/points/history';
import { TIER_MONTHS } from '../../domain/points/tiers';
import { useMall } from '../../hooks/malls/useMall';
import { useProgramme } from '../../hooks/programme/useProgramme';
import { kindOf } from './entryKind';

interface EntrySheetProps {
  entry: HistoryEntry;
  onClose: () => void;
  footer?: ReactNode;
}

export function EntrySheet({ entry, onClose, footer }: EntrySheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { timeZone } = useProgramme();
  const { points, title, receipt, balanceAfter, expiresAt, shortfall, debtChange, repaid, reason, opening, bonus } = entry;
  const kind = kindOf(entry);
  const mall = useMall().malls.find(({ id }) => id === entry.mallId);
  const facts = [
    [t('points.entry.when'), kind === 'expire' ? format.date(entry.date) : format.dateTime(entry.createdAt, timeZone)],
    [t('nav.promo'), bonus && title],
    [t(receipt ? 'points.entry.tenant' : 'nav.rewards'), bonus?.tenantName ?? title],
    [t('points.filter.mall'), mall?.name],
    [t('points.entry.total'), receipt && formatRupiah(receipt.amountIdr)],
    [t('claims.detail.refunded'), receipt && receipt.refundedIdr > 0 && formatRupiah(receipt.refundedIdr)],
    [t('points.filter.status'), kind === 'earn' && receipt && t(`claims.status.${receipt.status}`)],
    [t('points.entry.usableThrough'), points !== 0 && expiresAt && format.date(expiresAt)],
    [t('points.entry.tierPoints'), opening?.tierPoints && t('common.points', { count: opening.tierPoints })],
    [t('points.entry.countThrough'), opening?.tierPoints && format.date(addMonths(entry.date, TIER_MONTHS))],
    [t(debtChange > 0 ? 'points.entry.owed' : 'points.entry.shortfall'), shortfall > 0 && t('common.points', { count: shortfall })],
    [t('points.kind.repayment'), repaid > 0 && t('common.points', { count: repaid })],
    [t('points.entry.balanceAfter'), balanceAfter !== null && t('common.points', { count: balanceAfter })],
  ] as const;
  return (
    <Sheet isOpen title={t(`points.kind.${kind}`)} onClose={onClose} footer={footer}>
      <Stack gap="xs">
        {balanceAfter !== null && (
          <Text variant="display" color={points > 0 ? 'success' : 'text'}>
            {format.signed(points)}
          </Text>
        )}
        {kind !== 'earn' && kind !== 'redeem' && (
          <Text variant="small" color="textSecondary">
            {t(`points.entry.about.${kind}`)}
          </Text>
        )}
      </Stack>
      {reason ? <Banner tone="neutral" title={t('points.entry.reason')} message={reason} /> : null}
      {facts.map(([label, value]) =>
        value ? (
          <DetailRow key={label} label={label}>
            {value}
          </DetailRow>
        ) : null
      )}
    </Sheet>
  );
}
