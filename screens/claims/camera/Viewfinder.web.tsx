import { useEffect, useImperativeHandle, useRef, useState, type CSSProperties } from 'react';
import type { ViewfinderProps } from './viewfinderTypes';

// expo-camera's web build can't ask for a resolution and gets 640 by 480, at which a receipt is illegible.
const CAMERA: MediaStreamConstraints = { video: { facingMode: 'environment', width: { ideal: 1920 }, height: { ideal: 1440 } } };
const FILL: CSSProperties = { position: 'absolute', inset: 0, width: '100%', height: '100%', objectFit: 'cover' };

type WithTorch = MediaTrackCapabilities & MediaTrackConstraintSet & { torch?: boolean };

const hasTorch = (track: MediaStreamTrack | undefined) => Boolean((track?.getCapabilities?.() as WithTorch | undefined)?.torch);

export function Viewfinder({ ref, isTorchOn, onState }: ViewfinderProps) {
  const video = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack>();

  useEffect(() => {
    let isOpen = true;
    onState({ status: 'starting' });
    // There are no media devices outside a secure context.
    const opening = (async () => navigator.mediaDevices.getUserMedia(CAMERA))().then(
      stream => {
        if (isOpen && video.current) {
          video.current.srcObject = stream;
          setTrack(stream.getVideoTracks()[0]);
        }
        return stream;
      },
      (error: Error) => void (isOpen && onState({ status: error.name === 'NotAllowedError' ? 'denied' : 'unavailable' }))
    );
    return () => {
      isOpen = false;
      void opening.then(stream => stream?.getTracks().forEach(each => each.stop()));
    };
  }, [onState]);

  useEffect(() => {
    if (hasTorch(track)) track?.applyConstraints({ advanced: [{ torch: isTorchOn } as WithTorch] }).catch(() => undefined);
  }, [track, isTorchOn]);

  useImperativeHandle(ref, () => ({
    async capture() {
      if (!video.current) throw new Error('The camera is closed');
      const frame = new OffscreenCanvas(video.current.videoWidth, video.current.videoHeight);
      frame.getContext('2d')?.drawImage(video.current, 0, 0);
      return URL.createObjectURL(await frame.convertToBlob({ type: 'image/jpeg', quality: 0.95 }));
    },
  }));

  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      playsInline
      muted
      onPlaying={() => onState({ status: 'ready', hasTorch: hasTorch(track) })}
      style={FILL}
    />
  );
}
