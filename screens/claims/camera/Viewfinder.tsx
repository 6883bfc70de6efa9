import { Camera, CameraView, PermissionStatus, type PermissionResponse } from 'expo-camera';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { AppState, StyleSheet } from 'react-native';
import type { ViewfinderProps } from './viewfinderTypes';

/** The back camera's picture, filling its parent. Mounting it asks for permission. */
export function Viewfinder({ ref, isTorchOn, onState }: ViewfinderProps) {
  const camera = useRef<CameraView>(null);
  const [permission, setPermission] = useState<PermissionResponse>();
  const refusal = permission?.status !== PermissionStatus.DENIED ? null : permission.canAskAgain ? 'denied' : 'blocked';

  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(setPermission, () => onState({ status: 'unavailable' }));
    // The member may be coming back from Settings.
    const watch = AppState.addEventListener('change', state => {
      if (state === 'active') void Camera.getCameraPermissionsAsync().then(setPermission);
    });
    return () => watch.remove();
  }, [onState]);

  useEffect(() => {
    onState({ status: refusal ?? 'starting' });
  }, [refusal, onState]);

  useImperativeHandle(ref, () => ({
    async capture() {
      if (!camera.current) throw new Error('The camera is closed');
      return (await camera.current.takePictureAsync({ quality: 0.95, shutterSound: false })).uri;
    },
  }));

  if (!permission?.granted) return null;
  return (
    <CameraView
      ref={camera}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={() => onState({ status: 'ready', hasTorch: true })}
      onMountError={() => onState({ status: 'unavailable' })}
      style={StyleSheet.absoluteFill}
    />
  );
}
