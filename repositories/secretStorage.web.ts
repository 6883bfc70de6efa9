import type { secretStorage as native } from './secretStorage';

/** A browser has no keychain. */
export const secretStorage: typeof native = {
  read: async key => localStorage.getItem(key),
  write: async (key, value) => localStorage.setItem(key, value),
  remove: async key => localStorage.removeItem(key),
  forgetEarlierInstall: async () => undefined,
  watch: (key, onChange) =>
    window.addEventListener('storage', event => {
      if (event.key === key) onChange();
    }),
};
