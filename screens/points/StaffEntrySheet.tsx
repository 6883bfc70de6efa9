import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useToast } from '../../contexts/ToastContext';
import { isApproved } from '../../domain/claims/claim';
import type { StaffReceipt } from '../../domain/claims/review';
import type { HistoryEntry } from '../../domain/points/history';
import { useStaffMalls } from '../../hooks/malls/useMall';
import { useClaimCase } from '../../hooks/review/useReviewDesk';
import { ReverseSheet } from '../review/ReverseSheet';
import { EntrySheet } from './EntrySheet';

interface StaffEntrySheetProps {
  entry: HistoryEntry;
  onClose: () => void;
}

function ReversibleEntry({ id, entry, onClose }: StaffEntrySheetProps & { id: string }) {
  const { t } = useTranslation();
  const toast = useToast();
  const claim = useClaimCase(id);
  const [isAsking, setIsAsking] = useState(false);
  const label = t('points.staff.reverse');

  function finish({ status }: StaffReceipt) {
    toast({ message: t(isApproved(status) ? 'points.staff.refunded' : 'points.staff.reversed'), tone: 'success' });
    onClose();
  }

  if (isAsking && claim.data) {
    const labels = { note: t('points.entry.reason'), confirm: label };
    return <ReverseSheet claim={claim.data} labels={labels} onDone={finish} onClose={() => setIsAsking(false)} />;
  }
  const footer = (
    <>
      <ErrorBanner error={claim.error} />
      <Button variant="danger" label={label} isDisabled={!claim.data} onPress={() => setIsAsking(true)} />
    </>
  );
  return <EntrySheet entry={entry} onClose={onClose} footer={footer} />;
}

/** A row as staff see it: an approved receipt of their own mall can be reversed, unless it is theirs. */
export function StaffEntrySheet({ isOwn, ...sheet }: StaffEntrySheetProps & { isOwn: boolean }) {
  const { refId, receipt, mallId } = sheet.entry;
  const isTheirMall = useStaffMalls().some(mall => mall.id === mallId);
  const isReversible = refId && receipt && isApproved(receipt.status) && isTheirMall && !isOwn;
  return isReversible ? <ReversibleEntry id={refId} {...sheet} /> : <EntrySheet {...sheet} />;
}
