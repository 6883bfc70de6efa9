import * as SecureStore from 'expo-secure-store';

// Background tasks read the token while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const KEYS = ['session', 'sign-in-request'] as const;
type Key = (typeof KEYS)[number];

const remove = (key: Key) => SecureStore.deleteItemAsync(key, OPTIONS);

export const secretStorage = {
  read: (key: Key) => SecureStore.getItemAsync(key, OPTIONS),
  write: (key: Key, value: string) => SecureStore.setItemAsync(key, value, OPTIONS),
  remove,
  /** iOS keeps the keychain when the app is deleted. */
  forgetEarlierInstall: async () => void (await Promise.all(KEYS.map(remove))),
  /** Calls back when another window changes the value, which happens only in a browser. */
  watch: (_key: Key, _onChange: () => void): void => undefined,
};
