import type { watchRows as native } from './watchRows';

/** In a browser AsyncStorage is localStorage, under the same keys. */
export const watchRows: typeof native = (prefix, onChange) => {
  const listener = ({ key }: StorageEvent) => (key === null || key.startsWith(prefix)) && onChange();
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
};
