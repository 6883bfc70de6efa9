import { createStore } from 'zustand/vanilla';
import type { Language } from '../domain/common/language';
import { deviceLanguage, i18n } from '../locales/i18n';
import { jsonStorage } from '../repositories/jsonStorage';
import { log } from '../utils/log';
import type { ThemeMode } from '../utils/theme';

interface Preferences {
  themeMode: ThemeMode;
  /** Null follows the device. */
  language: Language | null;
  mallId: string | null;
  /** The member has answered the offer of notifications. */
  isTrayOffered: boolean;
}

const KEY = 'preferences';

export const preferences = createStore<Preferences>(() => ({ themeMode: 'system', language: null, mallId: null, isTrayOffered: false }));

preferences.subscribe(({ language }, before) => {
  if (language !== before.language) void i18n.changeLanguage(language ?? deviceLanguage());
});

/** A mall is chosen before anything else, so an installation that has stored no preferences has signed nobody in. */
export const isFirstRun = async () => !(await jsonStorage.has(KEY));

export async function restorePreferences(): Promise<void> {
  preferences.setState((await jsonStorage.read<Preferences>(KEY)) ?? {});
}

export function setPreferences(changes: Partial<Preferences>): void {
  preferences.setState(changes);
  jsonStorage.write(KEY, preferences.getState()).catch(error => log.warn('Preferences could not be stored', error));
}
