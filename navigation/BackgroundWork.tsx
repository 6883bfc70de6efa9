import { useClaimUploads } from '../hooks/useClaimUploads';
import { useOfflineMall } from '../hooks/useOfflineMall';
import { usePreferenceSync } from '../hooks/usePreferences';
import { OFFLINE_CODE } from './offlineCode';

/** What runs whichever screen is shown. Each feature adds one hook. */
export function BackgroundWork() {
  usePreferenceSync();
  useClaimUploads();
  useOfflineMall(OFFLINE_CODE);
  return null;
}
