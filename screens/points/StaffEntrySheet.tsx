import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { TextField } from '../../components/form/TextField';
import { useZodForm } from '../../components/form/useZodForm';
import { useToast } from '../../contexts/ToastContext';
import { adjustmentSchema } from '../../domain/api/points';
import { isApproved } from '../../domain/claims/claim';
import type { HistoryEntry } from '../../domain/points/history';
import { useStaffMalls } from '../../hooks/malls/useMall';
import { useReverseReceipt } from '../../hooks/points/useStaffMembers';
import { EntrySheet } from './EntrySheet';

const formSchema = adjustmentSchema.pick({ reason: true });

/** A row as staff see it: an approved receipt of their own mall can be reversed, unless it is theirs. */
export function StaffEntrySheet({ entry, isOwn, onClose }: { entry: HistoryEntry; isOwn: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const toast = useToast();
  const reverse = useReverseReceipt();
  const form = useZodForm(formSchema, { reason: '' });
  const [isAsking, setIsAsking] = useState(false);
  const isTheirMall = useStaffMalls().some(mall => mall.id === entry.mallId);
  const { refId: id, receipt } = entry;
  if (!id || !receipt || !isApproved(receipt.status) || !isTheirMall || isOwn) return <EntrySheet entry={entry} onClose={onClose} />;

  const submit = form.handleSubmit(async body => {
    if (!(await reverse.run({ params: { id }, body })).ok) return;
    toast({ message: t('points.staff.reversed'), tone: 'success' });
    onClose();
  });

  const button = { label: t('points.staff.reverse'), variant: 'danger' } as const;
  return isAsking ? (
    <ConfirmDialog
      isOpen
      title={button.label}
      message={t('points.staff.reverseMessage', { points: t('common.points', { count: entry.points }) })}
      confirm={{ ...button, isLoading: reverse.isPending, onPress: submit }}
      error={reverse.error}
      onClose={() => setIsAsking(false)}
    >
      <TextField control={form.control} name="reason" label={t('points.entry.reason')} hint={t('points.staff.reasonHint')} multiline />
    </ConfirmDialog>
  ) : (
    <EntrySheet entry={entry} onClose={onClose} footer={<Button {...button} onPress={() => setIsAsking(true)} />} />
  );
}
