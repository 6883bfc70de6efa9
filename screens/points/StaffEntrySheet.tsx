import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useToast } from '../../contexts/ToastContext';
import { isApproved } from '../../domain/claims/claim';
import type { HistoryEntry } from '../../domain/points/history';
import { useStaffMalls } from '../../hooks/malls/useMall';
import { ReasonSheet } from '../review/ReasonSheet';
import { EntrySheet } from './EntrySheet';

/** A row as staff see it: an approved receipt of their own mall can be reversed, unless it is theirs. */
export function StaffEntrySheet({ entry, isOwn, onClose }: { entry: HistoryEntry; isOwn: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const toast = useToast();
  const [isAsking, setIsAsking] = useState(false);
  const isTheirMall = useStaffMalls().some(mall => mall.id === entry.mallId);
  const { refId: id, receipt } = entry;
  if (!id || !receipt || !isApproved(receipt.status) || !isTheirMall || isOwn) return <EntrySheet entry={entry} onClose={onClose} />;

  function finish() {
    toast({ message: t('points.staff.reversed'), tone: 'success' });
    onClose();
  }

  const label = t('points.staff.reverse');
  return isAsking ? (
    <ReasonSheet
      kind="reverse"
      claim={{ id, points: entry.points }}
      labels={{ note: t('points.entry.reason'), confirm: label }}
      onDone={finish}
      onClose={() => setIsAsking(false)}
    />
  ) : (
    <EntrySheet entry={entry} onClose={onClose} footer={<Button variant="danger" label={label} onPress={() => setIsAsking(true)} />} />
  );
}
