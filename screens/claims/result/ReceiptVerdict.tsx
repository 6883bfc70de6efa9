import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../contexts/useFormat';
import { isApproved } from '../../../domain/claims/claim';
import type { Receipt } from '../../../domain/claims/receipt';
import { useNow } from '../../../hooks/device/useNow';
import { useMall } from '../../../hooks/malls/useMall';
import { OwnClaimVerdict } from './OwnClaim';
import { Verdict } from './Verdict';

export function ReceiptVerdict({ receipt }: { receipt: Receipt }) {
  const { status, points, repaid, answerDueAt, rejectReason, reversedAt, mallId, isRoutineCheck } = receipt;
  const { t } = useTranslation();
  const format = useFormat();
  const zone = useMall().zoneOf(mallId);
  const now = useNow();
  const title = t(reversedAt ? 'claims.detail.step.reversed' : `claims.status.${status}`);

  if (isApproved(status)) {
    const note = repaid > 0 ? t('points.debt.repaid', { count: repaid }) : null;
    return <Verdict icon="check" tone="success" title={title} figure={t('claims.result.won', { count: points })} message={note} />;
  }
  if (receipt.canTakeUp) return <Verdict icon="replay" tone="info" title={t('claims.takeUp.title')} message={t('claims.takeUp.message')} />;
  if (receipt.ownClaim) return <OwnClaimVerdict claim={receipt.ownClaim} />;
  if (receipt.rejectCode === 'withdrawn')
    return <Verdict icon="undo" tone="neutral" title={t('claims.detail.step.withdrawn')} message={t('claims.withdraw.done')} />;
  if (status === 'rejected') return <Verdict icon="block" tone="error" title={title} message={rejectReason} />;
  if (status === 'pending') return <Verdict icon={null} tone="info" title={title} message={t('claims.result.checkingMessage')} />;
  const message =
    answerDueAt && now < new Date(answerDueAt)
      ? t('claims.result.reviewMessage', { date: format.dateTime(answerDueAt, zone) })
      : t('claims.result.overdueMessage');
  if (isRoutineCheck)
    return (
      <Verdict icon="fact-check" tone="info" title={t('claims.routine.title')} message={`${t('claims.routine.message')} ${message}`} />
    );
  return <Verdict icon="hourglass-top" tone="warning" title={title} message={message} />;
}
