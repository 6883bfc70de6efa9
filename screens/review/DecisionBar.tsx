import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Row } from '../../components/Stack';
import { TapGuard, TapShield, useTapGuard } from '../../components/TapGuard';
import { Text } from '../../components/Text';
import { useToast } from '../../contexts/ToastContext';
import { useScreenSize } from '../../contexts/useScreenSize';
import { isWaiting } from '../../domain/api/schemas';
import { isApproved } from '../../domain/claims/claim';
import { amountToApprove, type Approval, type ClaimCase, type StaffReceipt } from '../../domain/claims/review';
import { formatRupiah } from '../../domain/common/money';
import { useShortcuts } from '../../hooks/device/useShortcuts';
import { useDecision } from '../../hooks/review/useReviewDesk';
import { ConfirmOrReverse } from './ConfirmOrReverse';
import { CorrectionSheet } from './CorrectionSheet';
import { RejectSheet } from './RejectSheet';
import { useCaseEarning } from './useCaseEarning';
import { useDecisionToast } from './useDecisionToast';

interface DecisionBarProps {
  claim: ClaimCase;
  /** Kept for the tenant on approval. */
  alias?: string;
  onDecided: (claim: StaffReceipt) => void;
}

export function DecisionBar({ claim, alias, onDecided }: DecisionBarProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const announce = useDecisionToast();
  const { fitsTwoPanes } = useScreenSize();
  const approval = useDecision('approve');
  // The member may correct the claim while it is open. Decisions are about this version until the reviewer has taken note of the new one.
  const [version, setVersion] = useState(claim.version);
  // This claim's buttons may have appeared under a finger, or a key, that was still deciding the one before.
  const guard = useTapGuard(version);
  const [sheet, setSheet] = useState<'correct' | 'reject' | null>(null);
  const isOutdated = claim.status === 'in_review' && claim.version !== version;
  const isOpenToDecide = claim.status === 'in_review' && !claim.isOwn && !isOutdated;
  const amountIdr = amountToApprove(claim);
  const isPartPaid = amountIdr < claim.amountIdr;
  const { points, hangsOnTime } = useCaseEarning(claim);
  const needsTime = claim.purchaseTime === null && (hangsOnTime || claim.reviewReasons.includes('time_unread'));

  function show(next: typeof sheet) {
    approval.reset();
    setSheet(next);
  }

  function takeNote() {
    show(null);
    setVersion(claim.version);
  }

  function finish(decided: StaffReceipt, tillExamples?: number | null) {
    announce(decided, tillExamples);
    setSheet(null);
    onDecided(decided);
  }

  async function approve(corrections?: Approval) {
    const { ok, data } = await approval.run({
      params: { id: claim.id },
      body: { ...(isPartPaid && { amountIdr }), ...corrections, alias, version },
    });
    if (!ok) return;
    if (!isWaiting(data)) return finish(data, data.tillExamples);
    toast({ message: t('office.confirmations.waits') });
    setSheet(null);
    onDecided(claim);
  }

  const proceed = () => (needsTime ? show('correct') : void approve());
  const approveByKey = guard.isGuarded ? guard.prolong : proceed;
  useShortcuts(isOpenToDecide && !approval.isPending ? { a: approveByKey, c: () => show('correct'), r: () => show('reject') } : {});

  if (claim.isOwn) return <Banner tone="neutral" message={t('review.ownNote')} />;
  return (
    <>
      {isOutdated ? (
        <TapGuard>
          <Banner tone="warning" message={t('review.versions.meanwhile')} action={{ label: t('common.continue'), onPress: takeNote }} />
        </TapGuard>
      ) : (
        sheet === null && <ErrorBanner error={approval.error} />
      )}
      {isOpenToDecide && (
        <Row wrap>
          {fitsTwoPanes && Platform.OS === 'web' && (
            <Text variant="caption" color="textSecondary" style={HINT}>
              {t('review.shortcuts')}
            </Text>
          )}
          <Button variant="danger" label={t('review.reject')} onPress={() => show('reject')} style={!fitsTwoPanes && HALF} />
          <Button variant="secondary" label={t('review.correct')} onPress={() => show('correct')} style={!fitsTwoPanes && HALF} />
          <Button
            icon="check"
            label={t(needsTime ? 'review.enterTime' : isPartPaid ? 'review.approvePaid' : 'review.approve', {
              count: points,
              amount: formatRupiah(amountIdr),
            })}
            isDisabled={guard.isGuarded}
            isLoading={approval.isPending}
            onPress={proceed}
            style={!fitsTwoPanes && WHOLE}
          />
          <TapShield guard={guard} />
        </Row>
      )}
      {isApproved(claim.status) && (
        <TapGuard>
          <ConfirmOrReverse claim={claim} />
        </TapGuard>
      )}
      {claim.status === 'rejected' && (
        <Text variant="small" color="textSecondary" align="center">
          {t(claim.rejectCode === 'withdrawn' ? 'review.withdrawn' : 'review.closed')}
        </Text>
      )}
      {sheet === 'correct' && (
        <CorrectionSheet
          claim={claim}
          isPending={approval.isPending}
          error={approval.error}
          onApprove={approve}
          onEdit={approval.reset}
          onClose={() => show(null)}
        />
      )}
      {sheet === 'reject' && <RejectSheet id={claim.id} version={version} onDone={finish} onClose={() => show(null)} />}
    </>
  );
}

const HINT = { flex: 1 };
const HALF = { flexGrow: 1, minWidth: '40%' } as const;
const WHOLE = { width: '100%' } as const;
