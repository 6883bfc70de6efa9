import type { RefObject } from 'react';
import { AccessibilityInfo, type HostInstance } from 'react-native';

/** A phone doesn't say where its screen reader is, so the control that was pressed last stands for that. */
export const lastPressed: { control: RefObject<HostInstance | null> } = { control: { current: null } };

export function moveReaderTo(view: HostInstance | null): void {
  if (view) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
