import { Camera } from 'expo-camera';
import { useCallback, useEffect, useState } from 'react';
import { onForeground } from '../../services/device/connectivity';
import { prepareScanner } from '../../services/vouchers/prepareScanner';

/** `blocked` is a denial that only the phone's settings can undo. */
export type QrCameraStatus = 'starting' | 'ready' | 'denied' | 'blocked' | 'unavailable';

async function openCamera(): Promise<QrCameraStatus> {
  const { granted, canAskAgain } = await Camera.requestCameraPermissionsAsync();
  if (!granted) return canAskAgain ? 'denied' : 'blocked';
  await prepareScanner();
  return 'ready';
}

export function useQrCamera() {
  const [status, setStatus] = useState<QrCameraStatus>('starting');
  const fail = useCallback(() => setStatus('unavailable'), []);
  const start = useCallback(() => void openCamera().then(setStatus, fail), [fail]);
  useEffect(start, [start]);
  // The staff member may be coming back from Settings. This only looks: Android leaves the foreground for every request, even a refused one.
  useEffect(() => {
    if (status !== 'denied' && status !== 'blocked') return;
    return onForeground(() => void Camera.getCameraPermissionsAsync().then(({ granted }) => granted && start(), fail));
  }, [status, start, fail]);
  return { status, start, fail };
}
