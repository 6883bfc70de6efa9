import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { Stack } from '../../../components/Stack';
import { makeStyles } from '../../../contexts/ThemeContext';
import { isApproved } from '../../../domain/claims/claim';
import { ownClaimOf, type Receipt } from '../../../domain/claims/receipt';
import { useSubmission } from '../../../hooks/claims/useClaimDraft';
import { useClaimQueue, type WaitingClaim } from '../../../hooks/claims/useClaimQueue';
import { useReceipt } from '../../../hooks/claims/useReceipts';
import type { ApiError } from '../../../services/api/ApiError';
import type { Submission } from '../../../services/claims/submission';
import { NotificationOffer } from '../../notifications/NotificationOffer';
import { BonusLines } from '../../promos/BonusLines';
import { invitesCorrection, PutRight } from '../putRight/PutRight';
import { LastDay, UploadProgress, useSetbackText } from '../WaitingParts';
import { ClaimSummary } from './ClaimSummary';
import { NewStanding } from './NewStanding';
import { OwnClaimButton, OwnClaimVerdict } from './OwnClaim';
import { ReceiptVerdict } from './ReceiptVerdict';
import { Verdict } from './Verdict';

/** Scanning another is the dominant action, unless this claim `needsMore`. */
function Page({ actions, needsMore, children }: { actions: ReactNode; needsMore?: boolean; children: ReactNode }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { dismiss } = useSubmission();
  const another = (
    <Button variant={needsMore ? 'text' : 'primary'} icon="document-scanner" label={t('claims.result.another')} onPress={dismiss} />
  );
  const footer = (
    <>
      {!needsMore && another}
      {actions}
      {needsMore && another}
    </>
  );
  return (
    <Screen footer={footer}>
      <Stack justify="center" style={styles.middle}>
        {children}
        {!needsMore && <NotificationOffer after="claim" />}
      </Stack>
    </Screen>
  );
}

function Waiting({ claim }: { claim: WaitingClaim }) {
  const { t } = useTranslation();
  const { retry } = useClaimQueue();
  const setbackText = useSetbackText(claim);
  const { progress, setback, body, tenantName } = claim;
  // A try that gets nowhere, as each does offline, must not make the screen flicker.
  const isUploading = progress !== null && (progress > 0 || !setback);
  const retryButton = <Button variant="text" label={t('common.retry')} isDisabled={isUploading} onPress={() => retry(claim)} />;
  return (
    <Page actions={retryButton}>
      {isUploading ? (
        <Verdict icon="cloud-upload" tone="info" title={t('claims.result.uploading')} message={t('claims.result.uploadingMessage')}>
          <UploadProgress progress={progress} />
        </Verdict>
      ) : (
        <Verdict icon="cloud-queue" tone="warning" title={t('claims.waiting.status')} message={setbackText}>
          <LastDay claim={claim} align="center" />
        </Verdict>
      )}
      <ClaimSummary claim={{ ...body, tenantName }} />
    </Page>
  );
}

function Accepted({ accepted }: { accepted: Receipt }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const receipt = useReceipt(accepted.id).data ?? accepted;
  const open = () => navigation.navigate('ReceiptDetail', { id: receipt.id });
  return (
    <Page needsMore={invitesCorrection(receipt)} actions={<Button variant="text" label={t('claims.result.details')} onPress={open} />}>
      <ReceiptVerdict receipt={receipt} />
      <PutRight receipt={receipt} />
      <BonusLines receipt={receipt} />
      {isApproved(receipt.status) && <NewStanding receipt={receipt} />}
      <ClaimSummary claim={receipt} />
    </Page>
  );
}

function Refused({ submission, error }: { submission: Submission; error: ApiError }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { correct } = useSubmission();
  const receiptId = error.refusal?.receiptId;
  const ownClaim = ownClaimOf(error);
  const dispute = () =>
    navigation.navigate('NewTicket', { topic: 'receipt', refId: typeof receiptId === 'string' ? receiptId : undefined });
  const actions = (
    <>
      {ownClaim && <OwnClaimButton claim={ownClaim} onOpen={id => navigation.navigate('ReceiptDetail', { id })} />}
      <Button
        variant={ownClaim ? 'text' : 'primary'}
        label={t('claims.result.correct')}
        onPress={() => correct(submission, error.message)}
      />
      {error.code === 'already_submitted' && !ownClaim && <Button variant="secondary" label={t('claims.result.mine')} onPress={dispute} />}
    </>
  );
  return (
    <Page needsMore actions={actions}>
      {ownClaim ? (
        <OwnClaimVerdict claim={ownClaim} />
      ) : (
        <Verdict icon="block" tone="error" title={t('claims.status.rejected')} message={error.message} />
      )}
      <ClaimSummary claim={{ ...submission.claim.body, tenantName: submission.claim.tenantName }} />
    </Page>
  );
}

export function ClaimResult({ submission }: { submission: Submission }) {
  const { dismiss } = useSubmission();
  const { claim, outcome } = submission;
  const waiting = useClaimQueue().waiting.find(({ id }) => id === claim.id);

  // Another browser tab uploaded or discarded it.
  const isGone = !outcome && !waiting;
  useEffect(() => {
    if (isGone) dismiss();
  }, [isGone, dismiss]);

  if (!outcome) return waiting ? <Waiting claim={waiting} /> : null;
  return 'receipt' in outcome ? <Accepted accepted={outcome.receipt} /> : <Refused submission={submission} error={outcome.refusal} />;
}

const useStyles = makeStyles(() => ({ middle: { flexGrow: 1 } }));
