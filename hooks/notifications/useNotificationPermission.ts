import { useEffect } from 'react';
import { useStore } from 'zustand';
import { onForeground } from '../../services/device/connectivity';
import { preferences } from '../../services/preferences';
import { askForPermission, closeTrayOffer, lookAtPermission, trayPermission } from '../../services/push/permission';

export function useNotificationPermission() {
  const { permission } = useStore(trayPermission);
  const isTrayOffered = useStore(preferences, state => state.isTrayOffered);
  useEffect(() => {
    void lookAtPermission();
    // It may have been changed in Settings.
    return onForeground(lookAtPermission);
  }, []);
  return { permission, ask: askForPermission, isOfferOpen: permission === 'askable' && !isTrayOffered, decline: closeTrayOffer };
}
