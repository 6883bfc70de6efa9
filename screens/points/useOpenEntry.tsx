import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import type { HistoryEntry } from '../../domain/points/history';
import { EntrySheet } from './EntrySheet';

/** Opens the receipt, voucher or draw entry behind a row. The other rows are explained in `sheet`, which the screen renders. */
export function useOpenEntry() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [explained, setExplained] = useState<HistoryEntry | null>(null);

  function follow({ refType, refId }: HistoryEntry) {
    setExplained(null);
    if (refType === 'draw_entry') navigation.navigate('DrawEntries');
    else if (refId) navigation.navigate(refType === 'voucher' ? 'VoucherDetail' : 'ReceiptDetail', { id: refId });
  }

  const open = (entry: HistoryEntry) => (entry.type === 'earn' || entry.type === 'redeem' ? follow(entry) : setExplained(entry));
  const sheet = explained && (
    <EntrySheet
      entry={explained}
      onClose={() => setExplained(null)}
      footer={explained.receipt && <Button variant="secondary" label={t('points.entry.viewReceipt')} onPress={() => follow(explained)} />}
    />
  );
  return { open, sheet };
}
