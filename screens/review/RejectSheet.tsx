import { useTranslation } from 'react-i18next';
import { REJECT_PRESETS } from '../../domain/claims/rejection';
import type { Rejection, StaffReceipt } from '../../domain/claims/review';
import { useDecision } from '../../hooks/review/useReviewDesk';
import { ReasonSheet, useReasonForm } from './ReasonSheet';

interface RejectSheetProps {
  id: string;
  version: number;
  onDone: (claim: StaffReceipt) => void;
  onClose: () => void;
}

export function RejectSheet({ id, version, onDone, onClose }: RejectSheetProps) {
  const { t } = useTranslation();
  const rejection = useDecision('reject');
  const form = useReasonForm();

  async function reject(body: Rejection) {
    const { ok, data } = await rejection.run({ params: { id }, body: { ...body, version } });
    if (ok) onDone(data);
  }

  return (
    <ReasonSheet
      title={t('review.rejectTitle')}
      form={form}
      presets={REJECT_PRESETS}
      labels={{ confirm: t('review.rejectConfirm') }}
      action={rejection}
      onSubmit={reject}
      onClose={onClose}
    />
  );
}
