import * as SecureStore from 'expo-secure-store';

// Background tasks read the token while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secretStorage = {
  read: (key: string) => SecureStore.getItemAsync(key, OPTIONS),
  write: (key: string, value: string) => SecureStore.setItemAsync(key, value, OPTIONS),
  remove: (key: string) => SecureStore.deleteItemAsync(key, OPTIONS),
  /** Calls back when another window changes the value, which happens only in a browser. */
  watch: (_key: string, _onChange: () => void): void => undefined,
};
