import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { type Toast, useToast } from '../../contexts/ToastContext';
import { isApproved } from '../../domain/claims/claim';
import { isAboutDetails } from '../../domain/claims/correction';
import { ownClaimOf } from '../../domain/claims/receipt';
import { i18n } from '../../locales/i18n';
import type { Outcome } from '../../services/claims/queueTypes';
import { startClaims } from '../../services/claims/startClaims';
import { useTenants } from '../directory/useTenants';
import { useMall } from '../malls/useMall';
import { useDailyQuota } from './useReceipts';

function newsOf(tenant: string, outcome: Outcome): Toast {
  const refused = (reason: string | null): Toast => ({
    tone: 'error',
    mustBeRead: true,
    message: i18n.t('claims.news.refused', { tenant, reason }),
  });
  if ('refusal' in outcome) {
    const isOwn = ownClaimOf(outcome.refusal) !== undefined;
    return isOwn ? { tone: 'info', mustBeRead: true, message: i18n.t('claims.news.own', { tenant }) } : refused(outcome.refusal.message);
  }
  const { status, points, rejectReason, doubts } = outcome.receipt;
  if (isApproved(status)) return { tone: 'success', message: i18n.t('claims.news.approved', { tenant, count: points }) };
  if (status === 'rejected') return refused(rejectReason);
  const mayBeMistyped = doubts.some(isAboutDetails);
  return {
    tone: 'info',
    mustBeRead: mayBeMistyped,
    message: i18n.t(mayBeMistyped ? 'claims.news.differs' : 'claims.news.inReview', { tenant }),
  };
}

/** Runs the upload queue, tells the member what became of a queued claim, and stores what the claim form needs offline. */
export function useClaimUploads(): void {
  const toast = useToast();
  const navigation = useNavigation();
  useTenants(useMall().mall.id);
  useDailyQuota();

  useEffect(
    () =>
      startClaims((claim, outcome) => {
        const id = 'receipt' in outcome ? outcome.receipt.id : (ownClaimOf(outcome.refusal)?.id ?? outcome.refusal.refusal?.receiptId);
        const onPress = () => navigation.navigate('ReceiptDetail', { id: String(id) });
        toast({ ...newsOf(claim.tenantName, outcome), action: id ? { label: i18n.t('claims.view'), onPress } : undefined });
      }),
    [toast, navigation]
  );
}
