import { createStore } from 'zustand/vanilla';
import { setPreferences } from '../preferences';
import type { Permission } from './PushGateway';
import { tray } from './tray';

/** One value for the whole app, so that what waits for a yes hears of it wherever it was given. */
export const trayPermission = createStore<{ permission?: Permission }>(() => ({}));

export async function lookAtPermission(): Promise<Permission> {
  const permission = await tray.permission();
  trayPermission.setState({ permission });
  return permission;
}

/** After either answer the app makes no offer of its own again. The Inbox and the preferences still can ask. */
export const closeTrayOffer = () => setPreferences({ isTrayOffered: true });

export async function askForPermission(): Promise<Permission> {
  await tray.ask();
  closeTrayOffer();
  return lookAtPermission();
}
