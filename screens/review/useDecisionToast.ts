import { useTranslation } from 'react-i18next';
import { useToast } from '../../contexts/ToastContext';
import { isApproved } from '../../domain/claims/claim';
import type { StaffReceipt } from '../../domain/claims/review';
import { withLesson } from './withLesson';

const outcomeOf = ({ status, reversedAt, refundedIdr }: StaffReceipt) =>
  isApproved(status) ? (refundedIdr > 0 ? 'refunded' : 'approved') : reversedAt ? 'reversed' : 'rejected';

/** Says what has just become of a claim. */
export function useDecisionToast() {
  const { t } = useTranslation();
  const toast = useToast();
  return (claim: StaffReceipt, tillExamples?: number | null) =>
    toast({ message: withLesson(t(`review.done.${outcomeOf(claim)}`, { tenant: claim.tenantName, count: claim.points }), tillExamples) });
}
