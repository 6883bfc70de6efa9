import type { Ref } from 'react';

/** `denied` can be asked for again; `blocked` changes only in the system's or the browser's settings. */
export type CameraState = { status: 'starting' | 'denied' | 'blocked' | 'unavailable' } | { status: 'ready'; hasTorch: boolean };

export interface Shutter {
  /** The address of the full-size picture. */
  capture: () => Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<Shutter>;
  isTorchOn: boolean;
  /** Must keep its identity between renders. */
  onState: (state: CameraState) => void;
}
