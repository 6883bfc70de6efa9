import { useEffect } from 'react';
import { useIsShown } from '../../contexts/useIsShown';
import type { Shortcuts } from './useShortcuts';

/** A key that is held down acts once, so that it cannot run through the claims that follow. */
export function useShortcuts(shortcuts: Shortcuts, { isInDialog = false } = {}): void {
  const isShown = useIsShown();
  useEffect(() => {
    if (!isShown) return;
    function onKeyDown(event: KeyboardEvent) {
      const action = shortcuts[event.key.toLowerCase()];
      const isTyping = event.target instanceof Element && event.target.matches('input, textarea');
      const isModified = event.ctrlKey || event.metaKey || event.altKey;
      const isCovered = !isInDialog && document.querySelector('[aria-modal="true"]') !== null;
      if (!action || isTyping || isModified || event.repeat || isCovered) return;
      event.preventDefault();
      action();
    }
    document.addEventListener('keydown', onKeyDown);
    return () => document.removeEventListener('keydown', onKeyDown);
  });
}
