import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../contexts/useFormat';
import { isApproved } from '../../../domain/claims/claim';
import type { Receipt } from '../../../domain/claims/receipt';
import { useNow } from '../../../hooks/device/useNow';
import { useMall } from '../../../hooks/malls/useMall';
import { Verdict } from './Verdict';

export function ReceiptVerdict({ receipt: { status, points, answerDueAt, rejectReason, reversedAt, mallId } }: { receipt: Receipt }) {
  const { t } = useTranslation();
  const format = useFormat();
  const zone = useMall().zoneOf(mallId);
  const now = useNow();
  const title = t(reversedAt ? 'claims.detail.step.reversed' : `claims.status.${status}`);

  if (isApproved(status)) return <Verdict icon="check" tone="success" title={title} figure={t('claims.result.won', { count: points })} />;
  if (status === 'rejected') return <Verdict icon="block" tone="error" title={title} message={rejectReason} />;
  if (status === 'pending') return <Verdict icon={null} tone="info" title={title} message={t('claims.result.checkingMessage')} />;
  const message =
    answerDueAt && now < new Date(answerDueAt)
      ? t('claims.result.reviewMessage', { date: format.dateTime(answerDueAt, zone) })
      : t('claims.result.overdueMessage');
  return <Verdict icon="hourglass-top" tone="warning" title={title} message={message} />;
}
