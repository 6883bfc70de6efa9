import { useNavigationState } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Screen } from '../components/Screen';
import { SkeletonRows } from '../components/Skeleton';
import { useSession } from '../hooks/account/useSession';
import { useClaimDraft, useSubmission } from '../hooks/claims/useClaimDraft';
import { useReaderDownload } from '../hooks/claims/useDraftReading';
import { SuspensionNotice } from './account/SuspensionNotice';
import { Capture } from './claims/camera/Capture';
import { ClaimForm } from './claims/form/ClaimForm';
import { ClaimResult } from './claims/result/ClaimResult';

/** Camera, form and result. Which one shows follows from what is stored, so a claim carries on after the app was closed. */
export function ScanScreen() {
  const { isSuspended } = useSession();
  const { draft, isLoaded } = useClaimDraft();
  const { submission, dismiss } = useSubmission();
  const readerDownload = useReaderDownload();
  const [retakenId, setRetakenId] = useState<string | null>(null);

  // Whoever comes back from another tab has a new receipt in hand.
  const isCurrentTab = useNavigationState(({ routes, index }) => routes[index]?.name === 'Scan');
  useEffect(() => {
    if (!isCurrentTab) dismiss();
  }, [isCurrentTab, dismiss]);

  if (isSuspended || !isLoaded) return <Screen>{isSuspended ? <SuspensionNotice /> : <SkeletonRows />}</Screen>;
  if (draft && draft.id !== retakenId) {
    return <ClaimForm key={draft.id} draft={draft} readerDownload={readerDownload} onRetake={() => setRetakenId(draft.id)} />;
  }
  if (submission && !draft) return <ClaimResult submission={submission} />;
  return <Capture readerDownload={readerDownload} onKeepPhoto={draft ? () => setRetakenId(null) : undefined} />;
}
