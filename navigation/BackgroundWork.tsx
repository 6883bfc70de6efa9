import { useClaimUploads } from '../hooks/useClaimUploads';
import { usePreferenceSync } from '../hooks/usePreferences';

/** What runs whichever screen is shown. Each feature adds one hook. */
export function BackgroundWork() {
  usePreferenceSync();
  useClaimUploads();
  return null;
}
