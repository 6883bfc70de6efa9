import { useClaimUploads } from '../hooks/useClaimUploads';
import { useOfflineMall } from '../hooks/useOfflineMall';
import { usePreferenceSync } from '../hooks/usePreferences';
import { usePushes } from '../hooks/usePushes';
import { OFFLINE_CODE } from './offlineCode';
import { useOfflineWallet } from '../hooks/useVouchers';

/** What runs whichever screen is shown. Each feature adds one hook. */
export function BackgroundWork() {
  usePreferenceSync();
  useClaimUploads();
  useOfflineMall(OFFLINE_CODE);
  useOfflineWallet();
  usePushes();
  return null;
}
