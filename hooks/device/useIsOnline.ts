import { useStore } from 'zustand';
import { connectivity } from '../../services/device/connectivity';

/** A hint for wording. Never let it stop a request. */
export const useIsOnline = () => useStore(connectivity, state => state.isOnline);
