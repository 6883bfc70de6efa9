import type { ReactNode } from 'react';
import { createStore } from 'zustand/vanilla';

export interface OverlayProps {
  /** What a screen reader calls it. */
  label: string;
  /** Asked for by Back, Escape and the screen reader's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

export type Layer = OverlayProps & { id: string };

/** The open overlays, the topmost last. */
export const layers = createStore<Layer[]>(() => []);

export function drawLayer(layer: Layer): void {
  layers.setState(
    open => (open.some(({ id }) => id === layer.id) ? open.map(old => (old.id === layer.id ? layer : old)) : [...open, layer]),
    true
  );
}

export const removeLayer = (removedId: string) => layers.setState(open => open.filter(({ id }) => id !== removedId), true);
