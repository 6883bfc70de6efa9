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
  // The staff member may be coming back from Settings.
  useEffect(() => (status === 'blocked' ? onForeground(start) : undefined), [status, start]);
  return { status, start, fail };
}
