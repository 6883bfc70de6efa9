import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { Stack } from '../../../components/Stack';
import { makeStyles } from '../../../contexts/ThemeContext';
import { isApproved } from '../../../domain/claims/claim';
import type { Receipt } from '../../../domain/claims/receipt';
import { useSubmission } from '../../../hooks/claims/useClaimDraft';
import { useClaimQueue, type WaitingClaim } from '../../../hooks/claims/useClaimQueue';
import { useReceipt } from '../../../hooks/claims/useReceipts';
import type { ApiError } from '../../../services/api/ApiError';
import type { Submission } from '../../../services/claims/submission';
import { LastDay, UploadProgress, useSetbackText } from '../WaitingParts';
import { ClaimSummary } from './ClaimSummary';
import { NewStanding } from './NewStanding';
import { ReceiptVerdict } from './ReceiptVerdict';
import { Verdict } from './Verdict';

function Page({ actions, isRefused, children }: { actions: ReactNode; isRefused?: boolean; children: ReactNode }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { dismiss } = useSubmission();
  const another = (
    <Button variant={isRefused ? 'text' : 'primary'} icon="document-scanner" label={t('claims.result.another')} onPress={dismiss} />
  );
  const footer = (
    <>
      {!isRefused && another}
      {actions}
      {isRefused && another}
    </>
  );
  return (
    <Screen footer={footer}>
      <Stack justify="center" style={styles.middle}>
        {children}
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
    <Page actions={<Button variant="text" label={t('claims.result.details')} onPress={open} />}>
      <ReceiptVerdict receipt={receipt} />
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
  const dispute = () =>
    navigation.navigate('NewTicket', { topic: 'receipt', refId: typeof receiptId === 'string' ? receiptId : undefined });
  const actions = (
    <>
      <Button label={t('claims.result.correct')} onPress={() => correct(submission, error.message)} />
      {error.code === 'already_submitted' && <Button variant="secondary" label={t('claims.result.mine')} onPress={dispute} />}
    </>
  );
  return (
    <Page isRefused actions={actions}>
      <Verdict icon="block" tone="error" title={t('claims.status.rejected')} message={error.message} />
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
