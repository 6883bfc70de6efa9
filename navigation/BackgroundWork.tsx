import { usePreferenceSync } from '../hooks/account/usePreferences';
import { useClaimUploads } from '../hooks/claims/useClaimUploads';
import { useLeftPhotos } from '../hooks/claims/useLeftPhotos';
import { useLateAnswers } from '../hooks/data/useLateAnswers';
import { useNewRelease } from '../hooks/device/useNewRelease';
import { useFollowedEvents } from '../hooks/events/useFollowedEvents';
import { useOfflineMall } from '../hooks/malls/useOfflineMall';
import { usePushes } from '../hooks/notifications/usePushes';
import { useOfflineTillHints } from '../hooks/tills/useTillHints';
import { useOfflineWallet } from '../hooks/vouchers/useVouchers';
import { OFFLINE_CODE } from './offlineCode';
import { useCashierStart } from './useCashierStart';

/** What runs whichever screen is shown. Each feature adds one hook. */
export function BackgroundWork() {
  usePreferenceSync();
  useLateAnswers();
  useClaimUploads();
  useLeftPhotos();
  useOfflineMall(OFFLINE_CODE);
  useNewRelease();
  useOfflineWallet();
  useOfflineTillHints();
  usePushes();
  useFollowedEvents();
  useCashierStart();
  return null;
}
